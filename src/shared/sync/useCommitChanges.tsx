import { useCallback } from "react";

import { type Runtime, useRuntime } from "@/shared/RuntimeContext";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { formatCount } from "@/shared/utils/text";

import { CountLimitError } from "./checkCountLimits";
import { ENTITY_DEFINITIONS } from "./entities";
import type { RecordChange } from "./recordChanges";

/** Resolves with whether the changes were stored. With `undoMessage`, a toast offers Undo. */
export type CommitChanges = (
  changes: readonly RecordChange[],
  undoMessage?: string,
) => Promise<boolean>;

/** The write path of every screen. It tells the traveller when storing fails. */
export function useCommitChanges(): CommitChanges {
  const runtime = useRuntime();
  return useCallback(
    (changes, undoMessage) => commitWithFeedback(runtime, changes, undoMessage),
    [runtime],
  );
}

async function commitWithFeedback(
  runtime: Runtime,
  changes: readonly RecordChange[],
  undoMessage?: string,
): Promise<boolean> {
  // The previous action's Undo could also revert these changes.
  runtime.toastStore.getState().hideToast();
  try {
    const inverseChanges = await runtime.localStore.commitChanges(changes);
    if (undoMessage !== undefined && inverseChanges.length > 0) {
      const onUndo = (): void => void commitWithFeedback(runtime, inverseChanges);
      runtime.toastStore.getState().showToast({ message: undoMessage, onUndo });
    }
    return true;
  } catch (error) {
    runtime.overlayStore
      .getState()
      .addOverlay(<Dialog title="That change wasn't saved" message={describeCommitError(error)} />);
    return false;
  }
}

function describeCommitError(error: unknown): string {
  if (error instanceof CountLimitError) {
    const { maxCount, displayName } = ENTITY_DEFINITIONS[error.entity];
    const container = error.entity === "trip" ? "An account" : "A trip";
    return `${container} can hold up to ${formatCount(maxCount, displayName)}. Delete some to make room.`;
  }
  console.warn("storeChanges failed", error);
  return "Your phone may be out of storage. Free up some space, then try again.";
}
