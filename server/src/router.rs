//! Combines the features' routes into the HTTP service and its OpenAPI document.

use std::time::Duration;

use axum::Router;
use axum::extract::{DefaultBodyLimit, Request};
use axum::middleware::{self, Next};
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::predicate::{NotForContentType, SizeAbove};
use tower_http::compression::{CompressionLayer, Predicate};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_axum::router::OpenApiRouter;

use crate::error::{ApiError, ErrorCode};
use crate::extract::MAX_BODY_BYTES;
use crate::live::schema::{LiveClientMessage, LiveServerMessage};
use crate::state::SharedState;
use crate::{
    alerts, auth, feeds, geocode, incidents, live, profile, radar, rate_limit, readiness, route, telemetry, weather,
};

/// A smaller body fits one packet either way.
const MIN_COMPRESSED_BODY_BYTES: u64 = 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

#[derive(OpenApi)]
#[openapi(
    info(title = "Ambermile API", description = "Incidents, accounts and driving weather. Units are SI."),
    components(schemas(ApiError, LiveClientMessage, LiveServerMessage))
)]
struct ApiDocument;

fn build_api_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::with_openapi(ApiDocument::openapi())
        .merge(alerts::build_routes())
        .merge(auth::build_routes())
        .merge(feeds::build_routes())
        .merge(geocode::build_routes())
        .merge(incidents::build_routes())
        .merge(live::build_routes())
        .merge(profile::build_routes())
        .merge(radar::build_routes())
        .merge(readiness::build_routes())
        .merge(route::build_routes())
        .merge(weather::build_routes())
}

pub fn build_router(state: &SharedState) -> Router {
    let is_compressible = SizeAbove::new(MIN_COMPRESSED_BODY_BYTES).and(NotForContentType::IMAGES);
    let router = Router::from(build_api_routes())
        .fallback(async || ApiError::new(ErrorCode::NotFound, "no route matches the request path"))
        .method_not_allowed_fallback(async || {
            ApiError::new(ErrorCode::MethodNotAllowed, "the route does not accept the request method")
        })
        // One call, because each `layer` call adds a boxed service that every request clones.
        .layer((
            middleware::from_fn(enforce_timeout),
            CompressionLayer::new().quality(CompressionLevel::Fastest).compress_when(is_compressible),
            CatchPanicLayer::custom(|_| ApiError::new(ErrorCode::InternalError, "handler panicked").into_response()),
            DefaultBodyLimit::max(MAX_BODY_BYTES),
        ));
    rate_limit::add_ip_rate_limit(router, state)
        .layer(middleware::from_fn(telemetry::record_request))
        .with_state(state.clone())
}

async fn enforce_timeout(request: Request, next: Next) -> Response {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request)).await.unwrap_or_else(|_| {
        let message = format!("request exceeded the timeout of {REQUEST_TIMEOUT:?}");
        ApiError::new(ErrorCode::ServiceUnavailable, message).into_response()
    })
}

/// Returns the contents of `openapi.json`.
pub fn render_openapi_document() -> serde_json::Result<String> {
    let mut document = build_api_routes().into_openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("bearer", SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)));

    let error_response = ResponseBuilder::new()
        .description("The request failed")
        .content("application/json", Content::new(Some(Ref::from_schema_name("ApiError"))))
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [&mut path.get, &mut path.post, &mut path.put, &mut path.patch, &mut path.delete];
        for operation in operations.into_iter().flatten() {
            operation.responses.responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    Ok(document.to_pretty_json()? + "\n")
}
