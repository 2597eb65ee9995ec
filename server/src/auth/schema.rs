use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::profile::schema::Profile;

#[derive(Deserialize, ToSchema)]
pub struct StartSignInRequest {
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct VerifyCodeRequest {
    pub email: String,
    pub code: String,
}

#[derive(Serialize, ToSchema)]
pub struct Session {
    pub token: String,
    pub profile: Profile,
}

#[derive(Serialize, ToSchema)]
pub struct SignInProviderList {
    /// Empty when no OpenID Connect issuer is configured.
    pub providers: Vec<SignInProvider>,
}

#[derive(Serialize, ToSchema)]
pub struct SignInProvider {
    pub name: String,
}

/// The parameter names are OAuth's own, as `expo-auth-session` sends them.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OidcAuthorizeQuery {
    pub redirect_uri: String,
    pub state: String,
    pub code_challenge: String,
    /// Must be `S256`.
    pub code_challenge_method: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct OidcCallbackQuery {
    pub state: String,
    pub code: Option<String>,
    pub error: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OidcTokenRequest {
    pub code: String,
    pub code_verifier: String,
}
