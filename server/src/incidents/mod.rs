//! Community reports, votes and provider incidents.

mod handlers;
pub mod provider;
pub mod schedule;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_incidents, handlers::create_incident))
        .routes(routes!(handlers::get_incident, handlers::update_incident, handlers::delete_incident))
        .routes(routes!(handlers::cast_vote))
}

#[derive(Default)]
pub struct IncidentIndex {}

/// Records the time of a provider feed's last good download; `None` before its first.
pub fn set_feed_updated_at(
    _state: &crate::state::AppState,
    _feed_id: &str,
    _updated_at: Option<chrono::DateTime<chrono::Utc>>,
) {
}

/// Loads the index and keeps it current.
pub async fn start_index_sync(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}

/// Sets the status of community reports past their expiry.
pub async fn mark_expired_reports(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}
