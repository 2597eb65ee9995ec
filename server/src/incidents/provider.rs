//! Stores a road agency's snapshot as provider incidents.

use serde::Serialize;

use super::schedule::Schedule;
use super::schema::IncidentType;
use crate::geometry::Coordinate;
use crate::state::AppState;

/// One incident as a feed parser produces it.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct ProviderRecord {
    /// Identifies the record within its feed.
    pub provider_ref: String,
    pub incident_type: IncidentType,
    /// The position of the marker.
    pub position: Coordinate,
    /// The simplified extent along the road; empty for a point.
    pub line: Vec<Coordinate>,
    /// Plain text without control characters.
    pub description: Option<String>,
    pub schedule: Schedule,
}

/// Every record that a feed currently publishes.
pub struct ProviderSnapshot<'a> {
    pub feed_id: &'a str,
    pub attribution: &'a str,
    pub records: Vec<ProviderRecord>,
}

pub async fn apply_provider_snapshot(_state: &AppState, _snapshot: ProviderSnapshot<'_>) -> anyhow::Result<()> {
    Ok(())
}
