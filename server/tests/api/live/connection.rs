use chrono::TimeDelta;
use serde_json::json;
use tokio_tungstenite::tungstenite::Error;

use super::client::{CHICAGO_BBOX, LiveClient};
use crate::support::{TestApp, wait_until};

async fn start_with_only_client() -> (TestApp, LiveClient) {
    let app = TestApp::builder().with_config(|config| config.max_live_connections = 1).start().await;
    let client = LiveClient::connect_to_viewport(&app, CHICAGO_BBOX).await;
    (app, client)
}

#[tokio::test]
async fn sends_heartbeat_every_25_seconds() {
    let (app, mut client) = start_with_only_client().await;

    for _ in 0..3 {
        app.clock.advance_by(TimeDelta::seconds(25));

        assert_eq!(client.receive_message().await, Some(json!({ "type": "heartbeat" })));
    }
}

#[tokio::test]
async fn drops_client_that_answers_no_ping() {
    let (app, _unread_client) = start_with_only_client().await;

    wait_until("the connection is dropped", async || {
        app.clock.advance_by(TimeDelta::seconds(25));
        app.state.live.count_connections() == 0
    })
    .await;
}

#[tokio::test]
async fn refuses_connection_over_the_limit() {
    let (app, _client) = start_with_only_client().await;

    let result = LiveClient::connect(&app.base_url).await;

    assert!(matches!(&result, Err(Error::Http(response)) if response.status() == 503), "{result:?}");
}

#[tokio::test]
async fn closed_connection_frees_its_permit() {
    let (app, client) = start_with_only_client().await;

    drop(client);

    wait_until("a new connection is accepted", async || LiveClient::connect(&app.base_url).await.is_ok()).await;
}

#[tokio::test]
async fn malformed_command_gets_an_error_and_keeps_the_connection() {
    let (_app, mut client) = start_with_only_client().await;

    let reply = client.send_command(json!({ "type": "subscribe", "bbox": "1,2,3" })).await;

    assert_eq!(reply["error"]["code"], "invalid_request");
    client.subscribe_to_viewport(CHICAGO_BBOX).await;
}

#[tokio::test]
async fn oversized_message_closes_the_connection() {
    let (_app, mut client) = start_with_only_client().await;

    client.send_message(json!({ "type": "authenticate", "token": "a".repeat(1024) })).await;

    assert_eq!(client.receive_message().await, None);
}

#[tokio::test]
async fn limits_client_to_250_messages_between_heartbeats() {
    let (_app, mut client) = start_with_only_client().await;
    for _ in 1..250 {
        client.subscribe_to_viewport(CHICAGO_BBOX).await;
    }

    let reply = client.send_command(json!({ "type": "subscribe", "bbox": CHICAGO_BBOX })).await;

    assert_eq!(reply["error"]["code"], "rate_limited");
}

#[tokio::test]
async fn heartbeat_resets_the_message_count() {
    let (app, mut client) = start_with_only_client().await;

    for _ in 0..2 {
        for _ in 0..200 {
            client.subscribe_to_viewport(CHICAGO_BBOX).await;
        }
        app.clock.advance_by(TimeDelta::seconds(25));
        assert_eq!(client.receive_message().await.unwrap()["type"], "heartbeat");
    }
}

#[tokio::test]
async fn shutdown_closes_the_connection() {
    let (app, mut client) = start_with_only_client().await;

    app.state.shutdown.cancel();

    assert_eq!(client.receive_message().await, None);
}

#[tokio::test]
async fn request_without_upgrade_is_invalid() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/live").await.error_code(), "invalid_request");
}
