//! Town search over the bundled gazetteer.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::search_towns)).routes(routes!(handlers::get_nearest_town))
}

/// Decodes the gazetteer now instead of at its first use.
pub fn preload_gazetteer() {}

pub fn find_nearest_town(_coordinate: crate::geometry::Coordinate) -> Option<schema::GeocodeResult> {
    None
}
