import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { PlaceSearchSheet } from "@/features/places/PlaceSearchSheet";
import { PositionPickerSheet } from "@/features/places/PositionPickerSheet";
import { Button } from "@/shared/ui/Button";
import { CategoryPicker } from "@/shared/ui/CategoryChips";
import { Chip, ChipGroup } from "@/shared/ui/Chip";
import { PickerField } from "@/shared/ui/form/PickerField";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Text } from "@/shared/ui/Text";
import { formatPosition } from "@/shared/utils/formatGeo";
import { createRegion, MAP_SPANS, type MapRegion } from "@/shared/utils/geo";

import type { SpotFormOutput, SpotFormValues } from "./spotFormSchema";
import { PRICE_LEVELS, SPOT_CATEGORIES } from "./spotLabels";

type Props = { control: Control<SpotFormValues, unknown, SpotFormOutput> };

export function CategoryField({ control }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "category" }).field;
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong">Category</Text>
      <CategoryPicker options={SPOT_CATEGORIES} value={value} onChange={onChange} />
    </View>
  );
}

export function PriceLevelField({ control }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "priceLevel" }).field;
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong">Price</Text>
      <ChipGroup label="Price">
        {PRICE_LEVELS.map(({ level, label }) => (
          <Chip
            key={level}
            label={label}
            isSelected={level === value}
            onPress={() => onChange(level)}
            className="grow"
          />
        ))}
      </ChipGroup>
    </View>
  );
}

/** The picker opens at `pickerRegion` while the field has no value. */
export function PositionField({
  control,
  pickerRegion,
}: Props & { pickerRegion: MapRegion }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "position" });
  const openOverlay = useOpenOverlay();
  const region = value ? createRegion(value, MAP_SPANS.street) : pickerRegion;

  function openPlaceSearch(): void {
    openOverlay(
      <PlaceSearchSheet
        title="Position"
        pickerRegion={region}
        onSelectPlace={({ name, lat, lon }) => onChange({ lat, lon, placeName: name })}
        onSelectPosition={onChange}
      />,
    );
  }

  return (
    <PickerField
      ref={ref}
      label="Position"
      icon="location-outline"
      placeholder="Pick on the map"
      value={value && (value.placeName ?? formatPosition(value))}
      error={fieldState.error?.message}
      onPress={() =>
        openOverlay(<PositionPickerSheet initialRegion={region} onSelect={onChange} />)
      }
      accessory={
        <Button variant="link" label="Search" onPress={openPlaceSearch} className="mr-1.5" />
      }
    />
  );
}
