use ambermile_dev::samples::CHICAGO;
use chrono::TimeDelta;
use serde_json::json;

use crate::support::incident::{build_report_body, offset_north};
use crate::support::user::TestUser;
use crate::support::{TestApp, TestResponse};

/// The report is two hours old, so only its receive time puts it in the quota window.
async fn post_numbered_report(user: &TestUser, number: u32) -> TestResponse {
    let position = offset_north(CHICAGO, f64::from(number) * 1000.0);
    let overrides = json!({ "localId": number.to_string(), "ageSeconds": 7200 });
    user.post("/incidents", build_report_body("pothole", position, overrides)).await
}

/// Posts reports 1 to 10, a minute apart. The first was received 10 minutes ago.
async fn start_with_used_quota() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    for number in 1..=10 {
        assert_eq!(post_numbered_report(&user, number).await.status, 201);
        app.clock.advance_by(TimeDelta::minutes(1));
    }
    (app, user)
}

#[tokio::test]
async fn rejects_eleventh_report_until_the_first_is_an_hour_old() {
    let (_app, user) = start_with_used_quota().await;

    let response = post_numbered_report(&user, 11).await;

    assert_eq!(response.error_code(), "rate_limited");
    assert_eq!(response.headers["retry-after"], "3000");
}

#[tokio::test]
async fn rolling_window_frees_one_report_at_a_time() {
    let (app, user) = start_with_used_quota().await;

    app.clock.advance_by(TimeDelta::minutes(50));

    assert_eq!(post_numbered_report(&user, 11).await.status, 201);
    assert_eq!(post_numbered_report(&user, 12).await.status, 429);
}

#[tokio::test]
async fn counts_deleted_reports() {
    let (app, user) = start_with_used_quota().await;

    assert_eq!(user.delete_incident(app.list_incident_ids().await[0]).await.status, 204);

    assert_eq!(post_numbered_report(&user, 11).await.status, 429);
}

#[tokio::test]
async fn replay_needs_no_quota() {
    let (_app, user) = start_with_used_quota().await;

    assert_eq!(post_numbered_report(&user, 10).await.status, 200);
}

#[tokio::test]
async fn quota_is_per_user() {
    let (app, _) = start_with_used_quota().await;

    assert_eq!(post_numbered_report(&app.create_user().await, 11).await.status, 201);
}
