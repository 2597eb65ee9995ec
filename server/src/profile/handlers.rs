use axum::extract::State;
use axum::http::StatusCode;
use sea_orm::TransactionTrait;

use super::repository::{delete_profile, load_profile, store_display_name};
use super::schema::{OwnIncidentPage, OwnIncidentsQuery, Profile, SetDisplayNameRequest};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::incidents::account;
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
    let changes = account::delete_user_content(&transaction, user.id, state.clock.now()).await?;
    delete_profile(&transaction, user.id).await?;
    transaction.commit().await?;
    changes.apply_to_index(&state);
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
    let profile = store_display_name(&transaction, user.id, &request.display_name).await?;
    let changes = account::rename_reporter(&transaction, user.id, &profile.display_name.unwrap_or_default()).await?;
    transaction.commit().await?;
    changes.apply_to_index(&state);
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
pub async fn list_own_incidents(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Query(query): Query<OwnIncidentsQuery>,
) -> ApiResult<Json<OwnIncidentPage>> {
    let (incidents, next_cursor) = account::list_own_incidents(&state, user.id, query.cursor.as_deref()).await?;
    Ok(Json(OwnIncidentPage { incidents, next_cursor }))
}
