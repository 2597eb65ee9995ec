//! One instance loses its PostgreSQL connections while another keeps them.

use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::schema::{Incident, IncidentList};
use serde_json::json;
use tempfile::TempDir;

use super::{build_user_post, start_peer_app, write_feeds_file};
use crate::live::client::{CHICAGO_BBOX, LiveClient};
use crate::support::feed_server::{FeedServer, build_feed_toml};
use crate::support::incident::build_report_body;
use crate::support::process::{ServerProcess, build_server_command};
use crate::support::proxy::DatabaseProxy;
use crate::support::{TestApp, TestResponse, send_request, wait_until};

struct Outage {
    /// The instance that has lost its connections.
    server: ServerProcess,
    proxy: DatabaseProxy,
    /// The instance that keeps them.
    peer: TestApp,
    /// Posted before the outage.
    earlier_report: Incident,
    feed_server: FeedServer,
    _data_directory: TempDir,
}

impl Outage {
    async fn start() -> Self {
        let peer = start_peer_app().await;
        let earlier_report = peer.create_user().await.create_incident("pothole", CHICAGO).await;
        let feed_server = FeedServer::start().await;
        feed_server.set_document("/alerts", json!({ "type": "FeatureCollection", "features": [] }).to_string());
        let feeds_toml = build_feed_toml("alerts", "nws-alerts", &feed_server.build_url("/alerts")) + "interval_s = 1";

        let data_directory = TempDir::new().unwrap();
        let proxy = DatabaseProxy::start(&peer.database.options).await;
        let mut command = build_server_command(&proxy.options, &data_directory);
        let server =
            ServerProcess::start(command.env("FEEDS_FILE", write_feeds_file(&data_directory, &feeds_toml))).await;
        wait_until("the feed is downloaded", async || !feed_server.list_requests().is_empty()).await;

        proxy.cut_connections();
        wait_until("a reconnection fails", async || server.read_log().contains("listener reconnection failed")).await;
        Self { server, proxy, peer, earlier_report, feed_server, _data_directory: data_directory }
    }

    async fn post_report(&self) -> TestResponse {
        let url = format!("{}/incidents", self.server.base_url);
        send_request(build_user_post(&self.peer, url, build_report_body("accident", CHICAGO, json!({}))).await).await
    }
}

#[tokio::test]
async fn reads_continue_from_memory() {
    let outage = Outage::start().await;

    let list: IncidentList = outage.server.get(&format!("/incidents?bbox={CHICAGO_BBOX}")).await.parse_body();

    assert_eq!(list.incidents[0].id, outage.earlier_report.id);
}

#[tokio::test]
async fn instance_stays_ready_and_reports_outage() {
    let outage = Outage::start().await;

    assert_eq!(outage.server.get("/ready").await.json(), json!({ "isDatabaseReachable": false }));
}

#[tokio::test]
async fn writes_are_unavailable() {
    let outage = Outage::start().await;

    let response = outage.post_report().await;

    assert_eq!((response.status.as_u16(), response.error_code().as_str()), (503, "service_unavailable"));
}

#[tokio::test]
async fn writes_resume() {
    let outage = Outage::start().await;

    outage.proxy.restore_connections();

    assert_eq!(outage.post_report().await.status, 201);
}

#[tokio::test]
async fn jobs_resume() {
    let outage = Outage::start().await;
    let earlier_request_count = outage.feed_server.list_requests().len();

    outage.proxy.restore_connections();

    let has_new_request = async || outage.feed_server.list_requests().len() > earlier_request_count;
    wait_until("the feed is downloaded again", has_new_request).await;
}

#[tokio::test]
async fn live_client_receives_report_posted_during_outage() {
    let outage = Outage::start().await;
    let mut client = LiveClient::connect(&outage.server.base_url).await.unwrap();
    client.subscribe_to_viewport(CHICAGO_BBOX).await;
    let missed_report = outage.peer.create_user().await.create_incident("debris", CHICAGO).await;

    outage.proxy.restore_connections();

    assert_eq!(client.receive_event().await["incident"]["id"], json!(missed_report.id));
}
