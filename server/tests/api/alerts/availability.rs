use ambermile_server::feeds::FeedErrorCode;
use chrono::TimeDelta;
use serde_json::json;

use super::fixtures::{AlertFixture, DOWNTOWN, build_alert, build_central_zone, build_collection};
use crate::support::{TestApp, wait_until};

async fn start_with_two_alert_feeds() -> AlertFixture {
    AlertFixture::start_with(TestApp::builder(), &[("alerts", "nws-alerts"), ("other", "nws-alerts")]).await
}

#[tokio::test]
async fn is_unavailable_without_feed() {
    let app = TestApp::start().await;

    let response = app.get(&format!("/alerts?{DOWNTOWN}")).await;

    assert_eq!(response.error_code(), "data_unavailable");
}

#[tokio::test]
async fn is_not_covered_outside_us() {
    let app = TestApp::start().await;

    let response = app.get("/alerts?lat=51.51&lng=-0.13").await;

    assert_eq!(response.json(), json!({ "isCovered": false, "alerts": [], "updatedAt": null, "attribution": null }));
}

#[tokio::test]
async fn clears_alerts_on_empty_collection() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    fixture.publish_alerts(&[]).await;

    let expected =
        json!({ "isCovered": true, "alerts": [], "updatedAt": "2027-01-08T12:00:00Z", "attribution": "Test agency" });
    assert_eq!(fixture.get_alerts(DOWNTOWN).await.json(), expected);
}

#[tokio::test]
async fn is_available_10_minutes_after_download() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[]).await;

    fixture.app.clock.advance_by(TimeDelta::seconds(600));

    assert_eq!(fixture.get_alerts(DOWNTOWN).await.status, 200);
}

#[tokio::test]
async fn is_unavailable_over_10_minutes_after_download() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[]).await;

    fixture.app.clock.advance_by(TimeDelta::seconds(601));

    assert_eq!(fixture.get_alerts(DOWNTOWN).await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn counts_unchanged_document_as_good_download() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[]).await;
    fixture.app.clock.advance_by(TimeDelta::minutes(11));

    fixture.app.refresh_feed("alerts").await;

    assert_eq!(fixture.get_alerts(DOWNTOWN).await.json()["updatedAt"], "2027-01-08T12:11:00Z");
}

#[tokio::test]
async fn keeps_alerts_when_every_record_is_unreadable() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    fixture.publish_alerts(&[json!({ "type": "Feature", "properties": {} })]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["first"]);
}

#[tokio::test]
async fn refuses_json_that_is_not_geojson() {
    let fixture = AlertFixture::start().await;

    let health = fixture.publish_document("alerts", r#"{ "type": "about:blank", "title": "Server error" }"#).await;

    assert_eq!(health.error_code, Some(FeedErrorCode::Malformed));
}

#[tokio::test]
async fn is_unavailable_until_every_alert_feed_has_arrived() {
    let fixture = start_with_two_alert_feeds().await;

    fixture.publish_alerts(&[]).await;

    assert_eq!(fixture.get_alerts(DOWNTOWN).await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn is_unavailable_when_one_alert_feed_is_stale() {
    let fixture = start_with_two_alert_feeds().await;
    fixture.publish_document("other", build_collection(&[])).await;
    fixture.app.clock.advance_by(TimeDelta::minutes(11));

    fixture.publish_alerts(&[]).await;

    assert_eq!(fixture.get_alerts(DOWNTOWN).await.error_code(), "data_unavailable");
}

#[tokio::test]
async fn lists_alert_of_two_feeds_once() {
    let fixture = start_with_two_alert_feeds().await;
    let alerts = [build_alert("first", json!({}))];

    fixture.publish_alerts(&alerts).await;
    fixture.publish_document("other", build_collection(&alerts)).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["first"]);
}

#[tokio::test]
async fn serves_stored_alerts_and_zones_on_new_instance() {
    let fixture = AlertFixture::start().await;
    fixture.publish_zones(&[build_central_zone()]).await;
    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;
    let expected = fixture.get_first_alert().await;

    let peer = fixture.app.build_peer().with_feeds(&fixture.feeds_toml).start().await;

    wait_until("the peer serves the same alert", async || {
        let response = peer.get(&format!("/alerts?{DOWNTOWN}")).await;
        response.status.is_success() && response.json()["alerts"][0] == expected
    })
    .await;
}
