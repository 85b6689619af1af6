import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import MapView, { Marker } from "react-native-maps";

import type { MapViewProps } from "@/shared/device/DeviceServices";
import { MAP_LOAD_TIMEOUT_MS, NativeMapView } from "@/shared/device/NativeMapView";
import { MARKER_DRAW_DURATION_MS } from "@/shared/device/NativeMarkers";

const mockExtra = { hasAndroidMapKey: true };

jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({
  get expoConfig() {
    return { extra: mockExtra };
  },
}));
jest.mock("react-native-maps", () => jest.requireActual("./mockReactNativeMaps"));

const IS_ANDROID = process.env.EXPO_OS === "android";
const REGION = { lat: 18.79, lon: 98.98, latSpan: 0.1, lonSpan: 0.05 };

function renderMap(overrides: Partial<MapViewProps> = {}) {
  const props = {
    targetRegion: REGION,
    onRegionChange: jest.fn(),
    onLongPress: jest.fn(),
    onLoadFailure: jest.fn(),
    ...overrides,
  };
  render(<NativeMapView {...props} />);
  return props;
}

function createMarker(title: string) {
  return { key: title, position: REGION, title, element: <View />, onPress: jest.fn() };
}

function renderMarker() {
  const marker = createMarker("A");
  renderMap({ markers: [marker] });
  return marker;
}

function fireMapEvent(name: string, event?: unknown) {
  fireEvent(screen.UNSAFE_getByType(MapView), name, event);
}

function advanceTimers(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

afterEach(() => {
  mockExtra.hasAndroidMapKey = true;
  jest.restoreAllMocks();
});

it("fails without mounting the map on Android, and only there, when the key is missing", () => {
  mockExtra.hasAndroidMapKey = false;
  const { onLoadFailure } = renderMap();
  expect(onLoadFailure).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(IS_ANDROID ? 0 : 1);
});

it("fails when the map is not ready within MAP_LOAD_TIMEOUT_MS", () => {
  const { onLoadFailure } = renderMap();
  advanceTimers(MAP_LOAD_TIMEOUT_MS);
  expect(onLoadFailure).toHaveBeenCalledTimes(1);
});

it("does not fail after the platform's load event", () => {
  const { onLoadFailure } = renderMap();
  fireMapEvent(IS_ANDROID ? "mapLoaded" : "mapReady");
  advanceTimers(MAP_LOAD_TIMEOUT_MS);
  expect(onLoadFailure).not.toHaveBeenCalled();
});

it("restarts the timeout after a move, because Android reports no load while the map moves", () => {
  const { onLoadFailure } = renderMap();
  advanceTimers(MAP_LOAD_TIMEOUT_MS - 1);
  fireMapEvent("regionChangeComplete", {
    latitude: 1,
    longitude: 2,
    latitudeDelta: 3,
    longitudeDelta: 4,
  });
  advanceTimers(MAP_LOAD_TIMEOUT_MS - 1);
  expect(onLoadFailure).not.toHaveBeenCalled();
});

it("fails when rendering the map throws", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(MapView.prototype, "render").mockImplementation(() => {
    throw new Error("the native view is not registered");
  });
  expect(renderMap().onLoadFailure).toHaveBeenCalledTimes(1);
});

it("defers a move until the map is ready", () => {
  const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion");
  const props = renderMap();
  screen.rerender(<NativeMapView {...props} targetRegion={{ ...REGION, lat: 13.75 }} />);
  expect(animateToRegion).not.toHaveBeenCalled();
  fireMapEvent("mapReady");
  expect(animateToRegion.mock.lastCall?.[0]).toMatchObject({ latitude: 13.75 });
});

it("corrects a negative longitudeDelta across the antimeridian", () => {
  const { onRegionChange } = renderMap();
  fireMapEvent("regionChangeComplete", {
    latitude: -17.5,
    longitude: 179.5,
    latitudeDelta: 3,
    longitudeDelta: -355,
  });
  expect(onRegionChange).toHaveBeenCalledWith({ lat: -17.5, lon: 179.5, latSpan: 3, lonSpan: 5 });
});

it("wraps the longitude of a long press", () => {
  const { onLongPress } = renderMap();
  fireMapEvent("longPress", { nativeEvent: { coordinate: { latitude: -17, longitude: 181 } } });
  expect(onLongPress).toHaveBeenCalledWith({ lat: -17, lon: -179 });
});

it("calls a marker's onPress", () => {
  const { onPress } = renderMarker();
  fireEvent.press(screen.UNSAFE_getByType(Marker));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it("turns tracksViewChanges off once a marker has drawn", () => {
  renderMarker();
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);
  advanceTimers(MARKER_DRAW_DURATION_MS);
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

it("renders a new marker after the existing ones", () => {
  const props = renderMap({ markers: ["B", "C"].map(createMarker) });
  screen.rerender(<NativeMapView {...props} markers={["A", "C"].map(createMarker)} />);
  expect(screen.UNSAFE_getAllByType(Marker).map((marker) => marker.props.title)).toEqual([
    "C",
    "A",
  ]);
});
