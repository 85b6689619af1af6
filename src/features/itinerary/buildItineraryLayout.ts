import type { ItineraryItem } from "@/shared/sync/entities";
import type { CardRowPosition } from "@/shared/ui/Card";
import type { ReorderableRow } from "@/shared/ui/reorder/ReorderableList";
import { groupBy, sortByOrder } from "@/shared/utils/collections";

import {
  calculateDayHeaderHeight,
  calculateEmptyRowHeight,
  calculateItemRowSize,
  calculateUnscheduledHeaderHeight,
  type RowMetrics,
} from "./rowMetrics";
import { sortDayItems } from "./sortDayItems";

/** `sectionDate` is null in the Unscheduled section. */
type BaseRow = ReorderableRow & { sectionDate: string | null };

export type HeaderRow = BaseRow & { type: "header"; dayNumber: number };
export type ItemRow = BaseRow &
  CardRowPosition & { type: "item"; item: ItineraryItem; titleLineCount: number };
export type ItineraryRow = HeaderRow | ItemRow | (BaseRow & { type: "empty" });

export type ItinerarySection = { date: string | null; items: ItineraryItem[] };

export type ItineraryLayout = {
  /** One per trip date, then Unscheduled. */
  sections: (ItinerarySection & { rowIndex: number; offset: number })[];
  rows: ItineraryRow[];
};

/** Unscheduled holds the undated items, then those dated outside `dates` by date. */
export function buildSections(
  dates: readonly string[],
  items: readonly ItineraryItem[],
): ItinerarySection[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  const getDayItems = (date: string | null): ItineraryItem[] =>
    sortDayItems(itemsByDate.get(date) ?? []);
  const tripDates = new Set(dates);
  const outsideDates = [...itemsByDate.keys()]
    .filter((date) => date !== null && !tripDates.has(date))
    .sort();
  const unscheduledItems = [
    ...sortByOrder(itemsByDate.get(null) ?? []),
    ...outsideDates.flatMap(getDayItems),
  ];
  return [
    ...dates.map((date) => ({ date, items: getDayItems(date) })),
    { date: null, items: unscheduledItems },
  ];
}

/** Flattens the sections into one list, so that an item can be dragged between them. */
export function buildItineraryLayout(
  dates: readonly string[],
  items: readonly ItineraryItem[],
  metrics: RowMetrics,
  nextItemId?: string,
): ItineraryLayout {
  const sections: ItineraryLayout["sections"] = [];
  const rows: ItineraryRow[] = [];
  let offset = 0;

  function appendRow(row: ItineraryRow): void {
    rows.push(row);
    offset += row.height;
  }

  for (const section of buildSections(dates, items)) {
    const sectionDate = section.date;
    const isUnscheduled = sectionDate === null;
    sections.push({ date: sectionDate, items: section.items, rowIndex: rows.length, offset });

    const headerHeight = isUnscheduled
      ? calculateUnscheduledHeaderHeight(metrics)
      : calculateDayHeaderHeight(metrics);
    appendRow({
      type: "header",
      key: `header:${sectionDate}`,
      sectionDate,
      offset,
      height: headerHeight,
      dayNumber: sections.length,
    });
    if (section.items.length === 0) {
      appendRow({
        type: "empty",
        key: `empty:${sectionDate}`,
        sectionDate,
        offset,
        height: calculateEmptyRowHeight(metrics),
      });
    }
    section.items.forEach((item, index) => {
      const { height, titleLineCount } = calculateItemRowSize(
        item,
        { isUnscheduled, isNext: item.id === nextItemId },
        metrics,
      );
      const isLast = index === section.items.length - 1;
      appendRow({
        type: "item",
        key: item.id,
        sectionDate,
        offset,
        height,
        item,
        titleLineCount,
        isFirst: index === 0,
        isLast,
      });
    });
  }
  return { sections, rows };
}
