//! Runs the real `ambermile-server` binary.

use std::process::{ExitStatus, Stdio};

use ambermile_dev::config::SESSION_SECRET;
use reqwest::{Client, Method, RequestBuilder};
use sqlx::ConnectOptions;
use sqlx::postgres::PgConnectOptions;
use tempfile::{NamedTempFile, TempDir};
use tokio::process::{Child, Command};
use url::Url;

use super::{TestResponse, create_client, send_request, wait_until};

/// Returns a command with a complete, valid configuration. It accepts the tokens that a `TestApp` issues.
pub fn build_server_command(database: &PgConnectOptions, data_directory: &TempDir) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_ambermile-server"));
    command
        .env_clear()
        .env("DATABASE_URL", database.to_url_lossy().as_str())
        .env("DATABASE_POOL_SIZE", "5")
        .env("LISTEN_ADDRESS", "127.0.0.1:0")
        .env("SESSION_SECRET", SESSION_SECRET)
        .env("SMTP_URL", "smtp://127.0.0.1:0")
        .env("MAIL_FROM", "Ambermile <codes@example.com>")
        .env("PUBLIC_URL", "http://127.0.0.1")
        .env("DATA_STORE_URL", Url::from_directory_path(data_directory).unwrap().as_str())
        .stdin(Stdio::null())
        .kill_on_drop(true);
    command
}

pub struct ServerProcess {
    pub base_url: String,
    pub child: Child,
    client: Client,
    log_file: NamedTempFile,
}

impl ServerProcess {
    /// Starts `command` and waits until it listens.
    pub async fn start(command: &mut Command) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = command.stderr(log_file.reopen().unwrap()).spawn().unwrap();
        let mut server = Self { base_url: String::new(), child, client: create_client(), log_file };
        wait_until("the server listens", async || {
            assert!(server.child.try_wait().unwrap().is_none(), "the server exited: {}", server.read_log());
            server.find_logged_url("listening on ").is_some()
        })
        .await;
        server.base_url = server.find_logged_url("listening on ").unwrap();
        server
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    /// Returns the rest of the first complete log line that contains `prefix`.
    pub fn find_logged_url(&self, prefix: &str) -> Option<String> {
        Some(self.read_log().split_once(prefix)?.1.split_once('\n')?.0.to_owned())
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    /// Sends SIGTERM and waits for the exit.
    pub async fn stop_gracefully(&mut self) -> ExitStatus {
        let kill_command = format!("kill -TERM {}", self.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &kill_command]).status().await.unwrap().success());
        self.child.wait().await.unwrap()
    }
}
