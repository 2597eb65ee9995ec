//! The signed-in user's profile and reports.

mod display_name;
mod handlers;
mod repository;
pub mod schema;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use self::repository::{create_profile_without_email, find_or_create_profile, load_profile, store_display_name};
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new()
        .routes(routes!(handlers::get_profile, handlers::delete_account))
        .routes(routes!(handlers::set_display_name))
        .routes(routes!(handlers::list_own_incidents))
}
