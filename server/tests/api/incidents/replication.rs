use ambermile_dev::samples::CHICAGO;
use sea_orm::ConnectionTrait;
use uuid::Uuid;

use super::start_with_report;
use crate::support::{TestApp, wait_until};

const TERMINATE_OTHER_CONNECTIONS: &str = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()";

async fn wait_for_incident_ids(app: &TestApp, expected_ids: &[Uuid]) {
    wait_until("the map shows the expected ids", async || app.list_incident_ids().await == expected_ids).await;
}

#[tokio::test]
async fn new_instance_loads_active_incidents_before_serving() {
    let (app, _, report) = start_with_report("accident").await;

    let peer = app.build_peer().start().await;

    assert_eq!(peer.list_incident_ids().await, [report.id]);
}

#[tokio::test]
async fn reconnected_instance_applies_missed_changes() {
    let (app, reporter, deleted_report) = start_with_report("accident").await;
    let peer = app.build_peer().start().await;
    app.state.database.execute_unprepared("ALTER TABLE incident DISABLE TRIGGER notify_change").await.unwrap();
    reporter.delete_incident(deleted_report.id).await;
    let new_report = reporter.create_incident("pothole", CHICAGO).await;

    app.state.database.execute_unprepared(TERMINATE_OTHER_CONNECTIONS).await.unwrap();

    wait_for_incident_ids(&peer, &[new_report.id]).await;
}

#[tokio::test]
async fn reads_continue_without_the_database() {
    let (app, _, report) = start_with_report("accident").await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(app.list_incident_ids().await, [report.id]);
    assert_eq!(app.get_incident(report.id).await.id, report.id);
}

#[tokio::test]
async fn signed_in_detail_is_unavailable_without_the_database() {
    let (app, reporter, report) = start_with_report("accident").await;

    app.state.database.close_by_ref().await.unwrap();

    assert_eq!(reporter.get(&format!("/incidents/{}", report.id)).await.error_code(), "service_unavailable");
}

#[tokio::test]
async fn abandoned_transaction_has_a_timeout() {
    let app = TestApp::start().await;
    let query = sqlx::query_scalar("SHOW idle_in_transaction_session_timeout");

    let timeout: String = query.fetch_one(app.state.database.get_postgres_connection_pool()).await.unwrap();

    assert_eq!(timeout, "1min");
}
