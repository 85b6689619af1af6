import type { ReactElement } from "react";

import { isConnectionError } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";

import { Banner } from "./Banner";

type Props = { error: Error | null; onRetry: () => void };

/** Explains a failed request, with Retry when the connection was the cause. */
export function RequestErrorBanner({ error, onRetry }: Props): ReactElement | null {
  if (error === null) return null;
  if (!isConnectionError(error)) return <Banner message={getErrorMessage(error)} />;
  return (
    <Banner
      message={getErrorMessage(error)}
      tone="warning"
      icon="cloud-offline-outline"
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
