use reqwest::Method;
use serde_json::json;

use crate::support::{TestApp, send_request};

#[tokio::test]
async fn unknown_path_is_not_found() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/unknown").await.error_code(), "not_found");
}

#[tokio::test]
async fn unsupported_method_is_not_allowed() {
    let app = TestApp::start().await;

    let response = send_request(app.build_request(Method::DELETE, "/weather")).await;

    assert_eq!(response.error_code(), "method_not_allowed");
}

#[tokio::test]
async fn out_of_range_parameter_is_named_with_its_limit() {
    let app = TestApp::start().await;

    let response = app.get("/weather?lat=91&lng=0").await;

    assert_eq!(response.status, 422);
    assert!(response.error_message().contains("lat: latitude must be between -90 and 90"));
}

#[tokio::test]
async fn missing_body_field_is_named() {
    let app = TestApp::start().await;

    let response = app.post("/auth/start", json!({})).await;

    assert_eq!(response.error_code(), "invalid_request");
    assert!(response.error_message().contains("email"));
}

#[tokio::test]
async fn body_over_16_kib_is_too_large() {
    let app = TestApp::start().await;

    let response = app.post("/auth/start", json!({ "email": "a".repeat(16 * 1024) })).await;

    assert_eq!(response.error_code(), "payload_too_large");
}
