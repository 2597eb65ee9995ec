//! A loopback HTTP server that publishes feed files, and the helpers that refresh a feed from it.

use std::collections::HashMap;
use std::hash::{BuildHasher, BuildHasherDefault, DefaultHasher};
use std::sync::Arc;

use ambermile_server::feeds;
use ambermile_server::feeds::schema::{FeedHealth, Health};
use axum::Router;
use axum::extract::State;
use axum::http::{HeaderMap, Method, StatusCode, Uri, header};
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use parking_lot::Mutex;
use tokio::net::TcpListener;
use tokio_util::task::AbortOnDropHandle;

use super::TestApp;

/// Returns one `[[feed]]` table; append further keys or tables to it.
pub fn build_feed_toml(id: &str, format: &str, url: &str) -> String {
    format!("[[feed]]\nid = {id:?}\nformat = {format:?}\nurl = {url:?}\nattribution = \"Test agency\"\n")
}

impl TestApp {
    /// Refreshes the feed whether or not it is due, and loads the result on this instance.
    pub async fn refresh_feed(&self, feed_id: &str) -> FeedHealth {
        let feed = self.state.feeds.find_feed(feed_id).unwrap();
        feeds::refresh_feed(&self.state, feed).await.unwrap();
        feeds::load_feed(&self.state, feed).await.unwrap();
        self.get_feed_health(feed_id).await
    }

    pub async fn get_feed_health(&self, feed_id: &str) -> FeedHealth {
        let health: Health = self.get("/health").await.parse_body();
        health.feeds.into_iter().find(|feed| feed.id == feed_id).unwrap()
    }
}

#[derive(Debug, Clone)]
pub struct FeedRequest {
    pub method: Method,
    pub uri: Uri,
    pub headers: HeaderMap,
}

type Responder = Arc<dyn Fn(&FeedRequest) -> Response + Send + Sync>;

#[derive(Default)]
struct ServerState {
    responders: Mutex<HashMap<String, Responder>>,
    requests: Mutex<Vec<FeedRequest>>,
}

pub struct FeedServer {
    base_url: String,
    state: Arc<ServerState>,
    _task: AbortOnDropHandle<std::io::Result<()>>,
}

impl FeedServer {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let state = Arc::new(ServerState::default());
        let router = Router::new().fallback(handle_request).with_state(state.clone());
        let task = tokio::spawn(axum::serve(listener, router).into_future());
        Self { base_url, state, _task: AbortOnDropHandle::new(task) }
    }

    pub fn build_url(&self, path: &str) -> String {
        format!("{}{path}", self.base_url)
    }

    /// Serves `body` at `path` with an `ETag` and byte ranges. A path that is not set answers 404.
    pub fn set_document(&self, path: &str, body: impl Into<Bytes>) {
        let body = body.into();
        self.set_response(path, move |request| serve_document(request, &body));
    }

    pub fn set_response<R: IntoResponse>(
        &self,
        path: &str,
        create_response: impl Fn(&FeedRequest) -> R + Send + Sync + 'static,
    ) {
        let responder: Responder = Arc::new(move |request| create_response(request).into_response());
        self.state.responders.lock().insert(path.to_owned(), responder);
    }

    pub fn remove_document(&self, path: &str) {
        self.state.responders.lock().remove(path);
    }

    pub fn list_requests(&self) -> Vec<FeedRequest> {
        self.state.requests.lock().clone()
    }
}

async fn handle_request(
    State(state): State<Arc<ServerState>>,
    method: Method,
    uri: Uri,
    headers: HeaderMap,
) -> Response {
    let request = FeedRequest { method, uri, headers };
    state.requests.lock().push(request.clone());
    let responder = state.responders.lock().get(request.uri.path()).cloned();
    responder.map_or_else(|| StatusCode::NOT_FOUND.into_response(), |responder| responder(&request))
}

fn serve_document(request: &FeedRequest, body: &Bytes) -> Response {
    if let Some(range) = request.headers.get(header::RANGE) {
        let (first, last) = range.to_str().unwrap().trim_start_matches("bytes=").split_once('-').unwrap();
        let end = last.parse().map_or(body.len(), |last: usize| body.len().min(last + 1));
        return match body.get(first.parse().unwrap()..end) {
            Some(part) => (StatusCode::PARTIAL_CONTENT, body.slice_ref(part)).into_response(),
            None => StatusCode::RANGE_NOT_SATISFIABLE.into_response(),
        };
    }
    let entity_tag = format!("\"{:x}\"", BuildHasherDefault::<DefaultHasher>::default().hash_one(body));
    if request.headers.get(header::IF_NONE_MATCH).is_some_and(|tag| *tag == entity_tag) {
        return StatusCode::NOT_MODIFIED.into_response();
    }
    ([(header::ETAG, entity_tag)], body.clone()).into_response()
}
