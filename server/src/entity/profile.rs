use sea_orm::entity::prelude::*;

/// A user's account.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "profile")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: Uuid,
    /// Verified and in lower case. `None` when the sign-in provider gave no verified address.
    pub email: Option<String>,
    pub display_name: Option<String>,
    /// `display_name` in the form in which names must be unique.
    pub display_name_key: Option<String>,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
