use super::*;
use crate::geometry::Coordinate;

const START: Coordinate = Coordinate { lat: 51.0, lng: 4.0 };
const END: Coordinate = Coordinate { lat: 51.5, lng: 4.5 };

fn build_point(name: &str, Coordinate { lat, lng }: Coordinate) -> String {
    format!("<{name}><latitude>{lat}</latitude><longitude>{lng}</longitude></{name}>")
}

fn build_line(attributes: &str, positions: &str) -> String {
    format!("<gmlLineString {attributes}><posList>{positions}</posList></gmlLineString>")
}

fn parse_location(location: &str) -> (Coordinate, Vec<Coordinate>) {
    let record = parse_record(Record { location, ..ROADWORKS });
    (record.position, record.line)
}

#[test]
fn position_list_is_latitude_first() {
    assert_eq!(parse_location(&build_line("srsName='WGS 84'", "51 4 51.5 4.5")), (START, vec![START, END]));
}

#[test]
fn position_list_can_hold_heights() {
    assert_eq!(parse_location(&build_line("srsDimension='3'", "51 4 10 51.5 4.5 12")), (START, vec![START, END]));
}

#[test]
fn projected_position_list_is_ignored() {
    let location = build_line("srsName='25833'", "10 20 30 40") + &build_point("coordinatesForDisplay", START);

    assert_eq!(parse_location(&location), (START, Vec::new()));
}

#[test]
fn segment_starts_at_its_from_point() {
    assert_eq!(parse_location(&(build_point("to", END) + &build_point("from", START))), (START, vec![START, END]));
}

#[test]
fn display_point_is_preferred() {
    let location = build_point("pointCoordinates", END) + &build_point("locationForDisplay", START);

    assert_eq!(parse_location(&location).0, START);
}

#[test]
fn alternative_route_does_not_locate_a_record() {
    let content = format!("<alternativeRoute>{}</alternativeRoute>", ROADWORKS.location);

    let snapshot = parse_situation(&[Record { location: "<alertCPoint/>", content: &content, ..ROADWORKS }]);

    assert_eq!(snapshot.list_skip_reasons(), ["a WGS 84 position is missing"]);
}
