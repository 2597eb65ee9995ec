//! When the cluster downloads a feed.

use axum::http::{StatusCode, header};
use chrono::TimeDelta;

use super::fixtures::{FEED_PATH, TestFeed, refresh_if_due};
use crate::support::incident::WORLD_BBOX;

/// Asserts that the download after the current one happens `delay_s` later, and no sooner.
async fn assert_next_download_after(feed: &TestFeed, delay_s: i64) {
    refresh_if_due(&feed.app).await;

    feed.app.clock.advance_by(TimeDelta::seconds(delay_s - 1));
    refresh_if_due(&feed.app).await;
    assert_eq!(feed.count_requests(), 1);

    feed.app.clock.advance_by(TimeDelta::seconds(1));
    refresh_if_due(&feed.app).await;
    assert_eq!(feed.count_requests(), 2);
}

#[tokio::test]
async fn provider_feed_is_downloaded_every_two_minutes() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;

    assert_next_download_after(&feed, 120).await;
}

#[tokio::test]
async fn failed_provider_download_is_not_repeated_within_two_minutes() {
    assert_next_download_after(&TestFeed::start_wzdx().await, 120).await;
}

#[tokio::test]
async fn failed_download_of_a_daily_feed_is_repeated_after_five_minutes() {
    assert_next_download_after(&TestFeed::start("wzdx", "interval_s = 86400").await, 300).await;
}

#[tokio::test]
async fn retry_after_in_seconds_postpones_the_download() {
    let feed = TestFeed::start_wzdx().await;
    feed.server.set_response(FEED_PATH, |_| (StatusCode::TOO_MANY_REQUESTS, [(header::RETRY_AFTER, "900")]));

    assert_next_download_after(&feed, 900).await;
}

#[tokio::test]
async fn retry_after_as_a_date_postpones_the_download() {
    let feed = TestFeed::start_wzdx().await;
    let headers = [("date", "Fri, 08 Jan 2027 12:00:00 GMT"), ("retry-after", "Fri, 08 Jan 2027 13:00:00 GMT")];
    feed.server.set_response(FEED_PATH, move |_| (StatusCode::SERVICE_UNAVAILABLE, headers));

    assert_next_download_after(&feed, 3600).await;
}

#[tokio::test]
async fn retry_after_is_capped_at_a_day() {
    let feed = TestFeed::start_wzdx().await;
    feed.server.set_response(FEED_PATH, |_| (StatusCode::TOO_MANY_REQUESTS, [(header::RETRY_AFTER, u64::MAX)]));

    assert_next_download_after(&feed, 86_400).await;
}

#[tokio::test]
async fn concurrent_jobs_on_two_instances_download_once() {
    let feed = TestFeed::start_wzdx().await;
    let peer = feed.start_peer().await;

    tokio::join!(refresh_if_due(&feed.app), refresh_if_due(&peer));

    assert_eq!(feed.count_requests(), 1);
}

#[tokio::test]
async fn restart_within_the_interval_downloads_nothing() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;

    refresh_if_due(&feed.start_peer().await).await;

    assert_eq!(feed.count_requests(), 1);
}

#[tokio::test]
async fn restart_with_an_earlier_clock_downloads_at_once() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;
    let restarted_app =
        feed.app.build_peer().with_time("2026-11-05T14:00:00Z").with_feeds(&feed.feed_toml).start().await;

    refresh_if_due(&restarted_app).await;

    assert_eq!(feed.count_requests(), 2);
}

#[tokio::test]
async fn restart_with_other_settings_applies_them_to_an_unchanged_document() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;
    let feed_toml = feed.feed_toml.replace("Test agency", "Renamed agency");
    let restarted_app = feed.app.build_peer().with_feeds(&feed_toml).start().await;

    refresh_if_due(&restarted_app).await;

    let list = restarted_app.list_incidents(WORLD_BBOX).await;
    assert_eq!(list.incidents[0].attribution.as_deref(), Some("Renamed agency"));
}
