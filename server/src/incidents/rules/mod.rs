//! The rules for reports and votes, as pure functions.

pub mod report;
pub mod vote;

use uuid::Uuid;

use super::schema::IncidentStatus;
use crate::entity::incident;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// A deleted report is treated as missing.
pub fn require_existing(id: Uuid, row: Option<incident::Model>) -> ApiResult<incident::Model> {
    row.filter(|row| row.status != IncidentStatus::Deleted)
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, format!("incident {id} does not exist")))
}

pub fn require_active(status: IncidentStatus) -> ApiResult<()> {
    if status != IncidentStatus::Active {
        let message = format!("incident status is {status:?}; expected Active");
        return Err(ApiError::new(ErrorCode::IncidentInactive, message));
    }
    Ok(())
}
