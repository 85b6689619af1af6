import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { AuthResponse } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";

import { requestResetCode } from "./api";
import { EMAIL_INPUT_PROPS } from "./emailInputProps";
import { NewPasswordSheet } from "./NewPasswordSheet";
import { resetRequestSchema } from "./schemas";

type Props = { initialEmail: string; onSignedIn: (response: AuthResponse) => void };

export function PasswordResetSheet({ initialEmail, onSignedIn }: Props): ReactElement {
  const { api } = useRuntime();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({ mutationFn: (email: string) => requestResetCode(api, email) });
  const submitForm = handleSubmit(({ email }) => codeRequest.mutate(email));

  if (codeRequest.isSuccess) {
    return <NewPasswordSheet email={codeRequest.variables} onSignedIn={onSignedIn} />;
  }
  return (
    <FormSheet
      title="Reset password"
      isDirty={false}
      footer={
        <Button label="Email me a code" onPress={submitForm} isLoading={codeRequest.isPending} />
      }
    >
      <Text color="textMuted">
        {"We'll email you a 6-digit code so you can choose a new password."}
      </Text>
      <TextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorBanner error={codeRequest.error} onRetry={submitForm} />
    </FormSheet>
  );
}
