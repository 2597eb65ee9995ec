use chrono::TimeDelta;
use futures::future::join_all;

use super::{EMAIL, count_successes};
use crate::support::TestApp;

/// Requests `code_count` codes, and advances the clock by `interval` after each.
async fn request_codes(app: &TestApp, code_count: usize, interval: TimeDelta) {
    for _ in 0..code_count {
        app.request_code(EMAIL).await;
        app.clock.advance_by(interval);
    }
}

#[tokio::test]
async fn sixth_code_in_an_hour_waits_until_the_first_is_an_hour_old() {
    let app = TestApp::start().await;
    request_codes(&app, 5, TimeDelta::minutes(10)).await;

    let response = app.start_sign_in(EMAIL).await;

    assert_eq!(response.error_code(), "rate_limited");
    assert_eq!(response.headers["retry-after"], "600");
}

#[tokio::test]
async fn hourly_quota_is_a_rolling_window() {
    let app = TestApp::start().await;

    request_codes(&app, 5, TimeDelta::minutes(12)).await;

    assert_eq!(app.start_sign_in(EMAIL).await.status, 204);
}

#[tokio::test]
async fn twenty_first_code_in_a_day_waits_until_the_first_is_a_day_old() {
    let app = TestApp::start().await;
    request_codes(&app, 20, TimeDelta::hours(1)).await;

    let response = app.start_sign_in(EMAIL).await;

    assert_eq!(response.error_code(), "rate_limited");
    assert_eq!(response.headers["retry-after"], "14400");
}

#[tokio::test]
async fn quota_is_per_address() {
    let app = TestApp::start().await;

    request_codes(&app, 5, TimeDelta::zero()).await;

    assert_eq!(app.start_sign_in("omar@example.com").await.status, 204);
}

#[tokio::test]
async fn concurrent_requests_get_five_codes_in_all() {
    let app = TestApp::start().await;

    let responses = join_all((0..20).map(|_| app.start_sign_in(EMAIL))).await;

    assert_eq!(count_successes(&responses), 5);
}

#[tokio::test]
async fn failed_sends_use_no_quota() {
    let app = TestApp::start().await;
    app.mailer.set_failing(true);
    for _ in 0..5 {
        assert_eq!(app.start_sign_in(EMAIL).await.error_code(), "service_unavailable");
    }

    app.mailer.set_failing(false);

    assert_eq!(app.start_sign_in(EMAIL).await.status, 204);
}
