//! SeaORM entities, one table a file.

pub mod feed;
pub mod incident;
pub mod login_code;
pub mod oidc_grant;
pub mod oidc_identity;
pub mod profile;
pub mod session;
pub mod vote;
