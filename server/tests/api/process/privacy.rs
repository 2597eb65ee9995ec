use ambermile_server::geometry::Coordinate;
use reqwest::Method;
use serde_json::json;
use tempfile::TempDir;

use super::{fetch_metrics, start_peer_app};
use crate::live::client::LiveClient;
use crate::support::incident::build_report_body;
use crate::support::process::{ServerProcess, build_server_command};
use crate::support::send_request;

const SENTINEL_POSITION: Coordinate = Coordinate { lat: 41.73219, lng: -87.91237 };
const SENTINEL_BBOX: &str = "-87.91237,41.73219,-87,42";
const SENTINEL_PATHS: [&str; 9] = [
    "/incidents?bbox=-87.91237,41.73219,-87,42",
    "/roadConditions?bbox=-87.91237,41.73219,-87,42&zoom=9",
    "/weather?lat=41.73219&lng=-87.91237",
    "/weather?lat=41.73219&lng=-187.91237",
    "/alerts?lat=41.73219&lng=-87.91237",
    "/geocode?q=sentinel&lat=41.73219&lng=-87.91237",
    "/route?originLat=41.73219&originLng=-87.91237&destinationLat=42&destinationLng=-87",
    "/radar/tiles/sentinel/10/262/380",
    "/sentinel/41.73219",
];

#[tokio::test]
async fn log_and_metrics_hold_no_user_data() {
    let app = start_peer_app().await;
    let token = app.create_user().await.token;
    let data_directory = TempDir::new().unwrap();
    let mut command = build_server_command(&app.database.options, &data_directory);
    let server = ServerProcess::start(command.env("LOG_LEVEL", "trace").env("METRICS_ADDRESS", "127.0.0.1:0")).await;

    for path in SENTINEL_PATHS {
        server.get(path).await;
    }
    let report_body = build_report_body("accident", SENTINEL_POSITION, json!({ "note": "sentinel" }));
    for (path, body) in [("/incidents", report_body), ("/auth/start", json!({ "email": "sentinel@example.com" }))] {
        send_request(server.build_request(Method::POST, path).bearer_auth(&token).json(&body)).await;
    }
    let mut client = LiveClient::connect(&server.base_url).await.unwrap();
    client.send_command(json!({ "type": "authenticate", "token": token })).await;
    client.subscribe_to_viewport(SENTINEL_BBOX).await;

    let output = fetch_metrics(&server).await + &server.read_log();
    assert!(server.read_log().contains(r#"route="/weather""#), "{output}");
    for sentinel in ["41.73219", "87.91237", "sentinel", &token] {
        assert!(!output.contains(sentinel), "{sentinel} is in: {output}");
    }
}
