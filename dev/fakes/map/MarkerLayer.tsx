import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { MapMarker } from "@/shared/device/DeviceServices";
import { Text } from "@/shared/ui/Text";

import { type Camera, createProjection, type Size } from "./camera";
import { FakeMarker } from "../FakeMarker";

const MARKER_RADIUS = 17;
const TITLE_OFFSET = 22;
const TITLE_SIZE = { width: 100, height: 32 };
/** A marker this close to the top or the bottom gets no title, which the controls would cover. */
const TITLE_MARGINS = { top: 215, bottom: 170 };
const TITLE_SIDES = ["below", "above"] as const;

type TitleSide = (typeof TITLE_SIDES)[number];
/** `x` and `y` are its centre. */
type Box = Size & { x: number; y: number };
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
  const titleSides = layOutTitles(visibleMarkers, size);

  return visibleMarkers.map((entry) => {
    const side = titleSides.get(entry);
    return (
      <View
        key={entry.marker.key}
        style={{ left: entry.x, top: entry.y }}
        className="absolute h-0 w-0 items-center justify-center"
      >
        <FakeMarker marker={entry.marker} />
        {side && (
          <Text
            aria-hidden
            variant="captionStrong"
            numberOfLines={2}
            maxFontScale={1}
            style={[styles.title, styles[side]]}
          >
            {entry.marker.title}
          </Text>
        )}
      </View>
    );
  });
}

/** Puts each title below or else above its marker. A title that would cover anything is omitted. */
function layOutTitles(entries: ProjectedMarker[], size: Size): Map<ProjectedMarker, TitleSide> {
  const sides = new Map<ProjectedMarker, TitleSide>();
  const occupiedBoxes: Box[] = entries.map(({ x, y }) => ({
    x,
    y,
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
  }));
  for (const entry of entries) {
    // Only spots have a description, and the other markers need no title.
    if (!entry.marker.description || isNearEdge(entry, size)) continue;
    const side = TITLE_SIDES.find((candidate) =>
      occupiedBoxes.every((box) => !hasOverlap(box, getTitleBox(entry, candidate))),
    );
    if (!side) continue;
    sides.set(entry, side);
    occupiedBoxes.push(getTitleBox(entry, side));
  }
  return sides;
}

function isNearEdge({ x, y }: ProjectedMarker, { width, height }: Size): boolean {
  return (
    Math.min(x, width - x) < TITLE_SIZE.width / 2 ||
    y < TITLE_MARGINS.top ||
    y > height - TITLE_MARGINS.bottom
  );
}

function getTitleBox({ x, y }: ProjectedMarker, side: TitleSide): Box {
  const offset = TITLE_OFFSET + TITLE_SIZE.height / 2;
  return { x, y: side === "below" ? y + offset : y - offset, ...TITLE_SIZE };
}

function hasOverlap(left: Box, right: Box): boolean {
  return (
    Math.abs(left.x - right.x) < (left.width + right.width) / 2 &&
    Math.abs(left.y - right.y) < (left.height + right.height) / 2
  );
}

const styles = StyleSheet.create({
  title: {
    position: "absolute",
    minWidth: TITLE_SIZE.width,
    textAlign: "center",
    pointerEvents: "none",
  },
  below: { top: TITLE_OFFSET },
  above: { bottom: TITLE_OFFSET },
});
