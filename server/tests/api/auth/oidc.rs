use ambermile_dev::oidc::FakeAccount;
use ambermile_server::config::OidcConfig;
use chrono::TimeDelta;
use futures::future::join_all;
use itertools::Itertools;
use serde_json::json;

use super::EMAIL;
use super::oidc_client::{
    APP_STATE, build_account, read_parameters, read_redirect_url, replace_parameter, start_app_with_issuer,
    start_issuer,
};
use crate::support::TestApp;

#[tokio::test]
async fn lists_no_provider_without_an_issuer() {
    let app = TestApp::start().await;

    assert_eq!(app.get("/auth/providers").await.json(), json!({ "providers": [] }));
}

#[tokio::test]
async fn lists_the_configured_provider() {
    let (app, _) = start_app_with_issuer().await;

    assert_eq!(app.get("/auth/providers").await.json(), json!({ "providers": [{ "name": "Test ID" }] }));
}

#[tokio::test]
async fn flow_is_not_found_without_an_issuer() {
    let app = TestApp::start().await;

    assert_eq!(app.open_url(&app.build_authorize_url()).await.error_code(), "not_found");
}

#[tokio::test]
async fn returns_to_the_app_with_its_state() {
    let (app, _) = start_app_with_issuer().await;
    let callback_url = app.request_callback_url(&build_account(EMAIL)).await;

    let app_url = read_redirect_url(&app.open_url(&callback_url).await);

    assert!(app_url.as_str().starts_with("ambermile://auth/callback?code="), "{app_url}");
    assert_eq!(read_parameters(&app_url)["state"], APP_STATE);
}

#[tokio::test]
async fn links_to_the_account_of_a_verified_address() {
    let (app, _) = start_app_with_issuer().await;
    let user = app.create_user().await;

    let session = app.sign_in_with_oidc(&build_account(&user.email.to_uppercase())).await;

    let profile = user.with_token(session["token"].as_str().unwrap()).get("/me").await.json();
    assert_eq!(profile["id"], user.id.to_string());
}

#[tokio::test]
async fn does_not_link_by_an_unverified_address() {
    let (app, _) = start_app_with_issuer().await;
    let user = app.create_user().await;

    let session = app.sign_in_with_oidc(&FakeAccount { is_email_verified: false, ..build_account(&user.email) }).await;

    assert_ne!(session["profile"]["id"], user.id.to_string());
}

#[tokio::test]
async fn unverified_address_does_not_claim_a_later_account() {
    let (app, _) = start_app_with_issuer().await;
    let social_session = app.sign_in_with_oidc(&FakeAccount { is_email_verified: false, ..build_account(EMAIL) }).await;

    let email_session = app.sign_in(EMAIL).await;

    assert_ne!(email_session["profile"]["id"], social_session["profile"]["id"]);
}

#[tokio::test]
async fn subject_keeps_its_account_when_its_address_changes() {
    let (app, _) = start_app_with_issuer().await;
    let first_session = app.sign_in_with_oidc(&build_account(EMAIL)).await;

    let second_session = app.sign_in_with_oidc(&build_account("new@example.com")).await;

    assert_eq!(second_session["profile"]["id"], first_session["profile"]["id"]);
}

#[tokio::test]
async fn concurrent_first_sign_ins_create_one_account() {
    let (app, _) = start_app_with_issuer().await;
    let account = FakeAccount { is_email_verified: false, ..build_account(EMAIL) };

    let sessions = join_all((0..4).map(|_| app.sign_in_with_oidc(&account))).await;

    assert!(sessions.iter().map(|session| &session["profile"]["id"]).all_equal());
}

#[tokio::test]
async fn account_deletion_deletes_the_identity() {
    let (app, _) = start_app_with_issuer().await;
    let user = app.create_user().await;
    app.sign_in_with_oidc(&build_account(&user.email)).await;

    user.delete("/me").await;

    let session = app.sign_in_with_oidc(&build_account(&user.email)).await;
    assert_ne!(session["profile"]["id"], user.id.to_string());
}

#[tokio::test]
async fn steps_can_reach_different_instances() {
    let (app, _) = start_app_with_issuer().await;
    let cluster_config = app.state.config.clone();
    let peer = app.build_peer().with_config(|config| *config = cluster_config).start().await;

    let callback_url = app.request_callback_url(&build_account(EMAIL)).await;
    let parameters = peer.finish_oidc_flow(&callback_url).await;
    let response = app.exchange_oidc_code(&parameters["code"]).await;

    assert_eq!(response.status, 200);
}

#[tokio::test]
async fn follows_a_rotation_of_the_signing_key() {
    let (app, issuer) = start_app_with_issuer().await;
    let callback_url = app.request_callback_url(&build_account(EMAIL)).await;

    issuer.rotate_signing_key().unwrap();

    assert!(app.finish_oidc_flow(&callback_url).await.contains_key("code"));
}

#[tokio::test]
async fn names_an_invalid_authorize_parameter() {
    let (app, _) = start_app_with_issuer().await;
    let invalid_parameters = [
        ("redirect_uri", "ambermile://auth/callback/other"),
        ("code_challenge_method", "plain"),
        ("code_challenge", "short"),
        ("state", &"s".repeat(257)),
    ];

    for (name, value) in invalid_parameters {
        let response = app.open_url(&replace_parameter(&app.build_authorize_url(), name, value)).await;

        assert_eq!(response.error_code(), "invalid_request");
        assert!(response.error_message().starts_with(name), "{response:?}");
    }
}

#[tokio::test]
async fn rejects_another_kind_of_token_as_the_state() {
    let (app, _) = start_app_with_issuer().await;
    let session_token = app.create_user().await.token;
    let callback_url = app.request_callback_url(&build_account(EMAIL)).await;

    let response = app.open_url(&replace_parameter(&callback_url, "state", &session_token)).await;

    assert_eq!(response.error_code(), "invalid_request");
}

#[tokio::test]
async fn rejects_a_callback_after_an_hour() {
    let (app, _) = start_app_with_issuer().await;
    let callback_url = app.request_callback_url(&build_account(EMAIL)).await;

    app.clock.advance_by(TimeDelta::hours(1));

    assert_eq!(app.open_url(&callback_url).await.error_code(), "invalid_request");
}

#[tokio::test]
async fn rejects_an_id_token_with_another_nonce() {
    let (app, _) = start_app_with_issuer().await;
    let form_url = replace_parameter(&app.start_oidc_flow().await, "nonce", "other");

    let callback_url = app.submit_issuer_form(form_url, &build_account(EMAIL)).await;

    assert_eq!(app.finish_oidc_flow(&callback_url).await["error"], "server_error");
}

#[tokio::test]
async fn tells_the_app_when_the_user_declines() {
    let (app, _) = start_app_with_issuer().await;
    let state = &read_parameters(&app.start_oidc_flow().await)["state"];

    let response = app.get(&format!("/auth/oidc/callback?error=access_denied&state={state}")).await;

    assert_eq!(read_parameters(&read_redirect_url(&response))["error"], "access_denied");
}

#[tokio::test]
async fn tells_the_app_when_discovery_fails() {
    let oidc = start_issuer().await.build_client_config();
    let oidc = OidcConfig { issuer_url: format!("{}/absent", oidc.issuer_url), ..oidc };
    let app = TestApp::builder().with_config(|config| config.oidc = Some(oidc)).start().await;

    let app_url = app.start_oidc_flow().await;

    assert!(app_url.as_str().starts_with("ambermile://auth/callback?error=server_error"), "{app_url}");
}

#[tokio::test]
async fn code_needs_the_verifier_of_the_app() {
    let (app, _) = start_app_with_issuer().await;
    let code = app.request_oidc_code(&build_account(EMAIL)).await;

    let response = app.post("/auth/oidc/token", json!({ "code": code, "codeVerifier": "other" })).await;

    assert_eq!(response.error_code(), "invalid_code");
}

#[tokio::test]
async fn code_is_single_use() {
    let (app, _) = start_app_with_issuer().await;
    let code = app.request_oidc_code(&build_account(EMAIL)).await;

    app.exchange_oidc_code(&code).await;

    assert_eq!(app.exchange_oidc_code(&code).await.error_code(), "invalid_code");
}

#[tokio::test]
async fn code_expires_after_5_minutes() {
    let (app, _) = start_app_with_issuer().await;
    let code = app.request_oidc_code(&build_account(EMAIL)).await;

    app.clock.advance_by(TimeDelta::minutes(5));

    assert_eq!(app.exchange_oidc_code(&code).await.error_code(), "invalid_code");
}
