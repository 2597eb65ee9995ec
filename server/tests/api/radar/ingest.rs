use std::io::Read;

use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::feeds::schema::{FeedHealth, FeedState};
use chrono::{DateTime, TimeDelta, Utc};
use flate2::Compression;
use flate2::read::GzEncoder;
use futures::StreamExt;
use grib_writer::PackingStrategy;

use super::s3_server::FakeBucket;
use super::{MAINLAND_POINT, PixelKind, SNOW_FLAG};
use crate::support::TestApp;
use crate::support::feed_server::build_feed_toml;
use crate::support::grib::{GribMessage, GribPeriod, create_lat_lon_grid};

const FEED_ID: &str = "radar";
const DATED_DIRECTORY: &str = "CONUS/{date}/";

/// An MRMS product with the same value in every cell.
struct UniformProduct {
    name: &'static str,
    parameter: [u8; 3],
    value: f32,
}

const RAIN: UniformProduct = UniformProduct { name: "SeamlessHSR", parameter: [209, 8, 8], value: 30.0 };
const SNOW_TYPE: UniformProduct = UniformProduct { name: "PrecipFlag", parameter: [209, 6, 0], value: SNOW_FLAG };
const RATE: UniformProduct = UniformProduct { name: "PrecipRate", parameter: [209, 6, 1], value: 2.0 };

impl UniformProduct {
    fn build_file_name(&self, time: DateTime<Utc>) -> String {
        format!("MRMS_{}_00.00_{}.grib2.gz", self.name, time.format("%Y%m%d-%H%M%S"))
    }

    fn encode_file(&self, time: DateTime<Utc>) -> Vec<u8> {
        let message = GribMessage {
            reference_time: time,
            parameter: self.parameter,
            surface: (102, 0),
            period: GribPeriod::Instant(0),
            grid: create_lat_lon_grid(41.95, -87.95, 0.1, 10, 10),
            packing: PackingStrategy::PngAuto { decimal_scale: 0 },
            values: vec![self.value.into(); 100],
        };
        let mut bytes = Vec::new();
        GzEncoder::new(message.encode().as_slice(), Compression::fast()).read_to_end(&mut bytes).unwrap();
        bytes
    }
}

/// A server whose radar feed is a bucket with one directory per day.
struct Deployment {
    app: TestApp,
    bucket: FakeBucket,
}

impl Deployment {
    async fn start_at(time_of_day: &str) -> Self {
        let bucket = FakeBucket::start().await;
        let builder = TestApp::builder().with_time(&format!("2027-01-08T{time_of_day}:00Z"));
        Self { app: builder.with_feeds(&bucket.build_radar_feed_toml(FEED_ID, DATED_DIRECTORY)).start().await, bucket }
    }

    fn publish_files(&self, product: &UniformProduct, ages_minutes: impl IntoIterator<Item = i64>) {
        for age_minutes in ages_minutes {
            self.publish_file(product, age_minutes, |_| {});
        }
    }

    fn publish_truncated_file(&self, age_minutes: i64) {
        self.publish_file(&RAIN, age_minutes, |bytes| bytes.truncate(60));
    }

    fn publish_file(&self, product: &UniformProduct, age_minutes: i64, edit_bytes: impl FnOnce(&mut Vec<u8>)) {
        let time = self.app.state.clock.now() - TimeDelta::minutes(age_minutes);
        let mut bytes = product.encode_file(time);
        edit_bytes(&mut bytes);
        self.bucket.put_object(&format!("CONUS/{}/{}", time.format("%Y%m%d"), product.build_file_name(time)), bytes);
    }

    async fn refresh_feed(&self) -> FeedHealth {
        self.app.refresh_feed(FEED_ID).await
    }
}

#[tokio::test]
async fn loop_spans_the_directories_on_both_sides_of_midnight() {
    let deployment = Deployment::start_at("00:24").await;
    deployment.publish_files(&RAIN, (0..90).step_by(2));

    deployment.refresh_feed().await;

    let expected = ["23:30", "23:40", "23:50", "00:00", "00:10", "00:20", "00:24"];
    assert_eq!(deployment.app.list_frame_times("").await, expected);
}

#[tokio::test]
async fn downloads_only_the_retained_files() {
    let deployment = Deployment::start_at("12:04").await;
    deployment.publish_files(&RAIN, (0..90).step_by(2));

    deployment.refresh_feed().await;

    assert_eq!(deployment.bucket.count_downloads(), 7);
}

#[tokio::test]
async fn downloads_each_file_once() {
    let deployment = Deployment::start_at("12:04").await;
    deployment.publish_files(&RAIN, [14, 4, 2]);
    deployment.refresh_feed().await;

    deployment.publish_files(&RAIN, [0]);
    deployment.refresh_feed().await;

    assert_eq!(deployment.bucket.count_downloads(), 4);
}

#[tokio::test]
async fn deletes_older_frames_from_the_data_store() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [90, 80, 70]);
    deployment.refresh_feed().await;

    deployment.publish_files(&RAIN, [0]);
    deployment.refresh_feed().await;

    let object_count = deployment.app.state.data_store.list(None).count().await;
    assert_eq!(object_count, 2, "expected the manifest and one scan");
}

#[tokio::test]
async fn ignores_files_dated_after_the_clock() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [0, -120]);

    deployment.refresh_feed().await;

    assert_eq!(deployment.app.list_frame_times("").await, ["12:00"]);
}

#[tokio::test]
async fn skips_a_product_that_is_not_drawn() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [0]);
    deployment.publish_files(&RATE, [0]);

    let health = deployment.refresh_feed().await;

    assert_eq!((health.record_count, health.skipped_count), (Some(1), Some(1)));
}

#[tokio::test]
async fn fails_when_no_product_is_drawn() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RATE, [0]);

    assert_eq!(deployment.refresh_feed().await.error_code, Some(FeedErrorCode::NoReadableRecords));
}

#[tokio::test]
async fn fails_when_the_directory_is_empty() {
    let deployment = Deployment::start_at("12:00").await;

    assert_eq!(deployment.refresh_feed().await.error_code, Some(FeedErrorCode::NotFound));
}

#[tokio::test]
async fn truncated_newest_file_keeps_the_last_good_frames() {
    let deployment = Deployment::start_at("12:04").await;
    deployment.publish_files(&RAIN, [4, 2]);
    deployment.refresh_feed().await;

    deployment.publish_truncated_file(0);

    assert_eq!(deployment.refresh_feed().await.error_code, Some(FeedErrorCode::Truncated));
    assert_eq!(deployment.app.list_frame_times("").await, ["12:00", "12:02"]);
}

#[tokio::test]
async fn truncated_older_file_leaves_a_gap() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [20, 0]);
    deployment.publish_truncated_file(10);

    deployment.refresh_feed().await;

    assert_eq!(deployment.app.list_frame_times("").await, ["11:40", "12:00"]);
}

#[tokio::test]
async fn feed_is_stale_when_its_newest_file_is_over_20_minutes_old() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [21]);

    assert_eq!(deployment.refresh_feed().await.state, FeedState::Stale);
}

#[tokio::test]
async fn another_instance_serves_the_same_frames_without_a_download() {
    let deployment = Deployment::start_at("12:00").await;
    deployment.publish_files(&RAIN, [0]);
    deployment.refresh_feed().await;
    let Deployment { app, bucket } = deployment;

    let peer = app.build_peer().with_feeds(&bucket.build_radar_feed_toml(FEED_ID, DATED_DIRECTORY)).start().await;

    assert_eq!(peer.get_newest_frame_id().await, app.get_newest_frame_id().await);
    assert_eq!(bucket.count_downloads(), 1);
}

#[tokio::test]
async fn pairs_products_from_separate_file_feeds() {
    let time = "2027-01-08T12:00:00Z";
    let root_directory = tempfile::tempdir().unwrap();
    let feed_tables = [RAIN, SNOW_TYPE].map(|product| {
        let (directory, time) = (root_directory.path().join(product.name), time.parse().unwrap());
        std::fs::create_dir(&directory).unwrap();
        std::fs::write(directory.join(product.build_file_name(time)), product.encode_file(time)).unwrap();
        build_feed_toml(&product.name.to_lowercase(), "radar-grib2", &format!("file://{}/", directory.display()))
    });
    let app = TestApp::builder().with_time(time).with_feeds(&feed_tables.concat()).start().await;

    app.refresh_feed("seamlesshsr").await;
    app.refresh_feed("precipflag").await;

    assert_eq!(app.read_pixel_kind(MAINLAND_POINT).await, PixelKind::Snow);
}
