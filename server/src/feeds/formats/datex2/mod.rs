//! DATEX II v2 and v3 situation publications, in any envelope.

mod classification;
mod location;
mod situation;
#[cfg(test)]
mod tests;
mod validity;
mod xml;

use chrono::{DateTime, Utc};
use roxmltree::Node;

pub use self::situation::{Situation, SituationRecord};
use self::xml::{NodeExt, parse_xml_document};
use super::decode_text;
use super::road::time::read_bound;
use super::road::{RecordResult, RoadSnapshot};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

pub struct Publication {
    pub published_at: Option<DateTime<Utc>>,
    pub situations: Vec<RecordResult<Situation>>,
}

/// Returns one record per situation.
pub fn parse_datex2(bytes: &[u8], now: DateTime<Utc>) -> FeedResult<RoadSnapshot> {
    let Publication { published_at, situations } = parse_publication(bytes, now)?;
    let is_time_dependent = situations.iter().flatten().any(Situation::is_time_dependent);
    let mut snapshot: RoadSnapshot = situations.into_iter().map(|situation| situation?.merge_records(now)).collect();
    snapshot.published_at = published_at;
    snapshot.is_time_dependent = is_time_dependent;
    Ok(snapshot)
}

pub fn parse_publication(bytes: &[u8], now: DateTime<Utc>) -> FeedResult<Publication> {
    let text = decode_text(bytes)?;
    let document = parse_xml_document(&text)?;
    let payloads: Vec<_> = document.descendants().filter(|node| is_situation_payload(*node)).collect();
    let Some(first_payload) = payloads.first() else {
        let root_name = document.root_element().local_name();
        return Err(FeedError::malformed(format!("document with root <{root_name}> has no SituationPublication")));
    };
    if is_incremental(document.root()) {
        return Err(FeedError::new(
            FeedErrorCode::Incomplete,
            "document is an incremental update; expected a snapshot",
        ));
    }
    let situations = payloads.iter().flat_map(|payload| payload.list_children("situation"));
    let publication_time = first_payload.read_child_text("publicationTime");
    Ok(Publication {
        published_at: read_bound("publicationTime", publication_time, None).unwrap_or_default(),
        situations: situations.map(|situation| Situation::from_element(situation, now)).collect(),
    })
}

fn is_situation_payload(node: Node) -> bool {
    node.read_class() == Some("SituationPublication") || node.find_child("situation").is_some()
}

fn is_incremental(root: Node) -> bool {
    root.read_descendant_text("updateMethod").is_some_and(|method| method != "snapshot")
        || root.read_descendant_text("codedExchangeProtocol").is_some_and(|protocol| protocol.starts_with("delta"))
}
