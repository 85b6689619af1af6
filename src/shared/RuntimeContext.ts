import type { QueryClient } from "@tanstack/react-query";
import { createContext, useContext } from "react";

import type { ApiClient } from "./api/createApiClient";
import type { Database } from "./db/openDatabase";
import type { DeviceServices } from "./device/DeviceServices";
import type { Session } from "./session/createSession";
import type { LocalStore } from "./sync/createLocalStore";
import type { SyncEngine } from "./sync/createSyncEngine";
import type { ToastStore } from "./ui/createToastStore";
import type { OverlayStore } from "./ui/overlay/createOverlayStore";

/** The objects that live as long as the app. `createRuntime` connects them. */
export type Runtime = {
  services: DeviceServices;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  localStore: LocalStore;
  syncEngine: SyncEngine;
  session: Session;
  toastStore: ToastStore;
  overlayStore: OverlayStore;
};

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}
