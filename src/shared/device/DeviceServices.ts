import type { AxiosInstance } from "axios";
import type { ComponentType, ReactElement } from "react";
import type { View } from "react-native";

import type { MapRegion, Position } from "@/shared/utils/geo";

export type Unsubscribe = () => void;

export type Clock = {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  /** Returns a function that cancels the callback. */
  scheduleCallback: (callback: () => void, delayMs: number) => () => void;
};

export type Connectivity = {
  /** Calls `listener` with the current state, and again after each change. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

/** A `fetch` whose body can be read as it arrives, which axios on React Native cannot do. */
export type FetchStream = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ status: number; body: ReadableStream<Uint8Array> | null }>;

export type FileSharing = {
  shareJsonFile: (fileName: string, content: string) => Promise<void>;
  deleteSharedFiles: () => void;
};

/** Resolves with null when the user cancels. `emailHint` preselects an account, and may be empty. */
export type RequestIdToken = (
  emailHint: string,
) => Promise<{ idToken: string; nonce: string } | null>;

export type HapticEffect = "lift" | "drop" | "selection";

/** "disabled": location is switched off for the whole device. "unavailable": no fix in time. */
export type LocationFailure = "denied" | "disabled" | "unavailable";

export type LocationResult = { status: "found"; position: Position } | { status: LocationFailure };

export type LocationService = {
  /** Asks for foreground permission if necessary, then reads the position once. Never rejects. */
  requestPosition: () => Promise<LocationResult>;
  /** Opens the system settings page that holds the app's permissions. */
  openSettings: () => void;
};

export type MapMarker = {
  /** Must change whenever `element` looks different, because Android draws a marker only once. */
  key: string;
  position: Position;
  /** With `description`, the marker's callout and its label for screen readers. */
  title: string;
  description?: string;
  /** Centred on `position`. */
  element: ReactElement;
  onPress?: () => void;
};

/** The map fills its parent. */
export type MapViewProps = {
  /** The map opens here, and moves here again each time this prop is a new object. */
  targetRegion: MapRegion;
  markers?: MapMarker[];
  /** The height that controls cover at the top and the bottom. Attribution stays clear of it. */
  verticalPadding?: number;
  /** Whether a map that works but has drawn no tiles, as when offline, counts as loaded. */
  areTilesOptional?: boolean;
  /** Called when the map has stopped moving. */
  onRegionChange: (region: MapRegion) => void;
  onLongPress: (position: Position) => void;
  onLoadFailure: () => void;
};

export type SqlValue = string | number | null;

export type SqlConnection = {
  /** Runs one statement. Each returned row is an array of column values. */
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
};

export type TokenStorage = {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

/** Times are `HH:mm`. The picker is opened as an overlay and closes itself. */
export type TimePickerProps = { initialTime: string; onConfirm: (time: string) => void };

/** Everything that needs a device. Each entry point passes its implementations to `App`. */
export type DeviceServices = {
  clock: Clock;
  connectivity: Connectivity;
  httpClient: AxiosInstance;
  fetchStream: FetchStream;
  fileSharing: FileSharing;
  location: LocationService;
  tokenStorage: TokenStorage;
  openSqlConnection: () => Promise<SqlConnection>;
  playHapticEffect: (effect: HapticEffect) => void;
  /** Moves the focus of VoiceOver or TalkBack. */
  setScreenReaderFocus: (view: View) => void;
  /** Null in a build without a Google client id. */
  requestGoogleIdToken: RequestIdToken | null;
  MapView: ComponentType<MapViewProps>;
  TimePicker: ComponentType<TimePickerProps>;
};
