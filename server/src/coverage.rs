//! The US outline, which limits alerts and road conditions.

use crate::geometry::{BoundingBox, Coordinate};

pub fn is_in_us(_coordinate: Coordinate) -> bool {
    todo!()
}

pub fn intersects_us(_bbox: BoundingBox) -> bool {
    todo!()
}
