//! axum's extractors, with rejections in the API's error format.

use std::error::Error;
use std::iter::successors;

use axum::extract::rejection::{JsonDataError, JsonRejection, PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;

use crate::error::ApiError;

pub const MAX_BODY_BYTES: usize = 256 * 1024;

#[derive(FromRequest)]
#[from_request(via(axum::Json), rejection(ApiError))]
pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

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
        if let JsonRejection::JsonDataError(data_error) = &rejection
            && let Some(field_error) = find_field_error(data_error)
        {
            return field_error;
        }
        Self::MalformedRequest(rejection.body_text())
    }
}

fn find_field_error(data_error: &JsonDataError) -> Option<ApiError> {
    let error = successors(data_error.source(), |&error| error.source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<serde_json::Error>>())?;
    let cause = error.inner();
    let position = format!(" at line {} column {}", cause.line(), cause.column());
    let reason = format!(
        "is invalid: {}",
        cause.to_string().trim_end_matches(&position)
    );
    let is_root = error.path().iter().next().is_none();
    let field = if is_root {
        "body".to_owned()
    } else {
        error.path().to_string()
    };
    Some(ApiError::invalid_value(field, reason))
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
