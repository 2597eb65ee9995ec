//! Active US weather alerts.

mod area;
mod handlers;
mod message;
pub mod schema;
mod snapshot;
mod store;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::area::ZoneBoundaries;
pub use self::message::{AlertMessage, MessageKind};
pub use self::snapshot::{AlertSnapshot, IndexedAlert};
pub use self::store::{AlertFeed, AlertStore};
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::list_alerts))
}
