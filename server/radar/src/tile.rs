use std::f64::consts::PI;

/// The width and height of a tile in pixels.
pub const TILE_SIZE: usize = 256;
pub const MAX_ZOOM: u8 = 24;

/// The address of a Web Mercator tile, with `y` counted from the north.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub struct Tile {
    zoom: u8,
    x: u32,
    y: u32,
}

impl Tile {
    /// Returns `None` unless `zoom <= MAX_ZOOM` and both `x` and `y` are below `2^zoom`.
    pub fn new(zoom: u8, x: u32, y: u32) -> Option<Self> {
        (zoom <= MAX_ZOOM && x.max(y) < 1 << zoom).then_some(Self { zoom, x, y })
    }

    pub(crate) fn pixel_width_deg(self) -> f64 {
        360.0 / self.world_size_px()
    }

    /// Returns the longitude of the centre of pixel `column`.
    pub(crate) fn compute_lng(self, column: usize) -> f64 {
        self.compute_world_fraction(self.x, column) * 360.0 - 180.0
    }

    /// Returns the latitude of the centre of pixel `row`.
    pub(crate) fn compute_lat(self, row: usize) -> f64 {
        (PI * (1.0 - 2.0 * self.compute_world_fraction(self.y, row))).sinh().atan().to_degrees()
    }

    fn compute_world_fraction(self, tile_index: u32, pixel_index: usize) -> f64 {
        (f64::from(tile_index) * TILE_SIZE as f64 + pixel_index as f64 + 0.5) / self.world_size_px()
    }

    fn world_size_px(self) -> f64 {
        f64::from(1 << self.zoom) * TILE_SIZE as f64
    }
}
