use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::provider::{ProviderRecord, ProviderSnapshot, apply_provider_snapshot};
use ambermile_server::incidents::schedule::Schedule;
use ambermile_server::incidents::schema::IncidentType;
use ambermile_server::incidents::{PROVIDER_STALE_AGE, set_feed_updated_at};
use ambermile_server::state::AppState;
use chrono::{DateTime, DurationRound, TimeDelta, Utc};
use rand::rngs::StdRng;
use rand::{Rng, SeedableRng};

use super::SampleOptions;
use crate::samples::{CHICAGO, SAMPLE_ATTRIBUTION};

const FEED_ID: &str = "sample-incidents";

struct ProviderSample {
    incident_type: IncidentType,
    /// The marker is at the first.
    positions: &'static [Coordinate],
    description: &'static str,
    age_hours: i64,
    remaining_hours: Option<i64>,
}

const SAMPLES: &[ProviderSample] = &[
    ProviderSample {
        incident_type: IncidentType::Closure,
        positions: &[Coordinate { lat: 41.887, lng: -87.62807 }, Coordinate { lat: 41.88681, lng: -87.634 }],
        description: "Upper Wacker Dr closed in both directions between State St and Wells St for viaduct repairs. \
            Use Lower Wacker Dr or Lake St. Buses are rerouted, and the Riverwalk entrances stay open.",
        age_hours: 3,
        remaining_hours: Some(9),
    },
    ProviderSample {
        incident_type: IncidentType::Construction,
        positions: &[
            Coordinate { lat: 41.87566, lng: -87.696 },
            Coordinate { lat: 41.87425, lng: -87.70601 },
            Coordinate { lat: 41.87377, lng: -87.72 },
        ],
        description: "I-290 westbound: right lane closed from California Ave to Independence Blvd for resurfacing.",
        age_hours: 2,
        remaining_hours: Some(7),
    },
    ProviderSample {
        incident_type: IncidentType::Construction,
        positions: &[Coordinate { lat: 41.93929, lng: -87.70801 }, Coordinate { lat: 41.94649, lng: -87.71852 }],
        description: "Kennedy Expy express lanes closed between Belmont Ave and Addison St for bridge work.",
        age_hours: 72,
        remaining_hours: None,
    },
    ProviderSample {
        incident_type: IncidentType::Event,
        positions: &[Coordinate { lat: 41.857, lng: -87.61599 }],
        description: "Game at Soldier Field. Expect heavy traffic on Lake Shore Dr near 18th Dr.",
        age_hours: 1,
        remaining_hours: Some(5),
    },
    ProviderSample {
        incident_type: IncidentType::Closure,
        positions: &[Coordinate { lat: 41.857, lng: -87.61599 }],
        description: "Lake Shore Dr southbound: exit to 18th Dr closed during the game.",
        age_hours: 1,
        remaining_hours: Some(5),
    },
    ProviderSample {
        incident_type: IncidentType::Construction,
        positions: &[Coordinate { lat: 41.857, lng: -87.61599 }],
        description: "Lake Shore Dr northbound: shoulder closed at 18th Dr for barrier repairs.",
        age_hours: 26,
        remaining_hours: Some(30),
    },
    ProviderSample {
        incident_type: IncidentType::Other,
        positions: &[Coordinate { lat: 41.857, lng: -87.61599 }],
        description: "Traffic signal out at 18th Dr. Treat the junction as an all-way stop.",
        age_hours: 1,
        remaining_hours: None,
    },
    ProviderSample {
        incident_type: IncidentType::Construction,
        positions: &[Coordinate { lat: 41.90999, lng: -87.7165 }],
        description: "North Ave down to one lane each way at Central Park Ave for water main work.",
        age_hours: 50,
        remaining_hours: Some(96),
    },
];

pub async fn publish_provider_samples(app: &AppState, options: SampleOptions) -> anyhow::Result<()> {
    let now = app.clock.now();
    // Whole hours keep the records unchanged between refreshes.
    let hour_start = now.duration_trunc(TimeDelta::hours(1))?;
    let sample_records = SAMPLES.iter().enumerate().map(|(index, sample)| build_record(index, sample, hour_start));
    let records = sample_records.chain((0..options.extra_count).map(build_extra_record)).collect();
    apply_provider_snapshot(app, ProviderSnapshot { feed_id: FEED_ID, attribution: SAMPLE_ATTRIBUTION, records })
        .await?;

    let updated_at = if options.is_provider_data_stale { now - PROVIDER_STALE_AGE * 2 } else { now };
    set_feed_updated_at(app, FEED_ID, Some(updated_at));
    Ok(())
}

fn build_record(index: usize, sample: &ProviderSample, hour_start: DateTime<Utc>) -> ProviderRecord {
    let starts_at = hour_start - TimeDelta::hours(sample.age_hours);
    let ends_at = sample.remaining_hours.map(|hours| hour_start + TimeDelta::hours(hours));
    ProviderRecord {
        provider_ref: format!("sample-{index}"),
        incident_type: sample.incident_type,
        position: sample.positions[0],
        line: if sample.positions.len() > 1 { sample.positions.to_vec() } else { Vec::new() },
        description: Some(sample.description.to_owned()),
        schedule: Schedule::from_interval(Some(starts_at), ends_at),
    }
}

/// The longitude range stays west of the lake shore.
fn build_extra_record(index: u16) -> ProviderRecord {
    let mut generator = StdRng::seed_from_u64(index.into());
    let lat = CHICAGO.lat + generator.random_range(-0.07..0.06);
    let lng = CHICAGO.lng + generator.random_range(-0.06..0.015);
    ProviderRecord {
        provider_ref: format!("extra-{index}"),
        incident_type: IncidentType::Construction,
        position: Coordinate { lat, lng },
        line: Vec::new(),
        description: Some("One lane closed for utility work.".to_owned()),
        schedule: Schedule::from_interval(None, None),
    }
}
