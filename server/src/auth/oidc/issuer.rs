//! The client of the configured OpenID Connect issuer.

use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use futures::future::BoxFuture;
use moka::sync::Cache;
use openidconnect::core::{
    CoreAuthenticationFlow, CoreClient, CoreIdToken, CoreIdTokenClaims, CoreProviderMetadata, CoreRequestTokenError,
};
use openidconnect::{
    AsyncHttpClient, AuthorizationCode, ClaimsVerificationError, ClientId, ClientSecret, CsrfToken, EndpointMaybeSet,
    EndpointNotSet, EndpointSet, HttpRequest, HttpResponse, IssuerUrl, Nonce, PkceCodeChallenge, PkceCodeVerifier,
    RedirectUrl, RequestTokenError, Scope, SignatureVerificationError, TokenResponse,
};
use url::Url;

use super::identity::Identity;
use crate::auth::email::parse_email;
use crate::config::OidcConfig;

const REQUEST_TIMEOUT: Duration = Duration::from_secs(10);
/// Bounds how long a signing key is trusted after the issuer has withdrawn it.
const DISCOVERY_LIFETIME: Duration = Duration::from_secs(3600);

type DiscoveredClient =
    CoreClient<EndpointSet, EndpointNotSet, EndpointNotSet, EndpointNotSet, EndpointMaybeSet, EndpointMaybeSet>;

/// The values that bind the issuer's answer to one sign-in.
pub struct FlowSecrets {
    pub nonce: Nonce,
    pub code_verifier: PkceCodeVerifier,
}

pub struct Issuer {
    config: OidcConfig,
    callback_url: RedirectUrl,
    http_client: HttpClient,
    /// Filled at the first sign-in, so that the server starts while the issuer is unreachable.
    discovery_cache: Cache<(), Arc<DiscoveredClient>>,
}

impl Issuer {
    pub fn new(config: OidcConfig, public_url: &Url) -> anyhow::Result<Self> {
        let callback_url = format!("{}/auth/oidc/callback", public_url.as_str().trim_end_matches('/'));
        let http_client =
            reqwest::Client::builder().redirect(reqwest::redirect::Policy::none()).timeout(REQUEST_TIMEOUT).build()?;
        Ok(Self {
            config,
            callback_url: RedirectUrl::new(callback_url)?,
            http_client: HttpClient(http_client),
            discovery_cache: Cache::builder().time_to_live(DISCOVERY_LIFETIME).build(),
        })
    }

    pub fn find_allowed_redirect_uri(&self, redirect_uri: &str) -> Option<Url> {
        self.config.allowed_redirect_uris.iter().find(|allowed_uri| *allowed_uri == redirect_uri)?.parse().ok()
    }

    pub async fn build_authorization_url(&self, state: String, secrets: FlowSecrets) -> anyhow::Result<Url> {
        let client = self.get_client().await?;
        let (url, _, _) = client
            .authorize_url(CoreAuthenticationFlow::AuthorizationCode, || CsrfToken::new(state), || secrets.nonce)
            .add_scope(Scope::new("email".to_owned()))
            .set_pkce_challenge(PkceCodeChallenge::from_code_verifier_sha256(&secrets.code_verifier))
            .url();
        Ok(url)
    }

    /// Exchanges the issuer's authorization `code` for an ID token, and verifies that token.
    pub async fn fetch_identity(&self, code: String, secrets: FlowSecrets) -> anyhow::Result<Identity> {
        let client = self.get_client().await?;
        let request = client.exchange_code(AuthorizationCode::new(code))?.set_pkce_verifier(secrets.code_verifier);
        let response = request.request_async(&self.http_client).await.map_err(redact_token_error)?;
        let id_token = response.id_token().context("token response has no id_token")?;
        let claims = self.verify_id_token(&client, id_token, &secrets.nonce).await?;
        let verified_email = claims.email().filter(|_| claims.email_verified() == Some(true));
        Ok(Identity {
            issuer: claims.issuer().to_string(),
            subject: claims.subject().to_string(),
            verified_email: verified_email.and_then(|email| parse_email(email).ok()),
        })
    }

    async fn verify_id_token<'a>(
        &self,
        client: &DiscoveredClient,
        id_token: &'a CoreIdToken,
        nonce: &Nonce,
    ) -> anyhow::Result<&'a CoreIdTokenClaims> {
        let mut claims = id_token.claims(&client.id_token_verifier(), nonce);
        if let Err(ClaimsVerificationError::SignatureVerification(SignatureVerificationError::NoMatchingKey)) = claims {
            // The issuer may have rotated its keys since the last discovery.
            let client = self.discover_client().await?;
            claims = id_token.claims(&client.id_token_verifier(), nonce);
        }
        claims.context("ID token is invalid")
    }

    async fn get_client(&self) -> anyhow::Result<Arc<DiscoveredClient>> {
        match self.discovery_cache.get(&()) {
            Some(client) => Ok(client),
            None => self.discover_client().await,
        }
    }

    async fn discover_client(&self) -> anyhow::Result<Arc<DiscoveredClient>> {
        let issuer_url = IssuerUrl::new(self.config.issuer_url.clone())?;
        let metadata = CoreProviderMetadata::discover_async(issuer_url, &self.http_client)
            .await
            .context("discovery at OIDC_ISSUER_URL failed")?;
        let client_id = ClientId::new(self.config.client_id.clone());
        let client_secret = ClientSecret::new(self.config.client_secret.clone());
        let client = Arc::new(
            CoreClient::from_provider_metadata(metadata, client_id, Some(client_secret))
                .set_redirect_uri(self.callback_url.clone()),
        );
        self.discovery_cache.insert((), client.clone());
        Ok(client)
    }
}

/// Drops the issuer's own text, which can quote the code or the user's claims.
fn redact_token_error(error: CoreRequestTokenError<reqwest::Error>) -> anyhow::Error {
    match error {
        RequestTokenError::ServerResponse(response) => anyhow!("token endpoint answered {}", response.error()),
        RequestTokenError::Parse(error, _) => anyhow!("token response is malformed at {}", error.path()),
        error => anyhow!(error).context("token request failed"),
    }
}

/// Lets `openidconnect` use this crate's `reqwest`; its built-in client needs an older version.
struct HttpClient(reqwest::Client);

impl<'c> AsyncHttpClient<'c> for HttpClient {
    type Error = reqwest::Error;
    type Future = BoxFuture<'c, reqwest::Result<HttpResponse>>;

    fn call(&'c self, request: HttpRequest) -> Self::Future {
        Box::pin(async move {
            let received = self.0.execute(request.try_into()?).await?;
            let mut response = HttpResponse::default();
            *response.status_mut() = received.status();
            *response.headers_mut() = received.headers().clone();
            *response.body_mut() = received.bytes().await?.into();
            Ok(response)
        })
    }
}
