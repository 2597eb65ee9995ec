//! Background jobs. Every instance schedules them, and the queue gives each run to one instance.

mod job;
mod queue;
mod worker;

use chrono::Utc;
use tokio::time::MissedTickBehavior;

pub use self::job::Job;
pub use self::queue::{delete_old_jobs, push_job};
use crate::state::SharedState;

pub async fn start_workers(state: &SharedState) -> anyhow::Result<()> {
    for job in Job::list_all(state) {
        // Pushed before the worker starts, so that its first poll finds the job.
        push_job_if_due(state, &job).await?;
        state.spawn_until_shutdown(run_schedule(state.clone(), job));
    }
    state.spawn_until_shutdown(worker::supervise_worker(state.clone()));
    Ok(())
}

async fn run_schedule(state: SharedState, job: Job) {
    let mut ticks = tokio::time::interval(job.tick_period());
    ticks.set_missed_tick_behavior(MissedTickBehavior::Skip);
    ticks.reset();
    loop {
        ticks.tick().await;
        if let Err(error) = push_job_if_due(&state, &job).await {
            tracing::warn!(?job, %error, "cannot queue job");
        }
    }
}

/// Ticks follow the system time: `state.clock` can repeat a time whose key is still in the queue.
async fn push_job_if_due(state: &SharedState, job: &Job) -> anyhow::Result<()> {
    if job.is_due(state) {
        push_job(&state.database, job, Utc::now()).await?;
    }
    Ok(())
}
