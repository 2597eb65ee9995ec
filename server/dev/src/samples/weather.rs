use std::sync::Arc;

use ambermile_server::state::SharedState;
use axum::Router;

use crate::routes::DevState;

#[derive(Default)]
pub struct WeatherSamples {}

impl WeatherSamples {
    pub async fn publish_samples(&self, _app: &SharedState) -> anyhow::Result<()> {
        Ok(())
    }
}

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new()
}
