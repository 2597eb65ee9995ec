use ambermile_server::entity::login_code;
use chrono::TimeDelta;
use futures::future::join_all;
use sea_orm::EntityTrait;
use serde_json::Value;

use super::{EMAIL, WRONG_CODE, count_successes};
use crate::support::TestApp;

async fn send_wrong_codes(app: &TestApp, attempt_count: usize) {
    join_all((0..attempt_count).map(|_| app.verify_code(EMAIL, WRONG_CODE))).await;
}

#[tokio::test]
async fn sends_a_six_digit_code() {
    let app = TestApp::start().await;

    let code = app.request_code(EMAIL).await;

    assert!(code.len() == 6 && code.bytes().all(|byte| byte.is_ascii_digit()), "{code}");
}

#[tokio::test]
async fn rejects_a_malformed_address() {
    let app = TestApp::start().await;

    assert_eq!(app.start_sign_in("maya@example").await.error_code(), "invalid_request");
}

#[tokio::test]
async fn answers_the_same_for_known_and_unknown_addresses() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let known = app.start_sign_in(&user.email).await;
    let unknown = app.start_sign_in(EMAIL).await;

    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[tokio::test]
async fn first_sign_in_creates_a_profile_without_a_name() {
    let app = TestApp::start().await;

    let session = app.sign_in(EMAIL).await;

    assert_eq!(session["profile"].get("displayName"), Some(&Value::Null));
}

#[tokio::test]
async fn compares_addresses_case_insensitively() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    let session = app.sign_in(&user.email.to_uppercase()).await;

    assert_eq!(session["profile"]["id"], user.id.to_string());
}

#[tokio::test]
async fn accepts_a_code_pasted_with_spaces() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let response = app.verify_code(EMAIL, &format!(" {} {}\n", &code[..3], &code[3..])).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn rejects_a_wrong_code() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;

    assert_eq!(app.verify_code(EMAIL, WRONG_CODE).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn rejects_the_code_of_another_address() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    assert_eq!(app.verify_code("omar@example.com", &code).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn concurrent_uses_of_a_code_sign_in_once() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let responses = join_all((0..4).map(|_| app.verify_code(EMAIL, &code))).await;

    assert_eq!(count_successes(&responses), 1);
}

#[tokio::test]
async fn accepts_a_code_just_under_10_minutes_old() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    app.clock.advance_by(TimeDelta::seconds(599));

    assert_eq!(app.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn rejects_a_code_after_10_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    app.clock.advance_by(TimeDelta::minutes(10));

    assert_eq!(app.verify_code(EMAIL, &code).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn accepts_a_code_at_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    send_wrong_codes(&app, 4).await;

    assert_eq!(app.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn rejects_a_code_at_the_sixth_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    send_wrong_codes(&app, 5).await;

    assert_eq!(app.verify_code(EMAIL, &code).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn concurrent_guesses_get_five_attempts_in_all() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;

    send_wrong_codes(&app, 20).await;

    let row = login_code::Entity::find().one(&app.state.database).await.unwrap().unwrap();
    assert_eq!(row.attempt_count, 5);
}

#[tokio::test]
async fn earlier_code_stays_valid_after_a_resend() {
    let app = TestApp::start().await;
    let earlier_code = app.request_code(EMAIL).await;

    app.request_code(EMAIL).await;

    assert_eq!(app.verify_code(EMAIL, &earlier_code).await.status, 200);
}

#[tokio::test]
async fn sign_in_invalidates_the_other_codes_of_the_address() {
    let app = TestApp::start().await;
    let earlier_code = app.request_code(EMAIL).await;

    app.sign_in(EMAIL).await;

    assert_eq!(app.verify_code(EMAIL, &earlier_code).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn accepts_a_code_on_another_instance() {
    let app = TestApp::start().await;
    let peer = app.build_peer().start().await;

    let code = app.request_code(EMAIL).await;

    assert_eq!(peer.verify_code(EMAIL, &code).await.status, 200);
}

#[tokio::test]
async fn stored_code_cannot_be_checked_without_the_session_secret() {
    let app = TestApp::start().await;
    let peer = app.build_peer().with_config(|config| config.session_secret.push('x')).start().await;

    let code = app.request_code(EMAIL).await;

    assert_eq!(peer.verify_code(EMAIL, &code).await.error_code(), "invalid_code");
}
