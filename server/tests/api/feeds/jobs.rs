use std::io;

use ambermile_server::feeds::schema::FeedState;
use ambermile_server::jobs::{self, Job};
use axum::body::Body;
use chrono::TimeDelta;
use futures::stream;
use sea_orm::ConnectionTrait;

use super::fixtures::{FEED_PATH, TestFeed, build_wzdx, list_notes};
use crate::support::feed_server::{FeedServer, build_feed_toml};
use crate::support::{TestApp, wait_until};

async fn query_count(app: &TestApp, statement: &'static str) -> i64 {
    sqlx::query_scalar(statement).fetch_one(app.state.database.get_postgres_connection_pool()).await.unwrap()
}

async fn wait_for_maintenance_jobs(app: &TestApp) {
    let statement = "SELECT count(DISTINCT job) FROM apalis.jobs WHERE status = 'Done'";
    wait_until("the four maintenance jobs are done", async || query_count(app, statement).await == 4).await;
}

/// Publishes the work zone `id`, and advances the clock until a job has put it on the map.
async fn wait_for_scheduled_refresh(feed: &TestFeed, id: &str) {
    feed.server.set_document(FEED_PATH, build_wzdx(&[id]));
    wait_until("a job has refreshed the feed", async || {
        feed.app.clock.advance_by(TimeDelta::seconds(20));
        list_notes(&feed.app).await == [id]
    })
    .await;
}

#[tokio::test]
async fn worker_refreshes_a_feed_repeatedly() {
    let feed = TestFeed::start_wzdx().await;

    jobs::start_workers(&feed.app.state).await.unwrap();

    wait_for_scheduled_refresh(&feed, "first").await;
    wait_for_scheduled_refresh(&feed, "second").await;
}

#[tokio::test]
async fn stalled_download_delays_no_other_feed() {
    let slow_server = FeedServer::start().await;
    slow_server.set_response("/", |_| Body::from_stream(stream::pending::<io::Result<String>>()));
    let slow_toml = build_feed_toml("slow", "wzdx", &slow_server.build_url("/")) + "timeout_s = 1000";
    let feed = TestFeed::start("wzdx", &slow_toml).await;
    jobs::start_workers(&feed.app.state).await.unwrap();
    wait_until("the slow download has started", async || !slow_server.list_requests().is_empty()).await;

    wait_for_scheduled_refresh(&feed, "a").await;

    assert_eq!(feed.app.get_feed_health("slow").await.state, FeedState::Pending);
}

#[tokio::test]
async fn worker_runs_every_maintenance_job() {
    let app = TestApp::start().await;

    jobs::start_workers(&app.state).await.unwrap();

    wait_for_maintenance_jobs(&app).await;
}

#[tokio::test]
async fn worker_resumes_after_a_database_error() {
    let feed = TestFeed::start_wzdx().await;
    let database = &feed.app.state.database;
    database.execute_unprepared("ALTER FUNCTION apalis.get_jobs RENAME TO unavailable").await.unwrap();
    jobs::start_workers(&feed.app.state).await.unwrap();
    let statement = "SELECT count(*) FROM apalis.workers";
    wait_until("the worker has restarted", async || query_count(&feed.app, statement).await > 1).await;

    database.execute_unprepared("ALTER FUNCTION apalis.unavailable RENAME TO get_jobs").await.unwrap();

    wait_for_scheduled_refresh(&feed, "a").await;
}

#[tokio::test]
async fn job_is_queued_once_per_tick() {
    let app = TestApp::start().await;

    for time in ["2027-01-08T12:00:01Z", "2027-01-08T12:00:59Z", "2027-01-08T12:01:00Z"] {
        jobs::push_job(&app.state.database, &Job::MarkExpiredReports, time.parse().unwrap()).await.unwrap();
    }

    assert_eq!(query_count(&app, "SELECT count(*) FROM apalis.jobs").await, 2);
}

#[tokio::test]
async fn cleanup_deletes_only_jobs_over_an_hour_old() {
    let app = TestApp::start().await;
    let database = &app.state.database;
    jobs::push_job(database, &Job::MarkExpiredReports, app.state.clock.now()).await.unwrap();
    database.execute_unprepared("UPDATE apalis.jobs SET run_at = now() - interval '61 minutes'").await.unwrap();
    jobs::push_job(database, &Job::DeleteExpiredCredentials, app.state.clock.now()).await.unwrap();

    jobs::delete_old_jobs(database).await.unwrap();

    assert_eq!(query_count(&app, "SELECT count(*) FROM apalis.jobs").await, 1);
}
