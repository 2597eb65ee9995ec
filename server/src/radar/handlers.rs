use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/radar/frames", responses((status = 200, body = RadarFrameList)))]
pub async fn list_radar_frames() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}

#[utoipa::path(get, path = "/radar/tiles/{frameId}/{z}/{x}/{y}", params(RadarTilePath), responses((status = 200, content_type = "image/png")))]
pub async fn get_radar_tile() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
