//! Instances that start together or are killed.

use std::collections::BTreeSet;

use ambermile_dev::samples::CHICAGO;
use ambermile_migration::Migrator;
use ambermile_server::database::open_pool;
use ambermile_server::entity::{incident, vote};
use ambermile_server::feeds::schema::{FeedState, Health};
use ambermile_server::incidents::schema::Incident;
use futures::future::join_all;
use itertools::Itertools;
use parking_lot::Mutex;
use reqwest::RequestBuilder;
use sea_orm::EntityTrait;
use sea_orm_migration::MigratorTrait;
use serde_json::json;
use tempfile::TempDir;
use uuid::Uuid;

use super::{TestCluster, build_user_post, start_peer_app, write_feeds_file};
use crate::feeds::fixtures::build_wzdx;
use crate::support::feed_server::{FeedServer, build_feed_toml};
use crate::support::incident::{build_report_body, offset_north};
use crate::support::process::{ServerProcess, build_server_command};
use crate::support::{TestApp, wait_until};

const WRITER_COUNT: u32 = 4;

async fn start_two_instances(cluster: &TestCluster, feeds_toml: &str) -> Vec<ServerProcess> {
    let feeds_file = write_feeds_file(&cluster.data_directory, feeds_toml);
    let mut commands = [cluster.build_command(), cluster.build_command()];
    join_all(commands.iter_mut().map(|command| ServerProcess::start(command.env("FEEDS_FILE", &feeds_file)))).await
}

#[tokio::test]
async fn instances_that_start_together_apply_each_migration_once() {
    let cluster = TestCluster::create().await;

    let _instances = start_two_instances(&cluster, "").await;

    let database = open_pool(cluster.database.options.clone(), 1).await.unwrap();
    assert_eq!(Migrator::get_migration_models(&database).await.unwrap().len(), Migrator::migrations().len());
}

#[tokio::test]
async fn instances_that_start_together_download_feed_once() {
    let cluster = TestCluster::create().await;
    let feed_server = FeedServer::start().await;
    feed_server.set_document("/roads", build_wzdx(&["zone"]));

    let feeds_toml = build_feed_toml("roads", "wzdx", &feed_server.build_url("/roads"));
    for instance in &start_two_instances(&cluster, &feeds_toml).await {
        let get_health = async || instance.get("/health").await.parse_body::<Health>();
        wait_until("the feed is loaded", async || get_health().await.feeds[0].state == FeedState::Ok).await;
    }

    assert_eq!(feed_server.list_requests().len(), 1);
}

/// The incidents whose report, and whose one confirm, the server acknowledged.
#[derive(Default)]
struct AcknowledgedWrites {
    reported_ids: Mutex<BTreeSet<Uuid>>,
    confirmed_ids: Mutex<BTreeSet<Uuid>>,
}

/// Returns `None` when the connection fails.
async fn send_write(request: RequestBuilder) -> Option<Incident> {
    request.send().await.ok()?.error_for_status().unwrap().json().await.ok()
}

/// Posts and confirms reports, each as a new user, until the server is gone.
async fn run_writer(app: &TestApp, base_url: &str, writer_index: u32, writes: &AcknowledgedWrites) {
    for position_index in (writer_index..).step_by(WRITER_COUNT as usize) {
        let body = build_report_body("pothole", offset_north(CHICAGO, f64::from(position_index) * 500.0), json!({}));
        let report_request = build_user_post(app, format!("{base_url}/incidents"), body).await;
        let Some(report) = send_write(report_request).await else { return };
        writes.reported_ids.lock().insert(report.id);

        let vote_url = format!("{base_url}/incidents/{}/vote", report.id);
        let vote_request = build_user_post(app, vote_url, json!({ "kind": "confirm" })).await;
        let Some(confirmed_report) = send_write(vote_request).await else { return };
        writes.confirmed_ids.lock().insert(confirmed_report.id);
    }
}

#[tokio::test]
async fn killed_instance_keeps_each_acknowledged_write_once() {
    let app = start_peer_app().await;
    let data_directory = TempDir::new().unwrap();
    let mut server = ServerProcess::start(&mut build_server_command(&app.database.options, &data_directory)).await;
    let writes = AcknowledgedWrites::default();

    let writers = join_all((0..WRITER_COUNT).map(|index| run_writer(&app, &server.base_url, index, &writes)));
    tokio::join!(writers, async {
        wait_until("40 votes are acknowledged", async || writes.confirmed_ids.lock().len() >= 40).await;
        server.child.kill().await.unwrap();
    });

    let incidents = incident::Entity::find().all(&app.state.database).await.unwrap();
    let votes = vote::Entity::find().all(&app.state.database).await.unwrap();
    let counted_ids = incidents.iter().filter(|row| row.confirm_count == 1).map(|row| row.id).collect();
    assert!(writes.reported_ids.lock().is_subset(&incidents.iter().map(|row| row.id).collect()));
    assert!(incidents.iter().map(|row| &row.local_id).all_unique());
    assert!(writes.confirmed_ids.lock().is_subset(&votes.iter().map(|row| row.incident_id).collect()));
    assert!(writes.confirmed_ids.lock().is_subset(&counted_ids));
}
