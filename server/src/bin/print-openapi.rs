//! Prints the OpenAPI document. `npm run generate:api` writes it to `openapi.json`.

fn main() -> anyhow::Result<()> {
    println!(
        "{}",
        daypack_server::router::build_openapi().to_pretty_json()?
    );
    Ok(())
}
