import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Platform, StyleSheet, useColorScheme } from "react-native";
import MapView, { type LatLng, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";

import { type MapRegion, type Position, wrapLongitude } from "@/shared/utils/geo";

import type { MapViewProps } from "./DeviceServices";
import { NativeMarkers } from "./NativeMarkers";
import { useGoogleMapStyle } from "./useGoogleMapStyle";

export const MAP_LOAD_TIMEOUT_MS = 15_000;
const MOVE_DURATION_MS = 350;

/**
 * Apple Maps on iOS and Google Maps on Android. react-native-maps has no error event, so a load
 * failure is a missing API key, a render error or a timeout.
 */
export function NativeMapView(props: MapViewProps): ReactElement | null {
  const onLoadFailure = useLatestCallback(props.onLoadFailure);
  const canMount = hasRequiredApiKey();

  useEffect(() => {
    if (!canMount) onLoadFailure();
  }, [canMount, onLoadFailure]);

  if (!canMount) return null;
  return (
    <ErrorBoundary fallback={null} onError={() => onLoadFailure()}>
      <PlatformMap {...props} onLoadFailure={onLoadFailure} />
    </ErrorBoundary>
  );
}

/** Google Maps crashes the app when it is mounted without a key. Expo Go has its own key. */
function hasRequiredApiKey(): boolean {
  if (Platform.OS !== "android" || isRunningInExpoGo()) return true;
  return Constants.expoConfig?.extra?.hasAndroidMapKey === true;
}

function PlatformMap({
  targetRegion,
  markers = [],
  verticalPadding = 0,
  areTilesOptional = false,
  onRegionChange,
  onLongPress,
  onLoadFailure,
}: MapViewProps): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const googleMapStyle = useGoogleMapStyle();
  const moveDurationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const [initialRegion] = useState(targetRegion);
  const [map, setMap] = useState<MapView | null>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasDrawnTiles, setHasDrawnTiles] = useState(false);
  const [lastRegion, setLastRegion] = useState<Region | null>(null);
  // Apple Maps never calls `onMapLoaded`.
  const isLoaded = Platform.OS === "android" && !areTilesOptional ? hasDrawnTiles : isReady;

  // Each move restarts the timeout, because Android reports no load while the map keeps moving.
  useEffect(() => {
    if (isLoaded) return;
    const timeout = setTimeout(onLoadFailure, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [isLoaded, lastRegion, onLoadFailure]);

  useEffect(() => {
    // Android ignores a move that is requested before the map is ready.
    if (!isReady || targetRegion === initialRegion) return;
    map?.animateToRegion(toNativeRegion(targetRegion), moveDurationMs);
  }, [isReady, map, initialRegion, targetRegion, moveDurationMs]);

  return (
    <MapView
      ref={setMap}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ top: verticalPadding, bottom: verticalPadding, left: 0, right: 0 }}
      mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
      userInterfaceStyle={colorScheme}
      customMapStyle={googleMapStyle}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasDrawnTiles(true)}
      onRegionChangeComplete={(region) => {
        setLastRegion(region);
        onRegionChange(toMapRegion(region));
      }}
      onLongPress={({ nativeEvent }) => onLongPress(toPosition(nativeEvent.coordinate))}
    >
      <NativeMarkers key={colorScheme} markers={markers} />
    </MapView>
  );
}

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: wrapLongitude(longitude) };
}

function toMapRegion(region: Region): MapRegion {
  const { latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const lonSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return { ...toPosition(region), latSpan: latitudeDelta, lonSpan };
}

function toNativeRegion({ lat, lon, latSpan, lonSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan };
}
