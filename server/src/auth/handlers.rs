use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(post, path = "/auth/start", request_body = StartSignInRequest, responses((status = 204)))]
pub async fn start_sign_in() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(post, path = "/auth/verify", request_body = VerifyCodeRequest, responses((status = 200, body = Session)))]
pub async fn verify_code() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/auth/providers", responses((status = 200, body = SignInProviderList)))]
pub async fn list_sign_in_providers() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/auth/oidc/authorize", params(OidcAuthorizeQuery), responses((status = 303)))]
pub async fn authorize_oidc() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/auth/oidc/callback", params(OidcCallbackQuery), responses((status = 303)))]
pub async fn handle_oidc_callback() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(post, path = "/auth/oidc/token", request_body = OidcTokenRequest, responses((status = 200, body = Session)))]
pub async fn exchange_oidc_code() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(delete, path = "/auth/session", security(("bearer" = [])), responses((status = 204)))]
pub async fn delete_session() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
