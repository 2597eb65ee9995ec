use itertools::Itertools;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

use super::*;
use crate::entity::incident::Line;
use crate::incidents::schema::{IncidentSource, IncidentType};

const NOW: DateTime<Utc> = DateTime::UNIX_EPOCH;
const WORLD: BoundingBox = BoundingBox { west: -180.0, south: -90.0, east: 180.0, north: 90.0 };

fn build_row(lat: f64, lng: f64) -> incident::Model {
    incident::Model::new(IncidentSource::Community, IncidentType::Pothole, Coordinate { lat, lng }, NOW)
}

fn build_line_row(start_lng: f64, end_lng: f64) -> incident::Model {
    let line = Line(vec![Coordinate { lat: 0.0, lng: start_lng }, Coordinate { lat: 0.0, lng: end_lng }]);
    incident::Model { line: Some(line), ..build_row(0.0, start_lng) }
}

fn build_index(stored_rows: Vec<incident::Model>) -> IncidentIndex {
    let index = IncidentIndex::default();
    index.apply_changes(IncidentChanges { stored_rows, deleted_ids: Vec::new() }, NOW);
    index
}

fn delete_ids(index: &IncidentIndex, deleted_ids: Vec<Uuid>) {
    index.apply_changes(IncidentChanges { stored_rows: Vec::new(), deleted_ids }, NOW);
}

fn select_summaries(index: &IncidentIndex, bbox: BoundingBox, limit: usize) -> Vec<IncidentSummary> {
    let view = index.read_at(NOW);
    view.select_viewport(bbox, limit).summaries_json.iter().map(|json| serde_json::from_str(json).unwrap()).collect()
}

fn count_visits(index: &IncidentIndex, bbox: &str) -> usize {
    let mut visit_count = 0;
    index.read_at(NOW).visit_incidents(bbox.parse().unwrap(), |_| visit_count += 1);
    visit_count
}

#[test]
fn older_version_does_not_replace_newer() {
    let old_row = build_row(0.0, 0.0);
    let new_row = incident::Model { version: 2, confirm_count: 1, ..old_row.clone() };

    let index = build_index(vec![new_row, old_row]);

    assert_eq!(select_summaries(&index, WORLD, 10)[0].confirm_count, 1);
}

#[test]
fn older_version_does_not_restore_dismissed_report() {
    let old_row = build_row(0.0, 0.0);
    let new_row = incident::Model { version: 2, status: IncidentStatus::Dismissed, ..old_row.clone() };

    let index = build_index(vec![new_row, old_row]);

    assert_eq!(select_summaries(&index, WORLD, 10), []);
}

#[test]
fn late_row_does_not_restore_deleted_id() {
    let row = build_row(0.0, 0.0);
    let index = IncidentIndex::default();
    delete_ids(&index, vec![row.id]);

    index.apply_changes(IncidentChanges::from_row(row), NOW);

    assert_eq!(select_summaries(&index, WORLD, 10), []);
}

#[test]
fn accident_has_priority_over_other_reports() {
    let accident = incident::Model { incident_type: IncidentType::Accident, ..build_row(0.0, 0.0) };
    let index = build_index(vec![build_row(0.0, -1.0), accident, build_row(0.0, 1.0)]);

    assert_eq!(select_summaries(&index, WORLD, 1)[0].incident_type, IncidentType::Accident);
}

#[test]
fn capped_selection_covers_every_city() {
    let city_longitudes = [-120.0, -80.0, 10.0, 140.0];
    let positions = (0..300).cartesian_product(city_longitudes);
    let index = build_index(positions.map(|(index, lng)| build_row(f64::from(index) / 1000.0, lng)).collect());

    let summaries = select_summaries(&index, WORLD, 20);

    let longitudes = summaries.iter().map(|summary| summary.lng).sorted_by(f64::total_cmp).dedup().collect_vec();
    assert_eq!(longitudes, city_longitudes);
}

#[test]
fn visits_line_whose_marker_is_outside_the_box() {
    assert_eq!(count_visits(&build_index(vec![build_line_row(0.0, 3.0)]), "1,-1,2,1"), 1);
}

#[test]
fn visits_incident_once_when_marker_and_line_match() {
    assert_eq!(count_visits(&build_index(vec![build_line_row(0.0, 3.0)]), "-1,-1,2,1"), 1);
}

#[test]
fn visits_line_across_antimeridian_once() {
    assert_eq!(count_visits(&build_index(vec![build_line_row(179.0, -179.0)]), "179.5,-1,-179.5,1"), 1);
}

#[test]
fn removed_line_is_not_visited() {
    let row = build_line_row(0.0, 3.0);
    let index = build_index(vec![row.clone()]);

    delete_ids(&index, vec![row.id]);

    assert_eq!(count_visits(&index, "1,-1,2,1"), 0);
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 12, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn selection_agrees_with_linear_scan(
        positions in prop::collection::vec((-90..=90i32, -180..=180i32), 0..1500),
        (west, south, east, north) in (-180..=180i32, -90..=0i32, -180..=180i32, 0..=90i32),
        limit in 1..600usize,
    ) {
        let bbox = BoundingBox { west: west.into(), south: south.into(), east: east.into(), north: north.into() };
        let rows = positions.into_iter().map(|(lat, lng)| build_row(lat.into(), lng.into())).collect_vec();
        let index = build_index(rows.clone());
        let (deleted_rows, kept_rows) = rows.split_at(rows.len() / 3);
        delete_ids(&index, deleted_rows.iter().map(|row| row.id).collect());

        let selected_ids = select_summaries(&index, bbox, limit).iter().map(|summary| summary.id).collect_vec();

        let expected_ids = kept_rows.iter().filter(|row| bbox.contains(row.position())).map(|row| row.id).collect_vec();
        prop_assert_eq!(index.read_at(NOW).select_viewport(bbox, limit).total_count, expected_ids.len());
        prop_assert_eq!(selected_ids.iter().unique().count(), expected_ids.len().min(limit));
        prop_assert!(selected_ids.iter().all(|id| expected_ids.contains(id)));
    }
}
