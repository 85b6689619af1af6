use serde::Deserialize;

/// An integer from `MIN` to `MAX`.
#[derive(Clone, Copy, Deserialize)]
#[serde(try_from = "i32")]
pub struct BoundedInteger<const MIN: i32, const MAX: i32>(pub i32);

impl<const MIN: i32, const MAX: i32> TryFrom<i32> for BoundedInteger<MIN, MAX> {
    type Error = String;

    fn try_from(value: i32) -> Result<Self, String> {
        if !(MIN..=MAX).contains(&value) {
            return Err(format!("{value} is not from {MIN} to {MAX}"));
        }
        Ok(Self(value))
    }
}
