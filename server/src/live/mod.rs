//! Incident changes and user notifications over a WebSocket.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::open_live_connection))
}

pub struct LiveHub {}

impl LiveHub {
    pub fn new(_max_connections: usize) -> Self {
        Self {}
    }
}

pub fn start_dispatcher(_state: &SharedState) {}
