import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";

import type { MapViewProps } from "@/shared/device/DeviceServices";

import { BaseMap } from "./BaseMap";
import {
  type Camera,
  type CameraMove,
  getPositionAt,
  getVisibleRegion,
  moveCamera,
  type Point,
  type Size,
} from "./camera";
import { MapLegend } from "./MapLegend";
import { MarkerLayer } from "./MarkerLayer";
import { subscribeToGestures } from "./subscribeToGestures";

/** The map counts as stopped after this long without a move. */
const IDLE_DELAY_MS = 60;
const LEGEND_MARGIN = 12;

const SURFACE_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflow: "clip",
  cursor: "grab",
  touchAction: "none",
  userSelect: "none",
};

/** The browser preview's map. It draws only bundled data, and needs no tile server. */
export function PreviewMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        // A hidden screen has no size.
        if (width > 0) setSize({ width, height });
      }}
    >
      {size && <InteractiveMap {...props} size={size} />}
    </View>
  );
}

function InteractiveMap({
  targetRegion,
  markers = [],
  verticalPadding = 0,
  onRegionChange,
  onLongPress,
  onLoadFailure,
  size,
}: MapViewProps & { size: Size }): ReactElement {
  const surfaceRef = useRef<HTMLDivElement>(null);
  const [camera, setCamera] = useState<Camera>(targetRegion);
  const [previousTarget, setPreviousTarget] = useState(targetRegion);
  if (targetRegion !== previousTarget) {
    setPreviousTarget(targetRegion);
    setCamera(targetRegion);
  }

  const reportRegion = useLatestCallback(onRegionChange);
  useEffect(() => {
    const timeout = setTimeout(() => reportRegion(getVisibleRegion(camera, size)), IDLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [camera, size, reportRegion]);

  const handleMove = useLatestCallback((move: CameraMove) =>
    setCamera((current) => moveCamera(current, size, move)),
  );
  const handleLongPress = useLatestCallback((point: Point) =>
    onLongPress(getPositionAt(camera, size, point)),
  );
  useEffect(
    () =>
      subscribeToGestures(surfaceRef.current!, {
        onMove: handleMove,
        onLongPress: handleLongPress,
      }),
    [handleMove, handleLongPress],
  );

  // This map has nothing to load, so a test dispatches "loadfailure" on it to simulate a failure.
  useEffect(() => {
    const controller = new AbortController();
    surfaceRef.current!.addEventListener("loadfailure", () => onLoadFailure(), controller);
    return () => controller.abort();
  }, [onLoadFailure]);

  return (
    <div ref={surfaceRef} role="group" aria-label="Map" style={SURFACE_STYLE}>
      <BaseMap camera={camera} size={size} ringCenter={targetRegion} />
      <MapLegend camera={camera} size={size} bottom={verticalPadding + LEGEND_MARGIN} />
      <MarkerLayer markers={markers} camera={camera} size={size} />
    </div>
  );
}
