import type { TextStyle } from "react-native";

// Without lining numerals, Cormorant draws "Day 1" as "Day I".
const SERIF: TextStyle = {
  fontFamily: "CormorantGaramond_600SemiBold",
  fontVariant: ["lining-nums"],
};
const SERIF_ITALIC: TextStyle = { fontFamily: "CormorantGaramond_500Medium_Italic" };
const SANS: TextStyle = { fontFamily: "Manrope_500Medium" };
const SANS_BOLD: TextStyle = { fontFamily: "Manrope_700Bold" };
const MONO: TextStyle = { fontFamily: "JetBrainsMono_500Medium" };

/**
 * Thai and Vietnamese marks rise above a title's line. `paddingTop` extends the clip bounds for
 * them, and `marginTop` cancels the offset.
 */
function createTitleStyle(fontSize: number, lineHeight: number): TextStyle & { fontSize: number } {
  const paddingTop = Math.round(fontSize * 0.25);
  return { ...SERIF, fontSize, lineHeight, paddingTop, marginTop: -paddingTop };
}

export const TEXT_STYLES = {
  display: { ...SERIF, fontSize: 52, lineHeight: 58 },
  screenTitle: createTitleStyle(38, 44),
  sheetTitle: createTitleStyle(29, 34),
  sectionTitle: createTitleStyle(24, 28),
  tagline: { ...SERIF_ITALIC, fontSize: 24, lineHeight: 28 },
  body: { ...SANS, fontSize: 15, lineHeight: 21 },
  bodyStrong: { ...SANS_BOLD, fontSize: 15, lineHeight: 21 },
  input: { ...SANS, fontSize: 16 },
  amountInput: { ...SERIF, fontSize: 38, minHeight: 72 },
  secondary: { ...SANS, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { ...SANS_BOLD, fontSize: 13, lineHeight: 18 },
  caption: { ...SANS, fontSize: 12, lineHeight: 16 },
  captionStrong: { ...SANS_BOLD, fontSize: 12, lineHeight: 16 },
  label: { ...MONO, fontSize: 12, lineHeight: 16, letterSpacing: 1.2, textTransform: "uppercase" },
  mono: { ...MONO, fontSize: 13, lineHeight: 21 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
