//! Coordinates as people type or paste them: `41.88, -87.63`, `41,88 N 87,63 W` or `41°52'48"N 87°37'48"W`.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use crate::geometry::Coordinate;

static COORDINATE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let (lat, lng) = (build_angle_pattern("lat", "NS"), build_angle_pattern("lng", "EW"));
    Regex::new(&format!(r"(?ix) ^ [\s(\[]* {lat} [\s,;]+ {lng} [\s)\]]* $")).expect("pattern is valid")
});

fn build_angle_pattern(axis: &str, hemisphere_letters: &str) -> String {
    format!(
        r#"(?<{axis}_minus> [-−–] )? \+?
        (?<{axis}_degrees> [0-9]+ (?: [.,][0-9]+ )? ) \s*
        (?: [°º] \s*
            (?: (?<{axis}_minutes> [0-5]?[0-9] (?: [.,][0-9]+ )? ) ['′’] \s* )?
            (?: (?<{axis}_seconds> [0-5]?[0-9] (?: [.,][0-9]+ )? ) ["″”] \s* )?
        )?
        (?<{axis}_hemisphere> [{hemisphere_letters}] )?"#
    )
}

/// Returns `None` unless `text` is a latitude and a longitude, both in range. The result has 5 decimals.
pub(super) fn parse_coordinate(text: &str) -> Option<Coordinate> {
    let captures = COORDINATE_PATTERN.captures(text)?;
    Coordinate::from_degrees(read_angle(&captures, "lat")?, read_angle(&captures, "lng")?).ok()
}

fn read_angle(captures: &Captures<'_>, axis: &str) -> Option<f64> {
    let read_group = |name: &str| captures.name(&format!("{axis}_{name}")).map(|group| group.as_str());
    let read_number = |name: &str| read_group(name).unwrap_or("0").replace(',', ".").parse::<f64>().ok();

    let degrees = read_number("degrees")? + read_number("minutes")? / 60.0 + read_number("seconds")? / 3600.0;
    let degrees = (degrees * 1e5).round() / 1e5;
    let is_negative = read_group("minus").is_some() || matches!(read_group("hemisphere"), Some("S" | "s" | "W" | "w"));
    Some(if is_negative { -degrees } else { degrees })
}

#[cfg(test)]
mod tests {
    use super::*;

    const EXPECTED: Option<Coordinate> = Some(Coordinate { lat: 41.88, lng: -87.63 });

    #[test]
    fn parses_decimal_degrees_with_any_separator() {
        for text in ["41.88, -87.63", "41.88,-87.63", " 41.88  -87.63 ", "(41.88; −87.63)"] {
            assert_eq!(parse_coordinate(text), EXPECTED, "{text}");
        }
    }

    #[test]
    fn parses_decimal_commas() {
        assert_eq!(parse_coordinate("41,88, -87,63"), EXPECTED);
    }

    #[test]
    fn parses_hemisphere_letters() {
        assert_eq!(parse_coordinate("41.88° N, 87.63° w"), EXPECTED);
    }

    #[test]
    fn parses_minutes_and_seconds() {
        assert_eq!(parse_coordinate(r#"41°52'48.0"N 87°37'48.0"W"#), EXPECTED);
    }

    #[test]
    fn rejects_latitude_out_of_range() {
        assert_eq!(parse_coordinate("-122.4, 37.8"), None);
    }

    #[test]
    fn rejects_single_number() {
        assert_eq!(parse_coordinate("41.88"), None);
    }
}
