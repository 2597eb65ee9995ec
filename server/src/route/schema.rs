use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::geometry::{Latitude, Longitude};
use crate::incidents::schema::IncidentSummary;
use crate::weather::schema::{Hazard, Rating};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct RouteQuery {
    #[param(value_type = f64)]
    pub origin_lat: Latitude,
    #[param(value_type = f64)]
    pub origin_lng: Longitude,
    #[param(value_type = f64)]
    pub destination_lat: Latitude,
    #[param(value_type = f64)]
    pub destination_lng: Longitude,
}

/// What lies along the great-circle line from the origin to the destination.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteSummary {
    pub distance_m: i32,
    /// Incidents within 5 km of the origin.
    pub origin_incident_count: i32,
    /// Incidents within 5 km of the destination.
    pub destination_incident_count: i32,
    /// Incidents within 2 km of the line, nearest to the origin first; 500 at most.
    pub incidents: Vec<RouteIncident>,
    /// The number of incidents within 2 km of the line.
    pub total_count: i32,
    pub is_provider_data_stale: bool,
    /// In order along the line; they never overlap.
    pub slow_segments: Vec<SlowSegment>,
    /// The speed at which `departures` assume the line is driven.
    pub assumed_speed_ms: f64,
    /// Now, then each of the next 6 clock hours that the forecast covers. Empty without a forecast.
    pub departures: Vec<Departure>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RouteIncident {
    #[serde(flatten)]
    pub summary: IncidentSummary,
    pub distance_from_origin_m: i32,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Congestion {
    Slow,
    Jammed,
}

#[derive(Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlowSegment {
    /// Measured along the line from the origin.
    pub start_m: i32,
    pub end_m: i32,
    pub congestion: Congestion,
    pub incident_count: i32,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Departure {
    pub departs_at: DateTime<Utc>,
    /// The worst rating on the way. Null when part of the trip has no forecast and the rest is Good.
    #[schema(required)]
    pub rating: Option<Rating>,
    /// False when part of the trip has no forecast, so it can be worse than `rating`.
    pub is_fully_covered: bool,
    /// True for the earliest of the best-rated departures that are fully covered.
    pub is_best: bool,
    /// Where the trip first reaches `rating`; null unless that is Caution or Poor.
    #[schema(required)]
    pub worst_point: Option<TripPoint>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TripPoint {
    #[schema(required)]
    pub location_name: Option<String>,
    pub distance_from_origin_m: i32,
    pub arrives_at: DateTime<Utc>,
    /// Most serious first.
    pub hazards: Vec<Hazard>,
}
