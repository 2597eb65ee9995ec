use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::report::calculate_expiry;
use super::require_active;
use crate::entity::{incident, vote};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::incidents::schema::{IncidentSource, IncidentStatus, VoteKind};

/// The excess of dismisses over confirms that dismisses a report.
const DISMISSAL_MARGIN: i32 = 3;

pub fn reject_self_vote(row: &incident::Model, voter_id: Uuid) -> ApiResult<()> {
    if row.reporter_id == Some(voter_id) {
        return Err(ApiError::new(ErrorCode::SelfVote, format!("the caller reported incident {}", row.id)));
    }
    Ok(())
}

/// Returns `row` after a vote of `kind`. `status` is the row's status at `now`, and `replaced_vote` is the
/// voter's earlier vote of the other kind.
pub fn apply_vote(
    mut row: incident::Model,
    status: IncidentStatus,
    kind: VoteKind,
    replaced_vote: Option<&vote::Model>,
    now: DateTime<Utc>,
) -> ApiResult<incident::Model> {
    let is_report = row.source == IncidentSource::Community;
    let dismisses_expired_report = is_report && kind == VoteKind::Dismiss && status == IncidentStatus::Expired;
    if !dismisses_expired_report {
        require_active(status)?;
    }
    if let Some(replaced_vote) = replaced_vote {
        if replaced_vote.is_switched {
            return Err(ApiError::new(ErrorCode::VoteLocked, "the vote was already switched; the maximum is 1 switch"));
        }
        add_to_count(&mut row, replaced_vote.kind, -1);
    }
    add_to_count(&mut row, kind, 1);

    if is_report && kind == VoteKind::Confirm {
        // `max` keeps the expiry from shrinking when this instance's clock is behind another's.
        row.last_confirmed_at = row.last_confirmed_at.max(Some(now));
        row.expires_at = Some(calculate_expiry(&row));
    }
    let reaches_margin = kind == VoteKind::Dismiss && row.dismiss_count - row.confirm_count >= DISMISSAL_MARGIN;
    if dismisses_expired_report || (is_report && reaches_margin) {
        row.status = IncidentStatus::Dismissed;
    }
    Ok(row)
}

fn add_to_count(row: &mut incident::Model, kind: VoteKind, amount: i32) {
    match kind {
        VoteKind::Confirm => row.confirm_count += amount,
        VoteKind::Dismiss => row.dismiss_count += amount,
    }
}
