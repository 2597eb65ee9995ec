use ambermile_server::auth::delete_expired_credentials;
use ambermile_server::entity::{login_code, oidc_grant, session};
use chrono::TimeDelta;
use sea_orm::EntityTrait;

use super::EMAIL;
use super::oidc_client::{build_account, start_app_with_issuer};
use crate::support::TestApp;

#[tokio::test]
async fn keeps_only_the_codes_that_count_toward_a_quota() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;
    app.clock.advance_by(TimeDelta::hours(1));
    app.request_code(EMAIL).await;
    let second_send_time = app.state.clock.now();
    app.clock.advance_by(TimeDelta::hours(23));

    delete_expired_credentials(&app.state).await.unwrap();

    let rows = login_code::Entity::find().all(&app.state.database).await.unwrap();
    assert_eq!(rows.iter().map(|row| row.created_at).collect::<Vec<_>>(), [second_send_time]);
}

#[tokio::test]
async fn keeps_only_unexpired_sessions() {
    let app = TestApp::start().await;
    app.create_user().await;
    app.clock.advance_by(TimeDelta::days(1));
    let recent_user = app.create_user().await;
    app.clock.advance_by(TimeDelta::days(89));

    delete_expired_credentials(&app.state).await.unwrap();

    let rows = session::Entity::find().all(&app.state.database).await.unwrap();
    assert_eq!(rows.iter().map(|row| row.profile_id).collect::<Vec<_>>(), [recent_user.id]);
}

#[tokio::test]
async fn keeps_only_unexpired_social_sign_in_codes() {
    let (app, _) = start_app_with_issuer().await;
    app.request_oidc_code(&build_account(EMAIL)).await;
    app.clock.advance_by(TimeDelta::minutes(5));
    let recent_code = app.request_oidc_code(&build_account(EMAIL)).await;

    delete_expired_credentials(&app.state).await.unwrap();

    assert_eq!(oidc_grant::Entity::find().all(&app.state.database).await.unwrap().len(), 1);
    assert_eq!(app.exchange_oidc_code(&recent_code).await.status, 200);
}
