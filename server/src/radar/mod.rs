//! Radar frames and their map tiles.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::list_radar_frames)).routes(routes!(handlers::get_radar_tile))
}

#[derive(Default)]
pub struct RadarStore {}
