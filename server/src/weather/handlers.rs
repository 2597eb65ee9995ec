use axum::extract::State;
use chrono::SubsecRound;

use super::road_cells::{TileGrid, build_cell_list};
use super::schema::{RoadCellList, RoadConditionsQuery, WeatherSnapshot};
use super::snapshot::build_snapshot;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Query};
use crate::geometry::CoordinateQuery;
use crate::state::SharedState;

#[utoipa::path(get, path = "/weather", params(CoordinateQuery), responses((status = 200, body = WeatherSnapshot)))]
pub async fn get_weather(
    State(state): State<SharedState>,
    Query(query): Query<CoordinateQuery>,
) -> ApiResult<Json<WeatherSnapshot>> {
    let snapshot = build_snapshot(&state.weather.load(), query.into(), state.clock.now().trunc_subsecs(0));
    let message = "no forecast grid or weather station covers lat and lng";
    snapshot.map(Json).ok_or_else(|| ApiError::new(ErrorCode::DataUnavailable, message))
}

#[utoipa::path(get, path = "/roadConditions", params(RoadConditionsQuery), responses((status = 200, body = RoadCellList)))]
pub async fn list_road_cells(
    State(state): State<SharedState>,
    Query(query): Query<RoadConditionsQuery>,
) -> ApiResult<Json<RoadCellList>> {
    let tile_grid = TileGrid::from_viewport(query.bbox, query.zoom)?;
    let data = state.weather.load();
    if !data.has_forecast() {
        return Err(ApiError::new(ErrorCode::DataUnavailable, "no forecast-grib2 feed has data"));
    }
    Ok(Json(build_cell_list(&data, tile_grid, query.bbox, state.clock.now())))
}
