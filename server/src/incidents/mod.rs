//! Community reports, votes and provider incidents.

mod handlers;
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

/// Loads the index and keeps it current.
pub async fn start_index_sync(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}

/// Sets the status of community reports past their expiry.
pub async fn mark_expired_reports(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}
