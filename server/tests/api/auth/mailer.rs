use ambermile_server::auth::{Mailer, SmtpMailer};

use super::EMAIL;
use super::smtp_server::{FakeSmtpServer, RecipientPolicy};

const CODE: &str = "042137";

/// Creating a mailer opens no connection.
fn create_mailer(smtp_url: &str) -> anyhow::Result<SmtpMailer> {
    SmtpMailer::new(&smtp_url.parse().unwrap(), "Ambermile <codes@ambermile.test>".parse().unwrap())
}

async fn send_code(smtp_url: &str) -> anyhow::Result<()> {
    create_mailer(smtp_url).unwrap().send_login_code(&EMAIL.parse().unwrap(), CODE).await
}

#[tokio::test]
async fn addresses_the_message_to_the_user() {
    let server = FakeSmtpServer::start(RecipientPolicy::Accept).await;

    send_code(&server.url).await.unwrap();

    assert!(server.get_transcript().contains("MAIL FROM:<codes@ambermile.test>\nRCPT TO:<maya@example.com>\nDATA"));
}

#[tokio::test]
async fn puts_the_code_in_the_subject_text_and_html() {
    let server = FakeSmtpServer::start(RecipientPolicy::Accept).await;

    send_code(&server.url).await.unwrap();

    let unfolded_transcript = server.get_transcript().replace("=\n", "");
    for expected in ["Subject: 042137 is your Ambermile code", "sign-in code is 042137", ">042137</strong>"] {
        assert!(unfolded_transcript.contains(expected), "{expected} is not in {unfolded_transcript}");
    }
}

#[tokio::test]
async fn reports_a_refusal_without_the_address() {
    let server = FakeSmtpServer::start(RecipientPolicy::Reject).await;

    let error = send_code(&server.url).await.unwrap_err();

    assert_eq!(format!("{error:#}"), "SMTP server answered with status 550");
}

#[tokio::test]
async fn times_out_when_the_server_stops_answering() {
    let server = FakeSmtpServer::start(RecipientPolicy::NeverAnswer).await;

    let error = send_code(&server.url).await.unwrap_err();

    assert_eq!(error.to_string(), "SMTP exchange exceeded the timeout of 10s");
}

#[tokio::test]
async fn sends_nothing_when_required_tls_is_not_offered() {
    let server = FakeSmtpServer::start(RecipientPolicy::Accept).await;

    send_code(&format!("{}?tls=required", server.url)).await.unwrap_err();

    assert!(!server.get_transcript().contains("MAIL FROM"));
}

#[tokio::test]
async fn rejects_a_remote_host_without_required_tls() {
    for smtp_url in ["smtp://mail.invalid", "smtp://mail.invalid?tls=opportunistic"] {
        let error = create_mailer(smtp_url).err().unwrap();

        assert!(error.to_string().starts_with("SMTP_URL must use TLS"), "{smtp_url}");
    }
}

#[tokio::test]
async fn accepts_a_remote_host_with_required_tls() {
    for smtp_url in ["smtps://user:password@mail.invalid", "smtp://mail.invalid?tls=required"] {
        assert!(create_mailer(smtp_url).is_ok(), "{smtp_url}");
    }
}
