use sea_orm::entity::prelude::*;

use crate::feeds::FeedErrorCode;

/// The refresh state of one configured feed, shared by all instances.
#[derive(Clone, Debug, Default, PartialEq, Eq, DeriveEntityModel)]
#[sea_orm(table_name = "feed")]
pub struct Model {
    #[sea_orm(primary_key, auto_increment = false)]
    pub id: String,
    /// A digest of the release and the settings that produced the stored data.
    pub config_digest: Vec<u8>,
    /// When the latest refresh started.
    pub attempted_at: Option<DateTimeUtc>,
    /// `None` when a refresh is due at once.
    pub next_attempt_at: Option<DateTimeUtc>,
    /// When the latest good refresh ended, even if it found the content unchanged.
    pub updated_at: Option<DateTimeUtc>,
    pub stale_at: Option<DateTimeUtc>,
    pub content_version: Option<String>,
    pub record_count: Option<i32>,
    pub skipped_count: Option<i32>,
    /// `None` unless the latest refresh failed.
    pub error_code: Option<FeedErrorCode>,
}

#[derive(Clone, Copy, Debug, EnumIter, DeriveRelation)]
pub enum Relation {}

impl ActiveModelBehavior for ActiveModel {}
