//! Writes forecast files with the fields, intervals and index lines of the published ones, on a grid around Chicago.

use chrono::{DateTime, Utc};
use grib_reader::GridDefinition;
use grib_writer::{IeeePrecision, PackingStrategy};

use crate::support::grib::GribPeriod::{self, Accumulation, Average, Instant};
use crate::support::grib::{GribMessage, create_lambert_grid, create_lat_lon_grid};

/// A model run that is uniform over its grid, with wind of 5 m/s along the grid's x axis.
#[derive(Clone)]
pub struct FakeModel {
    pub run_at: DateTime<Utc>,
    pub grid: GridDefinition,
    pub temp_c: f64,
    /// The precipitation in the hour that ends at the given step.
    pub get_hourly_mm: fn(u32) -> f64,
    /// The hours after which the shorter of the two accumulations restarts.
    pub accumulation_reset_h: u32,
    pub has_run_total: bool,
    pub snow_parameter_number: u8,
    pub instant_snow_flag: f64,
    pub average_snow_flag: f64,
    /// The index name of a field to leave out.
    pub omitted_field: Option<&'static str>,
}

pub struct StepFile {
    pub bytes: Vec<u8>,
    pub index: String,
}

impl FakeModel {
    /// `run_hour` is on the test clock's date.
    pub fn new_gfs(run_hour: u32) -> Self {
        Self {
            run_at: format!("2027-01-08T{run_hour:02}:00:00Z").parse().unwrap(),
            grid: create_lat_lon_grid(45.0, -91.0, 0.25, 25, 25),
            temp_c: 15.0,
            get_hourly_mm: |_| 0.0,
            accumulation_reset_h: 6,
            has_run_total: true,
            snow_parameter_number: 195,
            instant_snow_flag: 0.0,
            average_snow_flag: 0.0,
            omitted_field: None,
        }
    }

    pub fn new_hrrr(run_hour: u32) -> Self {
        Self {
            grid: create_lambert_grid(41.5, -88.2, 30, 30),
            accumulation_reset_h: 1,
            snow_parameter_number: 36,
            ..Self::new_gfs(run_hour)
        }
    }

    pub fn create_step_file(&self, hour: u32) -> StepFile {
        let mut file = StepFile { bytes: Vec::new(), index: String::new() };
        let mut add_field = |name, parameter, surface, period, value| {
            self.append_message(&mut file, name, parameter, surface, period, value);
        };
        let snow_parameter = [0, 1, self.snow_parameter_number];
        add_field("VIS", [0, 19, 0], (1, 0), Instant(hour), 20_000.0);
        add_field("TMP", [0, 0, 0], (1, 0), Instant(hour), 200.0);
        add_field("TMP", [0, 0, 0], (103, 2), Instant(hour), self.temp_c + 273.15);
        add_field("RH", [0, 1, 1], (103, 2), Instant(hour), 60.0);
        add_field("UGRD", [0, 2, 2], (103, 10), Instant(hour), 5.0);
        add_field("VGRD", [0, 2, 3], (103, 10), Instant(hour), 0.0);
        add_field("CSNOW", snow_parameter, (1, 0), Instant(hour), self.instant_snow_flag);
        if hour > 0 {
            let reset_hour = (hour - 1) / self.accumulation_reset_h * self.accumulation_reset_h;
            add_field("CSNOW", snow_parameter, (1, 0), Average(reset_hour, hour), self.average_snow_flag);
            for start_hour in [reset_hour].into_iter().chain(self.has_run_total.then_some(0)) {
                let total_mm = (start_hour + 1..=hour).map(self.get_hourly_mm).sum();
                add_field("APCP", [0, 1, 8], (1, 0), Accumulation(start_hour, hour), total_mm);
            }
        }
        add_field("UGRD", [0, 2, 2], (103, 80), Instant(hour), 40.0);
        file
    }

    fn append_message(
        &self,
        file: &mut StepFile,
        name: &str,
        parameter: [u8; 3],
        surface: (u8, i32),
        period: GribPeriod,
        value: f64,
    ) {
        if self.omitted_field == Some(name) {
            return;
        }
        let level = if surface.0 == 1 { "surface".to_owned() } else { format!("{} m above ground", surface.1) };
        let time = match period {
            Instant(0) => "anl".to_owned(),
            Instant(hour) => format!("{hour} hour fcst"),
            Average(start_hour, end_hour) => format!("{start_hour}-{end_hour} hour ave fcst"),
            Accumulation(start_hour, end_hour) => format!("{start_hour}-{end_hour} hour acc fcst"),
        };
        let (number, offset) = (file.index.lines().count() + 1, file.bytes.len());
        file.index += &format!("{number}:{offset}:d={}:{name}:{level}:{time}:\n", self.run_at.format("%Y%m%d%H"));
        let message = GribMessage {
            reference_time: self.run_at,
            parameter,
            surface,
            period,
            grid: self.grid.clone(),
            packing: PackingStrategy::Ieee { precision: IeeePrecision::Single },
            values: vec![value; self.grid.num_points()],
        };
        file.bytes.extend(message.encode());
    }
}
