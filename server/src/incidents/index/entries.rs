//! Tracks each incident's version and next evaluation time, and keeps exactly the active ones in the R-trees.

use std::collections::{BTreeSet, HashMap};
use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use uuid::Uuid;

use super::spatial::SpatialIndex;
use super::{ActiveIncident, IncidentChanges, IncidentEvent};
use crate::entity::incident;
use crate::incidents::activity::{FeedFreshness, evaluate_activity};
use crate::incidents::responses::build_summary;
use crate::incidents::schema::{IncidentSource, IncidentStatus};

/// How long a removed incident's version is kept. It exceeds the time that any request can hold an older row.
const TOMBSTONE_LIFETIME: TimeDelta = TimeDelta::minutes(10);

struct Entry {
    version: i64,
    /// `None` for a tombstone.
    row: Option<Arc<incident::Model>>,
    active: Option<Arc<ActiveIncident>>,
    /// When the row is evaluated again, or the tombstone is dropped.
    due_at: Option<DateTime<Utc>>,
}

impl Entry {
    fn new_tombstone(version: i64, now: DateTime<Utc>) -> Self {
        Self { version, row: None, active: None, due_at: Some(now + TOMBSTONE_LIFETIME) }
    }
}

#[derive(Default)]
pub struct Entries {
    entries_by_id: HashMap<Uuid, Entry>,
    due_queue: BTreeSet<(DateTime<Utc>, Uuid)>,
    pub spatial: SpatialIndex,
    pub feeds: FeedFreshness,
}

impl Entries {
    pub fn has_version(&self, id: Uuid, version: i64) -> bool {
        self.entries_by_id.get(&id).is_some_and(|entry| entry.version >= version)
    }

    pub fn find_row(&self, id: Uuid) -> Option<Arc<incident::Model>> {
        self.entries_by_id.get(&id)?.row.clone()
    }

    pub fn iterate_rows(&self) -> impl Iterator<Item = &Arc<incident::Model>> {
        self.entries_by_id.values().filter_map(|entry| entry.row.as_ref())
    }

    pub fn find_due_id(&self, now: DateTime<Utc>) -> Option<Uuid> {
        let &(due_at, id) = self.due_queue.first()?;
        (due_at <= now).then_some(id)
    }

    /// Ignores a row that is no newer than its entry, because requests and notifications finish in any order.
    pub fn apply_changes(&mut self, changes: IncidentChanges, now: DateTime<Utc>) -> Vec<IncidentEvent> {
        let mut events = Vec::new();
        for row in changes.stored_rows {
            if !self.has_version(row.id, row.version) {
                events.extend(self.store_row(Arc::new(row), now));
            }
        }
        for id in changes.deleted_ids {
            events.extend(self.replace_entry(id, Entry::new_tombstone(i64::MAX, now), IncidentStatus::Deleted));
        }
        events
    }

    pub fn advance_to(&mut self, now: DateTime<Utc>) -> Vec<IncidentEvent> {
        let mut events = Vec::new();
        while let Some(id) = self.find_due_id(now) {
            if let Some(row) = self.find_row(id) {
                events.extend(self.store_row(row, now));
            } else {
                self.remove_entry(id);
            }
        }
        events
    }

    pub fn set_feed_updated_at(
        &mut self,
        feed_id: &str,
        updated_at: Option<DateTime<Utc>>,
        now: DateTime<Utc>,
    ) -> Vec<IncidentEvent> {
        let was_usable = self.feeds.find_usable_until(feed_id, now).is_some();
        self.feeds.set_updated_at(feed_id, updated_at);
        if was_usable == self.feeds.find_usable_until(feed_id, now).is_some() {
            return Vec::new();
        }
        let rows: Vec<_> = self.iterate_rows().filter(|row| row.feed_id.as_deref() == Some(feed_id)).cloned().collect();
        rows.into_iter().filter_map(|row| self.store_row(row, now)).collect()
    }

    fn store_row(&mut self, row: Arc<incident::Model>, now: DateTime<Utc>) -> Option<IncidentEvent> {
        let (id, version) = (row.id, row.version);
        let activity = evaluate_activity(&row, &self.feeds, now);
        let active = (activity.status == IncidentStatus::Active).then(|| {
            Arc::new(ActiveIncident {
                summary: build_summary(&row, &activity),
                row: row.clone(),
                has_line: row.line.is_some(),
            })
        });
        let can_become_active = row.source == IncidentSource::Provider && row.status == IncidentStatus::Active;
        let entry = if active.is_some() || can_become_active {
            Entry { version, row: Some(row), active, due_at: activity.valid_until }
        } else {
            Entry::new_tombstone(version, now)
        };
        self.replace_entry(id, entry, activity.status)
    }

    /// Returns an event only when the map changes.
    fn replace_entry(&mut self, id: Uuid, entry: Entry, status: IncidentStatus) -> Option<IncidentEvent> {
        let previous = self.remove_entry(id).and_then(|entry| entry.active);
        let current = entry.active.clone();
        self.insert_entry(id, entry);
        let previous_summary = previous.as_ref().map(|incident| &incident.summary);
        let current_summary = current.as_ref().map(|incident| &incident.summary);
        (previous_summary != current_summary).then_some(IncidentEvent { id, status, previous, current })
    }

    fn insert_entry(&mut self, id: Uuid, entry: Entry) {
        if let Some(due_at) = entry.due_at {
            self.due_queue.insert((due_at, id));
        }
        if let Some(incident) = &entry.active {
            self.spatial.insert(incident);
        }
        self.entries_by_id.insert(id, entry);
    }

    fn remove_entry(&mut self, id: Uuid) -> Option<Entry> {
        let entry = self.entries_by_id.remove(&id)?;
        if let Some(due_at) = entry.due_at {
            self.due_queue.remove(&(due_at, id));
        }
        if let Some(incident) = &entry.active {
            self.spatial.remove(incident);
        }
        Some(entry)
    }
}
