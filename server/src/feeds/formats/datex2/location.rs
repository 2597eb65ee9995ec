//! A situation record's coordinates and road name.

use itertools::Itertools;
use roxmltree::Node;

use super::xml::NodeExt;
use crate::feeds::formats::road::geometry::{Location, create_coordinate, simplify_line};
use crate::geometry::Coordinate;

/// Endings of an `srsName` whose axes are latitude and longitude. ETRS89 (4258) is within a metre of WGS 84 (4326).
const GEOGRAPHIC_SYSTEMS: [&str; 6] = ["WGS84", "4326", "ETRS89", "4258", "LATLON", "LATLONH"];

/// Returns `None` for a record that is located only by a national table, such as ALERT-C, or in projected metres.
pub fn read_location(record: Node) -> Option<Location> {
    let location = find_location_element(record)?;
    let vertices = list_vertices(location);
    let position = find_point(location, &["locationForDisplay", "coordinatesForDisplay", "from", "pointCoordinates"])
        .or(vertices.first().copied())?;
    Some(Location { position, line: simplify_line(&vertices) })
}

pub fn read_road_name<'a>(record: Node<'a, 'a>) -> Option<&'a str> {
    let location = find_location_element(record)?;
    location.read_descendant_text("roadNumber").or_else(|| location.read_descendant_text("roadName"))
}

/// Other children, such as `alternativeRoute`, hold coordinates that are not the incident's.
fn find_location_element<'a>(record: Node<'a, 'a>) -> Option<Node<'a, 'a>> {
    record.find_child("locationReference").or_else(|| record.find_child("groupOfLocations"))
}

fn list_vertices(location: Node) -> Vec<Coordinate> {
    let vertices: Vec<_> = location.list_descendants("gmlLineString").filter_map(read_line_string).flatten().collect();
    if !vertices.is_empty() {
        return vertices;
    }
    let start = find_point(location, &["from", "linearCoordinatesStartPoint"]);
    let end = find_point(location, &["to", "linearCoordinatesEndPoint"]);
    start.into_iter().chain(end).collect()
}

/// Returns the first valid point in an element with the earliest of `names`.
fn find_point(location: Node, names: &[&'static str]) -> Option<Coordinate> {
    names.iter().flat_map(|name| location.list_descendants(name)).find_map(|point| {
        let read_degrees = |name| point.read_descendant_text(name)?.parse().ok();
        create_coordinate(read_degrees("latitude")?, read_degrees("longitude")?)
    })
}

fn read_line_string(line: Node) -> Option<Vec<Coordinate>> {
    if !line.attribute("srsName").is_none_or(is_geographic_system) {
        return None;
    }
    let dimension_count = if line.attribute("srsDimension") == Some("3") { 3 } else { 2 };
    let numbers: Vec<f64> = line.read_child_text("posList")?.split_whitespace().map(str::parse).try_collect().ok()?;
    Some(numbers.chunks_exact(dimension_count).filter_map(|axes| create_coordinate(axes[0], axes[1])).collect())
}

fn is_geographic_system(srs_name: &str) -> bool {
    let normalized_name = srs_name.replace(|character: char| !character.is_ascii_alphanumeric(), "").to_uppercase();
    GEOGRAPHIC_SYSTEMS.iter().any(|system| normalized_name.ends_with(system))
}
