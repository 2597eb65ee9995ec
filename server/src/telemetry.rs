//! Logs and metrics. Requests are identified by route template only: paths and query strings hold positions.

use std::io::IsTerminal;
use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;

use crate::config::Environment;

/// Logs to standard error. `LOG_LEVEL` applies to this project's crates alone, because libraries log URLs and
/// statements at their verbose levels.
pub fn init_logging(environment: &Environment) -> anyhow::Result<()> {
    let level: LevelFilter = environment.read_or_default("LOG_LEVEL", "info")?;
    let filter = Targets::new().with_default(LevelFilter::ERROR).with_target("ambermile", level);
    let output =
        tracing_subscriber::fmt::layer().with_writer(std::io::stderr).with_ansi(std::io::stderr().is_terminal());
    tracing_subscriber::registry().with(filter).with(output).init();
    Ok(())
}

pub async fn record_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let method = request.method().clone();
    let matched_path = request.extensions().get::<MatchedPath>().cloned();

    let response = next.run(request).await;

    let route = matched_path.as_ref().map_or("unmatched", MatchedPath::as_str);
    let status = response.status();
    let duration = started_at.elapsed();
    tracing::debug!(%method, route, status = status.as_u16(), ?duration, "request");
    metrics::histogram!("http_request_duration_seconds", "route" => route.to_owned(), "status" => status.as_str().to_owned())
        .record(duration);
    response
}
