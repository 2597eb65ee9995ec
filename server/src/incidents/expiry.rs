//! The periodic job that keeps the stored incidents few. The map never depends on it.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::sea_query::{LockBehavior, LockType};
use sea_orm::{ColumnTrait, Condition, DatabaseConnection, DbErr, EntityTrait, QueryFilter, QuerySelect, QueryTrait};

use super::repository;
use super::schema::IncidentStatus;
use crate::entity::incident::{self, Column};
use crate::state::SharedState;

/// How long a provider incident that left its feed keeps its votes.
const PROVIDER_RETENTION: TimeDelta = TimeDelta::days(7);
/// Exceeds every type's lifetime, so a later replay of the report's `localId` is `report_expired`.
const DELETED_REPORT_RETENTION: TimeDelta = TimeDelta::hours(48);

/// Sets the status of community reports past their expiry, and erases the rows past their retention.
pub async fn mark_expired_reports(state: &SharedState) -> anyhow::Result<()> {
    let now = state.clock.now();
    // A locked report is being written; the next run examines it again.
    let expired_ids = incident::Entity::find()
        .select_only()
        .column(Column::Id)
        .filter(repository::match_stored_active_reports())
        .filter(Column::ExpiresAt.lte(now))
        .lock_with_behavior(LockType::Update, LockBehavior::SkipLocked)
        .into_query();
    repository::expire_incidents(&state.database, Column::Id.in_subquery(expired_ids), now).await?;
    Ok(delete_rows_past_retention(&state.database, now).await?)
}

async fn delete_rows_past_retention(database: &DatabaseConnection, now: DateTime<Utc>) -> Result<(), DbErr> {
    let is_old_provider_incident = Condition::all()
        .add(Column::FeedId.is_not_null())
        .add(Column::Status.eq(IncidentStatus::Expired))
        .add(Column::UpdatedAt.lte(now - PROVIDER_RETENTION));
    let is_old_deleted_report = Condition::all()
        .add(Column::Status.eq(IncidentStatus::Deleted))
        .add(Column::ReceivedAt.lte(now - DELETED_REPORT_RETENTION));
    let filter = Condition::any().add(is_old_provider_incident).add(is_old_deleted_report);
    incident::Entity::delete_many().filter(filter).exec(database).await?;
    Ok(())
}
