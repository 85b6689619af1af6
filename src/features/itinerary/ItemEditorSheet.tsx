import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useEffect, useState } from "react";
import { useForm } from "react-hook-form";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { useTripRecords } from "@/shared/sync/hooks";
import { pickChangedFields } from "@/shared/sync/recordChanges";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { FormButtons } from "@/shared/ui/form/FormButtons";
import { TextField } from "@/shared/ui/form/TextField";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { quoteName } from "@/shared/utils/text";

import { formatSectionName } from "./formatSectionName";
import { addItem, deleteItem, updateItem } from "./itemChanges";
import {
  createEmptyFormValues,
  type ItemFormOutput,
  itemFormSchema,
  toFormValues,
} from "./itemFormSchema";
import { DayAndTimeFields, PlaceField } from "./ItemPickerFields";

type Props = {
  trip: Trip;
  /** The item to edit. Without one, the sheet adds an item to `initialDate`. */
  item?: ItineraryItem;
  initialDate?: string | null;
};

export function ItemEditorSheet({ trip, item, initialDate = null }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const commitChanges = useCommitChanges();
  const items = useTripRecords("itineraryItem", trip.id) ?? [];
  const [lastAdded, setLastAdded] = useState<ItemFormOutput | null>(null);
  const {
    control,
    handleSubmit,
    reset,
    setFocus,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: item ? toFormValues(item) : createEmptyFormValues(initialDate),
  });

  useEffect(() => {
    if (lastAdded) setFocus("title");
  }, [lastAdded, setFocus]);

  function createItem(fields: ItemFormOutput, undoMessage?: string): Promise<boolean> {
    return commitChanges(
      addItem(items, { ...fields, id: randomUUID(), tripId: trip.id }),
      undoMessage,
    );
  }

  function storeItem(fields: ItemFormOutput): Promise<boolean> {
    const sectionName = formatSectionName(trip, fields.date);
    if (!item) return createItem(fields, `Added to ${sectionName}`);
    return commitChanges(
      updateItem(items, item, pickChangedFields(item, fields)),
      fields.date === item.date ? undefined : `Moved to ${sectionName}`,
    );
  }

  const saveAndClose = handleSubmit(async (fields) => {
    if (!isDirty || (await storeItem(fields))) close();
  });

  const saveAndAddAnother = handleSubmit(async (fields) => {
    if (!(await createItem(fields))) return;
    reset(createEmptyFormValues(fields.date));
    setLastAdded(fields);
  });

  async function deleteAndClose(itemToDelete: ItineraryItem): Promise<void> {
    if (await commitChanges(deleteItem(itemToDelete), `Deleted ${quoteName(itemToDelete.title)}`)) {
      close();
    }
  }

  const footer = (
    <FormButtons
      onSave={lastAdded && !isDirty ? close : saveAndClose}
      isSaveDisabled={isSubmitting}
      onDelete={item && (() => deleteAndClose(item))}
    >
      {!item && (
        <Button
          variant="secondary"
          label="Save and add another"
          onPress={saveAndAddAnother}
          isDisabled={isSubmitting}
          className="shrink"
        />
      )}
    </FormButtons>
  );

  return (
    <FormSheet title={item ? "Edit plan" : "Add plan"} isDirty={isDirty} footer={footer}>
      {lastAdded && (
        <Banner
          tone="success"
          icon="checkmark-circle"
          message={`Added ${quoteName(lastAdded.title)}`}
        />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="What's the plan?"
        autoFocus={!item}
        isWrapping
        returnKeyType="done"
      />
      <DayAndTimeFields control={control} trip={trip} />
      <PlaceField control={control} trip={trip} />
      <TextField control={control} name="note" label="Note" placeholder="Optional" multiline />
    </FormSheet>
  );
}
