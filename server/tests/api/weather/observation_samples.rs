//! Real METAR files, compared with the cells that an independent reader found in them.

use ambermile_server::feeds::formats::metar::{ParsedObservations, parse_observations};
use ambermile_server::feeds::source::{SizeLimit, unpack_document};
use serde_json::Value;

use super::list_samples;

fn parse_samples() -> Vec<(ParsedObservations, Value)> {
    let parse_file =
        |bytes| parse_observations(&unpack_document(bytes, SizeLimit { max_size_mb: 10 }).unwrap()).unwrap();
    list_samples(".csv.gz").into_iter().map(|(_, bytes, expected)| (parse_file(bytes), expected)).collect()
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn accounts_for_every_row() {
    for (parsed, expected) in parse_samples() {
        assert_eq!(expected["row_count"], parsed.observations.len() + parsed.skip_counts.total_count());
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn counts_rows_without_valid_position() {
    for (parsed, expected) in parse_samples() {
        let is_about_position = |reason: &str| reason.starts_with("position") || reason.starts_with("latitude");
        let counts = parsed.skip_counts.iter().filter(|(reason, _)| is_about_position(reason)).map(|(_, count)| count);

        let row_count = expected["row_count"].as_u64().unwrap() as usize;
        assert_eq!(expected["valid_position_count"], row_count - counts.sum::<usize>());
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn reads_expected_station_values() {
    for (parsed, expected) in parse_samples() {
        for station in expected["stations"].as_array().unwrap() {
            let read_cell = |name: &str| station[name].as_str().and_then(|text| text.parse::<f32>().ok());
            let convert_to_knots = |speed_ms: Option<f32>| speed_ms.map(|speed_ms| (speed_ms / 0.514_444).round());
            let is_usable = read_cell("latitude").is_some_and(|lat| lat.abs() <= 90.0)
                && read_cell("longitude").is_some()
                && read_cell("wind_speed_kt").is_none_or(|speed_kt| speed_kt <= 200.0);

            let observation = parsed.observations.iter().find(|other| station["station_id"] == other.station_id);

            assert_eq!(observation.is_some(), is_usable, "{station}");
            let Some(readings) = observation.map(|observation| observation.readings) else { continue };
            assert_eq!(readings.temp_c, read_cell("temp_c"), "{station}");
            assert_eq!(convert_to_knots(readings.wind_ms), read_cell("wind_speed_kt"), "{station}");
            assert_eq!(convert_to_knots(readings.gust_ms), read_cell("wind_gust_kt"), "{station}");
            assert_eq!(readings.wind_deg, read_cell("wind_dir_degrees").filter(|&degrees| degrees > 0.0), "{station}");
            if let Some(miles) = read_cell("visibility_statute_mi") {
                assert!((readings.visibility_m.unwrap() / 1609.344 - miles).abs() <= 0.005, "{station}");
            }
        }
    }
}
