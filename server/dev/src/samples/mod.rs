//! Sample data, generated relative to the clock.

pub mod alerts;
pub mod incidents;
pub mod radar;
pub mod weather;

use std::sync::Arc;

use ambermile_server::geometry::Coordinate;
use ambermile_server::state::SharedState;
use axum::Router;

use crate::routes::DevState;

pub const SAMPLE_ATTRIBUTION: &str = "Sample data";
/// The position of the sample driver, at the centre of the sample incidents, alert and snow band.
pub const CHICAGO: Coordinate = Coordinate { lat: 41.8885, lng: -87.6563 };
const KM_PER_DEGREE: f64 = 111.2;

#[derive(Debug, Clone, Copy, PartialEq, Eq, clap::ValueEnum)]
pub enum SampleKind {
    Weather,
    Alerts,
    Radar,
    Incidents,
}

#[derive(Default)]
pub struct Samples {
    pub enabled_kinds: Vec<SampleKind>,
    pub weather: weather::WeatherSamples,
    pub alerts: alerts::AlertSamples,
    pub radar: radar::RadarSamples,
    pub incidents: incidents::IncidentSamples,
}

impl Samples {
    /// Brings every enabled kind up to the clock's time. Runs at start-up, every minute and when the clock moves.
    pub async fn publish_all(&self, app: &SharedState) {
        for kind in &self.enabled_kinds {
            let result = match kind {
                SampleKind::Weather => self.weather.publish_samples(app).await,
                SampleKind::Alerts => self.alerts.publish_samples(app).await,
                SampleKind::Radar => self.radar.publish_samples(app).await,
                SampleKind::Incidents => self.incidents.publish_samples(app).await,
            };
            if let Err(error) = result {
                tracing::error!(?kind, %error, "cannot publish sample data");
            }
        }
    }
}

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new().merge(alerts::build_routes()).merge(incidents::build_routes()).merge(weather::build_routes())
}

/// Returns how far east and north of `CHICAGO` a nearby `coordinate` lies.
fn measure_offset_km(coordinate: Coordinate) -> (f64, f64) {
    let east_km = (coordinate.lng - CHICAGO.lng) * KM_PER_DEGREE * CHICAGO.lat.to_radians().cos();
    (east_km, (coordinate.lat - CHICAGO.lat) * KM_PER_DEGREE)
}
