use std::sync::LazyLock;

use crate::dataset::{TOWNS, Town};
use crate::key::{Key, build_abbreviation_key};
use crate::position::Position;
use crate::ranking::compute_base_score;

pub const TIER_COUNT: usize = 6;
/// The lowest base score of each tier. The first holds the names of towns of 200,000 people or more; the last, only
/// alternate names.
const TIER_MIN_SCORES: [f32; TIER_COUNT] = [5.3, 4.4, 3.8, 3.2, 2.6, f32::NEG_INFINITY];

/// Every name, in tiers of descending base score. A short prefix matches thousands of villages; once the large towns
/// have filled the results, the tiers of those villages are not scanned.
pub static TIERS: LazyLock<[Tier; TIER_COUNT]> = LazyLock::new(build_tiers);

/// One name of one town.
pub struct NameEntry {
    key: Key,
    pub town: &'static Town,
    /// A copy of the town's, so that a scan reads only consecutive memory.
    pub position: Position,
    pub base_score: f32,
    pub is_alternate: bool,
}

#[derive(Default)]
pub struct Tier {
    /// Sorted by key.
    entries: Vec<NameEntry>,
    pub max_base_score: f32,
}

fn build_tiers() -> [Tier; TIER_COUNT] {
    let mut tiers: [Tier; TIER_COUNT] = Default::default();
    for entry in TOWNS.iter().flat_map(build_name_entries) {
        let tier = &mut tiers[TIER_MIN_SCORES.partition_point(|min_score| entry.base_score < *min_score)];
        tier.max_base_score = tier.max_base_score.max(entry.base_score);
        tier.entries.push(entry);
    }
    for tier in &mut tiers {
        tier.entries.sort_unstable_by_key(|entry| entry.key);
    }
    tiers
}

fn build_name_entries(town: &'static Town) -> impl Iterator<Item = NameEntry> {
    let build_entry = move |key, is_alternate| {
        let base_score = compute_base_score(town.population, is_alternate);
        NameEntry { key, town, position: town.position, base_score, is_alternate }
    };
    let own_keys = [Key::from_text(town.name)].into_iter().chain(build_abbreviation_key(town.name));
    let alternate_keys = town.alternate_names.split_terminator(',').map(Key::from_text);
    own_keys.map(move |key| build_entry(key, false)).chain(alternate_keys.map(move |key| build_entry(key, true)))
}

impl Tier {
    pub fn find_prefix_range(&self, prefix: Key) -> PrefixRange<'_> {
        PrefixRange::new(&self.entries, prefix)
    }

    /// Returns the non-empty ranges of the prefixes that are at most one edit away from `prefix` and share its first
    /// `fixed_length` bytes.
    pub fn find_typo_ranges(&self, prefix: Key, fixed_length: usize) -> Vec<PrefixRange<'_>> {
        let mut ranges = Vec::new();
        let (fixed_bytes, mut remainder) = prefix.as_bytes().split_at(fixed_length);
        let mut before_typo = self.find_prefix_range(Key::default().with_suffix(fixed_bytes));
        while let [typed_letter, after_letter @ ..] = remainder
            && !before_typo.entries.is_empty()
        {
            let with_deletion = before_typo.extend_prefix(after_letter);
            ranges.push(with_deletion);
            if let [next_letter, after_pair @ ..] = after_letter {
                let with_transposition = before_typo.extend_prefix(&[*next_letter, *typed_letter]);
                ranges.push(with_transposition.extend_prefix(after_pair));
            }
            for with_any_letter in before_typo.split_by_next_byte() {
                let with_insertion = with_any_letter.extend_prefix(remainder);
                let with_substitution = with_any_letter.extend_prefix(after_letter);
                ranges.extend([with_insertion, with_substitution]);
            }
            before_typo = before_typo.extend_prefix(&[*typed_letter]);
            remainder = after_letter;
        }
        ranges.retain(|range| !range.entries.is_empty());
        ranges
    }
}

/// The entries of a tier whose keys start with `prefix`.
#[derive(Clone, Copy)]
pub struct PrefixRange<'a> {
    entries: &'a [NameEntry],
    prefix: Key,
}

impl<'a> PrefixRange<'a> {
    fn new(sorted_entries: &'a [NameEntry], prefix: Key) -> Self {
        let upper_bound = prefix.to_upper_bound();
        let start = sorted_entries.partition_point(|entry| entry.key < prefix);
        let has_match = sorted_entries.get(start).is_some_and(|entry| entry.key <= upper_bound);
        let end = if has_match { sorted_entries.partition_point(|entry| entry.key <= upper_bound) } else { start };
        Self { entries: &sorted_entries[start..end], prefix }
    }

    /// Returns the entries whose key equals the prefix, and those whose key is longer.
    pub fn split_exact_matches(self) -> (&'a [NameEntry], &'a [NameEntry]) {
        self.entries.split_at(self.entries.iter().take_while(|entry| entry.key == self.prefix).count())
    }

    fn extend_prefix(self, suffix: &[u8]) -> Self {
        Self::new(self.entries, self.prefix.with_suffix(suffix))
    }

    fn split_by_next_byte(self) -> impl Iterator<Item = Self> {
        let (_, mut entries) = self.split_exact_matches();
        std::iter::from_fn(move || {
            let next_byte = entries.first()?.key.as_bytes()[self.prefix.as_bytes().len()];
            let range = Self::new(entries, self.prefix.with_suffix(&[next_byte]));
            entries = &entries[range.entries.len()..];
            Some(range)
        })
    }
}
