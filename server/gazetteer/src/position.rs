const EARTH_RADIUS_KM: f64 = 6371.0;

/// A point in Earth-centred Cartesian kilometres, where distances need no trigonometry and no case for longitude 180.
#[derive(Debug, Clone, Copy)]
pub struct Position(pub(crate) [f32; 3]);

impl Position {
    pub fn from_degrees(lat: f64, lng: f64) -> Self {
        let (sin_lat, cos_lat) = lat.to_radians().sin_cos();
        let (sin_lng, cos_lng) = lng.to_radians().sin_cos();
        Self([cos_lat * cos_lng, cos_lat * sin_lng, sin_lat].map(|component| (component * EARTH_RADIUS_KM) as f32))
    }

    /// Returns the straight-line distance, which orders points as the haversine distance does.
    pub(crate) fn measure_chord_km(self, other: Self) -> f32 {
        self.0.iter().zip(other.0).map(|(own, other)| (own - other).powi(2)).sum::<f32>().sqrt()
    }
}
