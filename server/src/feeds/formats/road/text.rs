use std::sync::LazyLock;

use itertools::Itertools;
use regex::Regex;

use crate::text::normalize_text;

const MAX_DESCRIPTION_CHARACTERS: usize = 10_000;

static HTML_TAG: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"</?[A-Za-z][A-Za-z0-9]*(\s[^<>]*)?/?>").expect("the pattern is valid"));

/// Removes markup and control characters, and collapses whitespace. Returns `None` if no text remains.
pub fn convert_to_plain_text(text: &str) -> Option<String> {
    let unescaped_text = html_escape::decode_html_entities(text);
    let untagged_text = HTML_TAG.replace_all(&unescaped_text, " ");
    let words = untagged_text.split(|character: char| character.is_whitespace() || character.is_control());
    let mut plain_text = words.filter(|word| !word.is_empty()).join(" ");
    if let Some((byte_index, _)) = plain_text.char_indices().nth(MAX_DESCRIPTION_CHARACTERS) {
        plain_text.truncate(byte_index);
    }
    (!plain_text.is_empty()).then(|| normalize_text(&plain_text))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn replaces_tags_with_a_space() {
        assert_eq!(convert_to_plain_text("Paving<br/>Use <a href='x'>Exit 5</a>").unwrap(), "Paving Use Exit 5");
    }

    #[test]
    fn decodes_entities() {
        assert_eq!(convert_to_plain_text("Curb &amp; gutter&nbsp;work").unwrap(), "Curb & gutter work");
    }

    #[test]
    fn keeps_angle_brackets_that_are_not_tags() {
        let text = "Width < 10 ft, weight > 5 t. Contact <roads@example.com>";

        assert_eq!(convert_to_plain_text(text).unwrap(), text);
    }

    #[test]
    fn collapses_whitespace_and_control_characters() {
        assert_eq!(convert_to_plain_text("  Lane\r\n\t closed\0today ").unwrap(), "Lane closed today");
    }

    #[test]
    fn markup_alone_is_no_text() {
        assert_eq!(convert_to_plain_text(" <p></p> "), None);
    }

    #[test]
    fn truncates_on_a_character_boundary() {
        let plain_text = convert_to_plain_text(&"é".repeat(MAX_DESCRIPTION_CHARACTERS + 1)).unwrap();

        assert_eq!(plain_text.chars().count(), MAX_DESCRIPTION_CHARACTERS);
    }
}
