//! Tests of the real binary as an operator runs it.

mod configuration;
mod lifecycle;

use ambermile_dev::database::TemporaryDatabase;
use tempfile::TempDir;
use tokio::process::Command;

use crate::support::process::build_server_command;

/// The database and data store that the instances of one test share.
struct TestCluster {
    database: TemporaryDatabase,
    data_directory: TempDir,
}

impl TestCluster {
    async fn create() -> Self {
        Self { database: TemporaryDatabase::create().await.unwrap(), data_directory: TempDir::new().unwrap() }
    }

    fn build_command(&self) -> Command {
        build_server_command(&self.database.options, &self.data_directory)
    }
}
