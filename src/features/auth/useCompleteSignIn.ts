import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import type { AuthResponse } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { useCurrentUser } from "@/shared/session/hooks";

import { useConfirmPendingChanges } from "./useConfirmPendingChanges";

/** Returns the last step of every sign-in method: starting the session that the server issued. */
export function useCompleteSignIn(): (response: AuthResponse) => Promise<void> {
  const { session } = useRuntime();
  const navigation = useNavigation();
  const currentUser = useCurrentUser();
  const confirmPendingChanges = useConfirmPendingChanges();
  const { mutate: startSession } = useMutation({ mutationFn: session.signIn, throwOnError: true });

  return async (response) => {
    if (currentUser?.id === response.user.id) {
      startSession(response, { onSuccess: () => navigation.goBack() });
      return;
    }
    await confirmPendingChanges({
      title: "Switch account?",
      confirmLabel: "Switch anyway",
      onConfirm: () => startSession(response),
    });
  };
}
