use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        create_profile_table(manager).await?;
        create_session_table(manager).await?;
        create_login_code_table(manager).await?;
        create_oidc_identity_table(manager).await?;
        create_oidc_grant_table(manager).await
    }
}

async fn create_profile_table(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let table = Table::create()
        .table("profile")
        .col(pk_uuid("id"))
        .col(text_null("email").unique_key())
        .col(text_null("display_name"))
        .col(text_null("display_name_key").unique_key())
        .col(timestamp_with_time_zone("created_at"))
        .take();
    manager.create_table(table).await
}

async fn create_session_table(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let table = Table::create()
        .table("session")
        .col(pk_uuid("id"))
        .col(uuid("profile_id"))
        .col(timestamp_with_time_zone("expires_at"))
        .foreign_key(&mut build_profile_foreign_key("session"))
        .take();
    manager.create_table(table).await?;
    create_column_index(manager, "session", "profile_id").await?;
    create_column_index(manager, "session", "expires_at").await
}

async fn create_login_code_table(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let table = Table::create()
        .table("login_code")
        .col(big_integer("id").auto_increment().primary_key())
        .col(blob("email_hmac"))
        .col(blob("code_hmac"))
        .col(integer("attempt_count"))
        .col(boolean("is_used"))
        .col(timestamp_with_time_zone("created_at"))
        .take();
    manager.create_table(table).await?;
    create_column_index(manager, "login_code", "email_hmac").await
}

async fn create_oidc_identity_table(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let table = Table::create()
        .table("oidc_identity")
        .col(text("issuer"))
        .col(text("subject"))
        .col(uuid("profile_id"))
        .primary_key(Index::create().col("issuer").col("subject"))
        .foreign_key(&mut build_profile_foreign_key("oidc_identity"))
        .take();
    manager.create_table(table).await?;
    create_column_index(manager, "oidc_identity", "profile_id").await
}

async fn create_oidc_grant_table(manager: &SchemaManager<'_>) -> Result<(), DbErr> {
    let table = Table::create()
        .table("oidc_grant")
        .col(blob("code_hmac").primary_key())
        .col(uuid("profile_id"))
        .col(text("code_challenge"))
        .col(timestamp_with_time_zone("expires_at"))
        .foreign_key(&mut build_profile_foreign_key("oidc_grant"))
        .take();
    manager.create_table(table).await
}

fn build_profile_foreign_key(table: &'static str) -> ForeignKeyCreateStatement {
    ForeignKey::create().from(table, "profile_id").to("profile", "id").on_delete(ForeignKeyAction::Cascade).take()
}

async fn create_column_index(
    manager: &SchemaManager<'_>,
    table: &'static str,
    column: &'static str,
) -> Result<(), DbErr> {
    manager.create_index(Index::create().name(format!("{table}_{column}_index")).table(table).col(column).take()).await
}
