//! The forecasts and observations of every feed, as one immutable value that is swapped whole.

use std::cmp::Reverse;
use std::collections::BTreeMap;
use std::sync::Arc;

use arc_swap::ArcSwap;
use chrono::{DateTime, Utc};

use super::forecast::ForecastRun;
use super::point::PointWeather;
use super::stations::StationIndex;
use crate::geometry::Coordinate;

pub type WeatherStore = ArcSwap<WeatherData>;

#[derive(Clone, Default)]
pub struct WeatherData {
    /// Feed ids and their runs, finest grid first, then newest first.
    forecasts: Vec<(String, Arc<ForecastRun>)>,
    stations_by_feed_id: BTreeMap<String, Arc<StationIndex>>,
}

impl WeatherData {
    /// Returns a copy in which `run` replaces the forecast of `feed_id`.
    pub fn with_forecast(&self, feed_id: &str, run: Arc<ForecastRun>) -> Self {
        let mut data = self.clone();
        data.forecasts.retain(|(id, _)| id != feed_id);
        data.forecasts.push((feed_id.to_owned(), run));
        data.forecasts
            .sort_by_key(|(id, run)| (run.grid.measure_column_spacing_m(0.0) as u32, Reverse(run.run_at), id.clone()));
        data
    }

    /// Returns a copy in which `stations` replaces the observations of `feed_id`.
    pub fn with_stations(&self, feed_id: &str, stations: Arc<StationIndex>) -> Self {
        let mut data = self.clone();
        data.stations_by_feed_id.insert(feed_id.to_owned(), stations);
        data
    }

    pub fn find_forecast(&self, feed_id: &str) -> Option<&ForecastRun> {
        self.forecasts.iter().find(|(id, _)| id == feed_id).map(|(_, run)| run.as_ref())
    }

    pub fn has_forecast(&self) -> bool {
        !self.forecasts.is_empty()
    }

    /// Finds the grid points and the station that describe `coordinate`.
    pub fn locate(&self, coordinate: Coordinate, now: DateTime<Utc>) -> PointWeather<'_> {
        let stations = self.stations_by_feed_id.values().flat_map(|index| index.list_nearby_stations(coordinate, now));
        let station = stations.min_by(|left, right| left.distance_m.total_cmp(&right.distance_m));
        PointWeather { station, ..self.locate_without_station(coordinate, now) }
    }

    pub fn locate_without_station(&self, coordinate: Coordinate, now: DateTime<Utc>) -> PointWeather<'_> {
        let forecasts = self.forecasts.iter().filter_map(|(_, run)| run.find_point(coordinate)).collect();
        PointWeather { coordinate, now_s: now.timestamp(), forecasts, station: None }
    }
}
