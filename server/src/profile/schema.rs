use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::incidents::schema::Incident;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Profile {
    pub id: Uuid,
    /// Null until the user has chosen one.
    #[schema(required)]
    pub display_name: Option<String>,
    pub created_at: DateTime<Utc>,
    pub report_count: i32,
    pub vote_count: i32,
    pub confirm_count: i32,
    pub dismiss_count: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SetDisplayNameRequest {
    pub display_name: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OwnIncidentsQuery {
    /// `nextCursor` of the previous page.
    pub cursor: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnIncidentPage {
    /// Newest first.
    pub incidents: Vec<Incident>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
