//! A run in the object store: one object per step, and a manifest that is written last.

use std::sync::Arc;

use bytes::Bytes;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use tokio::task::spawn_blocking;
use uuid::Uuid;

use crate::feeds::formats::forecast::ModelRun;
use crate::feeds::storage::FeedStorage;
use crate::feeds::{FeedResult, StoredObject};
use crate::weather::forecast::{ForecastRun, ForecastStep, MAX_RUN_AGE_S};
use crate::weather::grid::Grid;
use crate::weather::window::DRIVING_WINDOW_S;

const MANIFEST_NAME: &str = "manifest";

#[derive(Serialize, Deserialize)]
pub struct RunManifest {
    /// The prefix of the step objects' names.
    pub id: Uuid,
    pub run_at: DateTime<Utc>,
    pub step_times: Vec<DateTime<Utc>>,
    grid: Grid,
    /// True when the run has all its steps, each with every input of the rules.
    is_complete: bool,
}

impl StoredObject for RunManifest {
    const FORMAT_VERSION: u16 = 1;
}

#[derive(Serialize, Deserialize)]
struct StoredStep {
    records: Bytes,
}

impl StoredObject for StoredStep {
    /// It also covers the bit layout of a record.
    const FORMAT_VERSION: u16 = 1;
}

impl RunManifest {
    pub fn new(run: &ModelRun, is_complete: bool) -> Self {
        Self { id: Uuid::new_v4(), run_at: run.run_at, step_times: run.step_times.clone(), grid: run.grid, is_complete }
    }

    /// Returns when the run becomes too old or too short to support a Good rating.
    pub fn compute_stale_time(&self) -> DateTime<Utc> {
        let last_step_at = self.step_times.last().copied().unwrap_or(self.run_at);
        (self.run_at + TimeDelta::seconds(MAX_RUN_AGE_S)).min(last_step_at - TimeDelta::seconds(DRIVING_WINDOW_S))
    }

    pub fn is_sufficient(&self, now: DateTime<Utc>) -> bool {
        self.is_complete && now < self.compute_stale_time()
    }

    fn build_step_name(&self, step_index: usize) -> String {
        format!("{}-{step_index}", self.id)
    }
}

pub async fn read_manifest(storage: &FeedStorage) -> FeedResult<Option<RunManifest>> {
    storage.read_object(MANIFEST_NAME).await
}

/// Returns `None` if a step is absent or corrupt.
pub async fn read_run(
    storage: &FeedStorage,
    manifest: &RunManifest,
    attribution: &str,
) -> FeedResult<Option<ForecastRun>> {
    let RunManifest { id, run_at, grid, .. } = *manifest;
    let mut steps = Vec::new();
    for (step_index, &valid_at) in manifest.step_times.iter().enumerate() {
        let stored_step: Option<StoredStep> = storage.read_object(&manifest.build_step_name(step_index)).await?;
        let Some(step) = stored_step.and_then(|step| ForecastStep::from_records(valid_at, &grid, step.records)) else {
            return Ok(None);
        };
        steps.push(step);
    }
    Ok(Some(ForecastRun { id, attribution: attribution.to_owned(), run_at, grid, steps }))
}

/// Replaces the stored run. A failure leaves the previous run, and none of the new steps, in storage.
pub async fn write_run(storage: &FeedStorage, manifest: RunManifest, run: ModelRun) -> FeedResult<()> {
    let write_result = write_objects(storage, manifest, Arc::new(run)).await;
    write_result.and(delete_unreferenced_steps(storage).await)
}

/// Holds one decoded step in memory at a time.
async fn write_objects(storage: &FeedStorage, manifest: RunManifest, run: Arc<ModelRun>) -> FeedResult<()> {
    for step_index in 0..run.step_times.len() {
        let run = run.clone();
        let records = spawn_blocking(move || run.decode_step(step_index)).await??.into_records();
        storage.write_object(&manifest.build_step_name(step_index), StoredStep { records }).await?;
    }
    storage.write_object(MANIFEST_NAME, manifest).await
}

async fn delete_unreferenced_steps(storage: &FeedStorage) -> FeedResult<()> {
    let prefix = read_manifest(storage).await?.map(|manifest| manifest.id.to_string());
    storage.retain_objects(|name| name == MANIFEST_NAME || prefix.as_ref().is_some_and(|id| name.starts_with(id))).await
}
