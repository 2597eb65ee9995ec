//! Writes GRIB2 messages. A file is their concatenation.

use chrono::{DateTime, Datelike, TimeDelta, Timelike, Utc};
use grib_reader::{
    AnalysisOrForecastTemplate, FixedSurface, GridDefinition, Identification, LambertConformalGrid, LatLonGrid,
    ProductDefinition, ProductDefinitionTemplate, ProjectedGridCore, ReferenceTime, StatisticalInterval,
    StatisticalProcessTemplate, StatisticalTimeRange,
};
use grib_writer::{Grib2FieldBuilder, GribWriter, PackingStrategy};

const HOUR_UNIT: u8 = 1;

/// In hours after the reference time.
#[derive(Debug, Clone, Copy, PartialEq)]
pub enum GribPeriod {
    Instant(u32),
    Average(u32, u32),
    Accumulation(u32, u32),
}

#[derive(Clone)]
pub struct GribMessage {
    pub reference_time: DateTime<Utc>,
    /// Discipline, category and number.
    pub parameter: [u8; 3],
    /// Type and value.
    pub surface: (u8, i32),
    pub period: GribPeriod,
    pub grid: GridDefinition,
    pub packing: PackingStrategy,
    /// Row by row. NaN masks a point.
    pub values: Vec<f64>,
}

/// Creates a grid whose first point is its north-west corner, at `north` and `west` degrees.
pub fn create_lat_lon_grid(
    north: f64,
    west: f64,
    spacing_deg: f64,
    column_count: u32,
    row_count: u32,
) -> GridDefinition {
    GridDefinition::LatLon(LatLonGrid {
        ni: column_count,
        nj: row_count,
        lat_first: convert_to_microdegrees(north),
        lon_first: convert_to_microdegrees(west.rem_euclid(360.0)),
        lat_last: convert_to_microdegrees(north - spacing_deg * f64::from(row_count - 1)),
        lon_last: convert_to_microdegrees((west + spacing_deg * f64::from(column_count - 1)).rem_euclid(360.0)),
        di: convert_to_microdegrees(spacing_deg) as u32,
        dj: convert_to_microdegrees(spacing_deg) as u32,
        scanning_mode: 0,
    })
}

/// Creates a 3 km grid in HRRR's projection, whose first point is its south-west corner.
pub fn create_lambert_grid(first_lat: f64, first_lng: f64, column_count: u32, row_count: u32) -> GridDefinition {
    GridDefinition::LambertConformal(LambertConformalGrid {
        core: ProjectedGridCore {
            number_of_points: column_count * row_count,
            shape_of_earth: 6,
            scale_factor_radius: 0,
            scaled_value_radius: 0,
            scale_factor_major_axis: 0,
            scaled_value_major_axis: 0,
            scale_factor_minor_axis: 0,
            scaled_value_minor_axis: 0,
            nx: column_count,
            ny: row_count,
            lat_first: convert_to_microdegrees(first_lat),
            lon_first: convert_to_microdegrees(first_lng.rem_euclid(360.0)),
            resolution_and_component_flags: 0x08,
            dx: 3_000_000,
            dy: 3_000_000,
            scanning_mode: 64,
        },
        lat_d: 38_500_000,
        lon_v: 262_500_000,
        projection_center_flag: 0,
        latin1: 38_500_000,
        latin2: 38_500_000,
        lat_southern_pole: 0,
        lon_southern_pole: 0,
    })
}

fn convert_to_microdegrees(degrees: f64) -> i32 {
    (degrees * 1e6).round() as i32
}

impl GribMessage {
    pub fn encode(&self) -> Vec<u8> {
        let [discipline, parameter_category, parameter_number] = self.parameter;
        let field = Grib2FieldBuilder::new()
            .discipline(discipline)
            .identification(self.create_identification())
            .grid(self.grid.clone())
            .product(ProductDefinition { parameter_category, parameter_number, template: self.create_template() })
            .packing(self.packing)
            .values(&self.values)
            .build()
            .unwrap();
        let mut bytes = Vec::new();
        GribWriter::new(&mut bytes).write_grib2_message([field]).unwrap();
        bytes
    }

    fn create_identification(&self) -> Identification {
        let time = convert_time(self.reference_time);
        Identification {
            center_id: 7,
            subcenter_id: 0,
            master_table_version: 2,
            local_table_version: 1,
            significance_of_reference_time: 1,
            reference_year: time.year,
            reference_month: time.month,
            reference_day: time.day,
            reference_hour: time.hour,
            reference_minute: time.minute,
            reference_second: time.second,
            production_status: 0,
            processed_data_type: 1,
        }
    }

    fn create_template(&self) -> ProductDefinitionTemplate {
        let create_base = |start_hour: u32| AnalysisOrForecastTemplate {
            type_of_generating_process: 2,
            background_generating_process_identifier: 0,
            generating_process_identifier: 96,
            hours_after_data_cutoff: Some(0),
            minutes_after_data_cutoff: Some(0),
            forecast_time_unit: HOUR_UNIT,
            forecast_time: start_hour as i32,
            first_surface: Some(FixedSurface::with_value(self.surface.0, 0, self.surface.1)),
            second_surface: None,
        };
        let (type_of_statistical_processing, start_hour, end_hour) = match self.period {
            GribPeriod::Instant(hour) => return ProductDefinitionTemplate::AnalysisOrForecast(create_base(hour)),
            GribPeriod::Average(start_hour, end_hour) => (0, start_hour, end_hour),
            GribPeriod::Accumulation(start_hour, end_hour) => (1, start_hour, end_hour),
        };
        let interval = StatisticalInterval {
            end_of_overall_time_interval: convert_time(self.reference_time + TimeDelta::hours(end_hour.into())),
            number_of_missing_in_statistical_process: 0,
            time_ranges: vec![StatisticalTimeRange {
                type_of_statistical_processing,
                type_of_time_increment: 2,
                time_range_unit: HOUR_UNIT,
                time_range_length: end_hour - start_hour,
                time_increment_unit: 255,
                time_increment: 0,
            }],
        };
        ProductDefinitionTemplate::StatisticalProcess(StatisticalProcessTemplate {
            base: create_base(start_hour),
            interval,
        })
    }
}

fn convert_time(time: DateTime<Utc>) -> ReferenceTime {
    let [month, day, hour, minute, second] =
        [time.month(), time.day(), time.hour(), time.minute(), time.second()].map(|part| part as u8);
    ReferenceTime { year: time.year() as u16, month, day, hour, minute, second }
}
