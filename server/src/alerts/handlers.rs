use super::schema::*;
use crate::error::{ApiError, ErrorCode};
use crate::geometry::CoordinateQuery;

#[utoipa::path(get, path = "/alerts", params(CoordinateQuery), responses((status = 200, body = AlertList)))]
pub async fn list_alerts() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
