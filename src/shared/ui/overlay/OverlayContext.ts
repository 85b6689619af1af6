import { createContext, useContext } from "react";
import type { SharedValue } from "react-native-reanimated";

export type CurrentOverlay = {
  close: () => void;
  /** False while another overlay covers this one, and once it is closing. */
  isActive: boolean;
  /** True once the opening animation has ended. */
  hasOpened: boolean;
  /** Animates from 0 (hidden) to 1 (fully shown), and back on close. */
  progress: SharedValue<number>;
};

export const OverlayContext = createContext<CurrentOverlay | null>(null);

/** Returns the overlay that contains the calling component. */
export function useCurrentOverlay(): CurrentOverlay {
  const overlay = useContext(OverlayContext);
  if (overlay === null) {
    throw new Error("useCurrentOverlay requires a component opened with useOpenOverlay");
  }
  return overlay;
}
