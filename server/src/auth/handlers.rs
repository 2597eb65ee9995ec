use std::net::SocketAddr;

use axum::extract::{ConnectInfo, State};
use axum::http::{HeaderMap, StatusCode};
use axum::response::Redirect;
use uuid::Uuid;

use super::email::parse_email;
use super::schema::{
    OidcAuthorizeQuery, OidcCallbackQuery, OidcTokenRequest, Session, SignInProvider, SignInProviderList,
    StartSignInRequest, VerifyCodeRequest,
};
use super::{AuthenticatedUser, login_code, oidc, session};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::profile::load_profile;
use crate::state::{AppState, SharedState};

/// Sends a sign-in code. The answer is the same whether or not the address has an account.
#[utoipa::path(post, path = "/auth/start", request_body = StartSignInRequest, responses((status = 204)))]
pub async fn start_sign_in(
    State(state): State<SharedState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    headers: HeaderMap,
    Json(request): Json<StartSignInRequest>,
) -> ApiResult<StatusCode> {
    let email = parse_email(&request.email)?;
    state.auth.sign_in_limiter.check_request(peer.ip(), &headers, state.clock.now())?;
    login_code::send_code(&state, &email).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges an e-mail code for a session, and creates the account at the first sign-in.
#[utoipa::path(post, path = "/auth/verify", request_body = VerifyCodeRequest, responses((status = 200, body = Session)))]
pub async fn verify_code(
    State(state): State<SharedState>,
    Json(request): Json<VerifyCodeRequest>,
) -> ApiResult<Json<Session>> {
    let profile_id = login_code::redeem_code(&state, &parse_email(&request.email)?, &request.code).await?;
    start_session(&state, profile_id).await
}

/// Lists the social sign-in providers.
#[utoipa::path(get, path = "/auth/providers", responses((status = 200, body = SignInProviderList)))]
pub async fn list_sign_in_providers(State(state): State<SharedState>) -> Json<SignInProviderList> {
    let providers = state.config.oidc.iter().map(|oidc| SignInProvider { name: oidc.provider_name.clone() }).collect();
    Json(SignInProviderList { providers })
}

/// Starts a social sign-in by redirecting the browser to the issuer.
#[utoipa::path(get, path = "/auth/oidc/authorize", params(OidcAuthorizeQuery), responses((status = 303)))]
pub async fn authorize_oidc(
    State(state): State<SharedState>,
    Query(query): Query<OidcAuthorizeQuery>,
) -> ApiResult<Redirect> {
    Ok(Redirect::to(oidc::start_flow(&state, query).await?.as_str()))
}

/// Receives the issuer's answer, and redirects the browser to the app with `state` and either `code` or `error`.
#[utoipa::path(get, path = "/auth/oidc/callback", params(OidcCallbackQuery), responses((status = 303)))]
pub async fn handle_oidc_callback(
    State(state): State<SharedState>,
    Query(query): Query<OidcCallbackQuery>,
) -> ApiResult<Redirect> {
    Ok(Redirect::to(oidc::finish_flow(&state, query).await?.as_str()))
}

/// Exchanges the code of a social sign-in and its PKCE verifier for a session.
#[utoipa::path(
    post,
    path = "/auth/oidc/token",
    request_body = OidcTokenRequest,
    responses((status = 200, body = Session))
)]
pub async fn exchange_oidc_code(
    State(state): State<SharedState>,
    Json(request): Json<OidcTokenRequest>,
) -> ApiResult<Json<Session>> {
    let profile_id = oidc::redeem_grant(&state, &request.code, &request.code_verifier).await?;
    start_session(&state, profile_id).await
}

/// Signs out the session of the bearer token.
#[utoipa::path(delete, path = "/auth/session", security(("bearer" = [])), responses((status = 204)))]
pub async fn delete_session(State(state): State<SharedState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    session::delete_session(&state, user.session_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn start_session(state: &AppState, profile_id: Uuid) -> ApiResult<Json<Session>> {
    let profile = load_profile(&state.database, profile_id).await?;
    let token = session::create_session(state, profile_id).await?;
    Ok(Json(Session { token, profile }))
}
