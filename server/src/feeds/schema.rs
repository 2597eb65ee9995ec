use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
pub struct Health {
    pub feeds: Vec<FeedHealth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FeedState {
    Pending,
    Ok,
    Stale,
    Failed,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeedHealth {
    pub id: String,
    pub state: FeedState,
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub record_count: Option<i32>,
    #[schema(required)]
    pub skipped_count: Option<i32>,
    #[schema(required)]
    pub error_code: Option<String>,
}
