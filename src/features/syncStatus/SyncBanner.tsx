import type { ReactElement } from "react";

import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";
import { Banner } from "@/shared/ui/Banner";

import { SignInAgainBanner } from "./SignInAgainBanner";

const MARGIN_CLASS_NAME = "mx-gutter my-2";

/** Shows a sync problem that needs the traveller's action, if there is one. */
export function SyncBanner(): ReactElement | null {
  const { syncEngine } = useRuntime();
  const failure = useSyncStatus((status) => status.failure);
  const isStalled = useSyncStatus((status) => status.isStalled);
  const isRetrying = useSyncStatus((status) => status.isRunning && status.failure !== null);
  const retryAction = {
    label: isRetrying ? "Retrying…" : "Retry",
    onPress: syncEngine.requestSync,
  };

  if (failure === "unauthorized") {
    return (
      <SignInAgainBanner message="Sign in again to keep syncing." className={MARGIN_CLASS_NAME} />
    );
  }
  if (failure === "storage") {
    return (
      <Banner
        message="Can't sync. Your phone may be out of storage."
        action={retryAction}
        className={MARGIN_CLASS_NAME}
      />
    );
  }
  if (!isStalled) return null;
  return (
    <Banner
      message="Some changes couldn't sync"
      action={retryAction}
      className={MARGIN_CLASS_NAME}
    />
  );
}
