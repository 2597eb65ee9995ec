//! The `http:` and `https:` transport.

use std::collections::BTreeMap;
use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use futures::TryStreamExt;
use reqwest::header::{self, HeaderMap, HeaderName, HeaderValue};
use reqwest::{Client, Method, RequestBuilder, Response, StatusCode, redirect};
use url::Url;

use super::body::{SizeLimit, collect_body};
use super::{Document, Request};
use crate::config::Environment;
use crate::feeds::{FeedConfig, FeedError, FeedErrorCode, FeedResult};
use crate::loopback::has_loopback_host;

const USER_AGENT: &str = concat!("Ambermile/", env!("CARGO_PKG_VERSION"));

pub struct HttpTransport {
    client: Client,
    query: BTreeMap<String, String>,
}

impl HttpTransport {
    pub fn new(config: &FeedConfig, environment: &Environment) -> anyhow::Result<Self> {
        let mut builder = Client::builder()
            .user_agent(USER_AGENT)
            .default_headers(read_headers(config, environment)?)
            // A `Referer` would pass the query, and so the key, to a redirect's target.
            .referer(false);
        if config.headers.keys().any(|name| !name.eq_ignore_ascii_case(header::USER_AGENT.as_str())) {
            builder = builder.redirect(redirect::Policy::custom(follow_same_origin));
        }
        if has_loopback_host(&config.url.to_url()) {
            builder = builder.no_proxy();
        }
        let query = config.query.iter().map(|(name, value)| Ok((name.clone(), value.read_value(environment)?)));
        Ok(Self { client: builder.build()?, query: query.collect::<anyhow::Result<_>>()? })
    }

    pub async fn send_request(
        &self,
        url: &Url,
        request: Request<'_>,
        size_limit: SizeLimit,
    ) -> FeedResult<Option<Document>> {
        let response = execute_request(add_request_headers(self.build_request(Method::GET, url), request)).await?;
        match (request, response.status()) {
            (Request::Document { known_version: Some(_) }, StatusCode::NOT_MODIFIED) => return Ok(None),
            (Request::Document { .. }, StatusCode::OK) | (Request::Range { .. }, StatusCode::PARTIAL_CONTENT) => {}
            _ => return Err(create_status_error(&response)),
        }
        let content_version = read_validator(response.headers());
        let declared_size_bytes = response.content_length().unwrap_or(0);
        let chunks = response.bytes_stream().map_err(|error| convert_error(FeedErrorCode::Truncated, error));
        Ok(Some(Document { bytes: collect_body(chunks, declared_size_bytes, size_limit).await?, content_version }))
    }

    pub async fn send_head_request(&self, url: &Url) -> FeedResult<()> {
        let response = execute_request(self.build_request(Method::HEAD, url)).await?;
        if response.status() != StatusCode::OK {
            return Err(create_status_error(&response));
        }
        Ok(())
    }

    fn build_request(&self, method: Method, url: &Url) -> RequestBuilder {
        // A link to a later page can already hold the key.
        let is_in_url = |name: &str| url.query_pairs().any(|(url_name, _)| url_name == name);
        let missing_query: Vec<_> = self.query.iter().filter(|(name, _)| !is_in_url(name)).collect();
        self.client.request(method, url.clone()).query(&missing_query)
    }
}

fn add_request_headers(builder: RequestBuilder, request: Request<'_>) -> RequestBuilder {
    match request {
        Request::Document { known_version } => match known_version.and_then(|version| version.split_once(": ")) {
            Some((name, value)) => builder.header(name, value),
            None => builder,
        },
        Request::Range { start, end } => {
            let last_byte = end.map(|end| (end - 1).to_string()).unwrap_or_default();
            builder
                .header(header::RANGE, format!("bytes={start}-{last_byte}"))
                .header(header::ACCEPT_ENCODING, "identity")
        }
    }
}

async fn execute_request(builder: RequestBuilder) -> FeedResult<Response> {
    builder.send().await.map_err(|error| convert_error(FeedErrorCode::Unreachable, error))
}

fn read_headers(config: &FeedConfig, environment: &Environment) -> anyhow::Result<HeaderMap> {
    let mut headers = HeaderMap::new();
    for (name, value) in &config.headers {
        let name = HeaderName::try_from(name).with_context(|| format!("header name {name:?} is invalid"))?;
        let mut value = HeaderValue::try_from(value.read_value(environment)?)
            .with_context(|| format!("value of header {name} is invalid"))?;
        value.set_sensitive(true);
        headers.insert(name, value);
    }
    Ok(headers)
}

/// Keeps configured headers, which can hold a key, from reaching another origin.
fn follow_same_origin(attempt: redirect::Attempt) -> redirect::Action {
    if attempt.previous().iter().all(|previous| previous.origin() == attempt.url().origin()) {
        redirect::Policy::default().redirect(attempt)
    } else {
        attempt.stop()
    }
}

/// Returns the header line that makes the next request conditional.
fn read_validator(headers: &HeaderMap) -> Option<String> {
    let entity_tag = read_header(headers, header::ETAG).map(|tag| format!("{}: {tag}", header::IF_NONE_MATCH));
    let modified_at = read_header(headers, header::LAST_MODIFIED);
    entity_tag.or(modified_at.map(|time| format!("{}: {time}", header::IF_MODIFIED_SINCE)))
}

/// `Retry-After` holds either seconds or a date.
fn read_retry_after(headers: &HeaderMap) -> Option<Duration> {
    if let Ok(delay_s) = read_header(headers, header::RETRY_AFTER)?.parse() {
        return Some(Duration::from_secs(delay_s));
    }
    let read_time = |name| Some(DateTime::parse_from_rfc2822(read_header(headers, name)?).ok()?.to_utc());
    (read_time(header::RETRY_AFTER)? - read_time(header::DATE).unwrap_or_else(Utc::now)).to_std().ok()
}

fn read_header(headers: &HeaderMap, name: HeaderName) -> Option<&str> {
    headers.get(name)?.to_str().ok()
}

fn create_status_error(response: &Response) -> FeedError {
    let code = match response.status() {
        StatusCode::NOT_FOUND | StatusCode::GONE => FeedErrorCode::NotFound,
        StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN => FeedErrorCode::AccessDenied,
        StatusCode::TOO_MANY_REQUESTS => FeedErrorCode::RateLimited,
        _ => FeedErrorCode::UnexpectedResponse,
    };
    let message = format!("unexpected HTTP status {}", response.status());
    FeedError { code, message, retry_after: read_retry_after(response.headers()) }
}

fn convert_error(code: FeedErrorCode, error: reqwest::Error) -> FeedError {
    FeedError::new(code, anyhow::Error::new(error.without_url()))
}
