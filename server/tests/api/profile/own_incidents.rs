use ambermile_dev::samples::CHICAGO;
use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::TestApp;

fn list_field(page: &Value, field: &str) -> Vec<Value> {
    page["incidents"].as_array().unwrap().iter().map(|incident| incident[field].clone()).collect()
}

#[tokio::test]
async fn profile_totals_count_reports_and_votes() {
    let app = TestApp::start().await;
    let (user, reporter) = (app.create_user().await, app.create_user().await);
    user.create_incident("other", CHICAGO).await;
    for (report_type, kind) in [("accident", "confirm"), ("pothole", "confirm"), ("debris", "dismiss")] {
        user.cast_vote(reporter.create_incident(report_type, CHICAGO).await.id, kind).await;
    }

    let profile = user.get("/me").await.json();

    let totals = ["reportCount", "voteCount", "confirmCount", "dismissCount"].map(|field| profile[field].clone());
    assert_eq!(totals, [1, 3, 2, 1]);
}

#[tokio::test]
async fn lists_active_and_past_reports_newest_first() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_incident("accident", CHICAGO).await;
    app.clock.advance_by(TimeDelta::hours(2));
    user.create_incident("accident", CHICAGO).await;

    let page = user.get("/me/incidents").await.json();

    assert_eq!(list_field(&page, "status"), ["active", "expired"]);
}

#[tokio::test]
async fn omits_deleted_reports_and_those_of_other_users() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.delete_incident(user.create_incident("accident", CHICAGO).await.id).await;
    app.create_user().await.create_incident("pothole", CHICAGO).await;

    assert_eq!(user.get("/me/incidents").await.json(), json!({ "incidents": [], "nextCursor": null }));
}

#[tokio::test]
async fn cursor_leads_to_the_remaining_reports() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut expected_ids = Vec::new();
    for _ in 0..22 {
        expected_ids.insert(0, json!(user.create_incident("accident", CHICAGO).await.id));
        app.clock.advance_by(TimeDelta::hours(2));
    }

    let first_page = user.get("/me/incidents").await.json();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = user.get(&format!("/me/incidents?cursor={cursor}")).await.json();

    assert_eq!([list_field(&first_page, "id"), list_field(&last_page, "id")].concat(), expected_ids);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[tokio::test]
async fn rejects_a_malformed_cursor() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(user.get("/me/incidents?cursor=page2").await.error_code(), "invalid_request");
}
