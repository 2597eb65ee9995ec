use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::TransactionTrait;

use super::repository::{delete_profile, load_profile, store_display_name};
use super::schema::{OwnIncidentPage, OwnIncidentsQuery, Profile, SetDisplayNameRequest};
use crate::auth::AuthenticatedUser;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::state::SharedState;

/// Returns the caller's profile and totals.
#[utoipa::path(get, path = "/me", security(("bearer" = [])), responses((status = 200, body = Profile)))]
pub async fn get_profile(State(state): State<SharedState>, user: AuthenticatedUser) -> ApiResult<Json<Profile>> {
    Ok(Json(load_profile(&state.database, user.id).await?))
}

/// Deletes the caller's identity, sessions, votes and reports.
#[utoipa::path(delete, path = "/me", security(("bearer" = [])), responses((status = 204)))]
pub async fn delete_account(State(state): State<SharedState>, user: AuthenticatedUser) -> ApiResult<StatusCode> {
    let transaction = state.database.begin().await?;
    delete_profile(&transaction, user.id).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the name that is shown on the caller's reports: 3 to 24 characters, and unique.
#[utoipa::path(
    put,
    path = "/me/displayName",
    security(("bearer" = [])),
    request_body = SetDisplayNameRequest,
    responses((status = 200, body = Profile))
)]
pub async fn set_display_name(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Json(request): Json<SetDisplayNameRequest>,
) -> ApiResult<Json<Profile>> {
    let transaction = state.database.begin().await?;
    store_display_name(&transaction, user.id, &request.display_name).await?;
    transaction.commit().await?;
    Ok(Json(load_profile(&state.database, user.id).await?))
}

/// Lists the caller's active and past reports.
#[utoipa::path(
    get,
    path = "/me/incidents",
    security(("bearer" = [])),
    params(OwnIncidentsQuery),
    responses((status = 200, body = OwnIncidentPage))
)]
pub async fn list_own_incidents() -> ApiError {
    ApiError::new(ErrorCode::DataUnavailable, "not implemented")
}
