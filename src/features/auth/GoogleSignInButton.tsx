import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import { useServerFeature } from "@/shared/api/useServerFeature";
import type { RequestIdToken } from "@/shared/device/DeviceServices";
import { useRuntime } from "@/shared/RuntimeContext";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";

import { requestGoogleSignIn } from "./api";
import { useCompleteSignIn } from "./useCompleteSignIn";

export function GoogleSignInButton({
  getEmailHint,
}: {
  getEmailHint: () => string;
}): ReactElement | null {
  const {
    api,
    services: { requestGoogleIdToken },
  } = useRuntime();
  const isEnabled = useServerFeature("googleSignIn");
  const completeSignIn = useCompleteSignIn();
  const { mutate, error, isPending } = useMutation({
    async mutationFn(requestIdToken: RequestIdToken) {
      const credentials = await requestIdToken(getEmailHint());
      if (credentials) await completeSignIn(await requestGoogleSignIn(api, credentials));
    },
  });
  if (!isEnabled || requestGoogleIdToken === null) return null;

  const signIn = (): void => mutate(requestGoogleIdToken);
  return (
    <>
      {error && <GoogleErrorBanner error={error} onRetry={signIn} />}
      <Button
        variant="secondary"
        icon="logo-google"
        label="Continue with Google"
        onPress={signIn}
        isLoading={isPending}
      />
    </>
  );
}

function GoogleErrorBanner({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactElement {
  if (hasErrorCode(error, "email_taken")) {
    return <Banner message="This email already has an account. Sign in with your password." />;
  }
  if (error instanceof ApiError) return <RequestErrorBanner error={error} onRetry={onRetry} />;
  return (
    <Banner message="Couldn't sign in with Google." action={{ label: "Retry", onPress: onRetry }} />
  );
}
