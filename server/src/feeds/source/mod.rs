//! Reads a feed's files from `file:`, `s3:`, `http:` and `https:` URLs, within its time and size limits.

mod body;
mod http;
mod store;

use std::time::Duration;

use chrono::{DateTime, Utc};
use url::Url;

pub use self::body::{SizeLimit, unpack_document};
use self::http::HttpTransport;
use self::store::StoreTransport;
use super::{FeedConfig, FeedError, FeedErrorCode, FeedResult};
use crate::config::Environment;

pub struct Source {
    transport: Transport,
    timeout: Duration,
    pub size_limit: SizeLimit,
}

enum Transport {
    Http(HttpTransport),
    Store(StoreTransport),
}

pub struct Document {
    pub bytes: Vec<u8>,
    /// The validator for the next conditional request, if the publisher sent one.
    pub content_version: Option<String>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct DirectoryEntry {
    pub name: String,
    pub url: Url,
    pub size_bytes: u64,
    pub modified_at: DateTime<Utc>,
}

#[derive(Clone, Copy)]
enum Request<'a> {
    Document { known_version: Option<&'a str> },
    Range { start: u64, end: Option<u64> },
}

impl Source {
    pub fn new(config: &FeedConfig, environment: &Environment) -> anyhow::Result<Self> {
        let transport = if config.url.is_http() {
            Transport::Http(HttpTransport::new(config, environment)?)
        } else {
            Transport::Store(StoreTransport::new(config, environment)?)
        };
        Ok(Self { transport, timeout: config.timeout(), size_limit: SizeLimit { max_size_mb: config.max_size_mb() } })
    }

    /// Returns the gunzipped, non-empty file at `url`.
    pub async fn fetch_document(&self, url: &Url) -> FeedResult<Vec<u8>> {
        require_body(self.fetch_if_modified(url, None).await?)
    }

    /// Like `fetch_document`, but returns `None` if the file still has `known_version`.
    pub async fn fetch_if_modified(&self, url: &Url, known_version: Option<&str>) -> FeedResult<Option<Document>> {
        let Some(document) = self.send_request(url, Request::Document { known_version }).await? else {
            return Ok(None);
        };
        let size_limit = self.size_limit;
        let bytes = tokio::task::spawn_blocking(move || unpack_document(document.bytes, size_limit)).await??;
        Ok(Some(Document { bytes, content_version: document.content_version }))
    }

    /// Returns bytes `start..end` of the file as stored, or from `start` to its end.
    pub async fn fetch_range(&self, url: &Url, start: u64, end: Option<u64>) -> FeedResult<Vec<u8>> {
        if let Some(end) = end.filter(|end| *end <= start) {
            return Err(FeedError::malformed(format!("byte range {start}..{end} is empty")));
        }
        let bytes = require_body(self.send_request(url, Request::Range { start, end }).await?)?;
        if let Some(end) = end.filter(|end| end - start != bytes.len() as u64) {
            let message = format!("byte range {start}..{end} returned {} bytes", bytes.len());
            return Err(FeedError::new(FeedErrorCode::Truncated, message));
        }
        Ok(bytes)
    }

    /// Returns whether the file at `url` exists, without downloading it.
    pub async fn has_document(&self, url: &Url) -> FeedResult<bool> {
        let result = match &self.transport {
            Transport::Http(http) => self.enforce_timeout(http.send_head_request(url)).await,
            Transport::Store(store) => self.enforce_timeout(store.send_head_request(url)).await,
        };
        match result {
            Err(error) if error.code == FeedErrorCode::NotFound => Ok(false),
            result => result.map(|()| true),
        }
    }

    /// Returns the files directly in the directory at `url`, sorted by name. An absent directory is empty.
    pub async fn list_directory(&self, url: &Url) -> FeedResult<Vec<DirectoryEntry>> {
        match &self.transport {
            Transport::Store(store) => self.enforce_timeout(store.list_directory(url)).await,
            Transport::Http(_) => Err(FeedError::new(FeedErrorCode::InternalError, "an HTTP URL cannot be listed")),
        }
    }

    async fn send_request(&self, url: &Url, request: Request<'_>) -> FeedResult<Option<Document>> {
        match &self.transport {
            Transport::Http(http) => self.enforce_timeout(http.send_request(url, request, self.size_limit)).await,
            Transport::Store(store) => self.enforce_timeout(store.send_request(url, request, self.size_limit)).await,
        }
    }

    async fn enforce_timeout<T>(&self, operation: impl Future<Output = FeedResult<T>>) -> FeedResult<T> {
        tokio::time::timeout(self.timeout, operation).await.unwrap_or_else(|_| {
            let message = format!("download exceeded timeout_s of {}", self.timeout.as_secs());
            Err(FeedError::new(FeedErrorCode::Timeout, message))
        })
    }
}

fn require_body(document: Option<Document>) -> FeedResult<Vec<u8>> {
    let message = "an unconditional request was answered with 304 Not Modified";
    document.map(|document| document.bytes).ok_or_else(|| FeedError::new(FeedErrorCode::UnexpectedResponse, message))
}
