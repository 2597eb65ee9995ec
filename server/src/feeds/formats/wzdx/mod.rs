//! WZDx 3.x and 4.x, and their successor CWZ. The layout is recognised by structure, because CWZ restarts at 1.0.

#[cfg(test)]
mod tests;

use chrono::{DateTime, Utc};
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use super::road::geometry::GeoJsonGeometry;
use super::road::text::convert_to_plain_text;
use super::road::time::{create_period, read_bound};
use super::road::{RecordResult, RoadSnapshot, SkipReason, parse_json_record, read_json_id};
use super::{decode_text, parse_json_document};
use crate::feeds::FeedResult;
use crate::incidents::provider::ProviderRecord;
use crate::incidents::schedule::{Schedule, ScheduleTimeZone};
use crate::incidents::schema::IncidentType;

#[derive(Deserialize)]
struct FeatureCollection<'a> {
    #[serde(borrow)]
    features: Vec<&'a RawValue>,
    feed_info: Option<Value>,
    /// The name of `feed_info` before 4.1.
    road_event_feed_info: Option<Value>,
}

#[derive(Deserialize)]
struct Feature<'a> {
    id: Option<Value>,
    #[serde(borrow)]
    geometry: Option<GeoJsonGeometry<'a>>,
    properties: Option<Properties>,
}

#[derive(Deserialize)]
struct Properties {
    core_details: Option<CoreDetails>,
    /// Before 4.0, the core details are directly in `properties`.
    #[serde(flatten)]
    flat_details: CoreDetails,
    /// The id in 3.0.
    road_event_id: Option<Value>,
    start_date: Option<String>,
    end_date: Option<String>,
    event_status: Option<String>,
    vehicle_impact: Option<String>,
}

#[derive(Deserialize)]
struct CoreDetails {
    event_type: Option<String>,
    description: Option<String>,
    road_names: Option<Vec<String>>,
    /// The only name in 3.0.
    road_name: Option<String>,
    direction: Option<String>,
}

pub fn parse_wzdx(bytes: &[u8]) -> FeedResult<RoadSnapshot> {
    let text = decode_text(bytes)?;
    let collection: FeatureCollection = parse_json_document(&text)?;
    let feed_info = collection.feed_info.or(collection.road_event_feed_info).unwrap_or_default();

    let mut snapshot: RoadSnapshot =
        collection.features.into_iter().map(|feature| convert_feature(parse_json_record(feature)?)).collect();
    snapshot.published_at = read_time("update_date", feed_info["update_date"].as_str()).unwrap_or_default();
    Ok(snapshot)
}

fn convert_feature(feature: Feature) -> RecordResult<ProviderRecord> {
    let properties = feature.properties.ok_or_else(|| SkipReason::missing("properties"))?;
    let details = properties.core_details.unwrap_or(properties.flat_details);
    let event_type = details.event_type.as_deref().ok_or_else(|| SkipReason::missing("event_type"))?;
    let provider_ref = read_json_id(feature.id.or(properties.road_event_id))?;
    let location = feature.geometry.ok_or_else(|| SkipReason::missing("geometry"))?.read_location()?;
    let period = create_period(
        read_time("start_date", properties.start_date.as_deref())?,
        read_time("end_date", properties.end_date.as_deref())?,
    )?;

    // Agencies leave `planned`, `pending` and `active` out of date, so those defer to the times.
    if matches!(properties.event_status.as_deref(), Some("cancelled" | "completed")) {
        return Err(SkipReason::Excluded("event_status is cancelled or completed"));
    }
    let (incident_type, label) = match (event_type, properties.vehicle_impact.as_deref()) {
        ("detour", _) => return Err(SkipReason::Excluded("event_type is detour")),
        (_, Some("all-lanes-closed")) => (IncidentType::Closure, "All lanes closed"),
        ("work-zone", _) => (IncidentType::Construction, "Road work"),
        _ => (IncidentType::Other, "Travel advisory"),
    };
    let description = details.description.as_deref().and_then(convert_to_plain_text);
    Ok(ProviderRecord {
        provider_ref,
        incident_type,
        position: location.position,
        line: location.line,
        description: description.or_else(|| generate_description(label, &details)),
        schedule: Schedule { periods: vec![period] },
    })
}

/// The standard requires UTC, so that is the zone of a time without an offset.
fn read_time(field: &str, text: Option<&str>) -> RecordResult<Option<DateTime<Utc>>> {
    read_bound(field, text, Some(ScheduleTimeZone::default()))
}

/// Returns text such as "Road work on I-15 northbound".
fn generate_description(label: &str, details: &CoreDetails) -> Option<String> {
    let road_name =
        details.road_names.iter().flatten().chain(&details.road_name).find(|name| !name.trim().is_empty())?;
    let direction = details.direction.as_deref().filter(|direction| direction.ends_with("bound"));
    convert_to_plain_text(&format!("{label} on {road_name} {}", direction.unwrap_or_default()))
}
