import { createContext, useContext } from "react";
import type { ViewStyle } from "react-native";

import colors from "./colors.json";

export type ThemeColors = typeof colors.light & { coverText: string };
export type ColorName = keyof ThemeColors;
export type CoverPalette = { water: string; land: string };

export const COVER_COLORS = colors.cover;

export const LIGHT_COLORS: ThemeColors = { ...colors.light, coverText: colors.cover.text };
export const DARK_COLORS: ThemeColors = { ...colors.dark, coverText: colors.cover.text };

export const ThemeColorsContext = createContext(LIGHT_COLORS);

/** For props that take a colour value. Styles use the Tailwind classes of the same names. */
export function useThemeColors(): ThemeColors {
  return useContext(ThemeColorsContext);
}

export function getCoverPalette(index: number): CoverPalette {
  return COVER_COLORS.palettes[index % COVER_COLORS.palettes.length]!;
}

/** Selects by the last hexadecimal digit of `tripId`, so that every device shows the same colours. */
export function getTripPalette(tripId: string): CoverPalette {
  return getCoverPalette(parseInt(tripId.slice(-1), 16));
}

/** The shadow of anything that floats above the content. */
export function useShadowStyle(): ViewStyle {
  return { boxShadow: `0px 8px 22px ${useThemeColors().shadow}` };
}
