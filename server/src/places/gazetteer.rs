//! A gazetteer row, and the weighted search keys derived from it.
//! A weight is on the scale of log10(population).

use std::collections::BTreeMap;

use serde::Deserialize;

use super::normalize::{normalize_name, split_normalized_words};

const MIN_POPULATION: u32 = 500;
const MIN_TRAVEL_POPULATION: u32 = 10_000;
const TRAVEL_BONUS: f32 = 1.5;
const MAX_COUNTRY_WEIGHT: f32 = 8.5;
const REGION_WEIGHT: f32 = 5.3;
const AIRPORT_WEIGHT: f32 = 4.0;
const MAJOR_AIRPORT_WEIGHT: f32 = 5.5;
const EXACT_MATCH_BONUS: f32 = 2.5;
const SECONDARY_EXACT_PENALTY: f32 = 1.5;
/// A large place has names in many languages, and one of them starts with almost any short query.
const SECONDARY_PREFIX_PENALTY: f32 = 3.0;
const GENERIC_WORDS: [&str; 8] = [
    "international",
    "island",
    "islands",
    "lake",
    "mt",
    "national",
    "park",
    "the",
];

#[derive(Clone, Copy, PartialEq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum PlaceKind {
    Settlement,
    District,
    Destination,
    Island,
    Park,
    Lake,
    Mountain,
    Sight,
    Country,
    Region,
    Airport,
    MajorAirport,
}

/// `data/SOURCES.md` describes the columns.
#[derive(Deserialize)]
pub struct GazetteerRow {
    pub id: i32,
    pub name: String,
    alternate_names: String,
    pub kind: PlaceKind,
    pub country_code: String,
    pub region: String,
    pub lat: f64,
    pub lon: f64,
    population: u32,
}

/// The score of a place when the query equals the key, and when it is a prefix of the key.
#[derive(Clone, Copy)]
pub struct KeyScores {
    pub exact: f32,
    pub prefix: f32,
}

impl GazetteerRow {
    pub fn build_search_keys(&self) -> BTreeMap<String, KeyScores> {
        let words = split_normalized_words(&self.name);
        let weight = self.calculate_weight();
        let primary = KeyScores {
            exact: weight + EXACT_MATCH_BONUS,
            prefix: weight,
        };
        let secondary = KeyScores {
            exact: primary.exact - SECONDARY_EXACT_PENALTY,
            prefix: primary.prefix - SECONDARY_PREFIX_PENALTY,
        };
        let mut keys = BTreeMap::new();

        for name in self.alternate_names.split('|') {
            keys.insert(normalize_name(name), secondary);
        }
        if !matches!(self.kind, PlaceKind::Settlement | PlaceKind::District) {
            for index in 1..words.len() {
                if !is_generic_word(&words[index]) {
                    keys.insert(words[index..].concat(), secondary);
                }
            }
        }
        // Primary keys are inserted last, so that they replace an equal secondary key.
        keys.insert(join_specific_words(&words), primary);
        keys.insert(words.concat(), primary);
        keys.remove("");
        keys
    }

    fn calculate_weight(&self) -> f32 {
        use PlaceKind::*;
        let get_log_population = |minimum: u32| (self.population.max(minimum) as f32).log10();
        match self.kind {
            Settlement | District => get_log_population(MIN_POPULATION),
            Destination | Island | Park | Lake | Mountain | Sight => {
                get_log_population(MIN_TRAVEL_POPULATION) + TRAVEL_BONUS
            }
            Country => (get_log_population(MIN_POPULATION) + TRAVEL_BONUS).min(MAX_COUNTRY_WEIGHT),
            Region => REGION_WEIGHT,
            Airport => AIRPORT_WEIGHT,
            MajorAirport => MAJOR_AIRPORT_WEIGHT,
        }
    }
}

fn is_generic_word(word: &str) -> bool {
    GENERIC_WORDS.contains(&word)
}

/// Joins normalized `words`, omitting generic ones such as "lake" and "island".
pub fn join_specific_words(words: &[String]) -> String {
    words
        .iter()
        .map(String::as_str)
        .filter(|word| !is_generic_word(word))
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_row(name: &str, kind: PlaceKind) -> GazetteerRow {
        GazetteerRow {
            id: 1,
            name: name.to_owned(),
            alternate_names: String::new(),
            kind,
            country_code: "TH".to_owned(),
            region: String::new(),
            lat: 0.0,
            lon: 0.0,
            population: 1000,
        }
    }

    #[test]
    fn destination_has_higher_weight_than_settlement_with_equal_population() {
        let destination = create_row("Pai", PlaceKind::Destination);
        let settlement = create_row("Pai", PlaceKind::Settlement);
        assert!(destination.calculate_weight() > settlement.calculate_weight());
    }

    #[test]
    fn name_without_generic_words_has_full_weight() {
        let keys = create_row("Lake Atitlán", PlaceKind::Lake).build_search_keys();
        assert_eq!(keys["atitlan"].exact, keys["lakeatitlan"].exact);
    }

    #[test]
    fn alternate_name_has_lower_weight_than_name() {
        let mut row = create_row("Mumbai", PlaceKind::Settlement);
        row.alternate_names = "Bombay|MUMBAI".to_owned();
        let keys = row.build_search_keys();
        assert!(keys["bombay"].exact < keys["mumbai"].exact);
    }

    #[test]
    fn trailing_words_of_sight_are_a_key() {
        let keys = create_row("Salar de Uyuni", PlaceKind::Sight).build_search_keys();
        assert!(keys.contains_key("uyuni"));
    }

    #[test]
    fn trailing_words_of_settlement_are_not_a_key() {
        let keys = create_row("Ban Mai", PlaceKind::Settlement).build_search_keys();
        assert!(!keys.contains_key("mai"));
    }
}
