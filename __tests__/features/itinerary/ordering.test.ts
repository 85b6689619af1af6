import { buildSections } from "@/features/itinerary/buildItineraryLayout";
import {
  addItem,
  isValidPosition,
  type ItemChange,
  moveAllItems,
  shiftItemDates,
  updateItem,
} from "@/features/itinerary/itemChanges";
import { selectItemsByDate, sortDayItems } from "@/features/itinerary/sortDayItems";
import type { ItineraryItem } from "@/shared/sync/entities";
import { applyChangesToList } from "@/shared/sync/recordChanges";

import { createDayItems, createItineraryItem } from "../../../dev/demo/factories";

const DAY_1 = "2027-03-01";
const DAY_2 = "2027-03-02";

const getTitles = (items: ItineraryItem[]) => items.map((item) => item.title);

function getTitlesAfter(
  items: ItineraryItem[],
  changes: ItemChange[],
  date: string | null = DAY_1,
) {
  return getTitles(selectItemsByDate(applyChangesToList(items, changes), date));
}

describe("sortDayItems", () => {
  it("sorts timed items by time and keeps the index of an untimed item", () => {
    expect(getTitles(sortDayItems(createDayItems(["B 18:00", "U", "A 09:00"])))).toEqual([
      "A",
      "U",
      "B",
    ]);
  });

  it("sorts equal orders by id", () => {
    const items = [
      createItineraryItem({ id: "2", title: "B" }),
      createItineraryItem({ id: "1", title: "A" }),
    ];
    expect(getTitles(sortDayItems(items))).toEqual(["A", "B"]);
  });
});

describe("addItem", () => {
  it("appends an untimed item", () => {
    const items = createDayItems(["A 09:00", "B 12:00"]);
    expect(getTitlesAfter(items, addItem(items, createItineraryItem({ title: "U" })))).toEqual([
      "A",
      "B",
      "U",
    ]);
  });

  it("leaves a gap of 1024 between order values", () => {
    let items: ItineraryItem[] = [];
    for (const item of createDayItems(["A", "B"], { order: 0 })) {
      items = applyChangesToList(items, addItem(items, item));
    }
    expect(items.map(({ order }) => order)).toEqual([1024, 2048]);
  });

  it("inserts timed items by time, and equal times in the order added", () => {
    let items: ItineraryItem[] = [];
    for (const item of createDayItems(["C 18:00", "A 09:00", "B 09:00", "M 00:00"])) {
      items = applyChangesToList(items, addItem(items, item));
    }
    expect(getTitles(sortDayItems(items))).toEqual(["M", "A", "B", "C"]);
  });
});

describe("updateItem", () => {
  it("keeps the index when the new time is in order", () => {
    const items = createDayItems(["U1", "U2", "U3"]);
    expect(getTitlesAfter(items, updateItem(items, items[2]!, { time: "14:00" }))).toEqual([
      "U1",
      "U2",
      "U3",
    ]);
  });

  it("moves only the edited item when the new time is out of order", () => {
    const items = createDayItems(["A 09:00", "U", "B 12:00"]);
    expect(getTitlesAfter(items, updateItem(items, items[0]!, { time: "15:00" }))).toEqual([
      "U",
      "B",
      "A",
    ]);
  });

  it("writes one record for a move", () => {
    const items = createDayItems(["A 09:00", "B 18:00", "U"]);
    expect(updateItem(items, items[2]!, {}, 1)).toEqual([
      expect.objectContaining({ op: "update", fields: { order: 1536 } }),
    ]);
  });

  it("renumbers the day when no gap is left", () => {
    const items = ["A", "B", "C"].map((title, order) => createItineraryItem({ title, order }));
    expect(getTitlesAfter(items, updateItem(items, items[2]!, {}, 1))).toEqual(["A", "C", "B"]);
  });

  it("renumbers the day when its displayed orders are not increasing", () => {
    const items = createDayItems(["C 18:00", "B 12:00", "A 09:00", "U"]);
    expect(getTitlesAfter(items, updateItem(items, items[3]!, {}, 1))).toEqual([
      "A",
      "U",
      "B",
      "C",
    ]);
  });

  it("gives a timed item from another day the nearest valid index", () => {
    const moved = createItineraryItem({ title: "B", time: "12:00", date: DAY_2 });
    const items = [...createDayItems(["A 09:00", "U", "C 18:00"]), moved];
    expect(getTitlesAfter(items, updateItem(items, moved, { date: DAY_1 }, 0))).toEqual([
      "A",
      "B",
      "U",
      "C",
    ]);
  });

  it("ignores time when ordering undated items", () => {
    const items = createDayItems(["A 09:00", "B 18:00"], { date: null });
    expect(getTitlesAfter(items, updateItem(items, items[1]!, {}, 0), null)).toEqual(["B", "A"]);
  });
});

it.each([
  [0, true],
  [1, true],
  [2, false],
])("isValidPosition for A(09:00) at index %i of [U, B(18:00)] is %s", (index, expected) => {
  const items = createDayItems(["A 09:00", "U", "B 18:00"]);
  expect(isValidPosition(items, items[0]!, { date: DAY_1, index })).toBe(expected);
});

it("moveAllItems merges timed items by time and appends untimed ones", () => {
  const items = [
    ...createDayItems(["A 09:00", "C 18:00"]),
    ...createDayItems(["U", "B 12:00"], { date: DAY_2 }),
  ];
  expect(getTitlesAfter(items, moveAllItems(items, DAY_2, DAY_1))).toEqual(["A", "B", "C", "U"]);
});

it("moveAllItems writes only the moved items when the target day has gaps", () => {
  const moved = createItineraryItem({ date: DAY_2 });
  const items = [moved, ...[1024, 1536, 2048].map((order) => createItineraryItem({ order }))];
  expect(moveAllItems(items, DAY_2, DAY_1).map(({ record }) => record)).toEqual([moved]);
});

it("shiftItemDates moves dated items and leaves undated ones", () => {
  const items = [DAY_1, "2027-12-31", null].map((date) => createItineraryItem({ date }));
  const shiftedItems = applyChangesToList(items, shiftItemDates(items, 1));
  expect(shiftedItems.map((item) => item.date)).toEqual([DAY_2, "2028-01-01", null]);
});

it("buildSections lists undated items, then items outside the trip by date, under Unscheduled", () => {
  const items = [
    createItineraryItem({ title: "After", date: "2027-03-09" }),
    createItineraryItem({ title: "Before", date: "2027-02-20" }),
    createItineraryItem({ title: "Undated", date: null }),
  ];
  expect(getTitles(buildSections([DAY_1], items).at(-1)!.items)).toEqual([
    "Undated",
    "Before",
    "After",
  ]);
});
