//! Current readings from a `metar-csv` feed.

use ambermile_dev::samples::weather::FAIR_WEATHER;
use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::geometry::Coordinate;
use chrono::TimeDelta;
use serde_json::{Value, json};

use super::CHICAGO;
use crate::support::TestApp;
use crate::support::feed_server::{FeedServer, build_feed_toml};

const HEADER: &str = "raw_text,station_id,observation_time,latitude,longitude,temp_c,dewpoint_c,wind_dir_degrees,\
                      wind_speed_kt,wind_gust_kt,visibility_statute_mi,wx_string";

/// A report with variable wind and no visibility, on Chicago's longitude.
struct Report {
    station_id: &'static str,
    time: &'static str,
    lat: f64,
    temp_c: i32,
    weather_codes: &'static str,
}

const REPORT: Report = Report { station_id: "KAAA", time: "11:50", lat: CHICAGO.lat, temp_c: 8, weather_codes: "" };

fn build_metar_toml(server: &FeedServer) -> String {
    build_feed_toml("metar", "metar-csv", &server.build_url("/metars.csv"))
}

async fn start_without_forecast(reports: &[Report]) -> (TestApp, FeedServer) {
    let rows = reports.iter().map(|Report { station_id, time, lat, temp_c, weather_codes }| {
        format!(",{station_id},2027-01-08T{time}:00Z,{lat},{},{temp_c},-9,VRB,4,,,{weather_codes}", CHICAGO.lng)
    });
    let server = FeedServer::start().await;
    server.set_document("/metars.csv", format!("{HEADER}\n{}", rows.collect::<Vec<_>>().join("\n")));
    let app = TestApp::builder().with_feeds(&build_metar_toml(&server)).start().await;
    assert_eq!(app.refresh_feed("metar").await.error_code, None);
    (app, server)
}

async fn start_with_fair_forecast(reports: &[Report]) -> TestApp {
    let (app, _) = start_without_forecast(reports).await;
    app.publish_uniform_run(FAIR_WEATHER);
    app
}

#[tokio::test]
async fn current_readings_come_from_nearest_station() {
    let reports = [Report { lat: 42.0, ..REPORT }, Report { station_id: "KBBB", lat: 41.85, temp_c: 6, ..REPORT }];
    let app = start_with_fair_forecast(&reports).await;

    let weather = app.get_weather(CHICAGO).await;

    assert_eq!(json!([weather["stationId"], weather["tempC"]]), json!(["KBBB", 6.0]));
}

#[tokio::test]
async fn gives_observation_time_and_both_attributions() {
    let weather = start_with_fair_forecast(&[REPORT]).await.get_weather(CHICAGO).await;

    assert_eq!([&weather["updatedAt"], &weather["attribution"]], ["2027-01-08T11:50:00Z", "Sample data, Test agency"]);
}

#[tokio::test]
async fn uses_station_within_20_km() {
    let app = start_with_fair_forecast(&[REPORT]).await;
    let move_north = |distance_km: f64| Coordinate { lat: CHICAGO.lat + distance_km / 111.195, ..CHICAGO };

    assert_eq!(app.get_weather(move_north(19.99)).await["stationId"], "KAAA");
    assert_eq!(app.get_weather(move_north(20.01)).await["stationId"], Value::Null);
}

#[tokio::test]
async fn uses_next_station_after_90_minutes() {
    let reports = [Report { time: "10:30", ..REPORT }, Report { station_id: "KBBB", lat: 42.0, ..REPORT }];
    let app = start_with_fair_forecast(&reports).await;
    assert_eq!(app.get_weather(CHICAGO).await["stationId"], "KAAA");

    app.clock.advance_by(TimeDelta::seconds(1));

    assert_eq!(app.get_weather(CHICAGO).await["stationId"], "KBBB");
}

#[tokio::test]
async fn ignores_report_from_future() {
    let app = start_with_fair_forecast(&[Report { time: "13:00", ..REPORT }]).await;

    assert_eq!(app.get_weather(CHICAGO).await["stationId"], Value::Null);
}

#[tokio::test]
async fn missing_reading_comes_from_forecast() {
    let app = start_with_fair_forecast(&[REPORT]).await;

    assert_eq!(app.get_weather(CHICAGO).await["visibilityM"], 24_135);
}

#[tokio::test]
async fn variable_wind_takes_no_direction_or_gust_from_forecast() {
    let weather = start_with_fair_forecast(&[REPORT]).await.get_weather(CHICAGO).await;

    assert_eq!(json!([weather["windDeg"], weather["gustMs"]]), json!([null, null]));
}

#[tokio::test]
async fn station_reading_is_first_sample_of_window() {
    let app = start_with_fair_forecast(&[Report { temp_c: 1, ..REPORT }]).await;

    assert_eq!(app.get_driving_forecast().await["hazards"], json!(["low_temperature"]));
}

#[tokio::test]
async fn observed_precipitation_counts_although_model_is_dry() {
    let app = start_with_fair_forecast(&[Report { weather_codes: "-RA", ..REPORT }]).await;

    assert_eq!(app.get_driving_forecast().await["rating"], "caution");
}

#[tokio::test]
async fn observed_snow_affects_only_current_hour() {
    let app = start_with_fair_forecast(&[Report { weather_codes: "-SN", ..REPORT }]).await;

    let hours = app.get_weather(CHICAGO).await["hourlyForecast"].take();

    assert_eq!([&hours[0]["rating"], &hours[1]["rating"]], ["poor", "good"]);
}

#[tokio::test]
async fn observed_snow_marks_road_cell() {
    let app = start_with_fair_forecast(&[Report { weather_codes: "-SN", ..REPORT }]).await;

    let response = app.get("/roadConditions?bbox=-87.7,41.9,-87.699,41.901&zoom=12").await.json();

    assert_eq!(response["cells"][0]["conditions"], json!(["snowy"]));
}

#[tokio::test]
async fn station_without_forecast_never_gives_good() {
    let (app, _) = start_without_forecast(&[REPORT]).await;

    assert_eq!(app.get_driving_forecast().await["rating"], Value::Null);
}

#[tokio::test]
async fn malformed_file_keeps_last_good_observations() {
    let (app, server) = start_without_forecast(&[REPORT]).await;
    server.set_document("/metars.csv", "Service unavailable");

    assert_eq!(app.refresh_feed("metar").await.error_code, Some(FeedErrorCode::Malformed));
    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 8.0);
}

#[tokio::test]
async fn restart_serves_stored_observations() {
    let (app, server) = start_without_forecast(&[REPORT]).await;
    server.remove_document("/metars.csv");

    let restarted_app = app.build_peer().with_feeds(&build_metar_toml(&server)).start().await;

    assert_eq!(restarted_app.get_weather(CHICAGO).await["tempC"], 8.0);
}
