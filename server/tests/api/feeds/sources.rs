use ambermile_server::config::Environment;
use ambermile_server::feeds::schema::FeedState;
use ambermile_server::feeds::source::Source;
use ambermile_server::feeds::{FeedErrorCode, parse_feeds};
use axum::http::{StatusCode, header};
use axum::response::Redirect;
use chrono::TimeDelta;
use tempfile::TempDir;
use url::Url;

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, compress_gzip};
use crate::support::feed_server::{FeedServer, build_feed_toml};

fn open_source(url: &str, extra_toml: &str) -> (Source, Url) {
    let configs = parse_feeds(&(build_feed_toml(FEED_ID, "wzdx", url) + extra_toml)).unwrap();
    (Source::new(&configs[0], &Environment(&|_| None)).unwrap(), url.parse().unwrap())
}

fn open_file_source(directory: &TempDir, name: &str, content: impl AsRef<[u8]>) -> (Source, Url) {
    let path = directory.path().join(name);
    std::fs::write(&path, content).unwrap();
    open_source(Url::from_file_path(path).unwrap().as_str(), "")
}

async fn open_http_source() -> (FeedServer, Source, Url) {
    let server = FeedServer::start().await;
    let (source, url) = open_source(&server.build_url(FEED_PATH), "");
    (server, source, url)
}

/// Downloads `url` twice, and returns whether the second, conditional request found it unchanged.
async fn is_unchanged_on_second_request(source: &Source, url: &Url) -> bool {
    let document = source.fetch_if_modified(url, None).await.unwrap().unwrap();
    source.fetch_if_modified(url, document.content_version.as_deref()).await.unwrap().is_none()
}

#[tokio::test]
async fn gzip_is_recognised_by_content() {
    let directory = TempDir::new().unwrap();
    let (source, url) = open_file_source(&directory, "work zones.json", compress_gzip("content"));

    assert_eq!(source.fetch_document(&url).await.unwrap(), b"content");
}

#[tokio::test]
async fn unchanged_file_is_not_read_again() {
    let directory = TempDir::new().unwrap();
    let (source, url) = open_file_source(&directory, "feed", "content");

    assert!(is_unchanged_on_second_request(&source, &url).await);
}

#[tokio::test]
async fn reads_byte_ranges_of_a_file() {
    let directory = TempDir::new().unwrap();
    let (source, url) = open_file_source(&directory, "feed", "0123456789");

    assert_eq!(source.fetch_range(&url, 2, Some(5)).await.unwrap(), b"234");
    assert_eq!(source.fetch_range(&url, 7, None).await.unwrap(), b"789");
}

#[tokio::test]
async fn lists_a_directory_in_name_order() {
    let directory = TempDir::new().unwrap();
    let (_, second_url) = open_file_source(&directory, "b 100%", "content");
    let (source, first_url) = open_file_source(&directory, "a", "content");

    let entries = source.list_directory(&Url::from_directory_path(&directory).unwrap()).await.unwrap();

    assert_eq!(Vec::from_iter(entries.into_iter().map(|entry| entry.url)), [first_url, second_url]);
}

#[tokio::test]
async fn reads_an_s3_object() {
    let server = FeedServer::start().await;
    let headers = [("etag", "\"1\""), ("last-modified", "Fri, 08 Jan 2027 12:00:00 GMT")];
    server.set_response("/bucket/feed", move |_| (headers, "content"));
    let s3_toml =
        format!("s3 = {{ endpoint = {:?}, access_key_id = 'a', secret_access_key = 'b' }}", server.build_url(""));
    let (source, url) = open_source("s3://bucket/feed", &s3_toml);

    assert_eq!(source.fetch_document(&url).await.unwrap(), b"content");
}

#[tokio::test]
async fn entity_tag_makes_the_next_request_conditional() {
    let (server, source, url) = open_http_source().await;
    server.set_document(FEED_PATH, "content");

    assert!(is_unchanged_on_second_request(&source, &url).await);
}

#[tokio::test]
async fn modification_time_makes_the_next_request_conditional() {
    const MODIFIED_AT: &str = "Fri, 08 Jan 2027 12:00:00 GMT";
    let (server, source, url) = open_http_source().await;
    server.set_response(FEED_PATH, |request| match request.headers.get(header::IF_MODIFIED_SINCE) {
        Some(time) if time == MODIFIED_AT => Err(StatusCode::NOT_MODIFIED),
        _ => Ok(([(header::LAST_MODIFIED, MODIFIED_AT)], "content")),
    });

    assert!(is_unchanged_on_second_request(&source, &url).await);
}

#[tokio::test]
async fn not_modified_counts_as_a_good_download() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;
    feed.server.set_response(FEED_PATH, |_| StatusCode::NOT_MODIFIED);
    feed.app.clock.advance_by(TimeDelta::hours(1));

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!((health.state, health.record_count), (FeedState::Ok, Some(1)));
}

#[tokio::test]
async fn byte_range_past_the_end_is_truncated() {
    let (server, source, url) = open_http_source().await;
    server.set_document(FEED_PATH, "0123456789");

    assert_eq!(source.fetch_range(&url, 5, Some(20)).await.unwrap_err().code, FeedErrorCode::Truncated);
}

#[tokio::test]
async fn server_that_ignores_a_byte_range_is_refused() {
    let (server, source, url) = open_http_source().await;
    server.set_response(FEED_PATH, |_| "0123456789");

    assert_eq!(source.fetch_range(&url, 5, None).await.unwrap_err().code, FeedErrorCode::UnexpectedResponse);
}

#[tokio::test]
async fn follows_a_redirect_to_another_origin() {
    let (server, source, url) = open_http_source().await;
    let mirror = FeedServer::start().await;
    mirror.set_document("/", "content");
    let mirror_url = mirror.build_url("/");
    server.set_response(FEED_PATH, move |_| Redirect::temporary(&mirror_url));

    assert_eq!(source.fetch_document(&url).await.unwrap(), b"content");
}
