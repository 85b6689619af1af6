//! Turns the text of a query into index lookups.

use std::collections::BTreeSet;
use std::ops::RangeInclusive;

use super::gazetteer::join_specific_words;
use super::normalize::{normalize_name, split_normalized_words};

/// "United States of America" has four words.
const MAX_AREA_WORD_COUNT: usize = 4;
/// The edits of a shorter key match unrelated places, and a longer key has too many edits.
const CORRECTABLE_KEY_LENGTHS: RangeInclusive<usize> = 4..=24;
const REINTERPRETATION_PENALTY: f32 = 2.5;
const TYPO_PENALTY: f32 = 3.5;

/// One interpretation of a query.
#[derive(Clone)]
pub struct Lookup {
    pub exact_keys: Vec<String>,
    /// Also matches longer keys that start with this.
    pub prefix: Option<String>,
    /// Restricts matches to a country or region whose key starts with this.
    pub area_key: Option<String>,
    /// Subtracted from the score of each match.
    pub penalty: f32,
}

/// Interprets the whole query as a name or its beginning. Returns `None` when it has no letters
/// or digits.
pub fn build_literal_lookup(query: &str) -> Option<Lookup> {
    build_name_lookup(normalize_name(query), None, 0.0)
}

/// Interprets the query as a name followed by an area ("Lagos Portugal"), or as a name with an
/// extra generic word ("Bali island").
pub fn build_alternative_lookups(query: &str) -> Vec<Lookup> {
    let words = split_normalized_words(query);
    let mut interpretations: Vec<(String, Option<String>)> = split_name_and_area(query)
        .into_iter()
        .map(|(name_key, area_key)| (name_key, Some(area_key)))
        .collect();
    let specific_key = join_specific_words(&words);
    if specific_key != words.concat() {
        interpretations.push((specific_key, None));
    }
    interpretations
        .into_iter()
        .filter_map(|(key, area_key)| build_name_lookup(key, area_key, REINTERPRETATION_PENALTY))
        .collect()
}

/// Interprets the name in `lookup` as having one typing error.
pub fn build_typo_lookup(lookup: &Lookup) -> Lookup {
    Lookup {
        exact_keys: lookup
            .exact_keys
            .iter()
            .flat_map(|key| list_single_edits(key))
            .collect(),
        prefix: None,
        area_key: lookup.area_key.clone(),
        penalty: lookup.penalty + TYPO_PENALTY,
    }
}

/// Interprets the area in `lookup` as words that the gazetteer lacks ("Pai canyon").
pub fn build_unrestricted_lookup(lookup: &Lookup) -> Lookup {
    Lookup {
        prefix: None,
        area_key: None,
        ..lookup.clone()
    }
}

fn build_name_lookup(key: String, area_key: Option<String>, penalty: f32) -> Option<Lookup> {
    (!key.is_empty()).then(|| Lookup {
        // One ASCII letter is the prefix of too many keys to be useful.
        prefix: (key.len() > 1).then(|| key.clone()),
        exact_keys: vec![key],
        area_key,
        penalty,
    })
}

/// Returns each possible pair of a name key and an area key.
fn split_name_and_area(query: &str) -> Vec<(String, String)> {
    let segments: Vec<String> = query
        .split(',')
        .map(normalize_name)
        .filter(|key| !key.is_empty())
        .collect();
    if let [name_key, .., area_key] = segments.as_slice() {
        return vec![(name_key.clone(), area_key.clone())];
    }
    let words = split_normalized_words(query);
    (1..words.len())
        .rev()
        .take(MAX_AREA_WORD_COUNT)
        .map(|index| (words[..index].concat(), words[index..].concat()))
        .collect()
}

/// Returns every string that is one insertion, deletion, substitution or transposition from `key`.
fn list_single_edits(key: &str) -> BTreeSet<String> {
    let mut edits = BTreeSet::new();
    if !key.is_ascii() || !CORRECTABLE_KEY_LENGTHS.contains(&key.len()) {
        return edits;
    }
    for index in 0..=key.len() {
        let (head, tail) = key.split_at(index);
        edits.extend(('a'..='z').map(|letter| format!("{head}{letter}{tail}")));
        if let Some((first, rest)) = tail.split_at_checked(1) {
            edits.insert(format!("{head}{rest}"));
            edits.extend(('a'..='z').map(|letter| format!("{head}{letter}{rest}")));
            if let Some((second, rest)) = rest.split_at_checked(1) {
                edits.insert(format!("{head}{second}{first}{rest}"));
            }
        }
    }
    edits.remove(key);
    edits
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn split_name_and_area_uses_first_and_last_comma_segment() {
        let pairs = split_name_and_area("Pai, Mae Hong Son, Thailand");
        assert_eq!(pairs, [("pai".to_owned(), "thailand".to_owned())]);
    }

    #[test]
    fn split_name_and_area_splits_between_words_without_comma() {
        let pairs = split_name_and_area("Jaco Costa Rica");
        assert!(pairs.contains(&("jaco".to_owned(), "costarica".to_owned())));
    }

    #[test]
    fn list_single_edits_corrects_each_kind_of_typo() {
        for typo in ["oaxca", "oaxxaca", "oaxeca", "oaxcaa"] {
            assert!(list_single_edits(typo).contains("oaxaca"), "typo: {typo}");
        }
    }

    #[test]
    fn list_single_edits_is_empty_for_three_letters() {
        assert!(list_single_edits("pai").is_empty());
    }
}
