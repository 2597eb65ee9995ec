//! Parsed feed data in the object store, from which every instance loads it.

use std::sync::Arc;

use anyhow::{Context, anyhow, bail};
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt};
use serde::Serialize;
use serde::de::DeserializeOwned;
use tokio::task::spawn_blocking;
use url::Url;

use super::{FeedError, FeedResult};

/// Opens the store that `DATA_STORE_URL` names. An `s3:` store reads the standard `AWS_*` variables.
pub fn open_data_store(url: &Url) -> anyhow::Result<Arc<dyn ObjectStore>> {
    match url.scheme() {
        "file" => {
            let directory = url.to_file_path().map_err(|()| anyhow!("DATA_STORE_URL needs an absolute path"))?;
            std::fs::create_dir_all(&directory).context("cannot create the directory of DATA_STORE_URL")?;
            Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?))
        }
        "s3" => {
            let bucket = AmazonS3Builder::from_env().with_url(url.as_str()).build();
            let bucket = bucket.context("DATA_STORE_URL is invalid")?;
            Ok(Arc::new(PrefixStore::new(bucket, Path::from_url_path(url.path())?)))
        }
        _ => bail!("DATA_STORE_URL must be a file: or s3: URL"),
    }
}

/// A value that is stored as its `FORMAT_VERSION` followed by its postcard encoding.
pub trait StoredObject: Serialize + DeserializeOwned + Send + 'static {
    /// Increment it with any change to the fields; objects of another version are then downloaded again.
    const FORMAT_VERSION: u16;
}

/// One feed's directory in the object store.
#[derive(Clone)]
pub struct FeedStorage {
    store: Arc<dyn ObjectStore>,
    directory: Path,
}

impl FeedStorage {
    pub fn new(store: Arc<dyn ObjectStore>, feed_id: &str) -> Self {
        Self { store, directory: Path::from_iter(["feeds", feed_id]) }
    }

    /// Creates or atomically replaces the object `name`.
    pub async fn write_object<T: StoredObject>(&self, name: &str, value: T) -> FeedResult<()> {
        let encode_value = move || postcard::to_vec(&(T::FORMAT_VERSION, value)).map_err(FeedError::storage_failed);
        let bytes = spawn_blocking(encode_value).await??;
        self.store.put(&self.build_path(name), bytes.into()).await.map_err(FeedError::storage_failed)?;
        Ok(())
    }

    /// Returns `None` if the object is absent, corrupt or of another format version.
    pub async fn read_object<T: StoredObject>(&self, name: &str) -> FeedResult<Option<T>> {
        let path = self.build_path(name);
        let object = match self.store.get(&path).await {
            Err(object_store::Error::NotFound { .. }) => return Ok(None),
            result => result.map_err(FeedError::storage_failed)?,
        };
        let bytes = object.bytes().await.map_err(FeedError::storage_failed)?;
        let value = spawn_blocking(move || decode_object(&bytes)).await?;
        if value.is_none() {
            tracing::warn!(%path, "stored object is corrupt or not of format version {}", T::FORMAT_VERSION);
        }
        Ok(value)
    }

    pub async fn list_objects(&self) -> FeedResult<Vec<String>> {
        let listing = self.store.list_with_delimiter(Some(&self.directory)).await.map_err(FeedError::storage_failed)?;
        Ok(listing.objects.iter().filter_map(|object| object.location.filename()).map(str::to_owned).collect())
    }

    /// Deletes every object whose name `is_retained` rejects.
    pub async fn retain_objects(&self, is_retained: impl Fn(&str) -> bool) -> FeedResult<()> {
        for name in self.list_objects().await? {
            if !is_retained(&name) {
                self.store.delete(&self.build_path(&name)).await.map_err(FeedError::storage_failed)?;
            }
        }
        Ok(())
    }

    fn build_path(&self, name: &str) -> Path {
        self.directory.clone().join(name)
    }
}

fn decode_object<T: StoredObject>(bytes: &[u8]) -> Option<T> {
    let (format_version, payload) = postcard::take_from_bytes::<u16>(bytes).ok()?;
    if format_version != T::FORMAT_VERSION {
        return None;
    }
    postcard::from_bytes_exact(payload).ok()
}
