use chrono::{DateTime, SubsecRound, Utc};
use sea_orm::sea_query::OnConflict;
use sea_orm::{ActiveModelTrait, ConnectionTrait, DbErr, EntityTrait, Set, SqlErr, Unchanged};
use uuid::Uuid;

use super::display_name::parse_display_name;
use super::schema::Profile;
use crate::auth::create_deleted_account_error;
use crate::entity::profile;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::incidents::account::count_user_totals;

/// Returns the profile of the verified, lower-case address `email`, and creates it at the first sign-in.
pub async fn find_or_create_profile(
    connection: &impl ConnectionTrait,
    email: &str,
    now: DateTime<Utc>,
) -> Result<profile::Model, DbErr> {
    // `DO NOTHING` would not return the existing row.
    let keep_existing_row = OnConflict::column(profile::Column::Email).update_column(profile::Column::Email).to_owned();
    profile::Entity::insert(build_new_profile(Some(email), now))
        .on_conflict(keep_existing_row)
        .exec_with_returning(connection)
        .await
}

pub async fn create_profile_without_email(
    connection: &impl ConnectionTrait,
    now: DateTime<Utc>,
) -> Result<profile::Model, DbErr> {
    build_new_profile(None, now).insert(connection).await
}

fn build_new_profile(email: Option<&str>, now: DateTime<Utc>) -> profile::ActiveModel {
    profile::ActiveModel {
        id: Set(Uuid::new_v4()),
        email: Set(email.map(str::to_owned)),
        created_at: Set(now),
        ..Default::default()
    }
}

pub async fn load_profile(connection: &impl ConnectionTrait, profile_id: Uuid) -> ApiResult<Profile> {
    let row =
        profile::Entity::find_by_id(profile_id).one(connection).await?.ok_or_else(create_deleted_account_error)?;
    let totals = count_user_totals(connection, profile_id).await?;
    Ok(Profile {
        id: row.id,
        display_name: row.display_name,
        created_at: row.created_at.trunc_subsecs(0),
        report_count: totals.report_count,
        vote_count: totals.confirm_count + totals.dismiss_count,
        confirm_count: totals.confirm_count,
        dismiss_count: totals.dismiss_count,
    })
}

/// Validates `display_name` and sets it on the profile.
pub async fn store_display_name(
    connection: &impl ConnectionTrait,
    profile_id: Uuid,
    display_name: &str,
) -> ApiResult<profile::Model> {
    let display_name = parse_display_name(display_name)?;
    let changes = profile::ActiveModel {
        id: Unchanged(profile_id),
        display_name: Set(Some(display_name.text)),
        display_name_key: Set(Some(display_name.key)),
        ..Default::default()
    };
    changes.update(connection).await.map_err(|error| match (error.sql_err(), error) {
        (Some(SqlErr::UniqueConstraintViolation(_)), _) => {
            ApiError::new(ErrorCode::DisplayNameTaken, "displayName belongs to another profile")
        }
        (_, DbErr::RecordNotUpdated) => create_deleted_account_error(),
        (_, error) => error.into(),
    })
}

/// Deletes the profile, and through their foreign keys its sessions and OpenID Connect identities.
pub async fn delete_profile(connection: &impl ConnectionTrait, profile_id: Uuid) -> Result<(), DbErr> {
    profile::Entity::delete_by_id(profile_id).exec(connection).await?;
    Ok(())
}
