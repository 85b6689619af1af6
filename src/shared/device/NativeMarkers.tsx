import { dequal } from "dequal";
import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from "react";
import { Platform } from "react-native";
import { Marker } from "react-native-maps";

import type { MapMarker } from "./DeviceServices";

export const MARKER_DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Renders new markers after the existing ones. The Android map in Expo Go overwrites the marker at
 * an insertion index, and can then never remove it.
 */
export function NativeMarkers({ markers }: { markers: MapMarker[] }): ReactElement[] {
  const markersByKey = new Map(markers.map((marker) => [marker.key, marker]));
  const [previousKeys, setPreviousKeys] = useState<string[]>([]);
  const keys = [...new Set([...previousKeys, ...markersByKey.keys()])].filter((key) =>
    markersByKey.has(key),
  );
  if (!dequal(keys, previousKeys)) setPreviousKeys(keys);

  return keys.map((key) => <NativeMarker key={key} marker={markersByKey.get(key)!} />);
}

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  // While `tracksViewChanges` is on, Android keeps redrawing the marker's bitmap.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsDrawn(true), MARKER_DRAW_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  const markerRef = useRef<ComponentRef<typeof Marker>>(null);

  function handlePress(): void {
    // A marker with a title opens a callout, which would remain after its sheet has closed.
    if (marker.onPress) markerRef.current?.hideCallout();
    marker.onPress?.();
  }

  // Accessibility props do not reach the native marker on either platform.
  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: marker.position.lat, longitude: marker.position.lon }}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      title={marker.title}
      description={marker.description}
      // On Android, `zIndex` would also change the order of insertion.
      zIndex={Platform.OS === "ios" && marker.onPress ? 1 : undefined}
      onPress={handlePress}
    >
      {marker.element}
    </Marker>
  );
}
