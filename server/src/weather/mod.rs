//! Current readings, the driving forecast and road conditions.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::get_weather)).routes(routes!(handlers::list_road_cells))
}

#[derive(Default)]
pub struct WeatherStore {}
