use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::geometry::BoundingBox;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct RadarFramesQuery {
    /// `west,south,east,north`. Selects the radar domain whose times are listed; the default is the largest.
    #[param(value_type = Option<String>)]
    pub bbox: Option<BoundingBox>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RadarFrameList {
    /// Oldest first.
    pub frames: Vec<RadarFrame>,
    pub attribution: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RadarFrame {
    pub id: String,
    pub observed_at: DateTime<Utc>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct RadarTilePath {
    pub frame_id: String,
    pub z: u8,
    pub x: u32,
    pub y: u32,
}
