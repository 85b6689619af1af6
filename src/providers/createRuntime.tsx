import { notifyManager, QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import { createApiClient } from "@/shared/api/createApiClient";
import { openDatabase } from "@/shared/db/openDatabase";
import type { DeviceServices } from "@/shared/device/DeviceServices";
import type { Runtime } from "@/shared/RuntimeContext";
import { createSession, type SessionState } from "@/shared/session/createSession";
import { createLocalStore } from "@/shared/sync/createLocalStore";
import { createSyncEngine } from "@/shared/sync/createSyncEngine";
import { describeRejections } from "@/shared/sync/describeRejections";
import { createToastStore } from "@/shared/ui/createToastStore";
import { createOverlayStore } from "@/shared/ui/overlay/createOverlayStore";
import { Dialog } from "@/shared/ui/overlay/Dialog";

// The default scheduler uses a timer, which shows a dropped row at its old index for one frame.
notifyManager.setScheduler(queueMicrotask);

/** Opens the database and restores the session. It never waits for the network. */
export async function createRuntime(services: DeviceServices): Promise<Runtime> {
  const { clock, connectivity, httpClient, tokenStorage } = services;
  const database = await openDatabase(await services.openSqlConnection());
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  const toastStore = createToastStore(clock);
  const overlayStore = createOverlayStore();
  const sessionStore = createStore<SessionState>(() => ({ user: null, token: null }));
  const api = createApiClient(httpClient, () => sessionStore.getState().token);

  const localStore = createLocalStore({
    database,
    queryClient,
    clock,
    onChangesStored: (changeCount) => syncEngine.handleChangesQueued(changeCount),
  });
  const syncEngine = createSyncEngine({
    database,
    api,
    clock,
    connectivity,
    onRecordsChanged: localStore.reloadQueries,
    onChangesRejected: (rejections) =>
      overlayStore
        .getState()
        .addOverlay(
          <Dialog title="Some changes weren't saved" message={describeRejections(rejections)} />,
        ),
  });
  const session = createSession({
    store: sessionStore,
    database,
    tokenStorage,
    syncEngine,
    onDataCleared() {
      queryClient.clear();
      services.fileSharing.deleteSharedFiles();
      toastStore.getState().hideToast();
    },
  });
  await session.restore();

  return {
    services,
    api,
    database,
    queryClient,
    localStore,
    syncEngine,
    session,
    toastStore,
    overlayStore,
  };
}
