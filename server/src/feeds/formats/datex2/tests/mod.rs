mod content;
mod document;
mod location;
mod validity;

use super::parse_datex2;
use crate::feeds::FeedResult;
use crate::feeds::formats::road::RoadSnapshot;
use crate::incidents::provider::ProviderRecord;

/// A Friday.
const NOW: &str = "2027-01-08T12:00:00Z";

/// A situation record's class and the XML of its parts.
#[derive(Clone, Copy)]
struct Record<'a> {
    class: &'a str,
    validity: &'a str,
    location: &'a str,
    content: &'a str,
}

const ROADWORKS: Record = Record {
    class: "MaintenanceWorks",
    validity: "<validityStatus>active</validityStatus>",
    location: "<pointCoordinates><latitude>52</latitude><longitude>5</longitude></pointCoordinates>",
    content: "",
};

const CLOSURE: Record = Record {
    class: "RoadOrCarriagewayOrLaneManagement",
    content: "<roadOrCarriagewayOrLaneManagementType>roadClosed</roadOrCarriagewayOrLaneManagementType>",
    ..ROADWORKS
};

/// Returns a version 3 publication with one situation.
fn build_document(records: &[Record]) -> String {
    let records = records.iter().map(|Record { class, validity, location, content }| {
        format!(
            r#"<s:situationRecord xsi:type="s:{class}">
                {content}<validity>{validity}</validity><locationReference>{location}</locationReference>
            </s:situationRecord>"#
        )
    });
    format!(
        r#"<payload xmlns:s="urn:s" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:type="s:SituationPublication">
            <s:situation id="1">
                <headerInformation><informationStatus>real</informationStatus></headerInformation>{}
            </s:situation>
        </payload>"#,
        String::from_iter(records)
    )
}

fn parse_document(document: &str) -> FeedResult<RoadSnapshot> {
    parse_datex2(document.as_bytes(), NOW.parse().unwrap())
}

fn parse_situation(records: &[Record]) -> RoadSnapshot {
    parse_document(&build_document(records)).unwrap()
}

#[track_caller]
fn parse_record(record: Record) -> ProviderRecord {
    parse_situation(&[record]).into_only_record()
}
