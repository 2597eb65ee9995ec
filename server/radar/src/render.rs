//! Draws reflectivity as translucent contour bands, in an indexed PNG.

use std::sync::LazyLock;

use crate::palette::{BAND_COUNT, BAND_WIDTH_DBZ, SHADES_PER_BAND, SNOW_OFFSET, TRANSPARENT_INDEX, build_palette};
use crate::raster::DBZ_PER_UNIT;
use crate::resample::{Filter, SAMPLE_COUNT, SampleRow, Window, select_level};
use crate::{Raster, TILE_SIZE, Tile};

const BANDS_PER_UNIT: f32 = DBZ_PER_UNIT / BAND_WIDTH_DBZ;
const EDGE_WIDTH_PX: f32 = 1.5;
/// Many echoes have no precipitation type. They take the type that prevails at this level, whose cells are 32 wide.
const SURROUNDING_LEVEL_INDEX: usize = 5;
/// Small, so that the surroundings decide only where the nearest cells do not.
const SURROUNDING_WEIGHT: f32 = 0.1;
/// Above 0, because the contour of 0 around isolated snow is the square outline of the filter.
const MIN_SNOW_SCORE: f32 = 0.03;

static TRANSPARENT_TILE: LazyLock<Vec<u8>> = LazyLock::new(|| encode_png(&create_transparent_pixels()));

type PixelRow = [u8; TILE_SIZE];

/// The rasters of one radar domain.
pub struct Layer<'a> {
    pub reflectivity: &'a Raster,
    /// Without it, every echo is drawn as rain.
    pub precipitation_type: Option<&'a Raster>,
}

/// Returns `tile` as a PNG. Where the echoes of several `layers` overlap, the last one shows.
pub fn render_tile(layers: &[Layer], tile: Tile) -> Vec<u8> {
    let mut pixels = None;
    for layer in layers {
        let level_index = select_level(layer.reflectivity, tile);
        let window = Window::new(layer.reflectivity, level_index, Filter::Mitchell, tile);
        if window.has_positive_cell() {
            let snow_scores = layer.precipitation_type.and_then(|raster| compute_snow_scores(raster, tile));
            let pixels = pixels.get_or_insert_with(create_transparent_pixels);
            draw_echoes(pixels, &window.compute_samples(), snow_scores.as_deref());
        }
    }
    pixels.map_or_else(|| TRANSPARENT_TILE.clone(), |pixels| encode_png(&pixels))
}

fn create_transparent_pixels() -> Vec<PixelRow> {
    vec![[TRANSPARENT_INDEX; TILE_SIZE]; TILE_SIZE]
}

/// Returns samples that exceed `MIN_SNOW_SCORE` where precipitation is snow, or `None` without snow near `tile`.
fn compute_snow_scores(precipitation_type: &Raster, tile: Tile) -> Option<Vec<SampleRow>> {
    let level_index = select_level(precipitation_type, tile);
    let [window, surroundings] = [level_index, SURROUNDING_LEVEL_INDEX.max(level_index + 1)]
        .map(|level_index| Window::new(precipitation_type, level_index, Filter::BSpline, tile));
    if !window.has_positive_cell() && !surroundings.has_positive_cell() {
        return None;
    }
    let mut scores = window.compute_samples();
    for (score, surrounding) in scores.as_flattened_mut().iter_mut().zip(surroundings.compute_samples().as_flattened())
    {
        *score += SURROUNDING_WEIGHT * surrounding;
    }
    Some(scores)
}

fn draw_echoes(pixels: &mut [PixelRow], reflectivity: &[SampleRow], snow_scores: Option<&[SampleRow]>) {
    for (row, pixels) in pixels.iter_mut().enumerate() {
        let shades = compute_shades(&reflectivity[row], &reflectivity[row + 1]);
        let snow_scores = snow_scores.map_or(&[0.0; SAMPLE_COUNT], |scores| &scores[row]);
        for ((pixel, &shade), &snow_score) in pixels.iter_mut().zip(&shades).zip(snow_scores) {
            let scale_offset = if snow_score > MIN_SNOW_SCORE { SNOW_OFFSET } else { 0 };
            *pixel = if shade > 0 { scale_offset + shade } else { *pixel };
        }
    }
}

/// Maps each sample to the shade of its band, or to a blend of two bands within `EDGE_WIDTH_PX` of their contour.
fn compute_shades(samples: &SampleRow, next_row_samples: &SampleRow) -> PixelRow {
    let mut shades = [0; TILE_SIZE];
    for (column, shade) in shades.iter_mut().enumerate() {
        let sample = samples[column];
        let gradient = (samples[column + 1] - sample).abs().max((next_row_samples[column] - sample).abs());
        let edge_width = (gradient * BANDS_PER_UNIT * EDGE_WIDTH_PX).clamp(f32::EPSILON, 1.0);
        // Cells are rounded down. Half a unit undoes that, and keeps a uniform area from lying on a contour.
        let band_position = (sample + 0.5) * BANDS_PER_UNIT;
        let nearest_contour = f32::from(round_to_byte(band_position.min((BAND_COUNT - 1) as f32)));
        let upper_band_share = ((band_position - nearest_contour) / edge_width + 0.5).clamp(0.0, 1.0);
        *shade = round_to_byte((nearest_contour - 1.0 + upper_band_share) * SHADES_PER_BAND as f32);
    }
    shades
}

/// Equals `value.round_ties_even() as u8`, which the compiler does not vectorise. From 2^23 up an `f32` has no
/// fraction, so the sum's lowest bits are the rounded value.
fn round_to_byte(value: f32) -> u8 {
    (value.clamp(0.0, 255.0) + 8_388_608.0).to_bits() as u8
}

fn encode_png(pixels: &[PixelRow]) -> Vec<u8> {
    let palette = build_palette();
    let mut bytes = Vec::new();
    let mut encoder = png::Encoder::new(&mut bytes, TILE_SIZE as u32, TILE_SIZE as u32);
    encoder.set_color(png::ColorType::Indexed);
    encoder.set_palette(palette.iter().flat_map(|&[red, green, blue, _]| [red, green, blue]).collect::<Vec<_>>());
    encoder.set_trns(palette.iter().map(|&[.., alpha]| alpha).collect::<Vec<_>>());
    encoder.set_compression(png::Compression::Fastest);
    encoder.set_filter(png::Filter::Up);
    let result = encoder.write_header().and_then(|mut writer| {
        writer.write_image_data(pixels.as_flattened())?;
        writer.finish()
    });
    result.expect("the pixels match the header, and the output is in memory");
    bytes
}
