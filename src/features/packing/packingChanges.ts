import { randomUUID } from "expo-crypto";

import type { PackingItem } from "@/shared/sync/entities";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { sortByOrder } from "@/shared/utils/collections";

type PackingChange = RecordChange<"packingItem">;

export type PackingItemFields = Pick<PackingItem, "name" | "category" | "quantity">;

/** Appends `newItems`, unchecked and with new ids, to the trip's `items`. */
export function addPackingItems(
  tripId: string,
  items: readonly PackingItem[],
  newItems: readonly PackingItemFields[],
): PackingChange[] {
  const firstOrder = Math.max(0, ...items.map((item) => item.order)) + 1;
  return newItems.map(({ name, category, quantity }, index) => ({
    entity: "packingItem",
    op: "create",
    record: {
      id: randomUUID(),
      tripId,
      name,
      category,
      quantity,
      packed: false,
      order: firstOrder + index,
    },
  }));
}

/** Skips a source item when `items` already has one with its name and category. */
export function copyPackingItems(
  tripId: string,
  items: readonly PackingItem[],
  sourceItems: readonly PackingItem[],
): PackingChange[] {
  const getKey = ({ category, name }: PackingItem): string =>
    `${category}:${name.normalize().toLowerCase()}`;
  const existingKeys = new Set(items.map(getKey));
  return addPackingItems(
    tripId,
    items,
    sortByOrder(sourceItems).filter((item) => !existingKeys.has(getKey(item))),
  );
}

export function setItemsPacked(items: readonly PackingItem[], packed: boolean): PackingChange[] {
  return items.map((record) => ({
    entity: "packingItem",
    op: "update",
    record,
    fields: { packed },
  }));
}
