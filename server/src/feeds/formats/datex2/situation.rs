//! Reads a situation's records, and merges them into one incident.

use chrono::{DateTime, Utc};
use itertools::Itertools;
use roxmltree::Node;

use super::classification::{Terms, get_precedence};
use super::location::{read_location, read_road_name};
use super::validity::read_schedule;
use super::xml::NodeExt;
use crate::feeds::formats::road::geometry::Location;
use crate::feeds::formats::road::text::convert_to_plain_text;
use crate::feeds::formats::road::{RecordResult, SkipReason, check_period_count, read_id};
use crate::incidents::provider::ProviderRecord;
use crate::incidents::schedule::Schedule;
use crate::incidents::schema::IncidentType;

/// England publishes a category code, such as "TYPE : GDP", as a comment of its own.
const TYPE_CODE_PREFIX: &str = "TYPE : ";

#[derive(Debug)]
pub struct Situation {
    pub id: String,
    pub records: Vec<SituationRecord>,
}

#[derive(Debug)]
pub struct SituationRecord {
    pub location: Option<Location>,
    pub schedule: Schedule,
    pub comments: Vec<String>,
    incident_type: IncidentType,
    labels: Vec<String>,
    road_name: Option<String>,
}

impl Situation {
    /// An unreadable record is left out; it makes the situation unreadable only if no other record remains.
    pub(super) fn from_element(situation: Node, now: DateTime<Utc>) -> RecordResult<Self> {
        let id = read_id(situation.attribute("id"))?;
        if !situation.find_child("headerInformation").is_none_or(is_public) {
            return Err(SkipReason::Excluded("situation is a test, an exercise or for internal use"));
        }
        let (records, errors): (Vec<_>, Vec<_>) = situation
            .list_children("situationRecord")
            .filter(|record| record.read_child_text("confidentialityOverride") != Some("internalUse"))
            .map(|record| SituationRecord::from_element(record, now))
            .partition_result();
        if records.is_empty() {
            return Err(errors.into_iter().next().unwrap_or_else(|| SkipReason::missing("a public situationRecord")));
        }
        Ok(Self { id, records })
    }

    /// Whether `merge_records` depends on its `now`.
    pub(super) fn is_time_dependent(&self) -> bool {
        !self.list_scheduled_records().map(|record| &record.schedule).all_equal()
    }

    /// The incident is in effect whenever one of the records is. Its type and text come from the records that are in
    /// effect at `now`, so that roadworks with a night closure are not a closure by day.
    pub(super) fn merge_records(&self, now: DateTime<Utc>) -> RecordResult<ProviderRecord> {
        let mut current_records =
            self.list_scheduled_records().max_set_by_key(|record| record.schedule.is_in_effect(now));
        current_records.sort_by_key(|record| get_precedence(record.incident_type));
        let location = current_records.iter().copied().chain(&self.records).find_map(|record| record.location.clone());
        let location = location.ok_or_else(|| SkipReason::missing("a WGS 84 position"))?;
        let primary_record =
            current_records.first().ok_or(SkipReason::Excluded("situation is ended, suspended or only planned"))?;

        let schedules = self.records.iter().map(|record| &record.schedule).dedup();
        let periods: Vec<_> = schedules.flat_map(|schedule| schedule.periods.clone()).collect();
        check_period_count(periods.len())?;
        Ok(ProviderRecord {
            provider_ref: self.id.clone(),
            incident_type: primary_record.incident_type,
            position: location.position,
            line: location.line,
            description: describe_records(&current_records),
            schedule: Schedule { periods },
        })
    }

    fn list_scheduled_records(&self) -> impl Iterator<Item = &SituationRecord> {
        self.records.iter().filter(|record| !record.schedule.periods.is_empty())
    }
}

impl SituationRecord {
    fn from_element(record: Node, now: DateTime<Utc>) -> RecordResult<Self> {
        let terms = Terms::from_record(record);
        Ok(Self {
            location: read_location(record),
            schedule: read_schedule(record, now)?,
            comments: read_public_comments(record),
            incident_type: terms.classify_record(),
            labels: terms.list_labels(),
            road_name: read_road_name(record).map(str::to_owned),
        })
    }
}

fn is_public(header: Node) -> bool {
    header.read_child_text("informationStatus").is_none_or(|status| status == "real")
        && header.read_child_text("confidentiality") != Some("internalUse")
}

/// Takes the first language of each comment. Norway separates sentences with a vertical bar.
fn read_public_comments(record: Node) -> Vec<String> {
    record
        .list_children("generalPublicComment")
        .filter(|comment| {
            !matches!(comment.read_child_text("commentType"), Some("internalNote" | "locationDescriptor"))
        })
        .filter_map(|comment| convert_to_plain_text(&comment.read_descendant_text("value")?.replace('|', " ")))
        .filter(|text| text.strip_prefix(TYPE_CODE_PREFIX).is_none_or(|code| code.contains(' ')))
        .collect()
}

/// The summary follows the comments, which are often absent, terse or in a language that the driver cannot read.
fn describe_records(records: &[&SituationRecord]) -> Option<String> {
    let summary = summarize_records(records);
    let mut text = String::new();
    for sentence in records.iter().flat_map(|record| &record.comments).chain(&summary).unique() {
        let needs_full_stop = !text.is_empty() && !text.ends_with(['.', '!', '?', ':']);
        text += if needs_full_stop { ". " } else { " " };
        text += sentence;
    }
    convert_to_plain_text(&text)
}

/// Returns text such as "Roadworks, lane closures (A-7)".
fn summarize_records(records: &[&SituationRecord]) -> Option<String> {
    let mut text = records.iter().flat_map(|record| &record.labels).unique().join(", ");
    text.get_mut(..1)?.make_ascii_uppercase();
    if let Some(road_name) = records.iter().find_map(|record| record.road_name.as_ref()) {
        text += &format!(" ({road_name})");
    }
    Some(text)
}
