use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::{AlertFixture, DOWNTOWN, build_alert};

fn build_vtec(action: &str, event_id: &str) -> String {
    format!("/O.{action}.{event_id}.000000T0000Z-270108T1800Z/")
}

fn build_references(id: &str) -> Value {
    json!([{ "identifier": id, "sent": "2027-01-08T03:00:00-06:00" }])
}

#[tokio::test]
async fn returns_alert_fields_with_utc_times() {
    let fixture = AlertFixture::start().await;
    fixture.publish_alerts(&[build_alert("first", json!({}))]).await;

    let mut alert = fixture.get_first_alert().await;

    alert.as_object_mut().unwrap().remove("area");
    let expected = json!({
        "id": "first",
        "seriesId": "first",
        "event": "Winter Weather Advisory",
        "severity": "moderate",
        "start": "2027-01-08T10:00:00Z",
        "end": "2027-01-08T18:00:00Z",
        "description": "* WHAT...Snow.",
        "instruction": "Drive slowly.",
        "areaDescription": "Central Cook",
    });
    assert_eq!(alert, expected);
}

#[tokio::test]
async fn reads_single_feature() {
    let fixture = AlertFixture::start().await;

    fixture.publish_document("alerts", build_alert("first", json!({})).to_string()).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["first"]);
}

#[tokio::test]
async fn starts_at_effective_without_onset() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({ "onset": null }))]).await;

    assert_eq!(fixture.get_first_alert().await["start"], "2027-01-08T09:00:00Z");
}

#[tokio::test]
async fn ends_at_expires_without_ends() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({ "ends": null }))]).await;

    assert_eq!(fixture.get_first_alert().await["end"], "2027-01-08T15:00:00Z");
}

#[tokio::test]
async fn lists_alert_past_expires_until_ends() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({ "expires": "2027-01-08T11:00:00Z" }))]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["first"]);
}

#[tokio::test]
async fn lists_alert_before_its_onset() {
    let fixture = AlertFixture::start().await;

    fixture.publish_alerts(&[build_alert("first", json!({ "onset": "2027-01-08T16:00:00Z" }))]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["first"]);
}

#[tokio::test]
async fn drops_ended_alert_without_download() {
    let fixture = AlertFixture::start().await;
    let ending_alert = build_alert("ending", json!({ "ends": "2027-01-08T12:05:00Z" }));
    fixture.publish_alerts(&[ending_alert, build_alert("lasting", json!({}))]).await;

    fixture.app.clock.advance_by(TimeDelta::minutes(5));

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["lasting"]);
}

#[tokio::test]
async fn lists_most_severe_first() {
    let fixture = AlertFixture::start().await;
    let severities = ["Minor", "Unknown", "Extreme", "Moderate", "Severe"];

    fixture.publish_alerts(&severities.map(|severity| build_alert(severity, json!({ "severity": severity })))).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["Extreme", "Severe", "Moderate", "Minor", "Unknown"]);
}

#[tokio::test]
async fn ignores_test_message() {
    let fixture = AlertFixture::start().await;
    let test_message = build_alert("test", json!({ "status": "Test", "references": build_references("actual") }));

    fixture.publish_alerts(&[build_alert("actual", json!({})), test_message]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["actual"]);
}

#[tokio::test]
async fn drops_superseded_version() {
    let fixture = AlertFixture::start().await;
    let update = build_alert("second", json!({ "messageType": "Update", "references": build_references("first") }));

    fixture.publish_alerts(&[update, build_alert("first", json!({}))]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["second"]);
}

#[tokio::test]
async fn drops_version_from_its_replaced_at() {
    let fixture = AlertFixture::start().await;
    let replaced_alert = build_alert("replaced", json!({ "replacedAt": "2027-01-08T12:00:00Z" }));
    let current_alert = build_alert("current", json!({ "replacedAt": "2027-01-08T12:01:00Z" }));

    fixture.publish_alerts(&[replaced_alert, current_alert]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["current"]);
}

#[tokio::test]
async fn drops_cancellation_and_cancelled_alert() {
    let fixture = AlertFixture::start().await;
    let cancellation =
        build_alert("second", json!({ "messageType": "Cancel", "references": build_references("first") }));

    fixture.publish_alerts(&[build_alert("first", json!({})), cancellation, build_alert("other", json!({}))]).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["other"]);
}

#[tokio::test]
async fn drops_message_with_terminal_vtec_action() {
    let fixture = AlertFixture::start().await;
    let build_message =
        |action| build_alert(action, json!({ "parameters": { "VTEC": [build_vtec(action, "KLOT.WW.Y.0003")] } }));

    fixture.publish_alerts(&["CAN", "EXP", "UPG", "CON"].map(build_message)).await;

    assert_eq!(fixture.list_alert_ids(DOWNTOWN).await, ["CON"]);
}

#[tokio::test]
async fn takes_series_id_from_continuing_vtec_event() {
    let fixture = AlertFixture::start().await;
    let vtecs = [build_vtec("UPG", "KLOT.WS.A.0001"), build_vtec("NEW", "KLOT.WW.Y.0003")];

    fixture.publish_alerts(&[build_alert("first", json!({ "parameters": { "VTEC": vtecs } }))]).await;

    assert_eq!(fixture.get_first_alert().await["seriesId"], "KLOT.WW.Y.0003");
}

#[tokio::test]
async fn takes_series_id_from_earliest_reference_without_vtec() {
    let fixture = AlertFixture::start().await;
    let parameters = json!({ "expiredReferences": ["sender@example.org,first,2027-01-07T20:00:00-06:00"] });
    let update = build_alert("third", json!({ "references": build_references("second"), "parameters": parameters }));

    fixture.publish_alerts(&[update]).await;

    assert_eq!(fixture.get_first_alert().await["seriesId"], "first");
}

#[tokio::test]
async fn skips_and_counts_unreadable_alert() {
    let fixture = AlertFixture::start().await;
    let unreadable_alert = build_alert("unreadable", json!({ "expires": "soon" }));

    let health = fixture.publish_alerts(&[unreadable_alert, build_alert("first", json!({}))]).await;

    assert_eq!((health.record_count, health.skipped_count), (Some(1), Some(1)));
}
