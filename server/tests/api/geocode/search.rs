use ambermile_dev::samples::CHICAGO;
use ambermile_server::geocode::geocode_query;
use ambermile_server::geometry::Coordinate;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;

/// Returns each result as "name, region".
fn list_labels(query: &str, origin: Option<Coordinate>) -> Vec<String> {
    let results = geocode_query(query, origin).into_iter();
    results.map(|result| format!("{}, {}", result.name, result.region.unwrap_or_default())).collect()
}

#[track_caller]
fn assert_first_label(query: &str, expected: &str) {
    assert_eq!(list_labels(query, None).first().map(String::as_str), Some(expected), "query {query:?}");
}

#[test]
fn returns_five_towns_for_two_letters() {
    assert_eq!(geocode_query("sa", None).len(), 5);
}

#[test]
fn ranks_namesakes_by_population() {
    assert_eq!(list_labels("portland", None)[..2], ["Portland, Oregon", "Portland, Maine"]);
}

#[test]
fn ranks_exact_name_above_longer_name_of_larger_town() {
    assert_first_label("pau", "Pau, New Aquitaine");
}

#[test]
fn weighs_nearness_against_population() {
    let expected = [
        "Oak Park, Illinois",
        "Oak Lawn, Illinois",
        "Oakland, California",
        "Oak Forest, Illinois",
        "Oakville, Ontario",
    ];

    assert_eq!(list_labels("oak", Some(CHICAGO)), expected);
}

#[test]
fn ignores_case_and_accents() {
    assert_first_label("sao paulo", "São Paulo, São Paulo");
    assert_first_label("WROCLAW", "Wrocław, Lower Silesia");
}

#[test]
fn ignores_unicode_normalization_form() {
    assert_first_label("Mu\u{308}nchen", "Munich, Bavaria");
    assert_first_label("ｃｈｉｃａｇｏ", "Chicago, Illinois");
}

#[test]
fn ignores_spaces_and_punctuation() {
    assert_first_label("  winston   salem ,", "Winston-Salem, North Carolina");
    assert_first_label("coeur d’alene", "Coeur d'Alene, Idaho");
}

#[test]
fn matches_local_and_english_names() {
    assert_first_label("München", "Munich, Bavaria");
    assert_first_label("Munich", "Munich, Bavaria");
    assert_first_label("Cologne", "Köln, North Rhine-Westphalia");
}

#[test]
fn matches_initialism() {
    assert_first_label("NYC", "New York City, New York");
}

#[test]
fn matches_other_scripts() {
    assert_first_label("東京", "Tokyo, Tokyo");
    assert_first_label("москва", "Moscow, Moscow");
}

#[test]
fn does_not_rank_city_by_prefix_of_alternate_name() {
    assert!(!list_labels("bi", None).contains(&"New York City, New York".to_owned()));
}

#[test]
fn lists_town_once_when_several_of_its_names_match() {
    assert_eq!(list_labels("reykjavik", None), ["Reykjavík, Capital Region"]);
}

#[test]
fn matches_abbreviated_and_full_words() {
    assert_first_label("st louis", "St. Louis, Missouri");
    assert_first_label("saint louis", "St. Louis, Missouri");
    assert_first_label("ft wayne", "Fort Wayne, Indiana");
}

#[test]
fn filters_by_region_abbreviation() {
    assert_eq!(list_labels("springfield il", None), ["Springfield, Illinois"]);
    assert_eq!(list_labels("London, ON", None), ["London, Ontario"]);
}

#[test]
fn filters_by_unfinished_region_name() {
    assert_eq!(list_labels("paris tex", None), ["Paris, Texas"]);
}

#[test]
fn filters_by_country() {
    assert_eq!(list_labels("Paris France", None), ["Paris, Île-de-France"]);
}

#[test]
fn matches_postal_address_line() {
    assert_eq!(list_labels("Aurora, IL 60505, USA", None), ["Aurora, Illinois"]);
}

#[test]
fn corrects_one_typo() {
    for query in ["Chicgo", "Chiccago", "Chicsgo", "Chciago", "Xhicago", "Chicgo IL"] {
        assert_first_label(query, "Chicago, Illinois");
    }
}

#[test]
fn corrects_typo_that_starts_name_of_small_town() {
    assert_eq!(list_labels("Chicac", Some(CHICAGO))[0], "Chicago, Illinois");
}

#[test]
fn returns_typed_coordinate() {
    let results = geocode_query("41.88, -87.63", None);

    assert_eq!((results[0].name.as_str(), results[0].lat, results[0].lng), ("41.88, -87.63", 41.88, -87.63));
}

#[test]
fn returns_nothing_for_unknown_name() {
    assert!(geocode_query("qqqqzzzz", None).is_empty());
}

#[test]
fn returns_nothing_for_punctuation() {
    assert!(geocode_query("%_*", None).is_empty());
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..ProptestConfig::default() })]

    #[test]
    fn returns_at_most_five_results_for_any_text(query in "(san |fraccionamiento |東)?([a-z ,]{0,50}|(?s:.){0,50})") {
        prop_assert!(geocode_query(&query, Some(CHICAGO)).len() <= 5);
    }
}
