import { type ReactElement, useCallback, useEffect, useId } from "react";
import { Keyboard } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";

/**
 * Returns a function that opens a `Sheet` or a `Dialog` above every screen. The element keeps the
 * props it was opened with, and closes when the calling component unmounts.
 */
export function useOpenOverlay(): (element: ReactElement) => void {
  const { addOverlay, closeOverlays } = useRuntime().overlayStore.getState();
  const ownerId = useId();
  useEffect(
    () => () => closeOverlays((entry) => entry.ownerId === ownerId),
    [closeOverlays, ownerId],
  );
  return useCallback(
    (element) => {
      Keyboard.dismiss();
      addOverlay(element, ownerId);
    },
    [addOverlay, ownerId],
  );
}
