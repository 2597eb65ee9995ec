//! Selects the messages of a GRIB2 file that a forecast uses.

use chrono::{DateTime, Utc};
use grib_reader::{GribFile, Message, ProductDefinition, ProductDefinitionTemplate, ReferenceTime};

use super::Quantity;
use super::grid::convert_grid;
use crate::feeds::formats::grib::convert_time;
use crate::feeds::{FeedError, FeedResult};
use crate::weather::grid::Grid;

/// From GRIB2 code table 4.10.
const AVERAGE: u8 = 0;
const ACCUMULATION: u8 = 1;

/// One field at one step, still packed.
pub struct FieldMessage {
    pub quantity: Quantity,
    pub run_at: DateTime<Utc>,
    /// The start of an accumulation or an average; `None` for instantaneous values.
    pub starts_at: Option<DateTime<Utc>>,
    pub valid_at: DateTime<Utc>,
    pub grid: Grid,
    /// A copy of this message alone, so that the rest of its file can be freed.
    file: GribFile,
    field_index: usize,
}

impl FieldMessage {
    /// Returns one value per grid point, in the file's units. A masked point is NaN.
    pub fn decode_values(&self) -> FeedResult<Vec<f32>> {
        Ok(self.file.message(self.field_index)?.read_flat_data_as_f32()?)
    }
}

pub fn parse_messages(bytes: Vec<u8>) -> FeedResult<Vec<FieldMessage>> {
    let file = GribFile::from_bytes(bytes)?;
    file.messages().filter_map(|message| Some(copy_message(&message, identify_quantity(&message)?))).collect()
}

fn identify_quantity(message: &Message<'_>) -> Option<Quantity> {
    let product = message.product_definition()?;
    let parameter = [message.metadata().discipline?, product.parameter_category, product.parameter_number];
    let surface = product.first_surface()?;
    let surface = (surface.surface_type, surface.scaled_value_f64().unwrap_or_default());
    let quantity = Quantity::from_grib_codes(parameter, surface)?;
    let has_expected_statistic = match quantity {
        Quantity::Precipitation => read_statistic(product) == Some(ACCUMULATION),
        _ => product.template_number() == 0 || read_statistic(product) == Some(AVERAGE),
    };
    has_expected_statistic.then_some(quantity)
}

fn read_statistic(product: &ProductDefinition) -> Option<u8> {
    let ProductDefinitionTemplate::StatisticalProcess(template) = &product.template else { return None };
    Some(template.interval.time_ranges.first()?.type_of_statistical_processing)
}

fn copy_message(message: &Message<'_>, quantity: Quantity) -> FeedResult<FieldMessage> {
    let require_time = |time: Option<ReferenceTime>| {
        convert_time(&time.ok_or_else(|| FeedError::malformed(format!("{quantity:?} has no valid forecast time")))?)
    };
    let is_interval = message.product_definition().and_then(read_statistic).is_some();
    Ok(FieldMessage {
        quantity,
        run_at: convert_time(message.reference_time())?,
        starts_at: is_interval.then(|| require_time(read_forecast_time(message))).transpose()?,
        valid_at: require_time(message.valid_time())?,
        grid: convert_grid(message.grid_definition())?,
        file: GribFile::from_bytes(message.raw_bytes().to_vec())?,
        field_index: message.metadata().field_index_in_message,
    })
}

fn read_forecast_time(message: &Message<'_>) -> Option<ReferenceTime> {
    message.reference_time().checked_add_forecast_time(message.forecast_time_unit()?, message.forecast_time()?)
}
