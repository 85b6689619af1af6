fn main() {
    // sqlx::migrate! embeds this directory, but Cargo does not detect a new file in it.
    println!("cargo:rerun-if-changed=migrations");
}
