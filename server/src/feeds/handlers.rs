use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/health", responses((status = 200, body = Health)))]
pub async fn get_health() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
