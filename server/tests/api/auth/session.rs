use ambermile_dev::samples::CHICAGO;
use chrono::TimeDelta;

use crate::support::TestApp;

#[tokio::test]
async fn private_route_needs_a_token() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn rejects_a_malformed_token() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    assert_eq!(user.with_token("not.a.token").get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn rejects_a_token_signed_with_another_secret() {
    let app = TestApp::start().await;
    let peer = app.build_peer().with_config(|config| config.session_secret.push('x')).start().await;
    let user = peer.create_user().await;

    assert_eq!(user.connect_to(&app).get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn accepts_a_token_just_under_90_days_old() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.clock.advance_by(TimeDelta::days(90) - TimeDelta::seconds(1));

    assert_eq!(user.get("/me").await.status, 200);
}

#[tokio::test]
async fn rejects_a_token_after_90_days() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    app.clock.advance_by(TimeDelta::days(90));

    assert_eq!(user.get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn sign_out_invalidates_the_token_on_every_instance() {
    let app = TestApp::start().await;
    let peer = app.build_peer().start().await;
    let user = app.create_user().await;
    assert_eq!(user.connect_to(&peer).get("/me").await.status, 200);

    user.delete("/auth/session").await;

    assert_eq!(user.connect_to(&peer).get("/me").await.error_code(), "unauthorized");
}

#[tokio::test]
async fn sign_out_keeps_the_sessions_of_other_devices() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let other_device = user.with_token(app.sign_in(&user.email).await["token"].as_str().unwrap());

    assert_eq!(user.delete("/auth/session").await.status, 204);

    assert_eq!(other_device.get("/me").await.status, 200);
}

#[tokio::test]
async fn public_route_ignores_an_expired_token() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.clock.advance_by(TimeDelta::days(90));
    let incident = app.create_user().await.create_incident("pothole", CHICAGO).await;

    assert_eq!(user.get(&format!("/incidents/{}", incident.id)).await.status, 200);
}
