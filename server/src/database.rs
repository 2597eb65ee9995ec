//! The PostgreSQL pool and the schema migrations.

use std::time::Duration;

use ambermile_migration::Migrator;
use anyhow::Context;
use sea_orm::{DatabaseConnection, SqlxPostgresConnector};
use sea_orm_migration::MigratorTrait;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{ConnectOptions, Connection, PgConnection};

/// How long a request waits for a connection before it is answered with 503.
pub const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
/// The limit for a connection that no request waits for. Password authentication can take seconds on a busy host.
pub const CONNECT_TIMEOUT: Duration = Duration::from_secs(30);
/// By default the pool pings before every use, which adds a round trip to each query of a busy server.
const MAX_IDLE_TIME_WITHOUT_PING: Duration = Duration::from_secs(1);
/// Otherwise a host that vanishes during a transaction keeps its locks until TCP keepalive fails, after two hours.
const SET_IDLE_TRANSACTION_TIMEOUT: &str = "SET idle_in_transaction_session_timeout = '1min'";
const MIGRATION_LOCK_KEY: i64 = i64::from_be_bytes(*b"ambermil");

/// Opens one connection outside the pool. Unlike the pool, it reports why PostgreSQL is unreachable.
pub async fn open_connection(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let cause = match tokio::time::timeout(CONNECT_TIMEOUT, options.connect()).await {
        Ok(Ok(connection)) => return Ok(connection),
        Ok(Err(error)) => error.to_string(),
        Err(_) => format!("no answer within {CONNECT_TIMEOUT:?}"),
    };
    let (host, port) = (options.get_host(), options.get_port());
    anyhow::bail!("cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {cause}")
}

pub async fn open_pool(options: PgConnectOptions, pool_size: u32) -> anyhow::Result<DatabaseConnection> {
    let options = options.disable_statement_logging();
    open_connection(&options).await?.close().await?;
    Ok(SqlxPostgresConnector::from_sqlx_postgres_pool(build_pool_options(pool_size).connect_lazy_with(options)))
}

pub fn build_pool_options(pool_size: u32) -> PgPoolOptions {
    PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| {
            Box::pin(async move { sqlx::query(SET_IDLE_TRANSACTION_TIMEOUT).execute(connection).await.map(drop) })
        })
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_IDLE_TIME_WITHOUT_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
}

/// Applies pending migrations, the job queue's included. An advisory lock serialises instances that start together.
pub async fn run_migrations(database: &DatabaseConnection) -> anyhow::Result<()> {
    let pool = database.get_postgres_connection_pool();
    let mut lock_connection = open_connection(&pool.connect_options()).await?;
    sqlx::query("SELECT pg_advisory_lock($1)").bind(MIGRATION_LOCK_KEY).execute(&mut lock_connection).await?;

    Migrator::up(database, None).await.context("schema migration failed")?;
    apalis_postgres::PostgresStorage::setup(pool).await.context("job queue migration failed")?;

    Ok(lock_connection.close().await?)
}
