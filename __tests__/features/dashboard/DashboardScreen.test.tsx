import { screen } from "@testing-library/react-native";

import {
  createDayItems,
  createExpense,
  createPackingItem,
  createTrip,
  DEFAULT_TRIP_ID,
} from "../../../dev/demo/factories";
import {
  enterText,
  pressButton,
  renderSignedInApp,
  runActionAndFlush,
} from "../../support/renderApp";

const trip = createTrip({ id: DEFAULT_TRIP_ID });

const getHeadings = () => screen.getAllByRole("heading").map((heading) => heading.props.children);
const getUpNextTitles = () =>
  screen.getAllByTestId("up-next-title").map((title) => title.props.children);

describe("with a past, an ongoing and an upcoming trip", () => {
  beforeEach(() =>
    renderSignedInApp({
      trip: [
        createTrip({ name: "Peru", startDate: "2026-05-01", endDate: "2026-05-02" }),
        createTrip({ name: "Laos" }),
        createTrip({ name: "Nepal", startDate: "2027-01-01", endDate: "2027-01-20" }),
      ],
    }),
  );

  it("lists each trip under its heading", () => {
    const texts = screen.getAllByText(/^(Ongoing|Upcoming|Past|Peru|Laos|Nepal)$/).slice(-6);
    expect(texts.map((text) => text.props.children)).toEqual([
      "Ongoing",
      "Nepal",
      "Upcoming",
      "Laos",
      "Past",
      "Peru",
    ]);
  });

  it("shows the ongoing trip in Up next", () => {
    expect(screen.getByRole("heading", { name: "Up next" })).toBeOnTheScreen();
    expect(screen.getByText("Day 9 of 20")).toBeOnTheScreen();
  });
});

it("shows a trip's name, dates, packed count and spending in its row", async () => {
  await renderSignedInApp({
    trip: [{ ...trip, budget: "500.00" }],
    packingItem: [createPackingItem({ packed: true }), createPackingItem()],
    expense: [createExpense()],
  });
  await screen.findByLabelText("Packed 1/2");
  expect(screen.getByTestId("trip-row")).toHaveTextContent(
    /Northern Thailand1 – 5 Mar.*1\/2.*€10.00 \/ €500.00/,
  );
});

it("replaces Up next with a prompt when every trip is past", async () => {
  await renderSignedInApp({ trip: [trip] }, "2027-03-06T00:00");
  expect(getHeadings()).toEqual(["Trips", "Where to next?", "Past"]);
});

it("shows the nearest upcoming trip with a countdown and its first day", async () => {
  const laterTrip = createTrip({ startDate: "2027-03-02" });
  await renderSignedInApp(
    { trip: [laterTrip, trip], itineraryItem: createDayItems(["Arrive"]) },
    "2027-02-19T12:00",
  );
  expect(screen.getByText("Starts in 10 days")).toBeOnTheScreen();
  expect(getUpNextTitles()).toEqual(["Arrive"]);
});

it("shows today's timed and untimed items in itinerary order", async () => {
  const items = createDayItems(["C 18:00", "U", "A 09:00", "M 00:00"]);
  await renderSignedInApp({ trip: [trip], itineraryItem: items }, "2027-03-01T08:00");
  expect(getUpNextTitles()).toEqual(["M", "U", "A", "C"]);
});

it("shows the trip that started last when two overlap", async () => {
  const longTrip = createTrip({ startDate: "2027-01-01", endDate: "2027-06-01" });
  await renderSignedInApp({ trip: [longTrip, trip] }, "2027-03-02T12:00");
  expect(screen.getByText("Day 2 of 5")).toBeOnTheScreen();
});

it("says when today has no items", async () => {
  await renderSignedInApp({ trip: [trip] }, "2027-03-02T12:00");
  expect(screen.getByText("Nothing planned today")).toBeOnTheScreen();
});

it("keeps the next of 30 items in view and counts the rest", async () => {
  const items = createDayItems(
    Array.from({ length: 30 }, (_, index) => `P${index + 10} 12:${index + 10}`),
  );
  await renderSignedInApp({ trip: [trip], itineraryItem: items }, "2027-03-01T12:25");
  expect(getUpNextTitles()).toEqual(["P24", "P25", "P26", "P27"]);
  expect(screen.getByText("+26 more")).toBeOnTheScreen();
});

it("shows the next day when midnight passes", async () => {
  const items = [
    ...createDayItems(["Monday"]),
    ...createDayItems(["Tuesday"], { date: "2027-03-02" }),
  ];
  const { clock } = await renderSignedInApp(
    { trip: [trip], itineraryItem: items },
    "2027-03-01T23:59",
  );
  await runActionAndFlush(() => clock.advanceTime(60_000));
  expect(getUpNextTitles()).toEqual(["Tuesday"]);
});

it("keeps a half-typed expense when the trip ends at midnight", async () => {
  const { clock } = await renderSignedInApp({ trip: [trip] }, "2027-03-05T23:59");
  await pressButton("Add expense");
  await enterText("Amount", "33");
  await runActionAndFlush(() => clock.advanceTime(60_000));
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("33");
});
