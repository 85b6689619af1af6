import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { TextField } from "@/shared/ui/form/TextField";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { useDismissForm } from "@/shared/ui/overlay/useDismissForm";
import type { MapRegion, Position } from "@/shared/utils/geo";
import { createTextSchema } from "@/shared/utils/text";

import { MapPickerSheet } from "./MapPickerSheet";
import { MAX_PLACE_NAME_LENGTH } from "./usePlaceSearch";

const placeFormSchema = z.object({
  name: createTextSchema(MAX_PLACE_NAME_LENGTH).min(1, "Give this place a name."),
});

type Props = {
  initialName: string;
  initialRegion: MapRegion;
  onSelect: (name: string, position: Position) => void;
};

/** Names and positions a place that search does not know. */
export function PlacePickerSheet({ initialName, initialRegion, onSelect }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(placeFormSchema),
    defaultValues: { name: initialName },
  });
  const dismissForm = useDismissForm(formState.isDirty);

  function submitPlace(position: Position): void {
    void handleSubmit(({ name }) => {
      close();
      onSelect(name, position);
    })();
  }

  return (
    <MapPickerSheet
      initialRegion={initialRegion}
      onConfirm={submitPlace}
      onDismiss={dismissForm}
      header={
        <TextField
          control={control}
          name="name"
          label="Place name"
          placeholder="What's it called?"
          autoCapitalize="words"
          returnKeyType="done"
          className="mx-gutter mb-3"
        />
      }
    />
  );
}
