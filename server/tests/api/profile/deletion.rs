use ambermile_dev::samples::CHICAGO;
use ambermile_server::entity::incident;
use ambermile_server::incidents::schema::IncidentStatus;
use chrono::TimeDelta;
use futures::future::join_all;
use sea_orm::{EntityTrait, PaginatorTrait};

use super::display_name::set_display_name;
use crate::auth::count_successes;
use crate::support::incident::offset_north;
use crate::support::{TestApp, wait_until};

async fn count_stored_incidents(app: &TestApp) -> u64 {
    incident::Entity::find().count(&app.state.database).await.unwrap()
}

#[tokio::test]
async fn ends_the_sessions_of_every_device() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = user.with_token(app.sign_in(&user.email).await["token"].as_str().unwrap());

    assert_eq!(user.delete("/me").await.status, 204);

    assert_eq!(other_device.get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn address_gets_a_new_account_afterwards() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.delete("/me").await;

    assert_ne!(app.sign_in(&user.email).await["profile"]["id"], user.id.to_string());
}

#[tokio::test]
async fn frees_the_display_name() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    user.delete("/me").await;

    assert_eq!(set_display_name(&app.create_user().await, &user.display_name.unwrap()).await.status, 200);
}

#[tokio::test]
async fn removes_active_reports_from_the_map_on_every_instance() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_incident("pothole", CHICAGO).await;
    let peer = app.build_peer().start().await;

    user.delete("/me").await;

    assert!(app.list_incident_ids().await.is_empty());
    wait_until("the peer drops the report", async || peer.list_incident_ids().await.is_empty()).await;
}

#[tokio::test]
async fn erases_expired_and_deleted_reports() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    user.create_incident("accident", CHICAGO).await;
    user.delete_incident(user.create_incident("pothole", CHICAGO).await.id).await;
    app.clock.advance_by(TimeDelta::hours(2));

    user.delete("/me").await;

    assert_eq!(count_stored_incidents(&app).await, 0);
}

#[tokio::test]
async fn adjusts_the_counts_on_other_reports_but_not_their_status() {
    let app = TestApp::start().await;
    let incident_id = app.create_user().await.create_incident("pothole", CHICAGO).await.id;
    let voter = app.create_user().await;
    voter.cast_vote(incident_id, "dismiss").await;
    app.cast_votes(incident_id, "dismiss", 2).await;

    voter.delete("/me").await;

    let incident = app.get_incident(incident_id).await;
    assert_eq!((incident.dismiss_count, incident.status), (2, IncidentStatus::Dismissed));
}

#[tokio::test]
async fn leaves_no_report_that_is_posted_concurrently() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let posts = (0..4).map(|index| user.post_report("pothole", offset_north(CHICAGO, f64::from(index) * 1000.0)));

    let (responses, _) = tokio::join!(join_all(posts), user.delete("/me"));

    assert!(responses.iter().all(|response| matches!(response.status.as_u16(), 201 | 401)), "{responses:?}");
    assert_eq!(count_stored_incidents(&app).await, 0);
}

#[tokio::test]
async fn users_who_voted_on_each_other_can_delete_concurrently() {
    let app = TestApp::start().await;
    let users = [app.create_user().await, app.create_user().await];
    users[0].cast_vote(users[1].create_incident("pothole", CHICAGO).await.id, "confirm").await;
    users[1].cast_vote(users[0].create_incident("debris", CHICAGO).await.id, "confirm").await;

    let responses = join_all(users.iter().map(|user| user.delete("/me"))).await;

    assert_eq!(count_successes(&responses), 2);
}
