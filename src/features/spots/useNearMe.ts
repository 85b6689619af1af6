import { useEffect, useState } from "react";

import type { LocationFailure } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";
import { createRegion, MAP_SPANS, type MapRegion, type Position } from "@/shared/utils/geo";

const LOCATION_HINT_DURATION_MS = 20_000;

type NearMe = {
  /** Held only in memory. */
  position: Position | null;
  failure: LocationFailure | null;
  isLocating: boolean;
  locateDevice: () => Promise<void>;
};

/** Centres the map on the device, or on `fallbackRegion` when permission is denied. */
export function useNearMe(
  fallbackRegion: MapRegion,
  moveToRegion: (region: MapRegion) => void,
): NearMe {
  const { clock, location } = useRuntime().services;
  const [position, setPosition] = useState<Position | null>(null);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    if (failure) return clock.scheduleCallback(() => setFailure(null), LOCATION_HINT_DURATION_MS);
  }, [clock, failure]);

  async function locateDevice(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    if (result.status === "found") {
      setPosition(result.position);
      moveToRegion(createRegion(result.position, MAP_SPANS.neighbourhood));
      return;
    }
    setPosition(null);
    setFailure(result.status);
    if (result.status === "denied") moveToRegion(fallbackRegion);
  }

  return { position, failure, isLocating, locateDevice };
}
