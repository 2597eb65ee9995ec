//! Weather stations' latest observations, indexed by position.

use chrono::{DateTime, TimeDelta, Utc};
use rstar::RTree;
use rstar::primitives::GeomWithData;
use serde::{Deserialize, Serialize};

use super::StepValues;
use super::schema::{PrecipitationType, WeatherCondition};
use crate::geometry::{BoundingBox, Coordinate};

const MAX_STATION_DISTANCE_M: f64 = 20_000.0;
pub const MAX_OBSERVATION_AGE: TimeDelta = TimeDelta::minutes(90);
/// Some stations issue a report before its nominal time.
const MAX_EARLY_ISSUE: TimeDelta = TimeDelta::minutes(15);

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
pub struct Observation {
    pub station_id: String,
    pub coordinate: Coordinate,
    pub observed_at: DateTime<Utc>,
    pub readings: StationReadings,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Serialize, Deserialize)]
pub struct StationReadings {
    pub temp_c: Option<f32>,
    pub humidity_percent: Option<f32>,
    pub visibility_m: Option<f32>,
    /// True when `visibility_m` means "at least".
    pub is_visibility_at_limit: bool,
    pub wind_ms: Option<f32>,
    pub gust_ms: Option<f32>,
    /// `None` when the wind is calm or variable.
    pub wind_deg: Option<f32>,
    pub condition: Option<WeatherCondition>,
    /// The most serious type that is falling at the station.
    pub precipitation_type: Option<PrecipitationType>,
}

impl StationReadings {
    /// Returns these readings, with the missing ones taken from `forecast`.
    pub fn fill_from_forecast(&self, forecast: StepValues) -> StepValues {
        // A wind report without a gust or a direction says that there is none, so the three are taken together.
        let has_wind = self.wind_ms.is_some();
        StepValues {
            temp_c: self.temp_c.or(forecast.temp_c),
            humidity_percent: self.humidity_percent.or(forecast.humidity_percent),
            visibility_m: self.visibility_m.or(forecast.visibility_m),
            wind_ms: self.wind_ms.or(forecast.wind_ms),
            gust_ms: if has_wind { self.gust_ms } else { forecast.gust_ms },
            wind_deg: if has_wind { self.wind_deg } else { forecast.wind_deg },
            ..forecast
        }
    }
}

/// The observations of one feed.
pub struct StationIndex {
    attribution: String,
    tree: RTree<GeomWithData<[f64; 2], Observation>>,
}

#[derive(Clone, Copy)]
pub struct NearbyStation<'a> {
    pub observation: &'a Observation,
    pub attribution: &'a str,
    pub distance_m: f64,
}

impl StationIndex {
    pub fn new(attribution: String, observations: Vec<Observation>) -> Self {
        let entries = observations.into_iter().map(|observation| {
            GeomWithData::new([observation.coordinate.lng, observation.coordinate.lat], observation)
        });
        Self { attribution, tree: RTree::bulk_load(entries.collect()) }
    }

    /// Lists the stations that are near and recent enough to give the current readings at `coordinate`.
    pub fn list_nearby_stations(
        &self,
        coordinate: Coordinate,
        now: DateTime<Utc>,
    ) -> impl Iterator<Item = NearbyStation<'_>> {
        BoundingBox::from_circle(coordinate, MAX_STATION_DISTANCE_M)
            .to_envelopes()
            .flat_map(|envelope| self.tree.locate_in_envelope(envelope))
            .filter(move |entry| (-MAX_EARLY_ISSUE..=MAX_OBSERVATION_AGE).contains(&(now - entry.data.observed_at)))
            .map(move |entry| NearbyStation {
                observation: &entry.data,
                attribution: &self.attribution,
                distance_m: coordinate.measure_distance_m(entry.data.coordinate),
            })
            .filter(|station| station.distance_m <= MAX_STATION_DISTANCE_M)
    }
}
