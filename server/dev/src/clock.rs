use ambermile_server::clock::Clock;
use chrono::{DateTime, SubsecRound, TimeDelta, Utc};
use parking_lot::Mutex;

pub struct FakeClock {
    base_time: Mutex<DateTime<Utc>>,
    /// `None` for a frozen clock.
    started_at: Option<DateTime<Utc>>,
}

impl FakeClock {
    /// Creates a clock that moves only through `advance_by`.
    pub fn new_frozen(time: DateTime<Utc>) -> Self {
        Self { base_time: Mutex::new(time), started_at: None }
    }

    /// Creates a clock that starts at `time` and runs at the real rate.
    pub fn new_running(time: DateTime<Utc>) -> Self {
        Self { base_time: Mutex::new(time), started_at: Some(Utc::now()) }
    }

    pub fn advance_by(&self, duration: TimeDelta) {
        *self.base_time.lock() += duration;
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        let elapsed = self.started_at.map(|started_at| Utc::now() - started_at).unwrap_or_default();
        (*self.base_time.lock() + elapsed).trunc_subsecs(6)
    }
}
