//! Ownership, conflict, limit, tombstone and version rules for every write to a synced record.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::record::{Entity, RecordKey};
use crate::error::{ApiError, ApiResult};
use crate::events::EventHub;
use crate::state::AppState;
use crate::trips::require_owned_trip;
use crate::values::Timestamp;

/// An open transaction for a write that has passed every shared rule. The caller of
/// `begin_upsert` writes the entity's own row through `get_connection`, then calls `commit`.
pub struct SyncWrite {
    transaction: PgTransaction<'static>,
    event_hub: EventHub,
    key: RecordKey,
    /// The value to store in the row's `version` column.
    pub version: i64,
}

struct StoredRecord {
    owner_id: Uuid,
    trip_id: Option<Uuid>,
    updated_at: Timestamp,
    is_deleted: bool,
}

/// Writes a tombstone even for an unknown id, because an older upsert may still arrive.
pub async fn delete_record(
    state: &AppState,
    key: RecordKey,
    updated_at: Timestamp,
) -> ApiResult<()> {
    let mut write = SyncWrite::begin(state, key).await?;
    // The deletion of a trip is final, so it does not compete by timestamp.
    if let Some(stored) = write.find_stored_record().await?
        && key.entity != Entity::Trip
    {
        check_is_later(updated_at, &stored)?;
    }
    write.upsert_tombstone(updated_at).await?;
    write.delete_row().await?;
    write.commit().await
}

impl SyncWrite {
    pub async fn begin_upsert(
        state: &AppState,
        key: RecordKey,
        updated_at: Timestamp,
    ) -> ApiResult<Self> {
        let mut write = Self::begin(state, key).await?;
        let Some(stored) = write.find_stored_record().await? else {
            write.check_count_limit().await?;
            return Ok(write);
        };
        if stored.is_deleted && key.entity == Entity::Trip {
            return Err(key.entity.to_not_found_error(key.id));
        }
        check_is_later(updated_at, &stored)?;
        if stored.is_deleted {
            write.check_count_limit().await?;
            write.delete_tombstone().await?;
        }
        Ok(write)
    }

    pub fn get_connection(&mut self) -> &mut PgConnection {
        &mut self.transaction
    }

    pub async fn commit(self) -> ApiResult<()> {
        self.transaction.commit().await?;
        self.event_hub.notify_user(self.key.owner_id);
        Ok(())
    }

    async fn begin(state: &AppState, key: RecordKey) -> ApiResult<Self> {
        let mut transaction = state.pool.begin().await?;
        let version = increment_sync_version(&mut transaction, key.owner_id).await?;
        if let Some(trip_id) = key.trip_id {
            require_owned_trip(&mut transaction, trip_id, key.owner_id).await?;
        }
        Ok(Self {
            transaction,
            event_hub: state.event_hub.clone(),
            key,
            version,
        })
    }

    /// Fails with 404 when the id belongs to another user or another trip.
    async fn find_stored_record(&mut self) -> ApiResult<Option<StoredRecord>> {
        let key = self.key;
        let stored = sqlx::query_as!(
            StoredRecord,
            r#"SELECT owner_id AS "owner_id!", trip_id, updated_at AS "updated_at!",
                      is_deleted AS "is_deleted!"
               FROM sync_records
               WHERE entity = $1 AND id = $2 AND (owner_id = $3 OR NOT is_deleted)
               ORDER BY owner_id = $3 DESC
               LIMIT 1"#,
            key.entity as Entity,
            key.id,
            key.owner_id,
        )
        .fetch_optional(self.get_connection())
        .await?;
        match stored {
            Some(stored) if stored.owner_id != key.owner_id || stored.trip_id != key.trip_id => {
                Err(key.entity.to_not_found_error(key.id))
            }
            stored => Ok(stored),
        }
    }

    async fn check_count_limit(&mut self) -> ApiResult<()> {
        let RecordKey {
            entity,
            owner_id,
            trip_id,
            ..
        } = self.key;
        // Every insert increments the version, so an account has fewer records than `version`.
        if self.version <= entity.get_max_count() {
            return Ok(());
        }
        let record_count = match trip_id {
            None => {
                sqlx::query_scalar!(
                    r#"SELECT count(*) AS "count!" FROM trips WHERE owner_id = $1"#,
                    owner_id
                )
                .fetch_one(self.get_connection())
                .await?
            }
            Some(trip_id) => {
                sqlx::query_scalar!(
                    r#"SELECT count(*) AS "count!" FROM sync_records
                       WHERE entity = $1 AND owner_id = $2 AND trip_id = $3 AND NOT is_deleted"#,
                    entity as Entity,
                    owner_id,
                    trip_id,
                )
                .fetch_one(self.get_connection())
                .await?
            }
        };
        if record_count >= entity.get_max_count() {
            return Err(ApiError::LimitExceeded(format!(
                "{entity} count ({record_count}) has reached the limit"
            )));
        }
        Ok(())
    }

    async fn delete_row(&mut self) -> ApiResult<()> {
        let RecordKey { id, owner_id, .. } = self.key;
        let statement = match self.key.entity {
            Entity::Trip => sqlx::query!(
                "DELETE FROM trips WHERE id = $1 AND owner_id = $2",
                id,
                owner_id
            ),
            Entity::ItineraryItem => sqlx::query!(
                "DELETE FROM itinerary_items WHERE id = $1 AND owner_id = $2",
                id,
                owner_id
            ),
            Entity::PackingItem => sqlx::query!(
                "DELETE FROM packing_items WHERE id = $1 AND owner_id = $2",
                id,
                owner_id
            ),
            Entity::Expense => sqlx::query!(
                "DELETE FROM expenses WHERE id = $1 AND owner_id = $2",
                id,
                owner_id
            ),
        };
        statement.execute(self.get_connection()).await?;
        Ok(())
    }

    async fn upsert_tombstone(&mut self, updated_at: Timestamp) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO tombstones (id, entity, owner_id, trip_id, updated_at, version)
             VALUES ($1, $2, $3, $4, $5, $6)
             ON CONFLICT (id, entity, owner_id) DO UPDATE SET updated_at = $5, version = $6",
            self.key.id,
            self.key.entity as Entity,
            self.key.owner_id,
            self.key.trip_id,
            updated_at.0,
            self.version,
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }

    async fn delete_tombstone(&mut self) -> ApiResult<()> {
        sqlx::query!(
            "DELETE FROM tombstones WHERE id = $1 AND entity = $2 AND owner_id = $3",
            self.key.id,
            self.key.entity as Entity,
            self.key.owner_id,
        )
        .execute(&mut *self.transaction)
        .await?;
        Ok(())
    }
}

/// Locks the user's row until commit, which makes version order equal commit order.
async fn increment_sync_version(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<i64> {
    sqlx::query_scalar!(
        "UPDATE users SET sync_version = sync_version + 1 WHERE id = $1 RETURNING sync_version",
        user_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::InvalidSession)
}

fn check_is_later(updated_at: Timestamp, stored: &StoredRecord) -> ApiResult<()> {
    if updated_at <= stored.updated_at {
        return Err(ApiError::StaleWrite(format!(
            "updatedAt ({updated_at}) must be later than the stored updatedAt ({})",
            stored.updated_at
        )));
    }
    Ok(())
}
