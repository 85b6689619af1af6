import { useRuntime } from "@/shared/RuntimeContext";
import { countPendingChanges } from "@/shared/sync/pendingChangeQueue";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { formatCount } from "@/shared/utils/text";

type Confirmation = { title: string; confirmLabel: string; onConfirm: () => void };

/** Returns a function that runs `onConfirm`, after asking first if any change is pending. */
export function useConfirmPendingChanges(): (confirmation: Confirmation) => Promise<void> {
  const { database } = useRuntime();
  const openOverlay = useOpenOverlay();
  return async ({ title, confirmLabel, onConfirm }) => {
    const pendingChangeCount = await database.runQuery(countPendingChanges);
    if (pendingChangeCount === 0) return onConfirm();
    openOverlay(
      <Dialog
        title={title}
        message={`You'll lose ${formatCount(pendingChangeCount, "change")} that this phone hasn't synced yet.`}
        actions={[{ label: confirmLabel, variant: "danger", onPress: onConfirm }]}
      />,
    );
  };
}
