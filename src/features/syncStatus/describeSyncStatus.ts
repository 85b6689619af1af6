import type { SyncStatus } from "@/shared/sync/createSyncEngine";
import type { IconName } from "@/shared/ui/Icon";

export type SyncStatusDescription = { label: string; icon: IconName; isWarning: boolean };

export function describeSyncStatus({
  isOnline,
  failure,
  pendingChangeCount,
  hasCompletedPull,
}: SyncStatus): SyncStatusDescription {
  const suffix = pendingChangeCount > 0 ? ` · ${pendingChangeCount.toLocaleString()} waiting` : "";
  if (!isOnline || failure === "unreachable") {
    return { label: `Offline${suffix}`, icon: "cloud-offline-outline", isWarning: true };
  }
  if (failure !== null) {
    return { label: `Paused${suffix}`, icon: "pause-circle-outline", isWarning: true };
  }
  // A pull without pending changes is not shown, so that the indicator stays still.
  if (pendingChangeCount > 0 || !hasCompletedPull) {
    return { label: "Syncing", icon: "sync-outline", isWarning: false };
  }
  return { label: "Synced", icon: "cloud-done-outline", isWarning: false };
}
