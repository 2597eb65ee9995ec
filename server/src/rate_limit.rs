//! The request rate limit per client IP address. Each instance counts its own requests.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::sync::Arc;
use std::time::Duration;

use axum::Router;
use axum::extract::ConnectInfo;
use axum::http::{HeaderMap, HeaderName, Request};
use axum::response::{IntoResponse, Response};
use ipnet::IpNet;
use tower_governor::governor::GovernorConfigBuilder;
use tower_governor::key_extractor::KeyExtractor;
use tower_governor::{GovernorError, GovernorLayer};

use crate::config::AppConfig;
use crate::error::{ApiError, ErrorCode};
use crate::state::SharedState;

/// A client can use this many seconds' worth of requests at once, as a radar loop's tiles do.
const BURST_DURATION_S: u32 = 2;
const KEY_CLEANUP_INTERVAL: Duration = Duration::from_secs(60);
/// One IPv6 subscriber controls at least a /64 network.
const IPV6_SUBSCRIBER_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);
static FORWARDED_FOR: HeaderName = HeaderName::from_static("x-forwarded-for");

pub fn add_ip_rate_limit(router: Router<SharedState>, state: &SharedState) -> Router<SharedState> {
    let limit_per_second = state.config.ip_rate_limit_per_second.get();
    let config = GovernorConfigBuilder::default()
        .key_extractor(ClientIpExtractor::new(&state.config))
        .period((Duration::from_secs(1) / limit_per_second).max(Duration::from_nanos(1)))
        .burst_size(limit_per_second.saturating_mul(BURST_DURATION_S))
        .finish()
        .expect("the period and the burst size are not zero");

    let limiter = config.limiter().clone();
    state.spawn_until_shutdown(async move {
        loop {
            tokio::time::sleep(KEY_CLEANUP_INTERVAL).await;
            limiter.retain_recent();
            limiter.shrink_to_fit();
        }
    });
    router.layer(GovernorLayer::new(config).error_handler(move |error| build_error_response(error, limit_per_second)))
}

fn build_error_response(error: GovernorError, limit_per_second: u32) -> Response {
    let error = match error {
        GovernorError::TooManyRequests { wait_time, .. } => {
            let message = format!("client address exceeds the limit of {limit_per_second} requests per second");
            ApiError::new(ErrorCode::RateLimited, message).with_retry_after(Duration::from_secs(wait_time))
        }
        error => ApiError::new(ErrorCode::InternalError, format!("rate limiter failed: {error}")),
    };
    error.into_response()
}

#[derive(Clone)]
pub struct ClientIpExtractor {
    trusted_proxies: Arc<[IpNet]>,
}

impl KeyExtractor for ClientIpExtractor {
    type Key = IpAddr;

    fn extract<T>(&self, request: &Request<T>) -> Result<IpAddr, GovernorError> {
        let peer = request.extensions().get::<ConnectInfo<SocketAddr>>().ok_or(GovernorError::UnableToExtractKey)?;
        Ok(self.derive_key(peer.ip(), request.headers()))
    }
}

impl ClientIpExtractor {
    pub fn new(config: &AppConfig) -> Self {
        Self { trusted_proxies: config.trusted_proxies.as_slice().into() }
    }

    pub fn derive_key(&self, peer_ip: IpAddr, headers: &HeaderMap) -> IpAddr {
        match self.find_client_ip(peer_ip, headers) {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_SUBSCRIBER_MASK),
            address => address,
        }
    }

    /// Returns the rightmost address that is not a trusted proxy. The client can forge every entry to its left.
    fn find_client_ip(&self, peer_ip: IpAddr, headers: &HeaderMap) -> IpAddr {
        let header_values = headers.get_all(&FORWARDED_FOR).iter();
        let mut entries = header_values.flat_map(|value| value.as_bytes().split(|&byte| byte == b','));
        let mut client_ip = peer_ip.to_canonical();
        while self.trusted_proxies.iter().any(|network| network.contains(&client_ip))
            && let Some(forwarded_ip) = entries.next_back().and_then(parse_forwarded_ip)
        {
            client_ip = forwarded_ip.to_canonical();
        }
        client_ip
    }
}

/// Some proxies append the client's port.
fn parse_forwarded_ip(entry: &[u8]) -> Option<IpAddr> {
    let entry = str::from_utf8(entry).ok()?.trim();
    entry.parse().or_else(|_| entry.parse().map(|address: SocketAddr| address.ip())).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    const PROXY: &str = "10.0.0.1";

    fn extract_key(peer_ip: &str, forwarded_for_values: &[&str]) -> String {
        let mut request = Request::builder().extension(ConnectInfo(SocketAddr::new(peer_ip.parse().unwrap(), 1)));
        for value in forwarded_for_values {
            request = request.header(&FORWARDED_FOR, value.as_bytes());
        }
        let extractor = ClientIpExtractor { trusted_proxies: Arc::new(["10.0.0.0/8".parse().unwrap()]) };
        extractor.extract(&request.body(()).unwrap()).unwrap().to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(extract_key("192.0.2.1", &["192.0.2.2"]), "192.0.2.1");
    }

    #[test]
    fn takes_the_rightmost_untrusted_entry() {
        assert_eq!(extract_key(PROXY, &["192.0.2.1, 192.0.2.2, 10.0.0.2"]), "192.0.2.2");
    }

    #[test]
    fn reads_repeated_headers_as_one_list() {
        assert_eq!(extract_key(PROXY, &["192.0.2.1", "192.0.2.2", "10.0.0.2"]), "192.0.2.2");
    }

    #[test]
    fn ignores_malformed_entries_left_of_the_client() {
        assert_eq!(extract_key(PROXY, &["ünknown, 192.0.2.2"]), "192.0.2.2");
    }

    #[test]
    fn stops_at_a_malformed_entry() {
        assert_eq!(extract_key(PROXY, &["192.0.2.1, unknown"]), PROXY);
    }

    #[test]
    fn drops_a_forwarded_port() {
        assert_eq!(extract_key(PROXY, &["192.0.2.1:50123"]), "192.0.2.1");
    }

    #[test]
    fn reads_an_ipv4_mapped_address_as_ipv4() {
        assert_eq!(extract_key("::ffff:10.0.0.1", &["::ffff:192.0.2.1"]), "192.0.2.1");
    }

    #[test]
    fn groups_ipv6_addresses_by_network() {
        assert_eq!(extract_key("2001:db8:1:2:3:4:5:6", &[]), "2001:db8:1:2::");
    }
}
