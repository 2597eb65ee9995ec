use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/me", security(("bearer" = [])), responses((status = 200, body = Profile)))]
pub async fn get_profile() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(delete, path = "/me", security(("bearer" = [])), responses((status = 204)))]
pub async fn delete_account() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(put, path = "/me/displayName", security(("bearer" = [])), request_body = SetDisplayNameRequest, responses((status = 200, body = Profile)))]
pub async fn set_display_name() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/me/incidents", security(("bearer" = [])), params(OwnIncidentsQuery), responses((status = 200, body = OwnIncidentPage)))]
pub async fn list_own_incidents() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
