//! Background jobs, each run by one instance of the cluster.

use crate::state::SharedState;

pub async fn start_workers(_state: &SharedState) -> anyhow::Result<()> {
    Ok(())
}
