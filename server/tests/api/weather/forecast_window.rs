//! Which steps, and which model, give the next 3 hours.

use ambermile_dev::samples::weather::{FAIR_WEATHER, RunLayout};
use ambermile_server::geometry::{BoundingBox, Coordinate};
use ambermile_server::weather::StepValues;
use ambermile_server::weather::schema::PrecipitationType::{Rain, Snow};
use chrono::{TimeDelta, Timelike};
use serde_json::Value;

use super::CHICAGO;
use super::rating::create_precipitation;
use crate::support::TestApp;

const WARM_WEATHER: StepValues = StepValues { temp_c: Some(25.0), ..FAIR_WEATHER };

/// Publishes steps at `step_hours` after 12:00. `get_values` receives a step's clock hour.
async fn start_with_steps(step_hours: &[i64], get_values: impl Fn(u32) -> StepValues + Sync) -> TestApp {
    let app = TestApp::start().await;
    let layout = RunLayout { step_hours: step_hours.to_vec(), ..app.create_run_layout() };
    app.publish_run("model", layout, |_, valid_at| get_values(valid_at.hour()));
    app
}

/// Publishes a coarse run at 15 °C, and a fine run around Chicago at `fine_values`.
async fn start_with_two_models(fine_step_hours: &[i64], fine_values: StepValues) -> TestApp {
    let app = TestApp::start().await;
    app.publish_uniform_run(FAIR_WEATHER);
    let layout = RunLayout::new(BoundingBox::from_circle(CHICAGO, 20_000.0), 0.1, app.state.clock.now());
    app.publish_run("fine", RunLayout { step_hours: fine_step_hours.to_vec(), ..layout }, |_, _| fine_values);
    app
}

#[tokio::test]
async fn interpolates_current_readings_between_steps() {
    let app = start_with_steps(&[0, 6], |hour| StepValues { temp_c: Some(hour as f32), ..FAIR_WEATHER }).await;
    app.clock.advance_by(TimeDelta::minutes(90));

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 13.5);
}

#[tokio::test]
async fn minimum_includes_step_inside_window() {
    let get_values = |hour| StepValues { temp_c: Some(if hour == 14 { 1.0 } else { 9.0 }), ..FAIR_WEATHER };
    let app = start_with_steps(&[0, 1, 2, 3], get_values).await;

    assert_eq!(app.get_weather(CHICAGO).await["minTemp3hC"], 1.0);
}

#[tokio::test]
async fn minimum_stops_at_end_of_window() {
    let app = start_with_steps(&[0, 6], |hour| StepValues { temp_c: Some(18.0 - hour as f32), ..FAIR_WEATHER }).await;

    assert_eq!(app.get_weather(CHICAGO).await["minTemp3hC"], 3.0);
}

#[tokio::test]
async fn prorates_accumulations_to_window() {
    let get_values = |hour| create_precipitation(Rain, if hour == 18 { 3.0 } else { 12.0 });
    let app = start_with_steps(&[0, 6, 12], get_values).await;
    app.clock.advance_by(TimeDelta::hours(4));

    assert_eq!(app.get_weather(CHICAGO).await["precip3hMm"], 2.0 * 1.0 + 4.0);
}

#[tokio::test]
async fn snow_that_turns_to_rain_counts_as_snow() {
    let app = start_with_steps(&[0, 3], |hour| create_precipitation(if hour == 12 { Snow } else { Rain }, 1.0)).await;

    assert_eq!(app.get_driving_forecast().await["precipitationType"], "snow");
}

#[tokio::test]
async fn snow_that_has_ended_does_not_count() {
    let get_values = |hour| if hour == 12 { create_precipitation(Snow, 3.0) } else { FAIR_WEATHER };
    let app = start_with_steps(&[-1, 0, 3], get_values).await;

    assert_eq!(app.get_driving_forecast().await["rating"], "good");
}

#[tokio::test]
async fn good_needs_steps_up_to_end_of_window() {
    let app = start_with_steps(&[0, 3], |_| FAIR_WEATHER).await;
    assert_eq!(app.get_driving_forecast().await["rating"], "good");

    app.clock.advance_by(TimeDelta::seconds(1));

    assert_eq!(app.get_driving_forecast().await["rating"], Value::Null);
}

#[tokio::test]
async fn dry_part_of_window_gives_no_precipitation_total() {
    let app = start_with_steps(&[0, 1], |_| FAIR_WEATHER).await;

    assert_eq!(app.get_weather(CHICAGO).await["precip3hMm"], Value::Null);
}

#[tokio::test]
async fn good_needs_steps_at_most_6_hours_apart() {
    let app = start_with_steps(&[0, 7], |_| FAIR_WEATHER).await;

    assert_eq!(app.get_driving_forecast().await["rating"], Value::Null);
}

#[tokio::test]
async fn good_needs_run_under_18_hours_old() {
    let app = start_with_steps(&[12, 18, 24], |_| FAIR_WEATHER).await;
    app.clock.advance_by(TimeDelta::hours(18) - TimeDelta::seconds(1));
    assert_eq!(app.get_driving_forecast().await["rating"], "good");

    app.clock.advance_by(TimeDelta::seconds(1));

    assert_eq!(app.get_driving_forecast().await["rating"], Value::Null);
}

#[tokio::test]
async fn old_run_still_gives_poor() {
    let app = start_with_steps(&[18, 24], |_| create_precipitation(Snow, 3.0)).await;
    app.clock.advance_by(TimeDelta::hours(19));

    assert_eq!(app.get_driving_forecast().await["rating"], "poor");
}

#[tokio::test]
async fn uses_finest_model() {
    let app = start_with_two_models(&[0, 3], WARM_WEATHER).await;

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 25.0);
}

#[tokio::test]
async fn uses_coarse_model_outside_fine_grid() {
    let app = start_with_two_models(&[0, 3], WARM_WEATHER).await;

    assert_eq!(app.get_weather(Coordinate { lat: 43.0, ..CHICAGO }).await["tempC"], 15.0);
}

#[tokio::test]
async fn uses_coarse_model_when_fine_model_ends_inside_window() {
    let app = start_with_two_models(&[0, 2], WARM_WEATHER).await;

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 15.0);
}

#[tokio::test]
async fn uses_coarse_model_at_masked_point() {
    let app = start_with_two_models(&[0, 3], StepValues::default()).await;

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 15.0);
}

#[tokio::test]
async fn hours_continue_with_coarse_model() {
    let app = start_with_two_models(&[0, 3], WARM_WEATHER).await;

    let hours = app.get_weather(CHICAGO).await["hourlyForecast"].take();

    assert_eq!([&hours[2]["tempC"], &hours[3]["tempC"]], [25.0, 15.0]);
}
