//! Turns the incident index's events into messages for the clients that they concern.

use std::sync::Arc;
use std::time::Duration;

use chrono::{DateTime, Utc};
use tokio::sync::broadcast;
use tokio::time::{MissedTickBehavior, interval};

use super::hub::{Delivery, HEARTBEAT_INTERVAL, LiveHub};
use super::schema::{LiveServerMessage, ReportNotification, ReportNotificationKind};
use crate::geometry::BoundingBox;
use crate::incidents::schema::IncidentStatus;
use crate::incidents::{ActiveIncident, IncidentEvent};
use crate::state::SharedState;

const TICK_INTERVAL: Duration = Duration::from_secs(1);
/// A larger update, such as a feed's first import, is announced with one `resync_required`.
const MAX_INDIVIDUAL_EVENTS: usize = 100;

pub fn start_dispatcher(state: &SharedState) {
    state.spawn_until_shutdown(run_dispatcher(state.clone(), state.incidents.subscribe_to_events()));
}

async fn run_dispatcher(state: SharedState, mut receiver: broadcast::Receiver<Arc<[IncidentEvent]>>) {
    let mut ticker = interval(TICK_INTERVAL);
    ticker.set_missed_tick_behavior(MissedTickBehavior::Delay);
    loop {
        tokio::select! {
            received = receiver.recv() => match received {
                Ok(events) => dispatch_events(&state.live, &events),
                // `state` owns the sender, so the only error is that events were overwritten.
                Err(_) => send_resync(&state.live, |_| true),
            },
            _ = ticker.tick() => {
                let now = state.clock.now();
                state.incidents.advance_to(now);
                send_due_heartbeats(&state.live, now);
            }
        }
    }
}

fn dispatch_events(hub: &LiveHub, events: &[IncidentEvent]) {
    if events.len() > MAX_INDIVIDUAL_EVENTS {
        send_resync(hub, |viewport| {
            events.iter().any(|event| is_visible(&event.previous, viewport) || is_visible(&event.current, viewport))
        });
    } else {
        events.iter().for_each(|event| send_to_viewers(hub, event));
    }
    events.iter().for_each(|event| notify_reporter(hub, event));
}

fn send_to_viewers(hub: &LiveHub, event: &IncidentEvent) {
    let summary = event.current.as_ref().map(|incident| incident.summary.clone());
    let changed_text = summary.map(|incident| LiveServerMessage::IncidentChanged { incident }.to_text());
    let removed_text = LiveServerMessage::IncidentRemoved { id: event.id }.to_text();
    hub.deliver_to_each(|subscription| {
        let viewport = subscription.viewport?;
        if is_visible(&event.current, viewport) {
            changed_text.clone().map(Delivery::Text)
        } else {
            is_visible(&event.previous, viewport).then(|| Delivery::Text(removed_text.clone()))
        }
    });
}

fn notify_reporter(hub: &LiveHub, event: &IncidentEvent) {
    let previous_confirm_count = event.previous.as_ref().map_or(0, |incident| incident.row.confirm_count);
    let (kind, row) = match (&event.previous, &event.current) {
        (_, Some(current)) if current.row.confirm_count > previous_confirm_count => {
            (ReportNotificationKind::Confirmed, &current.row)
        }
        (Some(previous), None) if event.status == IncidentStatus::Dismissed => {
            (ReportNotificationKind::Dismissed, &previous.row)
        }
        _ => return,
    };
    let Some(user_id) = row.reporter_id else { return };
    let notification = ReportNotification {
        kind,
        incident_id: row.id,
        incident_type: row.incident_type,
        confirm_count: row.confirm_count,
    };
    let text = LiveServerMessage::Notification { notification }.to_text();
    hub.deliver_to_each(|subscription| {
        (subscription.user_id == Some(user_id)).then(|| Delivery::PrivateText { user_id, text: text.clone() })
    });
}

fn send_resync(hub: &LiveHub, is_affected: impl Fn(BoundingBox) -> bool) {
    let text = LiveServerMessage::ResyncRequired.to_text();
    hub.deliver_to_each(|subscription| is_affected(subscription.viewport?).then(|| Delivery::Text(text.clone())));
}

fn send_due_heartbeats(hub: &LiveHub, now: DateTime<Utc>) {
    hub.deliver_to_each(|subscription| {
        if subscription.next_heartbeat_at > now {
            return None;
        }
        subscription.next_heartbeat_at = now + HEARTBEAT_INTERVAL;
        Some(Delivery::Heartbeat)
    });
}

fn is_visible(incident: &Option<Arc<ActiveIncident>>, viewport: BoundingBox) -> bool {
    incident.as_ref().is_some_and(|incident| viewport.contains(incident.position()))
}
