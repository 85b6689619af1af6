use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::bounding_box::BoundingBox;
use crate::values::{BoundedInteger, Latitude, Longitude, PublicText, Timestamp};

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum SpotCategory {
    Food,
    Viewpoint,
    Stay,
    Other,
}

/// A hidden spot is under review, and is returned only to its author.
#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum SpotStatus {
    Visible,
    Hidden,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Spot {
    pub id: Uuid,
    pub name: String,
    pub category: SpotCategory,
    pub description: String,
    pub price_level: i32,
    pub lat: f64,
    pub lon: f64,
    pub upvotes: i32,
    pub status: SpotStatus,
    /// The author's current display name, or "Former traveller" once the account is deleted.
    pub author_name: String,
    pub is_author: bool,
    pub has_voted: bool,
    pub created_at: Timestamp,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpotRequest {
    /// Required by POST, where it makes a retry safe. Ignored by PUT.
    pub id: Option<Uuid>,
    #[schema(value_type = String, min_length = 2, max_length = 60)]
    pub name: PublicText<2, 60>,
    pub category: SpotCategory,
    #[schema(value_type = String, min_length = 10, max_length = 500)]
    pub description: PublicText<10, 500>,
    #[schema(value_type = i32, minimum = 1, maximum = 3)]
    pub price_level: BoundedInteger<1, 3>,
    pub lat: Latitude,
    pub lon: Longitude,
}

#[derive(Deserialize, IntoParams)]
pub struct SpotPath {
    pub id: Uuid,
}

/// `upvotes` lists the caller's own spots, then the most up-voted. `distance` is measured from
/// the centre of the box.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum SpotSort {
    #[default]
    Upvotes,
    Distance,
}

#[derive(Deserialize, IntoParams)]
pub struct SpotQuery {
    /// `west,south,east,north` in degrees. West greater than east crosses the antimeridian.
    #[param(value_type = String, example = "98.9,18.7,99.1,18.9")]
    pub bbox: BoundingBox,
    pub category: Option<SpotCategory>,
    #[serde(default)]
    pub sort: SpotSort,
}
