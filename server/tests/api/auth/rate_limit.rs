use std::num::NonZeroU32;

use chrono::TimeDelta;
use futures::{StreamExt, stream};
use reqwest::Method;
use serde_json::json;

use super::count_successes;
use crate::support::{TestApp, TestResponse, send_request};

const CLIENT_IP: &str = "192.0.2.1";

async fn start_app_with_lowest_limit() -> TestApp {
    TestApp::builder().with_config(|config| config.ip_rate_limit_per_second = NonZeroU32::MIN).start().await
}

/// Sends a request as a proxy on loopback would for `client_ip`.
async fn send_forwarded_request(app: &TestApp, client_ip: &str) -> TestResponse {
    send_request(app.build_request(Method::GET, "/auth/providers").header("x-forwarded-for", client_ip)).await
}

/// Returns the first refused response.
async fn exceed_limit(app: &TestApp, client_ip: &str) -> TestResponse {
    for _ in 0..100 {
        let response = send_forwarded_request(app, client_ip).await;
        if !response.status.is_success() {
            return response;
        }
    }
    panic!("no request from {client_ip} was refused");
}

#[tokio::test]
async fn refuses_requests_over_the_limit() {
    let app = start_app_with_lowest_limit().await;

    let response = exceed_limit(&app, CLIENT_IP).await;

    assert_eq!(response.error_code(), "rate_limited");
    assert_eq!(response.headers["retry-after"], "1");
}

#[tokio::test]
async fn limits_each_client_of_a_trusted_proxy_separately() {
    let app = start_app_with_lowest_limit().await;

    exceed_limit(&app, CLIENT_IP).await;

    assert_eq!(send_forwarded_request(&app, "192.0.2.2").await.status, 200);
}

#[tokio::test]
async fn default_limit_admits_the_tiles_of_a_radar_loop() {
    let app = TestApp::start().await;
    let tile_count = 7 * 40;

    let requests = stream::iter(0..tile_count).map(|_| send_forwarded_request(&app, CLIENT_IP));
    let responses: Vec<_> = requests.buffer_unordered(8).collect().await;

    assert_eq!(count_successes(&responses), tile_count);
}

async fn start_forwarded_sign_in(app: &TestApp, client_ip: &str, email: &str) -> TestResponse {
    let request = app.build_request(Method::POST, "/auth/start").header("x-forwarded-for", client_ip);
    send_request(request.json(&json!({ "email": email }))).await
}

/// Starts an instance on which `CLIENT_IP` has requested its one code of the hour.
async fn start_app_with_used_sign_in_limit() -> TestApp {
    let app = TestApp::builder().with_config(|config| config.ip_sign_in_limit_per_hour = NonZeroU32::MIN).start().await;
    assert_eq!(start_forwarded_sign_in(&app, CLIENT_IP, "first@example.com").await.status, 204);
    app
}

#[tokio::test]
async fn sign_in_limit_stops_mail_to_further_recipients() {
    let app = start_app_with_used_sign_in_limit().await;

    let response = start_forwarded_sign_in(&app, CLIENT_IP, "second@example.com").await;

    assert_eq!(response.error_code(), "rate_limited");
    assert_eq!(response.headers["retry-after"], "3600");
    assert_eq!(app.mailer.find_latest_code("second@example.com"), None);
}

#[tokio::test]
async fn sign_in_limit_applies_to_each_client_separately() {
    let app = start_app_with_used_sign_in_limit().await;

    assert_eq!(start_forwarded_sign_in(&app, "192.0.2.2", "second@example.com").await.status, 204);
}

#[tokio::test]
async fn sign_in_limit_applies_to_no_other_route() {
    let app = start_app_with_used_sign_in_limit().await;

    assert_eq!(send_forwarded_request(&app, CLIENT_IP).await.status, 200);
}

#[tokio::test]
async fn sign_in_limit_resets_after_an_hour() {
    let app = start_app_with_used_sign_in_limit().await;

    app.clock.advance_by(TimeDelta::hours(1));

    assert_eq!(start_forwarded_sign_in(&app, CLIENT_IP, "second@example.com").await.status, 204);
}
