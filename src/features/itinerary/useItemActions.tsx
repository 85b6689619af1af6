import useLatestCallback from "use-latest-callback";

import { useRuntime } from "@/shared/RuntimeContext";
import type { ItineraryItem, Trip } from "@/shared/sync/entities";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import type { RowDrop } from "@/shared/ui/reorder/ReorderableList";
import { formatTime } from "@/shared/utils/formatDates";
import { quoteName } from "@/shared/utils/text";

import type { ItineraryRow, ItinerarySection } from "./buildItineraryLayout";
import { DayPickerSheet } from "./DayPickerSheet";
import { formatSectionName } from "./formatSectionName";
import { isValidPosition, type ItemFields, type ItemPosition, updateItem } from "./itemChanges";
import { ItemEditorSheet } from "./ItemEditorSheet";
import { getAdjacentPosition, getDropPosition } from "./itemPositions";

export type ItemAction = "edit" | "moveUp" | "moveDown" | "moveToDay";
export type RunItemAction = (action: ItemAction, item: ItineraryItem) => void;

type ItemActions = {
  runItemAction: RunItemAction;
  handleDrop: (drop: RowDrop<ItineraryRow>) => boolean;
};

export function useItemActions(
  trip: Trip,
  items: readonly ItineraryItem[],
  sections: readonly ItinerarySection[],
): ItemActions {
  const { TimePicker } = useRuntime().services;
  const commitChanges = useCommitChanges();
  const openOverlay = useOpenOverlay();

  // An overlay calls this later, and must use the items as they are then.
  const commitMove = useLatestCallback(
    (item: ItineraryItem, fields: ItemFields, index?: number): void => {
      void commitChanges(updateItem(items, item, fields, index), describeMove(trip, item, fields));
    },
  );

  function promptForTime(item: ItineraryItem, currentTime: string, index: number): void {
    const moveWithTime = (time: string | null): void => commitMove(item, { time }, index);
    openOverlay(
      <Dialog
        title="Change the time?"
        message={`“${item.title}” is at ${formatTime(currentTime)}, and plans with a time stay in time order.`}
        actions={[
          {
            label: "Change time",
            onPress: () =>
              openOverlay(<TimePicker initialTime={currentTime} onConfirm={moveWithTime} />),
          },
          { label: "Remove time", variant: "secondary", onPress: () => moveWithTime(null) },
        ]}
      />,
    );
  }

  function moveToPosition(item: ItineraryItem, position: ItemPosition): void {
    const isWithinOwnDay = position.date !== null && position.date === item.date;
    if (isWithinOwnDay && item.time !== null && !isValidPosition(items, item, position)) {
      promptForTime(item, item.time, position.index);
    } else {
      commitMove(item, { date: position.date }, position.index);
    }
  }

  function handleDrop(drop: RowDrop<ItineraryRow>): boolean {
    const row = drop.rows[drop.fromIndex];
    if (row?.type !== "item") return false;
    const position = getDropPosition(drop);
    moveToPosition(row.item, position);
    // A drop on another section can add or remove an empty row, which shifts the other rows.
    return (
      drop.toIndex > 0 &&
      position.date === row.sectionDate &&
      isValidPosition(items, row.item, position)
    );
  }

  const runItemAction = useLatestCallback<RunItemAction>((action, item) => {
    if (action === "edit") {
      openOverlay(<ItemEditorSheet trip={trip} item={item} />);
    } else if (action === "moveToDay") {
      openOverlay(
        <DayPickerSheet
          title="Move to day"
          trip={trip}
          selectedDate={item.date}
          onSelect={(date) => commitMove(item, { date })}
        />,
      );
    } else {
      const position = getAdjacentPosition(sections, item.id, action === "moveUp" ? -1 : 1);
      if (position) moveToPosition(item, position);
    }
  });

  return { runItemAction, handleDrop };
}

function describeMove(trip: Trip, item: ItineraryItem, fields: ItemFields): string {
  const { date, time } = { ...item, ...fields };
  if (date === null && item.date !== null) {
    return time === null
      ? "Moved to Unscheduled, with no date"
      : "Moved to Unscheduled, with its time but no date";
  }
  if (date !== item.date) return `Moved to ${formatSectionName(trip, date)}`;
  if (time === item.time) return `Moved ${quoteName(item.title)}`;
  return time === null ? "Moved, and its time removed" : `Moved to ${formatTime(time)}`;
}
