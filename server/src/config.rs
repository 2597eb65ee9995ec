//! Settings read from the environment. No error message repeats a value, because several hold passwords.

use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::path::PathBuf;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::PgConnectOptions;
use url::Url;

use crate::loopback::has_loopback_host;

const MIN_SESSION_SECRET_BYTES: usize = 32;

/// Looks up environment variables; tests and the development server supply their own lookup.
pub struct Environment<'a>(pub &'a dyn Fn(&str) -> Option<String>);

impl Environment<'_> {
    pub const PROCESS: Environment<'static> = Environment(&|name| std::env::var(name).ok());

    /// Returns `None` when the variable is unset or blank.
    pub fn read_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let value = (self.0)(name).filter(|value| !value.trim().is_empty());
        value.map(|value| parse_variable(name, &value)).transpose()
    }

    pub fn read_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.read_optional(name)?.with_context(|| format!("{name} is not set"))
    }

    pub fn read_or_default<T: FromStr<Err: Display>>(&self, name: &str, default: &str) -> anyhow::Result<T> {
        self.read_optional(name)?.map_or_else(|| parse_variable(name, default), Ok)
    }

    fn read_list<T: FromStr<Err: Display>>(&self, name: &str, default: &str) -> anyhow::Result<Vec<T>> {
        let list: String = self.read_or_default(name, default)?;
        list.split_terminator(',').map(|item| parse_variable(name, item)).collect()
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value.trim().parse().map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// The addresses that `main.rs` listens on and connects to.
pub struct DeploymentConfig {
    pub database: PgConnectOptions,
    pub database_pool_size: NonZeroU32,
    pub listen_address: SocketAddr,
    pub metrics_address: Option<SocketAddr>,
    pub smtp_url: Url,
    pub mail_from: Mailbox,
    pub data_store_url: Url,
    pub feeds_file: Option<PathBuf>,
}

impl DeploymentConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            database: environment.read_required("DATABASE_URL")?,
            database_pool_size: environment.read_or_default("DATABASE_POOL_SIZE", "16")?,
            listen_address: environment.read_or_default("LISTEN_ADDRESS", "127.0.0.1:8080")?,
            metrics_address: environment.read_optional("METRICS_ADDRESS")?,
            smtp_url: environment.read_required("SMTP_URL")?,
            mail_from: environment.read_required("MAIL_FROM")?,
            data_store_url: environment.read_required("DATA_STORE_URL")?,
            feeds_file: environment.read_optional("FEEDS_FILE")?,
        })
    }
}

/// The settings that handlers and jobs read.
#[derive(Clone)]
pub struct AppConfig {
    pub session_secret: String,
    pub public_url: Url,
    pub oidc: Option<OidcConfig>,
    pub trusted_proxies: Vec<IpNet>,
    pub ip_rate_limit_per_second: NonZeroU32,
    pub ip_sign_in_limit_per_hour: NonZeroU32,
    pub max_live_connections: usize,
}

impl AppConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let session_secret: String = environment.read_required("SESSION_SECRET")?;
        ensure!(
            session_secret.len() >= MIN_SESSION_SECRET_BYTES,
            "SESSION_SECRET has {} bytes; the minimum is {MIN_SESSION_SECRET_BYTES}",
            session_secret.len()
        );
        Ok(Self {
            session_secret,
            public_url: environment.read_required("PUBLIC_URL")?,
            oidc: OidcConfig::from_environment(environment)?,
            trusted_proxies: environment.read_list("TRUSTED_PROXIES", "127.0.0.0/8,::1/128")?,
            ip_rate_limit_per_second: environment.read_or_default("IP_RATE_LIMIT_PER_SECOND", "500")?,
            ip_sign_in_limit_per_hour: environment.read_or_default("IP_SIGN_IN_LIMIT_PER_HOUR", "60")?,
            max_live_connections: environment.read_or_default("MAX_LIVE_CONNECTIONS", "20000")?,
        })
    }
}

#[derive(Clone)]
pub struct OidcConfig {
    /// Kept as written: the issuer in an ID token must match it byte for byte.
    pub issuer_url: String,
    pub client_id: String,
    pub client_secret: String,
    /// Completes the app's "Continue with ..." button.
    pub provider_name: String,
    /// The app addresses that a finished sign-in may redirect to.
    pub allowed_redirect_uris: Vec<String>,
}

impl OidcConfig {
    fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(issuer_url) = environment.read_optional::<String>("OIDC_ISSUER_URL")? else {
            return Ok(None);
        };
        let parsed_url: Url = parse_variable("OIDC_ISSUER_URL", &issuer_url)?;
        ensure!(
            parsed_url.scheme() == "https" || has_loopback_host(&parsed_url),
            "OIDC_ISSUER_URL must use https: unless its host is loopback"
        );
        Ok(Some(Self {
            issuer_url,
            client_id: environment.read_required("OIDC_CLIENT_ID")?,
            client_secret: environment.read_required("OIDC_CLIENT_SECRET")?,
            provider_name: environment.read_required("OIDC_PROVIDER_NAME")?,
            allowed_redirect_uris: environment.read_list("OIDC_ALLOWED_REDIRECT_URIS", "ambermile://auth/callback")?,
        }))
    }
}
