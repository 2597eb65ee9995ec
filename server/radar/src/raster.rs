//! One radar product at one time, at one byte for each cell with precipitation.

use std::iter::successors;

use serde::{Deserialize, Serialize};

use crate::Grid;

/// A reflectivity cell counts steps of `DBZ_PER_UNIT` above `MIN_DBZ`.
pub(crate) const MIN_DBZ: f32 = -5.0;
pub(crate) const DBZ_PER_UNIT: f32 = 0.5;

/// The MRMS `PrecipFlag` of snow. Every other positive flag is a kind of rain.
const SNOW_FLAG: f32 = 3.0;
const SNOW_CELL: i8 = i8::MAX;
const RAIN_CELL: i8 = -i8::MAX;

const CHUNK_LENGTH: usize = 64;

#[derive(Serialize, Deserialize)]
pub struct Raster {
    grid: Grid,
    /// The full resolution first; each further level halves it, down to a single cell.
    levels: Vec<SparseLevel>,
}

impl Raster {
    /// `values_dbz` has one value per cell of `grid`. NaN and the negative "dry" and "no coverage" values become 0.
    pub fn from_reflectivity(grid: Grid, values_dbz: &[f32]) -> Self {
        let cells = values_dbz.iter().map(|dbz| ((dbz - MIN_DBZ) / DBZ_PER_UNIT).max(0.0) as i8).collect();
        // The maximum keeps a small storm visible on a map of the whole country.
        Self::from_cells(grid, cells, |[a, b, c, d]| a.max(b).max(c).max(d))
    }

    /// `flags` has one MRMS `PrecipFlag` per cell of `grid`. Snow becomes positive, rain negative and the rest 0.
    pub fn from_precipitation_flags(grid: Grid, flags: &[f32]) -> Self {
        let cells = flags.iter().map(|&flag| match flag {
            SNOW_FLAG => SNOW_CELL,
            1.0.. => RAIN_CELL,
            _ => 0,
        });
        // The mean is rounded away from zero, so that the type of a small shower reaches every level.
        Self::from_cells(grid, cells.collect(), |cells| {
            let sum: i16 = cells.into_iter().map(i16::from).sum();
            ((sum + 3 * sum.signum()) / 4) as i8
        })
    }

    pub fn grid(&self) -> Grid {
        self.grid
    }

    pub fn size_bytes(&self) -> usize {
        self.levels.iter().map(|level| size_of_val(&*level.chunk_offsets) + size_of_val(&*level.cells)).sum()
    }

    pub(crate) fn levels(&self) -> &[SparseLevel] {
        &self.levels
    }

    fn from_cells(grid: Grid, cells: Vec<i8>, merge_cells: impl Fn([i8; 4]) -> i8) -> Self {
        assert_eq!(cells.len(), grid.cell_count(), "the value count differs from the grid's cell count");
        let full_level = DenseLevel { column_count: grid.column_count, row_count: grid.row_count, cells };
        let levels =
            successors(Some(full_level), |level| (level.cells.len() > 1).then(|| level.halve_resolution(&merge_cells)));
        Self { grid, levels: levels.map(SparseLevel::from).collect() }
    }
}

struct DenseLevel {
    column_count: usize,
    row_count: usize,
    cells: Vec<i8>,
}

impl DenseLevel {
    /// Merges each block of 2 x 2 cells. An odd last row or column is paired with itself.
    fn halve_resolution(&self, merge_cells: impl Fn([i8; 4]) -> i8) -> Self {
        let (column_count, row_count) = (self.column_count.div_ceil(2), self.row_count.div_ceil(2));
        let mut cells = Vec::with_capacity(column_count * row_count);
        for rows in self.cells.chunks(2 * self.column_count) {
            let (upper_pairs, upper_rest) = rows[..self.column_count].as_chunks();
            let (lower_pairs, lower_rest) = rows[rows.len() - self.column_count..].as_chunks();
            cells.extend(upper_pairs.iter().zip(lower_pairs).map(|(&[a, b], &[c, d])| merge_cells([a, b, c, d])));
            cells.extend(upper_rest.iter().zip(lower_rest).map(|(&a, &c)| merge_cells([a, a, c, c])));
        }
        Self { column_count, row_count, cells }
    }
}

/// Row-major cells in chunks of `CHUNK_LENGTH`. Most chunks are all zero, and those share offset 0.
#[derive(Serialize, Deserialize)]
pub(crate) struct SparseLevel {
    pub column_count: usize,
    pub row_count: usize,
    chunk_offsets: Box<[u32]>,
    cells: Box<[i8]>,
}

impl SparseLevel {
    /// Returns 0 outside the level.
    pub fn get_cell(&self, column: isize, row: isize) -> i8 {
        if !(0..self.column_count as isize).contains(&column) || !(0..self.row_count as isize).contains(&row) {
            return 0;
        }
        let index = row as usize * self.column_count + column as usize;
        self.cells[self.chunk_offsets[index / CHUNK_LENGTH] as usize + index % CHUNK_LENGTH]
    }
}

impl From<DenseLevel> for SparseLevel {
    fn from(level: DenseLevel) -> Self {
        let mut cells = vec![0; CHUNK_LENGTH];
        let mut chunk_offsets = vec![0; level.cells.len().div_ceil(CHUNK_LENGTH)];
        for (offset, chunk) in chunk_offsets.iter_mut().zip(level.cells.chunks(CHUNK_LENGTH)) {
            if chunk != [0; CHUNK_LENGTH] {
                *offset = u32::try_from(cells.len()).expect("a level has fewer than 2^32 cells");
                cells.extend_from_slice(chunk);
            }
        }
        let DenseLevel { column_count, row_count, .. } = level;
        Self { column_count, row_count, chunk_offsets: chunk_offsets.into(), cells: cells.into() }
    }
}
