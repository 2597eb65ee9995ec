use axum::extract::State;
use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use uuid::Uuid;

use super::responses::{build_incident, render_incident_list};
use super::schema::{CreateIncidentRequest, Incident, IncidentList, UpdateIncidentRequest, ViewportQuery, VoteRequest};
use super::{reports, repository, rules, votes};
use crate::auth::AuthenticatedUser;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::state::SharedState;

const MAX_VIEWPORT_INCIDENTS: usize = 500;

#[utoipa::path(get, path = "/incidents", params(ViewportQuery), responses((status = 200, body = IncidentList)))]
pub async fn list_incidents(State(state): State<SharedState>, Query(query): Query<ViewportQuery>) -> Response {
    let now = state.clock.now();
    let view = state.incidents.read_at(now);
    let selection = view.select_viewport(query.bbox, MAX_VIEWPORT_INCIDENTS);
    let body = render_incident_list(&selection, view.is_provider_data_stale(now));
    ([(header::CONTENT_TYPE, HeaderValue::from_static("application/json"))], body).into_response()
}

#[utoipa::path(
    get,
    path = "/incidents/{id}",
    security((), ("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses((status = 200, body = Incident))
)]
pub async fn get_incident(
    State(state): State<SharedState>,
    user: Option<AuthenticatedUser>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Incident>> {
    let indexed_row = state.incidents.read_at(state.clock.now()).find_row(id);
    if let (None, Some(row)) = (&user, indexed_row) {
        return Ok(Json(build_incident(&state, &row, None, None)));
    }
    // A signed-in caller reads PostgreSQL, so the counts include a vote just sent to another instance.
    let row = rules::require_existing(id, repository::find_incident(&state.database, id).await?)?;
    let own_vote = match &user {
        Some(user) => repository::find_vote(&state.database, id, user.id).await?,
        None => None,
    };
    Ok(Json(build_incident(&state, &row, user.map(|user| user.id), own_vote.as_ref())))
}

#[utoipa::path(
    post,
    path = "/incidents",
    security(("bearer" = [])),
    request_body = CreateIncidentRequest,
    responses((status = 201, body = Incident), (status = 200, body = Incident))
)]
pub async fn create_incident(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Json(request): Json<CreateIncidentRequest>,
) -> ApiResult<(StatusCode, Json<Incident>)> {
    user.require_display_name()?;
    let report = reports::create_report(&state, user.id, request).await?;
    let status = if report.is_replay { StatusCode::OK } else { StatusCode::CREATED };
    Ok((status, Json(build_incident(&state, &report.row, Some(user.id), None))))
}

#[utoipa::path(
    patch,
    path = "/incidents/{id}",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    request_body = UpdateIncidentRequest,
    responses((status = 200, body = Incident))
)]
pub async fn update_incident(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateIncidentRequest>,
) -> ApiResult<Json<Incident>> {
    let row = reports::edit_report(&state, user.id, id, request).await?;
    Ok(Json(build_incident(&state, &row, Some(user.id), None)))
}

#[utoipa::path(
    delete,
    path = "/incidents/{id}",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    responses((status = 204))
)]
pub async fn delete_incident(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    reports::delete_report(&state, user.id, id).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[utoipa::path(
    post,
    path = "/incidents/{id}/vote",
    security(("bearer" = [])),
    params(("id" = Uuid, Path)),
    request_body = VoteRequest,
    responses((status = 200, body = Incident))
)]
pub async fn cast_vote(
    State(state): State<SharedState>,
    user: AuthenticatedUser,
    Path(id): Path<Uuid>,
    Json(request): Json<VoteRequest>,
) -> ApiResult<Json<Incident>> {
    user.require_display_name()?;
    let (row, vote) = votes::store_vote(&state, user.id, id, request.kind).await?;
    Ok(Json(build_incident(&state, &row, Some(user.id), Some(&vote))))
}
