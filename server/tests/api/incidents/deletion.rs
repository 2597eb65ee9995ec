use chrono::TimeDelta;
use serde_json::json;

use super::start_with_report;

#[tokio::test]
async fn deleted_report_leaves_the_map() {
    let (app, reporter, report) = start_with_report("accident").await;

    reporter.delete_incident(report.id).await;

    assert!(app.list_incident_ids().await.is_empty());
}

#[tokio::test]
async fn deleted_report_is_not_found_on_every_route() {
    let (app, reporter, report) = start_with_report("accident").await;

    reporter.delete_incident(report.id).await;

    assert_eq!(app.get(&format!("/incidents/{}", report.id)).await.error_code(), "not_found");
    assert_eq!(reporter.patch_incident(report.id, json!({})).await.error_code(), "not_found");
    assert_eq!(reporter.delete_incident(report.id).await.error_code(), "not_found");
    assert_eq!(app.create_user().await.post_vote(report.id, "confirm").await.error_code(), "not_found");
}

#[tokio::test]
async fn reporter_can_delete_at_any_time() {
    let (app, reporter, report) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::days(30));

    assert_eq!(reporter.delete_incident(report.id).await.status, 204);
}

#[tokio::test]
async fn rejects_deletion_by_another_user() {
    let (app, _, report) = start_with_report("accident").await;

    assert_eq!(app.create_user().await.delete_incident(report.id).await.error_code(), "not_reporter");
}
