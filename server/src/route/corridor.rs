//! Finds the incidents near the guide line and near its ends.

use std::collections::HashSet;
use std::ops::RangeInclusive;

use geo::{Densify, Haversine, LineString, Point};
use itertools::Itertools;

use super::guide_line::{GuideLine, Projection};
use crate::geometry::{BoundingBox, Coordinate};
use crate::incidents::{ActiveIncident, IndexView};

const CORRIDOR_RADIUS_M: f64 = 2_000.0;
const ENDPOINT_RADIUS_M: f64 = 5_000.0;
/// The index is queried with one box per interval, because a diagonal line's own box is mostly outside the corridor.
const QUERY_INTERVAL_M: f64 = 10_000.0;
/// An incident's line is tested at points this far apart, which misjudges a distance of 2 km by under 3 m.
const LINE_SAMPLE_SPACING_M: f64 = 200.0;
const TYPICAL_CANDIDATE_COUNT: usize = 400;

pub struct CorridorIncident<'a> {
    pub incident: &'a ActiveIncident,
    /// The haversine distance to the incident's nearest point in the corridor.
    pub distance_from_origin_m: f64,
    /// The part of the guide line that the incident is beside, measured from the origin.
    pub extent_m: RangeInclusive<f64>,
}

/// Returns the incidents within 2 km of `line`, nearest to the origin first.
pub fn find_corridor_incidents<'a>(view: &'a IndexView, line: &GuideLine) -> Vec<CorridorIncident<'a>> {
    let mut incidents = find_incidents_within(view, line, CORRIDOR_RADIUS_M);
    incidents.sort_by(|left, right| left.distance_from_origin_m.total_cmp(&right.distance_from_origin_m));
    incidents
}

/// Counts the incidents within 5 km of `endpoint`.
pub fn count_endpoint_incidents(view: &IndexView, endpoint: Coordinate) -> usize {
    find_incidents_within(view, &GuideLine::new(endpoint, endpoint), ENDPOINT_RADIUS_M).len()
}

fn find_incidents_within<'a>(view: &'a IndexView, line: &GuideLine, radius_m: f64) -> Vec<CorridorIncident<'a>> {
    let query_radius_m = radius_m.hypot(QUERY_INTERVAL_M.min(line.length_m) / 2.0);
    let mut visited_ids = HashSet::with_capacity(TYPICAL_CANDIDATE_COUNT);
    let mut incidents = Vec::new();
    for (_, center) in line.sample_points(QUERY_INTERVAL_M) {
        view.visit_incidents(BoundingBox::from_circle(center, query_radius_m), |incident| {
            if visited_ids.insert(incident.summary.id) {
                incidents.extend(locate_incident(incident, line, radius_m));
            }
        });
    }
    incidents
}

/// Returns `None` when no part of `incident` is within `radius_m` of `line`.
fn locate_incident<'a>(incident: &'a ActiveIncident, line: &GuideLine, radius_m: f64) -> Option<CorridorIncident<'a>> {
    let incident_line: LineString = incident.line().iter().copied().map(Point::from).collect();
    let line_samples = Haversine.densify(&incident_line, LINE_SAMPLE_SPACING_M);
    let projections: Vec<Projection> = line_samples
        .points()
        .map(Coordinate::from)
        .chain([incident.position()])
        .map(|coordinate| line.project_coordinate(coordinate))
        .filter(|projection| projection.distance_from_line_m <= radius_m)
        .collect();
    let (start_m, end_m) = projections.iter().map(|projection| projection.along_line_m).minmax().into_option()?;
    let distance_from_origin_m =
        projections.iter().map(|projection| projection.distance_from_origin_m).reduce(f64::min)?;
    Some(CorridorIncident { incident, distance_from_origin_m, extent_m: start_m..=end_m })
}
