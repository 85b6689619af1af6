import type { RowDrop } from "@/shared/ui/reorder/ReorderableList";

import type { ItineraryRow, ItinerarySection } from "./buildItineraryLayout";
import type { ItemPosition } from "./itemChanges";

/** A drop above the first header belongs to the first day. */
export function getDropPosition({ rows, fromIndex, toIndex }: RowDrop<ItineraryRow>): ItemPosition {
  const precedingRows = rows
    .filter((_row, index) => index !== fromIndex)
    .slice(0, Math.max(toIndex, 1));
  const headerIndex = precedingRows.findLastIndex((row) => row.type === "header");
  return {
    date: precedingRows[headerIndex]!.sectionDate,
    index: precedingRows.slice(headerIndex).filter((row) => row.type === "item").length,
  };
}

/** Returns the position one row up (-1) or down (1), or null at either end of the itinerary. */
export function getAdjacentPosition(
  sections: readonly ItinerarySection[],
  itemId: string,
  step: -1 | 1,
): ItemPosition | null {
  const sectionIndex = sections.findIndex(({ items }) => items.some(({ id }) => id === itemId));
  const section = sections[sectionIndex];
  if (!section) return null;
  const index = section.items.findIndex(({ id }) => id === itemId) + step;
  if (index >= 0 && index < section.items.length) return { date: section.date, index };

  const adjacentSection = sections[sectionIndex + step];
  if (!adjacentSection) return null;
  return { date: adjacentSection.date, index: step === 1 ? 0 : adjacentSection.items.length };
}
