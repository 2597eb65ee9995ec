//! One user's reports and votes, as the profile lists, renames and deletes them.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sea_orm::sea_query::{Expr, LockType};
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbErr, EntityTrait, ExprTrait, PaginatorTrait, QueryFilter,
    QuerySelect, Select,
};
use uuid::Uuid;

use super::responses::build_incident;
use super::schema::{Incident, IncidentStatus, VoteKind};
use super::{IncidentChanges, repository};
use crate::entity::incident::{self, Column};
use crate::entity::vote;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const PAGE_SIZE: usize = 20;

pub struct UserTotals {
    pub report_count: i32,
    pub confirm_count: i32,
    pub dismiss_count: i32,
}

/// Returns one page of the user's reports, newest first, and the cursor of the next page.
pub async fn list_own_incidents(
    state: &AppState,
    user_id: Uuid,
    cursor: Option<&str>,
) -> ApiResult<(Vec<Incident>, Option<String>)> {
    let mut query = select_own_reports(user_id).cursor_by((Column::CreatedAt, Column::Id));
    if let Some(cursor) = cursor {
        let message = "cursor is not a nextCursor of this route";
        query.after(parse_cursor(cursor).ok_or_else(|| ApiError::new(ErrorCode::InvalidRequest, message))?);
    }
    let rows = query.desc().first(PAGE_SIZE as u64 + 1).all(&state.database).await?;
    let next_cursor = (rows.len() > PAGE_SIZE).then(|| format_cursor(&rows[PAGE_SIZE - 1]));
    let incidents = rows.iter().take(PAGE_SIZE).map(|row| build_incident(state, row, Some(user_id), None)).collect();
    Ok((incidents, next_cursor))
}

pub async fn count_user_totals(connection: &impl ConnectionTrait, user_id: Uuid) -> Result<UserTotals, DbErr> {
    let report_count = select_own_reports(user_id).count(connection).await? as i32;
    let vote_counts: Vec<(VoteKind, i64)> = vote::Entity::find()
        .select_only()
        .column(vote::Column::Kind)
        .expr(Expr::col(vote::Column::Kind).count())
        .filter(vote::Column::UserId.eq(user_id))
        .group_by(vote::Column::Kind)
        .into_tuple()
        .all(connection)
        .await?;
    let counts_by_kind: HashMap<VoteKind, i64> = HashMap::from_iter(vote_counts);
    let get_count = |kind| counts_by_kind.get(&kind).map_or(0, |&count| count as i32);
    Ok(UserTotals {
        report_count,
        confirm_count: get_count(VoteKind::Confirm),
        dismiss_count: get_count(VoteKind::Dismiss),
    })
}

/// Copies a new display name to the user's reports. `transaction` must have updated the profile already.
pub async fn rename_reporter(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    display_name: &str,
) -> Result<IncidentChanges, DbErr> {
    repository::lock_incidents(transaction, list_report_ids(transaction, user_id).await?).await?;
    let stored_rows = incident::Entity::update_many()
        .col_expr(Column::ReporterName, Expr::value(display_name))
        .filter(Column::ReporterId.eq(user_id))
        .exec_with_returning(transaction)
        .await?;
    Ok(IncidentChanges { stored_rows, ..IncidentChanges::default() })
}

/// Deletes the user's reports and votes. The counts on other incidents adjust; their status does not.
pub async fn delete_user_content(
    transaction: &DatabaseTransaction,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<IncidentChanges, DbErr> {
    // The lock blocks the user's new reports and votes, through their foreign keys.
    repository::lock_profile(transaction, user_id, LockType::Update).await?;
    let is_own_vote = vote::Column::UserId.eq(user_id);
    let voted_query = vote::Entity::find().select_only().column(vote::Column::IncidentId).filter(is_own_vote.clone());
    let voted_ids: Vec<Uuid> = voted_query.into_tuple().all(transaction).await?;
    let deleted_ids = list_report_ids(transaction, user_id).await?;
    repository::lock_incidents(transaction, [voted_ids, deleted_ids.clone()].concat()).await?;

    incident::Entity::delete_many().filter(Column::ReporterId.eq(user_id)).exec(transaction).await?;
    let votes = vote::Entity::delete_many().filter(is_own_vote).exec_with_returning(transaction).await?;
    let mut stored_rows = Vec::new();
    for (kind, count_column) in [(VoteKind::Confirm, Column::ConfirmCount), (VoteKind::Dismiss, Column::DismissCount)] {
        let ids: Vec<Uuid> = votes.iter().filter(|vote| vote.kind == kind).map(|vote| vote.incident_id).collect();
        let decrement = incident::Entity::update_many()
            .col_expr(count_column, Expr::col(count_column).sub(1))
            .col_expr(Column::UpdatedAt, Expr::value(now))
            .filter(Column::Id.eq_any(ids));
        stored_rows.extend(decrement.exec_with_returning(transaction).await?);
    }
    Ok(IncidentChanges { stored_rows, deleted_ids })
}

fn select_own_reports(user_id: Uuid) -> Select<incident::Entity> {
    incident::Entity::find().filter(Column::ReporterId.eq(user_id)).filter(Column::Status.ne(IncidentStatus::Deleted))
}

async fn list_report_ids(transaction: &DatabaseTransaction, user_id: Uuid) -> Result<Vec<Uuid>, DbErr> {
    let query = incident::Entity::find().select_only().column(Column::Id).filter(Column::ReporterId.eq(user_id));
    query.into_tuple().all(transaction).await
}

fn format_cursor(row: &incident::Model) -> String {
    format!("{}_{}", row.created_at.timestamp_micros(), row.id)
}

fn parse_cursor(cursor: &str) -> Option<(DateTime<Utc>, Uuid)> {
    let (timestamp_us, id) = cursor.split_once('_')?;
    let timestamp_us = timestamp_us.parse().ok().filter(|&timestamp_us: &i64| timestamp_us >= 0)?;
    Some((DateTime::from_timestamp_micros(timestamp_us)?, id.parse().ok()?))
}
