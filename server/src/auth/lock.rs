use sea_orm::{
    ConnectionTrait, DatabaseConnection, DatabaseTransaction, DbBackend, DbErr, Statement, TransactionTrait,
};

/// Begins a transaction that waits for every other transaction with the same `identity_hmac`, on any instance.
/// An advisory lock is needed because an identity has no row to lock before its first sign-in.
pub async fn begin_identity_transaction(
    database: &DatabaseConnection,
    identity_hmac: &[u8],
) -> Result<DatabaseTransaction, DbErr> {
    let lock_key = i64::from_be_bytes(*identity_hmac.first_chunk().expect("an HMAC has 32 bytes"));
    let statement =
        Statement::from_sql_and_values(DbBackend::Postgres, "SELECT pg_advisory_xact_lock($1)", [lock_key.into()]);
    let transaction = database.begin().await?;
    transaction.execute_raw(statement).await?;
    Ok(transaction)
}
