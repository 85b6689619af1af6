import { createStore, type StoreApi } from "zustand/vanilla";

import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import { account } from "@/shared/db/schema";
import type { Connectivity, Unsubscribe } from "@/shared/device/DeviceServices";

import { calculateRetryDelay } from "./calculateRetryDelay";
import { countPendingChanges, readOldestPendingChanges } from "./pendingChangeQueue";
import { pullChanges, type RejectedChange } from "./pullChanges";
import { pushPendingChanges } from "./pushPendingChanges";
import type { SyncContext } from "./SyncContext";

const STALLED_ATTEMPT_COUNT = 5;

export type SyncStatus = {
  isOnline: boolean;
  isRunning: boolean;
  /** Why the latest run failed, or null if it succeeded. "unauthorized" pauses the engine. */
  failure: "unreachable" | "unauthorized" | "storage" | null;
  pendingChangeCount: number;
  /** The oldest pending change has failed `STALLED_ATTEMPT_COUNT` times. Retries continue. */
  isStalled: boolean;
  hasCompletedPull: boolean;
};

export type SyncEngine = {
  statusStore: StoreApi<SyncStatus>;
  /** Requires a signed-in account. Resolves once the status is loaded, without network access. */
  start: () => Promise<void>;
  /** Aborts the request in flight. After it resolves, the engine writes nothing until `start`. */
  stop: () => Promise<void>;
  /** Pushes, then pulls. Resolves when that has succeeded or failed; it never rejects. */
  requestSync: () => Promise<void>;
  /** Counts newly queued changes at once, and requests a sync. */
  handleChangesQueued: (changeCount: number) => void;
};

type SyncEngineOptions = Omit<SyncContext, "signal"> & {
  connectivity: Connectivity;
  onRecordsChanged: () => Promise<void>;
  onChangesRejected: (rejections: RejectedChange[]) => void;
};

export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, api, clock, connectivity } = options;
  const statusStore = createStore<SyncStatus>(() => ({
    isOnline: true,
    isRunning: false,
    failure: null,
    pendingChangeCount: 0,
    isStalled: false,
    hasCompletedPull: false,
  }));
  let abortController: AbortController | null = null;
  let unsubscribeFromConnectivity: Unsubscribe | undefined;
  let cancelRetry: (() => void) | undefined;
  let activeLoop: Promise<void> | null = null;
  let isRunRequested = false;
  let failureCount = 0;

  async function refreshStatus(): Promise<void> {
    await database.runQuery(async (executor) => {
      const [oldestChange] = await readOldestPendingChanges(executor, 1);
      statusStore.setState({
        pendingChangeCount: await countPendingChanges(executor),
        isStalled: oldestChange !== undefined && oldestChange.attempts >= STALLED_ATTEMPT_COUNT,
      });
    });
  }

  function handleChangeDequeued(): void {
    statusStore.setState((status) => ({
      pendingChangeCount: status.pendingChangeCount - 1,
      isStalled: false,
      failure: null,
    }));
  }

  async function pushThenPull(signal: AbortSignal): Promise<void> {
    await refreshStatus();
    const { isOnline, failure } = statusStore.getState();
    if (!isOnline || failure === "unauthorized") return;

    statusStore.setState({ isRunning: true });
    const context = { database, api, clock, signal };
    await pushPendingChanges(context, handleChangeDequeued).finally(refreshStatus);
    const result = await pullChanges(context);
    if (result === null) {
      isRunRequested = true;
      return;
    }
    if (result.hasChangedRecords) await options.onRecordsChanged();
    if (result.rejections.length > 0) options.onChangesRejected(result.rejections);
    failureCount = 0;
    statusStore.setState({ failure: null, hasCompletedPull: true });
  }

  function handleFailure(error: unknown): void {
    if (hasErrorCode(error, "invalid_session")) {
      statusStore.setState({ failure: "unauthorized" });
      return;
    }
    if (!(error instanceof ApiError)) console.warn("sync failed outside a request", error);
    failureCount += 1;
    statusStore.setState({ failure: error instanceof ApiError ? "unreachable" : "storage" });
    cancelRetry = clock.scheduleCallback(
      () => void requestSync(),
      calculateRetryDelay(failureCount),
    );
  }

  async function runLoop(signal: AbortSignal): Promise<void> {
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      cancelRetry?.();
      try {
        await pushThenPull(signal);
      } catch (error) {
        if (!signal.aborted) handleFailure(error);
      }
    }
    activeLoop = null;
    statusStore.setState({ isRunning: false });
  }

  async function requestSync(): Promise<void> {
    if (abortController === null) return;
    isRunRequested = true;
    activeLoop ??= runLoop(abortController.signal);
    await activeLoop;
  }

  function handleChangesQueued(changeCount: number): void {
    statusStore.setState((status) => ({
      pendingChangeCount: status.pendingChangeCount + changeCount,
    }));
    // After a failure a retry is already scheduled, and a write must not bypass its backoff.
    if (statusStore.getState().failure === null) void requestSync();
  }

  async function start(): Promise<void> {
    const stored = await database.runQuery((executor) => executor.select().from(account).get());
    statusStore.setState({ failure: null, hasCompletedPull: stored?.hasCompletedPull ?? false });
    await refreshStatus();
    abortController = new AbortController();
    unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
      statusStore.setState({ isOnline });
      void requestSync();
    });
  }

  async function stop(): Promise<void> {
    abortController?.abort();
    abortController = null;
    unsubscribeFromConnectivity?.();
    cancelRetry?.();
    await activeLoop;
  }

  return { statusStore, start, stop, requestSync, handleChangesQueued };
}
