//! A TCP proxy in front of PostgreSQL, for cutting one server's connections.

use sqlx::postgres::PgConnectOptions;
use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

pub struct DatabaseProxy {
    /// Connects through the proxy.
    pub options: PgConnectOptions,
    is_connected: watch::Sender<bool>,
}

impl DatabaseProxy {
    pub async fn start(database: &PgConnectOptions) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let options = database.clone().host("127.0.0.1").port(listener.local_addr().unwrap().port());
        let (is_connected, receiver) = watch::channel(true);
        let database_address = (database.get_host().to_owned(), database.get_port());
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, database_address.clone(), receiver.clone()));
            }
        });
        Self { options, is_connected }
    }

    /// Closes every connection, and each new one until `restore_connections`.
    pub fn cut_connections(&self) {
        self.is_connected.send_replace(false);
    }

    pub fn restore_connections(&self) {
        self.is_connected.send_replace(true);
    }
}

async fn forward_connection(mut client: TcpStream, address: (String, u16), mut is_connected: watch::Receiver<bool>) {
    let mut database = TcpStream::connect(address).await.unwrap();
    client.set_nodelay(true).unwrap();
    database.set_nodelay(true).unwrap();
    tokio::select! {
        biased;
        _ = is_connected.wait_for(|is_connected| !is_connected) => {}
        _ = copy_bidirectional(&mut client, &mut database) => {}
    }
}
