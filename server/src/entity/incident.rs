use sea_orm::FromJsonQueryResult;
use sea_orm::entity::prelude::*;
use serde::{Deserialize, Serialize};

use crate::geometry::Coordinate;
use crate::incidents::schedule::Schedule;
use crate::incidents::schema::{IncidentSource, IncidentStatus, IncidentType};

#[derive(Debug, Clone, PartialEq, DeriveEntityModel)]
#[sea_orm(table_name = "incident")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// A trigger increments it on every update.
    pub version: i64,
    pub source: IncidentSource,
    #[sea_orm(column_name = "type")]
    pub incident_type: IncidentType,
    /// The status at the last write. `incidents::activity` derives the current one.
    pub status: IncidentStatus,
    pub lat: f64,
    pub lng: f64,
    pub note: Option<String>,
    pub confirm_count: i32,
    pub dismiss_count: i32,
    /// Before `received_at` for a report that was queued on the device.
    pub created_at: DateTimeUtc,
    pub received_at: DateTimeUtc,
    pub updated_at: DateTimeUtc,

    // Community reports only.
    pub reporter_id: Option<Uuid>,
    pub reporter_name: Option<String>,
    pub local_id: Option<String>,
    pub expires_at: Option<DateTimeUtc>,
    pub last_confirmed_at: Option<DateTimeUtc>,

    // Provider incidents only.
    pub feed_id: Option<String>,
    pub provider_ref: Option<String>,
    pub attribution: Option<String>,
    pub description: Option<String>,
    #[sea_orm(column_type = "JsonBinary", nullable)]
    pub line: Option<Line>,
    #[sea_orm(column_type = "JsonBinary", nullable)]
    pub schedule: Option<Schedule>,
    pub content_hash: Option<Vec<u8>>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, FromJsonQueryResult)]
pub struct Line(pub Vec<Coordinate>);

#[derive(Debug, Clone, Copy, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}

impl Model {
    /// Creates an active incident with no votes and no optional fields.
    pub fn new(source: IncidentSource, incident_type: IncidentType, position: Coordinate, now: DateTimeUtc) -> Self {
        Self {
            id: Uuid::now_v7(),
            version: 1,
            source,
            incident_type,
            status: IncidentStatus::Active,
            lat: position.lat,
            lng: position.lng,
            note: None,
            confirm_count: 0,
            dismiss_count: 0,
            created_at: now,
            received_at: now,
            updated_at: now,
            reporter_id: None,
            reporter_name: None,
            local_id: None,
            expires_at: None,
            last_confirmed_at: None,
            feed_id: None,
            provider_ref: None,
            attribution: None,
            description: None,
            line: None,
            schedule: None,
            content_hash: None,
        }
    }

    pub fn position(&self) -> Coordinate {
        Coordinate { lat: self.lat, lng: self.lng }
    }
}
