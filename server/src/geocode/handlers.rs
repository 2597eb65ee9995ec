use super::schema::*;
use crate::error::{ApiError, ErrorCode};
use crate::geometry::CoordinateQuery;

#[utoipa::path(get, path = "/geocode", params(GeocodeQuery), responses((status = 200, body = GeocodeResultList)))]
pub async fn search_towns() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/geocode/nearest", params(CoordinateQuery), responses((status = 200, body = GeocodeResultList)))]
pub async fn get_nearest_town() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
