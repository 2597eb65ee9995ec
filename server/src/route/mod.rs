//! Incidents and weather along the straight line to a destination.

mod corridor;
mod guide_line;
mod handlers;
pub mod schema;
mod slow_segments;
mod trip_forecast;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::get_route))
}
