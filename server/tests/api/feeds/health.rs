use ambermile_server::feeds::schema::FeedState;
use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, build_work_zone};
use crate::support::incident::WORLD_BBOX;
use crate::support::wait_until;

#[tokio::test]
async fn feed_is_pending_before_its_first_download() {
    let feed = TestFeed::start_wzdx().await;

    assert_eq!(feed.app.get_feed_health(FEED_ID).await.state, FeedState::Pending);
}

#[tokio::test]
async fn provider_data_is_stale_until_the_first_download() {
    let feed = TestFeed::start_wzdx().await;
    assert!(feed.app.list_incidents(WORLD_BBOX).await.is_provider_data_stale);

    feed.ingest_work_zones(&[]).await;

    assert!(!feed.app.list_incidents(WORLD_BBOX).await.is_provider_data_stale);
}

#[tokio::test]
async fn reports_the_time_and_counts_of_a_good_download() {
    let feed = TestFeed::start_wzdx().await;
    feed.server.set_document(FEED_PATH, json!({ "features": [build_work_zone("a"), {}, {}] }).to_string());

    feed.app.refresh_feed(FEED_ID).await;

    let expected = json!({
        "id": FEED_ID,
        "state": "ok",
        "updatedAt": "2027-01-08T12:00:00Z",
        "recordCount": 1,
        "skippedCount": 2,
        "errorCode": null,
    });
    assert_eq!(feed.app.get("/health").await.json(), json!({ "feeds": [expected] }));
}

#[tokio::test]
async fn feed_is_stale_after_ten_minutes_without_a_download() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;

    feed.app.clock.advance_by(TimeDelta::seconds(601));

    assert_eq!(feed.app.get_feed_health(FEED_ID).await.state, FeedState::Stale);
}

#[tokio::test]
async fn feed_is_stale_when_its_own_timestamp_is_over_a_week_old() {
    let feed = TestFeed::start_wzdx().await;
    let document = json!({ "feed_info": { "update_date": "2027-01-01T11:00:00Z" }, "features": [] });
    feed.server.set_document(FEED_PATH, document.to_string());

    assert_eq!(feed.app.refresh_feed(FEED_ID).await.state, FeedState::Stale);
}

#[tokio::test]
async fn good_download_clears_the_error_code() {
    let feed = TestFeed::start_wzdx().await;
    assert!(feed.app.refresh_feed(FEED_ID).await.error_code.is_some());

    assert_eq!(feed.ingest_work_zones(&["a"]).await.error_code, None);
}

#[tokio::test]
async fn other_instance_learns_of_a_refresh() {
    let feed = TestFeed::start_wzdx().await;
    let peer = feed.start_peer().await;

    feed.ingest_work_zones(&["a"]).await;

    wait_until("the peer reports the feed", async || peer.get_feed_health(FEED_ID).await.state == FeedState::Ok).await;
}

#[tokio::test]
async fn answers_without_the_database() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a"]).await;

    feed.app.state.database.close_by_ref().await.unwrap();

    assert_eq!(feed.app.get_feed_health(FEED_ID).await.state, FeedState::Ok);
}
