use ambermile_server::auth::create_session;
use ambermile_server::profile::{find_or_create_profile, store_display_name};
use reqwest::{Client, Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

use super::{TestApp, TestResponse, send_request};

/// A signed-in user, who sends requests to one instance.
#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub email: String,
    pub display_name: Option<String>,
    pub token: String,
    base_url: String,
    client: Client,
}

impl TestApp {
    /// Creates a signed-in user with a unique display name.
    pub async fn create_user(&self) -> TestUser {
        let user = self.create_unnamed_user().await;
        let display_name = format!("Driver {:.12}", user.id.simple().to_string());
        let profile = store_display_name(&self.state.database, user.id, &display_name).await.unwrap();
        TestUser { display_name: profile.display_name, ..user }
    }

    /// Creates a signed-in user who has not chosen a display name.
    pub async fn create_unnamed_user(&self) -> TestUser {
        let database = &self.state.database;
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        let profile = find_or_create_profile(database, &email, self.state.clock.now()).await.unwrap();
        let token = create_session(&self.state, profile.id).await.unwrap();
        TestUser {
            id: profile.id,
            email,
            display_name: None,
            token,
            base_url: self.base_url.clone(),
            client: self.client.clone(),
        }
    }
}

impl TestUser {
    /// Returns the same session, sending its requests to `app`.
    pub fn connect_to(&self, app: &TestApp) -> Self {
        Self { base_url: app.base_url.clone(), ..self.clone() }
    }

    pub fn with_token(&self, token: &str) -> Self {
        Self { token: token.to_owned(), ..self.clone() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url)).bearer_auth(&self.token)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }
}
