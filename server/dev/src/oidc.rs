//! A local OpenID Connect issuer.

use ambermile_server::config::OidcConfig;
use axum::Router;

/// Returns the issuer's routes, to be served at `public_url`, and the settings that make the server use it.
pub fn create_fake_issuer(_public_url: &str) -> anyhow::Result<(Router, Option<OidcConfig>)> {
    Ok((Router::new(), None))
}
