use std::collections::BTreeSet;
use std::sync::LazyLock;

use crate::dataset::REGIONS;
use crate::key::{Key, split_words};

const MIN_NAME_BYTES: usize = 2;
const MIN_POSTAL_CODE_LENGTH: usize = 4;

pub static KNOWN_QUALIFIERS: LazyLock<BTreeSet<Key>> =
    LazyLock::new(|| REGIONS.values().flat_map(|region| &region.qualifiers).copied().collect());

#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum MatchKind {
    Prefix,
    Exact,
}

/// One way to split a query into a town's name and a qualifier.
pub struct Interpretation {
    pub name: Key,
    /// A region, a country or both. It can be empty or unfinished.
    pub qualifier: Key,
}

pub fn list_interpretations(query: &str) -> Vec<Interpretation> {
    let words: Vec<&str> =
        split_words(query).filter(|word| !is_postal_code(word) && !Key::from_text(word).is_empty()).collect();
    let build_key = |words: &[&str]| Key::from_text(&words.concat());
    (1..=words.len())
        .map(|name_word_count| words.split_at(name_word_count))
        .map(|(name, qualifier)| Interpretation { name: build_key(name), qualifier: build_key(qualifier) })
        .filter(|interpretation| interpretation.name.as_bytes().len() >= MIN_NAME_BYTES)
        .filter(|interpretation| interpretation.match_qualifier(&KNOWN_QUALIFIERS).is_some())
        .collect()
}

impl Interpretation {
    pub fn match_qualifier(&self, qualifiers: &BTreeSet<Key>) -> Option<MatchKind> {
        let first_match = qualifiers.range(self.qualifier..=self.qualifier.to_upper_bound()).next()?;
        Some(if *first_match == self.qualifier { MatchKind::Exact } else { MatchKind::Prefix })
    }
}

fn is_postal_code(word: &str) -> bool {
    word.len() >= MIN_POSTAL_CODE_LENGTH && word.bytes().all(|byte| byte.is_ascii_digit())
}
