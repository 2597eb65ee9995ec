use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::FeedErrorCode;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct Health {
    pub feeds: Vec<FeedHealth>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FeedState {
    Pending,
    Ok,
    Stale,
    Failed,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedHealth {
    pub id: String,
    pub state: FeedState,
    /// The time of the last good download.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub record_count: Option<i32>,
    #[schema(required)]
    pub skipped_count: Option<i32>,
    #[schema(required)]
    pub error_code: Option<FeedErrorCode>,
}
