use ambermile_dev::samples::CHICAGO;
use ambermile_server::incidents::provider::{ProviderRecord, ProviderSnapshot, apply_provider_snapshot};
use ambermile_server::incidents::schema::{IncidentSource, IncidentStatus, IncidentType};
use ambermile_server::incidents::{mark_expired_reports, set_feed_updated_at};
use chrono::TimeDelta;
use uuid::Uuid;

use super::find_stored_row;
use crate::support::TestApp;
use crate::support::incident::{PROVIDER_ATTRIBUTION, build_provider_record, offset_north};

fn build_closure() -> ProviderRecord {
    build_provider_record("closure-1", IncidentType::Closure, CHICAGO)
}

async fn start_with_record(record: ProviderRecord) -> (TestApp, Uuid) {
    let app = TestApp::start().await;
    app.publish_provider_records(vec![record]).await;
    let id = app.list_incident_ids().await[0];
    (app, id)
}

#[tokio::test]
async fn detail_names_the_provider() {
    let (app, id) = start_with_record(build_closure()).await;

    let incident = app.get_incident(id).await;

    assert_eq!(incident.source, IncidentSource::Provider);
    assert_eq!(incident.attribution.as_deref(), Some(PROVIDER_ATTRIBUTION));
    assert_eq!(incident.provider_ref.as_deref(), Some("closure-1"));
    assert!(!incident.is_own);
}

#[tokio::test]
async fn note_holds_the_first_140_characters_of_the_description() {
    let description = "🇳🇴".repeat(150);
    let (app, id) =
        start_with_record(ProviderRecord { description: Some(description.clone()), ..build_closure() }).await;

    let incident = app.get_incident(id).await;

    assert_eq!((incident.note, incident.description), (Some("🇳🇴".repeat(140)), Some(description)));
}

#[tokio::test]
async fn changed_record_keeps_its_id_and_votes() {
    let (app, id) = start_with_record(build_closure()).await;
    app.cast_votes(id, "confirm", 1).await;

    let changed_record = build_provider_record("closure-1", IncidentType::Construction, offset_north(CHICAGO, 500.0));
    app.publish_provider_records(vec![changed_record]).await;

    let incident = app.get_incident(id).await;
    assert_eq!((incident.incident_type, incident.confirm_count), (IncidentType::Construction, 1));
    assert_eq!(app.list_incident_ids().await, [id]);
}

#[tokio::test]
async fn unchanged_record_causes_no_write_or_event() {
    let (app, id) = start_with_record(build_closure()).await;
    let stored_row = find_stored_row(&app, id).await;
    let events = app.state.incidents.subscribe_to_events();
    app.clock.advance_by(TimeDelta::minutes(2));

    app.publish_provider_records(vec![build_closure()]).await;

    assert_eq!(find_stored_row(&app, id).await, stored_row);
    assert!(events.is_empty());
}

#[tokio::test]
async fn record_missing_from_snapshot_leaves_the_map() {
    let (app, id) = start_with_record(build_closure()).await;

    app.publish_provider_records(Vec::new()).await;

    assert!(app.list_incident_ids().await.is_empty());
    assert_eq!(app.get_incident(id).await.status, IncidentStatus::Expired);
}

#[tokio::test]
async fn returning_record_keeps_its_id_and_votes() {
    let (app, id) = start_with_record(build_closure()).await;
    app.cast_votes(id, "confirm", 1).await;
    app.publish_provider_records(Vec::new()).await;
    mark_expired_reports(&app.state).await.unwrap();

    app.publish_provider_records(vec![build_closure()]).await;

    let incident = app.get_incident(id).await;
    assert_eq!((incident.status, incident.confirm_count), (IncidentStatus::Active, 1));
}

#[tokio::test]
async fn job_deletes_record_missing_for_7_days() {
    let (app, id) = start_with_record(build_closure()).await;
    app.publish_provider_records(Vec::new()).await;
    app.clock.advance_by(TimeDelta::days(7));

    mark_expired_reports(&app.state).await.unwrap();

    assert_eq!(find_stored_row(&app, id).await, None);
}

#[tokio::test]
async fn first_of_repeated_provider_refs_wins() {
    let app = TestApp::start().await;

    app.publish_provider_records(vec![
        build_closure(),
        ProviderRecord { incident_type: IncidentType::Event, ..build_closure() },
    ])
    .await;

    let [id] = app.list_incident_ids().await.try_into().unwrap();
    assert_eq!(app.get_incident(id).await.incident_type, IncidentType::Closure);
}

#[tokio::test]
async fn provider_ref_is_scoped_to_its_feed() {
    let (app, _) = start_with_record(build_closure()).await;
    set_feed_updated_at(&app.state, "other", Some(app.state.clock.now()));

    let snapshot = ProviderSnapshot { feed_id: "other", attribution: "Other DOT", records: vec![build_closure()] };
    apply_provider_snapshot(&app.state, snapshot).await.unwrap();

    assert_eq!(app.list_incident_ids().await.len(), 2);
}

#[tokio::test]
async fn dismisses_do_not_change_provider_status() {
    let (app, id) = start_with_record(build_closure()).await;

    let incident = app.cast_votes(id, "dismiss", 3).await;

    assert_eq!((incident.status, incident.dismiss_count), (IncidentStatus::Active, 3));
}

#[tokio::test]
async fn confirm_does_not_change_provider_expiry() {
    let (app, id) = start_with_record(build_closure()).await;

    app.cast_votes(id, "confirm", 1).await;
    app.clock.advance_by(TimeDelta::hours(23));

    let incident = app.get_incident(id).await;
    assert_eq!((incident.status, incident.expires_at), (IncidentStatus::Active, None));
}
