import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import type { Unsubscribe } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";
import { subscribeToServerEvents } from "@/shared/sync/subscribeToServerEvents";

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Syncs on return to the foreground, and on each server event while in the foreground. */
export function LiveUpdates(): null {
  const { services, session, syncEngine } = useRuntime();
  const token = useStore(session.store, (state) => state.token);
  const canConnect = useSyncStatus(
    (status) => status.isOnline && status.failure !== "unauthorized",
  );
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState !== "background",
  );

  useEffect(() => {
    if (isInForeground) void syncEngine.requestSync();
  }, [isInForeground, syncEngine]);

  useEffect(() => {
    if (token === null || !canConnect || !isInForeground) return;
    const { clock, fetchStream, httpClient } = services;
    const url = httpClient.getUri({ url: "/events" });
    return subscribeToServerEvents({
      url,
      token,
      clock,
      fetchStream,
      onEvent: syncEngine.requestSync,
    });
  }, [token, canConnect, isInForeground, services, syncEngine]);

  return null;
}
