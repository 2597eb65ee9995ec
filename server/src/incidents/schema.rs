use chrono::{DateTime, Utc};
use sea_orm::{DeriveActiveEnum, EnumIter};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::geometry::{BoundingBox, Latitude, Longitude};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, EnumIter, DeriveActiveEnum)]
#[serde(rename_all = "snake_case")]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum IncidentSource {
    Community,
    Provider,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, EnumIter, DeriveActiveEnum)]
#[serde(rename_all = "snake_case")]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum IncidentType {
    Accident,
    HeavyTraffic,
    Pothole,
    Ponding,
    Debris,
    StalledVehicle,
    Closure,
    Construction,
    Event,
    Other,
}

/// The incident types that a user can report.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportType {
    Accident,
    HeavyTraffic,
    Pothole,
    Ponding,
    Debris,
    StalledVehicle,
    Other,
}

impl From<ReportType> for IncidentType {
    fn from(report_type: ReportType) -> Self {
        match report_type {
            ReportType::Accident => Self::Accident,
            ReportType::HeavyTraffic => Self::HeavyTraffic,
            ReportType::Pothole => Self::Pothole,
            ReportType::Ponding => Self::Ponding,
            ReportType::Debris => Self::Debris,
            ReportType::StalledVehicle => Self::StalledVehicle,
            ReportType::Other => Self::Other,
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, EnumIter, DeriveActiveEnum)]
#[serde(rename_all = "snake_case")]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum IncidentStatus {
    Active,
    Expired,
    Dismissed,
    Deleted,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, EnumIter, DeriveActiveEnum)]
#[serde(rename_all = "snake_case")]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum VoteKind {
    Confirm,
    Dismiss,
}

/// An active incident as lists carry it. Null fields are omitted.
#[serde_with::skip_serializing_none]
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncidentSummary {
    pub id: Uuid,
    pub source: IncidentSource,
    #[serde(rename = "type")]
    pub incident_type: IncidentType,
    pub lat: f64,
    pub lng: f64,
    pub note: Option<String>,
    pub reporter_name: Option<String>,
    pub attribution: Option<String>,
    pub created_at: DateTime<Utc>,
    /// Absent when a provider incident lasts until further notice.
    pub expires_at: Option<DateTime<Utc>>,
    pub confirm_count: i32,
    pub dismiss_count: i32,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Incident {
    pub id: Uuid,
    pub source: IncidentSource,
    #[serde(rename = "type")]
    pub incident_type: IncidentType,
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub note: Option<String>,
    /// A provider incident's full text; `note` holds its first 140 characters.
    #[schema(required)]
    pub description: Option<String>,
    #[schema(required)]
    pub reporter_name: Option<String>,
    #[schema(required)]
    pub attribution: Option<String>,
    #[schema(required)]
    pub provider_ref: Option<String>,
    pub status: IncidentStatus,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    #[schema(required)]
    pub expires_at: Option<DateTime<Utc>>,
    pub confirm_count: i32,
    pub dismiss_count: i32,
    pub is_own: bool,
    #[schema(required)]
    pub own_vote: Option<VoteKind>,
    /// True once the caller has used their one vote switch.
    pub is_vote_locked: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ViewportQuery {
    /// `west,south,east,north`; `west > east` crosses longitude 180.
    #[param(value_type = String)]
    pub bbox: BoundingBox,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IncidentList {
    /// At most 500: closures and accidents first, construction last.
    pub incidents: Vec<IncidentSummary>,
    pub total_count: i32,
    pub is_provider_data_stale: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateIncidentRequest {
    /// The idempotency key, unique per reporter.
    pub local_id: String,
    #[serde(rename = "type")]
    pub report_type: ReportType,
    #[schema(value_type = f64)]
    pub lat: Latitude,
    #[schema(value_type = f64)]
    pub lng: Longitude,
    pub note: Option<String>,
    /// The device position at Submit, which is validated and then discarded.
    #[schema(value_type = f64)]
    pub device_lat: Latitude,
    #[schema(value_type = f64)]
    pub device_lng: Longitude,
    #[serde(default)]
    pub is_marker_moved: bool,
    /// How long the report was queued on the device.
    #[serde(default)]
    pub age_seconds: u32,
}

/// An absent field keeps its value. An empty `note` removes the note.
#[derive(Deserialize, ToSchema)]
pub struct UpdateIncidentRequest {
    #[serde(rename = "type")]
    pub report_type: Option<ReportType>,
    pub note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct VoteRequest {
    pub kind: VoteKind,
}
