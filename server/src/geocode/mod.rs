//! Town search over the bundled gazetteer.

mod coordinate_text;
mod handlers;
pub mod schema;

pub use ambermile_gazetteer::preload_gazetteer;
use ambermile_gazetteer::{self as gazetteer, Position, Town};
use unicode_normalization::UnicodeNormalization;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use self::coordinate_text::parse_coordinate;
use self::schema::GeocodeResult;
use crate::coverage::is_in_us;
use crate::geometry::Coordinate;
use crate::state::SharedState;

pub fn build_routes() -> OpenApiRouter<SharedState> {
    OpenApiRouter::new().routes(routes!(handlers::search_towns)).routes(routes!(handlers::get_nearest_town))
}

/// Returns the coordinate that `query` spells, or up to 5 towns that match it. Towns near `origin` rank higher.
pub fn geocode_query(query: &str, origin: Option<Coordinate>) -> Vec<GeocodeResult> {
    if let Some(coordinate) = parse_coordinate(query) {
        return vec![describe_coordinate(coordinate)];
    }
    let query: String = query.nfkc().collect();
    gazetteer::search_towns(&query, origin.map(to_position)).into_iter().map(describe_town).collect()
}

/// Returns the town that `coordinate` lies in, else the nearest within 50 km, on the same side of the US border.
pub fn find_nearest_town(coordinate: Coordinate) -> Option<GeocodeResult> {
    let is_us_coordinate = is_in_us(coordinate);
    let is_on_same_side = |town: &Town| (town.region.country_code == "US") == is_us_coordinate;
    gazetteer::find_nearest_town(to_position(coordinate), is_on_same_side).map(describe_town)
}

fn to_position(coordinate: Coordinate) -> Position {
    Position::from_degrees(coordinate.lat, coordinate.lng)
}

fn describe_town(town: &Town) -> GeocodeResult {
    GeocodeResult {
        name: town.name.to_owned(),
        region: town.region.name.map(str::to_owned),
        country: Some(town.region.country_name.to_owned()),
        lat: town.lat,
        lng: town.lng,
    }
}

fn describe_coordinate(coordinate: Coordinate) -> GeocodeResult {
    let Coordinate { lat, lng } = coordinate;
    let (region, country) = find_nearest_town(coordinate).map(|town| (town.region, town.country)).unwrap_or_default();
    GeocodeResult { name: format!("{lat}, {lng}"), region, country, lat, lng }
}
