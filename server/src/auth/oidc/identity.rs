//! Maps an issuer's user to a profile.

use lettre::Address;
use sea_orm::{EntityTrait, Set};
use uuid::Uuid;

use crate::auth::lock::begin_identity_transaction;
use crate::entity::oidc_identity;
use crate::error::ApiResult;
use crate::profile::{create_profile_without_email, find_or_create_profile};
use crate::state::AppState;

/// The claims of a verified ID token.
pub struct Identity {
    pub issuer: String,
    pub subject: String,
    pub verified_email: Option<Address>,
}

/// Returns the id of `identity`'s profile. A new identity joins an existing profile only by a verified address.
pub async fn find_or_link_profile(state: &AppState, identity: Identity) -> ApiResult<Uuid> {
    let Identity { issuer, subject, verified_email } = identity;
    let subject_hmac = state.auth.signer.compute_hmac("oidc_subject", &subject);

    let transaction = begin_identity_transaction(&state.database, &subject_hmac).await?;
    if let Some(link) = oidc_identity::Entity::find_by_id((issuer.clone(), subject.clone())).one(&transaction).await? {
        return Ok(link.profile_id);
    }
    let profile = match verified_email {
        Some(email) => find_or_create_profile(&transaction, email.as_ref(), state.clock.now()).await?,
        None => create_profile_without_email(&transaction, state.clock.now()).await?,
    };
    let link = oidc_identity::ActiveModel { issuer: Set(issuer), subject: Set(subject), profile_id: Set(profile.id) };
    oidc_identity::Entity::insert(link).exec_without_returning(&transaction).await?;
    transaction.commit().await?;
    Ok(profile.id)
}
