use ambermile_migration::Migrator;
use ambermile_server::database::open_pool;
use sea_orm_migration::MigratorTrait;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;

use super::{TestCluster, fetch_metrics};
use crate::support::process::ServerProcess;
use crate::support::wait_until;

#[tokio::test]
async fn migrate_command_leaves_no_pending_migration() {
    let cluster = TestCluster::create().await;

    let output = cluster.build_command().arg("migrate").output().await.unwrap();

    assert!(output.status.success(), "{output:?}");
    let database = open_pool(cluster.database.options.clone(), 1).await.unwrap();
    assert_eq!(Migrator::get_pending_migrations(&database).await.unwrap().len(), 0);
}

#[tokio::test]
async fn started_server_is_ready() {
    let cluster = TestCluster::create().await;

    let server = ServerProcess::start(&mut cluster.build_command()).await;

    assert_eq!(server.get("/ready").await.status, 200);
}

#[tokio::test]
async fn finishes_running_request_before_exit() {
    let cluster = TestCluster::create().await;
    let mut server = ServerProcess::start(&mut cluster.build_command()).await;
    let address = server.base_url.replace("http://", "");
    let mut stream = TcpStream::connect(&address).await.unwrap();
    let request_head = "POST /auth/verify HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\n\
                        Content-Length: 2\r\nExpect: 100-continue\r\n\r\n";
    stream.write_all(request_head.as_bytes()).await.unwrap();
    // "100 Continue" arrives once the handler waits for the body.
    stream.read_u8().await.unwrap();

    let (exit_status, response) = tokio::join!(server.stop_gracefully(), async {
        wait_until("the listener closes", async || TcpStream::connect(&address).await.is_err()).await;
        stream.write_all(b"{}").await.unwrap();
        let mut response = String::new();
        stream.read_to_string(&mut response).await.unwrap();
        response
    });

    assert!(response.contains("missing field `email`"), "{response}");
    assert!(exit_status.success());
}

#[tokio::test]
async fn metrics_count_requests_by_route_template() {
    let cluster = TestCluster::create().await;
    let server = ServerProcess::start(cluster.build_command().env("METRICS_ADDRESS", "127.0.0.1:0")).await;
    server.get("/geocode?q=paris").await;

    let metrics = fetch_metrics(&server).await;

    assert!(metrics.contains(r#"http_request_duration_seconds_count{route="/geocode",status="200"} 1"#), "{metrics}");
}

#[tokio::test]
async fn public_address_serves_no_metrics() {
    let cluster = TestCluster::create().await;

    let server = ServerProcess::start(cluster.build_command().env("METRICS_ADDRESS", "127.0.0.1:0")).await;

    assert_eq!(server.get("/metrics").await.error_code(), "not_found");
}
