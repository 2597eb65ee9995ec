//! Converts one row of the CSV.

use std::ops::RangeInclusive;

use csv::StringRecord;

use super::present_weather::{classify_sky, parse_present_weather};
use crate::geometry::Coordinate;
use crate::weather::readings::compute_humidity_percent;
use crate::weather::stations::{Observation, StationReadings};

const MS_PER_KNOT: f32 = 0.514_444;
const METERS_PER_MILE: f32 = 1609.344;
/// A metric report gives visibility in multiples of this.
const METRIC_VISIBILITY_STEP_M: f32 = 50.0;
const METRIC_VISIBILITY_LIMIT_M: f32 = 10_000.0;

// The publisher does not remove garbled reports; a value outside these ranges marks one.
const TEMPERATURE_RANGE_C: RangeInclusive<f64> = -95.0..=60.0;
const WIND_RANGE_KT: RangeInclusive<f64> = 0.0..=200.0;
const VISIBILITY_RANGE_MI: RangeInclusive<f64> = 0.0..=200.0;

/// The error is the reason to skip the row.
type RowResult<T> = Result<T, String>;

pub struct Row<'a> {
    pub header: &'a StringRecord,
    pub record: &'a StringRecord,
}

impl Row<'_> {
    pub fn parse_observation(&self) -> RowResult<Observation> {
        if self.record.len() != self.header.len() {
            return Err("column count differs from the header's".to_owned());
        }
        let station_id = self.get_text("station_id").ok_or("station_id is empty")?.to_owned();
        let observed_at = self.get_text("observation_time").and_then(|time| time.parse().ok());
        let observed_at = observed_at.ok_or("observation_time is not an RFC 3339 time")?;
        let coordinate = self.parse_coordinate()?;
        let readings = self.parse_readings()?;
        if readings == StationReadings::default() {
            return Err("report has no readings".to_owned());
        }
        Ok(Observation { station_id, coordinate, observed_at, readings })
    }

    /// An unknown position is empty, -99.99 or (0, 0).
    fn parse_coordinate(&self) -> RowResult<Coordinate> {
        match (self.read_number("latitude", -90.0..=90.0)?, self.read_number("longitude", -180.0..=180.0)?) {
            (Some(lat), Some(lng)) if (lat, lng) != (0.0, 0.0) => Ok(Coordinate { lat, lng }),
            _ => Err("position is unknown".to_owned()),
        }
    }

    fn parse_readings(&self) -> RowResult<StationReadings> {
        let read_value = |column, range| self.read_number(column, range).map(|value| value.map(|value| value as f32));
        let temp_c = read_value("temp_c", TEMPERATURE_RANGE_C)?;
        let dew_point_c = read_value("dewpoint_c", TEMPERATURE_RANGE_C)?;
        let (visibility_m, is_visibility_at_limit) = self.parse_visibility()?.unzip();
        let weather = parse_present_weather(self.get_text("wx_string").unwrap_or_default(), temp_c);
        Ok(StationReadings {
            temp_c,
            humidity_percent: temp_c
                .zip(dew_point_c)
                .map(|(temp, dew_point)| compute_humidity_percent(temp, dew_point)),
            visibility_m,
            is_visibility_at_limit: is_visibility_at_limit.unwrap_or(false),
            wind_ms: read_value("wind_speed_kt", WIND_RANGE_KT)?.map(|speed_kt| speed_kt * MS_PER_KNOT),
            gust_ms: read_value("wind_gust_kt", WIND_RANGE_KT)?.map(|speed_kt| speed_kt * MS_PER_KNOT),
            // North is 360. Both 0 and VRB are calm or variable.
            wind_deg: match self.get_text("wind_dir_degrees") {
                Some("VRB") => None,
                _ => read_value("wind_dir_degrees", 0.0..=360.0)?.filter(|&degrees| degrees > 0.0),
            },
            condition: weather.condition.or_else(|| classify_sky(self.list_texts("sky_cover"), self.list_raw_groups())),
            precipitation_type: weather.precipitation_type,
        })
    }

    /// Returns the visibility in metres, and whether it means "at least".
    fn parse_visibility(&self) -> RowResult<Option<(f32, bool)>> {
        const COLUMN: &str = "visibility_statute_mi";
        let Some(text) = self.get_text(COLUMN) else { return Ok(None) };
        let visibility_m =
            parse_number(COLUMN, text.trim_end_matches('+'), VISIBILITY_RANGE_MI)? as f32 * METERS_PER_MILE;
        let is_reported_in_miles = self.list_raw_groups().any(is_mile_visibility_group);
        Ok(Some(match text {
            "6+" if !is_reported_in_miles => (METRIC_VISIBILITY_LIMIT_M, true),
            _ if is_reported_in_miles || text.ends_with('+') => (visibility_m, text.ends_with('+')),
            // The column rounds to 0.01 miles, which would put a reported 1000 m below the threshold for fog.
            _ => {
                let reported_m = (visibility_m / METRIC_VISIBILITY_STEP_M).round() * METRIC_VISIBILITY_STEP_M;
                (reported_m, reported_m == METRIC_VISIBILITY_LIMIT_M)
            }
        }))
    }

    /// Lists the groups of the raw report that describe the present, without its trend and remarks.
    fn list_raw_groups(&self) -> impl Iterator<Item = &str> {
        let groups = self.get_text("raw_text").unwrap_or_default().split_whitespace();
        groups.take_while(|group| !matches!(*group, "BECMG" | "TEMPO" | "RMK"))
    }

    fn read_number(&self, column: &'static str, range: RangeInclusive<f64>) -> RowResult<Option<f64>> {
        self.get_text(column).map(|text| parse_number(column, text, range)).transpose()
    }

    fn get_text(&self, column: &'static str) -> Option<&str> {
        self.list_texts(column).next()
    }

    /// Lists the non-empty cells under `column`, which the header can repeat.
    fn list_texts(&self, column: &'static str) -> impl Iterator<Item = &str> {
        let cells = self.header.iter().zip(self.record);
        cells.filter(move |(name, text)| name.eq_ignore_ascii_case(column) && !text.is_empty()).map(|(_, text)| text)
    }
}

/// Matches `10SM` and `1/4SM`, but not a station id such as `LGSM`.
fn is_mile_visibility_group(group: &str) -> bool {
    group.strip_suffix("SM").is_some_and(|miles| miles.ends_with(|character: char| character.is_ascii_digit()))
}

fn parse_number(column: &str, text: &str, range: RangeInclusive<f64>) -> RowResult<f64> {
    let number = text.parse().ok().filter(|number| range.contains(number));
    number.ok_or_else(|| format!("{column} is not a number from {} to {}", range.start(), range.end()))
}
