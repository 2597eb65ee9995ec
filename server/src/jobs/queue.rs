//! The apalis queue in PostgreSQL.

use apalis::prelude::{TaskBuilder, TaskSink, TaskSinkError};
use apalis_postgres::{Config, PostgresStorage};
use chrono::{DateTime, Utc};
use sea_orm::{ConnectionTrait, DatabaseConnection};

use super::Job;

/// Ends in the format version of `Job`.
const QUEUE_NAME: &str = "ambermile-v1";

pub fn open_queue(database: &DatabaseConnection) -> PostgresStorage<Job> {
    PostgresStorage::new(database.get_postgres_connection_pool()).with_config(Config::default().queue(QUEUE_NAME))
}

/// Queues `job`, unless an instance has already done so in the tick that contains `time`.
pub async fn push_job(database: &DatabaseConnection, job: &Job, time: DateTime<Utc>) -> anyhow::Result<()> {
    let tick_index = time.timestamp().unsigned_abs() / job.tick_period().as_secs();
    let task = TaskBuilder::new(job.clone())
        .idempotency_key(serde_json::to_string(&(job, tick_index))?)
        // apalis retries without a delay; the next tick is the retry.
        .max_attempts(1)
        .build();
    match open_queue(database).push_task(task).await {
        Err(TaskSinkError::PushError(error)) if is_unique_violation(&error) => Ok(()),
        result => Ok(result?),
    }
}

fn is_unique_violation(error: &apalis_postgres::Error) -> bool {
    matches!(error, apalis_postgres::Error::Database(sqlx::Error::Database(cause)) if cause.is_unique_violation())
}

/// apalis deletes neither finished jobs nor stopped workers. No job runs as long as an hour.
pub async fn delete_old_jobs(database: &DatabaseConnection) -> anyhow::Result<()> {
    let statements = "
        DELETE FROM apalis.jobs WHERE run_at < now() - interval '1 hour';
        DELETE FROM apalis.workers
        WHERE last_seen < now() - interval '1 hour' AND NOT EXISTS (SELECT FROM apalis.jobs WHERE lock_by = workers.id)";
    database.execute_unprepared(statements).await?;
    Ok(())
}
