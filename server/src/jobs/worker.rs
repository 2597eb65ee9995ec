//! This instance's apalis worker. It runs jobs concurrently, so a slow feed delays no other job.

use std::time::Duration;

use apalis::prelude::{BackendExt, BoxDynError, Data, WorkerBuilder, WorkerError};
use tokio_util::task::AbortOnDropHandle;
use uuid::Uuid;

use super::Job;
use super::queue::open_queue;
use crate::state::SharedState;

const POLL_INTERVAL: Duration = Duration::from_secs(1);
const RESTART_DELAY: Duration = Duration::from_secs(2);

/// Restarts the worker, which stops at its first database error.
pub async fn supervise_worker(state: SharedState) {
    loop {
        let result = AbortOnDropHandle::new(tokio::spawn(run_worker(state.clone()))).await;
        tracing::warn!(?result, "job worker stopped; restarting");
        tokio::time::sleep(RESTART_DELAY).await;
    }
}

async fn run_worker(state: SharedState) -> Result<(), WorkerError> {
    // A stopped worker's name can still be locked by a pooled connection.
    WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
        .backend(open_queue(&state.database).poll_with_interval(POLL_INTERVAL))
        .data(state)
        .build(handle_job)
        .run()
        .await
}

async fn handle_job(job: Job, state: Data<SharedState>) -> Result<(), BoxDynError> {
    let result = run_in_task(job.clone(), &state).await;
    if let Err(error) = &result {
        tracing::error!(?job, error = format!("{error:#}"), "job failed");
        metrics::counter!("job_failures_total").increment(1);
    }
    Ok(result?)
}

/// In its own task, a job's panic does not stop the worker, and the worker's restart does not cancel the job.
async fn run_in_task(job: Job, state: &SharedState) -> anyhow::Result<()> {
    let task = state.tasks.spawn(state.shutdown.clone().run_until_cancelled_owned(job.run(state.clone())));
    task.await?.unwrap_or(Ok(()))
}
