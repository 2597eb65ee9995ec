//! The thresholds of the driving rating and of road conditions.

use std::cmp::Reverse;

use super::schema::{FactorKind, Hazard, PrecipitationType, Rating, RatingFactor, RoadCondition};
use super::window::{Aggregate, WindowSummary};

const TRACE_PRECIPITATION_MM: f32 = 0.1;
const HEAVY_PRECIPITATION_MM: f32 = 7.6;
pub const FREEZING_POINT_C: f32 = 0.0;
const LOW_TEMPERATURE_C: f32 = 2.0;
const FROST_HUMIDITY_PERCENT: f32 = 90.0;
pub const VERY_LOW_VISIBILITY_M: f32 = 1000.0;
pub const LOW_VISIBILITY_M: f32 = 5000.0;
const STRONG_WIND_MS: f32 = 10.0;
const WINDY_ROAD_MS: f32 = 13.9;
const SEVERE_WIND_MS: f32 = 17.0;

/// Returns 0 for a model's 3-hour total under `TRACE_PRECIPITATION_MM`. The total is first rounded to 0.001 mm, the
/// finest precision that models publish, which removes the error of storing and prorating it.
pub fn discard_trace_amount(total_mm: f32) -> f32 {
    let total_mm = (total_mm * 1000.0).round() / 1000.0;
    if total_mm < TRACE_PRECIPITATION_MM { 0.0 } else { total_mm }
}

impl Aggregate {
    fn is_at_least(self, threshold: f32) -> bool {
        self.value.is_some_and(|value| value >= threshold)
    }

    fn is_at_most(self, threshold: f32) -> bool {
        self.value.is_some_and(|value| value <= threshold)
    }

    fn is_below(self, threshold: f32) -> bool {
        self.value.is_some_and(|value| value < threshold)
    }
}

impl WindowSummary {
    /// Returns the worst factor's rating; `None` when a factor has no rating and the others are Good.
    pub fn rate_driving(&self) -> Option<Rating> {
        self.rate_factors().into_iter().map(|factor| factor.rating).max_by_key(|&rating| rank_rating(rating))?
    }

    /// Returns the four factors, worst first.
    pub fn list_factors(&self) -> Vec<RatingFactor> {
        let mut factors = Vec::from(self.rate_factors());
        factors.sort_by_key(|factor| Reverse(rank_rating(factor.rating)));
        factors
    }

    /// Returns the hazards, most serious first, without those that a more serious one implies.
    pub fn list_hazards(&self) -> Vec<Hazard> {
        use Hazard::*;
        let hazards_and_replacements: [(Hazard, &[Hazard]); 9] = [
            (Snow, &[]),
            (IcyRisk, &[]),
            (HeavyPrecipitation, &[]),
            (VeryLowVisibility, &[]),
            (SevereWind, &[]),
            (Precipitation, &[Snow, HeavyPrecipitation]),
            (LowVisibility, &[VeryLowVisibility]),
            (StrongWind, &[SevereWind]),
            (LowTemperature, &[IcyRisk]),
        ];
        select_items(hazards_and_replacements.map(|(hazard, replacements)| {
            (hazard, self.has_hazard(hazard) && !replacements.iter().any(|&other| self.has_hazard(other)))
        }))
    }

    /// Returns the road conditions, most serious first.
    pub fn list_road_conditions(&self) -> Vec<RoadCondition> {
        select_items([
            (RoadCondition::Icy, self.has_hazard(Hazard::IcyRisk)),
            (RoadCondition::Snowy, self.has_hazard(Hazard::Snow)),
            (RoadCondition::Ponding, self.rain_mm >= HEAVY_PRECIPITATION_MM),
            (RoadCondition::Foggy, self.has_hazard(Hazard::VeryLowVisibility)),
            (RoadCondition::Windy, self.max_wind_ms.is_at_least(WINDY_ROAD_MS)),
        ])
    }

    /// Returns whether a road condition that is not listed is known to be absent.
    pub fn has_all_road_inputs(&self) -> bool {
        [self.precipitation_mm, self.min_temp_c, self.max_humidity_percent, self.min_visibility_m, self.max_wind_ms]
            .iter()
            .all(|input| input.is_complete)
    }

    fn rate_factors(&self) -> [RatingFactor; 4] {
        use Hazard::*;
        let rate_factor = |kind, input: Aggregate, is_poor: bool, caution_hazard| {
            let rating = if is_poor {
                Some(Rating::Poor)
            } else if self.has_hazard(caution_hazard) {
                Some(Rating::Caution)
            } else {
                input.is_complete.then_some(Rating::Good)
            };
            RatingFactor { kind, rating, value: input.value }
        };
        let is_precipitation_poor = self.has_hazard(Snow) || self.has_hazard(HeavyPrecipitation);
        [
            rate_factor(FactorKind::Precipitation, self.precipitation_mm, is_precipitation_poor, Precipitation),
            rate_factor(FactorKind::Temperature, self.min_temp_c, self.has_freezing_precipitation(), LowTemperature),
            rate_factor(
                FactorKind::Visibility,
                self.min_visibility_m,
                self.has_hazard(VeryLowVisibility),
                LowVisibility,
            ),
            rate_factor(FactorKind::Wind, self.max_wind_ms, self.has_hazard(SevereWind), StrongWind),
        ]
    }

    #[inline]
    fn has_hazard(&self, hazard: Hazard) -> bool {
        match hazard {
            Hazard::Snow => self.has_snow,
            Hazard::IcyRisk => self.has_freezing_precipitation() || self.has_frost(),
            Hazard::HeavyPrecipitation => self.precipitation_mm.is_at_least(HEAVY_PRECIPITATION_MM),
            Hazard::VeryLowVisibility => self.min_visibility_m.is_below(VERY_LOW_VISIBILITY_M),
            Hazard::SevereWind => self.max_wind_ms.is_at_least(SEVERE_WIND_MS),
            Hazard::Precipitation => self.precipitation_type.is_some(),
            Hazard::LowVisibility => self.min_visibility_m.is_below(LOW_VISIBILITY_M),
            Hazard::StrongWind => self.max_wind_ms.is_at_least(STRONG_WIND_MS),
            Hazard::LowTemperature => self.min_temp_c.is_at_most(LOW_TEMPERATURE_C),
        }
    }

    fn has_freezing_precipitation(&self) -> bool {
        match self.precipitation_type {
            Some(PrecipitationType::FreezingRain | PrecipitationType::IcePellets) => true,
            Some(PrecipitationType::Rain | PrecipitationType::Snow) => self.min_temp_c.is_at_most(FREEZING_POINT_C),
            None => false,
        }
    }

    fn has_frost(&self) -> bool {
        self.min_temp_c.is_at_most(FREEZING_POINT_C) && self.max_humidity_percent.is_at_least(FROST_HUMIDITY_PERCENT)
    }
}

/// A missing rating is worse than Good, but hides neither Caution nor Poor.
fn rank_rating(rating: Option<Rating>) -> u8 {
    match rating {
        Some(Rating::Good) => 0,
        None => 1,
        Some(Rating::Caution) => 2,
        Some(Rating::Poor) => 3,
    }
}

fn select_items<T>(candidates: impl IntoIterator<Item = (T, bool)>) -> Vec<T> {
    candidates.into_iter().filter_map(|(item, is_selected)| is_selected.then_some(item)).collect()
}
