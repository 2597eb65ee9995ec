//! The `.idx` file beside a GRIB2 file: one `number:offset:d=run:field:level:time:` line per message.

use std::collections::HashSet;

use itertools::Itertools;

use super::Quantity;
use crate::feeds::{FeedError, FeedResult};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct ByteRange {
    pub start: u64,
    /// Exclusive; `None` is the end of the file.
    pub end: Option<u64>,
}

struct IndexEntry<'a> {
    offset: u64,
    quantity: Option<Quantity>,
    time: &'a str,
}

impl IndexEntry<'_> {
    fn is_average(&self) -> bool {
        self.time.contains(" ave ")
    }
}

/// Returns the byte ranges of the messages that a forecast uses, with adjacent ones merged.
pub fn select_byte_ranges(index_text: &str) -> FeedResult<Vec<ByteRange>> {
    let lines = index_text.lines().enumerate().filter(|(_, line)| !line.trim().is_empty());
    let entries: Vec<IndexEntry> = lines.map(|(index, line)| parse_entry(line, index + 1)).try_collect()?;
    let is_cloud_cover = |entry: &IndexEntry| entry.quantity == Some(Quantity::CloudCover);
    let has_instant_cloud_cover = entries.iter().any(|entry| is_cloud_cover(entry) && !entry.is_average());
    let mut seen_fields = HashSet::new();
    let ranges = entries
        .iter()
        .filter(|entry| entry.quantity.is_some_and(|quantity| seen_fields.insert((quantity, entry.time))))
        .filter(|entry| !(has_instant_cloud_cover && is_cloud_cover(entry) && entry.is_average()))
        // The fields of one message share its offset.
        .map(|entry| entry.offset)
        .dedup()
        .map(|start| ByteRange { start, end: entries.iter().map(|entry| entry.offset).find(|&offset| offset > start) })
        .coalesce(|first, second| {
            if first.end == Some(second.start) {
                Ok(ByteRange { end: second.end, ..first })
            } else {
                Err((first, second))
            }
        });
    Ok(ranges.collect())
}

fn parse_entry(line: &str, line_number: usize) -> FeedResult<IndexEntry<'_>> {
    if let Some([_, offset, _, field, level, time]) = line.split(':').next_array()
        && let Ok(offset) = offset.parse()
    {
        return Ok(IndexEntry { offset, quantity: Quantity::from_index_names(field, level), time });
    }
    Err(FeedError::malformed(format!(".idx line {line_number} is not number:offset:run:field:level:time")))
}

#[cfg(test)]
mod tests {
    use super::*;

    /// Gives each message 100 bytes.
    fn select_from_messages(descriptions: &[&str]) -> Vec<(u64, Option<u64>)> {
        let lines =
            descriptions.iter().zip(0..).map(|(text, index)| format!("1:{}:d=2027010806:{text}:\n", index * 100));
        select_byte_ranges(&lines.collect::<String>()).unwrap().iter().map(|range| (range.start, range.end)).collect()
    }

    #[test]
    fn selects_field_by_name_and_level() {
        let ranges = select_from_messages(&["TMP:2 mb:anl", "TMP:2 m above ground:anl", "TMP:surface:anl"]);

        assert_eq!(ranges, [(100, Some(200))]);
    }

    #[test]
    fn merges_adjacent_messages_up_to_end_of_file() {
        assert_eq!(select_from_messages(&["HGT:surface:anl", "VIS:surface:anl", "GUST:surface:anl"]), [(100, None)]);
    }

    #[test]
    fn omits_duplicate_accumulation() {
        assert_eq!(select_from_messages(&["APCP:surface:0-3 hour acc fcst"; 2]), [(0, Some(100))]);
    }

    #[test]
    fn selects_average_cloud_cover_only_without_instantaneous_one() {
        let [instant, average] = ["TCDC:entire atmosphere:9 hour fcst", "TCDC:entire atmosphere:6-9 hour ave fcst"];

        assert_eq!(select_from_messages(&[instant, average]), [(0, Some(100))]);
        assert_eq!(select_from_messages(&[average]), [(0, None)]);
    }

    #[test]
    fn names_malformed_line() {
        let error = select_byte_ranges("1:0:d=2027010806:VIS:surface:anl:\n<html>").unwrap_err();

        assert!(error.message.contains("line 2"), "{error}");
    }
}
