import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";
import { View } from "react-native";

import { createPlaceRegion } from "@/features/places/createPlaceRegion";
import { PlaceSearchSheet } from "@/features/places/PlaceSearchSheet";
import { useOpenDirections } from "@/features/places/useOpenDirections";
import { useRuntime } from "@/shared/RuntimeContext";
import type { Trip } from "@/shared/sync/entities";
import { useIsNarrowLayout, useIsWideLayout } from "@/shared/theme/layout";
import { Button } from "@/shared/ui/Button";
import { PickerField } from "@/shared/ui/form/PickerField";
import { IconButton } from "@/shared/ui/IconButton";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { isDateInRange } from "@/shared/utils/dates";
import { formatDateWithWeekday, formatTime } from "@/shared/utils/formatDates";
import { createRegion, MAP_SPANS } from "@/shared/utils/geo";

import { DayPickerSheet } from "./DayPickerSheet";
import { formatFormerDate } from "./itemBadge";
import { EMPTY_PLACE, type ItemFormOutput, type ItemFormValues } from "./itemFormSchema";

const DEFAULT_TIME = "09:00";

type Props = {
  control: Control<ItemFormValues, unknown, ItemFormOutput>;
  trip: Trip;
  className?: string;
};

function formatDayValue(trip: Trip, date: string | null): string {
  if (date === null) return "Unscheduled";
  return isDateInRange(date, trip) ? formatDateWithWeekday(date) : formatFormerDate(date);
}

export function DayAndTimeFields({ control, trip }: Props): ReactElement {
  const isStacked = !useIsWideLayout();
  const className = isStacked ? undefined : "flex-1";
  return (
    <View className={isStacked ? "gap-4" : "flex-row gap-3"}>
      <DayField control={control} trip={trip} className={className} />
      <TimeField control={control} className={className} />
    </View>
  );
}

function DayField({ control, trip, className }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "date" }).field;
  const openOverlay = useOpenOverlay();
  return (
    <PickerField
      label="Day"
      icon="calendar-outline"
      value={formatDayValue(trip, value)}
      onPress={() =>
        openOverlay(
          <DayPickerSheet title="Day" trip={trip} selectedDate={value} onSelect={onChange} />,
        )
      }
      className={className}
    />
  );
}

function TimeField({ control, className }: Omit<Props, "trip">): ReactElement {
  const { value, onChange } = useController({ control, name: "time" }).field;
  const { TimePicker } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  return (
    <PickerField
      label="Time"
      icon="time-outline"
      placeholder="Any time"
      value={value === null ? null : formatTime(value)}
      onPress={() =>
        openOverlay(<TimePicker initialTime={value ?? DEFAULT_TIME} onConfirm={onChange} />)
      }
      onClear={() => onChange(null)}
      className={className}
    />
  );
}

export function PlaceField({ control, trip }: Props): ReactElement {
  const { value, onChange } = useController({ control, name: "place" }).field;
  const openOverlay = useOpenOverlay();
  const openDirections = useOpenDirections();
  const { placeName } = value;
  const position =
    value.lat !== null && value.lon !== null ? { lat: value.lat, lon: value.lon } : null;

  function openPlaceSearch(): void {
    openOverlay(
      <PlaceSearchSheet
        title="Place"
        initialQuery={placeName ?? ""}
        pickerRegion={
          position
            ? createRegion(position, MAP_SPANS.neighbourhood)
            : createPlaceRegion(trip.destinations[0])
        }
        onSelectPlace={({ name, lat, lon }) =>
          onChange({ ...EMPTY_PLACE, placeName: name, lat, lon })
        }
        onSelectName={(name) =>
          onChange(name === placeName ? value : { ...EMPTY_PLACE, placeName: name })
        }
      />,
    );
  }

  return (
    <PickerField
      label="Place"
      icon="location-outline"
      placeholder="Optional"
      value={placeName}
      onPress={openPlaceSearch}
      onClear={() => onChange(EMPTY_PLACE)}
      accessory={
        placeName !== null && (
          <DirectionsButton onPress={() => openDirections({ ...value, name: placeName })} />
        )
      }
    />
  );
}

function DirectionsButton({ onPress }: { onPress: () => void }): ReactElement {
  const props = { label: "Directions", onPress };
  return useIsNarrowLayout() ? (
    <IconButton {...props} icon="navigate-outline" color="accent" />
  ) : (
    <Button {...props} variant="link" className="-mr-2" />
  );
}
