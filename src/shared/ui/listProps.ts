import { GUTTER_WIDTH } from "@/shared/theme/layout";

import { FLOATING_AREA_CLEARANCE } from "./FloatingArea";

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
