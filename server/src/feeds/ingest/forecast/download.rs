//! Reads the needed part of one GRIB2 file.

use futures::{StreamExt, TryStreamExt, stream};
use url::Url;

use crate::feeds::formats::decode_text;
use crate::feeds::formats::forecast::select_byte_ranges;
use crate::feeds::source::Source;
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

pub const INDEX_SUFFIX: &str = ".idx";
pub const MAX_CONCURRENT_REQUESTS: usize = 4;

/// Returns the messages that the file's index selects, or the whole file if it has no index.
pub async fn fetch_grib_bytes(source: &Source, url: &Url) -> FeedResult<Vec<u8>> {
    let mut index_url = url.clone();
    index_url.set_path(&format!("{}{INDEX_SUFFIX}", url.path()));
    let index_bytes = match source.fetch_document(&index_url).await {
        Err(error) if error.code == FeedErrorCode::NotFound => return source.fetch_document(url).await,
        result => result?,
    };
    let ranges = select_byte_ranges(&decode_text(&index_bytes)?)?;
    if ranges.is_empty() {
        return Err(FeedError::new(FeedErrorCode::Empty, "the .idx file lists no surface weather field"));
    }
    let mut parts = stream::iter(ranges)
        .map(|range| source.fetch_range(url, range.start, range.end))
        .buffered(MAX_CONCURRENT_REQUESTS);
    let mut bytes = Vec::new();
    while let Some(part) = parts.try_next().await? {
        bytes.extend(part);
        source.size_limit.check_size(bytes.len() as u64)?;
    }
    Ok(bytes)
}

/// Names the file in the message of `error`.
pub fn add_file_context(error: FeedError, file_description: &str) -> FeedError {
    FeedError { message: format!("{file_description}: {error}"), ..error }
}
