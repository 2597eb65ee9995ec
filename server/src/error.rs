//! The error body of every route, and its mapping to HTTP statuses.

use std::time::Duration;

use axum::http::{StatusCode, header};
use axum::response::{IntoResponse, Response};
use sea_orm::{DbErr, RuntimeErr};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    Unauthorized,
    InvalidCode,
    NotReporter,
    SelfVote,
    DisplayNameRequired,
    NotFound,
    MethodNotAllowed,
    DuplicateIncident,
    DisplayNameTaken,
    VoteLocked,
    IncidentInactive,
    PayloadTooLarge,
    InvalidRequest,
    LocationOutOfRange,
    EditWindowClosed,
    ReportExpired,
    RateLimited,
    InternalError,
    DataUnavailable,
    ServiceUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            Unauthorized | InvalidCode => Self::UNAUTHORIZED,
            NotReporter | SelfVote | DisplayNameRequired => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            DuplicateIncident | DisplayNameTaken | VoteLocked | IncidentInactive => Self::CONFLICT,
            PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            InvalidRequest | LocationOutOfRange | EditWindowClosed | ReportExpired => Self::UNPROCESSABLE_ENTITY,
            RateLimited => Self::TOO_MANY_REQUESTS,
            InternalError => Self::INTERNAL_SERVER_ERROR,
            DataUnavailable | ServiceUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Serialize, ToSchema, thiserror::Error)]
#[serde(rename_all = "camelCase")]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    /// Technical English that names the parameter and its limit.
    pub message: String,
    /// The incident that a refused report duplicates. Only with `duplicate_incident`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub existing_id: Option<Uuid>,
    #[serde(skip)]
    pub retry_after: Option<Duration>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self { code, message: message.into(), existing_id: None, retry_after: None }
    }

    pub fn with_existing_id(self, existing_id: Uuid) -> Self {
        Self { existing_id: Some(existing_id), ..self }
    }

    pub fn with_retry_after(self, retry_after: Duration) -> Self {
        Self { retry_after: Some(retry_after), ..self }
    }
}

impl IntoResponse for ApiError {
    fn into_response(self) -> Response {
        let retry_after_header = self.retry_after.map(|delay| {
            let delay_s = delay.as_secs_f64().ceil().max(1.0);
            [(header::RETRY_AFTER, delay_s.to_string())]
        });
        (StatusCode::from(self.code), retry_after_header, axum::Json(self)).into_response()
    }
}

impl From<DbErr> for ApiError {
    fn from(error: DbErr) -> Self {
        tracing::error!(error = describe_database_error(&error), "database request failed");
        Self::new(ErrorCode::ServiceUnavailable, "database request failed")
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(error: tokio::task::JoinError) -> Self {
        tracing::error!(%error, "request task failed");
        Self::new(ErrorCode::InternalError, "request task failed")
    }
}

/// Describes `error` for the log. PostgreSQL's own message can quote a bound value, so only its SQLSTATE is kept.
fn describe_database_error(error: &DbErr) -> String {
    if let DbErr::Exec(RuntimeErr::SqlxError(cause)) | DbErr::Query(RuntimeErr::SqlxError(cause)) = error
        && let Some(sql_state) = cause.as_database_error().and_then(|cause| cause.code())
    {
        return format!("SQLSTATE {sql_state}");
    }
    error.to_string()
}
