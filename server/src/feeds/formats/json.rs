use serde::Deserialize;

use super::MAX_NESTING_DEPTH;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

/// Parses a document whose root is a JSON object. To let one bad record be skipped, declare the records as
/// `Vec<&RawValue>` and parse each separately.
pub fn parse_json_document<'a, T: Deserialize<'a>>(text: &'a str) -> FeedResult<T> {
    check_nesting_depth(text)?;
    if !text.trim_start().starts_with('{') {
        let prefix: String = text.trim_start().chars().take(15).collect();
        return Err(FeedError::malformed(format!("expected a JSON object, but the document starts with {prefix:?}")));
    }
    serde_json::from_str(text).map_err(|error| {
        let code = if error.is_eof() { FeedErrorCode::Truncated } else { FeedErrorCode::Malformed };
        FeedError::new(code, format!("invalid JSON document: {error}"))
    })
}

/// serde_json's own limit does not apply to raw or ignored values.
fn check_nesting_depth(text: &str) -> FeedResult<()> {
    let mut depth = 0_usize;
    let mut is_in_string = false;
    let mut bytes = text.as_bytes().iter();
    while let Some(byte) = bytes.next() {
        match (is_in_string, byte) {
            (_, b'"') => is_in_string = !is_in_string,
            (true, b'\\') => _ = bytes.next(),
            (false, b'[' | b'{') => depth += 1,
            (false, b']' | b'}') => depth = depth.saturating_sub(1),
            _ => {}
        }
        if depth > MAX_NESTING_DEPTH {
            let message = format!("JSON nesting exceeds the limit of {MAX_NESTING_DEPTH} levels");
            return Err(FeedError::new(FeedErrorCode::TooDeeplyNested, message));
        }
    }
    Ok(())
}
