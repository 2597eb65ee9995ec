use std::cmp::Ordering;

use deunicode::deunicode_char;

const MAX_KEY_BYTES: usize = 31;
const ABBREVIATIONS: [[&str; 2]; 5] =
    [["saint", "st"], ["sankt", "st"], ["sainte", "ste"], ["fort", "ft"], ["mount", "mt"]];

/// Text without case, accents, punctuation or spaces, truncated to `MAX_KEY_BYTES`.
/// It is stored inline and padded with zeros, which makes a comparison cheap.
#[derive(Clone, Copy, Default, PartialEq, Eq)]
pub struct Key {
    padded_bytes: [u8; MAX_KEY_BYTES],
    length: u8,
}

impl Key {
    pub fn from_text(text: &str) -> Self {
        let mut key = Self::default();
        for character in text.chars() {
            if is_transliterated(character) {
                let letters = deunicode_char(character).unwrap_or_default().bytes().filter(u8::is_ascii_alphanumeric);
                key.extend(letters.map(|letter| letter.to_ascii_lowercase()));
            } else if character.is_alphanumeric() {
                key.extend(character.encode_utf8(&mut [0; 4]).bytes());
            }
        }
        key
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.padded_bytes[..self.length.into()]
    }

    pub fn is_empty(&self) -> bool {
        self.length == 0
    }

    pub fn with_suffix(mut self, suffix: &[u8]) -> Self {
        self.extend(suffix.iter().copied());
        self
    }

    /// Returns a key that sorts at or after every key with this prefix, and before any later key.
    pub fn to_upper_bound(self) -> Self {
        self.with_suffix(&[u8::MAX])
    }

    fn to_leading_integer(self) -> u64 {
        u64::from_be_bytes(std::array::from_fn(|index| self.padded_bytes[index]))
    }
}

impl Extend<u8> for Key {
    fn extend<T: IntoIterator<Item = u8>>(&mut self, bytes: T) {
        for (padding, byte) in self.padded_bytes[self.length.into()..].iter_mut().zip(bytes) {
            *padding = byte;
            self.length += 1;
        }
    }
}

impl Ord for Key {
    fn cmp(&self, other: &Self) -> Ordering {
        let leading_order = self.to_leading_integer().cmp(&other.to_leading_integer());
        leading_order.then_with(|| self.padded_bytes.cmp(&other.padded_bytes))
    }
}

impl PartialOrd for Key {
    fn partial_cmp(&self, other: &Self) -> Option<Ordering> {
        Some(self.cmp(other))
    }
}

pub fn split_words(text: &str) -> impl Iterator<Item = &str> {
    let is_separator = |character: char| character.is_whitespace() || matches!(character, ',' | '、' | '-' | '/');
    text.split(is_separator).filter(|word| !word.is_empty())
}

/// Returns the key of "Saint Louis" for "St. Louis" and the reverse, or `None` if `name` has no such word.
pub fn build_abbreviation_key(name: &str) -> Option<Key> {
    split_words(name).find_map(find_counterpart)?;
    let text: String = split_words(name).map(|word| find_counterpart(word).unwrap_or(word)).collect();
    Some(Key::from_text(&text))
}

fn find_counterpart(word: &str) -> Option<&'static str> {
    let word = word.trim_end_matches('.');
    ABBREVIATIONS
        .into_iter()
        .flat_map(|[full, short]| [(full, short), (short, full)])
        .find_map(|(form, counterpart)| word.eq_ignore_ascii_case(form).then_some(counterpart))
}

/// Latin, Greek, Cyrillic and Armenian. Other scripts have no case, and transliteration would merge distinct names.
fn is_transliterated(character: char) -> bool {
    matches!(character, '\0'..='\u{58f}' | '\u{1e00}'..='\u{1fff}')
}
