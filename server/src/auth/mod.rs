//! Sign-in by e-mail code or OpenID Connect, and sessions.

mod email;
mod handlers;
mod lock;
mod login_code;
mod mailer;
mod oidc;
pub mod schema;
mod session;
mod sign_in_limiter;
mod signing;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::mailer::{Mailer, SmtpMailer};
use self::oidc::Issuer;
pub use self::session::{
    AuthenticatedUser, authenticate_token, create_deleted_account_error, create_session, is_session_active,
};
use self::sign_in_limiter::SignInLimiter;
use self::signing::Signer;
use crate::config::AppConfig;
use crate::state::SharedState;

pub struct AuthState {
    signer: Signer,
    issuer: Option<Issuer>,
    sign_in_limiter: SignInLimiter,
}

impl AuthState {
    pub fn new(config: &AppConfig) -> anyhow::Result<Self> {
        let issuer = config.oidc.clone().map(|oidc| Issuer::new(oidc, &config.public_url)).transpose()?;
        Ok(Self { signer: Signer::new(&config.session_secret)?, issuer, sign_in_limiter: SignInLimiter::new(config) })
    }
}

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::start_sign_in))
        .routes(routes!(handlers::verify_code))
        .routes(routes!(handlers::list_sign_in_providers))
        .routes(routes!(handlers::authorize_oidc))
        .routes(routes!(handlers::handle_oidc_callback))
        .routes(routes!(handlers::exchange_oidc_code))
        .routes(routes!(handlers::delete_session))
}

/// Deletes the codes and sessions that no rule reads any more.
pub async fn delete_expired_credentials(state: &SharedState) -> anyhow::Result<()> {
    login_code::delete_old_codes(state).await?;
    oidc::delete_expired_grants(state).await?;
    session::delete_expired_sessions(state).await?;
    Ok(())
}
