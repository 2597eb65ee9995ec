const EARTH_RADIUS_KM: f64 = 6371.0;

pub type Vector = (f32, f32, f32);

/// A point in Earth-centred Cartesian kilometres, where distances need no trigonometry and no case for longitude 180.
#[derive(Debug, Clone, Copy)]
pub struct Position(pub(crate) Vector);

impl Position {
    pub fn from_degrees(lat: f64, lng: f64) -> Self {
        let (sin_lat, cos_lat) = lat.to_radians().sin_cos();
        let (sin_lng, cos_lng) = lng.to_radians().sin_cos();
        let scale_to_km = |component: f64| (component * EARTH_RADIUS_KM) as f32;
        Self((scale_to_km(cos_lat * cos_lng), scale_to_km(cos_lat * sin_lng), scale_to_km(sin_lat)))
    }

    /// Returns the straight-line distance, which orders points as the haversine distance does.
    pub(crate) fn measure_chord_km(self, other: Self) -> f32 {
        let (Self((x, y, z)), Self((other_x, other_y, other_z))) = (self, other);
        ((x - other_x).powi(2) + (y - other_y).powi(2) + (z - other_z).powi(2)).sqrt()
    }
}
