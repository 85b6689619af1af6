import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createPlaceRegion } from "@/features/places/createPlaceRegion";
import { PlaceSearchSheet, type SelectedPlace } from "@/features/places/PlaceSearchSheet";
import type { Destination } from "@/shared/api/types";
import type { CoverPalette } from "@/shared/theme/colors";
import { useFontScale } from "@/shared/theme/layout";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { ReorderableList } from "@/shared/ui/reorder/ReorderableList";
import { Text } from "@/shared/ui/Text";
import { moveElement } from "@/shared/utils/collections";

import { DestinationRow } from "./DestinationRow";
import { MAX_DESTINATION_COUNT } from "./tripFormSchema";

type Props = {
  destinations: Destination[];
  palette: CoverPalette;
  onChange: (destinations: Destination[]) => void;
};

export function DestinationsField({ destinations, palette, onChange }: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  const height = Math.ceil(27 + 21 * useFontScale());
  const rows = destinations.map((destination, index) => ({
    key: destination.id,
    offset: index * height,
    height,
    destination,
    index,
  }));

  function replaceDestinations(next: Omit<Destination, "order">[]): void {
    onChange(next.map((destination, order) => ({ ...destination, order })));
  }

  function appendDestination(place: SelectedPlace): void {
    replaceDestinations([...destinations, { ...place, id: randomUUID() }]);
  }

  function moveDestination(fromIndex: number, toIndex: number): void {
    replaceDestinations(moveElement(destinations, fromIndex, Math.max(toIndex, 0)));
  }

  function removeDestination(index: number): void {
    replaceDestinations(destinations.filter((_destination, otherIndex) => otherIndex !== index));
  }

  return (
    <Card>
      <View className="h-[124px]">
        <RouteCover route={destinations} palette={palette} layout={COVER_LAYOUTS.editor} />
      </View>
      <ReorderableList
        isNested
        rows={rows}
        renderRow={({ destination, index }, dragState) => (
          <DestinationRow
            {...dragState}
            destination={destination}
            index={index}
            height={height}
            onMove={(step) => moveDestination(index, index + step)}
            onRemove={() => removeDestination(index)}
          />
        )}
        placeholderClassName="flex-1 bg-accent-subtle"
        onDrop={({ fromIndex, toIndex }) => {
          moveDestination(fromIndex, toIndex);
          return true;
        }}
      />
      {destinations.length < MAX_DESTINATION_COUNT ? (
        <Button
          variant="link"
          icon="add"
          label="Add destination"
          onPress={() =>
            openOverlay(
              <PlaceSearchSheet
                title="Add destination"
                pickerRegion={createPlaceRegion(destinations.at(-1))}
                onSelectPlace={appendDestination}
              />,
            )
          }
          className="mx-1.5 my-0.5 self-start"
        />
      ) : (
        <Text variant="secondary" color="textMuted" className="p-4">
          A trip can have up to {MAX_DESTINATION_COUNT} destinations.
        </Text>
      )}
    </Card>
  );
}
