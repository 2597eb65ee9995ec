//! The transactions that create, edit and delete a community report.

use chrono::{DateTime, Utc};
use sea_orm::sea_query::LockType;
use sea_orm::{DatabaseTransaction, TransactionTrait};
use uuid::Uuid;

use super::rules::report::{self, DUPLICATE_RADIUS_M, QUOTA_WINDOW};
use super::schema::{CreateIncidentRequest, IncidentStatus, IncidentType, UpdateIncidentRequest};
use super::{IncidentChanges, repository, rules};
use crate::auth::create_deleted_account_error;
use crate::entity::incident;
use crate::error::ApiResult;
use crate::geometry::BoundingBox;
use crate::state::AppState;

pub struct CreatedReport {
    pub row: incident::Model,
    /// True when an earlier request with the same `localId` created `row`.
    pub is_replay: bool,
}

pub async fn create_report(
    state: &AppState,
    reporter_id: Uuid,
    request: CreateIncidentRequest,
) -> ApiResult<CreatedReport> {
    report::check_local_id(&request.local_id)?;
    let transaction = state.database.begin().await?;
    // The lock serialises one reporter's requests, for the idempotency key and the quota.
    let reporter = repository::lock_profile(&transaction, reporter_id, LockType::NoKeyUpdate).await?;
    let reporter_name = reporter.ok_or_else(create_deleted_account_error)?.display_name;
    if let Some(row) = repository::find_report_by_local_id(&transaction, reporter_id, &request.local_id).await? {
        return Ok(CreatedReport { row, is_replay: true });
    }

    let now = state.clock.now();
    let row = incident::Model { reporter_id: Some(reporter_id), reporter_name, ..report::build_report(request, now)? };
    let receive_times = repository::list_receive_times_after(&transaction, reporter_id, now - QUOTA_WINDOW).await?;
    report::check_quota(&receive_times, now)?;
    reject_duplicate(&transaction, &row, now).await?;
    repository::insert_incident(&transaction, &row).await?;
    transaction.commit().await?;

    IncidentChanges::from_row(row.clone()).apply_to_index(state);
    Ok(CreatedReport { row, is_replay: false })
}

pub(super) async fn edit_report(
    state: &AppState,
    user_id: Uuid,
    id: Uuid,
    request: UpdateIncidentRequest,
) -> ApiResult<incident::Model> {
    let transaction = state.database.begin().await?;
    let mut row = lock_own_report(&transaction, user_id, id).await?;
    let now = state.clock.now();
    report::check_edit_window(&row, now)?;
    rules::require_active(state.incidents.evaluate_activity(&row, now).status)?;

    if let Some(note) = request.note {
        row.note = report::parse_note(&note)?;
    }
    if let Some(incident_type) = request.report_type.map(IncidentType::from)
        && incident_type != row.incident_type
    {
        row.incident_type = incident_type;
        row.expires_at = Some(report::calculate_expiry(&row));
        reject_duplicate(&transaction, &row, now).await?;
    }
    commit_update(state, transaction, row).await
}

/// Keeps the row for the quota and the idempotency key, until the expiry job erases it.
pub(super) async fn delete_report(state: &AppState, user_id: Uuid, id: Uuid) -> ApiResult<()> {
    let transaction = state.database.begin().await?;
    let row = lock_own_report(&transaction, user_id, id).await?;
    commit_update(state, transaction, incident::Model { status: IncidentStatus::Deleted, ..row }).await?;
    Ok(())
}

/// Writes `row`, commits, and applies the stored row to this instance's index.
pub(super) async fn commit_update(
    state: &AppState,
    transaction: DatabaseTransaction,
    row: incident::Model,
) -> ApiResult<incident::Model> {
    let row = repository::update_incident(&transaction, row, state.clock.now()).await?;
    transaction.commit().await?;
    IncidentChanges::from_row(row.clone()).apply_to_index(state);
    Ok(row)
}

async fn lock_own_report(transaction: &DatabaseTransaction, user_id: Uuid, id: Uuid) -> ApiResult<incident::Model> {
    let row = rules::require_existing(id, repository::lock_incident(transaction, id).await?)?;
    report::require_reporter(&row, user_id)?;
    Ok(row)
}

/// Holds the lock on the surrounding latitudes until `transaction` ends, so no duplicate can commit meanwhile.
async fn reject_duplicate(
    transaction: &DatabaseTransaction,
    row: &incident::Model,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let bbox = BoundingBox::from_circle(row.position(), DUPLICATE_RADIUS_M);
    repository::lock_latitude_bands(transaction, bbox).await?;
    let candidates = repository::list_active_reports(transaction, row.incident_type, bbox, now).await?;
    report::check_duplicates(row.position(), &candidates)
}
