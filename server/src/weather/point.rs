//! The weather at one coordinate: chooses the model for a window and combines it with the nearest station.

use std::cmp::Reverse;

use chrono::{DateTime, Utc};

use super::StepValues;
use super::forecast::{ForecastRun, MAX_RUN_AGE_S, PointForecast};
use super::schema::{Hazard, Rating};
use super::stations::{NearbyStation, StationReadings};
use super::window::{HOUR_S, Window, WindowSummary};
use crate::geometry::Coordinate;

pub struct PointWeather<'a> {
    pub(super) coordinate: Coordinate,
    pub(super) now_s: i64,
    /// Finest grid first.
    pub(super) forecasts: Vec<PointForecast<'a>>,
    pub(super) station: Option<NearbyStation<'a>>,
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Assessment {
    pub rating: Rating,
    /// Most serious first.
    pub hazards: Vec<Hazard>,
}

pub(super) struct WindowWeather<'a> {
    pub run: Option<&'a ForecastRun>,
    /// The values at the start of the window. For a window that starts now, these are the current readings.
    pub first_sample: StepValues,
    pub summary: WindowSummary,
}

impl<'a> PointWeather<'a> {
    /// Rates the hour that begins at `starts_at`. Returns `None` where there is no current forecast.
    pub fn rate_hour(&self, starts_at: DateTime<Utc>) -> Option<Assessment> {
        let summary = self.evaluate_window(Window::new(starts_at, HOUR_S)).summary;
        Some(Assessment { rating: summary.rate_driving()?, hazards: summary.list_hazards() })
    }

    /// Uses the finest current run that covers `window` and gives a rating, else the run that covers most of it.
    pub(super) fn evaluate_window(&self, window: Window) -> WindowWeather<'a> {
        self.forecasts
            .iter()
            .filter(|forecast| self.is_current_for(forecast, window))
            .map(|forecast| self.combine_sources(Some(forecast), window, true))
            .find(|weather| weather.summary.rate_driving().is_some())
            .unwrap_or_else(|| {
                let forecast =
                    self.forecasts.iter().min_by_key(|forecast| Reverse(forecast.measure_coverage_s(window)));
                let is_current = forecast.is_some_and(|forecast| self.is_current_for(forecast, window));
                self.combine_sources(forecast, window, is_current)
            })
    }

    /// Returns the station's readings if `window` has started.
    fn find_station_readings(&self, window: Window) -> Option<&'a StationReadings> {
        self.station.filter(|_| window.start_s <= self.now_s).map(|station| &station.observation.readings)
    }

    fn is_current_for(&self, forecast: &PointForecast<'_>, window: Window) -> bool {
        self.now_s - forecast.run.run_at.timestamp() < MAX_RUN_AGE_S
            && forecast.measure_coverage_s(window) == window.get_duration_s()
    }

    fn combine_sources(
        &self,
        forecast: Option<&PointForecast<'a>>,
        window: Window,
        has_current_forecast: bool,
    ) -> WindowWeather<'a> {
        let mut summary = WindowSummary::new(has_current_forecast);
        let mut first_sample = StepValues::default();
        if let Some(forecast) = forecast {
            forecast.extend_summary(&mut summary, window);
            first_sample = forecast.interpolate_values(window.start_s);
            let rotate_wind = |wind_deg| forecast.run.grid.rotate_to_true_north(wind_deg, self.coordinate.lng);
            first_sample.wind_deg = first_sample.wind_deg.map(rotate_wind);
        }
        if let Some(readings) = self.find_station_readings(window) {
            first_sample = readings.fill_from_forecast(first_sample);
            if let Some(precipitation_type) = readings.precipitation_type {
                summary.add_precipitation_type(precipitation_type);
            }
        }
        summary.add_sample(&first_sample);
        WindowWeather { run: forecast.map(|forecast| forecast.run), first_sample, summary }
    }
}
