//! METAR weather and cloud codes.

use crate::weather::StepValues;
use crate::weather::forecast::infer_precipitation_type;
use crate::weather::schema::{PrecipitationType, WeatherCondition};

pub struct PresentWeather {
    pub condition: Option<WeatherCondition>,
    pub precipitation_type: Option<PrecipitationType>,
}

/// Parses groups such as `-SHRA BR`. Each has an optional intensity sign and then two-letter codes.
pub fn parse_present_weather(text: &str, temp_c: Option<f32>) -> PresentWeather {
    // VC is weather in the vicinity and not at the station.
    let groups = || text.split_whitespace().filter(|group| !has_code(group, &["VC"]));
    let precipitation = groups().filter_map(|group| Some((classify_precipitation_type(group, temp_c)?, group)));
    let precipitation = precipitation.max_by_key(|&(precipitation_type, _)| precipitation_type);
    let condition = if groups().any(|group| has_code(group, &["TS"])) {
        Some(WeatherCondition::Thunderstorm)
    } else if let Some((precipitation_type, group)) = precipitation {
        Some(classify_precipitation(precipitation_type, group))
    } else {
        groups().find_map(classify_obscuration)
    };
    PresentWeather { condition, precipitation_type: precipitation.map(|(precipitation_type, _)| precipitation_type) }
}

/// Names the sky by its densest layer. Newer files leave `covers` empty for a clear sky, which only `raw_groups` state.
pub fn classify_sky<'a>(
    covers: impl Iterator<Item = &'a str>,
    raw_groups: impl Iterator<Item = &'a str>,
) -> Option<WeatherCondition> {
    let codes: Vec<&str> = covers.chain(raw_groups).collect();
    let codes_by_condition: [(WeatherCondition, &[&str]); 4] = [
        (WeatherCondition::Overcast, &["OVC", "OVX"]),
        (WeatherCondition::MostlyCloudy, &["BKN"]),
        (WeatherCondition::PartlyCloudy, &["SCT"]),
        (WeatherCondition::Clear, &["FEW", "CLR", "SKC", "NSC", "NCD", "CAVOK"]),
    ];
    let mut conditions = codes_by_condition.into_iter();
    conditions.find(|(_, expected)| expected.iter().any(|code| codes.contains(code))).map(|(condition, _)| condition)
}

fn classify_precipitation_type(group: &str, temp_c: Option<f32>) -> Option<PrecipitationType> {
    // Blowing and drifting snow is lifted from the ground.
    if has_code(group, &["BL", "DR"]) {
        None
    } else if has_code(group, &["FZ"]) && has_code(group, &["RA", "DZ", "UP"]) {
        Some(PrecipitationType::FreezingRain)
    } else if has_code(group, &["PL"]) {
        Some(PrecipitationType::IcePellets)
    } else if has_code(group, &["SN", "SG"]) {
        Some(PrecipitationType::Snow)
    } else if has_code(group, &["RA", "DZ", "GR"]) {
        Some(PrecipitationType::Rain)
    } else if has_code(group, &["GS", "UP"]) {
        Some(infer_precipitation_type(&StepValues { temp_c, ..StepValues::default() }))
    } else {
        None
    }
}

fn classify_precipitation(precipitation_type: PrecipitationType, group: &str) -> WeatherCondition {
    match (precipitation_type, group.chars().next()) {
        (PrecipitationType::FreezingRain, _) => WeatherCondition::FreezingRain,
        (PrecipitationType::IcePellets, _) => WeatherCondition::IcePellets,
        (PrecipitationType::Snow, Some('-')) => WeatherCondition::LightSnow,
        (PrecipitationType::Snow, Some('+')) => WeatherCondition::HeavySnow,
        (PrecipitationType::Snow, _) => WeatherCondition::Snow,
        (PrecipitationType::Rain, _) if has_code(group, &["GR", "GS"]) => WeatherCondition::Hail,
        (PrecipitationType::Rain, _) if !has_code(group, &["RA"]) => WeatherCondition::Drizzle,
        (PrecipitationType::Rain, Some('-')) => WeatherCondition::LightRain,
        (PrecipitationType::Rain, Some('+')) => WeatherCondition::HeavyRain,
        (PrecipitationType::Rain, _) => WeatherCondition::Rain,
    }
}

fn classify_obscuration(group: &str) -> Option<WeatherCondition> {
    let is_shallow_or_patchy = has_code(group, &["MI", "BC", "PR"]);
    if has_code(group, &["FG"]) && !is_shallow_or_patchy {
        Some(WeatherCondition::Fog)
    } else if has_code(group, &["FG", "BR"]) {
        Some(WeatherCondition::Mist)
    } else {
        has_code(group, &["HZ", "FU", "DU", "SA", "VA", "DS", "SS"]).then_some(WeatherCondition::Haze)
    }
}

fn has_code(group: &str, expected_codes: &[&str]) -> bool {
    let mut codes = group.trim_start_matches(['-', '+']).as_bytes().chunks(2);
    codes.any(|code| expected_codes.iter().any(|expected| code.eq_ignore_ascii_case(expected.as_bytes())))
}
