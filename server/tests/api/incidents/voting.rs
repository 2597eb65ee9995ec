use ambermile_server::incidents::schema::{Incident, IncidentStatus, VoteKind};
use chrono::TimeDelta;
use serde_json::json;

use super::start_with_report;

#[tokio::test]
async fn confirm_extends_expiry_to_30_minutes_from_now() {
    let (app, _, report) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::minutes(50));

    let confirmed = app.cast_votes(report.id, "confirm", 1).await;

    assert_eq!(confirmed.expires_at, Some(report.created_at + TimeDelta::minutes(80)));
}

#[tokio::test]
async fn confirmed_report_stays_on_the_map_past_its_lifetime() {
    let (app, _, report) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::minutes(59));
    app.cast_votes(report.id, "confirm", 1).await;

    app.clock.advance_by(TimeDelta::minutes(29));

    assert_eq!(app.list_incident_ids().await, [report.id]);
}

#[tokio::test]
async fn early_confirm_keeps_the_expiry() {
    let (app, _, report) = start_with_report("pothole").await;

    assert_eq!(app.cast_votes(report.id, "confirm", 1).await.expires_at, report.expires_at);
}

#[tokio::test]
async fn dismissal_needs_three_more_dismisses_than_confirms() {
    let (app, _, report) = start_with_report("accident").await;
    app.cast_votes(report.id, "confirm", 1).await;

    assert_eq!(app.cast_votes(report.id, "dismiss", 3).await.status, IncidentStatus::Active);
    assert_eq!(app.cast_votes(report.id, "dismiss", 1).await.status, IncidentStatus::Dismissed);
}

#[tokio::test]
async fn dismissed_report_leaves_the_map() {
    let (app, _, report) = start_with_report("accident").await;

    app.cast_votes(report.id, "dismiss", 3).await;

    assert!(app.list_incident_ids().await.is_empty());
}

#[tokio::test]
async fn one_dismiss_dismisses_an_expired_report() {
    let (app, _, report) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(app.cast_votes(report.id, "dismiss", 1).await.status, IncidentStatus::Dismissed);
}

#[tokio::test]
async fn confirm_does_not_revive_an_expired_report() {
    let (app, _, report) = start_with_report("accident").await;
    app.clock.advance_by(TimeDelta::minutes(60));

    assert_eq!(app.create_user().await.post_vote(report.id, "confirm").await.error_code(), "incident_inactive");
}

#[tokio::test]
async fn rejects_votes_on_dismissed_report() {
    let (app, _, report) = start_with_report("accident").await;
    app.cast_votes(report.id, "dismiss", 3).await;
    let voter = app.create_user().await;

    for kind in ["confirm", "dismiss"] {
        assert_eq!(voter.post_vote(report.id, kind).await.error_code(), "incident_inactive");
    }
}

#[tokio::test]
async fn repeated_vote_changes_nothing() {
    let (app, _, report) = start_with_report("accident").await;
    let voter = app.create_user().await;
    let first_response = voter.post_vote(report.id, "confirm").await;
    app.clock.advance_by(TimeDelta::minutes(50));

    assert_eq!(voter.post_vote(report.id, "confirm").await.json(), first_response.json());
}

#[tokio::test]
async fn switch_moves_the_vote_between_counts() {
    let (app, _, report) = start_with_report("accident").await;
    let voter = app.create_user().await;
    voter.cast_vote(report.id, "confirm").await;

    let switched = voter.cast_vote(report.id, "dismiss").await;

    assert_eq!((switched.confirm_count, switched.dismiss_count), (0, 1));
}

#[tokio::test]
async fn switch_does_not_shorten_the_expiry() {
    let (app, _, report) = start_with_report("accident").await;
    let voter = app.create_user().await;
    app.clock.advance_by(TimeDelta::minutes(50));
    let confirmed = voter.cast_vote(report.id, "confirm").await;

    assert_eq!(voter.cast_vote(report.id, "dismiss").await.expires_at, confirmed.expires_at);
}

#[tokio::test]
async fn rejects_second_switch() {
    let (app, _, report) = start_with_report("accident").await;
    let voter = app.create_user().await;
    voter.cast_vote(report.id, "confirm").await;
    voter.cast_vote(report.id, "dismiss").await;

    assert_eq!(voter.post_vote(report.id, "confirm").await.error_code(), "vote_locked");
}

#[tokio::test]
async fn detail_shows_the_callers_vote() {
    let (app, _, report) = start_with_report("accident").await;
    let voter = app.create_user().await;
    voter.cast_vote(report.id, "dismiss").await;
    voter.cast_vote(report.id, "confirm").await;

    let detail: Incident = voter.get(&format!("/incidents/{}", report.id)).await.parse_body();

    assert_eq!((detail.own_vote, detail.is_vote_locked), (Some(VoteKind::Confirm), true));
}

#[tokio::test]
async fn rejects_vote_by_the_reporter() {
    let (_app, reporter, report) = start_with_report("accident").await;

    assert_eq!(reporter.post_vote(report.id, "confirm").await.error_code(), "self_vote");
}

#[tokio::test]
async fn rejects_vote_without_token() {
    let (app, _, report) = start_with_report("accident").await;

    let response = app.post(&format!("/incidents/{}/vote", report.id), json!({ "kind": "confirm" })).await;

    assert_eq!(response.error_code(), "unauthorized");
}

#[tokio::test]
async fn rejects_vote_without_display_name() {
    let (app, _, report) = start_with_report("accident").await;

    let response = app.create_unnamed_user().await.post_vote(report.id, "confirm").await;

    assert_eq!(response.error_code(), "display_name_required");
}
