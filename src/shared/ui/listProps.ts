import { FLOATING_AREA_CLEARANCE } from "./FloatingArea";

/** The width of Tailwind's `gutter`, for layout calculations and for lists, which take no classes. */
export const GUTTER_WIDTH = 20;

/** The props that every `FlashList` shares. */
export const LIST_PROPS = {
  contentContainerStyle: {
    paddingHorizontal: GUTTER_WIDTH,
    paddingBottom: FLOATING_AREA_CLEARANCE,
  },
  keyboardShouldPersistTaps: "handled",
  keyboardDismissMode: "interactive",
  // By default, a row inserted at the top would be scrolled out of view.
  maintainVisibleContentPosition: { disabled: true },
} as const;
