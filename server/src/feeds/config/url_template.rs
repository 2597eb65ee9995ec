use std::str::FromStr;

use anyhow::{Context, ensure};
use chrono::{DateTime, Utc};
use url::Url;

/// A feed's `url`, with optional placeholders: `{date}` (YYYYMMDD), `{run}` (HH), and the forecast hour padded to two
/// or three digits, `{step:2}` or `{step:3}`. It has no `Debug` or `Display`, because its query can carry a key.
#[derive(Clone, serde::Serialize, serde_with::DeserializeFromStr)]
pub struct UrlTemplate(String);

impl UrlTemplate {
    /// Returns the URL of a feed without placeholders.
    pub fn to_url(&self) -> Url {
        self.expand_date(DateTime::UNIX_EPOCH)
    }

    pub fn expand_date(&self, time: DateTime<Utc>) -> Url {
        self.expand_step(time, 0)
    }

    pub fn expand_step(&self, run_time: DateTime<Utc>, step_hour: u32) -> Url {
        replace_placeholders(&self.0, run_time, step_hour).parse().expect("from_str validated the template")
    }

    pub fn has_date(&self) -> bool {
        self.0.contains("{date}")
    }

    pub fn has_run(&self) -> bool {
        self.0.contains("{run}")
    }

    pub fn has_step(&self) -> bool {
        self.0.contains("{step:")
    }

    /// Whether this is a `file:` or `s3:` URL that ends in `/`.
    pub fn is_directory(&self) -> bool {
        !self.is_http() && self.0.ends_with('/')
    }

    pub fn is_http(&self) -> bool {
        matches!(self.to_url().scheme(), "http" | "https")
    }
}

impl FromStr for UrlTemplate {
    type Err = anyhow::Error;

    fn from_str(template: &str) -> anyhow::Result<Self> {
        let template = template.trim();
        let example = replace_placeholders(template, DateTime::UNIX_EPOCH, 0);
        ensure!(
            !example.contains(['{', '}']),
            "url has an unknown placeholder; expected {{date}}, {{run}}, {{step:2}} or {{step:3}}"
        );
        let url = Url::parse(&example).ok().filter(|url| matches!(url.scheme(), "file" | "s3" | "http" | "https"));
        let url = url.context("url must be an absolute file:, s3:, http: or https: URL")?;
        ensure!(
            url.scheme() != "file" || (template.starts_with("file:/") && !url.has_host()),
            "a file: url needs an absolute path, as in file:///srv/feeds"
        );
        let authority = template.split('/').nth(2).unwrap_or_default();
        ensure!(!url.has_host() || !authority.contains('{'), "url must not have a placeholder in its host");
        Ok(Self(template.to_owned()))
    }
}

fn replace_placeholders(template: &str, run_time: DateTime<Utc>, step_hour: u32) -> String {
    template
        .replace("{date}", &run_time.format("%Y%m%d").to_string())
        .replace("{run}", &run_time.format("%H").to_string())
        .replace("{step:2}", &format!("{step_hour:02}"))
        .replace("{step:3}", &format!("{step_hour:03}"))
}
