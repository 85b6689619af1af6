import { useState } from "react";

import type { MapRegion } from "./geo";

export type MapRegionState = {
  /** What the map shows, or would show if it were mounted. */
  region: MapRegion;
  /** For the map's `targetRegion` prop. */
  targetRegion: MapRegion;
  moveToRegion: (region: MapRegion) => void;
  /** For the map's `onRegionChange` prop. It does not move the map. */
  setRegion: (region: MapRegion) => void;
};

export function useMapRegion(initialRegion: MapRegion): MapRegionState {
  const [region, setRegion] = useState(initialRegion);
  const [targetRegion, setTargetRegion] = useState(initialRegion);

  function moveToRegion(nextRegion: MapRegion): void {
    setRegion(nextRegion);
    // A copy, so that the map also returns to an unchanged target after it was panned.
    setTargetRegion({ ...nextRegion });
  }

  return { region, targetRegion, moveToRegion, setRegion };
}
