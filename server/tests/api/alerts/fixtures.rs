use ambermile_server::feeds::schema::FeedHealth;
use serde_json::{Value, json};

use crate::support::feed_server::{FeedServer, build_feed_toml};
use crate::support::{TestApp, TestAppBuilder, TestResponse};

/// In Cook County, in zone ILZ104 and in the polygon of `build_box(-87.7, -87.6)`.
pub const DOWNTOWN: &str = "lat=41.88&lng=-87.65";
/// In Cook County and in zone ILZ104.
pub const WEST_SIDE: &str = "lat=41.88&lng=-87.75";
/// In Cook County only.
pub const SOUTH_SUBURBS: &str = "lat=41.55&lng=-87.65";

/// An app with the feeds `alerts` and `zones`.
pub struct AlertFixture {
    pub app: TestApp,
    pub server: FeedServer,
    pub feeds_toml: String,
}

impl AlertFixture {
    pub async fn start() -> Self {
        Self::start_with(TestApp::builder(), &[("alerts", "nws-alerts"), ("zones", "nws-zones")]).await
    }

    pub async fn start_with(builder: TestAppBuilder, ids_and_formats: &[(&str, &str)]) -> Self {
        let server = FeedServer::start().await;
        let feeds_toml: String = ids_and_formats
            .iter()
            .map(|(id, format)| build_feed_toml(id, format, &server.build_url(&format!("/{id}"))))
            .collect();
        Self { app: builder.with_feeds(&feeds_toml).start().await, server, feeds_toml }
    }

    pub async fn publish_document(&self, feed_id: &str, document: impl Into<bytes::Bytes>) -> FeedHealth {
        self.server.set_document(&format!("/{feed_id}"), document);
        self.app.refresh_feed(feed_id).await
    }

    pub async fn publish_alerts(&self, features: &[Value]) -> FeedHealth {
        self.publish_document("alerts", build_collection(features)).await
    }

    pub async fn publish_zones(&self, features: &[Value]) -> FeedHealth {
        self.publish_document("zones", build_collection(features)).await
    }

    pub async fn get_alerts(&self, coordinate_query: &str) -> TestResponse {
        self.app.get(&format!("/alerts?{coordinate_query}")).await
    }

    pub async fn get_first_alert(&self) -> Value {
        self.get_alerts(DOWNTOWN).await.json()["alerts"].get(0).unwrap().clone()
    }

    pub async fn list_alert_ids(&self, coordinate_query: &str) -> Vec<String> {
        let body = self.get_alerts(coordinate_query).await.json();
        body["alerts"].as_array().unwrap().iter().map(|alert| alert["id"].as_str().unwrap().to_owned()).collect()
    }
}

pub fn build_collection(features: &[Value]) -> String {
    json!({ "type": "FeatureCollection", "features": features }).to_string()
}

/// Returns an alert for zone ILZ104 in Cook County that is in effect at the test clock's start, 12:00 UTC.
pub fn build_alert(id: &str, property_overrides: Value) -> Value {
    let mut properties = json!({
        "id": id,
        "status": "Actual",
        "messageType": "Alert",
        "event": "Winter Weather Advisory",
        "severity": "Moderate",
        "effective": "2027-01-08T03:00:00-06:00",
        "onset": "2027-01-08T04:00:00-06:00",
        "expires": "2027-01-08T09:00:00-06:00",
        "ends": "2027-01-08T12:00:00-06:00",
        "description": "* WHAT...Snow.",
        "instruction": "Drive slowly.",
        "areaDesc": "Central Cook",
        "geocode": { "UGC": ["ILZ104"], "SAME": ["017031"] },
    });
    properties.as_object_mut().unwrap().extend(property_overrides.as_object().unwrap().clone());
    json!({ "type": "Feature", "geometry": null, "properties": properties })
}

pub fn build_zone(code: &str, geometry: Value) -> Value {
    json!({ "type": "Feature", "geometry": geometry, "properties": { "id": code } })
}

pub fn build_central_zone() -> Value {
    build_zone("ILZ104", build_box(-87.8, -87.6))
}

/// Returns a Polygon from latitude 41.8 to 42.
pub fn build_box(west: f64, east: f64) -> Value {
    json!({ "type": "Polygon", "coordinates": [[[west, 41.8], [east, 41.8], [east, 42.0], [west, 42.0], [west, 41.8]]] })
}
