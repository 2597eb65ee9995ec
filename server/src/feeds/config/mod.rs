//! The TOML file that `FEEDS_FILE` names. No error message repeats a URL or a header value.

#[cfg(test)]
mod tests;
mod url_template;

use std::collections::BTreeMap;
use std::num::NonZeroU32;
use std::path::Path;
use std::time::Duration;

use anyhow::{Context, anyhow, bail, ensure};
use chrono::TimeDelta;
use chrono_tz::Tz;
use itertools::Itertools;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use url::Url;

pub use self::url_template::UrlTemplate;
use crate::config::Environment;

pub const DEFAULT_MAX_SIZE_MB: u32 = 256;
const DEFAULT_TIMEOUT_S: u32 = 60;
const MIN_PROVIDER_INTERVAL_S: u32 = 120;
const MAX_ID_LENGTH: usize = 64;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, clap::ValueEnum)]
#[serde(rename_all = "kebab-case")]
pub enum FeedFormat {
    Wzdx,
    Open511,
    Datex2,
    ForecastGrib2,
    MetarCsv,
    NwsAlerts,
    NwsZones,
    RadarGrib2,
}

impl FeedFormat {
    /// Whether feeds of this format supply provider incidents.
    pub fn is_provider(self) -> bool {
        matches!(self, Self::Wzdx | Self::Open511 | Self::Datex2)
    }

    fn default_interval_s(self) -> u32 {
        match self {
            Self::Wzdx | Self::Open511 | Self::Datex2 => MIN_PROVIDER_INTERVAL_S,
            Self::NwsAlerts => 60,
            Self::RadarGrib2 => 120,
            Self::ForecastGrib2 | Self::MetarCsv => 300,
            Self::NwsZones => 86_400,
        }
    }
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct FeedConfig {
    pub id: String,
    pub format: FeedFormat,
    pub url: UrlTemplate,
    pub attribution: String,
    interval_s: Option<NonZeroU32>,
    timeout_s: Option<NonZeroU32>,
    max_size_mb: Option<NonZeroU32>,
    pub time_zone: Option<Tz>,
    pub interval_time_zone: Option<Tz>,
    #[serde(default)]
    pub headers: BTreeMap<String, ConfigValue>,
    #[serde(default)]
    pub query: BTreeMap<String, ConfigValue>,
    pub s3: Option<S3Config>,
}

#[derive(Clone, Default, Serialize, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct S3Config {
    pub region: Option<String>,
    pub endpoint: Option<Url>,
    pub access_key_id: Option<ConfigValue>,
    pub secret_access_key: Option<ConfigValue>,
}

/// A string that is written in the file or, for a secret, read from an environment variable.
#[derive(Clone, Serialize, Deserialize)]
#[serde(untagged, deny_unknown_fields, expecting = "expected a string, or a table whose `env` key names a variable")]
pub enum ConfigValue {
    Literal(String),
    Variable { env: String },
}

impl ConfigValue {
    pub fn read_value(&self, environment: &Environment) -> anyhow::Result<String> {
        match self {
            Self::Literal(value) => Ok(value.clone()),
            Self::Variable { env } => environment.read_required(env),
        }
    }
}

impl FeedConfig {
    pub fn interval(&self) -> TimeDelta {
        TimeDelta::seconds(self.interval_s.map_or(self.format.default_interval_s(), NonZeroU32::get).into())
    }

    /// The limit for one request, its body included.
    pub fn timeout(&self) -> Duration {
        Duration::from_secs(self.timeout_s.map_or(DEFAULT_TIMEOUT_S, NonZeroU32::get).into())
    }

    /// The limit for one document or byte range, after gunzip.
    pub fn max_size_mb(&self) -> u32 {
        self.max_size_mb.map_or(DEFAULT_MAX_SIZE_MB, NonZeroU32::get)
    }

    /// Changes with any setting and with the release, whose parsers can differ.
    pub fn compute_digest(&self) -> Vec<u8> {
        Sha256::digest(serde_json::json!([env!("CARGO_PKG_VERSION"), self]).to_string()).to_vec()
    }

    fn validate_keys(&self) -> anyhow::Result<()> {
        let is_id_character = |character: char| character.is_ascii_alphanumeric() || matches!(character, '-' | '_');
        ensure!(
            (1..=MAX_ID_LENGTH).contains(&self.id.len()) && self.id.chars().all(is_id_character),
            "id must be 1 to {MAX_ID_LENGTH} ASCII letters, digits, hyphens or underscores"
        );
        ensure!(!self.attribution.trim().is_empty(), "attribution must not be empty");
        ensure!(
            !self.format.is_provider() || self.interval().num_seconds() >= MIN_PROVIDER_INTERVAL_S.into(),
            "interval_s must be at least {MIN_PROVIDER_INTERVAL_S} for a road feed"
        );
        ensure!(
            self.format == FeedFormat::Open511 || self.time_zone.or(self.interval_time_zone).is_none(),
            "time_zone and interval_time_zone apply to the open511 format only"
        );
        ensure!(
            self.url.is_http() || (self.headers.is_empty() && self.query.is_empty()),
            "headers and query apply to an http: or https: url only"
        );
        ensure!(self.url.to_url().scheme() == "s3" || self.s3.is_none(), "s3 applies to an s3: url only");
        self.validate_url_shape()
    }

    fn validate_url_shape(&self) -> anyhow::Result<()> {
        let url = &self.url;
        let has_placeholder = url.has_date() || url.has_run() || url.has_step();
        match self.format {
            FeedFormat::ForecastGrib2 => ensure!(
                if url.is_directory() { !has_placeholder } else { url.has_run() && url.has_step() },
                "url must be a file: or s3: directory ending in /, or a template with {{run}} and {{step:2}} or {{step:3}}"
            ),
            FeedFormat::RadarGrib2 => ensure!(
                url.is_directory() && !url.has_run() && !url.has_step(),
                "url must be a file: or s3: directory ending in /, with no placeholder other than {{date}}"
            ),
            _ => ensure!(!url.is_directory() && !has_placeholder, "url must name one document, without placeholders"),
        }
        Ok(())
    }
}

#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
struct FeedsFile {
    #[serde(default, rename = "feed")]
    feeds: Vec<FeedConfig>,
}

pub fn read_feeds_file(path: &Path) -> anyhow::Result<Vec<FeedConfig>> {
    let text = std::fs::read_to_string(path).with_context(|| format!("cannot read FEEDS_FILE {}", path.display()))?;
    parse_feeds(&text).with_context(|| format!("FEEDS_FILE {} is invalid", path.display()))
}

pub fn parse_feeds(text: &str) -> anyhow::Result<Vec<FeedConfig>> {
    let FeedsFile { feeds } = toml::from_str(text).map_err(|error| describe_toml_error(&error, text))?;
    for feed in &feeds {
        feed.validate_keys().with_context(|| format!("feed {:?}", feed.id))?;
    }
    if let Some(id) = feeds.iter().map(|feed| &feed.id).duplicates().next() {
        bail!("feed id {id:?} is used more than once");
    }
    Ok(feeds)
}

/// The error's own `Display` quotes the line, which can hold a key.
fn describe_toml_error(error: &toml::de::Error, text: &str) -> anyhow::Error {
    let offset = error.span().map_or(0, |span| span.start);
    let line_number = 1 + text.bytes().take(offset).filter(|byte| *byte == b'\n').count();
    anyhow!("line {line_number}: {}", error.message())
}
