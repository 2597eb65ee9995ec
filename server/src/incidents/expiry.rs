//! The periodic job that keeps the set of stored active incidents small. No response depends on it.

use chrono::{DateTime, TimeDelta, Utc};
use sea_orm::sea_query::{LockBehavior, LockType};
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, QuerySelect, QueryTrait};

use super::repository;
use super::schema::IncidentStatus;
use crate::entity::incident::{self, Column};
use crate::state::{AppState, SharedState};

/// How long a provider incident that left its feed keeps its votes.
const PROVIDER_RETENTION: TimeDelta = TimeDelta::days(7);

/// Sets the status of community reports past their expiry, and deletes provider incidents past `PROVIDER_RETENTION`.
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
    Ok(delete_old_provider_incidents(state, now).await?)
}

async fn delete_old_provider_incidents(state: &AppState, now: DateTime<Utc>) -> Result<(), DbErr> {
    incident::Entity::delete_many()
        .filter(Column::FeedId.is_not_null())
        .filter(Column::Status.eq(IncidentStatus::Expired))
        .filter(Column::UpdatedAt.lte(now - PROVIDER_RETENTION))
        .exec(&state.database)
        .await?;
    Ok(())
}
