mod app;
pub mod feed_server;
pub mod grib;
pub mod incident;
pub mod process;
pub mod proxy;
mod response;
pub mod user;

use std::path::PathBuf;
use std::time::Duration;

pub use app::{TestApp, TestAppBuilder};
pub use response::{TestResponse, create_client, send_request};

const WAIT_TIMEOUT: Duration = Duration::from_secs(90);
const POLL_INTERVAL: Duration = Duration::from_millis(25);

/// Polls `condition` until it holds, and panics with `description` after `WAIT_TIMEOUT`.
pub async fn wait_until(description: &str, mut condition: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    assert!(tokio::time::timeout(WAIT_TIMEOUT, polling).await.is_ok(), "timed out waiting until {description}");
}

/// Returns the path of a real agency file. Tests that call it are `#[ignore = "needs FEED_SAMPLES_DIRECTORY"]`.
pub fn get_sample_path(relative_path: &str) -> PathBuf {
    PathBuf::from(std::env::var("FEED_SAMPLES_DIRECTORY").expect("FEED_SAMPLES_DIRECTORY is not set"))
        .join(relative_path)
}
