//! The rules for a display name.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use caseless::Caseless;
use itertools::Itertools;
use regex::Regex;
use unicode_normalization::UnicodeNormalization;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::text::{count_graphemes, normalize_text};

const LENGTH_RANGE: RangeInclusive<usize> = 3..=24;
/// A grapheme cluster can hold any number of combining marks.
const MAX_BYTES: usize = 256;
/// Keyboards append this invisible character to emoji such as the snowflake, so it is allowed after an emoji.
const EMOJI_PRESENTATION_SELECTOR: char = '\u{FE0F}';

/// Matches a control, format, private-use or blank character, with the character before it for a misplaced
/// `EMOJI_PRESENTATION_SELECTOR`. U+2800 is the empty braille cell.
static INVISIBLE_CHARACTER: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(concat!(
        r"[\p{Cc}\p{Cf}\p{Co}\p{Zl}\p{Zp}\p{Default_Ignorable_Code_Point}\u{2800}--\u{FE0F}]",
        r"|(^|\P{Emoji})\u{FE0F}",
    ))
    .expect("the pattern is valid")
});

#[derive(Debug)]
pub struct DisplayName {
    /// The name as others see it.
    pub text: String,
    /// The name after NFKC and case folding. No two profiles share it.
    pub key: String,
}

pub fn parse_display_name(input: &str) -> ApiResult<DisplayName> {
    let text = normalize_text(input);
    if INVISIBLE_CHARACTER.is_match(&text) {
        return Err(ApiError::new(ErrorCode::InvalidRequest, "displayName contains a control or invisible character"));
    }
    let text = text.split_whitespace().join(" ");
    validate_length(&text)?;
    let visible_characters = text.chars().filter(|&character| character != EMOJI_PRESENTATION_SELECTOR);
    let key = visible_characters.nfkc().default_case_fold().nfkc().collect();
    Ok(DisplayName { text, key })
}

fn validate_length(text: &str) -> ApiResult<()> {
    let length = count_graphemes(text);
    if !LENGTH_RANGE.contains(&length) {
        let (min_length, max_length) = LENGTH_RANGE.into_inner();
        let message = format!("displayName has {length} characters; it must have {min_length} to {max_length}");
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    if text.len() > MAX_BYTES {
        let message = format!("displayName has {} bytes; the maximum is {MAX_BYTES}", text.len());
        return Err(ApiError::new(ErrorCode::InvalidRequest, message));
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_key(input: &str) -> String {
        parse_display_name(input).unwrap().key
    }

    fn get_error_message(input: &str) -> String {
        parse_display_name(input).unwrap_err().message
    }

    #[test]
    fn accepts_3_to_24_characters() {
        let accepted_lengths = (0..30).filter(|&length| parse_display_name(&"a".repeat(length)).is_ok());

        assert!(accepted_lengths.eq(3..=24));
    }

    #[test]
    fn counts_a_grapheme_cluster_as_one_character() {
        assert!(parse_display_name(&"🇨🇦".repeat(24)).is_ok());
    }

    #[test]
    fn trims_and_collapses_spaces() {
        assert_eq!(parse_display_name("  Night \u{A0} Owl\n").unwrap().text, "Night Owl");
    }

    #[test]
    fn composes_accents() {
        assert_eq!(parse_display_name("Zoe\u{308}").unwrap().text, "Zo\u{EB}");
    }

    #[test]
    fn rejects_combining_marks_beyond_the_byte_limit() {
        assert!(get_error_message(&format!("abc{}", "\u{316}".repeat(200))).contains("the maximum is 256"));
    }

    #[test]
    fn rejects_control_and_invisible_characters() {
        for character in ['\0', '\n', '\u{AD}', '\u{200B}', '\u{200D}', '\u{202E}', '\u{2800}', '\u{3164}', '\u{FE0F}']
        {
            assert!(get_error_message(&format!("Ma{character}ya")).contains("invisible"), "{character:?}");
        }
    }

    #[test]
    fn key_ignores_case() {
        assert_eq!(get_key("Straße"), get_key("STRASSE"));
    }

    #[test]
    fn key_ignores_compatibility_forms() {
        assert_eq!(get_key("Ｍａｙａ"), get_key("maya"));
    }

    #[test]
    fn key_ignores_emoji_presentation() {
        assert_eq!(get_key("Maya \u{2744}\u{FE0F}"), get_key("Maya \u{2744}"));
    }

    #[test]
    fn key_keeps_accents() {
        assert_ne!(get_key("Zoë"), get_key("Zoe"));
    }
}
