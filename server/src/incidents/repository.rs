//! The queries that reports, votes and the index share.
//!
//! To avoid deadlocks, a transaction locks a profile, then incidents in id order, then latitude bands in order.

use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::{Set, Unchanged};
use sea_orm::sea_query::{Expr, LockType, OnConflict};
use sea_orm::{
    ActiveModelTrait, ColumnTrait, Condition, ConnectionTrait, DatabaseTransaction, DbBackend, DbErr, EntityTrait,
    ExprTrait, IntoActiveModel, QueryFilter, QueryOrder, QuerySelect, Statement,
};
use uuid::Uuid;

use super::schema::{IncidentSource, IncidentStatus, IncidentType};
use crate::entity::incident::{self, Column};
use crate::entity::{profile, vote};
use crate::geometry::BoundingBox;

const LATITUDE_BAND_LOCK_CLASS: i32 = i32::from_be_bytes(*b"band");
/// A band is about 1.1 km high and circles the globe, so it needs no special case at longitude 180.
const LATITUDE_BANDS_PER_DEGREE: f64 = 100.0;

/// The values are SQL literals: with parameters, a prepared statement cannot use the partial index.
pub fn match_stored_active_reports() -> Condition {
    Condition::all()
        .add(Expr::col(Column::Source).eq(Expr::Constant(IncidentSource::Community.into())))
        .add(Expr::col(Column::Status).eq(Expr::Constant(IncidentStatus::Active.into())))
}

pub async fn find_incident(connection: &impl ConnectionTrait, id: Uuid) -> Result<Option<incident::Model>, DbErr> {
    incident::Entity::find_by_id(id).one(connection).await
}

pub async fn list_incidents_by_id(
    connection: &impl ConnectionTrait,
    ids: &[Uuid],
) -> Result<Vec<incident::Model>, DbErr> {
    incident::Entity::find().filter(Column::Id.eq_any(ids.to_vec())).all(connection).await
}

pub async fn list_active_versions(connection: &impl ConnectionTrait) -> Result<Vec<(Uuid, i64)>, DbErr> {
    incident::Entity::find()
        .select_only()
        .columns([Column::Id, Column::Version])
        .filter(Column::Status.eq(IncidentStatus::Active))
        .into_tuple()
        .all(connection)
        .await
}

pub async fn list_active_reports(
    transaction: &DatabaseTransaction,
    incident_type: IncidentType,
    bbox: BoundingBox,
    now: DateTime<Utc>,
) -> Result<Vec<incident::Model>, DbErr> {
    let longitude_ranges = bbox.split_at_antimeridian().map(|part| Column::Lng.between(part.west, part.east));
    let query = incident::Entity::find()
        .filter(match_stored_active_reports())
        .filter(Column::IncidentType.eq(incident_type))
        .filter(Column::Lat.between(bbox.south, bbox.north))
        .filter(longitude_ranges.fold(Condition::any(), Condition::add))
        .filter(Column::ExpiresAt.gt(now));
    query.all(transaction).await
}

pub async fn find_report_by_local_id(
    transaction: &DatabaseTransaction,
    reporter_id: Uuid,
    local_id: &str,
) -> Result<Option<incident::Model>, DbErr> {
    let own_reports = incident::Entity::find().filter(Column::ReporterId.eq(reporter_id));
    own_reports.filter(Column::LocalId.eq(local_id)).one(transaction).await
}

/// Includes deleted reports.
pub async fn list_receive_times_after(
    transaction: &DatabaseTransaction,
    reporter_id: Uuid,
    time: DateTime<Utc>,
) -> Result<Vec<DateTime<Utc>>, DbErr> {
    incident::Entity::find()
        .select_only()
        .column(Column::ReceivedAt)
        .filter(Column::ReporterId.eq(reporter_id))
        .filter(Column::ReceivedAt.gt(time))
        .into_tuple()
        .all(transaction)
        .await
}

pub async fn insert_incident(transaction: &DatabaseTransaction, row: &incident::Model) -> Result<(), DbErr> {
    incident::Entity::insert(row.clone().into_active_model()).exec_without_returning(transaction).await?;
    Ok(())
}

/// Writes the columns that an edit, a deletion or a vote can change, and returns the row with its new version.
pub async fn update_incident(
    transaction: &DatabaseTransaction,
    row: incident::Model,
    now: DateTime<Utc>,
) -> Result<incident::Model, DbErr> {
    let changes = incident::ActiveModel {
        id: Unchanged(row.id),
        incident_type: Set(row.incident_type),
        status: Set(row.status),
        note: Set(row.note),
        confirm_count: Set(row.confirm_count),
        dismiss_count: Set(row.dismiss_count),
        expires_at: Set(row.expires_at),
        last_confirmed_at: Set(row.last_confirmed_at),
        updated_at: Set(now),
        ..Default::default()
    };
    changes.update(transaction).await
}

pub async fn expire_incidents(
    connection: &impl ConnectionTrait,
    filter: Expr,
    now: DateTime<Utc>,
) -> Result<(), DbErr> {
    let changes =
        incident::ActiveModel { status: Set(IncidentStatus::Expired), updated_at: Set(now), ..Default::default() };
    incident::Entity::update_many().set(changes).filter(filter).exec(connection).await?;
    Ok(())
}

pub async fn find_vote(
    connection: &impl ConnectionTrait,
    incident_id: Uuid,
    user_id: Uuid,
) -> Result<Option<vote::Model>, DbErr> {
    vote::Entity::find_by_id((incident_id, user_id)).one(connection).await
}

pub async fn upsert_vote(transaction: &DatabaseTransaction, vote: &vote::Model) -> Result<(), DbErr> {
    let on_conflict = OnConflict::columns([vote::Column::IncidentId, vote::Column::UserId])
        .update_columns([vote::Column::Kind, vote::Column::IsSwitched])
        .to_owned();
    let insert = vote::Entity::insert(vote.clone().into_active_model()).on_conflict(on_conflict);
    insert.exec_without_returning(transaction).await?;
    Ok(())
}

pub async fn lock_profile(
    transaction: &DatabaseTransaction,
    id: Uuid,
    lock_type: LockType,
) -> Result<Option<profile::Model>, DbErr> {
    profile::Entity::find_by_id(id).lock(lock_type).one(transaction).await
}

pub async fn lock_incident(transaction: &DatabaseTransaction, id: Uuid) -> Result<Option<incident::Model>, DbErr> {
    incident::Entity::find_by_id(id).lock_exclusive().one(transaction).await
}

/// Locks the rows in id order, which a multi-row `UPDATE` or `DELETE` does not guarantee.
pub async fn lock_incidents(transaction: &DatabaseTransaction, ids: Vec<Uuid>) -> Result<(), DbErr> {
    let query = incident::Entity::find().select_only().column(Column::Id).filter(Column::Id.eq_any(ids));
    query.order_by_asc(Column::Id).lock_exclusive().into_tuple::<Uuid>().all(transaction).await?;
    Ok(())
}

/// Serialises, across all instances, the transactions whose `bbox` latitudes overlap.
pub async fn lock_latitude_bands(transaction: &DatabaseTransaction, bbox: BoundingBox) -> Result<(), DbErr> {
    let [first_band, last_band] = [bbox.south, bbox.north].map(|lat| (lat * LATITUDE_BANDS_PER_DEGREE).floor() as i32);
    let statement = Statement::from_sql_and_values(
        DbBackend::Postgres,
        "SELECT pg_advisory_xact_lock($1, band) FROM generate_series($2, $3) AS band",
        [LATITUDE_BAND_LOCK_CLASS.into(), first_band.into(), last_band.into()],
    );
    transaction.execute_raw(statement).await?;
    Ok(())
}
