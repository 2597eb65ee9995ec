use bytes::Bytes;
use reqwest::header::HeaderMap;
use reqwest::{Client, RequestBuilder, StatusCode, redirect};
use serde::de::DeserializeOwned;
use serde_json::Value;

#[derive(Debug)]
pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub body: Bytes,
}

/// Creates a client for loopback HTTP that follows no redirects and loads no certificates.
pub fn create_client() -> Client {
    Client::builder().no_proxy().tls_certs_only([]).redirect(redirect::Policy::none()).build().unwrap()
}

pub async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    TestResponse {
        status: response.status(),
        headers: response.headers().clone(),
        body: response.bytes().await.unwrap(),
    }
}

impl TestResponse {
    /// Returns the body of a successful response.
    #[track_caller]
    pub fn json(&self) -> Value {
        self.parse_body()
    }

    /// Returns the body of a successful response as a `T`.
    #[track_caller]
    pub fn parse_body<T: DeserializeOwned>(&self) -> T {
        assert!(self.status.is_success(), "expected a success status: {self:?}");
        serde_json::from_slice(&self.body).unwrap()
    }

    #[track_caller]
    pub fn error_code(&self) -> String {
        self.read_error_field("code")
    }

    #[track_caller]
    pub fn error_message(&self) -> String {
        self.read_error_field("message")
    }

    #[track_caller]
    fn read_error_field(&self, name: &str) -> String {
        assert!(self.status.as_u16() >= 400, "expected an error status: {self:?}");
        serde_json::from_slice::<Value>(&self.body).unwrap()[name].as_str().unwrap().to_owned()
    }
}
