//! Keeps the index equal to PostgreSQL. A trigger on `incident` announces each change as `[id, version]`.

use std::collections::HashSet;

use async_trait::async_trait;
use sea_orm::DbErr;
use uuid::Uuid;

use super::{IncidentChanges, repository};
use crate::notifications::{Subscriber, start_subscriber};
use crate::state::{AppState, SharedState};

/// Bounds the rows in one query result, and how long the index is locked for them.
const FETCH_BATCH_SIZE: usize = 500;

/// Loads the index and keeps it current.
pub async fn start_index_sync(state: &SharedState) -> anyhow::Result<()> {
    start_subscriber(state, IndexSubscriber).await
}

struct IndexSubscriber;

#[async_trait]
impl Subscriber for IndexSubscriber {
    const CHANNEL: &'static str = "incident_changes";

    /// Updates the index in place, so reads continue and live clients get an event for each missed change.
    async fn reload_all(&self, state: &SharedState) -> anyhow::Result<()> {
        let mut inactive_ids: HashSet<Uuid> = HashSet::from_iter(state.incidents.list_ids());
        let active_versions = repository::list_active_versions(&state.database).await?;
        for (id, _) in &active_versions {
            inactive_ids.remove(id);
        }
        refresh_incidents(state, &Vec::from_iter(inactive_ids)).await?;
        Ok(refresh_outdated_incidents(state, active_versions).await?)
    }

    async fn apply_payloads(&self, state: &SharedState, payloads: Vec<String>) -> anyhow::Result<()> {
        let versions = payloads.iter().map(|payload| serde_json::from_str(payload)).collect::<Result<_, _>>()?;
        Ok(refresh_outdated_incidents(state, versions).await?)
    }
}

async fn refresh_outdated_incidents(state: &AppState, versions: Vec<(Uuid, i64)>) -> Result<(), DbErr> {
    let outdated = versions.into_iter().filter(|&(id, version)| !state.incidents.has_version(id, version));
    let outdated_ids: Vec<Uuid> = outdated.map(|(id, _)| id).collect();
    refresh_incidents(state, &outdated_ids).await
}

/// Copies the stored rows of `ids` into the index, and removes the ids that have no row.
pub async fn refresh_incidents(state: &AppState, ids: &[Uuid]) -> Result<(), DbErr> {
    for batch_ids in ids.chunks(FETCH_BATCH_SIZE) {
        let stored_rows = repository::list_incidents_by_id(&state.database, batch_ids).await?;
        let stored_ids: HashSet<Uuid> = stored_rows.iter().map(|row| row.id).collect();
        let deleted_ids = batch_ids.iter().copied().filter(|id| !stored_ids.contains(id)).collect();
        IncidentChanges { stored_rows, deleted_ids }.apply_to_index(state);
    }
    Ok(())
}
