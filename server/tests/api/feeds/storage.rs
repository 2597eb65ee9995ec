use std::sync::Arc;

use ambermile_server::feeds::schema::FeedState;
use ambermile_server::feeds::storage::FeedStorage;
use ambermile_server::feeds::{StoredObject, delete_removed_feeds, open_data_store};
use chrono::TimeDelta;
use object_store::memory::InMemory;
use serde::{Deserialize, Serialize};
use tempfile::TempDir;
use url::Url;

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, refresh_if_due};

#[derive(Debug, PartialEq, Serialize, Deserialize)]
struct Counter<const VERSION: u16>(u32);

impl<const VERSION: u16> StoredObject for Counter<VERSION> {
    const FORMAT_VERSION: u16 = VERSION;
}

/// Returns a refreshed feed whose data is in the object store.
async fn start_stored_feed() -> (TestFeed, FeedStorage) {
    let feed = TestFeed::start("nws-alerts", "").await;
    feed.server.set_document(FEED_PATH, r#"{"type": "FeatureCollection", "features": []}"#);
    assert_eq!(feed.app.refresh_feed(FEED_ID).await.state, FeedState::Ok);
    let storage = FeedStorage::new(feed.app.state.data_store.clone(), FEED_ID);
    (feed, storage)
}

#[tokio::test]
async fn object_in_a_new_directory_survives_reopening() {
    let directory = TempDir::new().unwrap();
    let url = Url::from_file_path(directory.path().join("new store")).unwrap();
    let open_storage = || FeedStorage::new(open_data_store(&url).unwrap(), FEED_ID);

    open_storage().write_object("counter", Counter::<1>(7)).await.unwrap();

    assert_eq!(open_storage().read_object("counter").await.unwrap(), Some(Counter::<1>(7)));
}

#[tokio::test]
async fn object_of_another_format_version_reads_as_absent() {
    let storage = FeedStorage::new(Arc::new(InMemory::new()), FEED_ID);

    storage.write_object("counter", Counter::<2>(7)).await.unwrap();

    assert_eq!(storage.read_object::<Counter<1>>("counter").await.unwrap(), None);
}

#[tokio::test]
async fn restart_with_stored_data_downloads_nothing() {
    let (feed, _) = start_stored_feed().await;

    let restarted_app = feed.start_peer().await;
    refresh_if_due(&restarted_app).await;

    assert_eq!(restarted_app.get_feed_health(FEED_ID).await.state, FeedState::Ok);
    assert_eq!(feed.count_requests(), 1);
}

#[tokio::test]
async fn restart_with_an_empty_store_downloads_an_unchanged_document_again() {
    let (feed, storage) = start_stored_feed().await;
    storage.retain_objects(|_| false).await.unwrap();

    refresh_if_due(&feed.start_peer().await).await;

    assert!(!storage.list_objects().await.unwrap().is_empty());
}

#[tokio::test]
async fn data_of_a_removed_feed_is_deleted_after_a_week() {
    let (feed, storage) = start_stored_feed().await;
    let app_without_feed = feed.app.build_peer().start().await;

    feed.app.clock.advance_by(TimeDelta::days(7));
    delete_removed_feeds(&app_without_feed.state).await.unwrap();
    assert!(!storage.list_objects().await.unwrap().is_empty());

    feed.app.clock.advance_by(TimeDelta::seconds(1));
    delete_removed_feeds(&app_without_feed.state).await.unwrap();
    assert!(storage.list_objects().await.unwrap().is_empty());
}

#[tokio::test]
async fn data_of_a_configured_feed_is_never_deleted() {
    let (feed, storage) = start_stored_feed().await;
    feed.app.clock.advance_by(TimeDelta::days(30));

    delete_removed_feeds(&feed.app.state).await.unwrap();

    assert!(!storage.list_objects().await.unwrap().is_empty());
}
