use ambermile_radar::{MAX_ZOOM, Tile};
use axum::extract::State;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::IntoResponse;

use super::schema::{RadarFrame, RadarFrameList, RadarFramesQuery, RadarTilePath};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path, Query};
use crate::state::SharedState;

const TILE_CACHE_CONTROL: &str = "public, max-age=7200, immutable";

/// Lists the last hour in steps of about 10 minutes. The newest frame is listed whatever its age.
#[utoipa::path(get, path = "/radar/frames", params(RadarFramesQuery), responses((status = 200, body = RadarFrameList)))]
pub async fn list_radar_frames(
    State(state): State<SharedState>,
    Query(query): Query<RadarFramesQuery>,
) -> ApiResult<Json<RadarFrameList>> {
    let frames = state.radar.list_frames(query.bbox, state.clock.now());
    let Some(newest_frame) = frames.last() else {
        return Err(ApiError::new(ErrorCode::DataUnavailable, "no radar feed has reflectivity for the requested area"));
    };
    Ok(Json(RadarFrameList {
        attribution: newest_frame.attribution.clone(),
        frames: frames
            .iter()
            .map(|frame| RadarFrame { id: frame.id.to_string(), observed_at: frame.observed_at })
            .collect(),
    }))
}

/// Returns a translucent Web Mercator tile of 256 pixels, transparent where it is dry.
#[utoipa::path(
    get,
    path = "/radar/tiles/{frameId}/{z}/{x}/{y}",
    params(RadarTilePath),
    responses((status = 200, content_type = "image/png"))
)]
pub async fn get_radar_tile(
    State(state): State<SharedState>,
    Path(path): Path<RadarTilePath>,
) -> ApiResult<impl IntoResponse> {
    let tile = Tile::new(path.z, path.x, path.y).ok_or_else(|| {
        ApiError::new(ErrorCode::InvalidRequest, format!("z must be at most {MAX_ZOOM}, and x and y below 2^z"))
    })?;
    let png = state.radar.get_tile(&path.frame_id, tile).await?;
    Ok(([(CONTENT_TYPE, "image/png"), (CACHE_CONTROL, TILE_CACHE_CONTROL)], png))
}
