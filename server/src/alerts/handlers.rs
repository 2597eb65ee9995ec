use axum::extract::State;
use axum::response::{IntoResponse, Response};
use chrono::SubsecRound;

use super::schema::AlertList;
use super::snapshot::MAX_SNAPSHOT_AGE;
use crate::coverage::is_in_us;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Query};
use crate::geometry::{Coordinate, CoordinateQuery};
use crate::state::SharedState;

#[utoipa::path(get, path = "/alerts", params(CoordinateQuery), responses((status = 200, body = AlertList)))]
pub async fn list_alerts(
    State(state): State<SharedState>,
    Query(query): Query<CoordinateQuery>,
) -> ApiResult<Response> {
    let coordinate = Coordinate::from(query);
    if !is_in_us(coordinate) {
        let list = AlertList { is_covered: false, alerts: Vec::new(), updated_at: None, attribution: None };
        return Ok(Json(list).into_response());
    }
    let now = state.clock.now();
    let Some(snapshot) = state.alerts.load_snapshot().filter(|snapshot| now - snapshot.updated_at <= MAX_SNAPSHOT_AGE)
    else {
        let message = format!("no good nws-alerts download in the last {} s", MAX_SNAPSHOT_AGE.num_seconds());
        return Err(ApiError::new(ErrorCode::DataUnavailable, message));
    };
    let list = AlertList {
        is_covered: true,
        alerts: snapshot.find_alerts(coordinate, now),
        updated_at: Some(snapshot.updated_at.trunc_subsecs(0)),
        attribution: Some(&snapshot.attribution),
    };
    Ok(Json(list).into_response())
}
