use tokio::process::Command;

use super::TestCluster;
use crate::support::process::build_server_command;
use crate::support::proxy::DatabaseProxy;

async fn read_startup_error(command: &mut Command) -> String {
    let output = command.output().await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn names_missing_variable() {
    let cluster = TestCluster::create().await;

    let message = read_startup_error(cluster.build_command().env_remove("SESSION_SECRET")).await;

    assert_eq!(message, "error: SESSION_SECRET is not set\n");
}

#[tokio::test]
async fn rejects_session_secret_under_32_bytes() {
    let cluster = TestCluster::create().await;

    let message = read_startup_error(cluster.build_command().env("SESSION_SECRET", "s".repeat(31))).await;

    assert_eq!(message, "error: SESSION_SECRET has 31 bytes; the minimum is 32\n");
}

#[tokio::test]
async fn names_invalid_variable() {
    let cluster = TestCluster::create().await;

    let message = read_startup_error(cluster.build_command().env("TRUSTED_PROXIES", "127.0.0.0/8, proxy")).await;

    assert!(message.starts_with("error: TRUSTED_PROXIES is invalid"), "{message}");
}

#[tokio::test]
async fn names_missing_variable_of_partial_oidc_configuration() {
    let cluster = TestCluster::create().await;

    let message = read_startup_error(cluster.build_command().env("OIDC_ISSUER_URL", "http://127.0.0.1")).await;

    assert_eq!(message, "error: OIDC_CLIENT_ID is not set\n");
}

#[tokio::test]
async fn rejects_remote_oidc_issuer_without_tls() {
    let cluster = TestCluster::create().await;

    let message = read_startup_error(cluster.build_command().env("OIDC_ISSUER_URL", "http://issuer.invalid")).await;

    assert_eq!(message, "error: OIDC_ISSUER_URL must use https: unless its host is loopback\n");
}

#[tokio::test]
async fn omits_password_from_database_url_error() {
    let cluster = TestCluster::create().await;
    let database_url = "postgres://user:sentinel-password@127.0.0.1:port/ambermile";

    let message = read_startup_error(cluster.build_command().env("DATABASE_URL", database_url)).await;

    assert!(message.starts_with("error: DATABASE_URL is invalid"), "{message}");
    assert!(!message.contains("sentinel-password"), "{message}");
}

#[tokio::test]
async fn reports_unreachable_database_in_one_line() {
    let cluster = TestCluster::create().await;
    let proxy = DatabaseProxy::start(&cluster.database.options).await;
    proxy.cut_connections();

    let message = read_startup_error(&mut build_server_command(&proxy.options, &cluster.data_directory)).await;

    assert!(message.starts_with("error: cannot connect to PostgreSQL at 127.0.0.1:"), "{message}");
    assert_eq!(message.lines().count(), 1);
}
