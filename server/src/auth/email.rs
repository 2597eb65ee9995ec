use lettre::Address;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::text::normalize_text;

const MAX_EMAIL_BYTES: usize = 254;

/// Returns the address in the form in which it is stored and compared: trimmed and in lower case.
pub fn parse_email(input: &str) -> ApiResult<Address> {
    let email = normalize_text(input).to_lowercase();
    if email.len() > MAX_EMAIL_BYTES {
        let message = format!("email has {} bytes; the maximum is {MAX_EMAIL_BYTES}", email.len());
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    let address = email.parse().ok().filter(has_top_level_domain);
    address.ok_or_else(|| ApiError::new(ErrorCode::InvalidRequest, "email must have the form name@example.com"))
}

/// `Address` also accepts a bare host name or an IP address as the domain.
fn has_top_level_domain(address: &Address) -> bool {
    address.domain().rsplit_once('.').is_some_and(|(_, last_label)| last_label.starts_with(char::is_alphabetic))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn trims_and_lowers_case() {
        assert_eq!(parse_email(" Maya+Car@Example.COM\n").unwrap().to_string(), "maya+car@example.com");
    }

    #[test]
    fn rejects_anything_but_one_address() {
        for input in ["", "maya", "maya@", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"] {
            assert!(parse_email(input).is_err(), "{input:?}");
        }
    }

    #[test]
    fn rejects_a_domain_without_a_top_level_domain() {
        for input in ["maya@example", "maya@127.0.0.1", "maya@[127.0.0.1]"] {
            assert!(parse_email(input).is_err(), "{input:?}");
        }
    }

    #[test]
    fn rejects_an_address_over_254_bytes() {
        let error = parse_email(&format!("maya@{}com", "example.".repeat(31))).unwrap_err();

        assert_eq!(error.message, "email has 256 bytes; the maximum is 254");
    }
}
