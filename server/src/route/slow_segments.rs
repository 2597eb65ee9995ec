//! Derives the slowest parts of the guide line from the incidents beside it.

use std::ops::RangeInclusive;

use itertools::{Itertools, chain};

use super::schema::{Congestion, SlowSegment};
use crate::incidents::schema::IncidentType;

/// How far an incident's effect reaches on each side.
const CONGESTION_MARGIN_M: f64 = 1_000.0;

/// An incident's type and the part of the guide line that it is beside.
pub type IncidentExtent = (IncidentType, RangeInclusive<f64>);

fn classify_congestion(incident_type: IncidentType) -> Option<Congestion> {
    use IncidentType::*;
    match incident_type {
        Closure | Accident | HeavyTraffic => Some(Congestion::Jammed),
        Construction | StalledVehicle | Debris | Ponding | Event => Some(Congestion::Slow),
        Pothole | Other => None,
    }
}

/// The intervals that the incidents of one congestion level affect, as sorted starts and sorted ends.
struct Intervals {
    congestion: Congestion,
    starts_m: Vec<i32>,
    ends_m: Vec<i32>,
}

impl Intervals {
    fn new(congestion: Congestion, extents: &[IncidentExtent], line_length_m: f64) -> Self {
        let (mut starts_m, mut ends_m): (Vec<i32>, Vec<i32>) = extents
            .iter()
            .filter(|(incident_type, _)| classify_congestion(*incident_type) == Some(congestion))
            .map(|(_, extent_m)| {
                let start_m = (extent_m.start() - CONGESTION_MARGIN_M).max(0.0);
                let end_m = (extent_m.end() + CONGESTION_MARGIN_M).min(line_length_m);
                (start_m.round() as i32, end_m.round() as i32)
            })
            .unzip();
        starts_m.sort_unstable();
        ends_m.sort_unstable();
        Self { congestion, starts_m, ends_m }
    }

    fn count_overlapping(&self, start_m: i32, end_m: i32) -> usize {
        let started_count = self.starts_m.partition_point(|&interval_start_m| interval_start_m < end_m);
        let ended_count = self.ends_m.partition_point(|&interval_end_m| interval_end_m <= start_m);
        started_count - ended_count
    }
}

/// Merges overlapping effects into segments. Where jammed and slow overlap, jammed wins.
pub fn build_slow_segments(extents: &[IncidentExtent], line_length_m: f64) -> Vec<SlowSegment> {
    let jammed = Intervals::new(Congestion::Jammed, extents, line_length_m);
    let slow = Intervals::new(Congestion::Slow, extents, line_length_m);
    let boundaries_m = chain!(&jammed.starts_m, &jammed.ends_m, &slow.starts_m, &slow.ends_m).copied().sorted().dedup();

    let mut segments: Vec<SlowSegment> = Vec::new();
    for (start_m, end_m) in boundaries_m.tuple_windows() {
        let Some(level) = [&jammed, &slow].into_iter().find(|level| level.count_overlapping(start_m, end_m) > 0) else {
            continue;
        };
        let continued_segment = segments.pop_if(|last| last.end_m == start_m && last.congestion == level.congestion);
        let start_m = continued_segment.map_or(start_m, |segment| segment.start_m);
        let incident_count = level.count_overlapping(start_m, end_m) as i32;
        segments.push(SlowSegment { start_m, end_m, congestion: level.congestion, incident_count });
    }
    segments
}

#[cfg(test)]
mod tests {
    use Congestion::{Jammed, Slow};
    use IncidentType::*;

    use super::*;

    fn build_segments(extents: &[IncidentExtent]) -> Vec<(i32, i32, Congestion, i32)> {
        let segments = build_slow_segments(extents, 20_000.0);
        segments
            .iter()
            .map(|segment| (segment.start_m, segment.end_m, segment.congestion, segment.incident_count))
            .collect()
    }

    #[test]
    fn closure_accident_and_heavy_traffic_jam_1_km_each_side() {
        for incident_type in [Closure, Accident, HeavyTraffic] {
            assert_eq!(build_segments(&[(incident_type, 5000.0..=5000.0)]), [(4000, 6000, Jammed, 1)]);
        }
    }

    #[test]
    fn lesser_obstructions_slow_1_km_each_side() {
        for incident_type in [Construction, StalledVehicle, Debris, Ponding, Event] {
            assert_eq!(build_segments(&[(incident_type, 5000.0..=5000.0)]), [(4000, 6000, Slow, 1)]);
        }
    }

    #[test]
    fn pothole_and_other_leave_line_neutral() {
        assert_eq!(build_segments(&[(Pothole, 5000.0..=5000.0), (Other, 9000.0..=9000.0)]), []);
    }

    #[test]
    fn merges_overlapping_segments() {
        let extents = [(Accident, 5000.0..=5000.0), (HeavyTraffic, 6500.0..=6500.0)];

        assert_eq!(build_segments(&extents), [(4000, 7500, Jammed, 2)]);
    }

    #[test]
    fn jam_splits_surrounding_work_zone() {
        let extents = [(Construction, 2000.0..=12_000.0), (Accident, 7000.0..=7000.0)];

        assert_eq!(build_segments(&extents), [(1000, 6000, Slow, 1), (6000, 8000, Jammed, 1), (8000, 13_000, Slow, 1)]);
    }

    #[test]
    fn clamps_segments_to_line() {
        let extents = [(Accident, 200.0..=200.0), (Debris, 19_900.0..=19_900.0)];

        assert_eq!(build_segments(&extents), [(0, 1200, Jammed, 1), (18_900, 20_000, Slow, 1)]);
    }
}
