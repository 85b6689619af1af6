import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { Spot } from "@/shared/api/types";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { Text } from "@/shared/ui/Text";
import { useShowToast } from "@/shared/ui/Toast";
import { type MapRegion, type Position, WORLD_REGION } from "@/shared/utils/geo";
import { quoteName } from "@/shared/utils/text";

import { CategoryField, PositionField, PriceLevelField } from "./SpotFormFields";
import { createEmptyFormValues, spotFormSchema, toFormValues } from "./spotFormSchema";
import { useSaveSpot } from "./useSaveSpot";

type Props = {
  /** The spot to edit. Without one, the sheet adds a spot at `initialPosition`. */
  spot?: Spot;
  initialPosition?: Position | null;
  /** Where the map picker opens while the spot has no position. */
  pickerRegion?: MapRegion;
  onSaved: (spot: Spot) => void;
};

export function SpotEditorSheet({
  spot,
  initialPosition = null,
  pickerRegion = WORLD_REGION,
  onSaved,
}: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const showToast = useShowToast();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(spotFormSchema),
    defaultValues: spot ? toFormValues(spot) : createEmptyFormValues(initialPosition),
  });
  const { saveSpot, isSaving, error, limitMessage } = useSaveSpot(spot, (savedSpot) => {
    close();
    if (!spot) showToast({ message: `Shared ${quoteName(savedSpot.name)}` });
    onSaved(savedSpot);
  });

  const submitForm = handleSubmit(({ position, ...fields }) =>
    saveSpot({ ...fields, ...position }),
  );

  const footer = (
    <>
      {limitMessage ? (
        <Banner tone="warning" icon="time-outline" message={limitMessage} />
      ) : (
        <RequestErrorBanner error={error} onRetry={submitForm} />
      )}
      <Button label="Save" onPress={submitForm} isLoading={isSaving} />
    </>
  );

  return (
    <FormSheet
      title={spot ? "Edit spot" : "Share a spot"}
      isDirty={formState.isDirty}
      footer={footer}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What's it called?"
        autoFocus={!spot}
        isWrapping
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("description")}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What's good, what it costs, how to find it"
        multiline
      />
      <PositionField control={control} pickerRegion={pickerRegion} />
      <CategoryField control={control} />
      <PriceLevelField control={control} />
      <Text variant="secondary" color="textMuted">
        Every traveller sees this, with your display name.
      </Text>
    </FormSheet>
  );
}
