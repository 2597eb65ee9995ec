//! The period of the day at a location, from the sun's elevation.

use std::f64::consts::TAU;

use chrono::{DateTime, Datelike, Timelike, Utc};

use super::schema::DayPeriod;
use crate::geometry::Coordinate;

/// Dawn and dusk last while the sun is within this angle of the horizon.
const TWILIGHT_ELEVATION_DEG: f64 = 6.0;
const AXIAL_TILT_DEG: f64 = 23.44;
const MARCH_EQUINOX_ORDINAL: f64 = 81.0;
const DAY_S: f64 = 86_400.0;

/// The sun's path over one location. It is accurate to about 1.5° within a day of its date.
pub struct SunPath {
    /// The sine of the elevation is `mean + amplitude * cos(hour_angle)`.
    mean: f64,
    amplitude: f64,
    /// Solar time minus UTC.
    solar_offset_s: f64,
}

impl SunPath {
    pub fn new(coordinate: Coordinate, date: DateTime<Utc>) -> Self {
        let (sin_season, cos_season) = (TAU * (f64::from(date.ordinal()) - MARCH_EQUINOX_ORDINAL) / 365.0).sin_cos();
        let (sin_declination, cos_declination) = (AXIAL_TILT_DEG * sin_season).to_radians().sin_cos();
        let (sin_lat, cos_lat) = coordinate.lat.to_radians().sin_cos();
        let equation_of_time_s = 60.0 * (19.74 * sin_season * cos_season - 7.53 * cos_season - 1.5 * sin_season);
        Self {
            mean: sin_lat * sin_declination,
            amplitude: cos_lat * cos_declination,
            solar_offset_s: coordinate.lng / 360.0 * DAY_S + equation_of_time_s,
        }
    }

    pub fn get_day_period(&self, time: DateTime<Utc>) -> DayPeriod {
        let solar_time_s = f64::from(time.num_seconds_from_midnight()) + self.solar_offset_s;
        let hour_angle = TAU * (solar_time_s / DAY_S - 0.5);
        let sin_elevation = self.mean + self.amplitude * hour_angle.cos();
        let sin_twilight_elevation = TWILIGHT_ELEVATION_DEG.to_radians().sin();
        if sin_elevation > sin_twilight_elevation {
            DayPeriod::Day
        } else if sin_elevation < -sin_twilight_elevation {
            DayPeriod::Night
        } else if hour_angle.sin() < 0.0 {
            DayPeriod::Dawn
        } else {
            DayPeriod::Dusk
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_day_period(lat: f64, lng: f64, time: &str) -> DayPeriod {
        let time = time.parse().unwrap();
        SunPath::new(Coordinate { lat, lng }, time).get_day_period(time)
    }

    #[test]
    fn follows_local_winter_day() {
        let periods = ["06:20", "07:18", "12:00", "16:37", "17:30"]
            .map(|time| get_day_period(41.88, -87.63, &format!("2027-01-08T{time}:00-06:00")));

        assert_eq!(periods, [DayPeriod::Night, DayPeriod::Dawn, DayPeriod::Day, DayPeriod::Dusk, DayPeriod::Night]);
    }

    #[test]
    fn southern_summer_evening_is_day() {
        assert_eq!(get_day_period(-36.85, 174.76, "2027-01-08T19:30:00+13:00"), DayPeriod::Day);
    }

    #[test]
    fn polar_winter_noon_is_night() {
        assert_eq!(get_day_period(78.22, 15.63, "2026-12-21T12:00:00+01:00"), DayPeriod::Night);
    }
}
