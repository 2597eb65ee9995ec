use ambermile_radar::{Grid, Raster};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize)]
pub enum Product {
    /// Values are in dBZ.
    Reflectivity,
    /// Values are MRMS `PrecipFlag` codes.
    PrecipitationType,
}

/// One product of one domain at one time. Scans with equal grids belong to the same domain.
#[derive(Serialize, Deserialize)]
pub struct Scan {
    pub id: Uuid,
    pub product: Product,
    pub observed_at: DateTime<Utc>,
    pub raster: Raster,
}

impl Scan {
    /// `values` has one value per cell of `grid`, row by row.
    pub fn new(product: Product, observed_at: DateTime<Utc>, grid: Grid, values: &[f32]) -> Self {
        let raster = match product {
            Product::Reflectivity => Raster::from_reflectivity(grid, values),
            Product::PrecipitationType => Raster::from_precipitation_flags(grid, values),
        };
        Self { id: Uuid::new_v4(), product, observed_at, raster }
    }
}
