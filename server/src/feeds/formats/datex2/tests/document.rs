use proptest::prelude::*;

use super::*;
use crate::feeds::FeedErrorCode;
use crate::feeds::formats::road::test_support::{corrupt_document, create_seeded_config};

#[track_caller]
fn assert_refused(document: &str, expected: FeedErrorCode) {
    assert_eq!(parse_document(document).unwrap_err().code, expected);
}

fn build_empty_payload(class: &str) -> String {
    format!(r#"<payload xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="{class}"/>"#)
}

#[test]
fn version_2_in_a_soap_envelope_reads_like_version_3() {
    let version_3 = build_document(&[ROADWORKS]);
    let version_2 = version_3.replace("payload", "payloadPublication").replace("locationReference", "groupOfLocations");
    let envelope = format!("<Envelope><Body><d2LogicalModel>{version_2}</d2LogicalModel></Body></Envelope>");

    assert_eq!(parse_document(&envelope).unwrap().into_only_record(), parse_record(ROADWORKS));
}

#[test]
fn publication_without_situations_is_a_valid_empty_snapshot() {
    let snapshot = parse_document(&build_empty_payload("SituationPublication")).unwrap();

    assert!(snapshot.require_readable_record().is_ok());
}

#[test]
fn refuses_another_kind_of_publication() {
    assert_refused(&build_empty_payload("MeasuredDataPublication"), FeedErrorCode::Malformed);
}

#[test]
fn refuses_a_container_without_a_payload() {
    assert_refused("<messageContainer><returnStatus>fail</returnStatus></messageContainer>", FeedErrorCode::Malformed);
}

#[test]
fn refuses_an_incremental_update() {
    let exchange = "<exchange><subscription><updateMethod>allElementUpdate</updateMethod></subscription></exchange>";
    let document = format!("<d2LogicalModel>{exchange}{}</d2LogicalModel>", build_document(&[ROADWORKS]));

    assert_refused(&document, FeedErrorCode::Incomplete);
}

#[test]
fn refuses_entity_declarations() {
    let document = format!("<!DOCTYPE payload [<!ENTITY a 'b'>]>{}", build_document(&[ROADWORKS]));

    assert_refused(&document, FeedErrorCode::Malformed);
}

#[test]
fn refuses_deep_nesting() {
    for depth in [65, 1_000_000] {
        assert_refused(&("<a>".repeat(depth) + &"</a>".repeat(depth)), FeedErrorCode::TooDeeplyNested);
    }
}

#[test]
fn refuses_every_truncation() {
    let document = build_document(&[ROADWORKS]);

    assert!((0..document.len()).all(|length| parse_document(&document[..length]).is_err()));
}

#[test]
fn skips_a_test_situation() {
    let snapshot = parse_document(&build_document(&[ROADWORKS]).replace(">real<", ">test<")).unwrap();

    assert_eq!(snapshot.list_skip_reasons(), ["situation is a test, an exercise or for internal use"]);
}

proptest! {
    #![proptest_config(create_seeded_config())]

    #[test]
    fn corrupt_document_is_refused_or_storable(
        bytes in corrupt_document(build_document(&[Record { validity: &validity::build_nights(), ..CLOSURE }])),
    ) {
        if let Ok(snapshot) = parse_datex2(&bytes, NOW.parse().unwrap()) {
            snapshot.assert_storable();
        }
    }
}
