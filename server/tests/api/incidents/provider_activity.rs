use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::provider::ProviderRecord;
use ambermile_server::incidents::schedule::{Period, Recurrence, Schedule, ScheduleTimeZone};
use ambermile_server::incidents::schema::IncidentType;
use ambermile_server::incidents::set_feed_updated_at;
use chrono::TimeDelta;

use crate::support::TestApp;
use crate::support::incident::{PROVIDER_FEED_ID, WORLD_BBOX, build_provider_record};

async fn start_with_schedule(schedule: Schedule) -> TestApp {
    let app = TestApp::builder().with_time("2027-01-08T12:00:00Z").start().await;
    let record = ProviderRecord { schedule, ..build_provider_record("a", IncidentType::Construction, CHICAGO) };
    app.publish_provider_records(vec![record]).await;
    app
}

async fn count_incidents_after(app: &TestApp, duration: TimeDelta) -> i32 {
    app.clock.advance_by(duration);
    app.list_incidents(WORLD_BBOX).await.total_count
}

#[tokio::test]
async fn planned_work_appears_only_while_in_effect() {
    let schedule = Schedule::from_interval("2027-01-08T13:00:00Z".parse().ok(), "2027-01-08T15:00:00Z".parse().ok());
    let app = start_with_schedule(schedule).await;

    assert_eq!(count_incidents_after(&app, TimeDelta::minutes(59)).await, 0);
    assert_eq!(count_incidents_after(&app, TimeDelta::minutes(1)).await, 1);
    assert_eq!(count_incidents_after(&app, TimeDelta::hours(2)).await, 0);
}

#[tokio::test]
async fn recurring_work_expires_at_the_end_of_its_occurrence() {
    let recurrence = Recurrence {
        time_zone: ScheduleTimeZone::Named(chrono_tz::America::Chicago),
        start_time: "22:00".parse().unwrap(),
        end_time: "07:00".parse().unwrap(),
        ..Recurrence::default()
    };
    let period = Period { recurrence: Some(recurrence), ..Period::default() };
    let app = start_with_schedule(Schedule { periods: vec![period] }).await;

    let list = app.list_incidents(WORLD_BBOX).await;

    assert_eq!(list.incidents[0].expires_at, Some("2027-01-08T13:00:00Z".parse().unwrap()));
}

#[tokio::test]
async fn placeholder_end_date_means_until_further_notice() {
    let ends_at = "9999-12-31T23:59:59-07:00".parse().unwrap();
    let app = start_with_schedule(Schedule::from_interval(None, Some(ends_at))).await;

    assert_eq!(app.list_incidents(WORLD_BBOX).await.incidents[0].expires_at, None);
}

#[tokio::test]
async fn age_counts_from_the_start_of_the_work() {
    let starts_at = "2026-12-01T08:00:00Z".parse().unwrap();
    let app = start_with_schedule(Schedule::from_interval(Some(starts_at), None)).await;

    assert_eq!(app.list_incidents(WORLD_BBOX).await.incidents[0].created_at, starts_at);
}

#[tokio::test]
async fn provider_data_is_stale_after_10_minutes() {
    let app = start_with_schedule(Schedule::from_interval(None, None)).await;

    app.clock.advance_by(TimeDelta::minutes(10));
    assert!(!app.list_incidents(WORLD_BBOX).await.is_provider_data_stale);

    app.clock.advance_by(TimeDelta::seconds(1));
    assert!(app.list_incidents(WORLD_BBOX).await.is_provider_data_stale);
}

#[tokio::test]
async fn provider_data_is_stale_before_the_first_download() {
    let app = TestApp::start().await;

    set_feed_updated_at(&app.state, PROVIDER_FEED_ID, None);

    assert!(app.list_incidents(WORLD_BBOX).await.is_provider_data_stale);
}

#[tokio::test]
async fn incidents_leave_24_hours_after_the_last_good_download() {
    let app = start_with_schedule(Schedule::from_interval(None, None)).await;
    app.clock.advance_by(TimeDelta::hours(5));
    set_feed_updated_at(&app.state, PROVIDER_FEED_ID, Some(app.state.clock.now()));

    assert_eq!(count_incidents_after(&app, TimeDelta::hours(24) - TimeDelta::seconds(1)).await, 1);
    assert_eq!(count_incidents_after(&app, TimeDelta::seconds(1)).await, 0);
}

#[tokio::test]
async fn incidents_return_when_the_feed_recovers() {
    let app = start_with_schedule(Schedule::from_interval(None, None)).await;
    assert_eq!(count_incidents_after(&app, TimeDelta::days(2)).await, 0);

    set_feed_updated_at(&app.state, PROVIDER_FEED_ID, Some(app.state.clock.now()));

    assert_eq!(app.list_incidents(WORLD_BBOX).await.total_count, 1);
}
