use super::*;

fn build_feed(format: &str, url: &str, extra_toml: &str) -> String {
    format!("[[feed]]\nid = 'a'\nformat = '{format}'\nurl = '{url}'\nattribution = 'Agency'\n{extra_toml}\n")
}

#[track_caller]
fn assert_refused(text: &str, expected: &str) {
    let message = format!("{:#}", parse_feeds(text).err().expect("the configuration was accepted"));
    assert!(message.contains(expected), "{message}");
}

#[test]
fn every_example_in_the_manual_is_valid() {
    let manual = std::fs::read_to_string(concat!(env!("CARGO_MANIFEST_DIR"), "/../docs/feeds.md")).unwrap();
    let examples = manual.split("```toml").skip(1).map(|rest| rest.split_once("```").unwrap().0);

    let formats: Vec<_> = examples.flat_map(|example| parse_feeds(example).unwrap()).map(|feed| feed.format).collect();

    assert!(<FeedFormat as clap::ValueEnum>::value_variants().iter().all(|format| formats.contains(format)));
}

#[test]
fn accepts_a_byte_order_mark_and_crlf() {
    let text = format!("\u{feff}{}", build_feed("wzdx", "file:///feed", "").replace('\n', "\r\n"));

    assert_eq!(parse_feeds(&text).unwrap().len(), 1);
}

#[test]
fn expands_every_placeholder() {
    let template: UrlTemplate = "s3://bucket/{date}/t{run}z.f{step:3}.{step:2}".parse().unwrap();

    let url = template.expand_step("2027-01-08T06:00:00Z".parse().unwrap(), 9);

    assert_eq!(url.as_str(), "s3://bucket/20270108/t06z.f009.09");
}

#[test]
fn refuses_an_unknown_key_with_its_line() {
    assert_refused(&build_feed("wzdx", "file:///feed", "timezone = 'UTC'"), "line 6: unknown field `timezone`");
}

#[test]
fn refuses_a_repeated_id() {
    assert_refused(&build_feed("wzdx", "file:///feed", "").repeat(2), "\"a\" is used more than once");
}

#[test]
fn refuses_an_id_that_is_a_path() {
    assert_refused(&build_feed("wzdx", "file:///feed", "").replace("'a'", "'../a'"), "id must be");
}

#[test]
fn refuses_a_provider_interval_under_two_minutes() {
    assert_refused(&build_feed("datex2", "file:///feed", "interval_s = 119"), "interval_s must be at least 120");
}

#[test]
fn refuses_a_path_without_a_scheme() {
    assert_refused(&build_feed("wzdx", "/srv/feed.json", ""), "must be an absolute file:");
}

#[test]
fn refuses_a_relative_file_url() {
    assert_refused(&build_feed("wzdx", "file://feeds/a.json", ""), "needs an absolute path");
    assert_refused(&build_feed("wzdx", "file:feeds/a.json", ""), "needs an absolute path");
}

#[test]
fn refuses_an_unknown_placeholder() {
    assert_refused(&build_feed("forecast-grib2", "s3://bucket/{run}/{hour}", ""), "unknown placeholder");
}

#[test]
fn refuses_a_forecast_directory_without_a_final_slash() {
    assert_refused(&build_feed("forecast-grib2", "file:///srv/gfs", ""), "directory ending in /");
}

#[test]
fn refuses_radar_over_http() {
    assert_refused(&build_feed("radar-grib2", "https://example.com/radar/", ""), "file: or s3: directory");
}

#[test]
fn syntax_error_does_not_repeat_a_key() {
    let error = parse_feeds("[[feed]]\nurl = 'https://example.com/?key=sentinel").err().unwrap();

    assert!(!format!("{error:#}").contains("sentinel"));
}
