use ambermile_server::feeds::FeedErrorCode;
use serde_json::{Value, json};

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, list_notes};
use crate::support::feed_server::{FeedRequest, FeedServer};

fn build_page(ids: &[&str], pagination: Value) -> String {
    let geography = json!({ "type": "Point", "coordinates": [-123.1, 49.2] });
    let events =
        ids.iter().map(|id| json!({ "id": id, "description": id, "event_type": "INCIDENT", "geography": geography }));
    json!({ "events": Vec::from_iter(events), "pagination": pagination }).to_string()
}

fn read_offset(request: &FeedRequest) -> usize {
    request.uri.query().and_then(|query| query.strip_prefix("offset=")).map_or(0, |offset| offset.parse().unwrap())
}

/// Returns a refreshed feed with event `a` on its first page and `b` at `/second`.
async fn start_two_page_feed() -> TestFeed {
    let feed = TestFeed::start("open511", "query.api_key = 'key'").await;
    feed.server.set_document(FEED_PATH, build_page(&["a"], json!({ "offset": 0, "next_url": "/second?api_key=key" })));
    feed.server.set_document("/second", build_page(&["b"], json!({ "offset": 1, "next_url": null })));
    feed.app.refresh_feed(FEED_ID).await;
    feed
}

#[tokio::test]
async fn follows_a_relative_next_url() {
    let feed = start_two_page_feed().await;

    assert_eq!(list_notes(&feed.app).await, ["a", "b"]);
}

#[tokio::test]
async fn key_echoed_in_next_url_is_sent_once() {
    let feed = start_two_page_feed().await;

    assert_eq!(feed.server.list_requests()[1].uri, "/second?api_key=key");
}

#[tokio::test]
async fn change_on_a_later_page_is_read_although_the_first_is_unchanged() {
    let feed = start_two_page_feed().await;
    feed.server.set_document("/second", build_page(&["c"], Value::Null));

    feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(list_notes(&feed.app).await, ["a", "c"]);
}

#[tokio::test]
async fn failed_later_page_removes_nothing() {
    let feed = start_two_page_feed().await;
    feed.server.remove_document("/second");

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(health.error_code, Some(FeedErrorCode::NotFound));
    assert_eq!(list_notes(&feed.app).await, ["a", "b"]);
}

#[tokio::test]
async fn next_url_on_another_origin_is_not_requested() {
    let feed = TestFeed::start("open511", "").await;
    let other_server = FeedServer::start().await;
    feed.server.set_document(FEED_PATH, build_page(&["a"], json!({ "next_url": other_server.build_url("/") })));

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(health.error_code, Some(FeedErrorCode::Incomplete));
    assert!(other_server.list_requests().is_empty());
}

#[tokio::test]
async fn next_url_loop_is_refused() {
    let feed = TestFeed::start("open511", "").await;
    feed.server.set_document(FEED_PATH, build_page(&["a"], json!({ "next_url": FEED_PATH })));

    assert_eq!(feed.app.refresh_feed(FEED_ID).await.error_code, Some(FeedErrorCode::Malformed));
}

#[tokio::test]
async fn requests_offsets_when_next_url_is_omitted() {
    let feed = TestFeed::start("open511", "").await;
    feed.server.set_response(FEED_PATH, |request| {
        let offset = read_offset(request);
        let ids: Vec<_> = ["a", "b", "c"].into_iter().skip(offset).take(2).collect();
        build_page(&ids, json!({ "offset": offset.to_string() }))
    });

    feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(list_notes(&feed.app).await, ["a", "b", "c"]);
}

#[tokio::test]
async fn server_that_ignores_offset_has_one_page() {
    let feed = TestFeed::start("open511", "").await;
    feed.server.set_document(FEED_PATH, build_page(&["a"], json!({ "offset": 0 })));

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!((health.record_count, health.skipped_count), (Some(1), Some(0)));
}

#[tokio::test]
async fn endless_pages_are_refused() {
    let feed = TestFeed::start("open511", "").await;
    feed.server.set_response(FEED_PATH, |request| build_page(&["a"], json!({ "offset": read_offset(request) })));

    assert_eq!(feed.app.refresh_feed(FEED_ID).await.error_code, Some(FeedErrorCode::TooLarge));
}
