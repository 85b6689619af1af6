// Each function takes all items of one trip, and returns the changes for one action.

import type { ItineraryItem } from "@/shared/sync/entities";
import {
  applyChangesToList,
  pickChangedFields,
  type RecordChange,
} from "@/shared/sync/recordChanges";
import { addDays } from "@/shared/utils/dates";

import { findNearestValidIndex, selectItemsByDate } from "./sortDayItems";

const ORDER_GAP = 1024;
const END_INDEX = Number.MAX_SAFE_INTEGER;

export type ItemChange = RecordChange<"itineraryItem">;
export type ItemFields = Partial<Omit<ItineraryItem, "id" | "tripId">>;
export type NewItineraryItem = Omit<ItineraryItem, "order">;
/** `index` is among the other items with `date`. */
export type ItemPosition = { date: string | null; index: number };

export function addItem(items: readonly ItineraryItem[], newItem: NewItineraryItem): ItemChange[] {
  const { order, renumberChanges } = calculateOrder(items, { ...newItem, order: null }, END_INDEX);
  return [
    { entity: "itineraryItem", op: "create", record: { ...newItem, order } },
    ...renumberChanges,
  ];
}

/**
 * Sets `fields` and puts the item at the valid index nearest to `preferredIndex`. By default it
 * keeps its index, or goes to the end when its date changes.
 */
export function updateItem(
  items: readonly ItineraryItem[],
  item: ItineraryItem,
  fields: ItemFields,
  preferredIndex?: number,
): ItemChange[] {
  // Another device may have changed or deleted the item since the screen showed it.
  const current = items.find(({ id }) => id === item.id) ?? item;
  const updated = { ...current, ...fields };
  const currentIndex = selectItemsByDate(items, updated.date).indexOf(current);
  const index = preferredIndex ?? (currentIndex === -1 ? END_INDEX : currentIndex);
  const { order, renumberChanges } = calculateOrder(items, updated, index);
  const changedFields = pickChangedFields(current, { ...fields, order });
  return [
    { entity: "itineraryItem", op: "update", record: current, fields: changedFields },
    ...renumberChanges,
  ];
}

export function deleteItem(item: ItineraryItem): ItemChange[] {
  return [{ entity: "itineraryItem", op: "delete", record: item }];
}

/** False when `item` cannot be at `position`, because of its time or because the index is too high. */
export function isValidPosition(
  items: readonly ItineraryItem[],
  item: ItineraryItem,
  { date, index }: ItemPosition,
): boolean {
  const movedItem = { ...item, date };
  return findNearestValidIndex(listSiblings(items, movedItem), movedItem, index) === index;
}

export function moveAllItems(
  items: readonly ItineraryItem[],
  fromDate: string,
  toDate: string | null,
): ItemChange[] {
  if (fromDate === toDate) return [];
  const movedItems = selectItemsByDate(items, fromDate);
  let affectedItems = [...movedItems, ...selectItemsByDate(items, toDate)];
  const changes: ItemChange[] = [];
  for (const item of movedItems) {
    const itemChanges = updateItem(affectedItems, item, { date: toDate });
    affectedItems = applyChangesToList(affectedItems, itemChanges);
    changes.push(...itemChanges);
  }
  return changes;
}

/** Moves every dated item of `items` by `dayOffset` days. */
export function shiftItemDates(items: readonly ItineraryItem[], dayOffset: number): ItemChange[] {
  return items.flatMap((record): ItemChange[] =>
    record.date === null
      ? []
      : [
          {
            entity: "itineraryItem",
            op: "update",
            record,
            fields: { date: addDays(record.date, dayOffset) },
          },
        ],
  );
}

function listSiblings(items: readonly ItineraryItem[], item: NewItineraryItem): ItineraryItem[] {
  return selectItemsByDate(items, item.date).filter(({ id }) => id !== item.id);
}

/** Renumbers the day only when no `order` value gives `item` the index. */
function calculateOrder(
  items: readonly ItineraryItem[],
  item: NewItineraryItem & { order: number | null },
  preferredIndex: number,
): { order: number; renumberChanges: ItemChange[] } {
  const siblings = listSiblings(items, item);
  const index = findNearestValidIndex(siblings, item, preferredIndex);
  const order = hasIncreasingOrders(siblings)
    ? findOrderBetween(siblings[index - 1]?.order, siblings[index]?.order, item.order)
    : null;
  if (order !== null) return { order, renumberChanges: [] };
  return {
    order: getOrderAtIndex(index),
    renumberChanges: siblings.flatMap((sibling, siblingIndex) =>
      renumberItem(sibling, siblingIndex < index ? siblingIndex : siblingIndex + 1),
    ),
  };
}

/** Prefers `currentOrder`. Returns null when there is no integer between the bounds. */
function findOrderBetween(
  lower: number | undefined,
  upper: number | undefined,
  currentOrder: number | null,
): number | null {
  if (
    currentOrder !== null &&
    currentOrder > (lower ?? -Infinity) &&
    currentOrder < (upper ?? Infinity)
  ) {
    return currentOrder;
  }
  if (upper === undefined) return (lower ?? 0) + ORDER_GAP;
  if (lower === undefined) return upper - ORDER_GAP;
  return upper - lower >= 2 ? Math.floor((lower + upper) / 2) : null;
}

function hasIncreasingOrders(items: readonly ItineraryItem[]): boolean {
  return items.every((item, index) => index === 0 || items[index - 1]!.order < item.order);
}

function getOrderAtIndex(index: number): number {
  return (index + 1) * ORDER_GAP;
}

function renumberItem(record: ItineraryItem, index: number): ItemChange[] {
  const order = getOrderAtIndex(index);
  return order === record.order
    ? []
    : [{ entity: "itineraryItem", op: "renumber", record, fields: { order } }];
}
