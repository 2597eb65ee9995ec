//! The JSON form of Open511 v1 events.

mod schedule;
#[cfg(test)]
mod tests;

use chrono_tz::Tz;
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;
use serde_with::{DefaultOnNull, NoneAsEmptyString, serde_as};

use self::schedule::EventSchedule;
use super::road::geometry::GeoJsonGeometry;
use super::road::text::convert_to_plain_text;
use super::road::{RecordResult, SkipReason, parse_json_record, read_json_id};
use super::{decode_text, parse_json_document};
use crate::feeds::FeedResult;
use crate::incidents::provider::ProviderRecord;
use crate::incidents::schema::IncidentType;

/// The zones of times that have no UTC offset.
#[derive(Debug, Clone, Copy, Default)]
pub struct TimeZones {
    /// An event's own `timezone` overrides it.
    pub time_zone: Option<Tz>,
    /// Overrides both for `intervals`, which some agencies write in UTC.
    pub interval_time_zone: Option<Tz>,
}

#[derive(Debug)]
pub struct Open511Page {
    pub records: Vec<RecordResult<ProviderRecord>>,
    pub next_url: Option<String>,
    pub offset: Option<u32>,
    /// Where a further page would start. Set only if `next_url` is omitted, which some agencies do on every page.
    pub unlinked_next_offset: Option<u32>,
}

#[serde_as]
#[derive(Deserialize)]
struct Page<'a> {
    #[serde(borrow)]
    events: Vec<&'a RawValue>,
    #[serde(default)]
    #[serde_as(as = "DefaultOnNull")]
    pagination: Pagination,
}

#[derive(Default, Deserialize)]
struct Pagination {
    /// `Some(None)` is an explicit null, which marks the last page.
    #[serde(default, with = "serde_with::rust::double_option")]
    next_url: Option<Option<String>>,
    offset: Option<WholeNumber>,
}

/// Written as `3`, `3.0` or `"3"`, depending on the agency.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "Value")]
struct WholeNumber(u32);

impl TryFrom<Value> for WholeNumber {
    type Error = &'static str;

    fn try_from(value: Value) -> Result<Self, Self::Error> {
        let number = value.as_f64().or_else(|| value.as_str()?.trim().parse().ok());
        let whole_number = number.filter(|number| *number >= 0.0 && number.fract() == 0.0);
        whole_number.map(|number| Self(number as u32)).ok_or("expected a non-negative whole number")
    }
}

#[serde_as]
#[derive(Default, Deserialize)]
#[serde(default)]
struct Event<'a> {
    id: Option<Value>,
    status: Option<String>,
    event_type: Option<String>,
    #[serde_as(as = "DefaultOnNull")]
    event_subtypes: Vec<String>,
    headline: Option<String>,
    description: Option<String>,
    #[serde(borrow)]
    geography: Option<GeoJsonGeometry<'a>>,
    #[serde_as(as = "DefaultOnNull")]
    roads: Vec<Road>,
    #[serde_as(as = "NoneAsEmptyString")]
    timezone: Option<Tz>,
    #[serde_as(as = "DefaultOnNull")]
    schedule: EventSchedule,
}

#[derive(Deserialize)]
struct Road {
    state: Option<String>,
}

pub fn parse_open511_page(bytes: &[u8], time_zones: TimeZones) -> FeedResult<Open511Page> {
    let text = decode_text(bytes)?;
    let Page { events, pagination } = parse_json_document(&text)?;
    let may_have_unlinked_page = pagination.next_url.is_none() && !events.is_empty();
    let offset = pagination.offset.map(|WholeNumber(offset)| offset);
    let next_offset = offset.map(|offset| offset.saturating_add(events.len() as u32));
    Ok(Open511Page {
        records: events.into_iter().map(|event| convert_event(parse_json_record(event)?, time_zones)).collect(),
        next_url: pagination.next_url.flatten().filter(|url| !url.trim().is_empty()),
        offset,
        unlinked_next_offset: next_offset.filter(|_| may_have_unlinked_page),
    })
}

fn convert_event(mut event: Event, time_zones: TimeZones) -> RecordResult<ProviderRecord> {
    let provider_ref = read_json_id(event.id.take())?;
    let incident_type = classify_event(&event)?;
    let location = event.geography.ok_or_else(|| SkipReason::missing("geography"))?.read_location()?;
    let schedule =
        event.schedule.to_schedule(TimeZones { time_zone: event.timezone.or(time_zones.time_zone), ..time_zones })?;
    if event.status.is_some_and(|status| status.eq_ignore_ascii_case("ARCHIVED")) {
        return Err(SkipReason::Excluded("status is ARCHIVED"));
    }
    let description = [event.description, event.headline].iter().flatten().find_map(|text| convert_to_plain_text(text));
    Ok(ProviderRecord {
        provider_ref,
        incident_type,
        position: location.position,
        line: location.line,
        description,
        schedule,
    })
}

/// Subtypes are matched by substring, because some agencies write free text such as "Traffic Collision".
fn classify_event(event: &Event) -> RecordResult<IncidentType> {
    let event_type = event.event_type.as_ref().ok_or_else(|| SkipReason::missing("event_type"))?.to_uppercase();
    let subtypes = event.event_subtypes.join(",").to_uppercase().replace(' ', "_");
    let has_subtype = |names: &[&str]| names.iter().any(|name| subtypes.contains(name));
    let mut road_states = event.roads.iter().flat_map(|road| &road.state);

    Ok(if has_subtype(&["ACCIDENT", "COLLISION"]) {
        IncidentType::Accident
    } else if road_states.any(|state| state.eq_ignore_ascii_case("CLOSED")) {
        IncidentType::Closure
    } else if has_subtype(&["DISABLED_VEHICLE"]) {
        IncidentType::StalledVehicle
    } else if has_subtype(&["SURFACE_WATER_HAZARD"]) {
        IncidentType::Ponding
    } else if has_subtype(&["OBSTRUCTION", "SPILL"]) {
        IncidentType::Debris
    } else if event_type == "CONSTRUCTION" {
        IncidentType::Construction
    } else if event_type == "SPECIAL_EVENT" {
        IncidentType::Event
    } else {
        IncidentType::Other
    })
}
