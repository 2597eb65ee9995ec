use std::net::SocketAddr;
use std::path::PathBuf;
use std::process::ExitCode;
use std::sync::Arc;
use std::time::Duration;

use ambermile_dev::clock::FakeClock;
use ambermile_dev::config::create_app_config;
use ambermile_dev::database::{
    TemporaryDatabase, claim_empty_database, create_database_if_absent, read_database_options,
};
use ambermile_dev::mail::FakeMailer;
use ambermile_dev::oidc::create_fake_issuer;
use ambermile_dev::routes::{DevState, build_dev_router};
use ambermile_dev::samples::{SampleKind, Samples};
use ambermile_server::config::Environment;
use ambermile_server::loopback::has_loopback_host;
use ambermile_server::state::{AppState, Dependencies};
use ambermile_server::{database, feeds, jobs, router, serve, telemetry};
use axum::http::HeaderValue;
use chrono::{DateTime, Utc};
use clap::{Parser, ValueEnum};
use object_store::memory::InMemory;
use sqlx::postgres::PgConnectOptions;
use tower_http::cors::{AllowHeaders, AllowOrigin, CorsLayer};
use url::Url;

const POOL_SIZE: u32 = 5;
const SAMPLE_REFRESH_INTERVAL: Duration = Duration::from_secs(60);

/// The Ambermile development server: the production router with in-memory mail, sign-in provider and file store.
#[derive(Parser)]
struct Arguments {
    /// Port 0 selects a free port
    #[arg(long, env = "LISTEN_ADDRESS", default_value = "127.0.0.1:8080")]
    listen_address: SocketAddr,
    /// The address at which the app reaches this server [default: the listen address]
    #[arg(long)]
    public_url: Option<String>,
    /// Read these feeds through the production code, and add no sample data
    #[arg(long, value_name = "FILE")]
    feeds: Option<PathBuf>,
    /// Start the clock at this RFC 3339 time, to replay archived files
    #[arg(long, value_name = "TIME")]
    clock: Option<DateTime<Utc>>,
    /// Leave out these kinds of sample data
    #[arg(long, value_name = "KINDS", value_delimiter = ',')]
    omit_samples: Vec<SampleKind>,
    /// Use a new database on DATABASE_URL's server, and drop it at exit
    #[arg(long)]
    temporary_database: bool,
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_with_database(Arguments::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_with_database(arguments: Arguments) -> anyhow::Result<()> {
    telemetry::init_logging(&Environment::PROCESS)?;
    if arguments.temporary_database {
        let database = TemporaryDatabase::create().await?;
        return run_server(arguments, &database.options).await;
    }
    let options = read_database_options()?;
    create_database_if_absent(&options).await?;
    run_server(arguments, &options).await
}

async fn run_server(arguments: Arguments, database_options: &PgConnectOptions) -> anyhow::Result<()> {
    let listener = serve::bind_listener(arguments.listen_address).await?;
    let listen_url = format!("http://{}", listener.local_addr()?);
    let public_url = arguments.public_url.as_ref().unwrap_or(&listen_url);
    let (issuer_router, oidc_config) = create_fake_issuer(public_url)?;
    let mut config = create_app_config(public_url)?;
    config.oidc = Some(oidc_config);

    let is_development_database = claim_empty_database(database_options).await?;
    let database = database::open_pool(database_options.clone(), POOL_SIZE).await?;
    database::run_migrations(&database).await?;

    let clock = Arc::new(FakeClock::new_running(arguments.clock.unwrap_or_else(Utc::now)));
    let mailer = Arc::new(FakeMailer::default());
    let dependencies = Dependencies {
        database,
        clock: clock.clone(),
        mailer: mailer.clone(),
        data_store: Arc::new(InMemory::new()),
        feeds: arguments.feeds.as_deref().map(feeds::read_feeds_file).transpose()?.unwrap_or_default(),
    };
    let app = AppState::start(config, dependencies).await?;
    jobs::start_workers(&app).await?;
    serve::cancel_on_signal(app.shutdown.clone())?;

    let samples =
        Samples { enabled_kinds: select_sample_kinds(&arguments, is_development_database), ..Samples::default() };
    samples.publish_all(&app).await;
    let dev_state = Arc::new(DevState { app: app.clone(), clock, mailer, samples });
    app.spawn_until_shutdown(refresh_samples(dev_state.clone()));

    let router =
        router::build_router(&app).merge(build_dev_router(dev_state)).merge(issuer_router).layer(create_cors_layer());
    println!("listening on {listen_url} with database {}", database_options.get_database().unwrap_or_default());
    serve::serve_until_shutdown(listener, router, app).await;
    Ok(())
}

fn select_sample_kinds(arguments: &Arguments, is_development_database: bool) -> Vec<SampleKind> {
    if arguments.feeds.is_some() {
        return Vec::new();
    }
    if !is_development_database {
        tracing::warn!("DATABASE_URL names a database that ambermile-dev did not initialise; adding no sample data");
        return Vec::new();
    }
    SampleKind::value_variants().iter().copied().filter(|kind| !arguments.omit_samples.contains(kind)).collect()
}

async fn refresh_samples(state: Arc<DevState>) {
    loop {
        tokio::time::sleep(SAMPLE_REFRESH_INTERVAL).await;
        state.samples.publish_all(&state.app).await;
    }
}

/// Allows the browser preview, which is served from this machine on any port.
fn create_cors_layer() -> CorsLayer {
    CorsLayer::permissive()
        .allow_headers(AllowHeaders::mirror_request())
        .allow_origin(AllowOrigin::predicate(|origin, _| is_loopback_origin(origin)))
}

fn is_loopback_origin(origin: &HeaderValue) -> bool {
    let url = origin.to_str().ok().and_then(|origin| Url::parse(origin).ok());
    url.is_some_and(|url| has_loopback_host(&url))
}
