//! Derives an incident's current status from its stored row, so that expiry never waits for a job.

use std::collections::HashMap;

use chrono::{DateTime, TimeDelta, Utc};

use super::schema::IncidentStatus;
use crate::entity::incident;

/// The age of a feed's last good download from which responses call provider data stale.
pub const PROVIDER_STALE_AGE: TimeDelta = TimeDelta::minutes(10);
/// The age of a feed's last good download at which its incidents leave the map.
const PROVIDER_MAX_AGE: TimeDelta = TimeDelta::hours(24);
/// A later end is a feed's placeholder for "until further notice", such as 9999-12-31.
const MAX_REMAINING_TIME: TimeDelta = TimeDelta::days(20 * 365);

/// The last good download of each configured provider feed.
#[derive(Default)]
pub struct FeedFreshness {
    updated_at_by_feed_id: HashMap<String, Option<DateTime<Utc>>>,
}

impl FeedFreshness {
    pub fn set_updated_at(&mut self, feed_id: &str, updated_at: Option<DateTime<Utc>>) {
        self.updated_at_by_feed_id.insert(feed_id.to_owned(), updated_at);
    }

    pub fn is_any_stale(&self, now: DateTime<Utc>) -> bool {
        let mut update_times = self.updated_at_by_feed_id.values();
        update_times.any(|updated_at| updated_at.is_none_or(|time| now - time > PROVIDER_STALE_AGE))
    }

    /// Returns when the feed's incidents leave the map; `None` when they have, or the feed is not configured.
    pub fn find_usable_until(&self, feed_id: &str, now: DateTime<Utc>) -> Option<DateTime<Utc>> {
        let updated_at = self.updated_at_by_feed_id.get(feed_id).copied().flatten()?;
        Some(updated_at + PROVIDER_MAX_AGE).filter(|&usable_until| usable_until > now)
    }
}

pub struct Activity {
    pub status: IncidentStatus,
    /// For a provider incident, the end of the current occurrence.
    pub expires_at: Option<DateTime<Utc>>,
    /// The future time at which this value must be evaluated again, if time alone can change it.
    pub valid_until: Option<DateTime<Utc>>,
}

pub fn evaluate_activity(row: &incident::Model, feeds: &FeedFreshness, now: DateTime<Utc>) -> Activity {
    let expired = Activity { status: IncidentStatus::Expired, expires_at: row.expires_at, valid_until: None };
    if row.status != IncidentStatus::Active {
        return Activity { status: row.status, ..expired };
    }
    if row.expires_at.is_some_and(|expires_at| expires_at <= now) {
        return expired;
    }
    let (Some(feed_id), Some(schedule)) = (&row.feed_id, &row.schedule) else {
        return Activity { status: IncidentStatus::Active, expires_at: row.expires_at, valid_until: row.expires_at };
    };
    let Some(usable_until) = feeds.find_usable_until(feed_id, now) else {
        return expired;
    };
    let next_change = schedule.find_next_change(now);
    let valid_until = Some(next_change.map_or(usable_until, |time| time.min(usable_until)));
    if schedule.is_in_effect(now) {
        let expires_at = next_change.filter(|&ends_at| ends_at - now <= MAX_REMAINING_TIME);
        Activity { status: IncidentStatus::Active, expires_at, valid_until }
    } else {
        Activity { valid_until, ..expired }
    }
}
