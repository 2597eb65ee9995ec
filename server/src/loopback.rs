use std::net::IpAddr;

use url::Url;

pub fn has_loopback_host(url: &Url) -> bool {
    // `Url::host` would return the IPv4 address of a scheme such as `smtp:` as a domain.
    let host = url.host_str().unwrap_or_default();
    host == "localhost" || host.trim_matches(['[', ']']).parse().is_ok_and(|address: IpAddr| address.is_loopback())
}
