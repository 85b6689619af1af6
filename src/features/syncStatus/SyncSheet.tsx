import type { ReactElement } from "react";

import { useRuntime } from "@/shared/RuntimeContext";
import type { SyncStatus } from "@/shared/sync/createSyncEngine";
import { useSyncStatus } from "@/shared/sync/hooks";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { formatCount } from "@/shared/utils/text";

import { describeSyncStatus } from "./describeSyncStatus";

function explainStatus({ isOnline, failure, pendingChangeCount }: SyncStatus): string {
  if (failure === "unauthorized") {
    return "Your changes are safe on this phone. Sign in again to sync them.";
  }
  if (failure === "storage") return "Free up some storage on this phone, then try again.";
  if (!isOnline || failure === "unreachable") {
    return "Your changes are safe on this phone, and will sync when there's a connection.";
  }
  if (pendingChangeCount > 0) {
    return `Sending ${formatCount(pendingChangeCount, "change")}. You can keep using the app.`;
  }
  return "Everything on this phone is saved to your account.";
}

export function SyncSheet(): ReactElement {
  const { syncEngine } = useRuntime();
  const status = useSyncStatus((current) => current);
  const { label, icon } = describeSyncStatus(status);
  const canSync = status.isOnline && status.failure !== "unauthorized";
  return (
    <Sheet title="Sync">
      <ScrollBody
        footer={
          canSync && (
            <Button
              label="Sync now"
              onPress={syncEngine.requestSync}
              isLoading={status.isRunning}
            />
          )
        }
      >
        <EmptyState icon={icon} title={label} message={explainStatus(status)} />
      </ScrollBody>
    </Sheet>
  );
}
