import type { ReactElement } from "react";
import { createStore, type StoreApi } from "zustand/vanilla";

export type OverlayEntry = {
  id: number;
  element: ReactElement;
  ownerId?: string;
  isClosing: boolean;
};

type OverlayState = {
  /** In stacking order. A closing entry stays until its exit animation ends. */
  entries: OverlayEntry[];
  addOverlay: (element: ReactElement, ownerId?: string) => void;
  closeOverlays: (shouldClose: (entry: OverlayEntry) => boolean) => void;
  removeOverlay: (id: number) => void;
};

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  let nextId = 0;
  return createStore<OverlayState>((setState, getState) => ({
    entries: [],
    addOverlay(element, ownerId) {
      const entry = { id: nextId++, element, ownerId, isClosing: false };
      setState({ entries: [...getState().entries, entry] });
    },
    closeOverlays(shouldClose) {
      const { entries } = getState();
      if (!entries.some(shouldClose)) return;
      setState({
        entries: entries.map((entry) =>
          shouldClose(entry) ? { ...entry, isClosing: true } : entry,
        ),
      });
    },
    removeOverlay(id) {
      setState({ entries: getState().entries.filter((entry) => entry.id !== id) });
    },
  }));
}
