use std::collections::HashMap;
use std::sync::atomic::{AtomicBool, Ordering};

use ambermile_server::auth::Mailer;
use async_trait::async_trait;
use lettre::Address;
use parking_lot::Mutex;

/// Logs each code and keeps the latest per recipient, instead of sending it.
#[derive(Default)]
pub struct FakeMailer {
    codes_by_recipient: Mutex<HashMap<String, String>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    pub fn find_latest_code(&self, recipient: &str) -> Option<String> {
        self.codes_by_recipient.lock().get(&recipient.to_lowercase()).cloned()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_login_code(&self, recipient: &Address, code: &str) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::Relaxed), "FakeMailer is set to fail");
        tracing::info!("sign-in code for {recipient}: {code}");
        self.codes_by_recipient.lock().insert(recipient.to_string().to_lowercase(), code.to_owned());
        Ok(())
    }
}
