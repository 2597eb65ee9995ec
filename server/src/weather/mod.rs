//! Current readings, the driving forecast and road conditions.

mod data;
pub mod forecast;
pub mod grid;
mod handlers;
mod point;
pub mod readings;
mod record;
mod road_cells;
mod rules;
pub mod schema;
mod snapshot;
pub mod stations;
mod sun;
pub mod window;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::data::{WeatherData, WeatherStore};
pub use self::point::{Assessment, PointWeather};
pub use self::record::StepValues;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::get_weather)).routes(routes!(handlers::list_road_cells))
}
