//! The `/dev/*` routes, which tests and screenshots use to read mail, move the clock and replace sample data.

use std::net::SocketAddr;
use std::sync::Arc;

use ambermile_server::error::{ApiError, ApiResult, ErrorCode};
use ambermile_server::extract::{Json, Query};
use ambermile_server::state::SharedState;
use axum::Router;
use axum::extract::{ConnectInfo, Request, State};
use axum::middleware::{self, Next};
use axum::response::Response;
use axum::routing::{get, post};
use chrono::TimeDelta;
use serde::Deserialize;
use serde_json::{Value, json};

use crate::clock::FakeClock;
use crate::mail::FakeMailer;
use crate::samples::{self, Samples};

pub struct DevState {
    pub app: SharedState,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub samples: Samples,
}

pub fn build_dev_router(state: Arc<DevState>) -> Router {
    Router::new()
        .route("/dev/mail", get(get_latest_mail))
        .route("/dev/clock", post(advance_clock))
        .merge(samples::build_routes())
        .route_layer(middleware::from_fn(require_loopback))
        .with_state(state)
}

async fn require_loopback(
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    if !peer.ip().to_canonical().is_loopback() {
        return Err(ApiError::new(ErrorCode::NotFound, "/dev routes answer on loopback only"));
    }
    Ok(next.run(request).await)
}

#[derive(Deserialize)]
struct MailQuery {
    to: String,
}

async fn get_latest_mail(State(state): State<Arc<DevState>>, Query(query): Query<MailQuery>) -> ApiResult<Json<Value>> {
    let code = state.mailer.find_latest_code(&query.to);
    let code = code.ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no e-mail was sent to the address in `to`"))?;
    Ok(Json(json!({ "code": code })))
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AdvanceClockRequest {
    advance_seconds: u32,
}

async fn advance_clock(State(state): State<Arc<DevState>>, Json(request): Json<AdvanceClockRequest>) -> Json<Value> {
    state.clock.advance_by(TimeDelta::seconds(request.advance_seconds.into()));
    state.samples.publish_all(&state.app).await;
    Json(json!({ "now": state.app.clock.now() }))
}
