//! A loopback bucket that answers S3's `ListObjectsV2` and `GetObject`.

use std::collections::{BTreeMap, HashMap};
use std::sync::Arc;

use axum::extract::Query;
use parking_lot::Mutex;

use crate::support::feed_server::{FeedServer, build_feed_toml};

pub struct FakeBucket {
    server: FeedServer,
    sizes_by_key: Arc<Mutex<BTreeMap<String, usize>>>,
}

impl FakeBucket {
    pub async fn start() -> Self {
        let bucket = Self { server: FeedServer::start().await, sizes_by_key: Arc::default() };
        let sizes_by_key = bucket.sizes_by_key.clone();
        bucket.server.set_response("/bucket", move |request| {
            let Query(parameters) = Query::<HashMap<String, String>>::try_from_uri(&request.uri).unwrap();
            render_listing(&sizes_by_key.lock(), &parameters["prefix"])
        });
        bucket
    }

    pub fn build_radar_feed_toml(&self, feed_id: &str, directory: &str) -> String {
        let feed_table = build_feed_toml(feed_id, "radar-grib2", &format!("s3://bucket/{directory}"));
        let endpoint = self.server.build_url("");
        format!("{feed_table}s3 = {{ endpoint = {endpoint:?}, access_key_id = 'test', secret_access_key = 'test' }}\n")
    }

    pub fn put_object(&self, key: &str, body: Vec<u8>) {
        self.sizes_by_key.lock().insert(key.to_owned(), body.len());
        self.server.set_document(&format!("/bucket/{key}"), body);
    }

    pub fn count_downloads(&self) -> usize {
        self.server.list_requests().iter().filter(|request| request.uri.path() != "/bucket").count()
    }
}

fn render_listing(sizes_by_key: &BTreeMap<String, usize>, prefix: &str) -> String {
    let objects = sizes_by_key.iter().filter(|(key, _)| key.starts_with(prefix)).map(|(key, size)| {
        let modified_at = "2027-01-08T00:00:00Z";
        format!("<Contents><Key>{key}</Key><Size>{size}</Size><LastModified>{modified_at}</LastModified></Contents>")
    });
    format!("<ListBucketResult>{}</ListBucketResult>", objects.collect::<String>())
}
