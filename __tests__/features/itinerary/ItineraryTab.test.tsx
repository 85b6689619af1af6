import { screen } from "@testing-library/react-native";
import DraggableFlatList from "react-native-draggable-flatlist";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";

import {
  createDayItems,
  createItineraryItem,
  createTrip,
  DEFAULT_TRIP_ID,
} from "../../../dev/demo/factories";
import {
  enterText,
  listSentRecords,
  openFirstTrip,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
  runAccessibilityAction,
  runActionAndFlush,
} from "../../support/renderApp";

async function openItinerary(items: ItineraryItem[], overrides: Partial<Trip> = {}, time?: string) {
  const trip = createTrip({ id: DEFAULT_TRIP_ID, ...overrides });
  const device = await renderSignedInApp({ trip: [trip], itineraryItem: items }, time);
  await openFirstTrip();
  return device;
}

const getListProps = () => screen.UNSAFE_getByType(DraggableFlatList).props;
const getRow = (title: string) => screen.getByRole("button", { name: title });

function getRowLabels() {
  return screen
    .getAllByRole("button", { name: /^[A-Z]$/ })
    .map((row) => row.props.accessibilityLabel);
}

it("shows Nothing planned for each day without items", async () => {
  await openItinerary([createItineraryItem()]);
  expect(screen.getAllByText("Nothing planned")).toHaveLength(4);
});

it("lists an item under Unscheduled with its date when that is after endDate", async () => {
  await openItinerary([createItineraryItem({ date: "2027-03-09" })]);
  expect(screen.getByRole("button", { name: "Night train, Was 9 Mar" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Unscheduled, 1 plan" })).toBeOnTheScreen();
});

it("moves the Next mark when an item's time passes", async () => {
  const { clock } = await openItinerary(
    createDayItems(["A 09:00", "B 12:00"]),
    {},
    "2027-03-01T09:00",
  );
  expect(getRowLabels()).toEqual(["A, 09:00, Next", "B, 12:00"]);
  await runActionAndFlush(() => clock.advanceTime(60_000));
  expect(getRowLabels()).toEqual(["A, 09:00", "B, 12:00, Next"]);
});

it("names the month in the day strip where it changes", async () => {
  await openItinerary([], { startDate: "2027-02-27" });
  expect(screen.getByRole("radio", { name: /^Day 3,/ })).toHaveTextContent("MAR1");
});

it("gives haptics on lift and on drop", async () => {
  const { playHapticEffect } = await openItinerary(createDayItems(["A", "B"]));
  await runActionAndFlush(() => getListProps().onDragBegin(1));
  await runActionAndFlush(() => getListProps().onDragEnd({ from: 1, to: 2 }));
  expect(playHapticEffect.mock.calls).toEqual([["lift"], ["drop"]]);
});

describe("accessibility actions", () => {
  it.each([
    ["B", "moveUp"],
    ["A", "moveDown"],
  ])("swaps two items when %s gets %s", async (title, actionName) => {
    await openItinerary(createDayItems(["A", "B"]));
    await runAccessibilityAction(getRow(title), actionName);
    expect(getRowLabels()).toEqual(["B", "A"]);
  });

  it("moves an item to a chosen day", async () => {
    const device = await openItinerary(createDayItems(["A"]));
    await runAccessibilityAction(getRow("A"), "moveToDay");
    await pressControl("radio", / 5 March 2027/);
    expect(listSentRecords(device)).toMatchObject([{ date: "2027-03-05" }]);
  });
});

describe("Stay an extra day", () => {
  const items = [
    createItineraryItem({ title: "A", date: "2027-03-01" }),
    createItineraryItem({ title: "B", date: "2027-03-02" }),
    createItineraryItem({ title: "C", date: "2027-03-06" }),
  ];

  async function addDayAfterDay1() {
    await pressButton("Options for Day 1");
    await pressButton("Stay an extra day");
  }

  it("moves the end date and every later item by one day", async () => {
    const device = await openItinerary(items);
    await addDayAfterDay1();
    expect(listSentRecords(device)).toMatchObject([
      { endDate: "2027-03-06" },
      { title: "B", date: "2027-03-03" },
      { title: "C", date: "2027-03-07" },
    ]);
  });

  it("is reverted by one Undo", async () => {
    const device = await openItinerary(items);
    await addDayAfterDay1();
    await pressButton("Undo");
    expect(listSentRecords(device).slice(3)).toMatchObject([
      { title: "C", date: "2027-03-06" },
      { title: "B", date: "2027-03-02" },
      { endDate: "2027-03-05" },
    ]);
  });

  it("is refused at 365 days with the reason", async () => {
    await openItinerary([], { endDate: "2028-02-28" });
    await addDayAfterDay1();
    expect(screen.getByText(/at most 365 days/)).toBeOnTheScreen();
  });
});

describe("Move all plans to Unscheduled", () => {
  beforeEach(async () => {
    await openItinerary(createDayItems(["A 09:00", "B"]));
    await pressButton("Options for Day 1");
    await pressButton("Move all plans to…");
    await pressButton("Unscheduled");
  });

  it("moves every item of the day", () => {
    expect(screen.getByRole("radio", { name: "Unscheduled, 2 plans" })).toBeOnTheScreen();
  });

  it("is reverted by one Undo", async () => {
    await pressButton("Undo");
    expect(screen.getByRole("radio", { name: "Unscheduled, 0 plans" })).toBeOnTheScreen();
  });
});

it("adds an undated item from Unscheduled", async () => {
  const device = await openItinerary([]);
  await pressButton("Add to Unscheduled");
  await enterText("Title", "Cooking class");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ title: "Cooking class", date: null }]);
});

it("says that a move to Unscheduled cleared the date and kept the time", async () => {
  await openItinerary(createDayItems(["A 09:00"]), { endDate: "2027-03-01" });
  await runAccessibilityAction(getRow("A"), "moveDown");
  expect(screen.getByText("Moved to Unscheduled, with its time but no date")).toBeOnTheScreen();
});

it("returns to the same day after a visit to another tab", async () => {
  await openItinerary([]);
  await pressControl("radio", /^Day 4,/);
  await openTab("Budget");
  await openTab("Itinerary");
  expect(screen.getByRole("radio", { name: /^Day 4,/ })).toBeChecked();
});

it("collapses the header only after the finger that scrolls is lifted", async () => {
  await openItinerary([]);
  await runActionAndFlush(() => getListProps().onScrollBeginDrag());
  await runActionAndFlush(() => getListProps().onScrollOffsetChange(100));
  expect(screen.getByText(/· 5 days/)).toBeOnTheScreen();

  await runActionAndFlush(() =>
    getListProps().onScrollEndDrag({ nativeEvent: { contentOffset: { y: 100 } } }),
  );
  expect(screen.queryByText(/· 5 days/)).toBeNull();
});
