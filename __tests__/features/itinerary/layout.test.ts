import { buildItineraryLayout } from "@/features/itinerary/buildItineraryLayout";
import { getAdjacentPosition, getDropPosition } from "@/features/itinerary/itemPositions";
import { calculateItemRowSize } from "@/features/itinerary/rowMetrics";

import { createDayItems, createItineraryItem } from "../../../dev/demo/factories";

const METRICS = { listWidth: 390, fontScale: 1, timeColumnWidth: 54, isNarrow: false };
const items = createDayItems(["A", "B"]);
// Rows: Day 1, A, B, Day 2, empty row, Unscheduled, empty row.
const { rows, sections } = buildItineraryLayout(["2027-03-01", "2027-03-02"], items, METRICS);

it.each([
  ["above the first header", 0, { date: "2027-03-01", index: 0 }],
  ["below another item", 2, { date: "2027-03-01", index: 1 }],
  ["above an empty row", 3, { date: "2027-03-02", index: 0 }],
  ["below an empty row", 4, { date: "2027-03-02", index: 0 }],
  ["at the end", 6, { date: null, index: 0 }],
])("resolves a drop %s", (_name, toIndex, expected) => {
  expect(getDropPosition({ rows, fromIndex: 1, toIndex })).toEqual(expected);
});

it("moves the last item of a day down to the start of the next day", () => {
  expect(getAdjacentPosition(sections, items[1]!.id, 1)).toEqual({ date: "2027-03-02", index: 0 });
});

it("has no position above the first item", () => {
  expect(getAdjacentPosition(sections, items[0]!.id, -1)).toBeNull();
});

it.each([
  [{}, 1],
  [{ listWidth: 320 }, 2],
  [{ fontScale: 1.5 }, 2],
])("gives a title with metrics %j a line count of %i", (overrides, expected) => {
  const item = createItineraryItem({ title: "Cycle to the beach at dawn" });
  expect(
    calculateItemRowSize(
      item,
      { isUnscheduled: false, isNext: false },
      { ...METRICS, ...overrides },
    ).titleLineCount,
  ).toBe(expected);
});
