//! Normalisation and length rules for text that users and feeds supply.

use unicode_normalization::UnicodeNormalization;
use unicode_segmentation::UnicodeSegmentation;

/// Trims `text` and converts it to NFC, the form in which lengths are counted and text is stored.
pub fn normalize_text(text: &str) -> String {
    text.trim().nfc().collect()
}

pub fn count_graphemes(text: &str) -> usize {
    text.graphemes(true).count()
}
