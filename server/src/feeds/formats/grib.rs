//! What the forecast and radar parsers share: `grib_reader`'s errors, times and angles in this server's terms.

use chrono::{DateTime, TimeZone, Utc};
use grib_reader::ReferenceTime;

use crate::feeds::{FeedError, FeedErrorCode, FeedResult};

impl From<grib_reader::Error> for FeedError {
    fn from(error: grib_reader::Error) -> Self {
        let code = match error {
            grib_reader::Error::Truncated { .. } => FeedErrorCode::Truncated,
            grib_reader::Error::LimitExceeded { .. } => FeedErrorCode::TooLarge,
            _ => FeedErrorCode::Malformed,
        };
        Self::new(code, error)
    }
}

pub fn convert_time(time: &ReferenceTime) -> FeedResult<DateTime<Utc>> {
    let [month, day, hour, minute, second] = [time.month, time.day, time.hour, time.minute, time.second].map(u32::from);
    let converted_time = Utc.with_ymd_and_hms(time.year.into(), month, day, hour, minute, second).single();
    converted_time.ok_or_else(|| FeedError::malformed(format!("GRIB time is invalid: {time:?}")))
}

pub fn convert_microdegrees(microdegrees: impl Into<f64>) -> f64 {
    microdegrees.into() / 1e6
}
