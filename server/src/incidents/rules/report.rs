use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use crate::entity::incident;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::geometry::Coordinate;
use crate::incidents::schema::{CreateIncidentRequest, IncidentSource, IncidentType};
use crate::text::{count_graphemes, normalize_text};

pub const MAX_NOTE_GRAPHEMES: usize = 140;
pub const DUPLICATE_RADIUS_M: f64 = 200.0;
pub const QUOTA_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_REPORTS_PER_WINDOW: usize = 10;
/// Fits `MAX_NOTE_GRAPHEMES` of the longest emoji, which has 35 bytes.
const MAX_NOTE_BYTES: usize = 5000;
const MAX_LOCAL_ID_BYTES: usize = 64;
const MAX_MARKER_DISTANCE_M: f64 = 1000.0;
const MAX_MOVED_MARKER_DISTANCE_M: f64 = 5000.0;
const EDIT_WINDOW: TimeDelta = TimeDelta::minutes(10);
const CONFIRM_EXTENSION: TimeDelta = TimeDelta::minutes(30);
const MAX_LIFETIME: TimeDelta = TimeDelta::hours(48);

fn get_lifetime(incident_type: IncidentType) -> TimeDelta {
    use IncidentType::*;
    match incident_type {
        Accident | HeavyTraffic | StalledVehicle | Debris => TimeDelta::minutes(60),
        Pothole => TimeDelta::hours(24),
        Ponding | Other | Closure | Construction | Event => TimeDelta::hours(3),
    }
}

/// Returns the end of the type's lifetime or of the last confirm's extension, capped at `created_at + MAX_LIFETIME`.
pub fn calculate_expiry(report: &incident::Model) -> DateTime<Utc> {
    let lifetime_end = report.created_at + get_lifetime(report.incident_type);
    let extension_end = report.last_confirmed_at.map_or(lifetime_end, |confirmed_at| confirmed_at + CONFIRM_EXTENSION);
    lifetime_end.max(extension_end).min(report.created_at + MAX_LIFETIME)
}

/// Validates `request`, received at `now`, and returns its row without the reporter. The device position is dropped.
pub fn build_report(request: CreateIncidentRequest, now: DateTime<Utc>) -> ApiResult<incident::Model> {
    let incident_type = request.report_type.into();
    let position = Coordinate::new(request.lat, request.lng);
    let age = TimeDelta::seconds(request.age_seconds.into());
    check_marker_distance(position, Coordinate::new(request.device_lat, request.device_lng), request.is_marker_moved)?;
    check_age(age, incident_type)?;
    let report = incident::Model {
        note: parse_note(&request.note.unwrap_or_default())?,
        local_id: Some(request.local_id),
        created_at: now - age,
        ..incident::Model::new(IncidentSource::Community, incident_type, position, now)
    };
    Ok(incident::Model { expires_at: Some(calculate_expiry(&report)), ..report })
}

pub fn check_local_id(local_id: &str) -> ApiResult<()> {
    if local_id.is_empty() || local_id.len() > MAX_LOCAL_ID_BYTES || local_id.contains(char::is_control) {
        let message = format!("localId must have 1 to {MAX_LOCAL_ID_BYTES} bytes and no control characters");
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    Ok(())
}

/// Returns the normalised note; `None` when it is blank.
pub fn parse_note(text: &str) -> ApiResult<Option<String>> {
    let note = normalize_text(text);
    let grapheme_count = count_graphemes(&note);
    let message = if grapheme_count > MAX_NOTE_GRAPHEMES {
        format!("note has {grapheme_count} characters; the maximum is {MAX_NOTE_GRAPHEMES}")
    } else if note.len() > MAX_NOTE_BYTES {
        format!("note has {} bytes; the maximum is {MAX_NOTE_BYTES}", note.len())
    } else if note.contains(|character: char| character.is_control() && !matches!(character, '\n' | '\r' | '\t')) {
        "note contains a control character".to_owned()
    } else {
        return Ok((!note.is_empty()).then_some(note));
    };
    Err(ApiError::new(ErrorCode::InvalidRequest, message))
}

fn check_marker_distance(marker: Coordinate, device: Coordinate, is_marker_moved: bool) -> ApiResult<()> {
    let distance_m = marker.measure_distance_m(device);
    let limit_m = if is_marker_moved { MAX_MOVED_MARKER_DISTANCE_M } else { MAX_MARKER_DISTANCE_M };
    if distance_m > limit_m {
        let message = format!("marker is {} m from the device position; the maximum is {limit_m} m", distance_m.ceil());
        return Err(ApiError::new(ErrorCode::LocationOutOfRange, message));
    }
    Ok(())
}

fn check_age(age: TimeDelta, incident_type: IncidentType) -> ApiResult<()> {
    let (age_s, lifetime_s) = (age.num_seconds(), get_lifetime(incident_type).num_seconds());
    if age_s >= lifetime_s {
        let message = format!("ageSeconds {age_s} is not below the type's lifetime of {lifetime_s} s");
        return Err(ApiError::new(ErrorCode::ReportExpired, message));
    }
    Ok(())
}

/// `receive_times` are those of the reporter's reports within the last `QUOTA_WINDOW`.
pub fn check_quota(receive_times: &[DateTime<Utc>], now: DateTime<Utc>) -> ApiResult<()> {
    if receive_times.len() >= MAX_REPORTS_PER_WINDOW
        && let Some(&oldest_time) = receive_times.iter().min()
    {
        let message = format!("quota of {MAX_REPORTS_PER_WINDOW} reports in {} s is used", QUOTA_WINDOW.num_seconds());
        let retry_after = (oldest_time + QUOTA_WINDOW - now).to_std().unwrap_or_default();
        return Err(ApiError::new(ErrorCode::RateLimited, message).with_retry_after(retry_after));
    }
    Ok(())
}

/// `candidates` are active community reports of the same type. The error names the nearest duplicate.
pub fn check_duplicates(position: Coordinate, candidates: &[incident::Model]) -> ApiResult<()> {
    let distances =
        candidates.iter().map(|candidate| (candidate.id, position.measure_distance_m(candidate.position())));
    if let Some((id, distance_m)) = distances.min_by(|(_, left_m), (_, right_m)| left_m.total_cmp(right_m))
        && distance_m <= DUPLICATE_RADIUS_M
    {
        let message = format!("active report {id} of the same type is within {DUPLICATE_RADIUS_M} m");
        return Err(ApiError::new(ErrorCode::DuplicateIncident, message).with_existing_id(id));
    }
    Ok(())
}

pub fn require_reporter(row: &incident::Model, user_id: Uuid) -> ApiResult<()> {
    if row.reporter_id != Some(user_id) {
        return Err(ApiError::new(ErrorCode::NotReporter, format!("the caller did not report incident {}", row.id)));
    }
    Ok(())
}

pub fn check_edit_window(report: &incident::Model, now: DateTime<Utc>) -> ApiResult<()> {
    let (age_s, window_s) = ((now - report.created_at).num_seconds(), EDIT_WINDOW.num_seconds());
    if age_s > window_s {
        let message = format!("incident age {age_s} s exceeds the edit window of {window_s} s");
        return Err(ApiError::new(ErrorCode::EditWindowClosed, message));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn confirm_extension_is_capped_at_48_hours() {
        let created_at = DateTime::UNIX_EPOCH;
        let position = Coordinate { lat: 0.0, lng: 0.0 };
        let report = incident::Model {
            last_confirmed_at: Some(created_at + TimeDelta::hours(47) + TimeDelta::minutes(45)),
            ..incident::Model::new(IncidentSource::Community, IncidentType::Pothole, position, created_at)
        };

        assert_eq!(calculate_expiry(&report), created_at + TimeDelta::hours(48));
    }

    #[test]
    fn note_length_counts_grapheme_clusters() {
        let note = "👨‍👩‍👧‍👦".repeat(140);

        assert_eq!(parse_note(&note).unwrap(), Some(note));
    }

    #[test]
    fn note_is_trimmed_and_composed() {
        assert_eq!(parse_note(" Cafe\u{301}\n").unwrap().as_deref(), Some("Caf\u{e9}"));
    }

    #[test]
    fn note_keeps_line_breaks() {
        assert_eq!(parse_note("a\nb").unwrap().as_deref(), Some("a\nb"));
    }

    #[test]
    fn rejects_one_grapheme_over_the_byte_limit() {
        let note = format!("x{}", "\u{301}".repeat(2500));

        assert_eq!(parse_note(&note).unwrap_err().message, "note has 5001 bytes; the maximum is 5000");
    }

    #[test]
    fn rejects_note_with_nul() {
        assert_eq!(parse_note("a\0b").unwrap_err().message, "note contains a control character");
    }
}
