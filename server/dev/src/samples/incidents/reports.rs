use ambermile_server::error::ErrorCode;
use ambermile_server::geometry::Coordinate;
use ambermile_server::incidents::reports::create_report;
use ambermile_server::incidents::schema::{CreateIncidentRequest, ReportType, VoteKind};
use ambermile_server::incidents::votes::store_vote;
use ambermile_server::profile::{find_or_create_profile, store_display_name};
use ambermile_server::state::AppState;
use uuid::Uuid;

const USER_NAMES: [&str; 8] =
    ["NightShift", "LoopRunner", "LakeEffect", "MartaK", "SouthSideSam", "Ike_Commuter", "Rosa312", "WindyCityWheels"];

struct ReportSample {
    report_type: ReportType,
    position: Coordinate,
    note: &'static str,
    age_minutes: u32,
    /// Less than the number of `USER_NAMES`.
    confirm_count: usize,
}

const SAMPLES: &[ReportSample] = &[
    ReportSample {
        report_type: ReportType::Accident,
        position: Coordinate { lat: 41.87452, lng: -87.64504 },
        note: "Two left lanes blocked just past the interchange. Keep right.",
        age_minutes: 12,
        confirm_count: 4,
    },
    ReportSample {
        report_type: ReportType::HeavyTraffic,
        position: Coordinate { lat: 41.91646, lng: -87.66907 },
        note: "Inbound Kennedy is crawling from Armitage to Ohio",
        age_minutes: 7,
        confirm_count: 3,
    },
    ReportSample {
        report_type: ReportType::Ponding,
        position: Coordinate { lat: 41.91899, lng: -87.62906 },
        note: "Slush and standing water across the two right lanes",
        age_minutes: 38,
        confirm_count: 2,
    },
    ReportSample {
        report_type: ReportType::Pothole,
        position: Coordinate { lat: 41.89581, lng: -87.683 },
        note: "Deep one in the right lane",
        age_minutes: 190,
        confirm_count: 5,
    },
    ReportSample {
        report_type: ReportType::StalledVehicle,
        position: Coordinate { lat: 41.84434, lng: -87.65324 },
        note: "Box truck on the shoulder with its hazards on",
        age_minutes: 9,
        confirm_count: 1,
    },
    ReportSample {
        report_type: ReportType::HeavyTraffic,
        position: Coordinate { lat: 41.87545, lng: -87.66899 },
        note: "Outbound Ike is stop and go at Ashland",
        age_minutes: 4,
        confirm_count: 6,
    },
    ReportSample {
        report_type: ReportType::Debris,
        position: Coordinate { lat: 41.87139, lng: -87.748 },
        note: "Ladder in the middle lane near the Cicero exit",
        age_minutes: 16,
        confirm_count: 2,
    },
    ReportSample {
        report_type: ReportType::HeavyTraffic,
        position: Coordinate { lat: 41.857, lng: -87.61599 },
        note: "Stadium traffic backed up to the Stevenson",
        age_minutes: 6,
        confirm_count: 2,
    },
    ReportSample {
        report_type: ReportType::Pothole,
        position: Coordinate { lat: 41.85293, lng: -87.624 },
        note: "",
        age_minutes: 320,
        confirm_count: 0,
    },
    ReportSample {
        report_type: ReportType::Accident,
        position: Coordinate { lat: 41.823, lng: -87.63064 },
        note: "Spinout in the express lanes, police on scene",
        age_minutes: 21,
        confirm_count: 3,
    },
    ReportSample {
        report_type: ReportType::Other,
        position: Coordinate { lat: 41.94016, lng: -87.6382 },
        note: "Plows running three abreast northbound",
        age_minutes: 14,
        confirm_count: 1,
    },
];

/// Posts the samples that are not on the map. The duplicate rule refuses the others, also after a restart.
pub async fn publish_report_samples(app: &AppState) -> anyhow::Result<()> {
    let mut user_ids = Vec::new();
    for name in USER_NAMES {
        user_ids.push(find_or_create_user(app, name).await?);
    }
    for sample in SAMPLES {
        post_sample(app, sample, user_ids[0], &user_ids[1..=sample.confirm_count]).await?;
        user_ids.rotate_left(1);
    }
    Ok(())
}

async fn find_or_create_user(app: &AppState, name: &str) -> anyhow::Result<Uuid> {
    let email = format!("{}@example.com", name.to_lowercase());
    let profile = find_or_create_profile(&app.database, &email, app.clock.now()).await?;
    if profile.display_name.is_none() {
        store_display_name(&app.database, profile.id, name).await?;
    }
    Ok(profile.id)
}

async fn post_sample(
    app: &AppState,
    sample: &ReportSample,
    reporter_id: Uuid,
    voter_ids: &[Uuid],
) -> anyhow::Result<()> {
    let (lat, lng) = (sample.position.lat.try_into()?, sample.position.lng.try_into()?);
    let request = CreateIncidentRequest {
        local_id: Uuid::new_v4().to_string(),
        report_type: sample.report_type,
        lat,
        lng,
        note: Some(sample.note.to_owned()),
        device_lat: lat,
        device_lng: lng,
        is_marker_moved: false,
        age_seconds: sample.age_minutes * 60,
    };
    let report = match create_report(app, reporter_id, request).await {
        Err(error) if error.code == ErrorCode::DuplicateIncident => return Ok(()),
        result => result?,
    };
    for &voter_id in voter_ids {
        store_vote(app, voter_id, report.row.id, VoteKind::Confirm).await?;
    }
    Ok(())
}
