//! The steps of a social sign-in, as the app and its browser perform them.

use std::collections::HashMap;
use std::sync::Arc;

use ambermile_dev::oidc::{APP_REDIRECT_URI, FakeAccount, FakeIssuer};
use serde_json::{Value, json};
use tokio::net::TcpListener;
use url::{Position, Url};

use crate::support::{TestApp, TestResponse, send_request};

pub const APP_STATE: &str = "app state & more";
/// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER: &str = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk";
const CODE_CHALLENGE: &str = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM";

pub async fn start_issuer() -> Arc<FakeIssuer> {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let issuer = FakeIssuer::new(&format!("http://{}", listener.local_addr().unwrap())).unwrap();
    tokio::spawn(axum::serve(listener, issuer.build_router()).into_future());
    issuer
}

pub async fn start_app_with_issuer() -> (TestApp, Arc<FakeIssuer>) {
    let issuer = start_issuer().await;
    let oidc = issuer.build_client_config();
    (TestApp::builder().with_config(|config| config.oidc = Some(oidc)).start().await, issuer)
}

pub fn build_account(verified_email: &str) -> FakeAccount {
    FakeAccount { subject: "subject-1".to_owned(), email: verified_email.to_owned(), is_email_verified: true }
}

#[track_caller]
pub fn read_redirect_url(response: &TestResponse) -> Url {
    assert_eq!(response.status, 303, "{response:?}");
    response.headers["location"].to_str().unwrap().parse().unwrap()
}

pub fn read_parameters(url: &Url) -> HashMap<String, String> {
    url.query_pairs().into_owned().collect()
}

pub fn replace_parameter(url: &Url, name: &str, value: &str) -> Url {
    let mut parameters = read_parameters(url);
    parameters.insert(name.to_owned(), value.to_owned());
    Url::parse_with_params(&url[..Position::AfterPath], parameters).unwrap()
}

impl TestApp {
    pub fn build_authorize_url(&self) -> Url {
        let parameters = [
            ("redirect_uri", APP_REDIRECT_URI),
            ("state", APP_STATE),
            ("code_challenge", CODE_CHALLENGE),
            ("code_challenge_method", "S256"),
        ];
        Url::parse_with_params(&format!("{}/auth/oidc/authorize", self.base_url), parameters).unwrap()
    }

    /// Requests the path and query of `url` from this instance.
    pub async fn open_url(&self, url: &Url) -> TestResponse {
        self.get(&url[Position::BeforePath..]).await
    }

    /// Returns the address of the issuer's sign-in form.
    pub async fn start_oidc_flow(&self) -> Url {
        read_redirect_url(&self.open_url(&self.build_authorize_url()).await)
    }

    /// Returns the callback address that the issuer redirects to.
    pub async fn submit_issuer_form(&self, form_url: Url, account: &FakeAccount) -> Url {
        read_redirect_url(&send_request(self.client.post(form_url).form(account)).await)
    }

    /// Returns the parameters that the app receives.
    pub async fn finish_oidc_flow(&self, callback_url: &Url) -> HashMap<String, String> {
        read_parameters(&read_redirect_url(&self.open_url(callback_url).await))
    }

    pub async fn request_callback_url(&self, account: &FakeAccount) -> Url {
        self.submit_issuer_form(self.start_oidc_flow().await, account).await
    }

    pub async fn request_oidc_code(&self, account: &FakeAccount) -> String {
        self.finish_oidc_flow(&self.request_callback_url(account).await).await["code"].clone()
    }

    pub async fn exchange_oidc_code(&self, code: &str) -> TestResponse {
        self.post("/auth/oidc/token", json!({ "code": code, "codeVerifier": CODE_VERIFIER })).await
    }

    /// Runs the whole flow, and returns the session.
    pub async fn sign_in_with_oidc(&self, account: &FakeAccount) -> Value {
        self.exchange_oidc_code(&self.request_oidc_code(account).await).await.json()
    }
}
