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

#[cfg(test)]
mod tests {
    use std::collections::HashMap;

    use chrono::TimeDelta;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;
    use crate::geometry::Coordinate;
    use crate::incidents::schema::IncidentType;

    fn generate_attempts() -> impl Strategy<Value = Vec<(Uuid, VoteKind)>> {
        let kind = prop::sample::select(vec![VoteKind::Confirm, VoteKind::Dismiss]);
        prop::collection::vec(((0..8u128).prop_map(Uuid::from_u128), kind), 0..50)
    }

    /// Applies one attempt a minute. Returns every state of the report, and the stored votes by voter.
    fn replay_attempts(attempts: Vec<(Uuid, VoteKind)>) -> (Vec<incident::Model>, HashMap<Uuid, vote::Model>) {
        let mut now = DateTime::UNIX_EPOCH;
        let position = Coordinate { lat: 0.0, lng: 0.0 };
        let mut states = vec![incident::Model::new(IncidentSource::Community, IncidentType::Accident, position, now)];
        let mut votes: HashMap<Uuid, vote::Model> = HashMap::new();
        for (user_id, kind) in attempts {
            now += TimeDelta::minutes(1);
            let (row, replaced_vote) = (states.last().unwrap(), votes.get(&user_id));
            if replaced_vote.is_none_or(|vote| vote.kind != kind)
                && let Ok(row) = apply_vote(row.clone(), row.status, kind, replaced_vote, now)
            {
                let is_switched = replaced_vote.is_some();
                votes.insert(user_id, vote::Model { incident_id: row.id, user_id, kind, is_switched, created_at: now });
                states.push(row);
            }
        }
        (states, votes)
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn counts_equal_the_stored_votes(attempts in generate_attempts()) {
            let (states, votes) = replay_attempts(attempts);

            let count_votes = |kind| votes.values().filter(|vote| vote.kind == kind).count() as i32;
            prop_assert_eq!(states.last().unwrap().confirm_count, count_votes(VoteKind::Confirm));
            prop_assert_eq!(states.last().unwrap().dismiss_count, count_votes(VoteKind::Dismiss));
        }

        #[test]
        fn no_vote_shortens_the_expiry(attempts in generate_attempts()) {
            let (states, _) = replay_attempts(attempts);

            prop_assert!(states.is_sorted_by_key(|row| row.expires_at));
        }
    }
}
