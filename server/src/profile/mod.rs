//! The signed-in user's profile and reports.

mod handlers;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_profile, handlers::delete_account))
        .routes(routes!(handlers::set_display_name))
        .routes(routes!(handlers::list_own_incidents))
}
