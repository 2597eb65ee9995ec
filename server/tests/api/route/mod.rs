mod departures;
mod incidents;

use ambermile_server::geometry::Coordinate;
use serde_json::Value;

use crate::support::TestApp;

async fn get_route(app: &TestApp, origin: Coordinate, destination: Coordinate) -> Value {
    let origin_query = format!("originLat={}&originLng={}", origin.lat, origin.lng);
    let destination_query = format!("destinationLat={}&destinationLng={}", destination.lat, destination.lng);
    app.get(&format!("/route?{origin_query}&{destination_query}")).await.json()
}

/// Returns `field_name` of each object in `array`.
fn collect_field(array: &Value, field_name: &str) -> Value {
    array.as_array().unwrap().iter().map(|item| item[field_name].clone()).collect()
}
