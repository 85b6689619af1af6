import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { Icon } from "../Icon";

export const HANDLE_WIDTH = 52;
/** Shorter delays lose the gesture to scrolling on Android. */
const HANDLE_LONG_PRESS_MS = 100;

/** Hidden from screen readers, which reorder through the row's accessibility actions. */
export function DragHandle({ onLongPress }: { onLongPress: () => void }): ReactElement {
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      delayLongPress={HANDLE_LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={{ width: HANDLE_WIDTH }}
      className="items-center justify-center self-stretch active:opacity-60"
    >
      <Icon name="reorder-two-outline" size={22} color="borderStrong" />
    </Pressable>
  );
}
