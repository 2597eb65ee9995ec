//! Scores are decimal logarithms: a bonus of 1 counts as much as ten times the population.

use crate::dataset::Town;
use crate::name_index::NameEntry;
use crate::position::Position;
use crate::query::MatchKind;

pub const MAX_RESULT_COUNT: usize = 5;

const EXACT_NAME_BONUS: f32 = 1.0;
/// Applies until an alternate name is typed in full: a large city has one that starts with almost any two letters.
const ALTERNATE_PREFIX_PENALTY: f32 = 2.5;
const TYPO_PENALTY: f32 = 2.0;
/// The bonus of a town at the origin. Half of it remains at `LOCAL_DISTANCE_KM`.
const LOCAL_BONUS: f32 = 1.4;
const LOCAL_DISTANCE_KM: f32 = 100.0;
/// The further bonus of a town that a road trip could reach.
const CONTINENTAL_BONUS: f32 = 0.8;
const CONTINENTAL_DISTANCE_KM: f32 = 4400.0;

/// Returns the score of a name that is matched by a prefix, with no origin.
pub fn compute_base_score(population: f32, is_alternate: bool) -> f32 {
    population.log10() - if is_alternate { ALTERNATE_PREFIX_PENALTY } else { 0.0 }
}

struct Candidate {
    town: &'static Town,
    score: f32,
}

/// The best towns so far, each once, in descending order of score.
pub struct Ranking {
    origin: Option<Position>,
    candidates: Vec<Candidate>,
    /// The score that a further candidate must exceed.
    min_score: f32,
    penalty: f32,
}

impl Ranking {
    pub fn new(origin: Option<Position>) -> Self {
        Self {
            origin,
            candidates: Vec::with_capacity(MAX_RESULT_COUNT + 1),
            min_score: f32::NEG_INFINITY,
            penalty: 0.0,
        }
    }

    pub fn into_towns(self) -> Vec<&'static Town> {
        self.candidates.iter().map(|candidate| candidate.town).collect()
    }

    pub fn result_count(&self) -> usize {
        self.candidates.len()
    }

    /// From now on, a match is penalised and must still outrank every earlier one.
    pub fn start_typo_matches(&mut self) {
        self.penalty = TYPO_PENALTY;
        self.min_score = self.candidates.first().map_or(self.min_score, |candidate| candidate.score);
    }

    /// Whether a prefix match of `base_score` would be accepted if its town were at the origin.
    pub fn can_accept(&self, base_score: f32) -> bool {
        base_score + self.origin.map_or(0.0, |_| compute_proximity_bonus(0.0)) - self.penalty > self.min_score
    }

    pub fn add_match(&mut self, entry: &NameEntry, match_kind: MatchKind) {
        let match_bonus = match match_kind {
            MatchKind::Prefix => 0.0,
            MatchKind::Exact if entry.is_alternate => ALTERNATE_PREFIX_PENALTY,
            MatchKind::Exact => EXACT_NAME_BONUS,
        };
        let distance_km = self.origin.map(|origin| origin.measure_chord_km(entry.position));
        let score = entry.base_score + match_bonus + distance_km.map_or(0.0, compute_proximity_bonus) - self.penalty;
        if score > self.min_score {
            self.insert_candidate(Candidate { town: entry.town, score });
        }
    }

    fn insert_candidate(&mut self, candidate: Candidate) {
        let is_same_town = |other: &Candidate| std::ptr::eq(other.town, candidate.town);
        if self.candidates.iter().any(|other| is_same_town(other) && other.score >= candidate.score) {
            return;
        }
        self.candidates.retain(|other| !is_same_town(other));
        let index = self.candidates.partition_point(|other| other.score >= candidate.score);
        self.candidates.insert(index, candidate);
        self.candidates.truncate(MAX_RESULT_COUNT);
        if let Some(last) = self.candidates.get(MAX_RESULT_COUNT - 1) {
            self.min_score = self.min_score.max(last.score);
        }
    }
}

fn compute_proximity_bonus(distance_km: f32) -> f32 {
    let continental_bonus = if distance_km < CONTINENTAL_DISTANCE_KM { CONTINENTAL_BONUS } else { 0.0 };
    continental_bonus + LOCAL_BONUS * LOCAL_DISTANCE_KM / (LOCAL_DISTANCE_KM + distance_km)
}
