use ambermile_dev::samples::incidents::IncidentSamples;
use chrono::TimeDelta;

use crate::support::TestApp;
use crate::support::incident::WORLD_BBOX;

/// Publishes the samples as a newly started development server does, and returns the count on the map.
async fn publish_samples(app: &TestApp) -> i32 {
    IncidentSamples::default().publish_samples(&app.state).await.unwrap();
    app.list_incidents(WORLD_BBOX).await.total_count
}

#[tokio::test]
async fn restart_does_not_duplicate_samples() {
    let app = TestApp::start().await;
    let initial_count = publish_samples(&app).await;

    let restarted_app = app.build_peer().start().await;

    assert!(initial_count > 0);
    assert_eq!(publish_samples(&restarted_app).await, initial_count);
}

#[tokio::test]
async fn samples_follow_the_clock() {
    let app = TestApp::start().await;
    let initial_count = publish_samples(&app).await;

    app.clock.advance_by(TimeDelta::days(30));

    assert_eq!(publish_samples(&app).await, initial_count);
}
