mod cleanup;
mod code_quota;
mod login_code;
mod mailer;
mod oidc;
mod oidc_client;
mod rate_limit;
mod session;
mod smtp_server;

use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "maya@example.com";
/// Never a valid code, because it has seven digits.
const WRONG_CODE: &str = "0000000";

impl TestApp {
    async fn start_sign_in(&self, email: &str) -> TestResponse {
        self.post("/auth/start", json!({ "email": email })).await
    }

    /// Returns the code that a new sign-in sends to `email`.
    async fn request_code(&self, email: &str) -> String {
        assert_eq!(self.start_sign_in(email).await.status, 204);
        self.mailer.find_latest_code(email).unwrap()
    }

    async fn verify_code(&self, email: &str, code: &str) -> TestResponse {
        self.post("/auth/verify", json!({ "email": email, "code": code })).await
    }

    /// Signs in with an e-mail code, and returns the session.
    pub async fn sign_in(&self, email: &str) -> Value {
        let code = self.request_code(email).await;
        self.verify_code(email, &code).await.json()
    }
}

pub fn count_successes(responses: &[TestResponse]) -> usize {
    responses.iter().filter(|response| response.status.is_success()).count()
}
