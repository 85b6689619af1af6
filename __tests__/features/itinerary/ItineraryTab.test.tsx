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
  listSentRecords,
  openFirstTrip,
  pressButton,
  pressControl,
  renderSignedInApp,
  runAccessibilityAction,
  runAndSettle,
} from "../../support/renderApp";

async function openItinerary(items: ItineraryItem[], overrides: Partial<Trip> = {}, time?: string) {
  const trip = createTrip({ id: DEFAULT_TRIP_ID, ...overrides });
  const device = await renderSignedInApp({ trip: [trip], itineraryItem: items }, time);
  await openFirstTrip();
  return device;
}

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
  await runAndSettle(() => clock.advanceTime(60_000));
  expect(getRowLabels()).toEqual(["A, 09:00", "B, 12:00, Next"]);
});

it("names the month in the day strip where it changes", async () => {
  await openItinerary([], { startDate: "2027-02-27" });
  expect(screen.getByRole("radio", { name: /^Day 3,/ })).toHaveTextContent("MAR1");
});

it("gives haptics on lift and on drop", async () => {
  const { playHapticEffect } = await openItinerary(createDayItems(["A", "B"]));
  const getListProps = () => screen.UNSAFE_getByType(DraggableFlatList).props;
  await runAndSettle(() => getListProps().onDragBegin(1));
  await runAndSettle(() => getListProps().onDragEnd({ from: 1, to: 2 }));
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

it("moves all of a day's items to Unscheduled", async () => {
  await openItinerary(createDayItems(["A 09:00", "B"]));
  await pressButton("Options for Day 1");
  await pressButton("Move all plans to…");
  await pressButton("Unscheduled");
  expect(screen.getByRole("radio", { name: "Unscheduled, 2 plans" })).toBeOnTheScreen();
});
