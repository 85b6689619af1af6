import useLatestCallback from "use-latest-callback";

import { useRuntime } from "@/shared/RuntimeContext";
import type { PackingItem } from "@/shared/sync/entities";
import { readTripRecords } from "@/shared/sync/recordStates";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { useShowToast } from "@/shared/ui/Toast";
import { formatCount, quoteName } from "@/shared/utils/text";

import { CopyFromTripSheet } from "./CopyFromTripSheet";
import { copyPackingItems, setItemsPacked } from "./packingChanges";
import { PackingItemSheet } from "./PackingItemSheet";

type PackingActions = Record<
  "toggleItem" | "editItem" | "deleteItem",
  (item: PackingItem) => void
> &
  Record<"openCopySheet" | "openListMenu", () => void>;

export function usePackingActions(tripId: string, items: readonly PackingItem[]): PackingActions {
  const { database, services } = useRuntime();
  const commitChanges = useCommitChanges();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();

  const toggleItem = useLatestCallback((item: PackingItem) => {
    services.playHapticEffect("selection");
    void commitChanges(setItemsPacked([item], !item.packed));
  });
  const deleteItem = useLatestCallback((record: PackingItem) => {
    void commitChanges(
      [{ entity: "packingItem", op: "delete", record }],
      `Deleted ${quoteName(record.name)}`,
    );
  });
  const editItem = useLatestCallback((item: PackingItem) =>
    openOverlay(<PackingItemSheet item={item} onDelete={deleteItem} />),
  );
  const uncheckAll = useLatestCallback(() =>
    commitChanges(setItemsPacked(items, false), "Everything unchecked"),
  );

  const copyFromTrip = useLatestCallback(async (sourceTripId: string) => {
    const sourceItems = await database.runQuery((executor) =>
      readTripRecords(executor, "packingItem", sourceTripId),
    );
    const changes = copyPackingItems(tripId, items, sourceItems);
    const skippedCount = sourceItems.length - changes.length;
    const skippedText = skippedCount > 0 ? `. Skipped ${skippedCount} already on this list.` : "";
    const message = `Copied ${formatCount(changes.length, "item")}${skippedText}`;
    if (changes.length === 0) showToast({ message });
    else await commitChanges(changes, message);
  });

  function openCopySheet(): void {
    openOverlay(<CopyFromTripSheet targetTripId={tripId} onSelect={copyFromTrip} />);
  }

  function openListMenu(): void {
    openOverlay(
      <MenuSheet
        title="Packing list"
        options={[
          {
            icon: "refresh-outline",
            title: "Uncheck all",
            subtitle: "To repack for the next stop",
            onPress: uncheckAll,
          },
          {
            icon: "copy-outline",
            title: "Copy from trip",
            subtitle: "Adds what this list doesn't have",
            onPress: openCopySheet,
          },
        ]}
      />,
    );
  }

  return { toggleItem, editItem, deleteItem, openCopySheet, openListMenu };
}
