use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::value::RawValue;

use crate::feeds::formats::{SkipCounts, decode_text, parse_json_document};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

#[derive(Deserialize)]
struct Document<'a> {
    r#type: String,
    #[serde(borrow)]
    features: Option<Vec<&'a RawValue>>,
}

/// Parses a GeoJSON FeatureCollection or a single Feature. An unreadable feature is skipped, unless all are.
pub fn parse_features<T: DeserializeOwned>(bytes: &[u8]) -> FeedResult<(Vec<T>, SkipCounts)> {
    let text = decode_text(bytes)?;
    let document: Document = parse_json_document(&text)?;
    let feature_texts = match (document.r#type.as_str(), document.features) {
        ("FeatureCollection", Some(features)) => features.into_iter().map(RawValue::get).collect(),
        ("Feature", _) => vec![&*text],
        _ => return Err(FeedError::malformed("expected a GeoJSON Feature, or a FeatureCollection with features")),
    };

    let mut features = Vec::new();
    let mut skip_counts = SkipCounts::default();
    let mut first_error = None;
    for feature_text in feature_texts {
        match serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_str(feature_text)) {
            Ok(feature) => features.push(feature),
            Err(error) => {
                skip_counts.add_record(format!("invalid {}", error.path()));
                first_error.get_or_insert(error);
            }
        }
    }
    match first_error {
        Some(error) if features.is_empty() => {
            Err(FeedError::new(FeedErrorCode::NoReadableRecords, format!("no feature is readable: {error}")))
        }
        _ => Ok((features, skip_counts)),
    }
}
