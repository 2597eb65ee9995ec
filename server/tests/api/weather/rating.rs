//! Each threshold of the driving rating, from both sides.

use ambermile_dev::samples::weather::FAIR_WEATHER;
use ambermile_server::weather::StepValues;
use ambermile_server::weather::schema::PrecipitationType::{self, FreezingRain, IcePellets, Rain, Snow};
use chrono::Timelike;
use serde_json::{Value, json};

use super::{CHICAGO, collect_field};
use crate::support::TestApp;

pub fn create_precipitation(precipitation_type: PrecipitationType, total_3h_mm: f32) -> StepValues {
    StepValues {
        precipitation_rate_mm_h: Some(total_3h_mm / 3.0),
        precipitation_type: Some(precipitation_type),
        ..FAIR_WEATHER
    }
}

/// Returns the driving forecast's field `name` for each of `cases`.
async fn evaluate_cases(name: &str, cases: impl IntoIterator<Item = StepValues>) -> Value {
    let app = TestApp::start().await;
    let mut results = Vec::new();
    for values in cases {
        app.publish_uniform_run(values);
        results.push(app.get_driving_forecast().await[name].take());
    }
    results.into()
}

#[tokio::test]
async fn rain_is_caution_from_0_1_mm() {
    let cases = [0.099, 0.1].map(|total_mm| create_precipitation(Rain, total_mm));

    assert_eq!(evaluate_cases("rating", cases).await, json!(["good", "caution"]));
}

#[tokio::test]
async fn rain_is_poor_from_7_6_mm() {
    let cases = [7.599, 7.6].map(|total_mm| create_precipitation(Rain, total_mm));

    assert_eq!(evaluate_cases("rating", cases).await, json!(["caution", "poor"]));
}

#[tokio::test]
async fn snow_is_poor_from_0_1_mm() {
    let cases = [0.099, 0.1].map(|total_mm| create_precipitation(Snow, total_mm));

    assert_eq!(evaluate_cases("rating", cases).await, json!(["good", "poor"]));
}

#[tokio::test]
async fn temperature_is_caution_at_2_degrees() {
    let cases = [2.001, 2.0].map(|temp_c| StepValues { temp_c: Some(temp_c), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["good", "caution"]));
}

#[tokio::test]
async fn rain_is_poor_at_0_degrees() {
    let cases = [0.001, 0.0].map(|temp_c| StepValues { temp_c: Some(temp_c), ..create_precipitation(Rain, 1.0) });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["caution", "poor"]));
}

#[tokio::test]
async fn frost_without_precipitation_is_caution() {
    let frost = StepValues { temp_c: Some(-20.0), humidity_percent: Some(95.0), ..FAIR_WEATHER };

    assert_eq!(evaluate_cases("rating", [frost]).await, json!(["caution"]));
}

#[tokio::test]
async fn freezing_rain_and_ice_pellets_are_poor_above_0_degrees() {
    let cases = [FreezingRain, IcePellets].map(|precipitation_type| create_precipitation(precipitation_type, 1.0));

    assert_eq!(evaluate_cases("rating", cases).await, json!(["poor", "poor"]));
}

#[tokio::test]
async fn visibility_is_caution_below_5000_m() {
    let cases = [5000.0, 4999.9].map(|visibility_m| StepValues { visibility_m: Some(visibility_m), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["good", "caution"]));
}

#[tokio::test]
async fn visibility_is_poor_below_1000_m() {
    let cases = [1000.0, 999.9].map(|visibility_m| StepValues { visibility_m: Some(visibility_m), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["caution", "poor"]));
}

#[tokio::test]
async fn wind_is_caution_from_10_ms() {
    let cases = [9.999, 10.0].map(|wind_ms| StepValues { wind_ms: Some(wind_ms), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["good", "caution"]));
}

#[tokio::test]
async fn wind_is_poor_from_17_ms() {
    let cases = [16.999, 17.0].map(|wind_ms| StepValues { wind_ms: Some(wind_ms), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["caution", "poor"]));
}

#[tokio::test]
async fn gusts_do_not_change_rating() {
    assert_eq!(evaluate_cases("rating", [StepValues { gust_ms: Some(25.0), ..FAIR_WEATHER }]).await, json!(["good"]));
}

#[tokio::test]
async fn any_missing_input_prevents_good() {
    let cases = [
        StepValues { precipitation_rate_mm_h: None, ..FAIR_WEATHER },
        StepValues { temp_c: None, ..FAIR_WEATHER },
        StepValues { visibility_m: None, ..FAIR_WEATHER },
        StepValues { wind_ms: None, ..FAIR_WEATHER },
    ];

    assert_eq!(evaluate_cases("rating", cases).await, json!([null, null, null, null]));
}

#[tokio::test]
async fn missing_input_hides_neither_caution_nor_poor() {
    let cases = [12.0, 20.0].map(|wind_ms| StepValues { wind_ms: Some(wind_ms), ..StepValues::default() });

    assert_eq!(evaluate_cases("rating", cases).await, json!(["caution", "poor"]));
}

#[tokio::test]
async fn lists_icy_risk_for_precipitation_below_freezing() {
    let values = StepValues { temp_c: Some(-2.0), ..create_precipitation(Rain, 1.0) };

    assert_eq!(evaluate_cases("hazards", [values]).await, json!([["icy_risk", "precipitation"]]));
}

#[tokio::test]
async fn lists_icy_risk_for_frost_from_90_percent_humidity() {
    let cases =
        [89.9, 90.0].map(|humidity| StepValues { temp_c: Some(0.0), humidity_percent: Some(humidity), ..FAIR_WEATHER });

    assert_eq!(evaluate_cases("hazards", cases).await, json!([["low_temperature"], ["icy_risk"]]));
}

#[tokio::test]
async fn omits_hazards_that_more_serious_ones_imply() {
    let blizzard = StepValues {
        temp_c: Some(-5.0),
        visibility_m: Some(100.0),
        wind_ms: Some(20.0),
        ..create_precipitation(Snow, 9.0)
    };

    let expected = json!([["snow", "icy_risk", "heavy_precipitation", "very_low_visibility", "severe_wind"]]);
    assert_eq!(evaluate_cases("hazards", [blizzard]).await, expected);
}

#[tokio::test]
async fn orders_factors_worst_first() {
    let values = StepValues { temp_c: None, visibility_m: Some(3000.0), wind_ms: Some(18.0), ..FAIR_WEATHER };

    let factors = evaluate_cases("factors", [values]).await;

    let expected = json!([
        { "kind": "wind", "rating": "poor", "value": 18.0 },
        { "kind": "visibility", "rating": "caution", "value": 3000.0 },
        { "kind": "temperature", "rating": null, "value": null },
        { "kind": "precipitation", "rating": "good", "value": 0.0 },
    ]);
    assert_eq!(factors[0], expected);
}

#[tokio::test]
async fn hour_is_rated_with_three_times_its_precipitation() {
    let app = TestApp::start().await;
    app.publish_run("model", app.create_run_layout(), |_, valid_at| {
        let rate_mm_h = match valid_at.hour() {
            13 => 2.54,
            14 => 2.53,
            _ => 0.0,
        };
        StepValues { precipitation_rate_mm_h: Some(rate_mm_h), ..FAIR_WEATHER }
    });

    let ratings = collect_field(&app.get_weather(CHICAGO).await["hourlyForecast"], "rating");

    assert_eq!(ratings.as_array().unwrap()[..3], ["poor", "caution", "good"]);
}
