use std::path::PathBuf;
use std::process::ExitCode;
use std::sync::Arc;

use ambermile_server::auth::SmtpMailer;
use ambermile_server::clock::SystemClock;
use ambermile_server::config::{AppConfig, DeploymentConfig, Environment};
use ambermile_server::state::{AppState, Dependencies};
use ambermile_server::{database, feeds, geocode, jobs, router, serve, telemetry};
use clap::{Parser, Subcommand};

#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;

/// The Ambermile server. Without a command it serves the API, configured by environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Apply pending migrations to DATABASE_URL, then exit
    Migrate,
    /// Print what a feed file yields and why records are skipped; needs no database
    CheckFeed(feeds::CheckFeedArguments),
    /// Write the OpenAPI document
    WriteOpenapi { output_file: PathBuf },
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Arguments::parse().command).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Option<Command>) -> anyhow::Result<()> {
    telemetry::init_logging(&Environment::PROCESS)?;
    match command {
        None => run_server().await,
        Some(Command::Migrate) => migrate_database().await,
        Some(Command::CheckFeed(arguments)) => feeds::check_feed(arguments).await,
        Some(Command::WriteOpenapi { output_file }) => {
            Ok(std::fs::write(output_file, router::render_openapi_document()?)?)
        }
    }
}

async fn migrate_database() -> anyhow::Result<()> {
    let database = database::open_pool(Environment::PROCESS.read_required("DATABASE_URL")?, 2).await?;
    database::run_migrations(&database).await?;
    println!("database schema is current");
    Ok(())
}

async fn run_server() -> anyhow::Result<()> {
    let deployment = DeploymentConfig::from_environment(&Environment::PROCESS)?;
    let config = AppConfig::from_environment(&Environment::PROCESS)?;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&deployment.smtp_url, deployment.mail_from)?),
        data_store: feeds::open_data_store(&deployment.data_store_url)?,
        feeds: deployment.feeds_file.as_deref().map(feeds::read_feeds_file).transpose()?.unwrap_or_default(),
        database: database::open_pool(deployment.database, deployment.database_pool_size.get()).await?,
    };
    if let Some(metrics_address) = deployment.metrics_address {
        telemetry::start_metrics_server(metrics_address).await?;
    }
    database::run_migrations(&dependencies.database).await?;
    let state = AppState::start(config, dependencies).await?;
    jobs::start_workers(&state).await?;
    tokio::task::spawn_blocking(geocode::preload_gazetteer).await?;

    serve::cancel_on_signal(state.shutdown.clone())?;
    let listener = serve::bind_listener(deployment.listen_address).await?;
    tracing::info!("listening on http://{}", listener.local_addr()?);
    serve::serve_until_shutdown(listener, router::build_router(&state), state).await;
    Ok(())
}
