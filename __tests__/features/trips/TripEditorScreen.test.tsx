import { screen } from "@testing-library/react-native";

import type { ItineraryItem, Trip } from "@/shared/sync/entities";

import {
  createDestinations,
  createItineraryItem,
  createTrip,
  DEFAULT_TRIP_ID,
} from "../../../dev/demo/factories";
import {
  chooseCurrency,
  enterText,
  listSentRecords,
  openFirstTrip,
  pressButton,
  pressControl,
  receiveRemoteChanges,
  renderSignedInApp,
  runAccessibilityAction,
} from "../../support/renderApp";

async function openTripEditor(overrides: Partial<Trip> = {}, items: ItineraryItem[] = []) {
  const trip = createTrip({ id: DEFAULT_TRIP_ID, ...overrides });
  const device = await renderSignedInApp({ trip: [trip], itineraryItem: items });
  await openFirstTrip();
  await pressButton("Edit trip");
  return device;
}

async function setDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}:`));
  await pressControl("radio", new RegExp(` ${date} 2027`));
}

it("shows each missing or invalid field on Save", async () => {
  await renderSignedInApp();
  await pressButton("New trip");
  await enterText("Budget", "1.500");
  await pressButton("Save");
  expect(screen.getAllByRole("alert").map((alert) => alert.props.children)).toEqual([
    "Give your trip a name.",
    "Choose the start and end dates.",
    "“1.500” could mean two things. Type 1500, or use at most 2 decimals.",
  ]);
});

it("rejects a name of 61 characters", async () => {
  await openTripEditor();
  await enterText("Trip name", "x".repeat(61));
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/60 characters/);
});

it("saves a budget typed with a decimal comma", async () => {
  const device = await openTripEditor();
  await enterText("Budget", "1.234,50");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ budget: "1234.50" }]);
});

it("asks for the budget again when the currency changes", async () => {
  await openTripEditor({ budget: "500.00" });
  await chooseCurrency("THB");
  expect(screen.getByLabelText("Budget")).toHaveDisplayValue("");
  expect(screen.getByRole("alert")).toHaveTextContent(/Enter it again in THB/);
});

it("reorders destinations through an accessibility action", async () => {
  const device = await openTripEditor({
    destinations: createDestinations([
      ["Pai", "TH", 19.4, 98.4],
      ["Huế", "VN", 16.5, 107.6],
    ]),
  });
  await runAccessibilityAction(screen.getByText(/^Huế/), "moveUp");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([
    {
      destinations: [
        { name: "Huế", order: 0 },
        { name: "Pai", order: 1 },
      ],
    },
  ]);
});

it("says how many items went to Unscheduled", async () => {
  await openTripEditor({}, [createItineraryItem({ date: "2027-03-05" })]);
  await setDate("End date", "3 March");
  await pressButton("Save");
  expect(screen.getByText("1 plan moved to Unscheduled")).toBeOnTheScreen();
});

it("leaves items on their dates when only the start date moves", async () => {
  const device = await openTripEditor({}, [createItineraryItem({ date: "2027-03-03" })]);
  await pressButton(/^Start date:/);
  await pressButton("Previous month");
  await pressControl("radio", /28 February/);
  await pressButton("Save");
  expect(screen.getAllByRole("heading", { name: /^Day \d$/ })).toHaveLength(6);
  expect(listSentRecords(device)).toMatchObject([{ startDate: "2027-02-28" }]);
});

it.each([
  ["Move plans too", [{ startDate: "2027-03-03" }, { date: "2027-03-04" }]],
  ["Keep their dates", [{ startDate: "2027-03-03" }]],
])("applies %s when both dates move equally", async (choice, expectedRecords) => {
  const device = await openTripEditor({}, [createItineraryItem({ date: "2027-03-02" })]);
  await setDate("Start date", "3 March");
  await setDate("End date", "7 March");
  await pressButton("Save");
  await pressButton(choice);
  expect(listSentRecords(device)).toMatchObject(expectedRecords);
});

it("does not ask about moving items when none has a date", async () => {
  const device = await openTripEditor({}, [createItineraryItem({ date: null })]);
  await setDate("Start date", "3 March");
  await setDate("End date", "7 March");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ startDate: "2027-03-03" }]);
});

it("asks before discarding edits", async () => {
  await openTripEditor();
  await enterText("Trip name", "Laos");
  await pressButton("Close");
  await pressButton("Discard");
  expect(screen.getByRole("heading", { name: "Northern Thailand" })).toBeOnTheScreen();
});

it("deletes the trip with its items after confirmation", async () => {
  const { sqlConnection } = await openTripEditor({}, [createItineraryItem()]);
  await enterText("Trip name", "An unsaved edit");
  await pressButton("Delete");
  await pressButton("Delete trip");
  expect(screen.getByText("Plan your first trip")).toBeOnTheScreen();
  expect(await sqlConnection.runStatement("SELECT id FROM itinerary_items", [])).toEqual([]);
});

it("closes with a message when another device deletes the trip", async () => {
  const device = await openTripEditor();
  await receiveRemoteChanges(device, {
    deletions: [
      { entity: "trip", id: DEFAULT_TRIP_ID, tripId: null, updatedAt: "2027-01-02T00:00:00.000Z" },
    ],
  });
  expect(screen.getByText("That trip has been deleted")).toBeOnTheScreen();
  expect(screen.getByText("Plan your first trip")).toBeOnTheScreen();
});

it("reverts the dates and the items, but not the name, on Undo after Move plans too", async () => {
  const device = await openTripEditor({}, [createItineraryItem({ date: "2027-03-02" })]);
  await enterText("Trip name", "Laos");
  await setDate("Start date", "3 March");
  await setDate("End date", "7 March");
  await pressButton("Save");
  await pressButton("Move plans too");
  await pressButton("Undo");
  expect(listSentRecords(device).slice(-2)).toMatchObject([
    { date: "2027-03-02" },
    { name: "Laos", startDate: "2027-03-01" },
  ]);
});

it("clears an edited budget when the currency changes", async () => {
  await openTripEditor({ budget: "500.00" });
  await enterText("Budget", "600");
  await chooseCurrency("THB");
  expect(screen.getByLabelText("Budget")).toHaveDisplayValue("");
});

it("restores the saved budget when the saved currency is chosen again", async () => {
  await openTripEditor({ budget: "500.00" });
  await chooseCurrency("THB");
  await enterText("Budget", "19000");
  await chooseCurrency("EUR");
  expect(screen.getByLabelText("Budget")).toHaveDisplayValue("500.00");
});
