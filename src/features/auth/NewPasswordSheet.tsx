import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { AuthResponse } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";

import { requestPasswordChange, requestResetCode } from "./api";
import { PasswordField } from "./PasswordField";
import { newPasswordFormSchema } from "./schemas";

type Props = { email: string; onSignedIn: (response: AuthResponse) => void };

export function NewPasswordSheet({ email, onSignedIn }: Props): ReactElement {
  const { api } = useRuntime();
  const { close } = useCurrentOverlay();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(newPasswordFormSchema),
    defaultValues: { code: "", password: "" },
  });
  const codeRequest = useMutation({ mutationFn: () => requestResetCode(api, email) });
  const passwordChange = useMutation({
    mutationFn: (values: { code: string; password: string }) =>
      requestPasswordChange(api, { ...values, email }),
    onSuccess(response) {
      close();
      onSignedIn(response);
    },
    onError(error) {
      if (hasErrorCode(error, "invalid_reset_code")) {
        setError("code", { message: "That code is wrong or has expired." }, { shouldFocus: true });
      }
    },
  });
  const submitForm = handleSubmit((values) => passwordChange.mutate(values));

  return (
    <FormSheet
      title="Check your email"
      isDirty={isDirty}
      footer={
        <Button
          label="Save and sign in"
          onPress={submitForm}
          isLoading={passwordChange.isPending}
        />
      }
    >
      <Text color="textMuted">
        If <Text variant="bodyStrong">{email}</Text> has an account, a code is on its way. It works
        for 15 minutes.
      </Text>
      <TextField
        control={control}
        name="code"
        label="Code"
        placeholder="6 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNewPassword
        onSubmitEditing={submitForm}
      />
      {!hasErrorCode(passwordChange.error, "invalid_reset_code") && (
        <RequestErrorBanner error={passwordChange.error} onRetry={submitForm} />
      )}
      <RequestErrorBanner error={codeRequest.error} onRetry={codeRequest.mutate} />
      {codeRequest.isSuccess && (
        <Banner
          tone="success"
          icon="mail-outline"
          message="Use the newest code. You can get up to 5 a day."
        />
      )}
      <Button
        variant="link"
        label="Send a new code"
        onPress={codeRequest.mutate}
        isLoading={codeRequest.isPending}
        className="-my-2 self-center"
      />
    </FormSheet>
  );
}
