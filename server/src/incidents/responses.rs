//! Builds response bodies from stored rows: coordinates to 5 decimals, times in whole seconds.

use chrono::SubsecRound;
use uuid::Uuid;

use super::activity::Activity;
use super::index::ViewportSelection;
use super::schema::{Incident, IncidentSummary};
use crate::entity::{incident, vote};
use crate::state::AppState;

pub fn build_summary(row: &incident::Model, activity: &Activity) -> IncidentSummary {
    IncidentSummary {
        id: row.id,
        source: row.source,
        incident_type: row.incident_type,
        lat: round_degrees(row.lat),
        lng: round_degrees(row.lng),
        note: row.note.clone(),
        reporter_name: row.reporter_name.clone(),
        attribution: row.attribution.clone(),
        created_at: row.created_at.trunc_subsecs(0),
        expires_at: activity.expires_at.map(|expires_at| expires_at.trunc_subsecs(0)),
        confirm_count: row.confirm_count,
        dismiss_count: row.dismiss_count,
    }
}

/// Returns `row` as the user `caller_id` sees it now.
pub fn build_incident(
    state: &AppState,
    row: &incident::Model,
    caller_id: Option<Uuid>,
    own_vote: Option<&vote::Model>,
) -> Incident {
    let activity = state.incidents.evaluate_activity(row, state.clock.now());
    let summary = build_summary(row, &activity);
    Incident {
        id: summary.id,
        source: summary.source,
        incident_type: summary.incident_type,
        lat: summary.lat,
        lng: summary.lng,
        note: summary.note,
        description: row.description.clone(),
        reporter_name: summary.reporter_name,
        attribution: summary.attribution,
        provider_ref: row.provider_ref.clone(),
        status: activity.status,
        created_at: summary.created_at,
        updated_at: row.updated_at.trunc_subsecs(0),
        expires_at: summary.expires_at,
        confirm_count: summary.confirm_count,
        dismiss_count: summary.dismiss_count,
        is_own: caller_id.is_some() && row.reporter_id == caller_id,
        own_vote: own_vote.map(|vote| vote.kind),
        is_vote_locked: own_vote.is_some_and(|vote| vote.is_switched),
    }
}

/// Returns the JSON of an `IncidentList`. Joining the stored JSON is several times faster than serialising.
pub fn render_incident_list(selection: &ViewportSelection, is_provider_data_stale: bool) -> String {
    let total_count = selection.total_count;
    let mut body =
        format!(r#"{{"totalCount":{total_count},"isProviderDataStale":{is_provider_data_stale},"incidents":["#);
    let suffix = "]}";
    body.reserve_exact(selection.summaries_json.iter().map(|json| json.len() + 1).sum::<usize>() + suffix.len());
    body.extend(itertools::intersperse(selection.summaries_json.iter().copied(), ","));
    body + suffix
}

fn round_degrees(degrees: f64) -> f64 {
    (degrees * 1e5).round() / 1e5
}
