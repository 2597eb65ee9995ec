//! A `forecast-grib2` feed that names a directory. The clock starts at 12:00.

use std::path::Path;

use ambermile_server::feeds::FeedErrorCode;
use serde_json::{Value, json};
use tempfile::TempDir;
use url::Url;

use super::CHICAGO;
use super::fake_model::FakeModel;
use crate::support::TestApp;
use crate::support::feed_server::build_feed_toml;

pub fn build_directory_toml(directory: &Path) -> String {
    build_feed_toml("model", "forecast-grib2", Url::from_directory_path(directory).unwrap().as_str())
}

struct DirectoryFeed {
    app: TestApp,
    directory: TempDir,
}

impl DirectoryFeed {
    async fn start() -> Self {
        let directory = TempDir::new().unwrap();
        Self { app: TestApp::builder().with_feeds(&build_directory_toml(directory.path())).start().await, directory }
    }

    /// Loads one file with the steps of `model` for 12:00 and 18:00.
    async fn start_with_run(model: FakeModel) -> Self {
        let feed = Self::start().await;
        feed.write_steps("first", &model, &[6, 12]);
        assert_eq!(feed.refresh_feed().await, None);
        feed
    }

    fn write_file(&self, name: &str, bytes: impl AsRef<[u8]>) {
        std::fs::write(self.directory.path().join(name), bytes).unwrap();
    }

    fn write_steps(&self, name: &str, model: &FakeModel, hours: &[u32]) {
        self.write_file(name, hours.iter().flat_map(|&hour| model.create_step_file(hour).bytes).collect::<Vec<_>>());
    }

    async fn refresh_feed(&self) -> Option<FeedErrorCode> {
        self.app.refresh_feed("model").await.error_code
    }

    async fn get_temp_c(&self) -> Value {
        self.app.get_weather(CHICAGO).await["tempC"].take()
    }
}

fn create_wet_run() -> FakeModel {
    FakeModel { get_hourly_mm: |_| 1.0, ..FakeModel::new_gfs(6) }
}

#[tokio::test]
async fn reads_fields_at_surface_levels_only() {
    let weather = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await.app.get_weather(CHICAGO).await;

    let readings = ["tempC", "humidity", "visibilityM", "windMs", "windDeg"].map(|name| &weather[name]);
    assert_eq!(json!(readings), json!([15.0, 60, 20_000, 5.0, 270]));
}

#[tokio::test]
async fn reads_273_15_kelvin_as_0_degrees() {
    let feed = DirectoryFeed::start_with_run(FakeModel { temp_c: 0.0, ..FakeModel::new_gfs(6) }).await;

    assert_eq!(feed.get_temp_c().await, 0.0);
}

#[tokio::test]
async fn reads_snow_flag_under_both_parameter_numbers() {
    for snow_parameter_number in [36, 195] {
        let model = FakeModel { snow_parameter_number, instant_snow_flag: 1.0, ..create_wet_run() };
        let feed = DirectoryFeed::start_with_run(model).await;

        assert_eq!(feed.app.get_driving_forecast().await["precipitationType"], "snow");
    }
}

#[tokio::test]
async fn average_flag_names_precipitation_between_steps() {
    let feed = DirectoryFeed::start_with_run(FakeModel { average_snow_flag: 1.0, ..create_wet_run() }).await;

    assert_eq!(feed.app.get_driving_forecast().await["precipitationType"], "snow");
}

#[tokio::test]
async fn run_without_visibility_gives_readings_but_no_rating() {
    let feed = DirectoryFeed::start_with_run(FakeModel { omitted_field: Some("VIS"), ..FakeModel::new_gfs(6) }).await;

    assert_eq!(feed.get_temp_c().await, 15.0);
    assert_eq!(feed.app.get_driving_forecast().await["rating"], Value::Null);
}

#[tokio::test]
async fn switches_to_newer_run_once_it_covers_window() {
    let feed = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await;
    let newer_run = FakeModel { temp_c: 20.0, ..FakeModel::new_gfs(12) };
    feed.write_steps("a", &newer_run, &[0, 1, 2]);
    feed.refresh_feed().await;
    assert_eq!(feed.get_temp_c().await, 15.0);

    feed.write_steps("b", &newer_run, &[3]);
    feed.refresh_feed().await;

    assert_eq!(feed.get_temp_c().await, 20.0);
}

#[tokio::test]
async fn keeps_stored_run_while_its_replacement_is_being_copied() {
    let feed = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await;
    feed.write_steps("first", &FakeModel { temp_c: 20.0, ..FakeModel::new_gfs(12) }, &[0]);

    assert_eq!(feed.refresh_feed().await, Some(FeedErrorCode::Incomplete));
    assert_eq!(feed.get_temp_c().await, 15.0);
}

#[tokio::test]
async fn truncated_file_keeps_last_good_run() {
    let feed = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await;
    feed.write_file("first", &FakeModel::new_gfs(12).create_step_file(0).bytes[..250]);

    assert_eq!(feed.refresh_feed().await, Some(FeedErrorCode::Truncated));
    assert_eq!(feed.get_temp_c().await, 15.0);
}

#[tokio::test]
async fn skips_files_that_are_not_grib() {
    let feed = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await;
    feed.write_file("README.txt", "These are GRIB files.");
    feed.write_file("index.html", "<!DOCTYPE html><html></html>");
    feed.write_file("empty", "");

    let health = feed.app.refresh_feed("model").await;

    assert_eq!((health.error_code, health.skipped_count), (None, Some(3)));
}

#[tokio::test]
async fn rejects_two_models_in_one_directory() {
    let feed = DirectoryFeed::start_with_run(FakeModel::new_gfs(6)).await;
    feed.write_steps("second", &FakeModel::new_hrrr(12), &[0, 1, 2, 3]);

    assert_eq!(feed.refresh_feed().await, Some(FeedErrorCode::Malformed));
}

#[tokio::test]
async fn reports_empty_directory() {
    assert_eq!(DirectoryFeed::start().await.refresh_feed().await, Some(FeedErrorCode::NotFound));
}
