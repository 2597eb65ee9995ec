//! Rates departures by the weather at each point of the guide line when the driver would be there.

use chrono::{DateTime, DurationRound, SubsecRound, TimeDelta, Utc};

use super::guide_line::GuideLine;
use super::schema::{Departure, TripPoint};
use crate::geocode::find_nearest_town;
use crate::geometry::Coordinate;
use crate::weather::schema::Rating;
use crate::weather::{Assessment, PointWeather, WeatherData};

pub const ASSUMED_SPEED_MS: f64 = 80.0 / 3.6;
const SAMPLE_SPACING_M: f64 = 25_000.0;
const LATER_DEPARTURE_COUNT: i64 = 6;

struct Waypoint<'a> {
    distance_m: f64,
    coordinate: Coordinate,
    weather: PointWeather<'a>,
}

impl Waypoint<'_> {
    fn compute_arrival_time(&self, departs_at: DateTime<Utc>) -> DateTime<Utc> {
        departs_at + TimeDelta::seconds((self.distance_m / ASSUMED_SPEED_MS) as i64)
    }
}

/// Rates a departure at `now` and at each of the next 6 clock hours that the forecast covers.
pub fn rate_departures(weather: &WeatherData, line: &GuideLine, now: DateTime<Utc>) -> Vec<Departure> {
    let waypoints: Vec<Waypoint> = line
        .sample_points(SAMPLE_SPACING_M)
        .map(|(distance_m, coordinate)| Waypoint { distance_m, coordinate, weather: weather.locate(coordinate, now) })
        .collect();
    let mut departures: Vec<Departure> =
        list_departure_times(now).filter_map(|departs_at| rate_departure(&waypoints, departs_at)).collect();

    let covered_departures = departures.iter_mut().filter(|departure| departure.is_fully_covered);
    if let Some(earliest_best) = covered_departures.min_by_key(|departure| departure.rating) {
        earliest_best.is_best = true;
    }
    departures
}

fn list_departure_times(now: DateTime<Utc>) -> impl Iterator<Item = DateTime<Utc>> {
    let current_hour = now.duration_trunc(TimeDelta::hours(1)).expect("the clock is within the nanosecond range");
    let later_times = (1..=LATER_DEPARTURE_COUNT).map(move |hour_count| current_hour + TimeDelta::hours(hour_count));
    std::iter::once(now.trunc_subsecs(0)).chain(later_times)
}

/// Returns `None` when the forecast covers no waypoint.
fn rate_departure(waypoints: &[Waypoint], departs_at: DateTime<Utc>) -> Option<Departure> {
    let assessments: Vec<(&Waypoint, Assessment)> = waypoints
        .iter()
        .filter_map(|waypoint| Some((waypoint, waypoint.weather.rate_hour(waypoint.compute_arrival_time(departs_at))?)))
        .collect();
    let is_fully_covered = assessments.len() == waypoints.len();
    let (worst_waypoint, worst) =
        assessments.into_iter().min_by_key(|(_, assessment)| std::cmp::Reverse(assessment.rating))?;

    let has_hazard = worst.rating > Rating::Good;
    let rating = (has_hazard || is_fully_covered).then_some(worst.rating);
    let worst_point = has_hazard.then(|| TripPoint {
        location_name: find_nearest_town(worst_waypoint.coordinate).map(|town| town.name.to_string()),
        distance_from_origin_m: worst_waypoint.distance_m.round() as i32,
        arrives_at: worst_waypoint.compute_arrival_time(departs_at),
        hazards: worst.hazards,
    });
    Some(Departure { departs_at, rating, is_fully_covered, is_best: false, worst_point })
}
