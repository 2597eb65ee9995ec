//! Schema migrations. A released migration is never edited: a change gets a new file.

use sea_orm_migration::prelude::*;

mod m20270109_000001_create_accounts;
mod m20270109_000002_create_feeds;
mod m20270109_000003_create_incidents;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270109_000001_create_accounts::Migration),
            Box::new(m20270109_000002_create_feeds::Migration),
            Box::new(m20270109_000003_create_incidents::Migration),
        ]
    }
}
