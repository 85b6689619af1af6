import { useMutation } from "@tanstack/react-query";

import { useRuntime } from "@/shared/RuntimeContext";
import { countPendingChanges } from "@/shared/sync/pendingChangeQueue";

import { requestLogout } from "./api";
import { useConfirmPendingChanges } from "./useConfirmPendingChanges";

export function useSignOut(): { signOut: () => void; isSigningOut: boolean } {
  const { api, database, session, syncEngine } = useRuntime();
  const confirmPendingChanges = useConfirmPendingChanges();

  const endSession = useMutation({
    async mutationFn() {
      // Not awaited, so that no edit can be made between the confirmation and the clearing. A
      // session that is not revoked expires on the server.
      requestLogout(api).catch(() => {});
      await session.clear();
    },
    throwOnError: true,
  });
  const sendPendingChanges = useMutation({
    async mutationFn() {
      if ((await database.runQuery(countPendingChanges)) > 0) await syncEngine.requestSync();
      await confirmPendingChanges({
        title: "Sign out?",
        confirmLabel: "Sign out anyway",
        onConfirm: endSession.mutate,
      });
    },
    throwOnError: true,
  });

  const isSigningOut = sendPendingChanges.isPending || endSession.isPending;

  function signOut(): void {
    if (!isSigningOut) sendPendingChanges.mutate();
  }

  return { signOut, isSigningOut };
}
