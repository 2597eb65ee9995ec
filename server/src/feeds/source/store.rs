//! The `file:` and `s3:` transport.

use anyhow::bail;
use futures::TryStreamExt;
use object_store::aws::{AmazonS3, AmazonS3Builder};
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::{ClientOptions, GetOptions, GetRange, ObjectMeta, ObjectStore, ObjectStoreExt, RetryConfig};
use url::Url;

use super::body::{SizeLimit, collect_body};
use super::{DirectoryEntry, Document, Request};
use crate::config::Environment;
use crate::feeds::{FeedConfig, FeedError, FeedErrorCode, FeedResult};

const MAX_S3_RETRIES: usize = 2;

pub struct StoreTransport {
    store: Box<dyn ObjectStore>,
}

impl StoreTransport {
    pub fn new(config: &FeedConfig, environment: &Environment) -> anyhow::Result<Self> {
        if config.url.to_url().scheme() == "file" {
            return Ok(Self { store: Box::new(LocalFileSystem::new()) });
        }
        Ok(Self { store: Box::new(open_bucket(config, environment)?) })
    }

    pub async fn send_request(
        &self,
        url: &Url,
        request: Request<'_>,
        size_limit: SizeLimit,
    ) -> FeedResult<Option<Document>> {
        let options = match request {
            Request::Document { known_version } => GetOptions::new().with_if_none_match(known_version),
            Request::Range { start, end: Some(end) } => GetOptions::new().with_range(Some(start..end)),
            Request::Range { start, end: None } => GetOptions::new().with_range(Some(GetRange::Offset(start))),
        };
        let object = match self.store.get_opts(&parse_path(url)?, options).await {
            Err(object_store::Error::NotModified { .. }) => return Ok(None),
            result => result.map_err(convert_error)?,
        };
        let content_version = object.meta.e_tag.clone();
        let declared_size_bytes = object.range.end - object.range.start;
        let chunks = object.into_stream().map_err(convert_error);
        Ok(Some(Document { bytes: collect_body(chunks, declared_size_bytes, size_limit).await?, content_version }))
    }

    pub async fn send_head_request(&self, url: &Url) -> FeedResult<()> {
        self.store.head(&parse_path(url)?).await.map_err(convert_error)?;
        Ok(())
    }

    pub async fn list_directory(&self, url: &Url) -> FeedResult<Vec<DirectoryEntry>> {
        let listing = self.store.list_with_delimiter(Some(&parse_path(url)?)).await.map_err(convert_error)?;
        let mut entries: Vec<_> = listing.objects.iter().filter_map(|object| create_entry(url, object)).collect();
        entries.sort_by(|left, right| left.name.cmp(&right.name));
        Ok(entries)
    }
}

fn open_bucket(config: &FeedConfig, environment: &Environment) -> anyhow::Result<AmazonS3> {
    let s3 = config.s3.clone().unwrap_or_default();
    let mut builder = AmazonS3Builder::new()
        .with_url(config.url.to_url())
        // The client's own timeout of 30 s would override a longer `timeout_s`.
        .with_client_options(ClientOptions::new().with_timeout_disabled())
        .with_retry(RetryConfig { max_retries: MAX_S3_RETRIES, ..RetryConfig::default() });
    if let Some(region) = s3.region {
        builder = builder.with_region(region);
    }
    if let Some(endpoint) = s3.endpoint {
        builder = builder.with_allow_http(true).with_endpoint(endpoint.as_str().trim_end_matches('/'));
    }
    builder = match (s3.access_key_id, s3.secret_access_key) {
        (Some(key_id), Some(secret_key)) => builder
            .with_access_key_id(key_id.read_value(environment)?)
            .with_secret_access_key(secret_key.read_value(environment)?),
        // Otherwise the client asks the instance metadata address for credentials.
        (None, None) => builder.with_skip_signature(true),
        _ => bail!("s3.access_key_id and s3.secret_access_key must be set together"),
    };
    Ok(builder.build()?)
}

fn create_entry(directory_url: &Url, object: &ObjectMeta) -> Option<DirectoryEntry> {
    let name = object.location.filename()?.to_owned();
    let mut url = directory_url.clone();
    url.path_segments_mut().ok()?.pop_if_empty().push(&name);
    Some(DirectoryEntry { name, url, size_bytes: object.size, modified_at: object.last_modified })
}

fn parse_path(url: &Url) -> FeedResult<Path> {
    Path::from_url_path(url.path()).map_err(|error| FeedError::new(FeedErrorCode::NotFound, error))
}

fn convert_error(error: object_store::Error) -> FeedError {
    use object_store::Error::{NotFound, PermissionDenied, Unauthenticated};
    let code = match error {
        NotFound { .. } => FeedErrorCode::NotFound,
        PermissionDenied { .. } | Unauthenticated { .. } => FeedErrorCode::AccessDenied,
        _ => FeedErrorCode::Unreachable,
    };
    FeedError::new(code, error)
}
