//! Concurrent requests, spread over two instances.

use ambermile_dev::samples::CHICAGO;
use ambermile_server::geometry::Coordinate;
use futures::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::find_stored_row;
use crate::support::incident::{build_report_body, offset_north};
use crate::support::user::TestUser;
use crate::support::{TestApp, TestResponse, wait_until};

const REQUEST_COUNT: usize = 20;

async fn start_instances() -> [TestApp; 2] {
    let app = TestApp::start().await;
    let peer = app.build_peer().start().await;
    [app, peer]
}

async fn create_users(instances: &[TestApp]) -> Vec<TestUser> {
    join_all(instances.iter().cycle().take(REQUEST_COUNT).map(TestApp::create_user)).await
}

async fn create_clients_of_one_user(instances: &[TestApp]) -> Vec<TestUser> {
    let user = instances[0].create_user().await;
    instances.iter().cycle().take(REQUEST_COUNT).map(|instance| user.connect_to(instance)).collect()
}

/// Sends `requests` at once, and returns `(count, status)` pairs in status order.
async fn count_statuses(requests: impl Iterator<Item = impl Future<Output = TestResponse>>) -> Vec<(usize, u16)> {
    join_all(requests).await.iter().map(|response| response.status.as_u16()).sorted().dedup_with_count().collect()
}

#[tokio::test]
async fn reports_of_one_pothole_create_one_incident() {
    let instances = start_instances().await;
    let users = create_users(&instances).await;

    let status_counts = count_statuses(users.iter().map(|user| user.post_report("pothole", CHICAGO))).await;

    assert_eq!(status_counts, [(1, 201), (19, 409)]);
}

#[tokio::test]
async fn reports_across_equator_and_antimeridian_create_one_incident() {
    let instances = start_instances().await;
    let users = create_users(&instances).await;
    let positions = [Coordinate { lat: 0.0004, lng: 179.9996 }, Coordinate { lat: -0.0004, lng: -179.9996 }];

    let requests =
        users.iter().zip(positions.into_iter().cycle()).map(|(user, position)| user.post_report("pothole", position));

    assert_eq!(count_statuses(requests).await, [(1, 201), (19, 409)]);
}

#[tokio::test]
async fn edits_to_one_type_leave_one_report_of_it() {
    let instances = start_instances().await;
    let users = create_users(&instances).await;
    let report_types = ["accident", "heavy_traffic", "ponding", "debris", "stalled_vehicle", "other"];
    let reports =
        join_all(users.iter().zip(report_types).map(|(user, report_type)| user.create_incident(report_type, CHICAGO)))
            .await;

    let requests =
        users.iter().zip(reports).map(|(user, report)| user.patch_incident(report.id, json!({ "type": "pothole" })));

    assert_eq!(count_statuses(requests).await, [(1, 200), (5, 409)]);
}

#[tokio::test]
async fn reports_of_one_user_stop_at_the_quota() {
    let instances = start_instances().await;
    let clients = create_clients_of_one_user(&instances).await;
    let positions = (0..).map(|index| offset_north(CHICAGO, f64::from(index) * 5000.0));

    let requests = clients.iter().zip(positions).map(|(client, position)| client.post_report("pothole", position));

    assert_eq!(count_statuses(requests).await, [(10, 201), (10, 429)]);
}

#[tokio::test]
async fn replays_of_one_local_id_create_one_incident() {
    let instances = start_instances().await;
    let clients = create_clients_of_one_user(&instances).await;
    let body = build_report_body("pothole", CHICAGO, json!({}));

    let status_counts = count_statuses(clients.iter().map(|client| client.post("/incidents", body.clone()))).await;

    assert_eq!(status_counts, [(19, 200), (1, 201)]);
}

#[tokio::test]
async fn votes_give_exact_counts_on_every_instance() {
    let instances = start_instances().await;
    let report = instances[0].create_user().await.create_incident("pothole", CHICAGO).await;
    let voters = create_users(&instances).await;
    let kinds = ["dismiss"; 2].into_iter().chain(["confirm"; 18]);

    join_all(voters.iter().zip(kinds).map(|(voter, kind)| voter.cast_vote(report.id, kind))).await;

    for instance in &instances {
        wait_until("the instance has every vote", async || {
            let incident = instance.get_incident(report.id).await;
            (incident.confirm_count, incident.dismiss_count) == (18, 2)
        })
        .await;
    }
}

#[tokio::test]
async fn repeats_of_one_vote_count_once() {
    let instances = start_instances().await;
    let report = instances[0].create_user().await.create_incident("pothole", CHICAGO).await;
    let clients = create_clients_of_one_user(&instances).await;

    let responses = join_all(clients.iter().map(|client| client.cast_vote(report.id, "confirm"))).await;

    assert!(responses.iter().all(|incident| incident.confirm_count == 1));
}

#[tokio::test]
async fn votes_sent_during_account_deletion_leave_no_count() {
    let instances = start_instances().await;
    let report = instances[0].create_user().await.create_incident("pothole", CHICAGO).await;

    for voter in create_users(&instances).await {
        let (vote, deletion) = tokio::join!(voter.post_vote(report.id, "confirm"), voter.delete("/me"));

        assert!(matches!(vote.status.as_u16(), 200 | 401), "{vote:?}");
        assert_eq!(deletion.status, 204);
    }
    assert_eq!(find_stored_row(&instances[0], report.id).await.unwrap().confirm_count, 0);
}
