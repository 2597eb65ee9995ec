use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::geometry::{Latitude, Longitude};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct GeocodeQuery {
    /// A town, optionally with its region or country, or `lat, lng`. 2 to 100 characters.
    pub q: String,
    /// With `lng`, ranks nearby results higher.
    #[param(value_type = Option<f64>)]
    pub lat: Option<Latitude>,
    #[param(value_type = Option<f64>)]
    pub lng: Option<Longitude>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct GeocodeResultList {
    pub results: Vec<GeocodeResult>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
pub struct GeocodeResult {
    pub name: String,
    #[schema(required)]
    pub region: Option<String>,
    #[schema(required)]
    pub country: Option<String>,
    pub lat: f64,
    pub lng: f64,
}
