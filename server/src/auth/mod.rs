//! Sessions, and every way to start one.

mod failed_logins;
mod google;
mod login;
mod password;
mod password_reset;
mod reset_code;
mod session;
mod token;

use utoipa_axum::{router::OpenApiRouter, routes};

use crate::state::AppState;

pub use failed_logins::{FAILED_LOGIN_LIMIT, delete_failed_logins};
pub use google::GoogleVerifier;
pub use password_reset::{RESET_CODE_LIMIT, send_reset_code};
pub use reset_code::ResetCodeKey;
pub use session::Session;
pub use token::TokenCodec;

pub fn build_routes() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(login::sign_up))
        .routes(routes!(login::log_in))
        .routes(routes!(login::log_out))
        .routes(routes!(google::sign_in_with_google))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::confirm_password_reset))
}
