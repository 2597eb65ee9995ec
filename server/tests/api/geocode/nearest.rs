use ambermile_server::geocode::find_nearest_town;
use ambermile_server::geometry::Coordinate;

fn find_town_name(lat: f64, lng: f64) -> String {
    find_nearest_town(Coordinate { lat, lng }).unwrap().name
}

#[test]
fn names_city_instead_of_its_district() {
    assert_eq!(find_town_name(41.922, -87.648), "Chicago");
}

#[test]
fn names_suburb_instead_of_adjacent_city() {
    assert_eq!(find_town_name(41.888, -87.794), "Oak Park");
}

#[test]
fn names_nearest_town_in_open_country() {
    assert_eq!(find_town_name(39.5, -116.2), "Eureka");
}

#[test]
fn stays_on_same_side_of_us_border() {
    assert_eq!(find_town_name(42.315, -83.036), "Windsor");
}
