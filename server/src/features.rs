//! The features that exist only when their settings do.

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::auth::GoogleVerifier;
use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::exports::ExportStore;
use crate::extract::Json;
use crate::mail::Mailer;
use crate::state::AppState;

pub struct OptionalServices {
    google_verifier: Option<GoogleVerifier>,
    mailer: Option<Mailer>,
    export_store: Option<ExportStore>,
}

impl OptionalServices {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            google_verifier: GoogleVerifier::from_config(config)?,
            mailer: Mailer::from_config(config)?,
            export_store: ExportStore::from_config(config)?,
        })
    }

    pub fn get_google_verifier(&self) -> ApiResult<&GoogleVerifier> {
        let verifier = self.google_verifier.as_ref();
        verifier.ok_or(ApiError::FeatureDisabled("GOOGLE_CLIENT_IDS"))
    }

    pub fn get_mailer(&self) -> ApiResult<&Mailer> {
        let mailer = self.mailer.as_ref();
        mailer.ok_or(ApiError::FeatureDisabled("SMTP_URL"))
    }

    pub fn get_export_store(&self) -> ApiResult<&ExportStore> {
        let store = self.export_store.as_ref();
        store.ok_or(ApiError::FeatureDisabled("OBJECT_STORE_URL"))
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Features {
    google_sign_in: bool,
    password_reset: bool,
    data_export: bool,
}

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_features))
}

/// The routes of a disabled feature respond with 404 `feature_disabled`.
#[utoipa::path(get, path = "/features", security(()), responses((status = OK, body = Features)))]
async fn get_features(State(state): State<AppState>) -> Json<Features> {
    Json(Features {
        google_sign_in: state.services.google_verifier.is_some(),
        password_reset: state.services.mailer.is_some(),
        data_export: state.services.export_store.is_some(),
    })
}
