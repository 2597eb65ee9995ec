//! The signed tokens and HMACs that are derived from `SESSION_SECRET`.

use chrono::{DateTime, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};
use sha2::Sha256;

/// The contents of one kind of signed token.
pub trait TokenPayload: Serialize + DeserializeOwned {
    /// Differs per kind, so that a token of one kind is never accepted as another.
    const AUDIENCE: &'static str;
}

#[derive(Serialize, Deserialize)]
struct Claims<T> {
    aud: String,
    exp: i64,
    #[serde(flatten)]
    payload: T,
}

pub struct Signer {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    hmac: Hmac<Sha256>,
}

impl Signer {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            hmac: Hmac::new_from_slice(secret.as_bytes())?,
        })
    }

    pub fn sign_token<T: TokenPayload>(&self, payload: T, expires_at: DateTime<Utc>) -> String {
        let claims = Claims { aud: T::AUDIENCE.to_owned(), exp: expires_at.timestamp(), payload };
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
            .expect("the key matches the algorithm and the payload is a struct")
    }

    /// Returns the payload of `token`, unless it is malformed, forged, of another kind or expired at `now`.
    pub fn verify_token<T: TokenPayload>(&self, token: &str, now: DateTime<Utc>) -> Option<T> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_audience(&[T::AUDIENCE]);
        // The library would compare `exp` with the system time instead of `now`.
        validation.validate_exp = false;
        let claims: Claims<T> = jsonwebtoken::decode(token, &self.decoding_key, &validation).ok()?.claims;
        (now.timestamp() < claims.exp).then_some(claims.payload)
    }

    /// Returns the HMAC-SHA-256 of `message`. Equal messages with different `purpose` labels give unrelated results.
    pub fn compute_hmac(&self, purpose: &'static str, message: &str) -> Vec<u8> {
        let hmac = self.hmac.clone().chain_update(purpose).chain_update(":").chain_update(message);
        hmac.finalize().into_bytes().to_vec()
    }
}
