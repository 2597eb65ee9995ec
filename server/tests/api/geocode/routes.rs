use serde_json::json;

use crate::support::TestApp;

#[tokio::test]
async fn returns_town_with_region_country_and_position() {
    let app = TestApp::start().await;

    let response = app.get("/geocode?q=Portland,%20ME").await;

    let expected =
        json!({ "name": "Portland", "region": "Maine", "country": "United States", "lat": 43.657, "lng": -70.259 });
    assert_eq!(response.json()["results"], json!([expected]));
}

#[tokio::test]
async fn prefers_towns_near_lat_and_lng() {
    let app = TestApp::start().await;

    let response = app.get("/geocode?q=portland&lat=43.9&lng=-70").await;

    assert_eq!(response.json()["results"][0]["region"], "Maine");
}

#[tokio::test]
async fn rejects_query_of_one_character_after_trimming() {
    let app = TestApp::start().await;

    let response = app.get("/geocode?q=%20c%20").await;

    assert_eq!(response.error_message(), "q has length 1; expected 2 to 100 characters");
}

#[tokio::test]
async fn rejects_query_over_100_characters() {
    let app = TestApp::start().await;

    let response = app.get(&format!("/geocode?q={}", "a".repeat(101))).await;

    assert_eq!(response.error_code(), "invalid_request");
}

#[tokio::test]
async fn rejects_lat_without_lng() {
    let app = TestApp::start().await;

    let response = app.get("/geocode?q=oak&lat=41.9").await;

    assert_eq!(response.error_message(), "lat and lng must be given together");
}

#[tokio::test]
async fn returns_nearest_town() {
    let app = TestApp::start().await;

    let response = app.get("/geocode/nearest?lat=41.52&lng=-88.09").await;

    assert_eq!(response.json()["results"][0]["name"], "Joliet");
}

#[tokio::test]
async fn returns_no_nearest_town_in_mid_ocean() {
    let app = TestApp::start().await;

    let response = app.get("/geocode/nearest?lat=30&lng=-40").await;

    assert_eq!(response.json()["results"], json!([]));
}
