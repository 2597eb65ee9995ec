use axum::extract::State;

use super::corridor::{CorridorIncident, count_endpoint_incidents, find_corridor_incidents};
use super::guide_line::GuideLine;
use super::schema::{RouteIncident, RouteQuery, RouteSummary};
use super::slow_segments::{IncidentExtent, build_slow_segments};
use super::trip_forecast::{ASSUMED_SPEED_MS, rate_departures};
use crate::extract::{Json, Query};
use crate::geometry::Coordinate;
use crate::state::SharedState;

const MAX_LISTED_INCIDENTS: usize = 500;

#[utoipa::path(get, path = "/route", params(RouteQuery), responses((status = 200, body = RouteSummary)))]
pub async fn get_route(State(state): State<SharedState>, Query(query): Query<RouteQuery>) -> Json<RouteSummary> {
    let now = state.clock.now();
    let origin = Coordinate::new(query.origin_lat, query.origin_lng);
    let destination = Coordinate::new(query.destination_lat, query.destination_lng);
    let line = GuideLine::new(origin, destination);
    let departures = rate_departures(&state.weather.load(), &line, now);

    let view = state.incidents.read_at(now);
    let incidents = find_corridor_incidents(&view, &line);
    let extents: Vec<IncidentExtent> =
        incidents.iter().map(|found| (found.incident.summary.incident_type, found.extent_m.clone())).collect();
    Json(RouteSummary {
        distance_m: line.length_m.round() as i32,
        origin_incident_count: count_endpoint_incidents(&view, origin) as i32,
        destination_incident_count: count_endpoint_incidents(&view, destination) as i32,
        incidents: incidents.iter().take(MAX_LISTED_INCIDENTS).map(build_route_incident).collect(),
        total_count: incidents.len() as i32,
        is_provider_data_stale: view.is_provider_data_stale(now),
        slow_segments: build_slow_segments(&extents, line.length_m),
        assumed_speed_ms: ASSUMED_SPEED_MS,
        departures,
    })
}

fn build_route_incident(found: &CorridorIncident) -> RouteIncident {
    RouteIncident {
        summary: found.incident.summary.clone(),
        distance_from_origin_m: found.distance_from_origin_m.round() as i32,
    }
}
