use std::sync::Arc;

use ambermile_dev::clock::FakeClock;
use ambermile_dev::config::create_app_config;
use ambermile_dev::database::TemporaryDatabase;
use ambermile_dev::mail::FakeMailer;
use ambermile_server::config::AppConfig;
use ambermile_server::state::{AppState, Dependencies, SharedState};
use ambermile_server::{database, feeds, router, serve};
use object_store::ObjectStore;
use object_store::memory::InMemory;
use reqwest::{Client, Method, RequestBuilder};
use sea_orm::{DatabaseConnection, SqlxPostgresConnector};
use serde_json::Value;
use tokio::net::TcpListener;

use super::{TestResponse, WAIT_TIMEOUT, create_client, send_request};

const POOL_SIZE: u32 = 5;
const DEFAULT_START_TIME: &str = "2027-01-08T12:00:00Z";

/// One server instance with a frozen clock.
pub struct TestApp {
    pub state: SharedState,
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub base_url: String,
    pub client: Client,
    pub database: Arc<TemporaryDatabase>,
}

pub struct TestAppBuilder {
    clock: Arc<FakeClock>,
    mailer: Arc<FakeMailer>,
    data_store: Arc<dyn ObjectStore>,
    database: Option<Arc<TemporaryDatabase>>,
    feeds_toml: String,
    edit_config: Box<dyn FnOnce(&mut AppConfig)>,
}

impl TestAppBuilder {
    pub fn with_time(self, time: &str) -> Self {
        Self { clock: Arc::new(FakeClock::new_frozen(time.parse().unwrap())), ..self }
    }

    pub fn with_feeds(self, feeds_toml: &str) -> Self {
        Self { feeds_toml: feeds_toml.to_owned(), ..self }
    }

    pub fn with_config(self, edit_config: impl FnOnce(&mut AppConfig) + 'static) -> Self {
        Self { edit_config: Box::new(edit_config), ..self }
    }

    pub async fn start(self) -> TestApp {
        let temporary_database = match self.database {
            Some(database) => database,
            None => Arc::new(TemporaryDatabase::create().await.unwrap()),
        };
        let database = open_test_pool(&temporary_database).await;
        database::run_migrations(&database).await.unwrap();

        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let base_url = format!("http://{}", listener.local_addr().unwrap());
        let mut config = create_app_config(&base_url).unwrap();
        (self.edit_config)(&mut config);
        let dependencies = Dependencies {
            database,
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            data_store: self.data_store,
            feeds: feeds::parse_feeds(&self.feeds_toml).unwrap(),
        };
        let state = AppState::start(config, dependencies).await.unwrap();
        tokio::spawn(serve::serve_until_shutdown(listener, router::build_router(&state), state.clone()));

        let client = create_client();
        TestApp { state, clock: self.clock, mailer: self.mailer, base_url, client, database: temporary_database }
    }
}

/// Opens the production pool with a longer acquire timeout, so that a slow machine fails no concurrent request.
async fn open_test_pool(database: &TemporaryDatabase) -> DatabaseConnection {
    let pool_options = database::build_pool_options(POOL_SIZE).acquire_timeout(WAIT_TIMEOUT);
    SqlxPostgresConnector::from_sqlx_postgres_pool(pool_options.connect_with(database.options.clone()).await.unwrap())
}

impl TestApp {
    pub async fn start() -> Self {
        Self::builder().start().await
    }

    pub fn builder() -> TestAppBuilder {
        TestAppBuilder {
            clock: Arc::new(FakeClock::new_frozen(DEFAULT_START_TIME.parse().unwrap())),
            mailer: Arc::default(),
            data_store: Arc::new(InMemory::new()),
            database: None,
            feeds_toml: String::new(),
            edit_config: Box::new(|_| {}),
        }
    }

    /// Prepares another instance of the same cluster: it shares the database, data store, clock and mailer.
    pub fn build_peer(&self) -> TestAppBuilder {
        TestAppBuilder {
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            data_store: self.state.data_store.clone(),
            database: Some(self.database.clone()),
            ..Self::builder()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        self.state.shutdown.cancel();
    }
}
