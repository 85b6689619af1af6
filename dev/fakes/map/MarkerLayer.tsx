import type { ReactElement } from "react";
import { View } from "react-native";

import type { MapMarker } from "@/shared/device/DeviceServices";
import { Text } from "@/shared/ui/Text";

import { type Camera, createProjection, type Size } from "./camera";
import { FakeMarker } from "../FakeMarker";

const TITLE_WIDTH = 104;
const TITLE_HEIGHT = 32;
const MARKER_RADIUS = 20;

type ProjectedMarker = { marker: MapMarker; x: number; y: number };
type Props = { markers: MapMarker[]; camera: Camera; size: Size };

/** Draws the markers. Their titles substitute for the street names of a real map. */
export function MarkerLayer({ markers, camera, size }: Props): ReactElement[] {
  const projection = createProjection(camera, size);
  const visibleMarkers = markers
    .map((marker) => {
      const [x, y] = projection([marker.position.lon, marker.position.lat])!;
      return { marker, x, y };
    })
    .filter(({ x, y }) => x >= 0 && x <= size.width && y >= 0 && y <= size.height);
  const titledMarkers = selectTitledMarkers(visibleMarkers, size);

  return visibleMarkers.map((entry) => (
    <View
      key={entry.marker.key}
      style={{ left: entry.x, top: entry.y }}
      className="absolute h-0 w-0 items-center justify-center"
    >
      <FakeMarker marker={entry.marker} />
      {titledMarkers.includes(entry) && (
        <Text
          aria-hidden
          variant="captionStrong"
          numberOfLines={2}
          style={{ top: MARKER_RADIUS, minWidth: TITLE_WIDTH, pointerEvents: "none" }}
          className="absolute text-center"
        >
          {entry.marker.title}
        </Text>
      )}
    </View>
  ));
}

/** Returns the markers whose title fits on the map without covering a marker or another title. */
function selectTitledMarkers(entries: ProjectedMarker[], { width }: Size): ProjectedMarker[] {
  const titledEntries: ProjectedMarker[] = [];
  for (const entry of entries) {
    const { marker, x, y } = entry;
    const isClipped = x < TITLE_WIDTH / 2 || x > width - TITLE_WIDTH / 2;
    const coversMarker = entries.some(
      (other) =>
        Math.abs(other.x - x) < TITLE_WIDTH / 2 + MARKER_RADIUS &&
        other.y > y &&
        other.y < y + TITLE_HEIGHT + 2 * MARKER_RADIUS,
    );
    const coversTitle = titledEntries.some(
      (other) => Math.abs(other.x - x) < TITLE_WIDTH && Math.abs(other.y - y) < TITLE_HEIGHT,
    );
    if (marker.title && !isClipped && !coversMarker && !coversTitle) titledEntries.push(entry);
  }
  return titledEntries;
}
