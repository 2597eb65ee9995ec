use std::process::{Command, Output};

use serde_json::json;
use tempfile::NamedTempFile;

use super::fixtures::{build_work_zone, build_wzdx, compress_gzip};

fn run_check_feed(arguments: &[&str], content: impl AsRef<[u8]>) -> Output {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, content).unwrap();
    let mut command = Command::new(env!("CARGO_BIN_EXE_ambermile-server"));
    command.env_clear().args(["check-feed", "--at", "2027-01-08T12:00:00Z"]).args(arguments).arg(file.path());
    command.output().unwrap()
}

fn check_wzdx(content: impl AsRef<[u8]>) -> String {
    let output = run_check_feed(&["--format", "wzdx"], content);
    assert!(output.status.success(), "{output:?}");
    String::from_utf8(output.stdout).unwrap()
}

#[test]
fn prints_records_and_skip_reasons_without_a_database() {
    let document = json!({ "features": [build_work_zone("a"), {}, {}] });

    let expected = [
        "a\tConstruction\t41.88000,-87.65000\tuntil further notice\ta",
        "in effect at 2027-01-08T12:00:00Z: 1",
        "records: 1",
        "skipped: 2",
        "  2 x properties is missing",
    ];
    assert_eq!(Vec::from_iter(check_wzdx(document.to_string()).lines()), expected);
}

#[test]
fn byte_order_mark_and_crlf_change_nothing() {
    let document = build_wzdx(&["é"]);

    assert_eq!(check_wzdx(format!("\u{feff}{}\r\n", document.replace(',', ",\r\n"))), check_wzdx(document));
}

#[test]
fn utf_16_changes_nothing() {
    let document = build_wzdx(&["é"]);
    let utf_16: Vec<u8> = format!("\u{feff}{document}").encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(check_wzdx(utf_16), check_wzdx(document));
}

#[test]
fn gzip_changes_nothing() {
    let document = build_wzdx(&["a"]);

    assert_eq!(check_wzdx(compress_gzip(&document)), check_wzdx(document));
}

#[test]
fn time_zone_option_applies_to_local_times() {
    let event = json!({
        "id": "a",
        "event_type": "INCIDENT",
        "geography": { "type": "Point", "coordinates": [139.7, 35.7] },
        "schedule": { "intervals": ["2027-01-09T09:00/"] },
    });

    let output =
        run_check_feed(&["--format", "open511", "--time-zone", "Asia/Tokyo"], json!({ "events": [event] }).to_string());

    assert!(String::from_utf8_lossy(&output.stdout).contains("starts 2027-01-09T00:00:00Z"), "{output:?}");
}

#[test]
fn malformed_file_fails_with_its_cause() {
    let output = run_check_feed(&["--format", "wzdx"], "<html></html>");

    assert!(!output.status.success());
    assert!(String::from_utf8_lossy(&output.stderr).contains("expected a JSON object"), "{output:?}");
}
