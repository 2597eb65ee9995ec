//! Collects and gunzips a body without exceeding the size limit.

use std::io::{ErrorKind, Read};
use std::pin::pin;

use bytes::Bytes;
use flate2::bufread::MultiGzDecoder;
use futures::{Stream, TryStreamExt};

use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

const GZIP_MAGIC: [u8; 2] = [0x1f, 0x8b];

#[derive(Debug, Clone, Copy)]
pub struct SizeLimit {
    pub max_size_mb: u32,
}

impl SizeLimit {
    fn max_size_bytes(self) -> u64 {
        u64::from(self.max_size_mb) * 1_000_000
    }

    pub fn check_size(self, size_bytes: u64) -> FeedResult<()> {
        if size_bytes > self.max_size_bytes() {
            let message = format!("content exceeds max_size_mb of {}", self.max_size_mb);
            return Err(FeedError::new(FeedErrorCode::TooLarge, message));
        }
        Ok(())
    }
}

/// `declared_size_bytes` is 0 when the publisher declares none.
pub async fn collect_body(
    chunks: impl Stream<Item = FeedResult<Bytes>>,
    declared_size_bytes: u64,
    size_limit: SizeLimit,
) -> FeedResult<Vec<u8>> {
    size_limit.check_size(declared_size_bytes)?;
    let mut body = Vec::with_capacity(declared_size_bytes as usize);
    let mut chunks = pin!(chunks);
    while let Some(chunk) = chunks.try_next().await? {
        size_limit.check_size((body.len() + chunk.len()) as u64)?;
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}

/// Gunzips `bytes` if they are gzip, and refuses an empty result.
pub fn unpack_document(bytes: Vec<u8>, size_limit: SizeLimit) -> FeedResult<Vec<u8>> {
    let content = if bytes.starts_with(&GZIP_MAGIC) { decompress_gzip(&bytes, size_limit)? } else { bytes };
    size_limit.check_size(content.len() as u64)?;
    if content.is_empty() {
        return Err(FeedError::new(FeedErrorCode::Empty, "document has 0 bytes"));
    }
    Ok(content)
}

/// Stops one byte past `size_limit`.
fn decompress_gzip(bytes: &[u8], size_limit: SizeLimit) -> FeedResult<Vec<u8>> {
    let mut content = Vec::new();
    MultiGzDecoder::new(bytes).take(size_limit.max_size_bytes() + 1).read_to_end(&mut content).map_err(|error| {
        let is_truncated = error.kind() == ErrorKind::UnexpectedEof;
        let code = if is_truncated { FeedErrorCode::Truncated } else { FeedErrorCode::Malformed };
        FeedError::new(code, format!("invalid gzip stream: {error}"))
    })?;
    Ok(content)
}
