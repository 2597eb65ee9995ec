use std::collections::HashSet;

use chrono::{DateTime, Utc};
use geo::MultiPolygon;
use itertools::Itertools;
use serde::{Deserialize, Serialize};

use super::schema::{Alert, AlertArea, AlertSeverity};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum MessageKind {
    /// Issues or updates an alert.
    Alert,
    /// Ends the alerts that it references.
    Cancellation,
    /// A test, exercise or other message that is not for the public.
    Test,
}

/// One published message, before its area is resolved.
#[derive(Debug, Clone, Serialize, Deserialize)]
pub struct AlertMessage {
    pub id: String,
    pub series_id: String,
    pub kind: MessageKind,
    /// The earlier messages that this one supersedes.
    pub referenced_ids: Vec<String>,
    /// When a later message superseded this one, if the publisher says so.
    pub replaced_at: Option<DateTime<Utc>>,
    pub event: String,
    pub severity: AlertSeverity,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    pub description: String,
    pub instruction: Option<String>,
    pub area_description: String,
    pub polygon: Option<MultiPolygon>,
    /// UGC codes, such as `ILZ104`.
    pub zone_codes: Vec<String>,
    /// FIPS codes, such as `17031`.
    pub county_codes: Vec<String>,
}

impl AlertMessage {
    pub(super) fn active_until(&self) -> DateTime<Utc> {
        self.replaced_at.map_or(self.end, |replaced_at| replaced_at.min(self.end))
    }

    pub(super) fn to_alert(&self, area: Option<AlertArea>) -> Alert {
        Alert {
            id: self.id.clone(),
            series_id: self.series_id.clone(),
            event: self.event.clone(),
            severity: self.severity,
            start: self.start,
            end: self.end,
            description: self.description.clone(),
            instruction: self.instruction.clone(),
            area_description: self.area_description.clone(),
            area,
        }
    }
}

/// Drops tests, cancellations, superseded versions and repeats of one message.
pub(super) fn select_current_messages<'a>(messages: &[&'a AlertMessage]) -> Vec<&'a AlertMessage> {
    let superseded_ids: HashSet<&String> = messages
        .iter()
        .filter(|message| message.kind != MessageKind::Test)
        .flat_map(|message| &message.referenced_ids)
        .collect();
    messages
        .iter()
        .copied()
        .filter(|message| message.kind == MessageKind::Alert && !superseded_ids.contains(&message.id))
        .unique_by(|message| &message.id)
        .collect()
}
