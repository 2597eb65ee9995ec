//! Search over the bundled GeoNames towns, by name and by position. Each index is built at its first use.
//!
//! It is a crate of its own so that debug builds can optimise it: unoptimised, indexing takes seconds.

mod dataset;
mod extent_index;
mod key;
mod name_index;
mod position;
mod query;
mod ranking;
mod search;

use std::sync::LazyLock;

pub use self::dataset::{Region, Town};
pub use self::extent_index::find_nearest_town;
pub use self::position::Position;
pub use self::search::search_towns;

/// Builds every index now, so that no request waits for one.
pub fn preload_gazetteer() {
    LazyLock::force(&name_index::TIERS);
    LazyLock::force(&query::KNOWN_QUALIFIERS);
    LazyLock::force(&extent_index::EXTENTS);
}
