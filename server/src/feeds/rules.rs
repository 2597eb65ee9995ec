//! When a feed is refreshed, and which state `/health` reports for it.

use std::time::Duration;

use chrono::{DateTime, TimeDelta, Utc};

use super::schema::FeedState;
use crate::entity::feed;

/// An `attempted_at` further in the future than this means that the clock was set back.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(1);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::minutes(5);
const MAX_RETRY_AFTER: Duration = Duration::from_hours(24);
const MIN_STALE_AGE: TimeDelta = TimeDelta::minutes(10);
const STALE_INTERVAL_COUNT: i32 = 3;

pub fn is_refresh_due(status: &feed::Model, now: DateTime<Utc>) -> bool {
    let is_clock_set_back = status.attempted_at.is_some_and(|attempted_at| attempted_at > now + MAX_CLOCK_SKEW);
    is_clock_set_back || status.next_attempt_at.is_none_or(|next_attempt_at| next_attempt_at <= now)
}

/// Returns when to repeat a refresh that failed or whose instance was killed.
pub fn compute_retry_time(attempted_at: DateTime<Utc>, interval: TimeDelta) -> DateTime<Utc> {
    attempted_at + interval.min(MAX_RETRY_DELAY)
}

/// Postpones `retry_time` until the publisher's `retry_after`, counted from `now`, has passed.
pub fn apply_retry_after(
    retry_time: DateTime<Utc>,
    retry_after: Option<Duration>,
    now: DateTime<Utc>,
) -> DateTime<Utc> {
    retry_time.max(now + retry_after.unwrap_or_default().min(MAX_RETRY_AFTER))
}

pub fn classify_feed(status: &feed::Model, interval: TimeDelta, now: DateTime<Utc>) -> FeedState {
    let stale_age = MIN_STALE_AGE.max(interval * STALE_INTERVAL_COUNT);
    let is_content_stale = status.stale_at.is_some_and(|stale_at| stale_at < now);
    match (status.error_code, status.updated_at) {
        (Some(_), _) => FeedState::Failed,
        (None, None) => FeedState::Pending,
        (None, Some(updated_at)) if is_content_stale || now - updated_at > stale_age => FeedState::Stale,
        (None, Some(_)) => FeedState::Ok,
    }
}
