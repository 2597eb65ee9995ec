use std::fmt::Display;
use std::time::Duration;

use sea_orm::prelude::{DeriveActiveEnum, EnumIter};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub type FeedResult<T> = Result<T, FeedError>;

/// Why a feed's latest refresh failed.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, EnumIter, DeriveActiveEnum)]
#[serde(rename_all = "snake_case")]
#[sea_orm(rs_type = "String", db_type = "Text", rename_all = "snake_case")]
pub enum FeedErrorCode {
    Unreachable,
    Timeout,
    NotFound,
    AccessDenied,
    RateLimited,
    UnexpectedResponse,
    TooLarge,
    TooDeeplyNested,
    Empty,
    Truncated,
    Malformed,
    Incomplete,
    NoReadableRecords,
    StorageFailed,
    InternalError,
}

#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct FeedError {
    /// The only part that `/health` publishes.
    pub code: FeedErrorCode,
    /// For the log and `check-feed`. It never holds an HTTP URL, whose query can carry a key.
    pub message: String,
    /// The delay that the publisher requested before the next attempt.
    pub retry_after: Option<Duration>,
}

impl FeedError {
    pub fn new(code: FeedErrorCode, message: impl Display) -> Self {
        Self { code, message: format!("{message:#}"), retry_after: None }
    }

    pub fn malformed(message: impl Display) -> Self {
        Self::new(FeedErrorCode::Malformed, message)
    }

    pub fn storage_failed(message: impl Display) -> Self {
        Self::new(FeedErrorCode::StorageFailed, message)
    }
}

impl From<tokio::task::JoinError> for FeedError {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::new(FeedErrorCode::InternalError, error)
    }
}
