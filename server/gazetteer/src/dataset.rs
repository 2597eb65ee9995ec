//! Reads the bundled tables, whose columns `data/README.md` describes.

use std::collections::{BTreeSet, HashMap};
use std::sync::LazyLock;

use flate2::read::GzDecoder;

use crate::key::Key;
use crate::position::Position;

/// Replaces a population that GeoNames does not know and gives as 0.
const MIN_POPULATION: f32 = 400.0;

static REGION_TABLE: LazyLock<String> = LazyLock::new(|| decompress_table(include_bytes!("../../data/regions.tsv.gz")));
static TOWN_TABLE: LazyLock<String> = LazyLock::new(|| decompress_table(include_bytes!("../../data/towns.tsv.gz")));
pub static REGIONS: LazyLock<HashMap<&str, Region>> =
    LazyLock::new(|| REGION_TABLE.lines().map(parse_region).collect());
pub static TOWNS: LazyLock<Vec<Town>> = LazyLock::new(|| TOWN_TABLE.lines().map(parse_town).collect());

pub struct Town {
    pub name: &'static str,
    pub region: &'static Region,
    pub lat: f64,
    pub lng: f64,
    /// Separated by commas.
    pub(crate) alternate_names: &'static str,
    pub(crate) position: Position,
    pub(crate) population: f32,
    /// Whether this is a part of a city, such as Hollywood.
    pub(crate) is_district: bool,
}

/// A state, province or other first-level subdivision of a country.
pub struct Region {
    pub name: Option<&'static str>,
    pub country_name: &'static str,
    /// ISO 3166-1 alpha-2.
    pub country_code: &'static str,
    /// What can follow a town's name in a query: "IL", "USA", "Illinois, United States", or nothing.
    pub(crate) qualifiers: BTreeSet<Key>,
}

fn parse_town(line: &'static str) -> Town {
    let [name, region_code, lat, lng, population, kind, alternate_names] = split_columns(line);
    let [lat, lng, population] =
        [lat, lng, population].map(|number| number.parse().expect("bundled column is numeric"));
    Town {
        name,
        region: &REGIONS[region_code],
        lat,
        lng,
        alternate_names,
        position: Position::from_degrees(lat, lng),
        population: MIN_POPULATION.max(population as f32),
        is_district: kind == "district",
    }
}

fn parse_region(line: &'static str) -> (&'static str, Region) {
    let [code, name, abbreviation, country_name, country_aliases] = split_columns(line);
    let country_code = &code[..2];
    let qualifiers = country_aliases
        .split(',')
        .chain([country_name, country_code, ""])
        .flat_map(|country| [name, abbreviation, ""].map(|region| Key::from_text(&[region, country].concat())))
        .collect();
    (code, Region { name: (!name.is_empty()).then_some(name), country_name, country_code, qualifiers })
}

fn decompress_table(gzip_bytes: &[u8]) -> String {
    std::io::read_to_string(GzDecoder::new(gzip_bytes)).expect("bundled table is gzipped text")
}

fn split_columns<const COLUMN_COUNT: usize>(line: &str) -> [&str; COLUMN_COUNT] {
    let mut columns = line.splitn(COLUMN_COUNT, '\t');
    std::array::from_fn(|_| columns.next().expect("bundled row has every column"))
}
