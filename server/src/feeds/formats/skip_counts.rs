use std::collections::BTreeMap;
use std::fmt::Display;

/// How many records a parser skipped, by reason.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct SkipCounts(BTreeMap<String, usize>);

impl SkipCounts {
    /// Counts one record. `reason` names the field, not its value, so that equal causes share a count.
    pub fn add_record(&mut self, reason: impl Display) {
        *self.0.entry(reason.to_string()).or_default() += 1;
    }

    pub fn total_count(&self) -> usize {
        self.0.values().sum()
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, usize)> {
        self.0.iter().map(|(reason, count)| (reason.as_str(), *count))
    }
}
