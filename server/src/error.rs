//! The API's one error format.

use std::collections::BTreeMap;
use std::time::Duration;

use axum::Json;
use axum::http::{Method, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
pub enum ApiError {
    #[error("{0}")]
    MalformedRequest(String),
    #[error("the Authorization header does not name a valid session")]
    InvalidSession,
    #[error("email and password do not match an account")]
    InvalidCredentials,
    #[error("idToken {0}")]
    InvalidIdToken(&'static str),
    #[error("only the author of a spot can change it")]
    NotAuthor,
    #[error("the author of a spot cannot report it")]
    CannotReportOwnSpot,
    /// Also returned for another user's resource, so that a response does not describe it.
    #[error("{0} was not found")]
    NotFound(String),
    #[error("this feature is disabled because {0} is not set")]
    FeatureDisabled(&'static str),
    #[error("method {0} is not allowed on this route")]
    MethodNotAllowed(Method),
    #[error("email is already registered")]
    EmailTaken,
    #[error("{0}")]
    StaleWrite(String),
    #[error("{0}")]
    ResyncRequired(String),
    #[error("the export's status is not ready")]
    ExportNotReady,
    #[error("request body exceeds {0} bytes")]
    BodyTooLarge(usize),
    #[error("{field} {reason}")]
    InvalidValue { field: String, reason: String },
    #[error("{0}")]
    LimitExceeded(String),
    #[error("code is wrong, expired, already used or out of attempts")]
    InvalidResetCode,
    #[error("too many requests; see the Retry-After header")]
    RateLimited { retry_after: Duration },
    #[error("the limit on spots created in 24 hours is reached")]
    SpotLimitReached { retry_after: Duration },
    #[error("the database is unavailable")]
    DatabaseUnavailable(#[source] sqlx::Error),
    #[error("the issuer at GOOGLE_ISSUER_URL is unavailable")]
    IssuerUnavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

/// Stable identifier of an error. The app maps it to the text that the traveller sees.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    MalformedRequest,
    InvalidSession,
    InvalidCredentials,
    InvalidIdToken,
    NotAuthor,
    CannotReportOwnSpot,
    NotFound,
    FeatureDisabled,
    MethodNotAllowed,
    EmailTaken,
    StaleWrite,
    ResyncRequired,
    ExportNotReady,
    BodyTooLarge,
    InvalidValue,
    LimitExceeded,
    InvalidResetCode,
    RateLimited,
    SpotLimitReached,
    DatabaseUnavailable,
    IssuerUnavailable,
    InternalError,
}

#[derive(Serialize, ToSchema)]
pub struct ErrorBody {
    code: ErrorCode,
    /// Technical description, for developers.
    message: String,
    /// Maps the path of an invalid field to the reason.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    fields: Option<BTreeMap<String, String>>,
}

impl ApiError {
    /// `reason` continues a sentence that starts with `field`.
    pub fn invalid_value(field: impl Into<String>, reason: impl Into<String>) -> Self {
        Self::InvalidValue {
            field: field.into(),
            reason: reason.into(),
        }
    }

    fn get_retry_after_seconds(&self) -> Option<u64> {
        match self {
            Self::RateLimited { retry_after } | Self::SpotLimitReached { retry_after } => {
                Some(retry_after.as_secs_f64().ceil() as u64)
            }
            _ => None,
        }
    }

    fn get_status_and_code(&self) -> (StatusCode, ErrorCode) {
        use {ErrorCode as Code, StatusCode as Status};
        match self {
            Self::MalformedRequest(_) => (Status::BAD_REQUEST, Code::MalformedRequest),
            Self::InvalidSession => (Status::UNAUTHORIZED, Code::InvalidSession),
            Self::InvalidCredentials => (Status::UNAUTHORIZED, Code::InvalidCredentials),
            Self::InvalidIdToken(_) => (Status::UNAUTHORIZED, Code::InvalidIdToken),
            Self::NotAuthor => (Status::FORBIDDEN, Code::NotAuthor),
            Self::CannotReportOwnSpot => (Status::FORBIDDEN, Code::CannotReportOwnSpot),
            Self::NotFound(_) => (Status::NOT_FOUND, Code::NotFound),
            Self::FeatureDisabled(_) => (Status::NOT_FOUND, Code::FeatureDisabled),
            Self::MethodNotAllowed(_) => (Status::METHOD_NOT_ALLOWED, Code::MethodNotAllowed),
            Self::EmailTaken => (Status::CONFLICT, Code::EmailTaken),
            Self::StaleWrite(_) => (Status::CONFLICT, Code::StaleWrite),
            Self::ResyncRequired(_) => (Status::CONFLICT, Code::ResyncRequired),
            Self::ExportNotReady => (Status::CONFLICT, Code::ExportNotReady),
            Self::BodyTooLarge(_) => (Status::PAYLOAD_TOO_LARGE, Code::BodyTooLarge),
            Self::InvalidValue { .. } => (Status::UNPROCESSABLE_ENTITY, Code::InvalidValue),
            Self::LimitExceeded(_) => (Status::UNPROCESSABLE_ENTITY, Code::LimitExceeded),
            Self::InvalidResetCode => (Status::UNPROCESSABLE_ENTITY, Code::InvalidResetCode),
            Self::RateLimited { .. } => (Status::TOO_MANY_REQUESTS, Code::RateLimited),
            Self::SpotLimitReached { .. } => (Status::TOO_MANY_REQUESTS, Code::SpotLimitReached),
            Self::DatabaseUnavailable(_) => {
                (Status::SERVICE_UNAVAILABLE, Code::DatabaseUnavailable)
            }
            Self::IssuerUnavailable(_) => (Status::SERVICE_UNAVAILABLE, Code::IssuerUnavailable),
            Self::Internal(_) => (Status::INTERNAL_SERVER_ERROR, Code::InternalError),
        }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        let message = self.to_string();
        let headers = self
            .get_retry_after_seconds()
            .map(|seconds| [(header::RETRY_AFTER, seconds)]);
        // Causes are logged with Display: the Debug form of a database error includes row values.
        let fields = match self {
            Self::InvalidValue { field, reason } => Some(BTreeMap::from([(field, reason)])),
            Self::DatabaseUnavailable(cause) => {
                tracing::error!("{message}: {cause}");
                None
            }
            Self::IssuerUnavailable(cause) | Self::Internal(cause) => {
                tracing::error!("{message}: {cause:#}");
                None
            }
            _ => None,
        };
        (
            status,
            headers,
            Json(ErrorBody {
                code,
                message,
                fields,
            }),
        )
            .into_response()
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if is_unavailability_error(&error) {
            Self::DatabaseUnavailable(error)
        } else if is_deleted_user_error(&error) {
            Self::InvalidSession
        } else {
            Self::Internal(error.into())
        }
    }
}

fn is_unavailability_error(error: &sqlx::Error) -> bool {
    /// Connection exception, transaction rollback, insufficient resources and operator intervention.
    const SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| SQLSTATE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}

/// The account was deleted after the request's session was checked.
fn is_deleted_user_error(error: &sqlx::Error) -> bool {
    error
        .as_database_error()
        .and_then(|error| error.constraint())
        .is_some_and(|name| name.ends_with("_user_id_fkey") || name == "spots_author_id_fkey")
}
