use ambermile_dev::samples::CHICAGO;
use futures::future::join_all;
use serde_json::json;

use crate::auth::count_successes;
use crate::support::incident::WORLD_BBOX;
use crate::support::user::TestUser;
use crate::support::{TestApp, TestResponse};

pub async fn set_display_name(user: &TestUser, display_name: &str) -> TestResponse {
    user.put("/me/displayName", json!({ "displayName": display_name })).await
}

#[tokio::test]
async fn stores_the_trimmed_name() {
    let app = TestApp::start().await;
    let user = app.create_unnamed_user().await;

    set_display_name(&user, " Night Owl ").await;

    assert_eq!(user.get("/me").await.json()["displayName"], "Night Owl");
}

#[tokio::test]
async fn names_the_length_limits() {
    let app = TestApp::start().await;
    let user = app.create_unnamed_user().await;

    let response = set_display_name(&user, "Al").await;

    assert_eq!(response.error_code(), "invalid_request");
    assert_eq!(response.error_message(), "displayName has 2 characters; it must have 3 to 24");
}

#[tokio::test]
async fn rejects_a_name_that_differs_only_in_case_and_width() {
    let app = TestApp::start().await;
    set_display_name(&app.create_user().await, "Maya").await;

    let response = set_display_name(&app.create_user().await, "ＭＡＹＡ").await;

    assert_eq!(response.error_code(), "display_name_taken");
}

#[tokio::test]
async fn owner_can_change_the_case_of_their_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    set_display_name(&user, "maya").await;

    assert_eq!(set_display_name(&user, "Maya").await.json()["displayName"], "Maya");
}

#[tokio::test]
async fn one_of_concurrent_claims_gets_the_name() {
    let app = TestApp::start().await;
    let users = join_all((0..8).map(|_| app.create_unnamed_user())).await;

    let responses = join_all(users.iter().map(|user| set_display_name(user, "Maya"))).await;

    assert_eq!(count_successes(&responses), 1);
}

#[tokio::test]
async fn new_name_shows_on_earlier_reports() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_incident("pothole", CHICAGO).await;

    set_display_name(&user, " Night Owl ").await;

    assert_eq!(app.list_incidents(WORLD_BBOX).await.incidents[0].reporter_name.as_deref(), Some("Night Owl"));
}
