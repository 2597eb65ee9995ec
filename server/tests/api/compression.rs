use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::schema::IncidentType;
use reqwest::Client;
use reqwest::header::{ACCEPT_ENCODING, CONTENT_ENCODING, HeaderValue};

use crate::support::TestApp;
use crate::support::incident::{WORLD_BBOX, build_provider_records};

async fn get_list_encoding(incident_count: u32) -> Option<HeaderValue> {
    let app = TestApp::start().await;
    app.publish_provider_records(build_provider_records(IncidentType::Closure, CHICAGO, incident_count)).await;
    let client = Client::builder().no_proxy().no_gzip().tls_certs_only([]).build().unwrap();
    let request = client.get(format!("{}/incidents?bbox={WORLD_BBOX}", app.base_url)).header(ACCEPT_ENCODING, "gzip");
    request.send().await.unwrap().headers().get(CONTENT_ENCODING).cloned()
}

#[tokio::test]
async fn compresses_body_over_1_kib() {
    assert_eq!(get_list_encoding(20).await.unwrap(), "gzip");
}

#[tokio::test]
async fn sends_small_body_uncompressed() {
    assert_eq!(get_list_encoding(1).await, None);
}
