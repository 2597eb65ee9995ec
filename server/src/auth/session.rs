//! Session rows, their tokens, and the extractor that authenticates a request.

use axum::extract::{FromRequestParts, OptionalFromRequestParts};
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::TimeDelta;
use sea_orm::{
    ColumnTrait, DbErr, EntityTrait, FromQueryResult, JoinType, QueryFilter, QuerySelect, RelationTrait, Set,
};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::signing::TokenPayload;
use crate::entity::{profile, session};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::{AppState, SharedState};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, Deserialize)]
struct SessionToken {
    session_id: Uuid,
}

impl TokenPayload for SessionToken {
    const AUDIENCE: &'static str = "session";
}

/// The user of a valid bearer token. A public route extracts `Option<AuthenticatedUser>`, which is `None` for an
/// absent, invalid or expired token.
#[derive(Debug, Clone, FromQueryResult)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub display_name: Option<String>,
}

impl AuthenticatedUser {
    pub fn require_display_name(&self) -> ApiResult<&str> {
        self.display_name.as_deref().ok_or_else(|| {
            ApiError::new(ErrorCode::DisplayNameRequired, "profile has no displayName; set it with PUT /me/displayName")
        })
    }
}

impl FromRequestParts<SharedState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Self> {
        match read_bearer_token(parts) {
            Some(token) => authenticate_token(state, token).await,
            None => Err(ApiError::new(ErrorCode::Unauthorized, "Authorization header holds no bearer token")),
        }
    }
}

impl OptionalFromRequestParts<SharedState> for AuthenticatedUser {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &SharedState) -> ApiResult<Option<Self>> {
        match read_bearer_token(parts) {
            Some(token) => Ok(find_user_by_token(state, token).await?),
            None => Ok(None),
        }
    }
}

fn read_bearer_token(parts: &Parts) -> Option<&str> {
    let (scheme, token) = parts.headers.get(AUTHORIZATION)?.to_str().ok()?.split_once(' ')?;
    scheme.eq_ignore_ascii_case("bearer").then_some(token.trim())
}

/// Inserts a session for `profile_id` and returns its token.
pub async fn create_session(state: &AppState, profile_id: Uuid) -> Result<String, DbErr> {
    let session_id = Uuid::new_v4();
    let expires_at = state.clock.now() + SESSION_LIFETIME;
    let row = session::ActiveModel { id: Set(session_id), profile_id: Set(profile_id), expires_at: Set(expires_at) };
    session::Entity::insert(row).exec_without_returning(&state.database).await?;
    Ok(state.auth.signer.sign_token(SessionToken { session_id }, expires_at))
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedUser> {
    let user = find_user_by_token(state, token).await?;
    user.ok_or_else(|| ApiError::new(ErrorCode::Unauthorized, "token is invalid, expired or signed out"))
}

/// The error for a request whose account was deleted after its token was checked.
pub fn create_deleted_account_error() -> ApiError {
    ApiError::new(ErrorCode::Unauthorized, "the token's account was deleted")
}

/// Returns false once the session has expired, was signed out, or its account was deleted.
pub async fn is_session_active(state: &AppState, session_id: Uuid) -> Result<bool, DbErr> {
    Ok(find_user_by_session(state, session_id).await?.is_some())
}

pub async fn delete_session(state: &AppState, session_id: Uuid) -> Result<(), DbErr> {
    session::Entity::delete_by_id(session_id).exec(&state.database).await?;
    Ok(())
}

pub async fn delete_expired_sessions(state: &AppState) -> Result<(), DbErr> {
    let is_expired = session::Column::ExpiresAt.lte(state.clock.now());
    session::Entity::delete_many().filter(is_expired).exec(&state.database).await?;
    Ok(())
}

async fn find_user_by_token(state: &AppState, token: &str) -> Result<Option<AuthenticatedUser>, DbErr> {
    match state.auth.signer.verify_token(token, state.clock.now()) {
        Some(SessionToken { session_id }) => find_user_by_session(state, session_id).await,
        None => Ok(None),
    }
}

async fn find_user_by_session(state: &AppState, session_id: Uuid) -> Result<Option<AuthenticatedUser>, DbErr> {
    session::Entity::find_by_id(session_id)
        .filter(session::Column::ExpiresAt.gt(state.clock.now()))
        .join(JoinType::InnerJoin, session::Relation::Profile.def())
        .select_only()
        .columns([profile::Column::Id, profile::Column::DisplayName])
        .column_as(session::Column::Id, "session_id")
        .into_model()
        .one(&state.database)
        .await
}
