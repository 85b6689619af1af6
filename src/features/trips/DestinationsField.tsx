import { clsx } from "clsx";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { View } from "react-native";

import { createPlaceRegion } from "@/features/places/createPlaceRegion";
import { PlaceSearchSheet, type SelectedPlace } from "@/features/places/PlaceSearchSheet";
import type { Destination } from "@/shared/api/types";
import type { CoverPalette } from "@/shared/theme/colors";
import { useFontScale } from "@/shared/theme/typography";
import { Button } from "@/shared/ui/Button";
import { Card } from "@/shared/ui/Card";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { IconButton } from "@/shared/ui/IconButton";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import {
  DragHandle,
  ReorderableList,
  type ReorderableRow,
  type RowDragState,
} from "@/shared/ui/ReorderableList";
import { Text } from "@/shared/ui/Text";
import { moveElement } from "@/shared/utils/collections";

import { DestinationLabel } from "./DestinationLabel";
import { MAX_DESTINATION_COUNT } from "./tripFormSchema";

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

type DestinationRow = ReorderableRow & { destination: Destination; index: number };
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

  function renderRow(
    { destination, index }: DestinationRow,
    { isLifted, startDrag }: RowDragState,
  ): ReactElement {
    return (
      <View
        testID="destination"
        style={{ height }}
        className={clsx(
          "flex-row items-center border-b bg-surface",
          isLifted ? "border-t border-accent" : "border-border",
        )}
      >
        <View
          accessible
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            moveDestination(index, nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
          }
          className="flex-1"
        >
          <DestinationLabel destination={destination} index={index} numberOfLines={1} />
        </View>
        <IconButton
          label={`Remove ${destination.name}`}
          icon="close"
          className="-mr-1.5"
          size={20}
          color="textMuted"
          onPress={() =>
            replaceDestinations(destinations.filter(({ id }) => id !== destination.id))
          }
        />
        <DragHandle onLongPress={startDrag} />
      </View>
    );
  }

  return (
    <Card>
      <View className="h-[124px]">
        <RouteCover route={destinations} palette={palette} layoutName="editor" />
      </View>
      <ReorderableList
        isNested
        rows={rows}
        renderRow={renderRow}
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
