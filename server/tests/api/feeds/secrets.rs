//! Keys come from the environment, and reach the feed's publisher alone.

use ambermile_server::feeds::{FeedErrorCode, FeedRegistry, parse_feeds};
use axum::response::Redirect;

use super::fixtures::{FEED_ID, FEED_PATH, FeedProcess, TestFeed};
use crate::support::feed_server::{FeedServer, build_feed_toml};

const SECRET: &str = "sentinel&key";
const SECRET_TOML: &str = "headers.X-Api-Key.env = 'AMBERMILE_TEST_KEY'\nquery.api_key.env = 'AMBERMILE_TEST_KEY'";

async fn start_process(server: &FeedServer) -> FeedProcess {
    let feed_toml = build_feed_toml(FEED_ID, "wzdx", &server.build_url("/roads?format=json")) + SECRET_TOML;
    FeedProcess::start(&feed_toml, &[("AMBERMILE_TEST_KEY", SECRET), ("LOG_LEVEL", "trace")]).await
}

#[tokio::test]
async fn request_carries_keys_from_the_environment() {
    let server = FeedServer::start().await;

    start_process(&server).await.wait_for_first_refresh().await;

    let request = &server.list_requests()[0];
    assert_eq!(request.headers["x-api-key"], SECRET);
    assert_eq!(request.uri.query(), Some("format=json&api_key=sentinel%26key"));
}

#[tokio::test]
async fn failed_request_logs_no_key() {
    let server = FeedServer::start().await;
    // The HTTP client's error for a redirect loop holds the URL.
    server.set_response(FEED_PATH, |request| Redirect::temporary(&request.uri.to_string()));
    let feed = start_process(&server).await;

    feed.wait_for_first_refresh().await;

    let log = feed.process.read_log();
    assert!(log.contains("too many redirects"), "{log}");
    assert!(!log.contains("sentinel"), "{log}");
}

#[tokio::test]
async fn header_does_not_follow_a_redirect_to_another_origin() {
    let feed = TestFeed::start("wzdx", "headers.X-Api-Key = 'secret'").await;
    let other_server = FeedServer::start().await;
    let other_url = other_server.build_url("/");
    feed.server.set_response(FEED_PATH, move |_| Redirect::temporary(&other_url));

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(health.error_code, Some(FeedErrorCode::UnexpectedResponse));
    assert!(other_server.list_requests().is_empty());
}

#[test]
fn unset_variable_is_named_at_start_up() {
    let configs = parse_feeds(&(build_feed_toml(FEED_ID, "wzdx", "http://127.0.0.1/") + SECRET_TOML)).unwrap();

    let error = FeedRegistry::new(configs).err().unwrap();

    assert_eq!(format!("{error:#}"), "feed \"roads\": AMBERMILE_TEST_KEY is not set");
}
