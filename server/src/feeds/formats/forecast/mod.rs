//! GRIB2 forecasts of the GFS and HRRR models.

mod grid;
mod index;
mod message;
mod quantity;
mod run;
mod step_reader;

pub use self::index::{ByteRange, select_byte_ranges};
pub use self::message::{FieldMessage, parse_messages};
pub use self::quantity::Quantity;
pub use self::run::{MAX_STEP_COUNT, ModelRun, get_max_step_count, group_runs};
