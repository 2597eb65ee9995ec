//! A local OpenID Connect issuer that signs in whoever its form names. It checks the client's credentials,
//! redirect address and PKCE verifier as a real issuer does.

use std::collections::HashMap;
use std::sync::Arc;

use ambermile_server::config::{Environment, OidcConfig};
use aws_lc_rs::signature::{ECDSA_P256_SHA256_FIXED_SIGNING, EcdsaKeyPair};
use axum::extract::{Query, State};
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::{Html, Redirect};
use axum::routing::{get, post};
use axum::{Form, Json, Router};
use base64::Engine;
use base64::prelude::{BASE64_STANDARD, BASE64_URL_SAFE_NO_PAD};
use chrono::Utc;
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use parking_lot::Mutex;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use url::Url;
use uuid::Uuid;

pub const APP_REDIRECT_URI: &str = "ambermile://auth/callback";
const ISSUER_PATH: &str = "/fake-issuer";
const CLIENT_ID: &str = "ambermile";
const CLIENT_SECRET: &str = "development-only-client-secret";
const ID_TOKEN_LIFETIME_S: i64 = 3600;

/// Returns the issuer's routes, to be served at `public_url`, and the settings that make the server use it.
/// `OIDC_ALLOWED_REDIRECT_URIS` adds app addresses, such as the browser preview's.
pub fn create_fake_issuer(public_url: &str) -> anyhow::Result<(Router, OidcConfig)> {
    let issuer = FakeIssuer::new(public_url)?;
    let mut config = issuer.build_client_config();
    let additional_uris: String = Environment::PROCESS.read_or_default("OIDC_ALLOWED_REDIRECT_URIS", "")?;
    config.allowed_redirect_uris.extend(additional_uris.split_terminator(',').map(str::to_owned));
    Ok((issuer.build_router(), config))
}

pub struct FakeIssuer {
    url: String,
    signing_key: Mutex<SigningKey>,
    authorizations_by_code: Mutex<HashMap<String, (AuthorizationRequest, FakeAccount)>>,
}

/// The fields of the sign-in form.
#[derive(Serialize, Deserialize)]
pub struct FakeAccount {
    pub subject: String,
    pub email: String,
    #[serde(default)]
    pub is_email_verified: bool,
}

#[derive(Deserialize)]
struct AuthorizationRequest {
    redirect_uri: Url,
    state: String,
    nonce: String,
    code_challenge: String,
}

#[derive(Deserialize)]
struct TokenRequest {
    code: String,
    code_verifier: String,
    redirect_uri: Url,
}

struct SigningKey {
    private_key: EncodingKey,
    public_key: Jwk,
}

impl FakeIssuer {
    pub fn new(base_url: &str) -> anyhow::Result<Arc<Self>> {
        Ok(Arc::new(Self {
            url: format!("{}{ISSUER_PATH}", base_url.trim_end_matches('/')),
            signing_key: Mutex::new(generate_signing_key()?),
            authorizations_by_code: Mutex::default(),
        }))
    }

    pub fn build_router(self: &Arc<Self>) -> Router {
        let routes = Router::new()
            .route("/.well-known/openid-configuration", get(get_metadata))
            .route("/keys", get(get_keys))
            .route("/authorize", get(Html(include_str!("oidc_sign_in.html"))).post(authorize_account))
            .route("/token", post(exchange_code));
        Router::new().nest(ISSUER_PATH, routes).with_state(self.clone())
    }

    pub fn build_client_config(&self) -> OidcConfig {
        OidcConfig {
            issuer_url: self.url.clone(),
            client_id: CLIENT_ID.to_owned(),
            client_secret: CLIENT_SECRET.to_owned(),
            provider_name: "Test ID".to_owned(),
            allowed_redirect_uris: vec![APP_REDIRECT_URI.to_owned()],
        }
    }

    pub fn rotate_signing_key(&self) -> anyhow::Result<()> {
        *self.signing_key.lock() = generate_signing_key()?;
        Ok(())
    }

    fn sign_id_token(&self, account: &FakeAccount, nonce: &str) -> String {
        let issued_at = Utc::now().timestamp();
        let claims = json!({
            "iss": self.url,
            "aud": CLIENT_ID,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_S,
            "nonce": nonce,
            "sub": account.subject,
            "email": account.email,
            "email_verified": account.is_email_verified,
        });
        let key = self.signing_key.lock();
        let header = Header { kid: key.public_key.common.key_id.clone(), ..Header::new(Algorithm::ES256) };
        jsonwebtoken::encode(&header, &claims, &key.private_key).expect("the key matches the algorithm")
    }
}

fn generate_signing_key() -> anyhow::Result<SigningKey> {
    let key_document = EcdsaKeyPair::generate(&ECDSA_P256_SHA256_FIXED_SIGNING)?.to_pkcs8v1()?;
    let private_key = EncodingKey::from_ec_der(key_document.as_ref());
    let mut public_key = Jwk::from_encoding_key(&private_key, Algorithm::ES256)?;
    public_key.common.key_id = Some(Uuid::new_v4().to_string());
    Ok(SigningKey { private_key, public_key })
}

async fn get_metadata(State(issuer): State<Arc<FakeIssuer>>) -> Json<Value> {
    Json(json!({
        "issuer": issuer.url,
        "authorization_endpoint": format!("{}/authorize", issuer.url),
        "token_endpoint": format!("{}/token", issuer.url),
        "jwks_uri": format!("{}/keys", issuer.url),
        "response_types_supported": ["code"],
        "subject_types_supported": ["public"],
        "id_token_signing_alg_values_supported": ["ES256"],
    }))
}

async fn get_keys(State(issuer): State<Arc<FakeIssuer>>) -> Json<JwkSet> {
    Json(JwkSet { keys: vec![issuer.signing_key.lock().public_key.clone()] })
}

async fn authorize_account(
    State(issuer): State<Arc<FakeIssuer>>,
    Query(request): Query<AuthorizationRequest>,
    Form(account): Form<FakeAccount>,
) -> Redirect {
    let code = Uuid::new_v4().to_string();
    let mut callback_url = request.redirect_uri.clone();
    callback_url.query_pairs_mut().append_pair("code", &code).append_pair("state", &request.state);
    issuer.authorizations_by_code.lock().insert(code, (request, account));
    Redirect::to(callback_url.as_str())
}

async fn exchange_code(
    State(issuer): State<Arc<FakeIssuer>>,
    headers: HeaderMap,
    Form(request): Form<TokenRequest>,
) -> (StatusCode, Json<Value>) {
    let expected_credentials = format!("Basic {}", BASE64_STANDARD.encode(format!("{CLIENT_ID}:{CLIENT_SECRET}")));
    if headers.get(header::AUTHORIZATION).is_none_or(|credentials| *credentials != expected_credentials) {
        return (StatusCode::UNAUTHORIZED, Json(json!({ "error": "invalid_client" })));
    }
    let code_challenge = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(&request.code_verifier));
    match issuer.authorizations_by_code.lock().remove(&request.code) {
        Some((authorization, account))
            if authorization.code_challenge == code_challenge && authorization.redirect_uri == request.redirect_uri =>
        {
            let id_token = issuer.sign_id_token(&account, &authorization.nonce);
            (StatusCode::OK, Json(json!({ "token_type": "Bearer", "access_token": "unused", "id_token": id_token })))
        }
        _ => (StatusCode::BAD_REQUEST, Json(json!({ "error": "invalid_grant" }))),
    }
}
