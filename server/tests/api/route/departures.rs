use ambermile_dev::samples::weather::{FAIR_WEATHER, publish_forecast};
use ambermile_server::geometry::{BoundingBox, Coordinate};
use ambermile_server::weather::StepValues;
use ambermile_server::weather::schema::PrecipitationType;
use chrono::{DateTime, Utc};
use serde_json::{Value, json};

use super::{collect_field, get_route};
use crate::support::TestApp;

const NOW: &str = "2027-01-08T07:40:00Z";
/// The line is 100 km long, so the driver passes Joliet, its midpoint, after 37.5 minutes.
const ORIGIN: Coordinate = Coordinate { lat: 41.974, lng: -88.082 };
const JOLIET: Coordinate = Coordinate { lat: 41.525, lng: -88.082 };
const DESTINATION: Coordinate = Coordinate { lat: 41.076, lng: -88.082 };
const WHOLE_LINE: BoundingBox = BoundingBox { west: -88.5, south: 40.8, east: -87.5, north: 42.2 };
const FIRST_HALF: BoundingBox = BoundingBox { south: 41.4, ..WHOLE_LINE };

fn compute_fair_weather(_: Coordinate, _: DateTime<Utc>) -> StepValues {
    FAIR_WEATHER
}

fn compute_snow_at_midpoint_until_11(coordinate: Coordinate, valid_at: DateTime<Utc>) -> StepValues {
    let snow_ends_at: DateTime<Utc> = "2027-01-08T11:00:00Z".parse().unwrap();
    if coordinate.measure_distance_m(JOLIET) > 10_000.0 || valid_at > snow_ends_at {
        return FAIR_WEATHER;
    }
    StepValues { precipitation_rate_mm_h: Some(1.0), precipitation_type: Some(PrecipitationType::Snow), ..FAIR_WEATHER }
}

async fn get_departures(coverage: BoundingBox, compute_weather: fn(Coordinate, DateTime<Utc>) -> StepValues) -> Value {
    let app = TestApp::builder().with_time(NOW).start().await;
    publish_forecast(&app.state, coverage, compute_weather);
    get_route(&app, ORIGIN, DESTINATION).await["departures"].clone()
}

fn find_best_departure(departures: &Value) -> Option<&Value> {
    departures.as_array().unwrap().iter().find(|departure| departure["isBest"] == true)
}

#[tokio::test]
async fn offers_now_and_next_6_clock_hours() {
    let departures = get_departures(WHOLE_LINE, compute_fair_weather).await;

    let times = ["07:40", "08:00", "09:00", "10:00", "11:00", "12:00", "13:00"];
    assert_eq!(collect_field(&departures, "departsAt"), json!(times.map(|time| format!("2027-01-08T{time}:00Z"))));
}

#[tokio::test]
async fn marks_now_when_every_departure_is_good() {
    let departures = get_departures(WHOLE_LINE, compute_fair_weather).await;

    assert_eq!(find_best_departure(&departures).unwrap()["departsAt"], NOW);
}

#[tokio::test]
async fn marks_earliest_departure_that_passes_midpoint_after_snow() {
    let departures = get_departures(WHOLE_LINE, compute_snow_at_midpoint_until_11).await;

    assert_eq!(find_best_departure(&departures).unwrap()["departsAt"], "2027-01-08T11:00:00Z");
}

#[tokio::test]
async fn names_where_and_when_trip_turns_poor() {
    let departures = get_departures(WHOLE_LINE, compute_snow_at_midpoint_until_11).await;

    let worst_point = &departures[0]["worstPoint"];
    assert_eq!(worst_point["hazards"][0], "snow");
    assert_eq!(worst_point["locationName"], "Joliet");
    assert_eq!(worst_point["arrivesAt"], "2027-01-08T08:17:26Z");
}

#[tokio::test]
async fn partly_covered_trip_is_never_good() {
    let departures = get_departures(FIRST_HALF, compute_fair_weather).await;

    assert_eq!(departures[0].get("rating"), Some(&Value::Null));
}

#[tokio::test]
async fn partly_covered_trip_keeps_poor_rating() {
    let departures = get_departures(FIRST_HALF, compute_snow_at_midpoint_until_11).await;

    assert_eq!(departures[0]["rating"], "poor");
}

#[tokio::test]
async fn partly_covered_trip_has_no_best_departure() {
    let departures = get_departures(FIRST_HALF, compute_snow_at_midpoint_until_11).await;

    assert_eq!(find_best_departure(&departures), None);
}

#[tokio::test]
async fn offers_no_departure_without_forecast() {
    let app = TestApp::start().await;

    assert_eq!(get_route(&app, ORIGIN, DESTINATION).await["departures"], json!([]));
}
