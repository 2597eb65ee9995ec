use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/live", responses((status = 101)))]
pub async fn open_live_connection() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
