use ambermile_server::config::{AppConfig, Environment};

pub const SESSION_SECRET: &str = "development-only-session-secret-0123456789";

/// Returns the production defaults, with a fixed secret so that sessions survive a restart.
pub fn create_app_config(public_url: &str) -> anyhow::Result<AppConfig> {
    AppConfig::from_environment(&Environment(&|name| match name {
        "SESSION_SECRET" => Some(SESSION_SECRET.to_owned()),
        "PUBLIC_URL" => Some(public_url.to_owned()),
        // Tests sign in hundreds of users from loopback.
        "IP_SIGN_IN_LIMIT_PER_HOUR" => Some("1000000".to_owned()),
        _ => None,
    }))
}
