//! Converts the decoded fields of one step to the values of each grid point.

use std::collections::BTreeMap;

use super::Quantity;
use crate::weather::StepValues;
use crate::weather::schema::PrecipitationType;

const ZERO_CELSIUS_K: f32 = 273.15;
/// Most serious first.
const TYPE_FLAGS: [(Quantity, PrecipitationType); 4] = [
    (Quantity::FreezingRainFlag, PrecipitationType::FreezingRain),
    (Quantity::IcePelletsFlag, PrecipitationType::IcePellets),
    (Quantity::SnowFlag, PrecipitationType::Snow),
    (Quantity::RainFlag, PrecipitationType::Rain),
];

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Statistic {
    Instant,
    Average,
}

pub type DecodedFields = BTreeMap<(Quantity, Statistic), Vec<f32>>;

type TypeFlags<'a> = Vec<(PrecipitationType, &'a [f32])>;

/// A field that the step lacks is empty.
pub struct StepReader<'a> {
    temperatures_k: &'a [f32],
    humidities_percent: &'a [f32],
    visibilities_m: &'a [f32],
    u_winds_ms: &'a [f32],
    v_winds_ms: &'a [f32],
    gusts_ms: &'a [f32],
    cloud_covers_percent: &'a [f32],
    precipitation_rates_mm_h: &'a [f32],
    instant_flags: TypeFlags<'a>,
    average_flags: TypeFlags<'a>,
}

impl<'a> StepReader<'a> {
    pub fn new(fields: &'a DecodedFields, precipitation_rates_mm_h: &'a [f32]) -> Self {
        let find_field = |quantity, statistic| fields.get(&(quantity, statistic)).map(Vec::as_slice);
        let get_field = |quantity| {
            find_field(quantity, Statistic::Instant).or(find_field(quantity, Statistic::Average)).unwrap_or_default()
        };
        let list_flags = |statistic| {
            let flags = TYPE_FLAGS.into_iter();
            flags.filter_map(|(quantity, flag_type)| Some((flag_type, find_field(quantity, statistic)?))).collect()
        };
        Self {
            temperatures_k: get_field(Quantity::Temperature),
            humidities_percent: get_field(Quantity::Humidity),
            visibilities_m: get_field(Quantity::Visibility),
            u_winds_ms: get_field(Quantity::WindU),
            v_winds_ms: get_field(Quantity::WindV),
            gusts_ms: get_field(Quantity::Gust),
            cloud_covers_percent: get_field(Quantity::CloudCover),
            precipitation_rates_mm_h,
            instant_flags: list_flags(Statistic::Instant),
            average_flags: list_flags(Statistic::Average),
        }
    }

    #[inline]
    pub fn read_point(&self, point_index: usize) -> StepValues {
        let read_value = |field: &[f32]| field.get(point_index).copied().filter(|value| value.is_finite());
        let read_type = |flags: &TypeFlags| {
            let set_flag = flags.iter().find(|(_, field)| read_value(field).is_some_and(|flag| flag >= 0.5));
            set_flag.map(|&(precipitation_type, _)| precipitation_type)
        };
        let wind = read_value(self.u_winds_ms).zip(read_value(self.v_winds_ms));
        let precipitation_rate_mm_h = read_value(self.precipitation_rates_mm_h);
        // An average spans up to 6 earlier hours, so it only names precipitation that ended before this step.
        let has_precipitation = precipitation_rate_mm_h.is_some_and(|rate| rate > 0.0);
        let read_average_type = || if has_precipitation { read_type(&self.average_flags) } else { None };
        StepValues {
            temp_c: read_value(self.temperatures_k).map(|temp_k| temp_k - ZERO_CELSIUS_K),
            humidity_percent: read_value(self.humidities_percent),
            visibility_m: read_value(self.visibilities_m),
            wind_ms: wind.map(|(u, v)| (u * u + v * v).sqrt()),
            gust_ms: read_value(self.gusts_ms),
            wind_deg: wind.map(|(u, v)| u.atan2(v).to_degrees() + 180.0),
            cloud_cover_percent: read_value(self.cloud_covers_percent),
            precipitation_rate_mm_h,
            precipitation_type: read_type(&self.instant_flags).or_else(read_average_type),
        }
    }
}
