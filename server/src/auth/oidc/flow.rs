//! The two browser redirects of a social sign-in: to the issuer, and back to the app.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::TimeDelta;
use openidconnect::{Nonce, PkceCodeVerifier};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

use super::grant::create_grant;
use super::identity::find_or_link_profile;
use super::issuer::{FlowSecrets, Issuer};
use crate::auth::schema::{OidcAuthorizeQuery, OidcCallbackQuery};
use crate::auth::signing::{Signer, TokenPayload};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

/// How long the user can spend on the issuer's pages.
const FLOW_LIFETIME: TimeDelta = TimeDelta::hours(1);
const MAX_APP_STATE_BYTES: usize = 256;

/// A sign-in in progress. It travels through the issuer as the signed `state` parameter.
#[derive(Clone, Serialize, Deserialize)]
struct Flow {
    id: Uuid,
    redirect_uri: Url,
    app_state: String,
    code_challenge: String,
}

impl TokenPayload for Flow {
    const AUDIENCE: &'static str = "oidc_flow";
}

impl Flow {
    /// The browser can read a signed token, so the secrets are derived from `id` instead of being part of it.
    fn derive_secrets(&self, signer: &Signer) -> FlowSecrets {
        let derive_secret = |purpose| BASE64_URL_SAFE_NO_PAD.encode(signer.compute_hmac(purpose, &self.id.to_string()));
        FlowSecrets {
            nonce: Nonce::new(derive_secret("oidc_nonce")),
            code_verifier: PkceCodeVerifier::new(derive_secret("oidc_code_verifier")),
        }
    }

    fn build_app_url(&self, parameter: &str, value: &str) -> Url {
        let mut url = self.redirect_uri.clone();
        url.query_pairs_mut().append_pair(parameter, value).append_pair("state", &self.app_state);
        url
    }

    fn report_failure(&self, error: &anyhow::Error) -> Url {
        tracing::error!(error = format!("{error:#}"), "OpenID Connect sign-in failed");
        self.build_app_url("error", "server_error")
    }
}

/// Returns the issuer's sign-in page, or the app's address with `error` when the issuer is unreachable.
pub async fn start_flow(state: &AppState, query: OidcAuthorizeQuery) -> ApiResult<Url> {
    let issuer = require_issuer(state)?;
    let flow = create_flow(issuer, query)?;
    let signed_flow = state.auth.signer.sign_token(flow.clone(), state.clock.now() + FLOW_LIFETIME);
    let issuer_url = issuer.build_authorization_url(signed_flow, flow.derive_secrets(&state.auth.signer)).await;
    Ok(issuer_url.unwrap_or_else(|error| flow.report_failure(&error)))
}

/// Returns the app's address with a single-use `code`, or with `error`.
pub async fn finish_flow(state: &AppState, query: OidcCallbackQuery) -> ApiResult<Url> {
    let issuer = require_issuer(state)?;
    let Some(flow) = state.auth.signer.verify_token::<Flow>(&query.state, state.clock.now()) else {
        let message = format!("state is invalid or older than {} s", FLOW_LIFETIME.num_seconds());
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    };
    let (Some(issuer_code), None) = (query.code, query.error) else {
        return Ok(flow.build_app_url("error", "access_denied"));
    };
    Ok(match exchange_issuer_code(state, issuer, &flow, issuer_code).await {
        Ok(app_code) => flow.build_app_url("code", &app_code),
        Err(error) => flow.report_failure(&error),
    })
}

async fn exchange_issuer_code(
    state: &AppState,
    issuer: &Issuer,
    flow: &Flow,
    issuer_code: String,
) -> anyhow::Result<String> {
    let identity = issuer.fetch_identity(issuer_code, flow.derive_secrets(&state.auth.signer)).await?;
    let profile_id = find_or_link_profile(state, identity).await?;
    Ok(create_grant(state, profile_id, &flow.code_challenge).await?)
}

fn require_issuer(state: &AppState) -> ApiResult<&Issuer> {
    let issuer = state.auth.issuer.as_ref();
    issuer.ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no OpenID Connect issuer is configured"))
}

fn create_flow(issuer: &Issuer, query: OidcAuthorizeQuery) -> ApiResult<Flow> {
    let Some(redirect_uri) = issuer.find_allowed_redirect_uri(&query.redirect_uri) else {
        return Err(ApiError::new(ErrorCode::InvalidRequest, "redirect_uri is not in OIDC_ALLOWED_REDIRECT_URIS"));
    };
    if query.code_challenge_method != "S256" {
        return Err(ApiError::new(ErrorCode::InvalidRequest, "code_challenge_method must be S256"));
    }
    if !BASE64_URL_SAFE_NO_PAD.decode(&query.code_challenge).is_ok_and(|hash| hash.len() == Sha256::output_size()) {
        return Err(ApiError::new(ErrorCode::InvalidRequest, "code_challenge must be a SHA-256 hash in base64url"));
    }
    if query.state.len() > MAX_APP_STATE_BYTES {
        let message = format!("state has {} bytes; the maximum is {MAX_APP_STATE_BYTES}", query.state.len());
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    Ok(Flow { id: Uuid::new_v4(), redirect_uri, app_state: query.state, code_challenge: query.code_challenge })
}
