use ambermile_server::geometry::Coordinate;
use ambermile_server::radar::{Grid, Product};

use super::{DRY_DBZ, MAINLAND, MAINLAND_POINT, NO_COVERAGE_DBZ, PixelKind, RAIN_FLAG, SNOW_FLAG, get_cell_center};
use crate::support::TestApp;

async fn start_app_with_reflectivity(get_dbz: impl Fn(usize, usize) -> f32) -> TestApp {
    let app = TestApp::start().await;
    app.publish_scans("reflectivity", [app.create_scan(Product::Reflectivity, MAINLAND, 0, get_dbz)]);
    app
}

fn publish_flags(app: &TestApp, get_flag: impl Fn(usize, usize) -> f32) {
    app.publish_scans("type", [app.create_scan(Product::PrecipitationType, MAINLAND, 0, get_flag)]);
}

fn get_single_cell_dbz(column: usize, row: usize) -> f32 {
    if get_cell_center(MAINLAND, column, row) == MAINLAND_POINT { 15.0 } else { DRY_DBZ }
}

#[tokio::test]
async fn tile_is_an_immutable_png() {
    let app = start_app_with_reflectivity(|_, _| 30.0).await;

    let response = app.get(&format!("/radar/tiles/{}/0/0/0", app.get_newest_frame_id().await)).await;

    assert_eq!(response.headers["content-type"], "image/png");
    assert_eq!(response.headers["cache-control"], "public, max-age=7200, immutable");
}

#[tokio::test]
async fn rain_is_translucent_at_every_zoom() {
    let app = start_app_with_reflectivity(|_, _| 30.0).await;

    for zoom in 0..=24 {
        let [.., alpha] = app.read_radar_pixel(MAINLAND_POINT, zoom).await;

        assert!((100..200).contains(&alpha), "alpha is {alpha} at zoom {zoom}");
    }
}

#[tokio::test]
async fn rain_scale_runs_from_green_to_red() {
    let app = start_app_with_reflectivity(|column, _| if column < 50 { 15.0 } else { 70.0 }).await;

    assert_eq!(app.read_radar_pixel(get_cell_center(MAINLAND, 25, 50), 11).await[..3], [0x22, 0xa4, 0x5d]);
    assert_eq!(app.read_radar_pixel(get_cell_center(MAINLAND, 75, 50), 11).await[..3], [0xef, 0x44, 0x44]);
}

#[tokio::test]
async fn dry_cells_are_transparent() {
    let app = start_app_with_reflectivity(|_, _| DRY_DBZ).await;

    assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, PixelKind::Transparent);
}

#[tokio::test]
async fn cells_without_coverage_are_transparent_beside_a_storm() {
    let app = start_app_with_reflectivity(|column, _| if column < 50 { 55.0 } else { NO_COVERAGE_DBZ }).await;
    publish_flags(&app, |_, _| SNOW_FLAG);

    assert_eq!(app.read_pixel_kind(get_cell_center(MAINLAND, 50, 50)).await, PixelKind::Transparent);
}

#[tokio::test]
async fn single_cell_is_drawn_at_its_position() {
    let app = start_app_with_reflectivity(get_single_cell_dbz).await;

    assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, PixelKind::Rain);
    for (column, row) in [(49, 50), (51, 50), (50, 49), (50, 51)] {
        assert_eq!(app.read_pixel_kind(get_cell_center(MAINLAND, column, row)).await, PixelKind::Transparent);
    }
}

#[tokio::test]
async fn weak_snow_is_drawn() {
    let app = start_app_with_reflectivity(|_, _| 1.0).await;

    publish_flags(&app, |_, _| SNOW_FLAG);

    assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, PixelKind::Snow);
}

#[tokio::test]
async fn adjacent_cells_keep_their_own_types() {
    let app = start_app_with_reflectivity(|_, _| 20.0).await;

    publish_flags(&app, |column, _| if column == 50 { SNOW_FLAG } else { RAIN_FLAG });

    assert_eq!(app.read_pixel_kind(get_cell_center(MAINLAND, 50, 50)).await, PixelKind::Snow);
    assert_eq!(app.read_pixel_kind(get_cell_center(MAINLAND, 51, 50)).await, PixelKind::Rain);
}

#[tokio::test]
async fn echo_without_a_type_is_snow_near_snow() {
    let app = start_app_with_reflectivity(|_, _| 20.0).await;

    publish_flags(&app, |column, _| if column < 40 { SNOW_FLAG } else { 0.0 });

    assert_eq!(app.read_pixel_kind(get_cell_center(MAINLAND, 50, 50)).await, PixelKind::Snow);
}

#[tokio::test]
async fn domain_is_drawn_on_both_sides_of_longitude_180() {
    let app = TestApp::start().await;

    app.publish_scans("aleutians", [app.create_rain_scan(Grid { west_lng: 179.5, north_lat: 52.0, ..MAINLAND }, 0)]);

    for lng in [179.9, -179.9] {
        assert_eq!(app.read_pixel_kind(Coordinate { lat: 51.5, lng }).await, PixelKind::Rain);
    }
}

#[tokio::test]
async fn unknown_frame_is_not_found() {
    let app = start_app_with_reflectivity(|_, _| 30.0).await;

    assert_eq!(app.get("/radar/tiles/unknown/0/0/0").await.error_code(), "not_found");
}

#[tokio::test]
async fn rejects_a_tile_outside_the_world() {
    let app = start_app_with_reflectivity(|_, _| 30.0).await;
    let frame_id = app.get_newest_frame_id().await;

    for address in ["3/8/0", "3/0/8", "25/0/0", "255/0/0"] {
        assert_eq!(app.get(&format!("/radar/tiles/{frame_id}/{address}")).await.error_code(), "invalid_request");
    }
}
