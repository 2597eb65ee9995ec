use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::provider::{ProviderRecord, ProviderSnapshot, apply_provider_snapshot};
use ambermile_server::incidents::schedule::Schedule;
use ambermile_server::incidents::schema::{Incident, IncidentList, IncidentType};
use ambermile_server::incidents::set_feed_updated_at;
use geo::{Destination, Haversine};
use serde_json::{Value, json};
use uuid::Uuid;

use super::user::TestUser;
use super::{TestApp, TestResponse};

pub const WORLD_BBOX: &str = "-180,-90,180,90";
pub const PROVIDER_FEED_ID: &str = "test-provider";
pub const PROVIDER_ATTRIBUTION: &str = "Test DOT";

pub fn offset_north(origin: Coordinate, distance_m: f64) -> Coordinate {
    Haversine.destination(geo::Point::from(origin), 0.0, distance_m).into()
}

/// Returns a valid body for `POST /incidents`, with the fields of `overrides` replaced.
pub fn build_report_body(report_type: &str, position: Coordinate, overrides: Value) -> Value {
    let Coordinate { lat, lng } = position;
    let mut body = json!({ "localId": Uuid::new_v4(), "type": report_type, "lat": lat, "lng": lng, "deviceLat": lat, "deviceLng": lng });
    for (name, value) in overrides.as_object().unwrap() {
        body[name] = value.clone();
    }
    body
}

/// Returns a record that is always in effect.
pub fn build_provider_record(provider_ref: &str, incident_type: IncidentType, position: Coordinate) -> ProviderRecord {
    ProviderRecord {
        provider_ref: provider_ref.to_owned(),
        incident_type,
        position,
        line: Vec::new(),
        description: None,
        schedule: Schedule::from_interval(None, None),
    }
}

/// Returns `count` records, 10 m apart, from `origin` northwards.
pub fn build_provider_records(incident_type: IncidentType, origin: Coordinate, count: u32) -> Vec<ProviderRecord> {
    let positions = (0..count).map(|index| offset_north(origin, f64::from(index) * 10.0));
    positions
        .map(|position| build_provider_record(&format!("{incident_type:?} {position:?}"), incident_type, position))
        .collect()
}

impl TestApp {
    /// Applies `records` as a good download of the test feed.
    pub async fn publish_provider_records(&self, records: Vec<ProviderRecord>) {
        let snapshot = ProviderSnapshot { feed_id: PROVIDER_FEED_ID, attribution: PROVIDER_ATTRIBUTION, records };
        apply_provider_snapshot(&self.state, snapshot).await.unwrap();
        set_feed_updated_at(&self.state, PROVIDER_FEED_ID, Some(self.state.clock.now()));
    }

    pub async fn list_incidents(&self, bbox: &str) -> IncidentList {
        self.get(&format!("/incidents?bbox={bbox}")).await.parse_body()
    }

    /// Returns the ids on the whole map.
    pub async fn list_incident_ids(&self) -> Vec<Uuid> {
        self.list_incidents(WORLD_BBOX).await.incidents.iter().map(|incident| incident.id).collect()
    }

    pub async fn get_incident(&self, id: Uuid) -> Incident {
        self.get(&format!("/incidents/{id}")).await.parse_body()
    }

    /// Votes as `voter_count` new users, and returns the incident after the last vote.
    pub async fn cast_votes(&self, id: Uuid, kind: &str, voter_count: usize) -> Incident {
        for _ in 0..voter_count {
            self.create_user().await.cast_vote(id, kind).await;
        }
        self.get_incident(id).await
    }
}

impl TestUser {
    pub async fn post_report(&self, report_type: &str, position: Coordinate) -> TestResponse {
        self.post("/incidents", build_report_body(report_type, position, json!({}))).await
    }

    pub async fn create_incident(&self, report_type: &str, position: Coordinate) -> Incident {
        self.post_report(report_type, position).await.parse_body()
    }

    pub async fn patch_incident(&self, id: Uuid, body: Value) -> TestResponse {
        self.patch(&format!("/incidents/{id}"), body).await
    }

    pub async fn delete_incident(&self, id: Uuid) -> TestResponse {
        self.delete(&format!("/incidents/{id}")).await
    }

    pub async fn post_vote(&self, id: Uuid, kind: &str) -> TestResponse {
        self.post(&format!("/incidents/{id}/vote"), json!({ "kind": kind })).await
    }

    pub async fn cast_vote(&self, id: Uuid, kind: &str) -> Incident {
        self.post_vote(id, kind).await.parse_body()
    }
}
