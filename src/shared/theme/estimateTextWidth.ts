/** Mean glyph widths as fractions of the font size. */
const GLYPH_WIDTHS = {
  sans: { space: 0.2, uppercase: 0.67, other: 0.547 },
  serif: { space: 0.22, uppercase: 0.7, other: 0.48 },
};
/** Chinese, Japanese, Korean and emoji. */
const WIDE_GLYPH_WIDTH = 1.07;
/** Thai vowels and tone marks, for example, which take no width. */
const COMBINING_MARK = /\p{Mn}/u;

/** For a layout that must be known before `text` can be measured. */
export function estimateTextWidth(
  text: string,
  font: keyof typeof GLYPH_WIDTHS,
  fontSize: number,
): number {
  const { space, uppercase, other } = GLYPH_WIDTHS[font];
  let width = 0;
  for (const character of text) {
    if (character === " ") width += space;
    else if (character >= "A" && character <= "Z") width += uppercase;
    else if (character >= "\u2600") width += WIDE_GLYPH_WIDTH;
    else if (character < "\u0300" || !COMBINING_MARK.test(character)) width += other;
  }
  return width * fontSize;
}
