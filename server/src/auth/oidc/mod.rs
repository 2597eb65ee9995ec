//! Social sign-in, as two nested authorization code flows with PKCE: the app's with this server, and this
//! server's with the issuer. No step keeps state in memory, so each can reach a different instance.

mod flow;
mod grant;
mod identity;
mod issuer;

pub use self::flow::{finish_flow, start_flow};
pub use self::grant::{delete_expired_grants, redeem_grant};
pub use self::issuer::Issuer;
