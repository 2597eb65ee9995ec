use crate::name_index::{NameEntry, TIER_COUNT, TIERS, Tier};
use crate::query::{Interpretation, MatchKind, list_interpretations};
use crate::ranking::{MAX_RESULT_COUNT, Ranking};
use crate::{Position, Town};

/// A shorter name is one edit away from too many others.
const MIN_TYPO_NAME_LENGTH: usize = 5;
/// A typo in the first letter is the slowest to find, so only towns of 25,000 people or more allow one.
const FIRST_LETTER_TYPO_TIER_COUNT: usize = 2;

/// Returns up to 5 towns for `query`, best first. Towns near `origin` rank higher.
pub fn search_towns(query: &str, origin: Option<Position>) -> Vec<&'static Town> {
    let interpretations = list_interpretations(query);
    let mut ranking = Ranking::new(origin);

    add_literal_matches(&mut ranking, &interpretations, &TIERS[..]);
    match ranking.result_count() {
        0 => add_typo_matches(&mut ranking, &interpretations, &TIERS[..TIER_COUNT - 1]),
        // A misspelt city can be the start of a village's name: "Chicac" is more often Chicago than Chicacao.
        1..MAX_RESULT_COUNT => add_typo_matches(&mut ranking, &interpretations, &TIERS[..1]),
        _ => {}
    }
    ranking.into_towns()
}

fn add_literal_matches(ranking: &mut Ranking, interpretations: &[Interpretation], tiers: &[Tier]) {
    for interpretation in interpretations {
        for tier in tiers {
            let (exact_entries, longer_entries) = tier.find_prefix_range(interpretation.name).split_exact_matches();
            add_exact_entries(ranking, interpretation, exact_entries);
            if interpretation.qualifier.is_empty() {
                add_longer_entries(ranking, interpretation, longer_entries, tier);
            }
        }
    }
}

fn add_typo_matches(ranking: &mut Ranking, interpretations: &[Interpretation], tiers: &[Tier]) {
    ranking.start_typo_matches();
    for interpretation in interpretations.iter().filter(can_have_typo) {
        for (tier_index, tier) in tiers.iter().enumerate() {
            let fixed_length = if tier_index < FIRST_LETTER_TYPO_TIER_COUNT { 0 } else { 1 };
            for range in tier.find_typo_ranges(interpretation.name, fixed_length) {
                let (exact_entries, longer_entries) = range.split_exact_matches();
                add_exact_entries(ranking, interpretation, exact_entries);
                add_longer_entries(ranking, interpretation, longer_entries, tier);
            }
        }
    }
}

fn add_exact_entries(ranking: &mut Ranking, interpretation: &Interpretation, entries: &[NameEntry]) {
    for entry in entries {
        add_entry(ranking, interpretation, entry, MatchKind::Exact);
    }
}

fn add_longer_entries(ranking: &mut Ranking, interpretation: &Interpretation, entries: &[NameEntry], tier: &Tier) {
    if !ranking.can_accept(tier.max_base_score) {
        return;
    }
    for entry in entries {
        if ranking.can_accept(entry.base_score) {
            add_entry(ranking, interpretation, entry, MatchKind::Prefix);
        }
    }
}

fn add_entry(ranking: &mut Ranking, interpretation: &Interpretation, entry: &NameEntry, name_match: MatchKind) {
    if interpretation.qualifier.is_empty() {
        ranking.add_match(entry, name_match);
    } else if let Some(qualifier_match) = interpretation.match_qualifier(&entry.town.region.qualifiers) {
        ranking.add_match(entry, name_match.min(qualifier_match));
    }
}

fn can_have_typo(interpretation: &&Interpretation) -> bool {
    let name = interpretation.name.as_bytes();
    name.len() >= MIN_TYPO_NAME_LENGTH && name.is_ascii()
}
