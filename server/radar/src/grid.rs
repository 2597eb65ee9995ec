use serde::{Deserialize, Serialize};

/// A regular latitude and longitude grid. Columns run west to east, and rows north to south.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, Deserialize)]
pub struct Grid {
    pub column_count: usize,
    pub row_count: usize,
    /// The outer edge of the first column.
    pub west_lng: f64,
    /// The outer edge of the first row.
    pub north_lat: f64,
    pub cell_width_deg: f64,
    pub cell_height_deg: f64,
}

impl Grid {
    pub fn cell_count(&self) -> usize {
        self.column_count * self.row_count
    }

    /// Exceeds 180 when the grid crosses that longitude.
    pub fn east_lng(&self) -> f64 {
        self.west_lng + self.column_count as f64 * self.cell_width_deg
    }

    pub fn south_lat(&self) -> f64 {
        self.north_lat - self.row_count as f64 * self.cell_height_deg
    }

    /// Returns the distance in cells from the western edge to `lng`, taken the shorter way around the Earth.
    pub(crate) fn locate_lng(&self, lng: f64) -> f64 {
        let center_lng = self.west_lng.midpoint(self.east_lng());
        let center_offset_deg = (lng - center_lng + 180.0).rem_euclid(360.0) - 180.0;
        self.column_count as f64 / 2.0 + center_offset_deg / self.cell_width_deg
    }

    /// Returns the distance in cells from the northern edge to `lat`.
    pub(crate) fn locate_lat(&self, lat: f64) -> f64 {
        (self.north_lat - lat) / self.cell_height_deg
    }
}
