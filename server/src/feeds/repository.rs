use anyhow::Context;
use chrono::{DateTime, Utc};
use sea_orm::ActiveValue::Set;
use sea_orm::{ActiveModelTrait, ColumnTrait, DatabaseConnection, EntityTrait, QueryFilter, TransactionTrait};
use sqlx::{Connection, PgConnection};

use super::FeedConfig;
use crate::database::open_connection;
use crate::entity::feed;
use crate::notifications::send_notification;

/// Its payload is the id of the feed whose row changed.
pub const FEED_CHANNEL: &str = "feed_changes";

/// Creates the feed's row if it is absent, and makes a refresh due if its settings have changed.
pub async fn register_feed(database: &DatabaseConnection, config: &FeedConfig) -> anyhow::Result<()> {
    feed::Entity::insert(create_initial_row(config)).on_conflict_do_nothing().exec(database).await?;
    feed::Entity::update_many()
        .set(feed::ActiveModel { next_attempt_at: Set(None), ..Default::default() })
        .filter(feed::Column::Id.eq(&config.id))
        .filter(feed::Column::ConfigDigest.ne(config.compute_digest()))
        .exec(database)
        .await?;
    Ok(())
}

pub async fn get_status(database: &DatabaseConnection, feed_id: &str) -> anyhow::Result<feed::Model> {
    feed::Entity::find_by_id(feed_id).one(database).await?.with_context(|| format!("feed {feed_id:?} has no row"))
}

pub async fn list_idle_feeds(
    database: &DatabaseConnection,
    idle_since: DateTime<Utc>,
) -> anyhow::Result<Vec<feed::Model>> {
    Ok(feed::Entity::find().filter(feed::Column::AttemptedAt.lt(idle_since)).all(database).await?)
}

pub async fn delete_status(database: &DatabaseConnection, feed_id: &str) -> anyhow::Result<()> {
    feed::Entity::delete_by_id(feed_id).exec(database).await?;
    Ok(())
}

/// Writes the columns that are set in `changes`.
pub async fn update_status(database: &DatabaseConnection, changes: feed::ActiveModel) -> anyhow::Result<feed::Model> {
    Ok(changes.update(database).await?)
}

/// Returns the feed to the state before its first refresh.
pub async fn reset_status(database: &DatabaseConnection, config: &FeedConfig) -> anyhow::Result<feed::Model> {
    update_status(database, create_initial_row(config)).await
}

/// Like `update_status`, and tells every instance to load the feed.
pub async fn publish_status(database: &DatabaseConnection, changes: feed::ActiveModel) -> anyhow::Result<()> {
    let transaction = database.begin().await?;
    let status = changes.update(&transaction).await?;
    send_notification(&transaction, FEED_CHANNEL, &status.id).await?;
    Ok(transaction.commit().await?)
}

/// Returns a connection that holds the feed's cluster-wide lock until it closes, or `None` if the lock is taken.
/// It is outside the pool, because a download can take minutes.
pub async fn try_lock_feed(database: &DatabaseConnection, feed_id: &str) -> anyhow::Result<Option<PgConnection>> {
    let mut connection = open_connection(&database.get_postgres_connection_pool().connect_options()).await?;
    // With the default keepalive, a host that vanishes would hold the lock for two hours.
    sqlx::raw_sql("SET tcp_keepalives_idle = 30; SET tcp_keepalives_interval = 10").execute(&mut connection).await?;
    let is_locked: bool = sqlx::query_scalar("SELECT pg_try_advisory_lock(hashtextextended('feed refresh ' || $1, 0))")
        .bind(feed_id)
        .fetch_one(&mut connection)
        .await?;
    Ok(is_locked.then_some(connection))
}

/// Closing alone would return before PostgreSQL has released the lock.
pub async fn unlock_feed(mut lock_connection: PgConnection) -> anyhow::Result<()> {
    sqlx::query("SELECT pg_advisory_unlock_all()").execute(&mut lock_connection).await?;
    Ok(lock_connection.close().await?)
}

fn create_initial_row(config: &FeedConfig) -> feed::ActiveModel {
    let row = feed::Model { id: config.id.clone(), config_digest: config.compute_digest(), ..Default::default() };
    feed::ActiveModel::from(row).reset_all()
}
