//! A bad download is refused, `/health` names the cause, and the last good data stays.

use std::io;

use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::feeds::schema::FeedState;
use axum::body::Body;
use axum::http::{StatusCode, header};
use axum::response::{Html, IntoResponse};
use futures::{StreamExt, stream};

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, build_wzdx, compress_gzip, list_notes};

async fn assert_refused<R: IntoResponse>(
    expected: FeedErrorCode,
    create_response: impl Fn() -> R + Send + Sync + 'static,
) {
    assert_refused_with_limit("max_size_mb = 1", expected, create_response).await;
}

/// `limit_toml` is set on a second instance, so that it cannot fail the good download.
async fn assert_refused_with_limit<R: IntoResponse>(
    limit_toml: &str,
    expected: FeedErrorCode,
    create_response: impl Fn() -> R + Send + Sync + 'static,
) {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["last good"]).await;
    let app = feed.app.build_peer().with_feeds(&(feed.feed_toml.clone() + limit_toml)).start().await;
    feed.server.set_response(FEED_PATH, move |_| create_response());

    let health = app.refresh_feed(FEED_ID).await;

    assert_eq!((health.state, health.error_code), (FeedState::Failed, Some(expected)));
    assert_eq!(list_notes(&app).await, ["last good"]);
}

fn create_stalled_body() -> Body {
    Body::from_stream(stream::iter([io::Result::Ok("{")]).chain(stream::pending()))
}

#[tokio::test]
async fn truncated_document_is_refused() {
    assert_refused(FeedErrorCode::Truncated, || build_wzdx(&["a", "b"])[..300].to_owned()).await;
}

#[tokio::test]
async fn truncated_gzip_stream_is_refused() {
    assert_refused(FeedErrorCode::Truncated, || compress_gzip(build_wzdx(&["a"]))[..60].to_vec()).await;
}

#[tokio::test]
async fn zero_bytes_are_refused() {
    assert_refused(FeedErrorCode::Empty, || "").await;
}

#[tokio::test]
async fn html_error_page_is_refused() {
    assert_refused(FeedErrorCode::Malformed, || Html("<!DOCTYPE html><h1>Down for maintenance</h1>")).await;
}

#[tokio::test]
async fn json_error_object_is_refused() {
    assert_refused(FeedErrorCode::Malformed, || r#"{"error": "quota exceeded"}"#).await;
}

#[tokio::test]
async fn stalled_body_is_refused() {
    assert_refused_with_limit("timeout_s = 1", FeedErrorCode::Timeout, create_stalled_body).await;
}

#[tokio::test]
async fn declared_size_over_limit_is_refused_before_the_body_arrives() {
    assert_refused(FeedErrorCode::TooLarge, || ([(header::CONTENT_LENGTH, "1000001")], create_stalled_body())).await;
}

#[tokio::test]
async fn endless_body_is_refused() {
    let create_body = || Body::from_stream(stream::repeat_with(|| io::Result::Ok(" ".repeat(65_536))));

    assert_refused(FeedErrorCode::TooLarge, create_body).await;
}

#[tokio::test]
async fn gzip_file_that_expands_past_limit_is_refused() {
    assert_refused(FeedErrorCode::TooLarge, || compress_gzip(" ".repeat(1_000_001))).await;
}

#[tokio::test]
async fn content_encoding_that_expands_past_limit_is_refused() {
    let create_response = || ([(header::CONTENT_ENCODING, "gzip")], compress_gzip(" ".repeat(1_000_001)));

    assert_refused(FeedErrorCode::TooLarge, create_response).await;
}

#[tokio::test]
async fn deeply_nested_document_is_refused() {
    let create_document = || format!(r#"{{"features": [], "extra": {}{}}}"#, "[".repeat(100_000), "]".repeat(100_000));

    assert_refused(FeedErrorCode::TooDeeplyNested, create_document).await;
}

#[tokio::test]
async fn document_with_only_unreadable_records_is_refused() {
    assert_refused(FeedErrorCode::NoReadableRecords, || r#"{"features": [{"id": "a"}, null]}"#).await;
}

#[tokio::test]
async fn server_error_is_refused() {
    assert_refused(FeedErrorCode::UnexpectedResponse, || (StatusCode::BAD_GATEWAY, build_wzdx(&[]))).await;
}

#[tokio::test]
async fn rejected_key_is_access_denied() {
    assert_refused(FeedErrorCode::AccessDenied, || StatusCode::UNAUTHORIZED).await;
}

#[tokio::test]
async fn absent_document_is_not_found() {
    assert_refused(FeedErrorCode::NotFound, || StatusCode::NOT_FOUND).await;
}

#[tokio::test]
async fn valid_empty_list_clears_the_feed() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;

    feed.ingest_work_zones(&[]).await;

    assert!(list_notes(&feed.app).await.is_empty());
}
