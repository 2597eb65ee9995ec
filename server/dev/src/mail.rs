use std::collections::HashMap;

use ambermile_server::auth::Mailer;
use async_trait::async_trait;
use lettre::Address;
use parking_lot::Mutex;

/// Keeps the latest code per recipient instead of sending it.
#[derive(Default)]
pub struct FakeMailer {
    codes_by_recipient: Mutex<HashMap<String, String>>,
}

impl FakeMailer {
    pub fn find_latest_code(&self, recipient: &str) -> Option<String> {
        self.codes_by_recipient.lock().get(&recipient.to_lowercase()).cloned()
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send_login_code(&self, recipient: &Address, code: &str) -> anyhow::Result<()> {
        self.codes_by_recipient.lock().insert(recipient.to_string().to_lowercase(), code.to_owned());
        Ok(())
    }
}
