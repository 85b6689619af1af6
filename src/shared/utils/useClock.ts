import { useCallback, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import type { Clock, Unsubscribe } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";

import { getLocalDate, getLocalTime } from "./dates";

const MINUTE_MS = 60_000;

/** Calls `listener` at the start of each minute, and when the app returns to the foreground. */
function subscribeToMinutes(clock: Clock, listener: () => void): Unsubscribe {
  let cancelTick: () => void;
  function scheduleTick(): void {
    cancelTick = clock.scheduleCallback(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (clock.getTime() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener("change", listener);
  return () => {
    cancelTick();
    subscription.remove();
  };
}

function useFormattedClock(format: (timeMs: number) => string): string {
  const { clock } = useRuntime().services;
  const subscribe = useCallback(
    (listener: () => void) => subscribeToMinutes(clock, listener),
    [clock],
  );
  return useSyncExternalStore(subscribe, () => format(clock.getTime()));
}

/** The device's local date, as `YYYY-MM-DD`. */
export function useToday(): string {
  return useFormattedClock(getLocalDate);
}

/** The device's local time, as `HH:mm`. */
export function useCurrentTime(): string {
  return useFormattedClock(getLocalTime);
}
