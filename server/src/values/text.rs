use serde::Deserialize;

/// Trimmed text of `MIN` to `MAX` code points. Control characters other than tab and line feed are
/// removed, as the app removes them.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct Text<const MIN: usize, const MAX: usize>(String);

impl<const MIN: usize, const MAX: usize> Text<MIN, MAX> {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl<const MIN: usize, const MAX: usize> TryFrom<String> for Text<MIN, MAX> {
    type Error = String;

    fn try_from(mut input: String) -> Result<Self, String> {
        if input.contains('\0') {
            return Err("text must not contain U+0000".to_owned());
        }
        input.retain(|character| !character.is_control() || matches!(character, '\t' | '\n'));
        let text = input.trim();
        let length = text.chars().count();
        if !(MIN..=MAX).contains(&length) {
            return Err(format!(
                "length ({length}) must be from {MIN} to {MAX} code points"
            ));
        }
        Ok(Self(text.to_owned()))
    }
}

/// Text that other users see. It must have a visible character.
#[derive(Deserialize)]
#[serde(try_from = "String")]
pub struct PublicText<const MIN: usize, const MAX: usize>(Text<MIN, MAX>);

impl<const MIN: usize, const MAX: usize> PublicText<MIN, MAX> {
    pub fn as_str(&self) -> &str {
        self.0.as_str()
    }
}

impl<const MIN: usize, const MAX: usize> TryFrom<String> for PublicText<MIN, MAX> {
    type Error = String;

    fn try_from(input: String) -> Result<Self, String> {
        let text = Text::try_from(input)?;
        let visible_text = text.as_str().replace(is_invisible_character, "");
        if visible_text.trim().is_empty() {
            return Err("text must contain a visible character".to_owned());
        }
        Ok(Self(text))
    }
}

/// Trimmed text of at most `MAX` code points. Absent, null and blank all mean no value.
#[derive(Deserialize)]
#[serde(transparent)]
pub struct OptionalText<const MAX: usize>(Option<Text<0, MAX>>);

impl<const MAX: usize> OptionalText<MAX> {
    pub fn as_deref(&self) -> Option<&str> {
        self.0
            .as_ref()
            .map(Text::as_str)
            .filter(|text| !text.is_empty())
    }
}

/// Matches the soft hyphen, zero-width characters, direction marks and variation selectors.
pub fn is_invisible_character(character: char) -> bool {
    matches!(
        character,
        '\u{00AD}'
            | '\u{061C}'
            | '\u{200B}'..='\u{200F}'
            | '\u{202A}'..='\u{202E}'
            | '\u{2060}'..='\u{2069}'
            | '\u{FE00}'..='\u{FE0F}'
            | '\u{FEFF}'
    )
}
