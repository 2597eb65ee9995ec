//! The single-use code that the app receives after a social sign-in and exchanges for a session.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::TimeDelta;
use sea_orm::{ColumnTrait, DbErr, EntityTrait, QueryFilter, Set};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::entity::oidc_grant;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::state::AppState;

const GRANT_LIFETIME: TimeDelta = TimeDelta::minutes(5);

/// Returns a code that only the holder of `code_challenge`'s verifier can redeem.
pub async fn create_grant(state: &AppState, profile_id: Uuid, code_challenge: &str) -> ApiResult<String> {
    let code = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    let row = oidc_grant::ActiveModel {
        code_hmac: Set(compute_code_hmac(state, &code)),
        profile_id: Set(profile_id),
        code_challenge: Set(code_challenge.to_owned()),
        expires_at: Set(state.clock.now() + GRANT_LIFETIME),
    };
    oidc_grant::Entity::insert(row).exec_without_returning(&state.database).await?;
    Ok(code)
}

/// Returns the id of the profile that signed in. The first attempt uses up `code`, even with a wrong `code_verifier`.
pub async fn redeem_grant(state: &AppState, code: &str, code_verifier: &str) -> ApiResult<Uuid> {
    let code_challenge = BASE64_URL_SAFE_NO_PAD.encode(Sha256::digest(code_verifier));
    let deletion = oidc_grant::Entity::delete_by_id(compute_code_hmac(state, code));
    match deletion.exec_with_returning(&state.database).await? {
        Some(grant) if grant.code_challenge == code_challenge && state.clock.now() < grant.expires_at => {
            Ok(grant.profile_id)
        }
        _ => Err(ApiError::new(ErrorCode::InvalidCode, "code is wrong, used or expired, or codeVerifier is wrong")),
    }
}

pub async fn delete_expired_grants(state: &AppState) -> Result<(), DbErr> {
    let is_expired = oidc_grant::Column::ExpiresAt.lte(state.clock.now());
    oidc_grant::Entity::delete_many().filter(is_expired).exec(&state.database).await?;
    Ok(())
}

fn compute_code_hmac(state: &AppState, code: &str) -> Vec<u8> {
    state.auth.signer.compute_hmac("oidc_grant", code)
}
