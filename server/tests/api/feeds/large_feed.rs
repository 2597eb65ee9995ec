//! A state-sized WZDx feed.

use serde_json::json;

use super::fixtures::{FEED_ID, FEED_PATH, TestFeed, build_work_zone};

/// Returns the id and the writing transaction of every incident row.
async fn list_row_versions(feed: &TestFeed) -> Vec<(String, String)> {
    let pool = feed.app.state.database.get_postgres_connection_pool();
    sqlx::query_as("SELECT id::text, xmin::text FROM incident ORDER BY id").fetch_all(pool).await.unwrap()
}

#[tokio::test]
async fn republished_records_cause_no_writes() {
    let feed = TestFeed::start_wzdx().await;
    feed.ingest_work_zones(&["a", "b"]).await;
    let expected = list_row_versions(&feed).await;
    let document = json!({
        "feed_info": { "update_date": "2027-01-08T12:02:00Z" },
        "features": [build_work_zone("b"), build_work_zone("a")],
    });
    feed.server.set_document(FEED_PATH, document.to_string());
    feed.app.clock.advance_by(chrono::TimeDelta::minutes(2));

    let health = feed.app.refresh_feed(FEED_ID).await;

    assert_eq!(health.error_code, None);
    assert_eq!(list_row_versions(&feed).await, expected);
}

// Peak memory is read from /proc.
#[cfg(target_os = "linux")]
mod memory {
    use itertools::Itertools;

    use super::*;
    use crate::feeds::fixtures::FeedProcess;
    use crate::support::feed_server::{FeedServer, build_feed_toml};

    /// Each feature has about 3,800 bytes, many of them in properties that the server ignores.
    fn build_state_feed(feature_count: i32) -> String {
        let positions = (0..16).map(f64::from).map(|index| [-105.0 + index / 997.0, 39.0 + (index / 3.0).sin() / 97.0]);
        let mut feature = build_work_zone("FEATURE_ID");
        feature["geometry"]["coordinates"] = json!(positions.collect_vec());
        feature["properties"]["core_details"]["description"] = json!("Right lane closed for paving. ".repeat(5));
        feature["properties"]["lanes"] = json!(vec![json!({ "order": 1, "type": "general", "status": "open" }); 64]);
        let template = feature.to_string();
        let features = (0..feature_count).map(|index| template.replacen("FEATURE_ID", &index.to_string(), 1)).join(",");
        format!(r#"{{"features": [{features}]}}"#)
    }

    async fn measure_peak_memory_bytes(document: String, expected_count: i32) -> u64 {
        let server = FeedServer::start().await;
        server.set_document(FEED_PATH, document);
        let feed_toml = build_feed_toml(FEED_ID, "wzdx", &server.build_url(FEED_PATH)) + "timeout_s = 600";
        let feed = FeedProcess::start(&feed_toml, &[]).await;
        assert_eq!(feed.wait_for_first_refresh().await.record_count, Some(expected_count));

        let status = std::fs::read_to_string(format!("/proc/{}/status", feed.process.child.id().unwrap())).unwrap();
        let peak_kib = status.split_once("VmHWM:").unwrap().1.split_whitespace().next().unwrap();
        peak_kib.parse::<u64>().unwrap() * 1024
    }

    #[tokio::test]
    async fn feed_of_106_mb_needs_under_300_mb_of_extra_memory() {
        let document = build_state_feed(28_000);
        assert!(document.len() >= 106_000_000, "the fixture has {} bytes", document.len());
        let baseline_bytes = measure_peak_memory_bytes(build_state_feed(1), 1).await;

        let extra_mb = measure_peak_memory_bytes(document, 28_000).await.saturating_sub(baseline_bytes) / 1_000_000;

        println!("extra memory: {extra_mb} MB");
        assert!(extra_mb < 300);
    }
}
