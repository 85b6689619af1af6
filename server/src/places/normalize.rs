//! The one normalization that is applied to both place names and queries.

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Returns the search key of `text`: its normalized words without separators.
pub fn normalize_name(text: &str) -> String {
    split_normalized_words(text).concat()
}

/// Folds case and accents, splits at spaces and punctuation, and abbreviates common words.
pub fn split_normalized_words(text: &str) -> Vec<String> {
    fold_text(text)
        .split(|character: char| !character.is_alphanumeric() && !is_combining_mark(character))
        .filter(|word| !word.is_empty())
        .map(|word| abbreviate_word(word).to_owned())
        .collect()
}

fn fold_text(text: &str) -> String {
    let mut folded = String::with_capacity(text.len());
    for character in text.nfkd().flat_map(char::to_lowercase) {
        match character {
            // Accents, optional Hebrew and Arabic vowel marks, and apostrophes. The marks of other
            // scripts, such as Thai and Devanagari, are part of the spelling.
            '\u{0300}'..='\u{036F}' | '\u{05B0}'..='\u{05BC}' | '\u{064B}'..='\u{065F}' => {}
            '\'' | '‘' | '’' | 'ʻ' | 'ʼ' | 'ʾ' | 'ʿ' | '`' => {}
            // Variation selectors follow many emoji, and count as combining marks.
            '\u{FE00}'..='\u{FE0F}' => {}
            // Letters that have no Unicode decomposition.
            'đ' | 'ð' => folded.push('d'),
            'ə' => folded.push('a'),
            'ħ' => folded.push('h'),
            'ı' => folded.push('i'),
            'ł' => folded.push('l'),
            'ø' => folded.push('o'),
            'ς' => folded.push('σ'),
            'æ' => folded.push_str("ae"),
            'œ' => folded.push_str("oe"),
            'ß' => folded.push_str("ss"),
            'þ' => folded.push_str("th"),
            _ => folded.push(character),
        }
    }
    folded
}

fn abbreviate_word(word: &str) -> &str {
    match word {
        "koh" => "ko",
        "saint" => "st",
        "mount" => "mt",
        _ => word,
    }
}

#[cfg(test)]
mod tests {
    use super::normalize_name;

    #[test]
    fn normalize_name_folds_case_and_accents() {
        assert_eq!(normalize_name("HỘI AN"), "hoian");
    }

    #[test]
    fn normalize_name_folds_both_code_points_of_d_with_stroke() {
        assert_eq!(normalize_name("\u{0110}à Lạt"), "dalat");
        assert_eq!(normalize_name("\u{00D0}à Lạt"), "dalat");
    }

    #[test]
    fn normalize_name_removes_punctuation() {
        assert_eq!(normalize_name(" Xi'an (old-town) %_"), "xianoldtown");
    }

    #[test]
    fn normalize_name_removes_an_emoji_with_its_variation_selector() {
        assert_eq!(normalize_name("\u{1F3DD}\u{FE0F} Bali"), "bali");
    }

    #[test]
    fn normalize_name_abbreviates_only_whole_words() {
        assert_eq!(normalize_name("Koh Tao"), "kotao");
        assert_eq!(normalize_name("Kohima"), "kohima");
    }

    #[test]
    fn normalize_name_keeps_thai_vowel_and_tone_marks() {
        assert_eq!(normalize_name("เชียงใหม่"), "เชียงใหม่");
    }
}
