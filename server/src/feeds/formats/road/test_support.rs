use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;

use super::RoadSnapshot;
use crate::geometry::Coordinate;
use crate::incidents::provider::ProviderRecord;

impl RoadSnapshot {
    #[track_caller]
    pub fn into_only_record(mut self) -> ProviderRecord {
        assert_eq!(self.records.len(), 1, "{:?}", self.skip_counts);
        self.records.remove(0)
    }

    pub fn list_skip_reasons(&self) -> Vec<&str> {
        self.skip_counts.iter().map(|(reason, _)| reason).collect()
    }

    /// Asserts what PostgreSQL and the incident index require of every record.
    pub fn assert_storable(&self) {
        for record in &self.records {
            assert!(!record.provider_ref.is_empty());
            assert!(!record.description.iter().chain([&record.provider_ref]).any(|text| text.contains('\0')));
            for vertex in record.line.iter().chain([&record.position]) {
                assert!(Coordinate::from_degrees(vertex.lat, vertex.lng).is_ok());
            }
            let stored_schedule = serde_json::to_value(&record.schedule).unwrap();
            assert_eq!(record.schedule, serde_json::from_value(stored_schedule).unwrap());
        }
    }
}

pub fn is_in_effect(record: &ProviderRecord, time: &str) -> bool {
    record.schedule.is_in_effect(time.parse().unwrap())
}

pub fn create_seeded_config() -> ProptestConfig {
    ProptestConfig { rng_seed: RngSeed::Fixed(1), cases: 2_000, ..ProptestConfig::default() }
}

/// Replaces a few bytes of `document`, mostly with ones that keep it well formed.
pub fn corrupt_document(document: String) -> impl Strategy<Value = Vec<u8>> {
    let byte = prop_oneof![9 => select(b"0123456789-+:./ TZe".as_slice()), 1 => any::<u8>()];
    prop::collection::vec((any::<Index>(), byte), 1..4).prop_map(move |replacements| {
        let mut bytes = document.clone().into_bytes();
        for (index, byte) in replacements {
            *index.get_mut(&mut bytes) = byte;
        }
        bytes
    })
}
