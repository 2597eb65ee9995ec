use axum::extract::ws::Utf8Bytes;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiError;
use crate::geometry::BoundingBox;
use crate::incidents::schema::{IncidentSummary, IncidentType};

/// A text frame that the client sends on `/live`.
#[derive(Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveClientMessage {
    /// Replaces the connection's viewport.
    Subscribe {
        #[schema(value_type = String)]
        bbox: BoundingBox,
    },
    /// Selects the user whose notifications the connection receives; null selects none.
    Authenticate {
        #[schema(required)]
        token: Option<String>,
    },
}

/// A text frame that the server sends on `/live`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveServerMessage {
    /// Acknowledges `subscribe`.
    Subscribed,
    /// Acknowledges `authenticate`.
    Authenticated,
    /// An incident in the viewport was created, edited or voted on.
    IncidentChanged {
        incident: IncidentSummary,
    },
    IncidentRemoved {
        id: Uuid,
    },
    /// Events may have been missed: the client refetches its viewport.
    ResyncRequired,
    Notification {
        notification: ReportNotification,
    },
    /// Sent every 25 s.
    Heartbeat,
    Error {
        error: ApiError,
    },
}

impl LiveServerMessage {
    pub(super) fn to_text(&self) -> Utf8Bytes {
        serde_json::to_string(self).expect("LiveServerMessage is serialisable").into()
    }
}

/// Tells a reporter what other users did with their report.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportNotification {
    pub kind: ReportNotificationKind,
    pub incident_id: Uuid,
    pub incident_type: IncidentType,
    pub confirm_count: i32,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportNotificationKind {
    /// Another user confirmed the report.
    Confirmed,
    /// The report's status became `dismissed`.
    Dismissed,
}
