//! Compact radar rasters and the map tiles that are drawn from them.
//!
//! This is a separate crate so that development builds can optimise it.

mod grid;
mod palette;
mod raster;
mod render;
mod resample;
mod tile;

pub use self::grid::Grid;
pub use self::raster::Raster;
pub use self::render::{Layer, render_tile};
use self::tile::TILE_SIZE;
pub use self::tile::{MAX_ZOOM, Tile};
