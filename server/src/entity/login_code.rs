use sea_orm::entity::prelude::*;

/// A code sent by e-mail. The row outlives the code, because it counts toward the address's quota.
#[derive(Clone, Debug, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "login_code")]
pub struct Model {
    #[sea_orm(primary_key)]
    pub id: i64,
    pub email_hmac: Vec<u8>,
    pub code_hmac: Vec<u8>,
    pub attempt_count: i32,
    pub is_used: bool,
    pub created_at: DateTimeUtc,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
