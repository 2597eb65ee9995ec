//! Limits the sign-in e-mails that one client can cause, whatever their recipients. Each instance counts its own.

use std::net::IpAddr;
use std::time::Duration;

use axum::http::HeaderMap;
use chrono::{DateTime, Utc};
use moka::Entry;
use moka::sync::Cache;

use crate::config::AppConfig;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::rate_limit::ClientIpExtractor;

const WINDOW_DURATION: Duration = Duration::from_hours(1);

pub struct SignInLimiter {
    limit_per_hour: u32,
    extractor: ClientIpExtractor,
    windows_by_client: Cache<IpAddr, RequestWindow>,
}

/// Starts with a client's first request.
#[derive(Clone, Copy)]
struct RequestWindow {
    ends_at: DateTime<Utc>,
    request_count: u32,
}

impl SignInLimiter {
    pub fn new(config: &AppConfig) -> Self {
        Self {
            limit_per_hour: config.ip_sign_in_limit_per_hour.get(),
            extractor: ClientIpExtractor::new(config),
            windows_by_client: Cache::builder().time_to_live(WINDOW_DURATION).build(),
        }
    }

    /// Counts one request, and fails if it exceeds the client's limit.
    pub fn check_request(&self, peer_ip: IpAddr, headers: &HeaderMap, now: DateTime<Utc>) -> ApiResult<()> {
        let window = self.record_request(self.extractor.derive_key(peer_ip, headers), now);
        if window.request_count > self.limit_per_hour {
            let message = format!("client address exceeds the limit of {} codes per hour", self.limit_per_hour);
            let retry_after = (window.ends_at - now).to_std().unwrap_or_default();
            return Err(ApiError::new(ErrorCode::RateLimited, message).with_retry_after(retry_after));
        }
        Ok(())
    }

    fn record_request(&self, client_ip: IpAddr, now: DateTime<Utc>) -> RequestWindow {
        let entry =
            self.windows_by_client.entry(client_ip).and_upsert_with(|entry| match entry.map(Entry::into_value) {
                Some(window) if now < window.ends_at => {
                    RequestWindow { request_count: window.request_count + 1, ..window }
                }
                _ => RequestWindow { ends_at: now + WINDOW_DURATION, request_count: 1 },
            });
        entry.into_value()
    }
}
