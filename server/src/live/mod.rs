//! Incident changes and user notifications over a WebSocket.

mod connection;
mod dispatcher;
mod handlers;
mod hub;
pub mod schema;

pub use dispatcher::start_dispatcher;
pub use hub::LiveHub;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::open_live_connection))
}
