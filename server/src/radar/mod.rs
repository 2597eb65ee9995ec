//! Radar frames and their map tiles.

mod frame;
mod handlers;
pub mod rules;
mod scan;
pub mod schema;
mod store;

pub use ambermile_radar::Grid;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::scan::{Product, Scan};
pub use self::store::RadarStore;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::list_radar_frames)).routes(routes!(handlers::get_radar_tile))
}
