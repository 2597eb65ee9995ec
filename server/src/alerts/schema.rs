use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::ToSchema;

/// Ordered from most to least severe.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AlertSeverity {
    Extreme,
    Severe,
    Moderate,
    Minor,
    Unknown,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AlertList<'a> {
    /// False outside the US, where an empty `alerts` does not mean that there are none.
    pub is_covered: bool,
    /// Most severe first.
    #[schema(value_type = Vec<Alert>)]
    pub alerts: Vec<&'a RawValue>,
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub attribution: Option<&'a str>,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Alert {
    pub id: String,
    /// The same for every update of one alert, whereas `id` changes.
    pub series_id: String,
    pub event: String,
    pub severity: AlertSeverity,
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
    /// As published: hard-wrapped, often with sections such as `* WHAT...`.
    pub description: String,
    #[schema(required)]
    pub instruction: Option<String>,
    pub area_description: String,
    #[schema(required)]
    pub area: Option<AlertArea>,
}

/// A GeoJSON geometry; positions are longitude first.
#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum AlertArea {
    MultiPolygon { coordinates: Vec<Vec<Vec<[f64; 2]>>> },
}
