//! The road parsers against real agency files and their independently computed `expected.json`.

use std::collections::BTreeMap;

use ambermile_server::feeds::FeedErrorCode;
use ambermile_server::feeds::formats::datex2::{Situation, parse_datex2, parse_publication};
use ambermile_server::feeds::formats::open511::{TimeZones, parse_open511_page};
use ambermile_server::feeds::formats::road::RoadSnapshot;
use ambermile_server::feeds::formats::wzdx::parse_wzdx;
use ambermile_server::geometry::Coordinate;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::Deserialize;

use crate::support::get_sample_path;

#[derive(Deserialize)]
struct ExpectedFiles {
    files: BTreeMap<String, ExpectedFile>,
}

#[derive(Deserialize)]
struct ExpectedFile {
    publication_time: Option<DateTime<Utc>>,
    record_count: usize,
    with_coordinates_count: usize,
    active_count: Option<usize>,
    active_situation_count: Option<usize>,
    interval_time_zone: Option<Tz>,
    recurring_time_zone: Option<Tz>,
    samples: Vec<ExpectedRecord>,
}

#[derive(Deserialize)]
struct ExpectedRecord {
    index: usize,
    id: String,
    state: String,
    lat: Option<f64>,
    lng: Option<f64>,
    description_prefix: Option<String>,
}

struct Sample {
    name: String,
    bytes: Vec<u8>,
    time: DateTime<Utc>,
    expected: ExpectedFile,
}

impl ExpectedRecord {
    fn assert_matches(&self, position: Option<Coordinate>, description: Option<&String>) {
        let format_position = |(lat, lng)| format!("{lat:.9},{lng:.9}");
        let position = position.map(|position| (position.lat, position.lng));
        assert_eq!(position.map(format_position), self.lat.zip(self.lng).map(format_position), "{}", self.id);
        if let Some(prefix) = &self.description_prefix {
            assert!(description.unwrap().starts_with(prefix.replace('|', " ").trim()), "{}: {description:?}", self.id);
        }
    }
}

/// Leaves out error responses, which have no publication time.
fn read_samples(directory: &str) -> Vec<Sample> {
    let read_file = |name: &str| std::fs::read(get_sample_path(&format!("roads/{directory}/{name}"))).unwrap();
    let ExpectedFiles { files } = serde_json::from_slice(&read_file("expected.json")).unwrap();
    assert!(!files.is_empty());
    files
        .into_iter()
        .filter_map(|(name, expected)| {
            Some(Sample { bytes: read_file(&name), name, time: expected.publication_time?, expected })
        })
        .collect()
}

fn parse_json_samples() -> Vec<(RoadSnapshot, Sample)> {
    let wzdx = read_samples("wzdx").into_iter().map(|sample| (parse_wzdx(&sample.bytes).unwrap(), sample));
    let open511 = read_samples("open511").into_iter().map(|sample| {
        let ExpectedFile { recurring_time_zone: time_zone, interval_time_zone, .. } = sample.expected;
        let page = parse_open511_page(&sample.bytes, TimeZones { time_zone, interval_time_zone }).unwrap();
        (page.records.into_iter().collect(), sample)
    });
    wzdx.chain(open511).collect()
}

fn parse_situations(sample: &Sample) -> Vec<Situation> {
    parse_publication(&sample.bytes, sample.time).unwrap().situations.into_iter().map(Result::unwrap).collect()
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn wzdx_and_open511_samples_give_expected_counts() {
    for (snapshot, Sample { name, time, expected, .. }) in parse_json_samples() {
        let active_count = snapshot.records.iter().filter(|record| record.schedule.is_in_effect(time)).count();
        // The expected count includes exact duplicates, which in these files are all active.
        let duplicates = snapshot.skip_counts.iter().filter(|(reason, _)| reason.starts_with("duplicate"));
        let duplicate_count: usize = duplicates.map(|(_, count)| count).sum();

        assert_eq!(snapshot.records.len() + snapshot.skip_counts.total_count(), expected.record_count, "{name}");
        assert_eq!(Some(active_count + duplicate_count), expected.active_count, "{name}");
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn wzdx_and_open511_samples_give_expected_active_records() {
    for (snapshot, sample) in parse_json_samples() {
        for expected in sample.expected.samples.iter().filter(|expected| expected.state == "active") {
            let mut active_records = snapshot.records.iter().filter(|record| record.schedule.is_in_effect(sample.time));
            let record = active_records.find(|record| record.provider_ref.starts_with(&expected.id)).unwrap();

            expected.assert_matches(Some(record.position), record.description.as_ref());
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn datex2_samples_give_expected_record_counts() {
    for sample in read_samples("datex2") {
        let records: Vec<_> = parse_situations(&sample).into_iter().flat_map(|situation| situation.records).collect();
        let Sample { name, time, expected, .. } = sample;
        let located_count = records.iter().filter(|record| record.location.is_some()).count();
        let active_count = records.iter().filter(|record| record.schedule.is_in_effect(time)).count();

        assert_eq!(records.len(), expected.record_count, "{name}");
        assert_eq!(located_count, expected.with_coordinates_count, "{name}");
        assert_eq!(Some(active_count), expected.active_count, "{name}");
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn datex2_samples_give_expected_records() {
    for sample in read_samples("datex2") {
        let records: Vec<_> = parse_situations(&sample).into_iter().flat_map(|situation| situation.records).collect();

        for expected in sample.expected.samples {
            let record = &records[expected.index];
            expected
                .assert_matches(record.location.as_ref().map(|location| location.position), record.comments.first());
        }
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn each_active_datex2_situation_is_an_incident_unless_it_has_no_coordinates() {
    for sample in read_samples("datex2") {
        let incidents = parse_datex2(&sample.bytes, sample.time).unwrap().records;
        let incident_count = incidents.iter().filter(|incident| incident.schedule.is_in_effect(sample.time)).count();
        let unlocated_count = parse_situations(&sample)
            .iter()
            .filter(|situation| situation.records.iter().any(|record| record.schedule.is_in_effect(sample.time)))
            .filter(|situation| situation.records.iter().all(|record| record.location.is_none()))
            .count();

        assert_eq!(Some(incident_count + unlocated_count), sample.expected.active_situation_count, "{}", sample.name);
    }
}

#[test]
#[ignore = "needs FEED_SAMPLES_DIRECTORY"]
fn datex2_delivery_break_is_not_an_empty_snapshot() {
    let bytes = std::fs::read(get_sample_path("roads/datex2/vegvesen_v3_delivery_break.xml")).unwrap();

    assert_eq!(parse_datex2(&bytes, DateTime::UNIX_EPOCH).unwrap_err().code, FeedErrorCode::Malformed);
}
