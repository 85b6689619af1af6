import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";

import { hasErrorCode } from "@/shared/api/ApiError";
import { useRuntime } from "@/shared/RuntimeContext";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { LabelledInput } from "@/shared/ui/form/TextField";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { Text } from "@/shared/ui/Text";

import { deleteAccount } from "./api";

export function DeleteAccountSheet(): ReactElement {
  const { api, session } = useRuntime();
  const [confirmation, setConfirmation] = useState("");
  const isConfirmed = confirmation.trim().toUpperCase() === "DELETE";
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: session.clear,
  });

  return (
    <Sheet title="Delete your account?">
      <ScrollBody
        footer={
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete everything"
            onPress={mutate}
            isDisabled={!isConfirmed}
            isLoading={isPending}
          />
        }
      >
        <Text color="textMuted">
          {
            "Your trips, plans, packing lists, expenses, votes and reports will be deleted. You can't undo this. Spots you shared stay on the map, by “Former traveller”."
          }
        </Text>
        <LabelledInput
          label="Type DELETE to confirm"
          value={confirmation}
          onChangeText={setConfirmation}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        {hasErrorCode(error, "invalid_session") ? (
          <Banner message="Sign in again to do this. If the account is already deleted, sign out to clear this phone." />
        ) : (
          isConfirmed && <RequestErrorBanner error={error} onRetry={mutate} />
        )}
      </ScrollBody>
    </Sheet>
  );
}
