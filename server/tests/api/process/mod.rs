//! Tests of the real binary as an operator runs it.

mod cluster;
mod configuration;
mod database_outage;
mod lifecycle;
mod privacy;

use std::path::PathBuf;

use ambermile_dev::database::TemporaryDatabase;
use chrono::{SubsecRound, Utc};
use reqwest::RequestBuilder;
use serde_json::Value;
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::process::{ServerProcess, build_server_command};
use crate::support::{TestApp, create_client};

/// The database and data store that the instances of one test share.
struct TestCluster {
    database: TemporaryDatabase,
    data_directory: TempDir,
}

impl TestCluster {
    async fn create() -> Self {
        Self { database: TemporaryDatabase::create().await.unwrap(), data_directory: TempDir::new().unwrap() }
    }

    fn build_command(&self) -> Command {
        build_server_command(&self.database.options, &self.data_directory)
    }
}

/// Starts an in-process instance at the system time, so that a real process accepts its sessions and reports.
async fn start_peer_app() -> TestApp {
    TestApp::builder().with_time(&Utc::now().trunc_subsecs(0).to_rfc3339()).start().await
}

/// Builds a POST by a new user of `app`'s cluster.
async fn build_user_post(app: &TestApp, url: String, body: Value) -> RequestBuilder {
    app.client.post(url).bearer_auth(app.create_user().await.token).json(&body)
}

fn write_feeds_file(directory: &TempDir, feeds_toml: &str) -> PathBuf {
    let path = directory.path().join("feeds.toml");
    std::fs::write(&path, feeds_toml).unwrap();
    path
}

async fn fetch_metrics(server: &ServerProcess) -> String {
    let metrics_url = server.find_logged_url("serving metrics on ").unwrap();
    create_client().get(metrics_url).send().await.unwrap().text().await.unwrap()
}
