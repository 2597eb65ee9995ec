use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::mark_expired_reports;
use ambermile_server::incidents::schema::IncidentStatus;
use chrono::TimeDelta;

use super::{find_stored_row, start_with_report};
use crate::support::TestApp;

#[tokio::test]
async fn each_type_has_its_lifetime() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let lifetimes_h = [
        ("accident", 1),
        ("heavy_traffic", 1),
        ("stalled_vehicle", 1),
        ("debris", 1),
        ("pothole", 24),
        ("ponding", 3),
        ("other", 3),
    ];

    for (report_type, lifetime_h) in lifetimes_h {
        let report = user.create_incident(report_type, CHICAGO).await;

        assert_eq!(report.expires_at, Some(report.created_at + TimeDelta::hours(lifetime_h)), "{report_type}");
    }
}

#[tokio::test]
async fn report_leaves_the_map_at_its_expiry() {
    let (app, _, report) = start_with_report("accident").await;

    app.clock.advance_by(TimeDelta::seconds(3599));
    assert_eq!(app.list_incident_ids().await, [report.id]);

    app.clock.advance_by(TimeDelta::seconds(1));
    assert!(app.list_incident_ids().await.is_empty());
}

#[tokio::test]
async fn detail_is_expired_before_the_job_runs() {
    let (app, _, report) = start_with_report("accident").await;

    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(app.get_incident(report.id).await.status, IncidentStatus::Expired);
}

#[tokio::test]
async fn job_marks_only_expired_reports() {
    let (app, reporter, accident) = start_with_report("accident").await;
    let pothole = reporter.create_incident("pothole", CHICAGO).await;
    app.clock.advance_by(TimeDelta::minutes(60));

    mark_expired_reports(&app.state).await.unwrap();

    assert_eq!(find_stored_row(&app, accident.id).await.unwrap().status, IncidentStatus::Expired);
    assert_eq!(find_stored_row(&app, pothole.id).await.unwrap().status, IncidentStatus::Active);
}
