import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import type { ItineraryItem } from "@/shared/sync/entities";

import { createItineraryItem, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import {
  enterText,
  listSentRecords,
  openFirstTrip,
  pressButton,
  pressControl,
  receiveRemoteChanges,
  renderSignedInApp,
} from "../../support/renderApp";

const trip = createTrip({ id: DEFAULT_TRIP_ID });
const REMOTE_UPDATED_AT = "2027-01-02T00:00:00.000Z";

async function openNewItemEditor() {
  const device = await renderSignedInApp({ trip: [trip] });
  await openFirstTrip();
  await pressButton("Add to Day 2");
  return device;
}

async function openItemEditor(item: ItineraryItem) {
  const device = await renderSignedInApp({ trip: [trip], itineraryItem: [item] });
  await openFirstTrip();
  await pressButton(item.title);
  return device;
}

it("shows an error for a blank title", async () => {
  await openNewItemEditor();
  await enterText("Title", "   ");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Give this plan a title.");
});

it("rejects a title of 81 emoji", async () => {
  await openNewItemEditor();
  await enterText("Title", "🎒".repeat(81));
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/80 characters/);
});

it("rejects a note of 501 characters", async () => {
  await openItemEditor(createItineraryItem());
  await enterText("Note", "x".repeat(501));
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/500 characters/);
});

it("never queues U+0000", async () => {
  const device = await openNewItemEditor();
  await enterText("Title", "Night\u0000 market");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ title: "Night market" }]);
});

it("keeps the day for the next item after Save and add another", async () => {
  const device = await openNewItemEditor();
  await enterText("Title", "A");
  await enterText("Note", "Only for A");
  await pressButton("Save and add another");
  await enterText("Title", "B");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([
    { title: "A", date: "2027-03-02" },
    { title: "B", date: "2027-03-02", note: null },
  ]);
});

it("closes on Save when nothing was typed after Save and add another", async () => {
  await openNewItemEditor();
  await enterText("Title", "A");
  await pressButton("Save and add another");
  await pressButton("Save");
  expect(screen.queryByLabelText("Title")).toBeNull();
});

it("names the day of a new item, whose row may be off screen", async () => {
  await openNewItemEditor();
  await enterText("Title", "A");
  await pressButton("Save");
  expect(screen.getByText("Added to Day 2")).toBeOnTheScreen();
});

it("saves a typed place name without a position while offline", async () => {
  const device = await openNewItemEditor();
  device.connectivity.isOnline = false;
  await enterText("Title", "Check in");
  await pressButton(/^Place:/);
  await enterText("Search places", " Riverside hostel ");
  await pressButton("Use “Riverside hostel”");
  await pressButton("Save");
  expect(screen.getByRole("button", { name: "Check in, Riverside hostel" })).toBeOnTheScreen();
});

it("moves an item through the Day field", async () => {
  const device = await openItemEditor(createItineraryItem());
  await pressButton(/^Day:/);
  await pressControl("radio", / 4 March 2027/);
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ date: "2027-03-04" }]);
});

it("reverts a move through the Day field on Undo", async () => {
  const device = await openItemEditor(createItineraryItem());
  await pressButton(/^Day:/);
  await pressButton("Unscheduled");
  await pressButton("Save");
  await pressButton("Undo");
  expect(listSentRecords(device)).toMatchObject([{ date: null }, { date: "2027-03-01" }]);
});

it("keeps the date of an item outside the trip when its title is edited", async () => {
  const device = await openItemEditor(createItineraryItem({ date: "2027-03-09" }));
  await enterText("Title", "Day train");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ title: "Day train", date: "2027-03-09" }]);
});

it("asks before discarding typed text", async () => {
  await openNewItemEditor();
  await enterText("Title", "Night market");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Night market");
});

it("restores a deleted item on Undo", async () => {
  await openItemEditor(createItineraryItem());
  await pressButton("Delete");
  expect(screen.queryByRole("button", { name: "Night train" })).toBeNull();
  await pressButton("Undo");
  expect(screen.getByRole("button", { name: "Night train" })).toBeOnTheScreen();
});

it("opens the maps app with the place name encoded", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openItemEditor(createItineraryItem({ placeName: "Bed & Bike #2" }));
  await pressButton("Directions");
  const prefix = Platform.OS === "ios" ? "maps://?daddr=" : "geo:0,0?q=";
  expect(openUrl).toHaveBeenCalledWith(`${prefix}Bed%20%26%20Bike%20%232`);
});

it("applies its edited fields to an item that another device changed meanwhile", async () => {
  const item = createItineraryItem();
  const device = await openItemEditor(item);
  await enterText("Title", "Day train");
  await receiveRemoteChanges(device, {
    itineraryItems: [{ ...item, note: "Car 7", updatedAt: REMOTE_UPDATED_AT }],
  });
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([{ title: "Day train", note: "Car 7" }]);
});

it("saves an item that another device deleted meanwhile", async () => {
  const item = createItineraryItem();
  const device = await openItemEditor(item);
  await enterText("Title", "Day train");
  await receiveRemoteChanges(device, {
    deletions: [
      { entity: "itineraryItem", id: item.id, tripId: trip.id, updatedAt: REMOTE_UPDATED_AT },
    ],
  });
  await pressButton("Save");
  expect(screen.getByRole("button", { name: "Day train" })).toBeOnTheScreen();
});

describe("when the disk is full", () => {
  beforeEach(async () => {
    const device = await openNewItemEditor();
    device.sqlConnection.isDiskFull = true;
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await enterText("Title", "Night market");
    await pressButton("Save");
  });

  it("says that the change was not saved", () => {
    expect(screen.getByRole("heading", { name: "That change wasn't saved" })).toBeOnTheScreen();
  });

  it("keeps the typed text", async () => {
    await pressButton("OK");
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Night market");
  });

  it("removes the item from the list", () => {
    expect(screen.queryByTestId("itinerary-item", { includeHiddenElements: true })).toBeNull();
  });
});
