import { createContext, useContext } from "react";
import { useWindowDimensions } from "react-native";

import { clampValue } from "@/shared/utils/collections";

/** The width of Tailwind's `gutter`, for layout calculations and for lists, which take no classes. */
export const GUTTER_WIDTH = 20;

/** The largest factor by which the system's text size setting enlarges text. */
export const MAX_FONT_SCALE = 2;
/** The limit for serif titles, and for text in a bar, badge or chip of fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
/** The limit for banners and toasts, which do not scroll away. */
export const MAX_NOTICE_FONT_SCALE = 1.5;

const MIN_REGULAR_LAYOUT_WIDTH = 360;
const MIN_WIDE_LAYOUT_WIDTH = 384;
const MIN_REGULAR_SCREEN_HEIGHT = 600;

/** The system's text size setting, as a factor. */
export const SystemFontScaleContext = createContext(1);

/** The factor to apply to a fixed size that must contain text. */
export function useFontScale(): number {
  return clampValue(useContext(SystemFontScaleContext), 1, MAX_FONT_SCALE);
}

/** The screen's width relative to the size of text. */
function useLayoutWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when a small screen or large text leaves too little width for the regular layout. */
export function useIsNarrowLayout(): boolean {
  return useLayoutWidth() < MIN_REGULAR_LAYOUT_WIDTH;
}

/** True when a form has the width for its densest rows. */
export function useIsWideLayout(): boolean {
  return useLayoutWidth() >= MIN_WIDE_LAYOUT_WIDTH;
}

/** True when text is so large that two columns of it must be stacked. */
export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_COMPACT_FONT_SCALE;
}

export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_SCREEN_HEIGHT;
}
