//! The fields of `GET /weather`.

use ambermile_dev::samples::weather::{FAIR_WEATHER, RunLayout};
use ambermile_server::geometry::Coordinate;
use ambermile_server::weather::StepValues;
use serde_json::{Value, json};

use super::{CHICAGO, collect_field};
use crate::support::TestApp;

async fn get_uniform_weather(values: StepValues) -> Value {
    let app = TestApp::start().await;
    app.publish_uniform_run(values);
    app.get_weather(CHICAGO).await
}

#[tokio::test]
async fn is_unavailable_without_feed() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/weather?lat=41.9&lng=-87.7").await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn is_unavailable_outside_every_grid() {
    let app = TestApp::start().await;
    app.publish_uniform_run(FAIR_WEATHER);

    assert_eq!(app.get("/weather?lat=51.5&lng=-0.1").await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn returns_current_readings_with_source_and_age() {
    let weather = get_uniform_weather(FAIR_WEATHER).await;

    let expected = json!({
        "tempC": 15.0, "feelsC": 15.0, "humidity": 55, "visibilityM": 24_135, "isVisibilityAtLimit": true,
        "windMs": 3.0, "gustMs": 5.0, "windDeg": 315, "condition": "clear", "dayPeriod": "night",
        "attribution": "Sample data", "updatedAt": "2027-01-08T12:00:00Z", "stationId": null,
    });
    for (name, expected_value) in expected.as_object().unwrap() {
        assert_eq!(weather.get(name), Some(expected_value), "{name}");
    }
}

#[tokio::test]
async fn names_nearest_town() {
    let app = TestApp::start().await;
    app.publish_uniform_run(FAIR_WEATHER);

    let weather = app.get_weather(Coordinate { lat: 41.525, lng: -88.08 }).await;

    assert_eq!([&weather["locationName"], &weather["regionName"]], ["Joliet", "Illinois"]);
}

#[tokio::test]
async fn missing_readings_are_null() {
    let weather = get_uniform_weather(StepValues::default()).await;

    for name in ["tempC", "feelsC", "humidity", "visibilityM", "windMs", "windDeg", "condition", "precip3hMm"] {
        assert_eq!(weather.get(name), Some(&Value::Null), "{name}");
    }
}

#[tokio::test]
async fn calm_wind_has_no_direction() {
    assert_eq!(get_uniform_weather(StepValues { wind_ms: Some(0.0), ..FAIR_WEATHER }).await["windDeg"], Value::Null);
}

#[tokio::test]
async fn gust_is_never_below_sustained_wind() {
    assert_eq!(get_uniform_weather(StepValues { wind_ms: Some(8.0), ..FAIR_WEATHER }).await["gustMs"], 8.0);
}

#[tokio::test]
async fn hours_start_now_and_then_on_each_covered_clock_hour() {
    let app = TestApp::builder().with_time("2027-01-08T12:42:00Z").start().await;
    app.publish_run("model", RunLayout { step_hours: vec![0, 3], ..app.create_run_layout() }, |_, _| FAIR_WEATHER);

    let start_times = collect_field(&app.get_weather(CHICAGO).await["hourlyForecast"], "startsAt");

    assert_eq!(start_times, json!(["2027-01-08T12:42:00Z", "2027-01-08T13:00:00Z", "2027-01-08T14:00:00Z"]));
}

#[tokio::test]
async fn lists_at_most_12_hours() {
    assert_eq!(get_uniform_weather(FAIR_WEATHER).await["hourlyForecast"].as_array().unwrap().len(), 12);
}
