//! The model fields that a forecast uses.

const GROUND: u8 = 1;
const ENTIRE_ATMOSPHERE: u8 = 10;
const HEIGHT_ABOVE_GROUND: u8 = 103;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum Quantity {
    Temperature,
    Humidity,
    Visibility,
    WindU,
    WindV,
    Gust,
    CloudCover,
    Precipitation,
    RainFlag,
    SnowFlag,
    IcePelletsFlag,
    FreezingRainFlag,
}

impl Quantity {
    /// `parameter` is the discipline, category and number; `surface` is the type and value of the first fixed surface.
    pub(super) fn from_grib_codes(parameter: [u8; 3], surface: (u8, f64)) -> Option<Self> {
        Some(match (parameter, surface) {
            ([0, 0, 0], (HEIGHT_ABOVE_GROUND, 2.0)) => Self::Temperature,
            ([0, 1, 1], (HEIGHT_ABOVE_GROUND, 2.0)) => Self::Humidity,
            ([0, 19, 0], (GROUND, _)) => Self::Visibility,
            ([0, 2, 2], (HEIGHT_ABOVE_GROUND, 10.0)) => Self::WindU,
            ([0, 2, 3], (HEIGHT_ABOVE_GROUND, 10.0)) => Self::WindV,
            ([0, 2, 22], (GROUND, _)) => Self::Gust,
            ([0, 6, 1], (ENTIRE_ATMOSPHERE, _)) => Self::CloudCover,
            ([0, 1, 8], (GROUND, _)) => Self::Precipitation,
            // Each flag has a WMO number and an older number from NCEP's local table.
            ([0, 1, 33 | 192], (GROUND, _)) => Self::RainFlag,
            ([0, 1, 34 | 193], (GROUND, _)) => Self::FreezingRainFlag,
            ([0, 1, 35 | 194], (GROUND, _)) => Self::IcePelletsFlag,
            ([0, 1, 36 | 195], (GROUND, _)) => Self::SnowFlag,
            _ => return None,
        })
    }

    pub(super) fn from_index_names(field: &str, level: &str) -> Option<Self> {
        Some(match (field, level) {
            ("TMP", "2 m above ground") => Self::Temperature,
            ("RH", "2 m above ground") => Self::Humidity,
            ("VIS", "surface") => Self::Visibility,
            ("UGRD", "10 m above ground") => Self::WindU,
            ("VGRD", "10 m above ground") => Self::WindV,
            ("GUST", "surface") => Self::Gust,
            ("TCDC", "entire atmosphere") => Self::CloudCover,
            ("APCP", "surface") => Self::Precipitation,
            ("CRAIN", "surface") => Self::RainFlag,
            ("CFRZR", "surface") => Self::FreezingRainFlag,
            ("CICEP", "surface") => Self::IcePelletsFlag,
            ("CSNOW", "surface") => Self::SnowFlag,
            _ => return None,
        })
    }
}
