//! What `check-feed` prints for a road feed.

use chrono::{DateTime, SecondsFormat, Utc};

use crate::feeds::FeedResult;
use crate::feeds::formats::road::RoadSnapshot;
use crate::feeds::ingest::FileReport;
use crate::incidents::provider::ProviderRecord;
use crate::incidents::schedule::Schedule;

pub fn create_report(snapshot: RoadSnapshot, at: DateTime<Utc>) -> FeedResult<FileReport> {
    snapshot.require_readable_record()?;
    let in_effect_count = snapshot.records.iter().filter(|record| record.schedule.is_in_effect(at)).count();
    let mut lines: Vec<_> = snapshot.records.iter().map(|record| describe_record(record, at)).collect();
    lines.push(format!("in effect at {}: {in_effect_count}", format_time(at)));
    Ok(FileReport { record_count: snapshot.records.len(), skip_counts: snapshot.skip_counts, lines })
}

fn describe_record(record: &ProviderRecord, at: DateTime<Utc>) -> String {
    let columns = [
        record.provider_ref.clone(),
        format!("{:?}", record.incident_type),
        format!("{:.5},{:.5}", record.position.lat, record.position.lng),
        describe_schedule(&record.schedule, at),
        record.description.clone().unwrap_or_default(),
    ];
    columns.join("\t")
}

fn describe_schedule(schedule: &Schedule, at: DateTime<Utc>) -> String {
    match (schedule.is_in_effect(at), schedule.find_next_change(at)) {
        (true, Some(ends_at)) => format!("until {}", format_time(ends_at)),
        (true, None) => "until further notice".to_owned(),
        (false, Some(starts_at)) => format!("starts {}", format_time(starts_at)),
        (false, None) => "ended".to_owned(),
    }
}

fn format_time(time: DateTime<Utc>) -> String {
    time.to_rfc3339_opts(SecondsFormat::Secs, true)
}
