import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { displayNameSchema } from "@/features/auth/schemas";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";

import { useUpdateProfile } from "./profileHooks";

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameSheet({ displayName }: { displayName: string }): ReactElement {
  const { close } = useCurrentOverlay();
  const { mutate, error, isPending } = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const saveName = handleSubmit((fields) => mutate(fields, { onSuccess: close }));

  return (
    <FormSheet
      title="Your name"
      isDirty={formState.isDirty}
      footer={<Button label="Save" onPress={saveName} isLoading={isPending} />}
    >
      <Text color="textMuted">Other travellers see this on the spots you share.</Text>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        autoFocus
        autoComplete="nickname"
        returnKeyType="done"
        onSubmitEditing={() => saveName()}
      />
      <RequestErrorBanner error={error} onRetry={saveName} />
    </FormSheet>
  );
}
