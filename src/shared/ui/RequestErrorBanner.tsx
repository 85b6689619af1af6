import type { ReactElement } from "react";

import { isConnectionError } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";

import { Banner } from "./Banner";

type Props = {
  error: Error | null;
  onRetry: () => void;
  /** Says what failed, where the banner is not beside the button that caused it. */
  prefix?: string;
};

/** Explains a failed request, with Retry when the connection was the cause. */
export function RequestErrorBanner({ error, onRetry, prefix = "" }: Props): ReactElement | null {
  if (error === null) return null;
  const message = prefix + getErrorMessage(error);
  if (!isConnectionError(error)) return <Banner message={message} />;
  return (
    <Banner
      message={message}
      tone="warning"
      icon="cloud-offline-outline"
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}
