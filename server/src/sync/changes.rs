//! A user's records and tombstones in a range of versions, for a pull or an export.

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::Entity;
use crate::expenses::{Expense, load_changed_expenses};
use crate::itinerary::{ItineraryItem, load_changed_itinerary_items};
use crate::packing::{PackingItem, load_changed_packing_items};
use crate::trips::{Trip, load_changed_trips};
use crate::values::Timestamp;

/// Selects a user's rows whose `version` is above `after` and at most `through`.
#[derive(Clone, Copy)]
pub struct VersionRange {
    pub owner_id: Uuid,
    pub after: i64,
    pub through: i64,
}

impl VersionRange {
    pub fn all(owner_id: Uuid) -> Self {
        Self {
            owner_id,
            after: 0,
            through: i64::MAX,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Deletion {
    entity: Entity,
    id: Uuid,
    /// Null when `entity` is `trip`.
    #[schema(required)]
    trip_id: Option<Uuid>,
    updated_at: Timestamp,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SyncChanges {
    trips: Vec<Trip>,
    itinerary_items: Vec<ItineraryItem>,
    packing_items: Vec<PackingItem>,
    expenses: Vec<Expense>,
    deletions: Vec<Deletion>,
}

pub async fn load_changes(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<SyncChanges> {
    Ok(SyncChanges {
        trips: load_changed_trips(connection, range).await?,
        itinerary_items: load_changed_itinerary_items(connection, range).await?,
        packing_items: load_changed_packing_items(connection, range).await?,
        expenses: load_changed_expenses(connection, range).await?,
        deletions: load_deletions(connection, range).await?,
    })
}

async fn load_deletions(
    connection: &mut PgConnection,
    range: VersionRange,
) -> sqlx::Result<Vec<Deletion>> {
    sqlx::query_as!(
        Deletion,
        r#"SELECT entity AS "entity: Entity", id, trip_id, updated_at FROM tombstones
           WHERE owner_id = $1 AND version > $2 AND version <= $3
           ORDER BY version"#,
        range.owner_id,
        range.after,
        range.through,
    )
    .fetch_all(connection)
    .await
}
