//! Sign-in by e-mail code or OpenID Connect, and sessions.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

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

#[async_trait::async_trait]
pub trait Mailer: Send + Sync {
    async fn send_login_code(&self, recipient: &lettre::Address, code: &str) -> anyhow::Result<()>;
}

pub struct SmtpMailer {}

impl SmtpMailer {
    pub fn new(_smtp_url: &url::Url, _sender: lettre::message::Mailbox) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

#[async_trait::async_trait]
impl Mailer for SmtpMailer {
    async fn send_login_code(&self, _recipient: &lettre::Address, _code: &str) -> anyhow::Result<()> {
        todo!()
    }
}

pub struct AuthState {}

impl AuthState {
    pub fn new(_config: &crate::config::AppConfig) -> anyhow::Result<Self> {
        Ok(Self {})
    }
}

/// Deletes expired codes and sessions.
pub async fn delete_expired_credentials(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}
