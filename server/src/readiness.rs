//! The load balancer's probe.

use std::time::Duration;

use axum::extract::State;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::extract::Json;
use crate::state::SharedState;

const DATABASE_PING_TIMEOUT: Duration = Duration::from_secs(2);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Readiness {
    /// False while writes and sign-in answer 503.
    is_database_reachable: bool,
}

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(get_readiness))
}

/// Answers from the moment the in-memory data is loaded until shutdown begins.
///
/// An unreachable database does not fail it: every instance would leave the load balancer at once, although all of
/// them still serve reads.
#[utoipa::path(get, path = "/ready", responses((status = 200, body = Readiness)))]
async fn get_readiness(State(state): State<SharedState>) -> Json<Readiness> {
    let ping_result = tokio::time::timeout(DATABASE_PING_TIMEOUT, state.database.ping()).await;
    Json(Readiness { is_database_reachable: matches!(ping_result, Ok(Ok(()))) })
}
