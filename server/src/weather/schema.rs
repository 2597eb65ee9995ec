use chrono::{DateTime, SecondsFormat, Utc};
use serde::{Deserialize, Serialize, Serializer};
use utoipa::{IntoParams, ToSchema};

use crate::geometry::BoundingBox;

/// Ordered from best to worst.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Rating {
    Good,
    Caution,
    Poor,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WeatherCondition {
    Clear,
    PartlyCloudy,
    MostlyCloudy,
    Overcast,
    Haze,
    Mist,
    Fog,
    Drizzle,
    LightRain,
    Rain,
    HeavyRain,
    FreezingRain,
    IcePellets,
    Hail,
    LightSnow,
    Snow,
    HeavySnow,
    Thunderstorm,
}

/// By the sun's elevation at the location.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DayPeriod {
    Dawn,
    Day,
    Dusk,
    Night,
}

/// A reason for a Caution or Poor rating, ordered from most to least serious.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Hazard {
    Snow,
    IcyRisk,
    HeavyPrecipitation,
    VeryLowVisibility,
    SevereWind,
    Precipitation,
    LowVisibility,
    StrongWind,
    LowTemperature,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FactorKind {
    Precipitation,
    Temperature,
    Visibility,
    Wind,
}

/// Ordered from least to most serious.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PrecipitationType {
    Rain,
    Snow,
    IcePellets,
    FreezingRain,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherSnapshot {
    pub lat: f64,
    pub lng: f64,
    #[schema(required)]
    pub location_name: Option<String>,
    #[schema(required)]
    pub region_name: Option<String>,
    pub attribution: String,
    /// When the server answered.
    pub fetched_at: DateTime<Utc>,
    /// The station's observation time, else the forecast's model run time.
    pub updated_at: DateTime<Utc>,
    /// The station that the current readings come from; null when all come from the forecast.
    #[schema(required)]
    pub station_id: Option<String>,
    pub day_period: DayPeriod,
    #[schema(required)]
    pub temp_c: Option<f32>,
    #[schema(required)]
    pub feels_c: Option<f32>,
    #[schema(required)]
    pub visibility_m: Option<i32>,
    /// True when `visibilityM` is the source's upper limit and means "at least".
    pub is_visibility_at_limit: bool,
    #[schema(required)]
    pub wind_ms: Option<f32>,
    #[schema(required)]
    pub gust_ms: Option<f32>,
    /// The direction the wind blows from; null when it is calm, variable or unknown.
    #[schema(required)]
    pub wind_deg: Option<i32>,
    #[schema(required)]
    pub humidity: Option<i32>,
    #[schema(required)]
    pub condition: Option<WeatherCondition>,
    #[schema(required)]
    pub precip_3h_mm: Option<f32>,
    #[schema(required)]
    pub min_temp_3h_c: Option<f32>,
    /// The hour that starts now, then each following clock hour that the forecast covers, 12 at most.
    pub hourly_forecast: Vec<HourlyForecast>,
    pub driving_forecast: DrivingForecast,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HourlyForecast {
    #[serde(serialize_with = "serialize_time")]
    pub starts_at: DateTime<Utc>,
    pub day_period: DayPeriod,
    #[schema(required)]
    pub temp_c: Option<f32>,
    #[schema(required)]
    pub condition: Option<WeatherCondition>,
    #[schema(required)]
    pub rating: Option<Rating>,
}

/// chrono's own serialiser writes one character at a time, which is slow for 12 times a response.
fn serialize_time<S: Serializer>(time: &DateTime<Utc>, serializer: S) -> Result<S::Ok, S::Error> {
    serializer.serialize_str(&time.to_rfc3339_opts(SecondsFormat::Secs, true))
}

/// The next 3 hours.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DrivingForecast {
    /// Null when there is no current forecast.
    #[schema(required)]
    pub rating: Option<Rating>,
    /// One of each kind, worst first.
    pub factors: Vec<RatingFactor>,
    /// Most serious first.
    pub hazards: Vec<Hazard>,
    #[schema(required)]
    pub precipitation_type: Option<PrecipitationType>,
    #[schema(required)]
    pub max_gust_ms: Option<f32>,
    #[schema(required)]
    pub model_run_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingFactor {
    pub kind: FactorKind,
    #[schema(required)]
    pub rating: Option<Rating>,
    /// By `kind`: total mm, minimum °C, minimum metres or maximum sustained m/s.
    #[schema(required)]
    pub value: Option<f32>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RoadCondition {
    Icy,
    Snowy,
    Ponding,
    Foggy,
    Windy,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RoadConditionsQuery {
    /// `west,south,east,north`; `west > east` crosses longitude 180.
    #[param(value_type = String)]
    pub bbox: BoundingBox,
    /// The Web Mercator zoom level for 256 px tiles, 8 or more. A fraction is rounded down.
    pub zoom: f64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoadCellList {
    /// Only cells that intersect the US.
    pub cells: Vec<RoadCell>,
    pub attribution: String,
    /// The oldest model run behind the cells.
    #[schema(required)]
    pub updated_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RoadCell {
    pub cell_id: String,
    pub lat: f64,
    pub lng: f64,
    /// West, south, east, north.
    #[schema(min_items = 4, max_items = 4)]
    pub bbox: [f64; 4],
    /// Most serious first.
    pub conditions: Vec<RoadCondition>,
    /// False when inputs are missing or too old: empty `conditions` then mean "unknown", not "nothing expected".
    pub has_forecast: bool,
}
