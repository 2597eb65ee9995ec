use super::schema::*;
use crate::error::{ApiError, ErrorCode};
use crate::geometry::CoordinateQuery;

#[utoipa::path(get, path = "/weather", params(CoordinateQuery), responses((status = 200, body = WeatherSnapshot)))]
pub async fn get_weather() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/roadConditions", params(RoadConditionsQuery), responses((status = 200, body = RoadCellList)))]
pub async fn list_road_cells() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
