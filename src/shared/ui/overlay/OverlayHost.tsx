import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
  useState,
} from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";

import { useRuntime } from "@/shared/RuntimeContext";

import type { OverlayEntry } from "./createOverlayStore";
import { OverlayContext } from "./OverlayContext";

const TRANSITION = { duration: 200, easing: Easing.out(Easing.cubic) };
/** Longer than the transition, and than the interval between the taps of a double tap. */
const TOUCH_BLOCK_DURATION_MS = 300;

/**
 * Renders open sheets and dialogs above `children`. They are plain views rather than native
 * modals, because iOS cannot present one modal while it dismisses another.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useStore(useRuntime().overlayStore, (state) => state.entries);
  const activeEntry = entries.findLast((entry) => !entry.isClosing);
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View className="flex-1" collapsable={false} aria-hidden={activeEntry !== undefined}>
        {children}
      </View>
      {entries.map((entry) => (
        <OverlayLayer key={entry.id} entry={entry} isActive={entry === activeEntry} />
      ))}
    </View>
  );
}

function OverlayLayer({
  entry,
  isActive,
}: {
  entry: OverlayEntry;
  isActive: boolean;
}): ReactElement {
  const { closeOverlays, removeOverlay } = useRuntime().overlayStore.getState();
  const { id, isClosing } = entry;
  const [hasOpened, setHasOpened] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TRANSITION));
    const timeout = setTimeout(
      () => (isClosing ? removeOverlay(id) : setHasOpened(true)),
      TOUCH_BLOCK_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [id, isClosing, progress, removeOverlay]);

  const close = useCallback(() => {
    Keyboard.dismiss();
    closeOverlays((candidate) => candidate.id === id);
  }, [closeOverlays, id]);
  const overlay = useMemo(
    () => ({ close, hasOpened, isActive, progress }),
    [close, hasOpened, isActive, progress],
  );

  return (
    <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={!isActive}>
      <OverlayContext value={overlay}>{entry.element}</OverlayContext>
      {(!hasOpened || isClosing) && (
        <View testID="touch-blocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
