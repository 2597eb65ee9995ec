use chrono::{DateTime, TimeDelta, Utc};
use geo::indexed::IntervalTreeMultiPolygon;
use geo::orient::Direction;
use geo::{CoordsIter, Intersects, MultiPolygon, Orient, Point};
use rstar::{AABB, Envelope};
use serde_json::value::{RawValue, to_raw_value};

use super::schema::{Alert, AlertSeverity};
use crate::geometry::Coordinate;

pub(super) const MAX_SNAPSHOT_AGE: TimeDelta = TimeDelta::minutes(10);

/// An alert, serialised once, with the shapes in which it applies.
pub struct IndexedAlert {
    envelope: AABB<Point>,
    /// Not merged or simplified, so that no gap opens between two adjacent alerts.
    shapes: Vec<IntervalTreeMultiPolygon<f64>>,
    active_until: DateTime<Utc>,
    severity: AlertSeverity,
    start: DateTime<Utc>,
    json: Box<RawValue>,
}

impl IndexedAlert {
    pub fn new(alert: &Alert, shapes: &[&MultiPolygon], active_until: DateTime<Utc>) -> Self {
        let points: Vec<Point> = shapes.iter().flat_map(|shape| shape.exterior_coords_iter()).map(Point).collect();
        let index_shape = |shape: &&MultiPolygon| IntervalTreeMultiPolygon::new(&shape.orient(Direction::Default));
        Self {
            envelope: AABB::from_points(&points),
            shapes: shapes.iter().map(index_shape).collect(),
            active_until,
            severity: alert.severity,
            start: alert.start,
            json: to_raw_value(alert).expect("an alert has only string keys"),
        }
    }

    fn applies_at(&self, point: Point, now: DateTime<Utc>) -> bool {
        self.envelope.contains_point(&point)
            && now < self.active_until
            && self.shapes.iter().any(|shape| shape.intersects(&point))
    }
}

/// The alerts of every feed at one moment.
pub struct AlertSnapshot {
    alerts: Vec<IndexedAlert>,
    pub(super) updated_at: DateTime<Utc>,
    pub(super) attribution: String,
}

impl AlertSnapshot {
    pub fn new(mut alerts: Vec<IndexedAlert>, updated_at: DateTime<Utc>, attribution: String) -> Self {
        alerts.sort_by_key(|alert| (alert.severity, alert.start));
        Self { alerts, updated_at, attribution }
    }

    /// Returns the JSON of the alerts at `coordinate` that have not ended, most severe first.
    pub(super) fn find_alerts(&self, coordinate: Coordinate, now: DateTime<Utc>) -> Vec<&RawValue> {
        self.alerts.iter().filter(|alert| alert.applies_at(coordinate.into(), now)).map(|alert| &*alert.json).collect()
    }
}
