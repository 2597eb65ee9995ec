//! Community reports, votes and provider incidents.
//!
//! Writes run in PostgreSQL transactions. Reads come from `IncidentIndex`, which `sync` keeps current.

pub mod account;
mod activity;
mod expiry;
mod handlers;
mod index;
pub mod provider;
pub mod reports;
mod repository;
mod responses;
mod rules;
pub mod schedule;
pub mod schema;
mod sync;
pub mod votes;

pub use activity::PROVIDER_STALE_AGE;
pub use expiry::mark_expired_reports;
pub use index::{ActiveIncident, IncidentChanges, IncidentEvent, IncidentIndex, IndexView};
pub use provider::set_feed_updated_at;
pub use sync::start_index_sync;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::list_incidents, handlers::create_incident))
        .routes(routes!(handlers::get_incident, handlers::update_incident, handlers::delete_incident))
        .routes(routes!(handlers::cast_vote))
}
