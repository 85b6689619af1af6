import type { AxiosInstance } from "axios";
import type { ComponentType } from "react";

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

export type HapticEffect = "lift" | "drop" | "selection";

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
  tokenStorage: TokenStorage;
  openSqlConnection: () => Promise<SqlConnection>;
  playHapticEffect: (effect: HapticEffect) => void;
  TimePicker: ComponentType<TimePickerProps>;
};
