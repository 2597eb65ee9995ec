mod corrupt_files;
mod directory_feed;
mod fake_model;
mod forecast_samples;
mod forecast_window;
mod observation_samples;
mod rating;
mod road_conditions;
mod snapshot;
mod stations;
mod template_feed;

use ambermile_dev::samples::weather::RunLayout;
use ambermile_server::geometry::{BoundingBox, Coordinate};
use ambermile_server::weather::StepValues;
use chrono::{DateTime, Utc};
use serde_json::Value;

use crate::support::{TestApp, get_sample_path};

const CHICAGO: Coordinate = Coordinate { lat: 41.9, lng: -87.7 };
const REGION: BoundingBox = BoundingBox { west: -91.0, south: 39.0, east: -85.0, north: 45.0 };

impl TestApp {
    /// Describes a 1° run over `REGION` from the current clock hour, which is 12:00 by default.
    fn create_run_layout(&self) -> RunLayout {
        RunLayout::new(REGION, 1.0, self.state.clock.now())
    }

    fn publish_run(
        &self,
        feed_id: &str,
        layout: RunLayout,
        get_values: impl Fn(Coordinate, DateTime<Utc>) -> StepValues + Sync,
    ) {
        let run = layout.create_run(get_values);
        self.state.weather.rcu(|data| data.with_forecast(feed_id, run.clone()));
    }

    fn publish_uniform_run(&self, values: StepValues) {
        self.publish_run("model", self.create_run_layout(), |_, _| values);
    }

    async fn get_weather(&self, coordinate: Coordinate) -> Value {
        self.get(&format!("/weather?lat={}&lng={}", coordinate.lat, coordinate.lng)).await.json()
    }

    async fn get_driving_forecast(&self) -> Value {
        self.get_weather(CHICAGO).await["drivingForecast"].take()
    }
}

/// Collects the field `name` of each object in `array`.
fn collect_field(array: &Value, name: &str) -> Value {
    array.as_array().unwrap().iter().map(|object| object[name].clone()).collect()
}

/// Returns the bytes and expected values of each real file whose path ends with `suffix`.
fn list_samples(suffix: &str) -> Vec<(String, Vec<u8>, Value)> {
    let read_sample = |path: &str| std::fs::read(get_sample_path("weather").join(path)).unwrap();
    let expected: Value = serde_json::from_slice(&read_sample("expected.json")).unwrap();
    let files = expected["files"].as_object().unwrap().iter().filter(|(path, _)| path.ends_with(suffix));
    let samples: Vec<_> = files.map(|(path, values)| (path.clone(), read_sample(path), values.clone())).collect();
    assert!(!samples.is_empty(), "no sample ends with {suffix}");
    samples
}
