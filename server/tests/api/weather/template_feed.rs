//! A `forecast-grib2` feed with a URL template, against an HTTP server. The clock starts at 12:00.

use std::ops::RangeInclusive;

use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::feeds::schema::FeedState;
use ambermile_server::feeds::storage::FeedStorage;
use ambermile_server::geometry::Coordinate;
use axum::http::{Method, header};
use chrono::TimeDelta;

use super::CHICAGO;
use super::fake_model::FakeModel;
use crate::support::TestApp;
use crate::support::feed_server::{FeedServer, build_feed_toml};

const GFS_STEPS: RangeInclusive<u32> = 0..=40;

fn build_gfs_path(model: &FakeModel, hour: u32) -> String {
    format!("{}{hour:03}", model.run_at.format("/gfs.%Y%m%d/%H/atmos/gfs.t%Hz.pgrb2.0p25.f"))
}

fn build_feeds_toml(server: &FeedServer) -> String {
    let gfs_url = server.build_url("/gfs.{date}/{run}/atmos/gfs.t{run}z.pgrb2.0p25.f{step:3}");
    let hrrr_url = server.build_url("/hrrr.{date}/conus/hrrr.t{run}z.wrfsfcf{step:2}.grib2");
    build_feed_toml("gfs", "forecast-grib2", &gfs_url) + &build_feed_toml("hrrr", "forecast-grib2", &hrrr_url)
}

fn publish_step(server: &FeedServer, path: &str, model: &FakeModel, hour: u32) {
    let file = model.create_step_file(hour);
    server.set_document(path, file.bytes);
    server.set_document(&format!("{path}.idx"), file.index);
}

fn publish_gfs(server: &FeedServer, model: &FakeModel, hours: impl Iterator<Item = u32>) {
    hours.for_each(|hour| publish_step(server, &build_gfs_path(model, hour), model, hour));
}

fn create_warm_gfs_run() -> FakeModel {
    FakeModel { temp_c: 20.0, ..FakeModel::new_gfs(12) }
}

async fn start_with_empty_server() -> (TestApp, FeedServer) {
    let server = FeedServer::start().await;
    (TestApp::builder().with_feeds(&build_feeds_toml(&server)).start().await, server)
}

async fn start_with_loaded_gfs(model: FakeModel) -> (TestApp, FeedServer) {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &model, GFS_STEPS);
    assert_eq!(app.refresh_feed("gfs").await.error_code, None);
    (app, server)
}

/// GFS is at 15 °C and HRRR at 25 °C.
async fn start_with_both_models() -> TestApp {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    let model = FakeModel { temp_c: 25.0, get_hourly_mm: f64::from, ..FakeModel::new_hrrr(11) };
    for hour in 0..=18 {
        publish_step(&server, &format!("/hrrr.20270108/conus/hrrr.t11z.wrfsfcf{hour:02}.grib2"), &model, hour);
    }
    assert_eq!(app.refresh_feed("hrrr").await.error_code, None);
    app
}

async fn refresh_and_get_temp_c(app: &TestApp) -> f64 {
    app.refresh_feed("gfs").await;
    app.get_weather(CHICAGO).await["tempC"].as_f64().unwrap()
}

fn count_downloads(server: &FeedServer) -> usize {
    server.list_requests().iter().filter(|request| request.method == Method::GET).count()
}

#[tokio::test]
async fn loads_newest_complete_run() {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &FakeModel::new_gfs(0), GFS_STEPS);
    publish_gfs(&server, &FakeModel::new_gfs(6), GFS_STEPS);
    publish_gfs(&server, &FakeModel::new_gfs(12), 0..=8);

    app.refresh_feed("gfs").await;

    assert_eq!(app.get_driving_forecast().await["modelRunAt"], "2027-01-08T06:00:00Z");
}

#[tokio::test]
async fn finds_run_of_previous_day() {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &FakeModel::new_gfs(18), GFS_STEPS);
    app.clock.advance_by(TimeDelta::hours(13));

    assert_eq!(refresh_and_get_temp_c(&app).await, 15.0);
}

#[tokio::test]
async fn switches_only_when_new_run_has_every_step() {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    publish_gfs(&server, &create_warm_gfs_run(), GFS_STEPS.filter(|&hour| hour != 9));
    assert_eq!(refresh_and_get_temp_c(&app).await, 15.0);

    publish_gfs(&server, &create_warm_gfs_run(), 9..=9);

    assert_eq!(refresh_and_get_temp_c(&app).await, 20.0);
}

#[tokio::test]
async fn loads_and_extends_partial_run_when_there_is_no_other() {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &FakeModel::new_gfs(12), 0..=4);
    assert_eq!(app.refresh_feed("gfs").await.record_count, Some(5));

    publish_gfs(&server, &FakeModel::new_gfs(12), GFS_STEPS);

    assert_eq!(app.refresh_feed("gfs").await.record_count, Some(24));
}

#[tokio::test]
async fn fails_when_no_run_covers_window() {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &FakeModel::new_gfs(12), 0..=2);

    assert_eq!(app.refresh_feed("gfs").await.error_code, Some(FeedErrorCode::NotFound));
}

#[tokio::test]
async fn reads_3_hourly_steps() {
    let (app, server) = start_with_empty_server().await;
    publish_gfs(&server, &FakeModel { get_hourly_mm: |_| 1.0, ..FakeModel::new_gfs(6) }, GFS_STEPS.step_by(3));
    app.clock.advance_by(TimeDelta::hours(5));

    app.refresh_feed("gfs").await;

    assert_eq!(app.get_weather(CHICAGO).await["precip3hMm"], 3.0);
}

#[tokio::test]
async fn sums_hourly_steps_across_accumulation_reset() {
    for has_run_total in [true, false] {
        let model = FakeModel { get_hourly_mm: |hour| f64::from(hour) / 4.0, has_run_total, ..FakeModel::new_gfs(6) };
        let (app, _) = start_with_loaded_gfs(model).await;
        // The window is hours 10.5 to 13.5 of the run, and the accumulation restarts at hour 12.
        app.clock.advance_by(TimeDelta::minutes(270));

        assert_eq!(app.get_weather(CHICAGO).await["precip3hMm"], (11.0 / 2.0 + 12.0 + 13.0 + 14.0 / 2.0) / 4.0);
    }
}

#[tokio::test]
async fn decreasing_accumulation_counts_as_dry_hour() {
    let model = FakeModel { get_hourly_mm: |hour| if hour == 8 { -0.5 } else { 1.0 }, ..FakeModel::new_gfs(6) };
    let (app, _) = start_with_loaded_gfs(model).await;

    assert_eq!(app.get_weather(CHICAGO).await["precip3hMm"], 2.0);
}

#[tokio::test]
async fn downloads_only_byte_ranges_of_needed_fields() {
    let model = FakeModel::new_gfs(6);
    let (_app, server) = start_with_loaded_gfs(model.clone()).await;

    let mut requests = server.list_requests();
    requests.retain(|request| request.method == Method::GET && request.uri.path() == build_gfs_path(&model, 9));
    let mut ranges: Vec<_> = requests.iter().map(|request| request.headers[header::RANGE].to_str().unwrap()).collect();
    ranges.sort_unstable();

    // The second and the last message are fields at other levels.
    let index = model.create_step_file(9).index;
    let offsets: Vec<u64> = index.lines().map(|line| line.split(':').nth(1).unwrap().parse().unwrap()).collect();
    let last_offset = offsets[offsets.len() - 1];
    assert_eq!(ranges, [format!("bytes=0-{}", offsets[1] - 1), format!("bytes={}-{}", offsets[2], last_offset - 1)]);
}

#[tokio::test]
async fn downloads_whole_file_without_index() {
    let (app, server) = start_with_empty_server().await;
    let model = FakeModel::new_gfs(6);
    GFS_STEPS.for_each(|hour| server.set_document(&build_gfs_path(&model, hour), model.create_step_file(hour).bytes));

    assert_eq!(refresh_and_get_temp_c(&app).await, 15.0);
}

#[tokio::test]
async fn does_not_download_stored_run_again() {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    let download_count = count_downloads(&server);
    app.clock.advance_by(TimeDelta::hours(2));

    app.refresh_feed("gfs").await;

    assert_eq!(count_downloads(&server), download_count);
}

#[tokio::test]
async fn restart_serves_stored_run_without_downloading() {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    let download_count = count_downloads(&server);

    let restarted_app = app.build_peer().with_feeds(&build_feeds_toml(&server)).start().await;

    assert_eq!(restarted_app.get_weather(CHICAGO).await, app.get_weather(CHICAGO).await);
    assert_eq!(count_downloads(&server), download_count);
}

#[tokio::test]
async fn new_run_replaces_stored_objects() {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    publish_gfs(&server, &create_warm_gfs_run(), GFS_STEPS);

    app.refresh_feed("gfs").await;

    let object_names = FeedStorage::new(app.state.data_store.clone(), "gfs").list_objects().await.unwrap();
    assert_eq!(object_names.len(), 1 + 24);
}

#[tokio::test]
async fn run_without_required_field_does_not_replace_complete_run() {
    let (app, server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    publish_gfs(&server, &create_warm_gfs_run(), GFS_STEPS);
    publish_gfs(&server, &FakeModel { omitted_field: Some("APCP"), ..create_warm_gfs_run() }, 2..=2);

    assert_eq!(refresh_and_get_temp_c(&app).await, 15.0);
    assert_eq!(app.get_feed_health("gfs").await.error_code, Some(FeedErrorCode::Incomplete));
}

#[tokio::test]
async fn is_stale_when_run_is_18_hours_old() {
    let (app, _server) = start_with_loaded_gfs(FakeModel::new_gfs(6)).await;
    app.clock.advance_by(TimeDelta::hours(12) + TimeDelta::seconds(1));

    assert_eq!(app.refresh_feed("gfs").await.state, FeedState::Stale);
}

#[tokio::test]
async fn uses_hrrr_inside_its_grid_and_gfs_outside() {
    let app = start_with_both_models().await;

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 25.0);
    assert_eq!(app.get_weather(Coordinate { lat: 44.0, ..CHICAGO }).await["tempC"], 15.0);
}

#[tokio::test]
async fn uses_gfs_once_window_passes_tenth_hrrr_step() {
    let app = start_with_both_models().await;
    app.clock.advance_by(TimeDelta::hours(6));
    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 25.0);

    app.clock.advance_by(TimeDelta::seconds(1));

    assert_eq!(app.get_weather(CHICAGO).await["tempC"], 15.0);
}

#[tokio::test]
async fn sums_hourly_hrrr_accumulations() {
    assert_eq!(start_with_both_models().await.get_weather(CHICAGO).await["precip3hMm"], 2.0 + 3.0 + 4.0);
}

#[tokio::test]
async fn rotates_hrrr_wind_to_true_north() {
    assert_eq!(start_with_both_models().await.get_weather(CHICAGO).await["windDeg"], 276);
}
