//! Real MRMS files, compared with the values of an independent decoder.

use std::io::Read;

use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::feeds::formats::radar::{RadarFile, parse_radar_file};
use ambermile_server::geometry::Coordinate;
use ambermile_server::radar::Product;
use approx::assert_abs_diff_eq;
use chrono::{DateTime, Utc};
use flate2::read::GzDecoder;
use serde::Deserialize;
use serde_json::Value;
use url::Url;

use super::{DRY_DBZ, PixelKind, get_cell_center};
use crate::support::feed_server::build_feed_toml;
use crate::support::{TestApp, get_sample_path};

const COMPOSITE_PATH: &str = "radar/CONUS/MRMS_MergedReflectivityQCComposite_00.50_20261012-120037.grib2.gz";
const FLAG_PATH: &str = "radar/CONUS/MRMS_PrecipFlag_00.00_20261012-120000.grib2.gz";
const RATE_PATH: &str = "radar/CONUS/MRMS_PrecipRate_00.00_20261012-120000.grib2.gz";

#[derive(Deserialize)]
struct ExpectedFile {
    valid_time: DateTime<Utc>,
    points: Vec<ExpectedPoint>,
}

#[derive(Debug, Deserialize)]
struct ExpectedPoint {
    lat: f64,
    lng: f64,
    column: usize,
    row: usize,
    value: f32,
}

fn read_sample(path: &str) -> Vec<u8> {
    let mut bytes = Vec::new();
    GzDecoder::new(std::fs::File::open(get_sample_path("weather").join(path)).unwrap())
        .read_to_end(&mut bytes)
        .unwrap();
    bytes
}

/// Parses each reflectivity and precipitation type sample in turn.
fn parse_samples() -> impl Iterator<Item = (RadarFile, ExpectedFile)> {
    let index: Value =
        serde_json::from_slice(&std::fs::read(get_sample_path("weather/expected.json")).unwrap()).unwrap();
    let mut files = index["files"].as_object().unwrap().clone();
    files.retain(|path, _| path.starts_with("radar/") && path != RATE_PATH);
    assert!(!files.is_empty());
    files.into_iter().map(|(path, expected)| {
        (parse_radar_file(read_sample(&path)).unwrap(), serde_json::from_value(expected).unwrap())
    })
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn parser_gives_the_expected_times_positions_and_values() {
    for (file, expected) in parse_samples() {
        assert_eq!(file.observed_at, expected.valid_time);
        for point in expected.points {
            let center = get_cell_center(file.grid, point.column, point.row);
            assert_abs_diff_eq!(center.lat, point.lat, epsilon = file.grid.cell_height_deg / 2.0);
            assert_abs_diff_eq!(center.lng, point.lng, epsilon = file.grid.cell_width_deg / 2.0);
            let value = file.values[point.row * file.grid.column_count + point.column];
            assert_abs_diff_eq!(value, point.value, epsilon = 1e-3);
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn precipitation_rate_is_not_read_as_reflectivity() {
    let error = parse_radar_file(read_sample(RATE_PATH)).err().unwrap();

    assert_eq!(error.code, FeedErrorCode::NoReadableRecords);
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn hour_of_the_contiguous_us_fits_in_250_mb() {
    let [reflectivity_bytes, type_bytes] = [COMPOSITE_PATH, FLAG_PATH]
        .map(|path| parse_radar_file(read_sample(path)).unwrap().to_scan().raster.size_bytes());

    let (listed_frame_count, replaced_frame_count) = (7, 4);
    assert!((listed_frame_count + replaced_frame_count) * (reflectivity_bytes + type_bytes) < 250_000_000);
}

#[tokio::test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
async fn tiles_are_colored_from_15_dbz_and_transparent_without_an_echo() {
    let app = TestApp::start().await;

    for (file, expected) in parse_samples().filter(|(file, _)| file.product == Product::Reflectivity) {
        app.publish_scans("sample", [file.to_scan()]);

        for point in expected.points {
            let expected_kind = match point.value {
                15.0.. => PixelKind::Rain,
                ..=DRY_DBZ => PixelKind::Transparent,
                _ => continue,
            };
            let coordinate = Coordinate { lat: point.lat, lng: point.lng };
            assert_eq!(app.read_pixel_kind(coordinate).await, expected_kind, "{point:?}");
        }
    }
}

#[tokio::test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
async fn directory_of_several_products_shows_rain_and_snow() {
    let directory_url = Url::from_directory_path(get_sample_path("weather/radar/CONUS").canonicalize().unwrap());
    let feeds = build_feed_toml("radar", "radar-grib2", directory_url.unwrap().as_str());
    let app = TestApp::builder().with_time("2026-10-12T12:05:00Z").with_feeds(&feeds).start().await;

    app.refresh_feed("radar").await;

    assert_eq!(app.read_pixel_kind(Coordinate { lat: 47.665, lng: -82.345 }).await, PixelKind::Rain);
    assert_eq!(app.read_pixel_kind(Coordinate { lat: 49.355, lng: -106.035 }).await, PixelKind::Snow);
}
