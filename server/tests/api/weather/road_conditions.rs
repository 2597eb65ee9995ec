//! `GET /roadConditions`: each threshold from both sides, and the grid of cells.

use ambermile_dev::samples::weather::{FAIR_WEATHER, RunLayout, WORLD};
use ambermile_server::weather::StepValues;
use ambermile_server::weather::schema::PrecipitationType::{FreezingRain, Rain, Snow};
use chrono::TimeDelta;
use serde_json::{Value, json};

use super::rating::create_precipitation;
use crate::support::TestApp;

/// 390 x 844 px at zoom 8.
const PHONE_VIEWPORT: &str = "bbox=-89.0,40.0,-86.86,43.46&zoom=8";

async fn list_cells(app: &TestApp, query: &str) -> Vec<Value> {
    app.get(&format!("/roadConditions?{query}")).await.json()["cells"].as_array().unwrap().clone()
}

async fn start_with_uniform_run(values: StepValues) -> TestApp {
    let app = TestApp::start().await;
    app.publish_run("model", RunLayout::new(WORLD, 90.0, app.state.clock.now()), |_, _| values);
    app
}

/// Returns the conditions of one cell for each of `cases`.
async fn evaluate_cases(cases: impl IntoIterator<Item = StepValues>) -> Value {
    let app = TestApp::start().await;
    let mut conditions = Vec::new();
    for values in cases {
        app.publish_uniform_run(values);
        conditions.push(list_cells(&app, PHONE_VIEWPORT).await[0]["conditions"].take());
    }
    conditions.into()
}

#[tokio::test]
async fn rain_is_icy_at_0_degrees() {
    let cases = [0.001, 0.0].map(|temp_c| StepValues { temp_c: Some(temp_c), ..create_precipitation(Rain, 1.0) });

    assert_eq!(evaluate_cases(cases).await, json!([[], ["icy"]]));
}

#[tokio::test]
async fn frost_is_icy_from_0_1_mm() {
    let cases = [0.099, 0.1].map(|total_mm| StepValues { temp_c: Some(-3.0), ..create_precipitation(Rain, total_mm) });

    assert_eq!(evaluate_cases(cases).await, json!([[], ["icy"]]));
}

#[tokio::test]
async fn dry_frost_is_icy_at_0_degrees_from_90_percent_humidity() {
    let cases = [(0.0, 89.99), (0.001, 90.0), (0.0, 90.0)].map(|(temp_c, humidity)| StepValues {
        temp_c: Some(temp_c),
        humidity_percent: Some(humidity),
        ..FAIR_WEATHER
    });

    assert_eq!(evaluate_cases(cases).await, json!([[], [], ["icy"]]));
}

#[tokio::test]
async fn freezing_rain_is_icy_above_0_degrees() {
    assert_eq!(evaluate_cases([create_precipitation(FreezingRain, 1.0)]).await, json!([["icy"]]));
}

#[tokio::test]
async fn is_foggy_below_1000_m() {
    let cases = [1000.0, 999.9].map(|visibility_m| StepValues { visibility_m: Some(visibility_m), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases(cases).await, json!([[], ["foggy"]]));
}

#[tokio::test]
async fn is_snowy_from_0_1_mm() {
    let cases = [0.099, 0.1].map(|total_mm| create_precipitation(Snow, total_mm));

    assert_eq!(evaluate_cases(cases).await, json!([[], ["snowy"]]));
}

#[tokio::test]
async fn is_windy_from_13_9_ms() {
    let cases = [13.899, 13.9].map(|wind_ms| StepValues { wind_ms: Some(wind_ms), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases(cases).await, json!([[], ["windy"]]));
}

#[tokio::test]
async fn is_ponding_from_7_6_mm_of_rain() {
    let cases = [7.599, 7.6].map(|total_mm| create_precipitation(Rain, total_mm));

    assert_eq!(evaluate_cases(cases).await, json!([[], ["ponding"]]));
}

#[tokio::test]
async fn heavy_snow_is_not_ponding() {
    assert_eq!(evaluate_cases([create_precipitation(Snow, 12.0)]).await, json!([["snowy"]]));
}

#[tokio::test]
async fn cell_takes_conditions_of_every_sampled_point() {
    let app = TestApp::start().await;
    app.publish_run("model", RunLayout { spacing_deg: 0.25, ..app.create_run_layout() }, |coordinate, _| {
        match (coordinate.lat, coordinate.lng) {
            (41.75, -88.5) => StepValues { wind_ms: Some(15.0), ..FAIR_WEATHER },
            (41.75, -88.0) => StepValues { visibility_m: Some(200.0), ..FAIR_WEATHER },
            _ => FAIR_WEATHER,
        }
    });

    let cells = list_cells(&app, "bbox=-88.3,41.7,-88.2,41.8&zoom=8").await;

    assert_eq!(cells[0]["conditions"], json!(["foggy", "windy"]));
}

#[tokio::test]
async fn fair_cell_has_forecast_until_run_is_18_hours_old() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;
    assert_eq!(list_cells(&app, PHONE_VIEWPORT).await[0]["hasForecast"], true);

    app.clock.advance_by(TimeDelta::hours(18));

    assert_eq!(list_cells(&app, PHONE_VIEWPORT).await[0]["hasForecast"], false);
}

#[tokio::test]
async fn cell_with_missing_input_has_no_forecast() {
    let app = start_with_uniform_run(StepValues { visibility_m: None, ..FAIR_WEATHER }).await;

    assert_eq!(list_cells(&app, PHONE_VIEWPORT).await[0]["hasForecast"], false);
}

#[tokio::test]
async fn phone_viewport_has_about_20_cells() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    for query in [PHONE_VIEWPORT, "bbox=-87.75,41.8,-87.655,41.953&zoom=12.5"] {
        let cell_count = list_cells(&app, query).await.len();
        assert!((12..=32).contains(&cell_count), "{query} has {cell_count} cells");
    }
}

#[tokio::test]
async fn cells_do_not_move_with_viewport() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    let cells = list_cells(&app, PHONE_VIEWPORT).await;
    let panned_cells = list_cells(&app, "bbox=-88.1,39.3,-85.96,42.8&zoom=8").await;

    assert!(cells.contains(&panned_cells[0]));
}

#[tokio::test]
async fn covers_both_sides_of_antimeridian() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    let cells = list_cells(&app, "bbox=178.9,51.0,-178.0,52.5&zoom=8").await;

    let longitudes: Vec<f64> = cells.iter().map(|cell| cell["lng"].as_f64().unwrap()).collect();
    assert!(longitudes.iter().any(|&lng| lng > 178.0) && longitudes.iter().any(|&lng| lng < -177.0), "{longitudes:?}");
}

#[tokio::test]
async fn has_no_cells_outside_us() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    assert!(list_cells(&app, "bbox=-1.0,51.0,1.0,52.0&zoom=8").await.is_empty());
}

#[tokio::test]
async fn rejects_zoom_outside_range() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    for zoom in ["7.99", "25", "NaN"] {
        let response = app.get(&format!("/roadConditions?bbox=-88,41,-87,42&zoom={zoom}")).await;
        assert_eq!(response.error_message(), "zoom must be between 8 and 24");
    }
}

#[tokio::test]
async fn rejects_oversized_viewport() {
    let app = start_with_uniform_run(FAIR_WEATHER).await;

    for bbox in ["-180,-90,180,90", "-180,41.9,180,41.9"] {
        assert_eq!(app.get(&format!("/roadConditions?bbox={bbox}&zoom=20")).await.error_code(), "invalid_request");
    }
}

#[tokio::test]
async fn is_unavailable_without_forecast() {
    let app = TestApp::start().await;

    assert_eq!(app.get(&format!("/roadConditions?{PHONE_VIEWPORT}")).await.error_code(), "data_unavailable");
}
