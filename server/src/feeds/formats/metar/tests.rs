use super::*;
use crate::weather::schema::{PrecipitationType, WeatherCondition};
use crate::weather::stations::StationReadings;

const DEFAULT_CELLS: [(&str, &str); 14] = [
    ("raw_text", "\"METAR KAAA 081151Z 27010KT 10SM 20/10 RMK A, B\""),
    ("station_id", "KAAA"),
    ("observation_time", "2027-01-08T11:51:00.000Z"),
    ("latitude", "41.9"),
    ("longitude", "-87.9"),
    ("temp_c", "20"),
    ("dewpoint_c", "10"),
    ("wind_dir_degrees", "270"),
    ("wind_speed_kt", "10"),
    ("wind_gust_kt", ""),
    ("visibility_statute_mi", "10+"),
    ("wx_string", ""),
    ("sky_cover", ""),
    ("sky_cover", ""),
];

fn create_row(changes: &[(&str, &str)]) -> String {
    let find_change = |column: &str| changes.iter().find(|(name, _)| *name == column).map(|(_, text)| *text);
    DEFAULT_CELLS.map(|(column, default)| find_change(column).unwrap_or(default)).join(",")
}

fn create_file(rows: &[String]) -> String {
    format!("{}\n{}", DEFAULT_CELLS.map(|(column, _)| column).join(","), rows.join("\n"))
}

fn parse_rows(rows: &[String]) -> ParsedObservations {
    parse_observations(create_file(rows).as_bytes()).unwrap()
}

fn parse_readings(changes: &[(&str, &str)]) -> StationReadings {
    parse_rows(&[create_row(changes)]).observations[0].readings
}

fn parse_visibility(raw_text: &str, miles: &str) -> (f32, bool) {
    let readings = parse_readings(&[("raw_text", raw_text), ("visibility_statute_mi", miles)]);
    (readings.visibility_m.unwrap().floor(), readings.is_visibility_at_limit)
}

#[test]
fn converts_knots_to_meters_per_second() {
    let readings = parse_readings(&[("wind_speed_kt", "1"), ("wind_gust_kt", "2")]);

    assert_eq!((readings.wind_ms, readings.gust_ms), (Some(0.514_444), Some(1.028_888)));
}

#[test]
fn empty_cell_is_missing_reading() {
    let readings = parse_readings(&[("temp_c", ""), ("visibility_statute_mi", "")]);

    assert_eq!((readings.temp_c, readings.humidity_percent, readings.visibility_m), (None, None, None));
}

#[test]
fn variable_wind_has_no_direction() {
    let directions = ["VRB", "0", "360"].map(|text| parse_readings(&[("wind_dir_degrees", text)]).wind_deg);

    assert_eq!(directions, [None, None, Some(360.0)]);
}

#[test]
fn restores_metric_visibility() {
    assert_eq!(parse_visibility("LGSM 081150Z 27010KT 1000 BR", "0.62"), (1000.0, false));
}

#[test]
fn converts_visibility_reported_in_miles() {
    assert_eq!(parse_visibility("KAAA 081151Z 27010KT 3SM BR", "3"), (4828.0, false));
}

#[test]
fn unrestricted_visibility_is_at_limit() {
    assert_eq!(parse_visibility("KAAA 081151Z 27010KT 10SM", "10+"), (16_093.0, true));
    assert_eq!(parse_visibility("EAAA 081150Z 27010KT 9999", "6+"), (10_000.0, true));
    assert_eq!(parse_visibility("EAAA 081150Z 27010KT 9999", "6.21"), (10_000.0, true));
}

#[test]
fn maps_weather_codes_to_conditions() {
    use WeatherCondition::*;
    let cases = [
        ("-SHRA BR", LightRain),
        ("+RA", HeavyRain),
        ("-DZ", Drizzle),
        ("RA -SN", LightSnow),
        ("-FZDZ", FreezingRain),
        ("SHGR", Hail),
        ("-TSRA", Thunderstorm),
        ("FZFG", Fog),
        ("BCFG", Mist),
        ("FU", Haze),
    ];

    for (text, expected) in cases {
        assert_eq!(parse_readings(&[("wx_string", text)]).condition, Some(expected), "{text}");
    }
}

#[test]
fn maps_weather_codes_to_precipitation_types() {
    use PrecipitationType::*;

    for (text, expected) in [("TSRA", Rain), ("UP", Rain), ("-RASN", Snow), ("PL", IcePellets), ("FZRA", FreezingRain)]
    {
        assert_eq!(parse_readings(&[("wx_string", text)]).precipitation_type, Some(expected), "{text}");
    }
}

#[test]
fn weather_that_is_not_falling_at_station_is_no_precipitation() {
    for text in ["VCRA", "BLSN", "DRSN", "FZFG", "TS"] {
        assert_eq!(parse_readings(&[("wx_string", text)]).precipitation_type, None, "{text}");
    }
}

#[test]
fn condition_is_densest_cloud_layer() {
    let row = create_row(&[("sky_cover", "FEW")]).replace("FEW,FEW", "FEW,BKN");

    assert_eq!(parse_rows(&[row]).observations[0].readings.condition, Some(WeatherCondition::MostlyCloudy));
}

#[test]
fn empty_sky_cover_is_clear_only_if_raw_report_says_so() {
    assert_eq!(parse_readings(&[("raw_text", "KAAA 081151Z 10SM CLR")]).condition, Some(WeatherCondition::Clear));
    assert_eq!(parse_readings(&[("raw_text", "EAAA 081150Z //// BECMG CAVOK")]).condition, None);
}

#[test]
fn keeps_latest_report_of_station() {
    let older_row = create_row(&[("observation_time", "2027-01-08T10:51:00Z"), ("temp_c", "5")]);

    let observations = parse_rows(&[create_row(&[]), older_row]).observations;

    assert_eq!(observations.iter().map(|observation| observation.readings.temp_c).collect_vec(), [Some(20.0)]);
}

#[test]
fn skips_reports_without_position() {
    let rows = [("41.9", "-87.9"), ("-99.99", "-99.99"), ("0", "0"), ("41.9", "")]
        .map(|(lat, lng)| create_row(&[("station_id", &format!("K{lng}")), ("latitude", lat), ("longitude", lng)]));

    let parsed = parse_rows(&rows);

    assert_eq!((parsed.observations.len(), parsed.skip_counts.total_count()), (1, 3));
}

#[test]
fn skips_garbled_report_with_reason() {
    let parsed = parse_rows(&[create_row(&[]), create_row(&[("station_id", "KBBB"), ("wind_speed_kt", "210")])]);

    assert_eq!(parsed.skip_counts.iter().collect_vec(), [("wind_speed_kt is not a number from 0 to 200", 1)]);
}

#[test]
fn ignores_byte_order_mark_status_lines_and_crlf() {
    let rows = [create_row(&[])];
    let file = format!("\u{feff}No errors\n1 results\n{}\n\n", create_file(&rows)).replace('\n', "\r\n");

    assert_eq!(parse_observations(file.as_bytes()).unwrap().observations, parse_rows(&rows).observations);
}

#[test]
fn rejects_file_that_ends_inside_row() {
    let file = create_file(&[create_row(&[]), create_row(&[])]);

    let error = parse_observations(&file.as_bytes()[..file.len() - 20]).unwrap_err();

    assert_eq!(error.code, FeedErrorCode::Truncated);
}

#[test]
fn rejects_file_without_rows() {
    assert_eq!(parse_observations(create_file(&[]).as_bytes()).unwrap_err().code, FeedErrorCode::NoReadableRecords);
}

#[test]
fn names_missing_column() {
    let file = create_file(&[create_row(&[])]).replace("temp_c", "temp_f");

    assert_eq!(parse_observations(file.as_bytes()).unwrap_err().message, "the header has no temp_c column");
}
