use axum::extract::State;
use axum::extract::ws::WebSocketUpgrade;
use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::response::Response;

use super::connection::serve_socket;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::SharedState;

/// Also the size of the read buffer. The largest client message is `authenticate` with its token.
const MAX_CLIENT_MESSAGE_BYTES: usize = 1024;

#[utoipa::path(get, path = "/live", responses((status = 101)))]
pub async fn open_live_connection(
    State(state): State<SharedState>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> ApiResult<Response> {
    let upgrade = upgrade
        .map_err(|rejection| ApiError::new(ErrorCode::InvalidRequest, rejection.body_text()))?
        .read_buffer_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_frame_size(MAX_CLIENT_MESSAGE_BYTES)
        .max_message_size(MAX_CLIENT_MESSAGE_BYTES);
    let permit = state.live.acquire_connection_permit()?;
    Ok(upgrade.on_upgrade(|socket| async move {
        serve_socket(&state, socket).await;
        drop(permit);
    }))
}
