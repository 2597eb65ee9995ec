use std::collections::BTreeMap;
use std::sync::Arc;

use arc_swap::ArcSwapOption;
use chrono::{DateTime, Utc};
use itertools::Itertools;
use parking_lot::Mutex;

use super::area::{ZoneBoundaries, build_alert_area, resolve_shapes};
use super::message::{AlertMessage, select_current_messages};
use super::snapshot::{AlertSnapshot, IndexedAlert};

/// The last good download of one alert feed.
pub struct AlertFeed {
    pub messages: Vec<AlertMessage>,
    pub updated_at: DateTime<Utc>,
    pub attribution: String,
}

/// Joins the alert feeds with the zone feeds, in whichever order they arrive.
#[derive(Default)]
pub struct AlertStore {
    inputs: Mutex<SnapshotInputs>,
    snapshot: ArcSwapOption<AlertSnapshot>,
}

#[derive(Default)]
struct SnapshotInputs {
    configured_alert_feed_count: usize,
    alert_feeds: BTreeMap<String, AlertFeed>,
    zone_feeds: BTreeMap<String, ZoneBoundaries>,
}

impl AlertStore {
    /// Blocks while the areas are rebuilt. No alert is served until all `configured_feed_count` feeds have arrived,
    /// because an empty answer would be false in the region of a missing one.
    pub fn replace_alert_feed(&self, feed_id: String, feed: AlertFeed, configured_feed_count: usize) {
        let mut inputs = self.inputs.lock();
        inputs.configured_alert_feed_count = configured_feed_count;
        inputs.alert_feeds.insert(feed_id, feed);
        self.replace_snapshot(inputs.build_snapshot());
    }

    /// Blocks while the areas are rebuilt.
    pub fn replace_zone_feed(&self, feed_id: String, zones: ZoneBoundaries) {
        let mut inputs = self.inputs.lock();
        inputs.zone_feeds.insert(feed_id, zones);
        self.replace_snapshot(inputs.build_snapshot());
    }

    pub fn replace_snapshot(&self, snapshot: Option<AlertSnapshot>) {
        self.snapshot.store(snapshot.map(Arc::new));
    }

    pub(super) fn load_snapshot(&self) -> Option<Arc<AlertSnapshot>> {
        self.snapshot.load_full()
    }
}

impl SnapshotInputs {
    fn build_snapshot(&self) -> Option<AlertSnapshot> {
        if self.alert_feeds.len() < self.configured_alert_feed_count {
            return None;
        }
        let updated_at = self.alert_feeds.values().map(|feed| feed.updated_at).min()?;
        let attribution = self.alert_feeds.values().map(|feed| &feed.attribution).unique().join(", ");
        let messages = self.alert_feeds.values().flat_map(|feed| &feed.messages).collect_vec();
        let zone_feeds = self.zone_feeds.values().collect_vec();
        let alerts = select_current_messages(&messages).into_iter().map(|message| index_message(message, &zone_feeds));
        Some(AlertSnapshot::new(alerts.collect(), updated_at, attribution))
    }
}

fn index_message(message: &AlertMessage, zone_feeds: &[&ZoneBoundaries]) -> IndexedAlert {
    let shapes = resolve_shapes(message, zone_feeds);
    IndexedAlert::new(&message.to_alert(build_alert_area(&shapes)), &shapes, message.active_until())
}
