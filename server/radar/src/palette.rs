//! The colours of rain and snow. The app's legend shows the same scales.

use std::array;

pub const BAND_WIDTH_DBZ: f32 = 5.0;
pub const BAND_COUNT: usize = 13;
/// The palette has this many entries from one band's colour to the next, for anti-aliased edges.
pub const SHADES_PER_BAND: usize = 4;
/// The index of the first snow shade. The rain shades precede it.
pub const SNOW_OFFSET: u8 = ((BAND_COUNT - 1) * SHADES_PER_BAND + 1) as u8;
pub const TRANSPARENT_INDEX: u8 = 0;

/// The RGBA colours of rain and of snow, in bands from `MIN_DBZ` up. Snow reflects weakly, so its scale starts and
/// peaks lower.
const BAND_COLORS: [(u32, u32); BAND_COUNT] = [
    (0x22a45d00, 0x4c6fe000), // -5 dBZ
    (0x22a45d00, 0x4c6fe059), // 0 dBZ
    (0x22a45d40, 0x4c6fe08c), // 5 dBZ
    (0x22a45d66, 0x6285e799), // 10 dBZ
    (0x22a45d94, 0x789aee9e), // 15 dBZ
    (0x4fc05c99, 0x8fb0f5a6), // 20 dBZ
    (0x7ddc5a9e, 0xb4caf8a6), // 25 dBZ
    (0xbdde50a6, 0xdae5fca6), // 30 dBZ
    (0xfde047ad, 0xffffffad), // 35 dBZ
    (0xfcb941b3, 0xffffffb3), // 40 dBZ
    (0xfb923cb8, 0xffffffb8), // 45 dBZ
    (0xf56b40bf, 0xffffffbf), // 50 dBZ
    (0xef4444c7, 0xffffffc7), // 55 dBZ
];

/// Returns the RGBA colour of each palette index.
pub fn build_palette() -> Vec<[u8; 4]> {
    let rain_shades = build_shades(BAND_COLORS.map(|(rain, _)| rain));
    let snow_shades = build_shades(BAND_COLORS.map(|(_, snow)| snow));
    rain_shades.chain(snow_shades).collect()
}

fn build_shades(band_colors: [u32; BAND_COUNT]) -> impl Iterator<Item = [u8; 4]> {
    (0..usize::from(SNOW_OFFSET)).map(move |shade| {
        let lower = band_colors[shade / SHADES_PER_BAND].to_be_bytes().map(f32::from);
        let upper = band_colors[shade.div_ceil(SHADES_PER_BAND)].to_be_bytes().map(f32::from);
        let fraction = (shade % SHADES_PER_BAND) as f32 / SHADES_PER_BAND as f32;
        array::from_fn(|channel| (lower[channel] + (upper[channel] - lower[channel]) * fraction) as u8)
    })
}
