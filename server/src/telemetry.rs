//! Logs and metrics. Requests are identified by route template only: paths and query strings hold positions.

use std::io::IsTerminal;
use std::net::SocketAddr;
use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use axum::routing::get;
use metrics_exporter_prometheus::PrometheusBuilder;
use tracing::level_filters::LevelFilter;
use tracing_subscriber::filter::Targets;
use tracing_subscriber::prelude::*;

use crate::config::Environment;
use crate::serve::bind_listener;

const DURATION_BUCKETS_S: [f64; 10] = [0.001, 0.005, 0.025, 0.1, 0.25, 1.0, 5.0, 30.0, 120.0, 600.0];
/// The recorder keeps every histogram sample until an upkeep or a scrape aggregates it.
const METRICS_UPKEEP_INTERVAL: Duration = Duration::from_secs(5);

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

/// Installs the Prometheus recorder and serves `GET /metrics` on `address` for the life of the process.
pub async fn start_metrics_server(address: SocketAddr) -> anyhow::Result<()> {
    let recorder = PrometheusBuilder::new().set_buckets(&DURATION_BUCKETS_S)?.install_recorder()?;
    let listener = bind_listener(address).await?;
    tracing::info!("serving metrics on http://{}/metrics", listener.local_addr()?);

    let scrape_recorder = recorder.clone();
    let router = Router::new().route("/metrics", get(async move || scrape_recorder.render()));
    tokio::spawn(axum::serve(listener, router).into_future());
    tokio::spawn(async move {
        loop {
            tokio::time::sleep(METRICS_UPKEEP_INTERVAL).await;
            recorder.run_upkeep();
        }
    });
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
