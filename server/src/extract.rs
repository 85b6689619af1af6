//! axum's extractors, with rejections in the API's error format.

use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::{Serialize, de::DeserializeOwned};
use serde_json::Value;

use crate::error::ApiError;

pub const MAX_BODY_BYTES: usize = 256 * 1024;

pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, state: &S) -> Result<Self, ApiError> {
        let axum::Json(body) = axum::Json::<Value>::from_request(request, state).await?;
        // serde would also build a struct from an array of its field values.
        if !body.is_object() {
            return Err(ApiError::invalid_value("body", "must be a JSON object"));
        }
        serde_path_to_error::deserialize(body)
            .map(Self)
            .map_err(convert_field_error)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

impl From<JsonRejection> for ApiError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            return Self::BodyTooLarge(MAX_BODY_BYTES);
        }
        Self::MalformedRequest(rejection.body_text())
    }
}

fn convert_field_error(error: serde_path_to_error::Error<serde_json::Error>) -> ApiError {
    let is_root = error.path().iter().next().is_none();
    let field = if is_root {
        "body".to_owned()
    } else {
        error.path().to_string()
    };
    ApiError::invalid_value(field, format!("is invalid: {}", error.inner()))
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}
