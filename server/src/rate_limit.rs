use axum::Router;

use crate::state::SharedState;

pub fn add_ip_rate_limit(router: Router<SharedState>, _state: &SharedState) -> Router<SharedState> {
    router
}
