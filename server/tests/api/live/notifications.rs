use serde_json::{Value, json};
use uuid::Uuid;

use super::client::LiveClient;
use super::start_with_watched_report;
use crate::support::TestApp;

async fn send_token(client: &mut LiveClient, token: Option<&str>) -> Value {
    client.send_command(json!({ "type": "authenticate", "token": token })).await
}

/// Connects without a viewport.
async fn connect_with_token(app: &TestApp, token: &str) -> LiveClient {
    let mut client = LiveClient::connect(&app.base_url).await.unwrap();
    assert_eq!(send_token(&mut client, Some(token)).await["type"], "authenticated");
    client
}

/// Confirms the report twice. A notification of the first confirm would arrive between the two changes.
async fn assert_confirm_is_not_notified(app: &TestApp, client: &mut LiveClient, report_id: Uuid) {
    app.cast_votes(report_id, "confirm", 2).await;

    assert_eq!(client.receive_event().await["type"], "incident_changed");
    assert_eq!(client.receive_event().await["type"], "incident_changed");
}

#[tokio::test]
async fn notifies_reporter_of_confirm_on_another_instance() {
    let (app, reporter, report, _) = start_with_watched_report().await;
    let peer = app.build_peer().start().await;
    let mut client = connect_with_token(&peer, &reporter.token).await;

    app.cast_votes(report.id, "confirm", 1).await;

    let expected =
        json!({ "kind": "confirmed", "incidentId": report.id, "incidentType": "accident", "confirmCount": 1 });
    assert_eq!(client.receive_event().await, json!({ "type": "notification", "notification": expected }));
}

#[tokio::test]
async fn notifies_reporter_of_dismissal_but_not_of_each_dismiss() {
    let (app, reporter, report, _) = start_with_watched_report().await;
    let mut client = connect_with_token(&app, &reporter.token).await;

    app.cast_votes(report.id, "dismiss", 2).await;
    app.cast_votes(report.id, "confirm", 1).await;
    app.cast_votes(report.id, "dismiss", 2).await;

    assert_eq!(client.receive_event().await["notification"]["kind"], "confirmed");
    assert_eq!(client.receive_event().await["notification"]["kind"], "dismissed");
}

#[tokio::test]
async fn does_not_notify_other_users() {
    let (app, _, report, mut client) = start_with_watched_report().await;

    send_token(&mut client, Some(&app.create_user().await.token)).await;

    assert_confirm_is_not_notified(&app, &mut client, report.id).await;
}

#[tokio::test]
async fn null_token_stops_notifications() {
    let (app, reporter, report, mut client) = start_with_watched_report().await;
    send_token(&mut client, Some(&reporter.token)).await;

    send_token(&mut client, None).await;

    assert_confirm_is_not_notified(&app, &mut client, report.id).await;
}

#[tokio::test]
async fn sign_out_stops_notifications() {
    let (app, reporter, report, mut client) = start_with_watched_report().await;
    send_token(&mut client, Some(&reporter.token)).await;

    reporter.delete("/auth/session").await;

    assert_confirm_is_not_notified(&app, &mut client, report.id).await;
}

#[tokio::test]
async fn rejects_invalid_token() {
    let app = TestApp::start().await;
    let mut client = LiveClient::connect(&app.base_url).await.unwrap();

    assert_eq!(send_token(&mut client, Some("invalid")).await["error"]["code"], "unauthorized");
}
