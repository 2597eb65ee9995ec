//! One parser per format: pure functions from bytes to the features' own types.

pub mod alerts;
pub mod forecast;
pub mod grib;
pub mod metar;
pub mod radar;
pub mod zones;

mod json;
mod skip_counts;

use std::borrow::Cow;

pub use self::json::parse_json_document;
pub use self::skip_counts::SkipCounts;
use super::{FeedError, FeedResult};

/// Decodes a text document and removes its byte order mark.
pub fn decode_text(bytes: &[u8]) -> FeedResult<Cow<'_, str>> {
    let text = std::str::from_utf8(bytes).map_err(FeedError::malformed)?;
    Ok(text.trim_start_matches('\u{feff}').into())
}
