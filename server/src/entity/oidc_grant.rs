use sea_orm::entity::prelude::*;

/// A finished OpenID Connect sign-in that the app has not yet exchanged for a session.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "oidc_grant")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub code_hmac: Vec<u8>,
    pub profile_id: Uuid,
    /// The PKCE challenge of the app that started the sign-in.
    pub code_challenge: String,
    pub expires_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
