use ambermile_dev::samples::CHICAGO;
use ambermile_dev::samples::radar::RadarSamples;
use ambermile_server::radar::Product;
use chrono::TimeDelta;

use super::{ISLAND, ISLAND_POINT, MAINLAND, MAINLAND_POINT, PixelKind, SNOW_FLAG};
use crate::support::TestApp;

const MAINLAND_QUERY: &str = "bbox=-90,40,-85,45";
const ISLAND_QUERY: &str = "bbox=170,20,-155,25";

#[tokio::test]
async fn is_unavailable_without_a_feed() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/radar/frames").await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn is_unavailable_with_precipitation_type_alone() {
    let app = TestApp::start().await;

    app.publish_scans("type", [app.create_scan(Product::PrecipitationType, MAINLAND, 0, |_, _| SNOW_FLAG)]);

    assert_eq!(app.get("/radar/frames").await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn is_unavailable_outside_every_domain() {
    let app = TestApp::start().await;

    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);

    assert_eq!(app.get(&format!("/radar/frames?{ISLAND_QUERY}")).await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn names_the_attribution_of_the_feed() {
    let app = TestApp::start().await;

    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);

    assert_eq!(app.get("/radar/frames").await.json()["attribution"], "Test radar");
}

#[tokio::test]
async fn lists_the_last_hour_oldest_first() {
    let app = TestApp::start().await;

    app.publish_scans("mainland", [0, 70, 60, 10].map(|age_minutes| app.create_rain_scan(MAINLAND, age_minutes)));

    assert_eq!(app.list_frame_times("").await, ["11:00", "11:50", "12:00"]);
}

#[tokio::test]
async fn lists_the_newest_frame_whatever_its_age() {
    let app = TestApp::start().await;

    app.publish_scans("mainland", [130, 120].map(|age_minutes| app.create_rain_scan(MAINLAND, age_minutes)));

    assert_eq!(app.list_frame_times("").await, ["10:00"]);
}

#[tokio::test]
async fn lists_the_times_of_the_domain_in_view() {
    let app = TestApp::start().await;

    app.publish_scans("both", [app.create_rain_scan(MAINLAND, 90), app.create_rain_scan(ISLAND, 0)]);

    assert_eq!(app.list_frame_times(MAINLAND_QUERY).await, ["10:30"]);
    assert_eq!(app.list_frame_times(ISLAND_QUERY).await, ["12:00"]);
}

#[tokio::test]
async fn frame_shows_every_domain_of_its_time() {
    let app = TestApp::start().await;

    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);
    app.publish_scans("island", [app.create_rain_scan(ISLAND, 10)]);

    assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, PixelKind::Rain);
    assert_eq!(app.read_pixel_kind(ISLAND_POINT).await, PixelKind::Rain);
}

#[tokio::test]
async fn frame_omits_a_domain_over_10_minutes_apart() {
    let app = TestApp::start().await;

    app.publish_scans("both", [app.create_rain_scan(MAINLAND, 0), app.create_rain_scan(ISLAND, 11)]);

    assert_eq!(app.read_pixel_kind(ISLAND_POINT).await, PixelKind::Transparent);
}

#[tokio::test]
async fn pairs_the_products_within_5_minutes() {
    let app = TestApp::start().await;
    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);

    for (age_minutes, expected) in [(5, PixelKind::Snow), (6, PixelKind::Rain)] {
        let snow_scan = app.create_scan(Product::PrecipitationType, MAINLAND, age_minutes, |_, _| SNOW_FLAG);
        app.publish_scans("type", [snow_scan]);

        assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, expected);
    }
}

#[tokio::test]
async fn frame_gets_a_new_id_when_its_precipitation_type_arrives() {
    let app = TestApp::start().await;
    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);
    let unpaired_frame_id = app.get_newest_frame_id().await;

    app.publish_scans("type", [app.create_scan(Product::PrecipitationType, MAINLAND, 0, |_, _| SNOW_FLAG)]);

    assert_ne!(app.get_newest_frame_id().await, unpaired_frame_id);
}

#[tokio::test]
async fn replaced_frame_is_served_for_5_minutes() {
    let app = TestApp::start().await;
    app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 2)]);
    let tile_path = format!("/radar/tiles/{}/0/0/0", app.get_newest_frame_id().await);

    for (advance_minutes, expected_status) in [(0, 200), (4, 200), (1, 404)] {
        app.clock.advance_by(TimeDelta::minutes(advance_minutes));
        app.publish_scans("mainland", [app.create_rain_scan(MAINLAND, 0)]);

        assert_eq!(app.get(&tile_path).await.status, expected_status);
    }
}

#[tokio::test]
async fn development_data_has_snow_over_chicago() {
    let app = TestApp::start().await;

    RadarSamples::default().publish_samples(&app.state).await.unwrap();

    assert_eq!(app.read_pixel_kind(CHICAGO).await, PixelKind::Snow);
}
