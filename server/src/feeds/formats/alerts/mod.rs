//! The National Weather Service's alerts in GeoJSON.

pub(super) mod features;
mod vtec;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Deserialize;
use serde_with::{DefaultOnError, DefaultOnNull, serde_as};

use self::features::parse_features;
use self::vtec::{Vtec, parse_vtec};
use super::SkipCounts;
use crate::alerts::schema::AlertSeverity;
use crate::alerts::{AlertMessage, MessageKind};
use crate::coverage::geojson::Boundary;
use crate::feeds::FeedResult;

#[serde_as]
#[derive(Deserialize)]
struct Feature {
    /// An alert with an unreadable polygon is still shown, over its zones.
    #[serde_as(as = "DefaultOnError")]
    #[serde(default)]
    geometry: Option<Boundary>,
    properties: Properties,
}

#[serde_as]
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Properties {
    id: String,
    status: String,
    message_type: String,
    event: String,
    severity: Option<String>,
    effective: DateTime<Utc>,
    onset: Option<DateTime<Utc>>,
    expires: DateTime<Utc>,
    ends: Option<DateTime<Utc>>,
    replaced_at: Option<DateTime<Utc>>,
    description: Option<String>,
    instruction: Option<String>,
    area_desc: Option<String>,
    #[serde_as(as = "DefaultOnNull")]
    #[serde(default)]
    references: Vec<Reference>,
    #[serde_as(as = "DefaultOnNull")]
    #[serde(default)]
    geocode: AreaCodes,
    #[serde_as(as = "DefaultOnNull")]
    #[serde(default)]
    parameters: Parameters,
}

#[derive(Clone, Deserialize)]
struct Reference {
    identifier: String,
    sent: Option<DateTime<Utc>>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "UPPERCASE")]
struct AreaCodes {
    ugc: Vec<String>,
    /// A subdivision digit, then the county's FIPS code.
    same: Vec<String>,
}

#[derive(Default, Deserialize)]
#[serde(default, rename_all = "camelCase")]
struct Parameters {
    #[serde(rename = "VTEC")]
    vtec: Vec<String>,
    /// Space-separated `sender,identifier,sent` triples.
    expired_references: Vec<String>,
}

/// Returns every readable message, tests and cancellations included.
pub fn parse_alerts(bytes: &[u8]) -> FeedResult<(Vec<AlertMessage>, SkipCounts)> {
    let (features, skip_counts) = parse_features(bytes)?;
    Ok((features.into_iter().map(build_message).collect(), skip_counts))
}

fn build_message(Feature { geometry, properties }: Feature) -> AlertMessage {
    let vtecs: Vec<Vtec> = properties.parameters.vtec.iter().filter_map(|text| parse_vtec(text)).collect();
    AlertMessage {
        series_id: derive_series_id(&properties, &vtecs),
        kind: classify_message(&properties, &vtecs),
        id: properties.id,
        referenced_ids: properties.references.into_iter().map(|reference| reference.identifier).collect(),
        replaced_at: properties.replaced_at,
        event: properties.event,
        severity: parse_severity(properties.severity.as_deref().unwrap_or_default()),
        start: properties.onset.unwrap_or(properties.effective),
        end: properties.ends.unwrap_or(properties.expires),
        description: properties.description.unwrap_or_default(),
        instruction: properties.instruction.filter(|instruction| !instruction.trim().is_empty()),
        area_description: properties.area_desc.unwrap_or_default(),
        polygon: geometry.map(|boundary| boundary.0),
        zone_codes: properties.geocode.ugc,
        county_codes: properties.geocode.same.iter().filter_map(|code| code.get(1..)).map(str::to_owned).collect(),
    }
}

fn classify_message(properties: &Properties, vtecs: &[Vtec]) -> MessageKind {
    // Some cancellations have the type Update. An upgrade ends one event and starts another, so it stays an alert.
    let ends_every_event = !vtecs.is_empty() && vtecs.iter().all(|vtec| vtec.is_terminal);
    if !properties.status.eq_ignore_ascii_case("Actual") {
        MessageKind::Test
    } else if properties.message_type.eq_ignore_ascii_case("Cancel") || ends_every_event {
        MessageKind::Cancellation
    } else {
        MessageKind::Alert
    }
}

/// Returns the VTEC event, or else the id of the earliest message of the series.
fn derive_series_id(properties: &Properties, vtecs: &[Vtec]) -> String {
    if let Some(vtec) = vtecs.iter().find(|vtec| !vtec.is_terminal) {
        return vtec.event_id.clone();
    }
    let expired_triples = properties.parameters.expired_references.iter().flat_map(|text| text.split_whitespace());
    let references = expired_triples.filter_map(parse_reference).chain(properties.references.iter().cloned());
    let earliest_reference = references.map(|reference| (reference.sent, reference.identifier)).min();
    earliest_reference.map_or_else(|| properties.id.clone(), |(_, identifier)| identifier)
}

fn parse_reference(triple: &str) -> Option<Reference> {
    let (_sender, identifier, sent) = triple.split(',').collect_tuple()?;
    Some(Reference { identifier: identifier.to_owned(), sent: sent.parse().ok() })
}

fn parse_severity(text: &str) -> AlertSeverity {
    match text.to_ascii_lowercase().as_str() {
        "extreme" => AlertSeverity::Extreme,
        "severe" => AlertSeverity::Severe,
        "moderate" => AlertSeverity::Moderate,
        "minor" => AlertSeverity::Minor,
        _ => AlertSeverity::Unknown,
    }
}
