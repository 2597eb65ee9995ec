//! The Aviation Weather Center's CSV of decoded METAR reports.

mod present_weather;
mod row;
#[cfg(test)]
mod tests;

use std::collections::BTreeMap;

use csv::{ReaderBuilder, StringRecord, Trim};
use itertools::Itertools;

use self::row::Row;
use super::{SkipCounts, decode_text};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::weather::stations::Observation;

const REQUIRED_COLUMNS: [&str; 12] = [
    "raw_text",
    "station_id",
    "observation_time",
    "latitude",
    "longitude",
    "temp_c",
    "dewpoint_c",
    "wind_dir_degrees",
    "wind_speed_kt",
    "wind_gust_kt",
    "visibility_statute_mi",
    "wx_string",
];

#[derive(Debug)]
pub struct ParsedObservations {
    /// The latest report of each station, by station id.
    pub observations: Vec<Observation>,
    pub skip_counts: SkipCounts,
}

pub fn parse_observations(bytes: &[u8]) -> FeedResult<ParsedObservations> {
    let text = decode_text(bytes)?;
    let reader = ReaderBuilder::new().has_headers(false).flexible(true).trim(Trim::All).from_reader(text.as_bytes());
    let records = reader.into_records().filter_ok(|record| record.iter().any(|cell| !cell.is_empty()));
    let records: Vec<StringRecord> = records.try_collect().map_err(FeedError::malformed)?;
    let (header, records) = split_header(&records)?;
    if let Some(last_record) = records.last().filter(|record| record.len() < header.len() && !text.ends_with('\n')) {
        let message = format!("the file ends after {} of the last row's {} columns", last_record.len(), header.len());
        return Err(FeedError::new(FeedErrorCode::Truncated, message));
    }

    let mut skip_counts = SkipCounts::default();
    let (observations, reasons): (Vec<_>, Vec<_>) =
        records.iter().map(|record| Row { header, record }.parse_observation()).partition_result();
    reasons.iter().for_each(|reason| skip_counts.add_record(reason));
    if observations.is_empty() {
        let cause = reasons.first().map_or("the file has no rows", String::as_str);
        return Err(FeedError::new(FeedErrorCode::NoReadableRecords, format!("no report is readable: {cause}")));
    }
    let mut latest_by_station_id = BTreeMap::new();
    for observation in observations.into_iter().sorted_by_key(|observation| observation.observed_at) {
        if latest_by_station_id.insert(observation.station_id.clone(), observation).is_some() {
            skip_counts.add_record("station_id has a later report");
        }
    }
    Ok(ParsedObservations { observations: latest_by_station_id.into_values().collect(), skip_counts })
}

/// Returns the header and the rows after it. Older files have status lines before the header.
fn split_header(records: &[StringRecord]) -> FeedResult<(&StringRecord, &[StringRecord])> {
    let has_column = |record: &StringRecord, name: &str| record.iter().any(|cell| cell.eq_ignore_ascii_case(name));
    let header_index = records.iter().position(|record| REQUIRED_COLUMNS.iter().any(|name| has_column(record, name)));
    let header_index = header_index
        .ok_or_else(|| FeedError::malformed("expected a comma-separated header with raw_text and station_id"))?;
    let header = &records[header_index];
    match REQUIRED_COLUMNS.iter().find(|name| !has_column(header, name)) {
        Some(name) => Err(FeedError::malformed(format!("the header has no {name} column"))),
        None => Ok((header, &records[header_index + 1..])),
    }
}
