//! Creates the development database and the tests' temporary databases on the server that `DATABASE_URL` names.

use std::time::Duration;

use ambermile_server::config::Environment;
use ambermile_server::database::open_connection;
use anyhow::Context;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, PgConnection};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/ambermile_dev";
const MAINTENANCE_DATABASE: &str = "postgres";
const DROP_WAIT_TIMEOUT: Duration = Duration::from_secs(3);
const DROP_RETRY_DELAY: Duration = Duration::from_secs(1);

pub fn read_database_options() -> anyhow::Result<PgConnectOptions> {
    Environment::PROCESS.read_or_default("DATABASE_URL", DEFAULT_DATABASE_URL)
}

pub async fn create_database_if_absent(options: &PgConnectOptions) -> anyhow::Result<()> {
    if open_connection(options).await.is_ok() {
        return Ok(());
    }
    create_database(options).await
}

/// Marks a database without tables as a development database, and returns whether it has that mark.
/// Call it before migrating.
pub async fn claim_empty_database(options: &PgConnectOptions) -> anyhow::Result<bool> {
    let mut connection = open_connection(options).await?;
    let table_names: Vec<String> =
        sqlx::query_scalar("SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema()")
            .fetch_all(&mut connection)
            .await?;
    if table_names.is_empty() {
        sqlx::query("CREATE TABLE IF NOT EXISTS development_marker ()").execute(&mut connection).await?;
        return Ok(true);
    }
    Ok(table_names.iter().any(|name| name == "development_marker"))
}

/// An empty database with a unique name, dropped with this value.
pub struct TemporaryDatabase {
    pub options: PgConnectOptions,
}

impl TemporaryDatabase {
    pub async fn create() -> anyhow::Result<Self> {
        let name = format!("ambermile_test_{}", Uuid::new_v4().simple());
        let options = read_database_options()?.database(&name);
        create_database(&options).await?;
        Ok(Self { options })
    }
}

impl Drop for TemporaryDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and the current thread may already run a runtime.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                if let Err(error) = drop_database(&self.options) {
                    eprintln!("cannot drop the temporary database: {error:#}");
                }
            });
        });
    }
}

async fn create_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let statement = format!("CREATE DATABASE {}", quote_database_name(options)?);
    execute_statement(&mut open_maintenance_connection(options).await?, &statement).await
}

/// Stops waiting after `DROP_WAIT_TIMEOUT`; PostgreSQL still completes the statement. It waits for every connection
/// that is authenticating, and one of those can belong to the runtime that this call blocks.
#[tokio::main(flavor = "current_thread")]
async fn drop_database(options: &PgConnectOptions) -> anyhow::Result<()> {
    let statement = format!("DROP DATABASE {} WITH (FORCE)", quote_database_name(options)?);
    let mut connection = open_maintenance_connection(options).await?;
    let attempts = async {
        // An ordinary role is refused while a process of another role, such as autovacuum, is in the database.
        if execute_statement(&mut connection, &statement).await.is_err() {
            sleep(DROP_RETRY_DELAY).await;
            execute_statement(&mut connection, &statement).await?;
        }
        Ok(())
    };
    timeout(DROP_WAIT_TIMEOUT, attempts).await.unwrap_or(Ok(()))
}

fn quote_database_name(options: &PgConnectOptions) -> anyhow::Result<String> {
    let name = options.get_database().context("DATABASE_URL names no database")?;
    Ok(format!("\"{}\"", name.replace('"', "\"\"")))
}

async fn open_maintenance_connection(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    open_connection(&options.clone().database(MAINTENANCE_DATABASE)).await
}

async fn execute_statement(connection: &mut PgConnection, statement: &str) -> anyhow::Result<()> {
    let result = sqlx::raw_sql(AssertSqlSafe(statement)).execute(connection).await;
    result.map_err(|error| anyhow::anyhow!("{statement} failed: {error}"))?;
    Ok(())
}
