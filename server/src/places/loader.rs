//! Loads the gazetteer into PostgreSQL.

use std::io::Read;

use flate2::read::GzDecoder;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};

use super::gazetteer::{GazetteerRow, PlaceKind};
use super::normalize::normalize_name;

/// Increment this when the data file, the normalization or the weights change, so that servers
/// reload the tables.
const GAZETTEER_VERSION: i32 = 1;
const ROWS_PER_BATCH: usize = 2000;
static COMPRESSED_GAZETTEER: &[u8] = include_bytes!("../../data/gazetteer.tsv.gz");

pub async fn load_bundled_gazetteer(pool: &PgPool) -> anyhow::Result<()> {
    load_gazetteer(pool, GzDecoder::new(COMPRESSED_GAZETTEER)).await
}

/// Replaces the place tables with `tsv` in one transaction, unless this version is already loaded.
pub async fn load_gazetteer(pool: &PgPool, tsv: impl Read) -> anyhow::Result<()> {
    let mut transaction = pool.begin().await?;
    // Of several processes that start together, one loads and the others wait here.
    sqlx::query!("LOCK TABLE gazetteer_version")
        .execute(&mut *transaction)
        .await?;
    let loaded_version = sqlx::query_scalar!("SELECT version FROM gazetteer_version")
        .fetch_optional(&mut *transaction)
        .await?;
    if loaded_version == Some(GAZETTEER_VERSION) {
        return Ok(transaction.commit().await?);
    }

    tracing::info!(version = GAZETTEER_VERSION, "loading the gazetteer");
    sqlx::query!("TRUNCATE places, place_keys, country_keys, gazetteer_version")
        .execute(&mut *transaction)
        .await?;
    let mut rows = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .quoting(false)
        .from_reader(tsv)
        .into_deserialize();
    loop {
        let batch: Vec<GazetteerRow> = rows
            .by_ref()
            .take(ROWS_PER_BATCH)
            .collect::<Result<_, _>>()?;
        if batch.is_empty() {
            break;
        }
        insert_batch(&mut transaction, &batch).await?;
    }
    sqlx::query!(
        "INSERT INTO gazetteer_version VALUES ($1)",
        GAZETTEER_VERSION
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    // Index-only scans need the visibility map that VACUUM writes.
    sqlx::query!("VACUUM ANALYZE places, place_keys, country_keys")
        .execute(pool)
        .await?;
    Ok(())
}

async fn insert_batch(connection: &mut PgConnection, batch: &[GazetteerRow]) -> anyhow::Result<()> {
    let mut places = Vec::new();
    let mut place_keys = Vec::new();
    let mut country_keys = Vec::new();
    for row in batch {
        let country_code = &row.country_code;
        let region_key = normalize_name(&row.region);
        let keys = row.build_search_keys();
        places.push((
            row.id,
            &row.name,
            &row.region,
            country_code,
            row.lat,
            row.lon,
        ));
        if row.kind == PlaceKind::Country {
            country_keys.push((normalize_name(country_code), country_code));
            country_keys.extend(keys.keys().map(|key| (key.clone(), country_code)));
        }
        for (key, scores) in keys {
            place_keys.push((
                key,
                row.id,
                scores.exact,
                scores.prefix,
                country_code,
                region_key.clone(),
            ));
        }
    }
    copy_rows(connection, "places", &places).await?;
    copy_rows(connection, "place_keys", &place_keys).await?;
    copy_rows(connection, "country_keys", &country_keys).await
}

/// Each row is a tuple in the table's column order. An empty string is stored as NULL.
async fn copy_rows(
    connection: &mut PgConnection,
    table_name: &'static str,
    rows: &[impl Serialize],
) -> anyhow::Result<()> {
    let mut writer = csv::Writer::from_writer(Vec::new());
    for row in rows {
        writer.serialize(row)?;
    }
    let statement = format!("COPY {table_name} FROM STDIN (FORMAT csv)");
    let mut copy = connection.copy_in_raw(&statement).await?;
    copy.send(writer.into_inner()?).await?;
    copy.finish().await?;
    Ok(())
}
