//! One parser per format: pure functions from bytes to the features' own types.

pub mod alerts;
pub mod datex2;
pub mod forecast;
pub mod grib;
pub mod metar;
pub mod open511;
pub mod radar;
pub mod road;
pub mod wzdx;
pub mod zones;

mod json;
mod skip_counts;

use std::borrow::Cow;

pub use self::json::parse_json_document;
pub use self::skip_counts::SkipCounts;
use super::{FeedError, FeedResult};

/// The limit for JSON and XML documents.
const MAX_NESTING_DEPTH: usize = 64;

/// Decodes UTF-8, or the UTF-16 that a byte order mark declares.
pub fn decode_text(bytes: &[u8]) -> FeedResult<Cow<'_, str>> {
    let (text, encoding, has_errors) = encoding_rs::UTF_8.decode(bytes);
    if has_errors {
        return Err(FeedError::malformed(format!("document is not valid {} text", encoding.name())));
    }
    Ok(text)
}
