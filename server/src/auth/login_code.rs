//! Six-digit codes sent by e-mail. Only HMACs of the code and of the address are stored.

use chrono::{DateTime, TimeDelta, Utc};
use lettre::Address;
use sea_orm::sea_query::{Expr, ExprTrait};
use sea_orm::{
    ColumnTrait, DatabaseTransaction, DbErr, EntityTrait, NotSet, QueryFilter, QueryOrder, QuerySelect, Set,
};
use uuid::Uuid;

use super::lock::begin_identity_transaction;
use crate::entity::login_code::{ActiveModel, Column, Entity as LoginCode, Model};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::profile::find_or_create_profile;
use crate::state::AppState;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPT_COUNT: i32 = 5;
const HOURLY_QUOTA: Quota = Quota { code_count: 5, window: TimeDelta::hours(1) };
const DAILY_QUOTA: Quota = Quota { code_count: 20, window: TimeDelta::days(1) };

/// The most codes that one address is sent in a rolling window.
struct Quota {
    code_count: usize,
    window: TimeDelta,
}

pub async fn send_code(state: &AppState, email: &Address) -> ApiResult<()> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_id = insert_code(state, email, &code).await?;
    if let Err(error) = state.mailer.send_login_code(email, &code).await {
        tracing::error!(%error, "cannot send a sign-in e-mail");
        delete_unsent_code(state, code_id).await?;
        return Err(ApiError::new(ErrorCode::ServiceUnavailable, "SMTP server did not accept the e-mail"));
    }
    Ok(())
}

/// Checks `code` against every valid code of `email`, and returns the id of the address's profile.
pub async fn redeem_code(state: &AppState, email: &Address, code: &str) -> ApiResult<Uuid> {
    let now = state.clock.now();
    let email_hmac = compute_email_hmac(state, email);
    let code_hmac = compute_code_hmac(state, email, &code.replace(char::is_whitespace, ""));

    let transaction = begin_identity_transaction(&state.database, &email_hmac).await?;
    let valid_codes = record_attempt(&transaction, &email_hmac, now).await?;
    if !valid_codes.iter().any(|valid_code| valid_code.code_hmac == code_hmac) {
        transaction.commit().await?;
        let message = format!("code is wrong, used, expired or past its {MAX_ATTEMPT_COUNT} attempts");
        return Err(ApiError::new(ErrorCode::InvalidCode, message));
    }
    LoginCode::update_many()
        .col_expr(Column::IsUsed, Expr::value(true))
        .filter(Column::EmailHmac.eq(email_hmac))
        .exec(&transaction)
        .await?;
    let profile = find_or_create_profile(&transaction, email.as_ref(), now).await?;
    transaction.commit().await?;
    Ok(profile.id)
}

pub async fn delete_old_codes(state: &AppState) -> Result<(), DbErr> {
    let is_outside_every_quota = Column::CreatedAt.lte(state.clock.now() - DAILY_QUOTA.window);
    LoginCode::delete_many().filter(is_outside_every_quota).exec(&state.database).await?;
    Ok(())
}

async fn insert_code(state: &AppState, email: &Address, code: &str) -> ApiResult<i64> {
    let now = state.clock.now();
    let email_hmac = compute_email_hmac(state, email);

    let transaction = begin_identity_transaction(&state.database, &email_hmac).await?;
    let send_times = list_send_times(&transaction, &email_hmac).await?;
    check_quotas(&send_times, now)?;
    let row = ActiveModel {
        id: NotSet,
        email_hmac: Set(email_hmac),
        code_hmac: Set(compute_code_hmac(state, email, code)),
        attempt_count: Set(0),
        is_used: Set(false),
        created_at: Set(now),
    };
    let code_id = LoginCode::insert(row).exec(&transaction).await?.last_insert_id;
    transaction.commit().await?;
    Ok(code_id)
}

/// Returns the times at which the address was sent a code, newest first.
async fn list_send_times(transaction: &DatabaseTransaction, email_hmac: &[u8]) -> Result<Vec<DateTime<Utc>>, DbErr> {
    LoginCode::find()
        .filter(Column::EmailHmac.eq(email_hmac))
        .order_by_desc(Column::CreatedAt)
        .select_only()
        .column(Column::CreatedAt)
        .into_tuple()
        .all(transaction)
        .await
}

/// Fails with the quota that frees up last.
fn check_quotas(send_times: &[DateTime<Utc>], now: DateTime<Utc>) -> ApiResult<()> {
    let availability_times = [HOURLY_QUOTA, DAILY_QUOTA].into_iter().filter_map(|quota| {
        let oldest_counted_time = *send_times.get(quota.code_count - 1)?;
        Some((oldest_counted_time + quota.window, quota))
    });
    match availability_times.max_by_key(|&(available_at, _)| available_at) {
        Some((available_at, quota)) if available_at > now => {
            let (code_count, window_s) = (quota.code_count, quota.window.num_seconds());
            let message = format!("email has reached its limit of {code_count} codes in {window_s} s");
            let retry_after = (available_at - now).to_std().unwrap_or_default();
            Err(ApiError::new(ErrorCode::RateLimited, message).with_retry_after(retry_after))
        }
        _ => Ok(()),
    }
}

/// Frees the quota that a failed send used. A code that was guessed at stays, so that the quota still bounds guesses.
async fn delete_unsent_code(state: &AppState, code_id: i64) -> Result<(), DbErr> {
    let is_untried_code = Column::Id.eq(code_id).and(Column::AttemptCount.eq(0));
    LoginCode::delete_many().filter(is_untried_code).exec(&state.database).await?;
    Ok(())
}

/// Counts one attempt against each valid code of the address, and returns those codes.
async fn record_attempt(
    transaction: &DatabaseTransaction,
    email_hmac: &[u8],
    now: DateTime<Utc>,
) -> Result<Vec<Model>, DbErr> {
    LoginCode::update_many()
        .col_expr(Column::AttemptCount, Expr::col(Column::AttemptCount).add(1))
        .filter(Column::EmailHmac.eq(email_hmac))
        .filter(Column::IsUsed.eq(false))
        .filter(Column::AttemptCount.lt(MAX_ATTEMPT_COUNT))
        .filter(Column::CreatedAt.gt(now - CODE_LIFETIME))
        .exec_with_returning(transaction)
        .await
}

fn compute_email_hmac(state: &AppState, email: &Address) -> Vec<u8> {
    state.auth.signer.compute_hmac("email", email.as_ref())
}

fn compute_code_hmac(state: &AppState, email: &Address, code: &str) -> Vec<u8> {
    state.auth.signer.compute_hmac("login_code", &format!("{email} {code}"))
}
