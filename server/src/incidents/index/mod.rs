//! The in-memory copy of the active incidents, from which viewports and routes are answered.

mod entries;
mod spatial;
#[cfg(test)]
mod tests;

use std::sync::Arc;

use chrono::{DateTime, Utc};
use entries::Entries;
use parking_lot::{RwLock, RwLockReadGuard};
pub use spatial::ViewportSelection;
use tokio::sync::broadcast;
use uuid::Uuid;

use super::activity::{Activity, evaluate_activity};
use super::schema::{IncidentStatus, IncidentSummary};
use crate::entity::incident;
use crate::geometry::{BoundingBox, Coordinate};
use crate::state::AppState;

const EVENT_BATCH_CAPACITY: usize = 1024;

/// An incident that is on the map.
pub struct ActiveIncident {
    pub summary: IncidentSummary,
    pub row: Arc<incident::Model>,
    /// Most incidents have none, and reading `row` to learn that costs a route one cache miss per candidate.
    has_line: bool,
}

impl ActiveIncident {
    pub fn position(&self) -> Coordinate {
        Coordinate { lat: self.summary.lat, lng: self.summary.lng }
    }

    /// Empty for an incident at one point.
    pub fn line(&self) -> &[Coordinate] {
        if !self.has_line {
            return &[];
        }
        self.row.line.as_ref().map_or(&[], |line| &line.0)
    }
}

/// An incident entered the map (no `previous`), changed on it, or left it (no `current`).
pub struct IncidentEvent {
    pub id: Uuid,
    pub status: IncidentStatus,
    pub previous: Option<Arc<ActiveIncident>>,
    pub current: Option<Arc<ActiveIncident>>,
}

/// Rows as PostgreSQL holds them after a commit.
#[derive(Default)]
#[must_use = "apply the changes to the index after the commit"]
pub struct IncidentChanges {
    pub(super) stored_rows: Vec<incident::Model>,
    pub(super) deleted_ids: Vec<Uuid>,
}

impl IncidentChanges {
    pub(super) fn from_row(row: incident::Model) -> Self {
        Self { stored_rows: vec![row], ..Self::default() }
    }

    pub fn apply_to_index(self, state: &AppState) {
        state.incidents.apply_changes(self, state.clock.now());
    }
}

pub struct IncidentIndex {
    entries: RwLock<Entries>,
    event_sender: broadcast::Sender<Arc<[IncidentEvent]>>,
}

impl Default for IncidentIndex {
    fn default() -> Self {
        Self { entries: RwLock::default(), event_sender: broadcast::Sender::new(EVENT_BATCH_CAPACITY) }
    }
}

impl IncidentIndex {
    /// Returns the incidents active at `now`. The view holds a read lock: drop it before any other call to the index.
    pub fn read_at(&self, now: DateTime<Utc>) -> IndexView<'_> {
        self.advance_to(now);
        IndexView { entries: self.entries.read() }
    }

    /// Applies the expiries and schedule changes that are due at `now`.
    pub fn advance_to(&self, now: DateTime<Utc>) {
        if self.entries.read().find_due_id(now).is_some() {
            self.modify_entries(|entries| entries.advance_to(now));
        }
    }

    /// Each message holds the events of one update, and messages are in update order.
    pub fn subscribe_to_events(&self) -> broadcast::Receiver<Arc<[IncidentEvent]>> {
        self.event_sender.subscribe()
    }

    pub(super) fn evaluate_activity(&self, row: &incident::Model, now: DateTime<Utc>) -> Activity {
        evaluate_activity(row, &self.entries.read().feeds, now)
    }

    pub(super) fn set_feed_updated_at(&self, feed_id: &str, updated_at: Option<DateTime<Utc>>, now: DateTime<Utc>) {
        self.modify_entries(|entries| entries.set_feed_updated_at(feed_id, updated_at, now));
    }

    /// Returns whether the index holds `version` of the incident, or a later one.
    pub(super) fn has_version(&self, id: Uuid, version: i64) -> bool {
        self.entries.read().has_version(id, version)
    }

    pub(super) fn list_ids(&self) -> Vec<Uuid> {
        self.entries.read().iterate_rows().map(|row| row.id).collect()
    }

    fn apply_changes(&self, changes: IncidentChanges, now: DateTime<Utc>) {
        self.modify_entries(|entries| entries.apply_changes(changes, now));
    }

    fn modify_entries(&self, modify: impl FnOnce(&mut Entries) -> Vec<IncidentEvent>) {
        let mut entries = self.entries.write();
        let events = modify(&mut entries);
        if !events.is_empty() {
            // Sent under the lock to keep the order. It fails only when nothing is subscribed.
            self.event_sender.send(events.into()).ok();
        }
    }
}

pub struct IndexView<'a> {
    entries: RwLockReadGuard<'a, Entries>,
}

impl IndexView<'_> {
    /// Calls `visit` once for each incident whose marker, or the bounding box of whose line, touches `bbox`.
    pub fn visit_incidents<'a>(&'a self, bbox: BoundingBox, visit: impl FnMut(&'a ActiveIncident)) {
        self.entries.spatial.visit_incidents(bbox, visit);
    }

    pub fn is_provider_data_stale(&self, now: DateTime<Utc>) -> bool {
        self.entries.feeds.is_any_stale(now)
    }

    pub(super) fn select_viewport(&self, bbox: BoundingBox, limit: usize) -> ViewportSelection<'_> {
        self.entries.spatial.select_viewport(bbox, limit)
    }

    pub(super) fn find_row(&self, id: Uuid) -> Option<Arc<incident::Model>> {
        self.entries.find_row(id)
    }
}
