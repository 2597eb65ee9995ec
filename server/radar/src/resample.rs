//! Bicubic interpolation of a raster at the pixels of a tile.

use std::array;
use std::ops::Range;

use crate::{Raster, TILE_SIZE, Tile};

/// One more than the pixels, so that the last pixel of a row or column also has a gradient.
pub const SAMPLE_COUNT: usize = TILE_SIZE + 1;
const KERNEL_WIDTH: usize = 4;

pub type SampleRow = [f32; SAMPLE_COUNT];

#[derive(Clone, Copy)]
pub enum Filter {
    /// Rounds the corners of cells, and still keeps most of an isolated cell's value.
    Mitchell,
    /// Smoother. It has no negative weights, so a sample never has a sign that none of its cells has.
    BSpline,
}

impl Filter {
    /// Returns the weight of a cell whose centre is `distance` cells, at most 2, from the sample.
    fn compute_weight(self, distance: f32) -> f32 {
        match (self, distance < 1.0) {
            (Self::Mitchell, true) => ((21.0 * distance - 36.0) * distance.powi(2) + 16.0) / 18.0,
            (Self::Mitchell, false) => (8.0 - 7.0 * distance) * (2.0 - distance).powi(2) / 18.0,
            (Self::BSpline, true) => ((3.0 * distance - 6.0) * distance.powi(2) + 4.0) / 6.0,
            (Self::BSpline, false) => (2.0 - distance).powi(3) / 6.0,
        }
    }
}

/// Returns the index of the finest level of `raster` whose cells are at least as wide as a pixel of `tile`.
pub fn select_level(raster: &Raster, tile: Tile) -> usize {
    (tile.pixel_width_deg() / raster.grid().cell_width_deg).log2().ceil().max(0.0) as usize
}

/// The cells of one level that lie under a tile.
pub struct Window {
    columns: Axis,
    rows: Axis,
    cells: Vec<i8>,
}

impl Window {
    pub fn new(raster: &Raster, level_index: usize, filter: Filter, tile: Tile) -> Self {
        let level_index = level_index.min(raster.levels().len() - 1);
        let (grid, level) = (raster.grid(), &raster.levels()[level_index]);
        let scale = f64::from(1 << level_index);
        let columns = Axis::new(level.column_count, filter, |column| grid.locate_lng(tile.compute_lng(column)) / scale);
        let rows = Axis::new(level.row_count, filter, |row| grid.locate_lat(tile.compute_lat(row)) / scale);

        let mut cells = Vec::with_capacity(rows.cell_range.len() * columns.cell_range.len());
        for row in rows.cell_range.clone() {
            cells.extend(columns.cell_range.clone().map(|column| level.get_cell(column, row)));
        }
        Self { columns, rows, cells }
    }

    pub fn has_positive_cell(&self) -> bool {
        self.cells.iter().any(|&cell| cell > 0)
    }

    /// Returns `SAMPLE_COUNT` rows.
    pub fn compute_samples(&self) -> Vec<SampleRow> {
        let cells: Vec<f32> = self.cells.iter().copied().map(f32::from).collect();
        let stretch_row = |cells| array::from_fn(|column| self.columns.kernels[column].blend_cells(cells));
        let stretched_rows: Vec<SampleRow> = cells.chunks(self.columns.cell_range.len()).map(stretch_row).collect();
        self.rows.kernels.iter().map(|kernel| kernel.blend_rows(&stretched_rows)).collect()
    }
}

/// How the samples along one side of a tile read the cells along the same side of a level.
struct Axis {
    /// Can reach a few cells beyond the level.
    cell_range: Range<isize>,
    kernels: [Kernel; SAMPLE_COUNT],
}

impl Axis {
    /// `locate_sample` returns a sample's distance in cells from the level's first edge.
    fn new(cell_count: usize, filter: Filter, locate_sample: impl Fn(usize) -> f64) -> Self {
        // Cell centres are at whole positions. Beyond the margin a kernel reads only zeros.
        let margin = KERNEL_WIDTH as f64;
        let positions: [f64; SAMPLE_COUNT] =
            array::from_fn(|sample| (locate_sample(sample) - 0.5).clamp(-margin, cell_count as f64 + margin));
        let first_cell = positions.into_iter().fold(f64::MAX, f64::min).floor() as isize - 1;
        let last_cell = positions.into_iter().fold(f64::MIN, f64::max).floor() as isize + 2;
        let kernels = positions.map(|position| {
            let start_cell = position.floor() - 1.0;
            let start_distance = (position - start_cell) as f32;
            Kernel {
                start_index: (start_cell as isize - first_cell) as usize,
                weights: array::from_fn(|index| filter.compute_weight((start_distance - index as f32).abs())),
            }
        });
        Self { cell_range: first_cell..last_cell + 1, kernels }
    }
}

/// The weights of the cells around one sample.
struct Kernel {
    /// Counted from the start of the axis's `cell_range`.
    start_index: usize,
    weights: [f32; KERNEL_WIDTH],
}

impl Kernel {
    fn blend_cells(&self, cells: &[f32]) -> f32 {
        let cells = &cells[self.start_index..][..KERNEL_WIDTH];
        cells.iter().zip(&self.weights).map(|(cell, weight)| cell * weight).sum()
    }

    fn blend_rows(&self, rows: &[SampleRow]) -> SampleRow {
        let mut sums = [0.0; SAMPLE_COUNT];
        for (row, weight) in rows[self.start_index..].iter().zip(self.weights) {
            for (sum, sample) in sums.iter_mut().zip(row) {
                *sum += sample * weight;
            }
        }
        sums
    }
}
