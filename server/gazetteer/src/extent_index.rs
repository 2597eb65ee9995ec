//! Finds the town at a position. GeoNames has only centres, so a town is a circle whose area follows its population.

use std::sync::LazyLock;

use rstar::{AABB, PointDistance, RTree, RTreeObject};

use crate::dataset::{TOWNS, Town};
use crate::position::{Position, Vector};

/// The density of a sprawling city such as Houston, so that most towns fit inside their circle.
const POPULATION_PER_KM2: f32 = 1400.0;
const MAX_DISTANCE_KM: f32 = 50.0;

pub static EXTENTS: LazyLock<RTree<Extent>> =
    LazyLock::new(|| RTree::bulk_load(TOWNS.iter().filter(|town| !town.is_district).map(Extent::new).collect()));

/// Returns the eligible town that `position` lies in, else the nearest within 50 km. It is never a city district.
pub fn find_nearest_town(position: Position, is_eligible: impl Fn(&Town) -> bool) -> Option<&'static Town> {
    // Dividing by the radius itself would let a city absorb its suburbs; not dividing would do the reverse.
    let weigh_distance = |extent: &Extent| extent.center.measure_chord_km(position) / extent.radius_km.powf(2.0 / 3.0);
    let containing_extent = EXTENTS
        .locate_all_at_point(position.0)
        .filter(|extent| is_eligible(extent.town))
        .min_by(|first, second| weigh_distance(first).total_cmp(&weigh_distance(second)));
    if let Some(extent) = containing_extent {
        return Some(extent.town);
    }
    EXTENTS
        .nearest_neighbor_iter_with_distance_2(position.0)
        .take_while(|(_, distance_km2)| *distance_km2 <= MAX_DISTANCE_KM.powi(2))
        .map(|(extent, _)| extent.town)
        .find(|town| is_eligible(town))
}

pub struct Extent {
    town: &'static Town,
    center: Position,
    radius_km: f32,
}

impl Extent {
    fn new(town: &'static Town) -> Self {
        let radius_km = (town.population / POPULATION_PER_KM2 / std::f32::consts::PI).sqrt();
        Self { town, center: town.position, radius_km }
    }
}

impl RTreeObject for Extent {
    type Envelope = AABB<Vector>;

    fn envelope(&self) -> Self::Envelope {
        let (x, y, z) = self.center.0;
        let offset_center = |offset_km: f32| (x + offset_km, y + offset_km, z + offset_km);
        AABB::from_corners(offset_center(-self.radius_km), offset_center(self.radius_km))
    }
}

impl PointDistance for Extent {
    /// Returns the squared distance to the edge of the circle, or 0 inside it.
    fn distance_2(&self, point: &Vector) -> f32 {
        (self.center.measure_chord_km(Position(*point)) - self.radius_km).max(0.0).powi(2)
    }
}
