//! The National Weather Service's zone boundaries in GeoJSON, with the UGC code in `properties.id`.

use serde::Deserialize;

use super::SkipCounts;
use super::alerts::features::parse_features;
use crate::alerts::ZoneBoundaries;
use crate::coverage::geojson::Boundary;
use crate::feeds::FeedResult;

#[derive(Deserialize)]
struct Feature {
    geometry: Boundary,
    properties: Properties,
}

#[derive(Deserialize)]
struct Properties {
    id: String,
}

pub fn parse_zones(bytes: &[u8]) -> FeedResult<(ZoneBoundaries, SkipCounts)> {
    let (features, skip_counts) = parse_features::<Feature>(bytes)?;
    let zones = features.into_iter().map(|feature| (feature.properties.id, feature.geometry.0)).collect();
    Ok((ZoneBoundaries(zones), skip_counts))
}
