import type { ReactElement, ReactNode } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { PlaceSearchSheet } from "@/features/places/PlaceSearchSheet";
import { PositionPickerSheet } from "@/features/places/PositionPickerSheet";
import { Button } from "@/shared/ui/Button";
import { Chip } from "@/shared/ui/Chip";
import { PickerField } from "@/shared/ui/form/PickerField";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Text } from "@/shared/ui/Text";
import { listKeys } from "@/shared/utils/collections";
import { formatPosition } from "@/shared/utils/formatGeo";
import { createRegion, MAP_SPANS, type MapRegion } from "@/shared/utils/geo";

import type { SpotFormOutput, SpotFormValues } from "./spotFormSchema";
import { PRICE_LEVELS, SPOT_CATEGORIES } from "./spotLabels";

type Props = { control: Control<SpotFormValues, unknown, SpotFormOutput> };

function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="secondaryStrong">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {children}
      </View>
    </View>
  );
}

export function CategoryField({ control }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "category" }).field;
  return (
    <ChipGroup label="Category">
      {listKeys(SPOT_CATEGORIES).map((category) => (
        <Chip
          key={category}
          {...SPOT_CATEGORIES[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
          className="min-w-[40%] grow basis-0"
        />
      ))}
    </ChipGroup>
  );
}

export function PriceLevelField({ control }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "priceLevel" }).field;
  return (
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
  );
}

/** The picker opens at `pickerRegion` while the field has no value. */
export function PositionField({
  control,
  pickerRegion,
}: Props & { pickerRegion: MapRegion }): ReactElement {
  const {
    field: { value, onChange },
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
