use std::num::NonZeroU32;

use futures::{StreamExt, stream};
use reqwest::Method;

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
