import { createContext, type RefObject, useContext, useEffect, useRef } from "react";
import type { View } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";

/** Holds the key of the row that an accessibility action is moving. */
export const MovedRowContext = createContext<RefObject<string | null>>({ current: null });

type RowFocus = { focusRef: RefObject<View | null>; retainFocus: () => void };

/** A moved row remounts. After `retainFocus`, its `focusRef` view regains screen reader focus. */
export function useRowFocus(rowKey: string): RowFocus {
  const { setScreenReaderFocus } = useRuntime().services;
  const movedRowKeyRef = useContext(MovedRowContext);
  const focusRef = useRef<View>(null);

  useEffect(() => {
    if (movedRowKeyRef.current !== rowKey) return;
    movedRowKeyRef.current = null;
    setScreenReaderFocus(focusRef.current!);
  }, [movedRowKeyRef, rowKey, setScreenReaderFocus]);

  function retainFocus(): void {
    movedRowKeyRef.current = rowKey;
  }

  return { focusRef, retainFocus };
}
