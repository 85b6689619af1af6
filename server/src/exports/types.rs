use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
pub enum ExportStatus {
    Pending,
    Ready,
    Failed,
}

#[derive(Serialize, ToSchema)]
pub struct Export {
    pub id: Uuid,
    pub status: ExportStatus,
}

#[derive(Deserialize, IntoParams)]
pub struct ExportPath {
    pub id: Uuid,
}
