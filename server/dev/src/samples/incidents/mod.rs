//! Sample incidents on Chicago's roads, published through the production rules.

mod provider;
mod reports;

use std::sync::Arc;

use ambermile_server::error::{ApiError, ApiResult, ErrorCode};
use ambermile_server::extract::Json;
use ambermile_server::state::SharedState;
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use parking_lot::Mutex;
use serde::Deserialize;

use crate::routes::DevState;

/// The body of `POST /dev/incidents`. An empty object restores the defaults.
#[derive(Clone, Copy, Default, Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
struct SampleOptions {
    /// Work zones scattered over the city, to fill the map.
    extra_count: u16,
    is_provider_data_stale: bool,
}

#[derive(Default)]
pub struct IncidentSamples {
    options: Mutex<SampleOptions>,
}

impl IncidentSamples {
    pub async fn publish_samples(&self, app: &SharedState) -> anyhow::Result<()> {
        let options = *self.options.lock();
        provider::publish_provider_samples(app, options).await?;
        reports::publish_report_samples(app).await
    }
}

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new().route("/dev/incidents", post(set_sample_options))
}

async fn set_sample_options(
    State(state): State<Arc<DevState>>,
    Json(options): Json<SampleOptions>,
) -> ApiResult<StatusCode> {
    *state.samples.incidents.options.lock() = options;
    let result = provider::publish_provider_samples(&state.app, options).await;
    result.map_err(|error| ApiError::new(ErrorCode::InternalError, error.to_string()))?;
    Ok(StatusCode::NO_CONTENT)
}
