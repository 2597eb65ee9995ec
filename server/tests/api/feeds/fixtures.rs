use std::io::Write;
use std::time::{Duration, Instant};

use ambermile_dev::database::TemporaryDatabase;
use ambermile_server::feeds;
use ambermile_server::feeds::schema::{FeedHealth, FeedState, Health};
use flate2::Compression;
use flate2::write::GzEncoder;
use serde_json::{Value, json};
use tempfile::TempDir;

use crate::support::TestApp;
use crate::support::feed_server::{FeedServer, build_feed_toml};
use crate::support::incident::WORLD_BBOX;
use crate::support::process::{ServerProcess, build_server_command};

pub const FEED_ID: &str = "roads";
pub const FEED_PATH: &str = "/roads";
/// Longer than `wait_until` allows, because an unoptimised build is slow on a 106 MB feed.
const REFRESH_TIMEOUT: Duration = Duration::from_mins(10);
const POLL_INTERVAL: Duration = Duration::from_millis(100);

/// An app with one feed, which `server` publishes at `FEED_PATH`.
pub struct TestFeed {
    pub app: TestApp,
    pub server: FeedServer,
    pub feed_toml: String,
}

impl TestFeed {
    pub async fn start_wzdx() -> Self {
        Self::start("wzdx", "").await
    }

    pub async fn start(format: &str, extra_toml: &str) -> Self {
        let server = FeedServer::start().await;
        let feed_toml = build_feed_toml(FEED_ID, format, &server.build_url(FEED_PATH)) + extra_toml;
        Self { app: TestApp::builder().with_feeds(&feed_toml).start().await, server, feed_toml }
    }

    /// Publishes one work zone for each of `ids`, and refreshes the feed.
    pub async fn ingest_work_zones(&self, ids: &[&str]) -> FeedHealth {
        self.server.set_document(FEED_PATH, build_wzdx(ids));
        self.app.refresh_feed(FEED_ID).await
    }

    pub async fn start_peer(&self) -> TestApp {
        self.app.build_peer().with_feeds(&self.feed_toml).start().await
    }

    pub fn count_requests(&self) -> usize {
        self.server.list_requests().len()
    }
}

/// The real binary on its own database.
pub struct FeedProcess {
    pub process: ServerProcess,
    _database: TemporaryDatabase,
    _directory: TempDir,
}

impl FeedProcess {
    pub async fn start(feed_toml: &str, variables: &[(&str, &str)]) -> Self {
        let database = TemporaryDatabase::create().await.unwrap();
        let directory = TempDir::new().unwrap();
        let feeds_file = directory.path().join("feeds.toml");
        std::fs::write(&feeds_file, feed_toml).unwrap();
        let mut command = build_server_command(&database.options, &directory);
        let process = ServerProcess::start(command.env("FEEDS_FILE", feeds_file).envs(variables.to_vec())).await;
        Self { process, _database: database, _directory: directory }
    }

    pub async fn wait_for_first_refresh(&self) -> FeedHealth {
        let deadline = Instant::now() + REFRESH_TIMEOUT;
        loop {
            let health = self.process.get("/health").await.parse_body::<Health>().feeds.remove(0);
            if health.state != FeedState::Pending {
                return health;
            }
            assert!(Instant::now() < deadline, "the feed is still pending: {}", self.process.read_log());
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }
}

/// Returns an open-ended work zone whose description is its `id`.
pub fn build_work_zone(id: &str) -> Value {
    json!({
        "id": id,
        "properties": {
            "core_details": { "event_type": "work-zone", "description": id },
            "start_date": "2020-01-01T00:00:00Z",
        },
        "geometry": { "type": "LineString", "coordinates": [[-87.65, 41.88], [-87.65, 41.9]] },
    })
}

pub fn build_wzdx(ids: &[&str]) -> String {
    json!({ "features": Vec::from_iter(ids.iter().copied().map(build_work_zone)) }).to_string()
}

pub fn compress_gzip(content: impl AsRef<[u8]>) -> Vec<u8> {
    let mut encoder = GzEncoder::new(Vec::new(), Compression::fast());
    encoder.write_all(content.as_ref()).unwrap();
    encoder.finish().unwrap()
}

/// Returns the sorted notes of every incident on the map.
pub async fn list_notes(app: &TestApp) -> Vec<String> {
    let incidents = app.list_incidents(WORLD_BBOX).await.incidents;
    itertools::sorted(incidents.into_iter().filter_map(|incident| incident.note)).collect()
}

/// Does what the feed's job does.
pub async fn refresh_if_due(app: &TestApp) {
    feeds::refresh_feed_if_due(&app.state, app.state.feeds.iter().next().unwrap()).await.unwrap();
}
