use axum::extract::State;
use chrono::{DateTime, SubsecRound, Utc};

use super::schema::{FeedHealth, Health};
use super::{Feed, rules};
use crate::extract::Json;
use crate::state::SharedState;

// The app polls this route for reachability, so it reads memory only.
#[utoipa::path(get, path = "/health", responses((status = 200, body = Health)))]
pub async fn get_health(State(state): State<SharedState>) -> Json<Health> {
    let now = state.clock.now();
    Json(Health { feeds: state.feeds.iter().map(|feed| describe_feed(feed, now)).collect() })
}

fn describe_feed(feed: &Feed, now: DateTime<Utc>) -> FeedHealth {
    let status = feed.status.read();
    FeedHealth {
        id: feed.config.id.clone(),
        state: rules::classify_feed(&status, feed.config.interval(), now),
        updated_at: status.updated_at.map(|updated_at| updated_at.trunc_subsecs(0)),
        record_count: status.record_count,
        skipped_count: status.skipped_count,
        error_code: status.error_code,
    }
}
