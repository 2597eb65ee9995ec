use sea_orm_migration::prelude::*;
use sea_orm_migration::schema::*;

/// Every update increments `version`, and every change to an active row is announced as `[id, version]`.
const CREATE_TRIGGERS: &str = "
    CREATE FUNCTION increment_incident_version() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        NEW.version := OLD.version + 1;
        RETURN NEW;
    END $$;

    CREATE TRIGGER increment_version BEFORE UPDATE ON incident
        FOR EACH ROW EXECUTE FUNCTION increment_incident_version();

    CREATE FUNCTION notify_incident_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        IF OLD.status = 'active' OR NEW.status = 'active' THEN
            PERFORM pg_notify(
                'incident_changes',
                json_build_array(coalesce(NEW.id, OLD.id), coalesce(NEW.version, OLD.version + 1))::text
            );
        END IF;
        RETURN NULL;
    END $$;

    CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE ON incident
        FOR EACH ROW EXECUTE FUNCTION notify_incident_change();
";

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        manager.create_table(define_incident_table()).await?;
        manager.create_table(define_vote_table()).await?;
        for index in define_indexes() {
            manager.create_index(index).await?;
        }
        manager.get_connection().execute_unprepared(CREATE_TRIGGERS).await?;
        Ok(())
    }
}

fn define_incident_table() -> TableCreateStatement {
    Table::create()
        .table("incident")
        .col(pk_uuid("id"))
        .col(big_integer("version").default(1))
        .col(text("source"))
        .col(text("type"))
        .col(text("status"))
        .col(double("lat"))
        .col(double("lng"))
        .col(text_null("note"))
        .col(integer("confirm_count").default(0))
        .col(integer("dismiss_count").default(0))
        .col(timestamp_with_time_zone("created_at"))
        .col(timestamp_with_time_zone("received_at"))
        .col(timestamp_with_time_zone("updated_at"))
        .col(uuid_null("reporter_id"))
        .col(text_null("reporter_name"))
        .col(text_null("local_id"))
        .col(timestamp_with_time_zone_null("expires_at"))
        .col(timestamp_with_time_zone_null("last_confirmed_at"))
        .col(text_null("feed_id"))
        .col(text_null("provider_ref"))
        .col(text_null("attribution"))
        .col(text_null("description"))
        .col(json_binary_null("line"))
        .col(json_binary_null("schedule"))
        .col(blob_null("content_hash"))
        .foreign_key(ForeignKey::create().from("incident", "reporter_id").to("profile", "id"))
        .take()
}

fn define_vote_table() -> TableCreateStatement {
    Table::create()
        .table("vote")
        .col(uuid("incident_id"))
        .col(uuid("user_id"))
        .col(text("kind"))
        .col(boolean("is_switched"))
        .col(timestamp_with_time_zone("created_at"))
        .primary_key(Index::create().col("incident_id").col("user_id"))
        .foreign_key(
            ForeignKey::create().from("vote", "incident_id").to("incident", "id").on_delete(ForeignKeyAction::Cascade),
        )
        .foreign_key(ForeignKey::create().from("vote", "user_id").to("profile", "id"))
        .take()
}

fn define_indexes() -> [IndexCreateStatement; 6] {
    let is_active_report = Expr::col("source").eq("community").and(Expr::col("status").eq("active"));
    let has_feed = Expr::col("feed_id").is_not_null();
    [
        define_index("incident", &["reporter_id", "local_id"]).unique().take(),
        define_index("incident", &["reporter_id", "received_at"]),
        define_index("incident", &["type", "lat", "lng"]).and_where(is_active_report).take(),
        define_index("incident", &["feed_id", "status"]).and_where(has_feed).take(),
        define_index("incident", &["received_at"]).and_where(Expr::col("status").eq("deleted")).take(),
        define_index("vote", &["user_id"]),
    ]
}

fn define_index(table: &'static str, columns: &[&'static str]) -> IndexCreateStatement {
    let mut index = Index::create();
    index.name(format!("{table}_{}_index", columns.join("_"))).table(table);
    for &column in columns {
        index.col(column);
    }
    index
}
