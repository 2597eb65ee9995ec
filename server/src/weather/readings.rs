//! Readings that are derived from others: humidity, feels-like temperature and the condition.

use super::StepValues;
use super::forecast::{infer_precipitation_type, scale_to_3_hours};
use super::rules::{LOW_VISIBILITY_M, VERY_LOW_VISIBILITY_M, discard_trace_amount};
use super::schema::{PrecipitationType, WeatherCondition};

const MAX_WIND_CHILL_TEMP_F: f32 = 50.0;
const MIN_WIND_CHILL_SPEED_MPH: f32 = 3.0;
const MIN_HEAT_INDEX_TEMP_F: f32 = 80.0;
const MS_PER_MPH: f32 = 0.44704;
/// In drier air, low visibility is haze and not mist.
const MIN_MIST_HUMIDITY_PERCENT: f32 = 75.0;

/// Returns the relative humidity by the Magnus formula.
pub fn compute_humidity_percent(temp_c: f32, dew_point_c: f32) -> f32 {
    let compute_vapor_pressure = |temp_c: f32| (17.625 * temp_c / (243.04 + temp_c)).exp();
    (100.0 * compute_vapor_pressure(dew_point_c) / compute_vapor_pressure(temp_c)).min(100.0)
}

/// Returns the US National Weather Service's wind chill in the cold, its heat index in the heat, else the temperature.
pub fn compute_feels_like_c(values: &StepValues) -> Option<f32> {
    let temp_f = values.temp_c? * 1.8 + 32.0;
    let feels_like_f = if temp_f <= MAX_WIND_CHILL_TEMP_F {
        compute_wind_chill_f(temp_f, values.wind_ms? / MS_PER_MPH)
    } else if temp_f > MIN_HEAT_INDEX_TEMP_F {
        compute_heat_index_f(temp_f, values.humidity_percent?)
    } else {
        return values.temp_c;
    };
    Some((feels_like_f - 32.0) / 1.8)
}

fn compute_wind_chill_f(temp_f: f32, wind_mph: f32) -> f32 {
    if wind_mph < MIN_WIND_CHILL_SPEED_MPH {
        return temp_f;
    }
    35.74 + 0.6215 * temp_f + (0.4275 * temp_f - 35.75) * wind_mph.powf(0.16)
}

/// The Rothfusz regression, as a polynomial in the humidity.
fn compute_heat_index_f(temp_f: f32, humidity_percent: f32) -> f32 {
    let (temp, humidity) = (f64::from(temp_f), f64::from(humidity_percent));
    let constant = -42.379 + 2.049_015_23 * temp - 0.006_837_83 * temp * temp;
    let linear = 10.143_331_27 - 0.224_755_41 * temp + 0.001_228_74 * temp * temp;
    let quadratic = -0.054_817_17 + 0.000_852_82 * temp - 0.000_001_99 * temp * temp;
    (constant + linear * humidity + quadratic * humidity * humidity) as f32
}

/// Names a model's weather by its precipitation, else its low visibility, else its cloud cover.
pub fn classify_condition(values: &StepValues) -> Option<WeatherCondition> {
    classify_precipitation(values)
        .or_else(|| classify_visibility(values))
        .or_else(|| values.cloud_cover_percent.map(classify_cloud_cover))
}

fn classify_precipitation(values: &StepValues) -> Option<WeatherCondition> {
    let rate_mm_h =
        values.precipitation_rate_mm_h.filter(|&rate| discard_trace_amount(scale_to_3_hours(rate)) > 0.0)?;
    Some(match (infer_precipitation_type(values), rate_mm_h) {
        (PrecipitationType::FreezingRain, _) => WeatherCondition::FreezingRain,
        (PrecipitationType::IcePellets, _) => WeatherCondition::IcePellets,
        (PrecipitationType::Snow, ..1.0) => WeatherCondition::LightSnow,
        (PrecipitationType::Snow, ..2.5) => WeatherCondition::Snow,
        (PrecipitationType::Snow, _) => WeatherCondition::HeavySnow,
        (PrecipitationType::Rain, ..0.25) => WeatherCondition::Drizzle,
        (PrecipitationType::Rain, ..2.5) => WeatherCondition::LightRain,
        (PrecipitationType::Rain, ..7.6) => WeatherCondition::Rain,
        (PrecipitationType::Rain, _) => WeatherCondition::HeavyRain,
    })
}

fn classify_visibility(values: &StepValues) -> Option<WeatherCondition> {
    let visibility_m = values.visibility_m.filter(|&visibility_m| visibility_m < LOW_VISIBILITY_M)?;
    Some(if visibility_m < VERY_LOW_VISIBILITY_M {
        WeatherCondition::Fog
    } else if values.humidity_percent.is_some_and(|humidity| humidity < MIN_MIST_HUMIDITY_PERCENT) {
        WeatherCondition::Haze
    } else {
        WeatherCondition::Mist
    })
}

fn classify_cloud_cover(cloud_cover_percent: f32) -> WeatherCondition {
    match cloud_cover_percent {
        ..=25.0 => WeatherCondition::Clear,
        ..=50.0 => WeatherCondition::PartlyCloudy,
        ..=87.5 => WeatherCondition::MostlyCloudy,
        _ => WeatherCondition::Overcast,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    const OVERCAST: StepValues = StepValues {
        temp_c: Some(15.0),
        humidity_percent: Some(80.0),
        visibility_m: Some(20_000.0),
        wind_ms: Some(5.0),
        gust_ms: None,
        wind_deg: None,
        cloud_cover_percent: Some(100.0),
        precipitation_rate_mm_h: Some(0.0),
        precipitation_type: None,
    };

    #[test]
    fn computes_humidity_from_dew_point() {
        assert_eq!(compute_humidity_percent(20.0, 10.0).round(), 53.0);
    }

    #[test]
    fn feels_like_is_wind_chill_in_cold() {
        let values = StepValues { temp_c: Some(-10.0), wind_ms: Some(30.0 / 3.6), ..OVERCAST };

        assert_eq!(compute_feels_like_c(&values).map(f32::floor), Some(-20.0));
    }

    #[test]
    fn feels_like_is_temperature_in_calm_cold() {
        let values = StepValues { temp_c: Some(-10.0), wind_ms: Some(0.0), ..OVERCAST };

        assert_eq!(compute_feels_like_c(&values), Some(-10.0));
    }

    #[test]
    fn feels_like_is_heat_index_in_heat() {
        let values = StepValues { temp_c: Some(32.2), humidity_percent: Some(70.0), ..OVERCAST };

        assert_eq!(compute_feels_like_c(&values).map(f32::round), Some(41.0));
    }

    #[test]
    fn feels_like_is_temperature_in_mild_weather() {
        assert_eq!(compute_feels_like_c(&OVERCAST), Some(15.0));
    }

    #[test]
    fn feels_like_is_missing_in_cold_without_wind_reading() {
        assert_eq!(compute_feels_like_c(&StepValues { temp_c: Some(-10.0), wind_ms: None, ..OVERCAST }), None);
    }

    #[test]
    fn condition_prefers_precipitation_to_fog() {
        let values = StepValues { precipitation_rate_mm_h: Some(8.0), visibility_m: Some(500.0), ..OVERCAST };

        assert_eq!(classify_condition(&values), Some(WeatherCondition::HeavyRain));
    }

    #[test]
    fn condition_ignores_trace_precipitation() {
        let values = StepValues { precipitation_rate_mm_h: Some(0.03), ..OVERCAST };

        assert_eq!(classify_condition(&values), Some(WeatherCondition::Overcast));
    }

    #[test]
    fn condition_is_snow_for_untyped_precipitation_below_freezing() {
        let values = StepValues { precipitation_rate_mm_h: Some(0.5), temp_c: Some(-5.0), ..OVERCAST };

        assert_eq!(classify_condition(&values), Some(WeatherCondition::LightSnow));
    }

    #[test]
    fn condition_is_haze_for_low_visibility_in_dry_air() {
        let values = StepValues { visibility_m: Some(3000.0), humidity_percent: Some(30.0), ..OVERCAST };

        assert_eq!(classify_condition(&values), Some(WeatherCondition::Haze));
    }

    #[test]
    fn condition_is_missing_without_cloud_cover() {
        assert_eq!(classify_condition(&StepValues { cloud_cover_percent: None, ..OVERCAST }), None);
    }
}
