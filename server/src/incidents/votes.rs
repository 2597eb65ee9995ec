//! The transaction that stores a vote.

use sea_orm::{DbErr, SqlErr, TransactionTrait};
use uuid::Uuid;

use super::reports::commit_update;
use super::schema::VoteKind;
use super::{repository, rules};
use crate::auth::create_deleted_account_error;
use crate::entity::{incident, vote};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The lock on the incident's row serialises its votes, which keeps the counts exact.
pub async fn store_vote(
    state: &AppState,
    user_id: Uuid,
    incident_id: Uuid,
    kind: VoteKind,
) -> ApiResult<(incident::Model, vote::Model)> {
    let transaction = state.database.begin().await?;
    let row = rules::require_existing(incident_id, repository::lock_incident(&transaction, incident_id).await?)?;
    rules::vote::reject_self_vote(&row, user_id)?;
    let replaced_vote = match repository::find_vote(&transaction, incident_id, user_id).await? {
        Some(vote) if vote.kind == kind => return Ok((row, vote)),
        other_vote => other_vote,
    };

    let now = state.clock.now();
    let status = state.incidents.evaluate_activity(&row, now).status;
    let row = rules::vote::apply_vote(row, status, kind, replaced_vote.as_ref(), now)?;
    let vote = vote::Model { incident_id, user_id, kind, is_switched: replaced_vote.is_some(), created_at: now };
    repository::upsert_vote(&transaction, &vote).await.map_err(convert_upsert_error)?;
    Ok((commit_update(state, transaction, row).await?, vote))
}

/// The incident is locked, so the only key that can be missing is the voter's.
fn convert_upsert_error(error: DbErr) -> ApiError {
    match error.sql_err() {
        Some(SqlErr::ForeignKeyConstraintViolation(_)) => create_deleted_account_error(),
        _ => error.into(),
    }
}
