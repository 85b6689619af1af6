import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";

import type { PackingItem } from "@/shared/sync/entities";
import { pickChangedFields } from "@/shared/sync/recordChanges";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { CategoryPicker } from "@/shared/ui/CategoryChips";
import { FormButtons } from "@/shared/ui/form/FormButtons";
import { TextField } from "@/shared/ui/form/TextField";
import { IconButton } from "@/shared/ui/IconButton";
import { FormSheet } from "@/shared/ui/overlay/FormSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { clampValue } from "@/shared/utils/collections";

import { PACKING_CATEGORIES } from "./packingCategories";
import { MAX_QUANTITY, packingItemSchema } from "./packingItemSchema";

type Props = { item: PackingItem; onDelete: (item: PackingItem) => void };

export function PackingItemSheet({ item, onDelete }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const commitChanges = useCommitChanges();
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(packingItemSchema),
    defaultValues: { name: item.name, category: item.category, quantity: String(item.quantity) },
  });
  const { field: category } = useController({ control, name: "category" });
  const { field: quantity } = useController({ control, name: "quantity" });

  const saveItem = handleSubmit(async (edited) => {
    const fields = pickChangedFields(item, edited);
    if (await commitChanges([{ entity: "packingItem", op: "update", record: item, fields }])) {
      close();
    }
  });

  function deleteItem(): void {
    close();
    onDelete(item);
  }

  function stepQuantity(step: number): void {
    quantity.onChange(
      String(clampValue((parseInt(quantity.value, 10) || 0) + step, 1, MAX_QUANTITY)),
    );
  }

  return (
    <FormSheet
      title="Edit item"
      isDirty={isDirty}
      footer={<FormButtons onSave={saveItem} onDelete={deleteItem} isSaveDisabled={isSubmitting} />}
    >
      <TextField control={control} name="name" label="Name" isWrapping returnKeyType="done" />
      <CategoryPicker
        options={PACKING_CATEGORIES}
        value={category.value}
        onChange={category.onChange}
      />
      <TextField
        control={control}
        name="quantity"
        label="Quantity"
        inputMode="numeric"
        selectTextOnFocus
        accessory={
          <>
            <IconButton label="One fewer" icon="remove" onPress={() => stepQuantity(-1)} />
            <IconButton
              label="One more"
              icon="add"
              onPress={() => stepQuantity(1)}
              className="mx-1"
            />
          </>
        }
      />
    </FormSheet>
  );
}
