//! Real GFS and HRRR files, compared with the values of a reference decoder.

use ambermile_server::feeds::formats::forecast::{
    FieldMessage, Quantity, group_runs, parse_messages, select_byte_ranges,
};
use ambermile_server::geometry::Coordinate;
use serde_json::Value;

use super::directory_feed::build_directory_toml;
use super::list_samples;
use crate::support::{TestApp, get_sample_path};

fn find_quantity(field: &Value) -> Option<Quantity> {
    Some(match field["field"].as_str().unwrap() {
        "TMP" => Quantity::Temperature,
        "RH" => Quantity::Humidity,
        "VIS" => Quantity::Visibility,
        "UGRD" => Quantity::WindU,
        "VGRD" => Quantity::WindV,
        "GUST" => Quantity::Gust,
        "TCDC" => Quantity::CloudCover,
        "APCP" => Quantity::Precipitation,
        "CRAIN" => Quantity::RainFlag,
        "CSNOW" => Quantity::SnowFlag,
        "CICEP" => Quantity::IcePelletsFlag,
        "CFRZR" => Quantity::FreezingRainFlag,
        _ => return None,
    })
}

fn is_message_of_field(message: &FieldMessage, field: &Value) -> bool {
    let start_hour = message.starts_at.map(|starts_at| (starts_at - message.run_at).num_hours());
    Some(message.quantity) == find_quantity(field)
        && field["end_hour"] == (message.valid_at - message.run_at).num_hours()
        && start_hour == field["start_hour"].as_i64().filter(|_| field["statistic"] != "instant")
}

fn list_points(expected: &Value) -> Vec<Coordinate> {
    serde_json::from_value(expected["points"].clone()).unwrap()
}

#[track_caller]
fn assert_close(actual: f64, expected: f64, tolerance: f64, label: &str) {
    assert!((actual - expected).abs() <= tolerance, "{label}: {actual} is not within {tolerance} of {expected}");
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn decodes_expected_values_at_nearest_grid_points() {
    const PRESSURE_LEVEL: u8 = 100;
    for (path, bytes, expected) in list_samples(".grib2") {
        let messages = parse_messages(bytes).unwrap();
        let mut fields = expected["fields"].as_array().unwrap().clone();
        fields.retain(|field| find_quantity(field).is_some() && field["surface"][0] != PRESSURE_LEVEL);
        for field in fields {
            let label = format!("{path} message {}", field["message_number"]);
            let message = messages.iter().find(|message| is_message_of_field(message, &field)).expect(&label);
            let values = message.decode_values().unwrap();
            for (point, expected_value) in list_points(&expected).into_iter().zip(field["values"].as_array().unwrap()) {
                let value = f64::from(values[message.grid.find_nearest_index(point).unwrap()]);
                match expected_value.as_f64() {
                    Some(expected_value) => assert_close(value, expected_value, 1e-3 + 1e-5 * value.abs(), &label),
                    None => assert!(value.is_nan(), "{label}: expected a masked point"),
                }
            }
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn stores_hrrr_wind_with_expected_speed_and_true_direction() {
    for (path, bytes, expected) in [list_samples("wrfsfcf01.grib2"), list_samples("wrfsfcf06.grib2")].concat() {
        let run = group_runs(parse_messages(bytes).unwrap()).unwrap().remove(0);
        let step = run.decode_step(0).unwrap();
        for (index, point) in list_points(&expected).into_iter().enumerate() {
            let values = step.read_values(run.grid.find_nearest_index(point).unwrap());
            let wind_deg = run.grid.rotate_to_true_north(values.wind_deg.unwrap(), point.lng);
            let get_expected = |name: &str| expected["wind"][name][index].as_f64().unwrap();
            assert_close(values.wind_ms.unwrap().into(), get_expected("speed_ms"), 0.011, &path);
            assert_close(wind_deg.into(), get_expected("true_direction_degrees"), 0.15, &path);
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn selects_expected_byte_ranges() {
    for (path, bytes, expected) in list_samples(".idx") {
        let ranges = select_byte_ranges(&String::from_utf8(bytes).unwrap()).unwrap();
        let mut fields = expected["byte_ranges"].as_array().unwrap().clone();
        fields.dedup_by_key(|field| [field["field"].clone(), field["time"].clone()]);
        for field in fields {
            let [first_byte, last_byte] = ["first_byte", "last_byte"].map(|name| field[name].as_u64().unwrap());
            let is_selected = ranges.iter().any(|range| range.start <= first_byte && range.end > Some(last_byte));
            let is_average_cloud_cover = field["field"] == "TCDC" && field["time"].as_str().unwrap().contains("ave");
            assert_eq!(is_selected, find_quantity(&field).is_some() && !is_average_cloud_cover, "{path}: {field}");
        }
    }
}

#[tokio::test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
async fn serves_expected_readings_from_gfs_directory() {
    let feeds_toml = build_directory_toml(&get_sample_path("weather/forecast/gfs.20200804").canonicalize().unwrap());
    let app = TestApp::builder().with_time("2020-08-04T18:00:00Z").with_feeds(&feeds_toml).start().await;
    app.refresh_feed("model").await;

    let [current_step, next_step] =
        [6, 12].map(|hour| list_samples(&format!("gfs.20200804/gfs.t12z.pgrb2.0p25.f{hour:03}.grib2")).remove(0).2);
    for (index, point) in list_points(&current_step).into_iter().enumerate() {
        let weather = app.get_weather(point).await;
        let get_expected = |step: &Value, name: &str| {
            let field = step["fields"].as_array().unwrap().iter().find(|field| field["field"] == name).unwrap();
            field["values"][index].as_f64().unwrap()
        };
        let assert_reading = |name: &str, expected: f64, tolerance: f64| {
            assert_close(weather[name].as_f64().unwrap(), expected, tolerance, &format!("{name} at {point:?}"));
        };
        assert_reading("tempC", get_expected(&current_step, "TMP") - 273.15, 0.011);
        assert_reading("feelsC", get_expected(&current_step, "APTMP") - 273.15, 0.011);
        assert_reading("humidity", get_expected(&current_step, "RH"), 0.5);
        assert_reading("visibilityM", get_expected(&current_step, "VIS"), 1.0);
        assert_reading("windMs", current_step["wind"]["speed_ms"][index].as_f64().unwrap(), 0.011);
        assert_reading("windDeg", current_step["wind"]["true_direction_degrees"][index].as_f64().unwrap(), 0.6);
        if list_points(&next_step).get(index) == Some(&point) {
            let prorated_mm = get_expected(&next_step, "APCP") / 2.0;
            assert_reading("precip3hMm", if prorated_mm < 0.1 { 0.0 } else { prorated_mm }, 0.001);
        }
    }
}
