import { createContext, type RefObject, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";

/** Ends the request of an action that moved nothing. */
const REMOUNT_TIMEOUT_MS = 1000;

/** Holds the key of the row that an accessibility action is moving. */
export const MovedRowContext = createContext<RefObject<string | null>>({ current: null });

type RowFocus = { focusRef: RefObject<View | null>; requestFocusOnRemount: () => void };

/** A moved row remounts, and so loses screen reader focus. This returns it to `focusRef`. */
export function useRowFocus(rowKey: string): RowFocus {
  const { setScreenReaderFocus } = useRuntime().services;
  const movedRowKeyRef = useContext(MovedRowContext);
  const focusRef = useRef<View>(null);

  useEffect(() => {
    if (movedRowKeyRef.current !== rowKey) return;
    movedRowKeyRef.current = null;
    setScreenReaderFocus(focusRef.current!);
  }, [movedRowKeyRef, rowKey, setScreenReaderFocus]);

  function requestFocusOnRemount(): void {
    movedRowKeyRef.current = rowKey;
    setTimeout(() => (movedRowKeyRef.current = null), REMOUNT_TIMEOUT_MS);
  }

  return { focusRef, requestFocusOnRemount };
}
