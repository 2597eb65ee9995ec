use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::{blob, integer_null, text, text_null, timestamp_with_time_zone_null};

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let table = Table::create()
            .table("feed")
            .col(text("id").primary_key())
            .col(blob("config_digest"))
            .col(timestamp_with_time_zone_null("attempted_at"))
            .col(timestamp_with_time_zone_null("next_attempt_at"))
            .col(timestamp_with_time_zone_null("updated_at"))
            .col(timestamp_with_time_zone_null("stale_at"))
            .col(text_null("content_version"))
            .col(integer_null("record_count"))
            .col(integer_null("skipped_count"))
            .col(text_null("error_code"))
            .to_owned();
        manager.create_table(table).await
    }
}
