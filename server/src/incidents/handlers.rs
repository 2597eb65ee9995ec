use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/incidents", params(ViewportQuery), responses((status = 200, body = IncidentList)))]
pub async fn list_incidents() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(post, path = "/incidents", security(("bearer" = [])), request_body = CreateIncidentRequest, responses((status = 201, body = Incident), (status = 200, body = Incident)))]
pub async fn create_incident() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/incidents/{id}", security((), ("bearer" = [])), params(("id" = Uuid, Path)), responses((status = 200, body = Incident)))]
pub async fn get_incident() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(patch, path = "/incidents/{id}", security(("bearer" = [])), params(("id" = Uuid, Path)), request_body = UpdateIncidentRequest, responses((status = 200, body = Incident)))]
pub async fn update_incident() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(delete, path = "/incidents/{id}", security(("bearer" = [])), params(("id" = Uuid, Path)), responses((status = 204)))]
pub async fn delete_incident() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(post, path = "/incidents/{id}/vote", security(("bearer" = [])), params(("id" = Uuid, Path)), request_body = VoteRequest, responses((status = 200, body = Incident)))]
pub async fn cast_vote() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
