//! The parts of the OpenAPI document that all routes share.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;
use crate::spots::SpotSort;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Daypack API"),
    components(schemas(ErrorBody, SpotSort)),
    security(("sessionToken" = []))
)]
struct BaseDocument;

pub fn build_base_document() -> OpenApi {
    let mut document = <BaseDocument as utoipa::OpenApi>::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "sessionToken",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

/// Declares `ErrorBody` as the default response of every operation.
pub fn add_error_responses(mut document: OpenApi) -> OpenApi {
    let response = ResponseBuilder::new()
        .description("Error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.patch,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
    document
}
