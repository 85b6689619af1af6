//! Identification of a synced record.

use std::fmt;

use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::ApiError;
use crate::values::Timestamp;

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "text", rename_all = "camelCase")]
pub enum Entity {
    Trip,
    ItineraryItem,
    PackingItem,
    Expense,
}

impl Entity {
    /// The limit is per account for trips, and per trip for every other entity.
    pub fn get_max_count(self) -> i64 {
        match self {
            Self::Trip => 500,
            Self::ItineraryItem => 10_000,
            Self::PackingItem => 1000,
            Self::Expense => 20_000,
        }
    }

    pub fn to_not_found_error(self, id: Uuid) -> ApiError {
        ApiError::NotFound(format!("{self} {id}"))
    }
}

impl fmt::Display for Entity {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        self.serialize(formatter)
    }
}

#[derive(Clone, Copy)]
pub struct RecordKey {
    pub entity: Entity,
    pub id: Uuid,
    pub owner_id: Uuid,
    /// `None` when the record is itself a trip.
    pub trip_id: Option<Uuid>,
}

impl RecordKey {
    pub fn for_trip(id: Uuid, owner_id: Uuid) -> Self {
        Self {
            entity: Entity::Trip,
            id,
            owner_id,
            trip_id: None,
        }
    }
}

/// Path parameters of a record under a trip.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct RecordPath {
    pub trip_id: Uuid,
    pub id: Uuid,
}

impl RecordPath {
    pub fn to_key(&self, entity: Entity, owner_id: Uuid) -> RecordKey {
        RecordKey {
            entity,
            id: self.id,
            owner_id,
            trip_id: Some(self.trip_id),
        }
    }
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
pub struct DeleteQuery {
    /// When the record was deleted on the device.
    pub updated_at: Timestamp,
}
