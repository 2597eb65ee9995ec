//! What the WZDx, Open511 and DATEX II parsers share.

pub(super) mod geometry;
#[cfg(test)]
pub(super) mod test_support;
pub(super) mod text;
pub(super) mod time;

use std::collections::HashMap;
use std::fmt::Display;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use serde::Deserialize;
use serde_json::Value;
use serde_json::value::RawValue;

use super::SkipCounts;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::incidents::provider::ProviderRecord;

const MAX_ID_BYTES: usize = 256;
const MAX_PERIOD_COUNT: usize = 2_000;

/// Why a record yields no incident.
#[derive(Debug, Clone, PartialEq, Eq)]
pub enum SkipReason {
    /// The record is valid, but does not belong on the map.
    Excluded(&'static str),
    Unreadable(String),
}

impl SkipReason {
    pub(super) fn missing(field: &str) -> Self {
        Self::Unreadable(format!("{field} is missing"))
    }

    pub(super) fn invalid(field: impl Display) -> Self {
        Self::Unreadable(format!("{field} is invalid"))
    }
}

pub type RecordResult<T> = Result<T, SkipReason>;

/// The records of one download, each with a unique `provider_ref`.
#[derive(Debug, Default)]
pub struct RoadSnapshot {
    pub records: Vec<ProviderRecord>,
    pub skip_counts: SkipCounts,
    pub published_at: Option<DateTime<Utc>>,
    /// Whether the same document can yield other records at another time.
    pub is_time_dependent: bool,
    unreadable_count: usize,
    id_usages: HashMap<String, IdUsage>,
}

#[derive(Debug)]
struct IdUsage {
    first_index: usize,
    record_count: usize,
}

impl FromIterator<RecordResult<ProviderRecord>> for RoadSnapshot {
    fn from_iter<I: IntoIterator<Item = RecordResult<ProviderRecord>>>(records: I) -> Self {
        let mut snapshot = Self::default();
        for record in records {
            snapshot.add_record(record);
        }
        snapshot
    }
}

impl RoadSnapshot {
    fn add_record(&mut self, record: RecordResult<ProviderRecord>) {
        match record.and_then(|record| self.make_id_unique(record)) {
            Ok(record) => self.records.push(record),
            Err(SkipReason::Excluded(reason)) => self.skip_counts.add_record(reason),
            Err(SkipReason::Unreadable(reason)) => {
                self.skip_counts.add_record(reason);
                self.unreadable_count += 1;
            }
        }
    }

    /// Refuses a download whose records are all unreadable, which would otherwise clear the feed.
    pub fn require_readable_record(&self) -> FeedResult<()> {
        let total_count = self.records.len() + self.skip_counts.total_count();
        if total_count == 0 || self.unreadable_count < total_count {
            return Ok(());
        }
        let reasons = self.skip_counts.iter().map(|(reason, count)| format!("{count} x {reason}")).join("; ");
        Err(FeedError::new(FeedErrorCode::NoReadableRecords, format!("no record is readable: {reasons}")))
    }

    /// Agencies reuse an id for another site or phase of the same work, so a differing repeat gets a suffix.
    fn make_id_unique(&mut self, mut record: ProviderRecord) -> RecordResult<ProviderRecord> {
        let first_usage = IdUsage { first_index: self.records.len(), record_count: 0 };
        let usage = self.id_usages.entry(record.provider_ref.clone()).or_insert(first_usage);
        if self.records.get(usage.first_index) == Some(&record) {
            return Err(SkipReason::Excluded("duplicate of an earlier record"));
        }
        usage.record_count += 1;
        if usage.record_count > 1 {
            record.provider_ref = format!("{}#{}", record.provider_ref, usage.record_count);
        }
        Ok(record)
    }
}

pub(super) fn parse_json_record<'a, T: Deserialize<'a>>(record: &'a RawValue) -> RecordResult<T> {
    serde_path_to_error::deserialize(record).map_err(|error| match error.path().iter().next() {
        Some(_) => SkipReason::invalid(error.path()),
        None => SkipReason::invalid("record"),
    })
}

pub(super) fn read_json_id(id: Option<Value>) -> RecordResult<String> {
    match id {
        Some(Value::String(text)) => read_id(Some(&text)),
        Some(Value::Number(number)) => Ok(number.to_string()),
        Some(_) => Err(SkipReason::invalid("id")),
        None => read_id(None),
    }
}

pub(super) fn read_id(id: Option<&str>) -> RecordResult<String> {
    let id = id.map(str::trim).filter(|id| !id.is_empty()).ok_or_else(|| SkipReason::missing("id"))?;
    if id.len() > MAX_ID_BYTES || id.contains(char::is_control) {
        return Err(SkipReason::invalid("id"));
    }
    Ok(id.to_owned())
}

/// Call it before building periods whose count is a product of list lengths.
pub(super) fn check_period_count(period_count: usize) -> RecordResult<()> {
    if period_count > MAX_PERIOD_COUNT {
        return Err(SkipReason::Unreadable(format!("schedule exceeds {MAX_PERIOD_COUNT} periods and exceptions")));
    }
    Ok(())
}
