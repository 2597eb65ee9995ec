//! The packed form of one grid point at one forecast step.

use super::schema::PrecipitationType;

/// 24 steps of the global 0.25° grid take 349 MB.
pub const RECORD_BYTES: usize = 14;

pub type Record = [u8; RECORD_BYTES];

/// The weather at one point and time. `None` is a missing value.
#[derive(Debug, Clone, Copy, Default, PartialEq)]
pub struct StepValues {
    pub temp_c: Option<f32>,
    pub humidity_percent: Option<f32>,
    pub visibility_m: Option<f32>,
    pub wind_ms: Option<f32>,
    pub gust_ms: Option<f32>,
    /// The direction the wind blows from. In a stored step it is relative to the grid's wind axes.
    pub wind_deg: Option<f32>,
    pub cloud_cover_percent: Option<f32>,
    /// In a stored step, the mean since the previous step.
    pub precipitation_rate_mm_h: Option<f32>,
    pub precipitation_type: Option<PrecipitationType>,
}

/// A rule's threshold is a whole number of units. Rounding up therefore preserves `value <= threshold`, and rounding
/// down preserves `value >= threshold` and `value < threshold`.
#[derive(Clone, Copy)]
enum Rounding {
    Down,
    Nearest,
    Up,
}

/// A fixed-point number in a range of a record's bits. Code 0 is a missing value, and code 1 is `minimum`.
struct Field {
    bits: std::ops::Range<u32>,
    minimum: i32,
    /// Units per 1.0 of the value.
    scale: i32,
    rounding: Rounding,
}

const TEMPERATURE: Field = Field { bits: 0..15, minimum: -150, scale: 100, rounding: Rounding::Up };
const HUMIDITY: Field = Field { bits: 15..23, minimum: 0, scale: 2, rounding: Rounding::Down };
const VISIBILITY: Field = Field { bits: 23..40, minimum: 0, scale: 1, rounding: Rounding::Down };
const WIND: Field = Field { bits: 40..54, minimum: 0, scale: 100, rounding: Rounding::Down };
const GUST: Field = Field { bits: 54..68, minimum: 0, scale: 100, rounding: Rounding::Nearest };
const WIND_DIRECTION: Field = Field { bits: 68..80, minimum: 0, scale: 10, rounding: Rounding::Nearest };
const CLOUD_COVER: Field = Field { bits: 80..87, minimum: 0, scale: 1, rounding: Rounding::Nearest };
const PRECIPITATION_RATE: Field = Field { bits: 87..109, minimum: 0, scale: 10_000, rounding: Rounding::Nearest };
const PRECIPITATION_TYPE_FIRST_BIT: u32 = 109;

/// The error of `f32` arithmetic, in units, that directed rounding ignores.
const FLOAT_TOLERANCE: f64 = 0.01;

impl Field {
    fn get_max_code(&self) -> u32 {
        (1 << (self.bits.end - self.bits.start)) - 1
    }

    /// A value outside the field's range saturates.
    #[inline]
    fn encode_value(&self, value: Option<f32>) -> u128 {
        let Some(value) = value else { return 0 };
        let bias = match self.rounding {
            Rounding::Down => FLOAT_TOLERANCE,
            Rounding::Nearest => 0.5,
            Rounding::Up => 1.0 - FLOAT_TOLERANCE,
        };
        let unit_count = ((f64::from(value) - f64::from(self.minimum)) * f64::from(self.scale) + bias) as u32;
        u128::from(unit_count.min(self.get_max_code() - 1) + 1) << self.bits.start
    }

    #[inline]
    fn decode_value(&self, record: u128) -> Option<f32> {
        let code = (record >> self.bits.start) as u32 & self.get_max_code();
        let unit_count = code.checked_sub(1)? as i32;
        Some((unit_count + self.minimum * self.scale) as f32 / self.scale as f32)
    }
}

#[inline]
pub fn encode_record(values: &StepValues) -> Record {
    let type_code: u128 = match values.precipitation_type {
        None => 0,
        Some(PrecipitationType::Rain) => 1,
        Some(PrecipitationType::Snow) => 2,
        Some(PrecipitationType::IcePellets) => 3,
        Some(PrecipitationType::FreezingRain) => 4,
    };
    let bits = TEMPERATURE.encode_value(values.temp_c)
        | HUMIDITY.encode_value(values.humidity_percent)
        | VISIBILITY.encode_value(values.visibility_m)
        | WIND.encode_value(values.wind_ms)
        | GUST.encode_value(values.gust_ms)
        | WIND_DIRECTION.encode_value(values.wind_deg)
        | CLOUD_COVER.encode_value(values.cloud_cover_percent)
        | PRECIPITATION_RATE.encode_value(values.precipitation_rate_mm_h)
        | type_code << PRECIPITATION_TYPE_FIRST_BIT;
    let [record @ .., _, _] = bits.to_le_bytes();
    record
}

#[inline(always)]
pub fn decode_record(record: &Record) -> StepValues {
    let mut bytes = [0; 16];
    bytes[..RECORD_BYTES].copy_from_slice(record);
    let bits = u128::from_le_bytes(bytes);
    StepValues {
        temp_c: TEMPERATURE.decode_value(bits),
        humidity_percent: HUMIDITY.decode_value(bits),
        visibility_m: VISIBILITY.decode_value(bits),
        wind_ms: WIND.decode_value(bits),
        gust_ms: GUST.decode_value(bits),
        wind_deg: WIND_DIRECTION.decode_value(bits),
        cloud_cover_percent: CLOUD_COVER.decode_value(bits),
        precipitation_rate_mm_h: PRECIPITATION_RATE.decode_value(bits),
        precipitation_type: match bits >> PRECIPITATION_TYPE_FIRST_BIT {
            1 => Some(PrecipitationType::Rain),
            2 => Some(PrecipitationType::Snow),
            3 => Some(PrecipitationType::IcePellets),
            4 => Some(PrecipitationType::FreezingRain),
            _ => None,
        },
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn round_trip(values: StepValues) -> StepValues {
        decode_record(&encode_record(&values))
    }

    #[test]
    fn stores_24_global_steps_in_400_mb() {
        assert!(24 * 1440 * 721 * encode_record(&StepValues::default()).len() <= 400_000_000);
    }

    #[test]
    fn preserves_every_field() {
        let values = StepValues {
            temp_c: Some(-89.2),
            humidity_percent: Some(100.0),
            visibility_m: Some(90_000.0),
            wind_ms: Some(13.9),
            gust_ms: Some(113.27),
            wind_deg: Some(359.9),
            cloud_cover_percent: Some(100.0),
            precipitation_rate_mm_h: Some(305.0625),
            precipitation_type: Some(PrecipitationType::FreezingRain),
        };

        assert_eq!(round_trip(values), values);
    }

    #[test]
    fn preserves_missing_values() {
        assert_eq!(round_trip(StepValues::default()), StepValues::default());
    }

    #[test]
    fn keeps_values_on_their_side_of_thresholds() {
        let values = round_trip(StepValues {
            temp_c: Some(0.001),
            humidity_percent: Some(89.99),
            visibility_m: Some(999.9),
            wind_ms: Some(16.999),
            ..StepValues::default()
        });

        assert!(values.temp_c.unwrap() > 0.0);
        assert!(values.humidity_percent.unwrap() < 90.0);
        assert!(values.visibility_m.unwrap() < 1000.0);
        assert!(values.wind_ms.unwrap() < 17.0);
    }

    #[test]
    fn saturates_without_changing_other_fields() {
        let values = round_trip(StepValues { wind_ms: Some(1e20), ..StepValues::default() });

        assert_eq!(values, StepValues { wind_ms: Some(163.82), ..StepValues::default() });
    }
}
