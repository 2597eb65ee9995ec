use super::schema::*;
use crate::error::{ApiError, ErrorCode};

#[utoipa::path(get, path = "/route", params(RouteQuery), responses((status = 200, body = RouteSummary)))]
pub async fn get_route() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
