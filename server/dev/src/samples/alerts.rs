//! A winter weather advisory over Chicago, and `PUT /dev/alerts`, which replaces it.

use std::sync::Arc;

use ambermile_server::alerts::schema::{Alert, AlertArea, AlertSeverity};
use ambermile_server::alerts::{AlertSnapshot, IndexedAlert};
use ambermile_server::extract::Json;
use ambermile_server::geometry::Coordinate;
use ambermile_server::state::SharedState;
use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::put;
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use geo::{MultiPolygon, Polygon};
use parking_lot::Mutex;
use serde::Deserialize;

use super::{CHICAGO, SAMPLE_ATTRIBUTION};
use crate::routes::DevState;

/// The area's closed ring, as longitude and latitude offsets from its centre.
const RING_OFFSETS_DEG: [[f64; 2]; 7] =
    [[-0.115, 0.045], [-0.12, -0.02], [-0.075, -0.06], [0.048, -0.052], [0.044, 0.0], [0.018, 0.055], [-0.115, 0.045]];

const DESCRIPTION: &str = "\
* WHAT...Snow totalling 2 to 4 inches, with a thin coat of ice on
untreated surfaces.

* WHERE...Central Cook County, including downtown Chicago.

* IMPACTS...Roads will be slick, above all on bridges and ramps.
Visibility will drop to about a mile in the heavier bursts of snow.";

/// A field that a request omits takes the value of the sample advisory.
#[derive(Deserialize)]
#[serde(default, deny_unknown_fields, rename_all = "camelCase")]
struct SampleAlert {
    /// Defaults to `series_id`.
    id: Option<String>,
    /// Defaults to one that is derived from `event`.
    series_id: Option<String>,
    event: String,
    severity: AlertSeverity,
    /// Defaults to 3 hours before the current hour.
    start: Option<DateTime<Utc>>,
    /// Defaults to 5 hours after the current hour.
    end: Option<DateTime<Utc>>,
    description: String,
    instruction: Option<String>,
    area_description: String,
    center: Coordinate,
    /// When false, the alert still applies around `center`, but its `area` is null.
    has_area: bool,
}

impl Default for SampleAlert {
    fn default() -> Self {
        Self {
            id: None,
            series_id: None,
            event: "Winter Weather Advisory".to_owned(),
            severity: AlertSeverity::Moderate,
            start: None,
            end: None,
            description: DESCRIPTION.to_owned(),
            instruction: Some("Drive slowly, brake early and keep well back from the vehicle ahead.".to_owned()),
            area_description: "Central Cook County".to_owned(),
            center: CHICAGO,
            has_area: true,
        }
    }
}

impl SampleAlert {
    fn to_indexed_alert(&self, current_hour: DateTime<Utc>) -> IndexedAlert {
        let ring = RING_OFFSETS_DEG.map(|[east, north]| [self.center.lng + east, self.center.lat + north]).to_vec();
        let shape = MultiPolygon::from(Polygon::new(ring.clone().into(), Vec::new()));
        let default_series_id = || format!("sample-{}", self.event.to_lowercase().replace(' ', "-"));
        let series_id = self.series_id.clone().unwrap_or_else(default_series_id);
        let alert = Alert {
            id: self.id.clone().unwrap_or_else(|| series_id.clone()),
            series_id,
            event: self.event.clone(),
            severity: self.severity,
            start: self.start.unwrap_or(current_hour - TimeDelta::hours(3)),
            end: self.end.unwrap_or(current_hour + TimeDelta::hours(5)),
            description: self.description.clone(),
            instruction: self.instruction.clone(),
            area_description: self.area_description.clone(),
            area: self.has_area.then(|| AlertArea::MultiPolygon { coordinates: vec![vec![ring]] }),
        };
        IndexedAlert::new(&alert, &[&shape], alert.end)
    }
}

pub struct AlertSamples {
    alerts: Mutex<Vec<SampleAlert>>,
}

impl Default for AlertSamples {
    fn default() -> Self {
        Self { alerts: Mutex::new(vec![SampleAlert::default()]) }
    }
}

impl AlertSamples {
    pub async fn publish_samples(&self, app: &SharedState) -> anyhow::Result<()> {
        self.publish_snapshot(app);
        Ok(())
    }

    fn publish_snapshot(&self, app: &SharedState) {
        // The lock is held until the snapshot is replaced, so that a periodic refresh cannot undo a request.
        let sample_alerts = self.alerts.lock();
        let now = app.clock.now();
        let current_hour = now.duration_trunc(TimeDelta::hours(1)).unwrap_or(now);
        let alerts = sample_alerts.iter().map(|alert| alert.to_indexed_alert(current_hour)).collect();
        app.alerts.replace_snapshot(Some(AlertSnapshot::new(alerts, now, SAMPLE_ATTRIBUTION.to_owned())));
    }
}

pub fn build_routes() -> Router<Arc<DevState>> {
    Router::new().route("/dev/alerts", put(replace_alerts))
}

#[derive(Deserialize)]
struct ReplaceAlertsRequest {
    alerts: Vec<SampleAlert>,
}

async fn replace_alerts(State(state): State<Arc<DevState>>, Json(request): Json<ReplaceAlertsRequest>) -> StatusCode {
    *state.samples.alerts.alerts.lock() = request.alerts;
    state.samples.alerts.publish_snapshot(&state.app);
    StatusCode::NO_CONTENT
}
