use std::sync::Arc;

use object_store::ObjectStore;
use sea_orm::DatabaseConnection;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;

use crate::alerts::AlertStore;
use crate::auth::{AuthState, Mailer};
use crate::clock::Clock;
use crate::config::AppConfig;
use crate::feeds::{FeedConfig, FeedRegistry};
use crate::incidents::IncidentIndex;
use crate::live::LiveHub;
use crate::radar::RadarStore;
use crate::weather::WeatherStore;
use crate::{feeds, incidents, live};

/// What differs between production, development and tests.
pub struct Dependencies {
    pub database: DatabaseConnection,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub data_store: Arc<dyn ObjectStore>,
    pub feeds: Vec<FeedConfig>,
}

pub type SharedState = Arc<AppState>;

pub struct AppState {
    pub config: AppConfig,
    pub database: DatabaseConnection,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub data_store: Arc<dyn ObjectStore>,
    pub auth: AuthState,
    pub feeds: FeedRegistry,
    pub incidents: IncidentIndex,
    pub live: LiveHub,
    pub weather: WeatherStore,
    pub alerts: AlertStore,
    pub radar: RadarStore,
    /// Cancelled when the process is asked to stop.
    pub shutdown: CancellationToken,
    /// The tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
}

impl AppState {
    /// Loads the in-memory data and keeps it current. The database must be migrated.
    pub async fn start(config: AppConfig, dependencies: Dependencies) -> anyhow::Result<SharedState> {
        let state = Arc::new(Self {
            database: dependencies.database,
            clock: dependencies.clock,
            mailer: dependencies.mailer,
            data_store: dependencies.data_store,
            auth: AuthState::new(&config)?,
            feeds: FeedRegistry::new(dependencies.feeds)?,
            incidents: IncidentIndex::default(),
            live: LiveHub::new(config.max_live_connections),
            weather: WeatherStore::default(),
            alerts: AlertStore::default(),
            radar: RadarStore::default(),
            shutdown: CancellationToken::new(),
            tasks: TaskTracker::new(),
            config,
        });
        incidents::start_index_sync(&state).await?;
        live::start_dispatcher(&state);
        feeds::start_feed_sync(&state).await?;
        Ok(state)
    }

    /// Runs `task` in the background, and drops it at shutdown.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        self.tasks.spawn(self.shutdown.clone().run_until_cancelled_owned(task));
    }
}
