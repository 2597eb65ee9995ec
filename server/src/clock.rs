use chrono::{DateTime, SubsecRound, Utc};

/// The source of the current time for every rule.
pub trait Clock: Send + Sync {
    /// Returns the current time, truncated to the microseconds that PostgreSQL stores.
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
