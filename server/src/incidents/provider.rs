//! Stores a road agency's snapshot as provider incidents.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use itertools::Itertools;
use sea_orm::sea_query::OnConflict;
use sea_orm::{
    ColumnTrait, ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, EntityTrait, IntoActiveModel, QueryFilter,
    QuerySelect, Statement, TransactionTrait,
};
use serde::Serialize;
use sha2::{Digest, Sha256};
use unicode_segmentation::UnicodeSegmentation;
use uuid::{Uuid, uuid};

use super::repository;
use super::rules::report::MAX_NOTE_GRAPHEMES;
use super::schedule::Schedule;
use super::schema::{IncidentSource, IncidentStatus, IncidentType};
use super::sync::refresh_incidents;
use crate::entity::incident::{self, Column, Line};
use crate::geometry::Coordinate;
use crate::state::AppState;
use crate::text::normalize_text;

/// Stored ids derive from this value, so it must never change.
const PROVIDER_ID_NAMESPACE: Uuid = uuid!("7d1c0a54-3b7e-4f0b-9a26-5e8c41d2b6f3");
const FEED_LOCK_CLASS: i32 = i32::from_be_bytes(*b"snap");
const UPSERT_BATCH_SIZE: usize = 500;
/// The columns that a changed record overwrites. The vote counts are not among them.
const RECORD_COLUMNS: [Column; 11] = [
    Column::IncidentType,
    Column::Status,
    Column::Lat,
    Column::Lng,
    Column::Note,
    Column::UpdatedAt,
    Column::Attribution,
    Column::Description,
    Column::Line,
    Column::Schedule,
    Column::ContentHash,
];

/// One incident as a feed parser produces it.
#[derive(Debug, Clone, PartialEq, Serialize)]
pub struct ProviderRecord {
    /// Identifies the record within its feed.
    pub provider_ref: String,
    pub incident_type: IncidentType,
    /// The position of the marker.
    pub position: Coordinate,
    /// The simplified extent along the road; empty for a point.
    pub line: Vec<Coordinate>,
    /// Plain text without control characters.
    pub description: Option<String>,
    pub schedule: Schedule,
}

/// Every record that a feed currently publishes.
pub struct ProviderSnapshot<'a> {
    pub feed_id: &'a str,
    pub attribution: &'a str,
    pub records: Vec<ProviderRecord>,
}

/// Records the time of a provider feed's last good download; `None` before its first.
/// This instance shows a feed's incidents only after this call.
pub fn set_feed_updated_at(state: &AppState, feed_id: &str, updated_at: Option<DateTime<Utc>>) {
    state.incidents.set_feed_updated_at(feed_id, updated_at, state.clock.now());
}

/// Makes the feed's stored incidents equal to `snapshot` in one transaction, writing only those that differ.
/// An incident missing from `snapshot` expires, and keeps its id and votes in case it returns.
pub async fn apply_provider_snapshot(state: &AppState, snapshot: ProviderSnapshot<'_>) -> anyhow::Result<()> {
    let (feed_id, attribution, now) = (snapshot.feed_id.to_owned(), snapshot.attribution.to_owned(), state.clock.now());
    let mut rows =
        tokio::task::spawn_blocking(move || build_rows(&feed_id, &attribution, snapshot.records, now)).await??;

    let transaction = state.database.begin().await?;
    lock_feed(&transaction, snapshot.feed_id).await?;
    let mut unmatched_hashes = load_content_hashes(&transaction, snapshot.feed_id).await?;
    rows.retain(|row| unmatched_hashes.remove(&row.id) != row.content_hash);
    let missing_ids: Vec<Uuid> = unmatched_hashes.into_keys().collect();
    let changed_ids: Vec<Uuid> = rows.iter().map(|row| row.id).chain(missing_ids.clone()).collect();

    repository::lock_incidents(&transaction, changed_ids.clone()).await?;
    upsert_rows(&transaction, rows).await?;
    repository::expire_incidents(&transaction, Column::Id.eq_any(missing_ids), now).await?;
    transaction.commit().await?;
    Ok(refresh_incidents(state, &changed_ids).await?)
}

/// Of records with the same `provider_ref`, keeps the first.
fn build_rows(
    feed_id: &str,
    attribution: &str,
    records: Vec<ProviderRecord>,
    now: DateTime<Utc>,
) -> serde_json::Result<Vec<incident::Model>> {
    let unique_records = records.into_iter().unique_by(|record| record.provider_ref.clone());
    unique_records.map(|record| build_row(feed_id, attribution, record, now)).collect()
}

fn build_row(
    feed_id: &str,
    attribution: &str,
    record: ProviderRecord,
    now: DateTime<Utc>,
) -> serde_json::Result<incident::Model> {
    let content_hash = Sha256::digest(serde_json::to_vec(&(attribution, &record))?).to_vec();
    let feed_namespace = Uuid::new_v5(&PROVIDER_ID_NAMESPACE, feed_id.as_bytes());
    let description = record.description.as_deref().map(normalize_text).filter(|text| !text.is_empty());
    let past_start = record.schedule.find_earliest_start().filter(|start| (DateTime::UNIX_EPOCH..now).contains(start));
    Ok(incident::Model {
        id: Uuid::new_v5(&feed_namespace, record.provider_ref.as_bytes()),
        note: description.as_ref().map(|text| text.graphemes(true).take(MAX_NOTE_GRAPHEMES).collect()),
        created_at: past_start.unwrap_or(now),
        feed_id: Some(feed_id.to_owned()),
        provider_ref: Some(record.provider_ref),
        attribution: Some(attribution.to_owned()),
        description,
        line: (!record.line.is_empty()).then_some(Line(record.line)),
        schedule: Some(record.schedule),
        content_hash: Some(content_hash),
        ..incident::Model::new(IncidentSource::Provider, record.incident_type, record.position, now)
    })
}

/// Serialises the snapshots of one feed across all instances.
async fn lock_feed(transaction: &DatabaseTransaction, feed_id: &str) -> Result<(), DbErr> {
    let sql = "SELECT pg_advisory_xact_lock($1, hashtext($2))";
    let values = [FEED_LOCK_CLASS.into(), feed_id.into()];
    transaction.execute_raw(Statement::from_sql_and_values(DbBackend::Postgres, sql, values)).await?;
    Ok(())
}

async fn load_content_hashes(
    transaction: &DatabaseTransaction,
    feed_id: &str,
) -> Result<HashMap<Uuid, Vec<u8>>, DbErr> {
    let query = incident::Entity::find()
        .select_only()
        .columns([Column::Id, Column::ContentHash])
        .filter(Column::FeedId.eq(feed_id))
        .filter(Column::Status.eq(IncidentStatus::Active));
    Ok(HashMap::from_iter(query.into_tuple::<(Uuid, Vec<u8>)>().all(transaction).await?))
}

async fn upsert_rows(transaction: &DatabaseTransaction, rows: Vec<incident::Model>) -> Result<(), DbErr> {
    let on_conflict = OnConflict::column(Column::Id).update_columns(RECORD_COLUMNS).to_owned();
    for batch in rows.chunks(UPSERT_BATCH_SIZE) {
        let insert = incident::Entity::insert_many(batch.iter().map(|row| row.clone().into_active_model()));
        insert.on_conflict(on_conflict.clone()).exec_without_returning(transaction).await?;
    }
    Ok(())
}
