//! MRMS radar files: one GRIB2 message each, with the observation time in the file name.

use chrono::{DateTime, NaiveDateTime, Utc};
use grib_reader::{GribFile, GridDefinition, Message};

use super::grib::{convert_microdegrees, convert_time};
use crate::feeds::{FeedError, FeedErrorCode, FeedResult};
use crate::geometry::wrap_longitude;
use crate::radar::{Grid, Product, Scan};

const MRMS_DISCIPLINE: u8 = 209;
/// Columns run west to east, and rows north to south.
const MRMS_SCANNING_MODE: u8 = 0;

#[derive(Debug, PartialEq)]
pub struct RadarFileName<'a> {
    /// The text before the time, which the files of one product share.
    pub series: &'a str,
    pub time: DateTime<Utc>,
}

pub struct RadarFile {
    pub product: Product,
    pub observed_at: DateTime<Utc>,
    pub grid: Grid,
    /// Row by row, with the negative values that stand for "dry" and "no coverage".
    pub values: Vec<f32>,
}

impl RadarFile {
    pub fn to_scan(&self) -> Scan {
        Scan::new(self.product, self.observed_at, self.grid, &self.values)
    }
}

/// Parses `SERIES_YYYYMMDD-HHMMSS.grib2`, with an optional `.gz`.
pub fn parse_file_name(name: &str) -> Option<RadarFileName<'_>> {
    let (series, time) = name.trim_end_matches(".gz").strip_suffix(".grib2")?.rsplit_once('_')?;
    Some(RadarFileName { series, time: NaiveDateTime::parse_from_str(time, "%Y%m%d-%H%M%S").ok()?.and_utc() })
}

/// A valid file of any other product fails with `NoReadableRecords`.
pub fn parse_radar_file(bytes: Vec<u8>) -> FeedResult<RadarFile> {
    let file = GribFile::from_bytes(bytes)?;
    let message = file.message(0)?;
    Ok(RadarFile {
        product: identify_product(&message)?,
        observed_at: convert_time(message.reference_time())?,
        grid: convert_grid(message.grid_definition())?,
        values: message.read_flat_data_as_f32()?,
    })
}

fn identify_product(message: &Message) -> FeedResult<Product> {
    let parameter = message.parameter();
    match [parameter.discipline, parameter.category, Some(parameter.number)].map(Option::unwrap_or_default) {
        // SeamlessHSR, MergedReflectivityQCComposite and ReflectivityAtLowestAltitude
        [MRMS_DISCIPLINE, 8, 8] | [MRMS_DISCIPLINE, 10, 0] | [MRMS_DISCIPLINE, 3, 57] => Ok(Product::Reflectivity),
        // PrecipFlag
        [MRMS_DISCIPLINE, 6, 0] => Ok(Product::PrecipitationType),
        [discipline, category, number] => Err(FeedError::new(
            FeedErrorCode::NoReadableRecords,
            format!("GRIB parameter {discipline}/{category}/{number} is neither MRMS reflectivity nor PrecipFlag"),
        )),
    }
}

fn convert_grid(definition: &GridDefinition) -> FeedResult<Grid> {
    let GridDefinition::LatLon(grid) = definition else {
        return Err(FeedError::malformed("radar grid is not a latitude and longitude grid"));
    };
    if grid.scanning_mode != MRMS_SCANNING_MODE {
        let message = format!("radar grid has scanning mode {}; expected {MRMS_SCANNING_MODE}", grid.scanning_mode);
        return Err(FeedError::malformed(message));
    }
    if [grid.ni, grid.nj, grid.di, grid.dj].contains(&0) {
        return Err(FeedError::malformed("radar grid has a cell count or cell size of 0"));
    }
    let (cell_width_deg, cell_height_deg) = (convert_microdegrees(grid.di), convert_microdegrees(grid.dj));
    Ok(Grid {
        column_count: grid.ni as usize,
        row_count: grid.nj as usize,
        west_lng: round_edge(wrap_longitude(convert_microdegrees(grid.lon_first) - cell_width_deg / 2.0)),
        north_lat: round_edge(convert_microdegrees(grid.lat_first) + cell_height_deg / 2.0),
        cell_width_deg,
        cell_height_deg,
    })
}

/// MRMS coordinates carry a few microdegrees of rounding error, and the grids of one domain must compare equal.
fn round_edge(degrees: f64) -> f64 {
    (degrees * 1e4).round() / 1e4
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_the_series_and_time_from_a_file_name() {
        let expected = RadarFileName { series: "MRMS_PrecipFlag_00.00", time: "2027-01-08T23:58:37Z".parse().unwrap() };

        assert_eq!(parse_file_name("MRMS_PrecipFlag_00.00_20270108-235837.grib2.gz"), Some(expected));
    }

    #[test]
    fn accepts_the_name_of_an_uncompressed_file() {
        assert!(parse_file_name("MRMS_PrecipFlag_00.00_20270108-235800.grib2").is_some());
    }

    #[test]
    fn ignores_other_file_names() {
        for name in ["MRMS_PrecipFlag.latest.grib2.gz", "MRMS_PrecipFlag_20270108-235800.grib2.gz.part", "index.html"] {
            assert_eq!(parse_file_name(name), None);
        }
    }
}
