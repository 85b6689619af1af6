import { screen } from "@testing-library/react-native";

import type { PackingItem } from "@/shared/sync/entities";

import {
  createPackingItem,
  createPackingItems,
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
} from "../../support/renderApp";

const otherTrip = createTrip({ name: "Peru", startDate: "2026-05-01", endDate: "2026-05-09" });

async function openPacking(items: PackingItem[] = []) {
  const device = await renderSignedInApp({
    trip: [createTrip({ id: DEFAULT_TRIP_ID }), otherTrip],
    packingItem: items,
  });
  await openFirstTrip();
  await openTab("Packing");
  return device;
}

function getItemNames(filter: { checked?: boolean } = {}) {
  return screen
    .queryAllByRole("checkbox", filter)
    .map((checkbox) => checkbox.props.accessibilityLabel);
}

it("shows 0/0 and no bar for an empty list", async () => {
  await openPacking();
  expect(screen.getByText("0/0 packed")).toBeOnTheScreen();
  expect(screen.queryByRole("progressbar")).toBeNull();
});

it("groups items under their category", async () => {
  await openPacking([
    createPackingItem({ name: "Padlock", category: "gear", order: 0 }),
    createPackingItem({ packed: true }),
  ]);
  const texts = screen.getAllByText(/^(Clothes|Gear|Socks|Padlock)$/).slice(-4);
  expect(texts.map((text) => text.props.children)).toEqual(["Clothes", "Socks", "Gear", "Padlock"]);
});

it("fills half of the bar when half of the items are packed", async () => {
  await openPacking([createPackingItem({ packed: true }), createPackingItem()]);
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 50 });
});

it("shows an item's quantity", async () => {
  await openPacking([createPackingItem({ quantity: 4 })]);
  expect(screen.getByText("×4")).toBeOnTheScreen();
});

it("adds no item for a blank name", async () => {
  await openPacking();
  await enterText("Add an item", "  ");
  await pressButton("Add item");
  expect(getItemNames()).toEqual([]);
});

it("keeps a checked item's row at its index", async () => {
  await openPacking(createPackingItems(["Socks", "Hat"]));
  await pressControl("checkbox", "Socks");
  expect(getItemNames()).toEqual(["Socks", "Hat"]);
});

it("gives haptics on a check", async () => {
  const { playHapticEffect } = await openPacking([createPackingItem()]);
  await pressControl("checkbox", "Socks");
  expect(playHapticEffect).toHaveBeenCalledWith("selection");
});

it("filters by a category chip", async () => {
  await openPacking([
    createPackingItem(),
    createPackingItem({ name: "Padlock", category: "gear" }),
  ]);
  await pressControl("radio", "Gear");
  expect(getItemNames()).toEqual(["Padlock"]);
});

it("adds an item to the filtered category", async () => {
  const device = await openPacking([createPackingItem()]);
  await pressControl("radio", "Gear");
  await enterText("Add an item", " Padlock ");
  await pressButton("Add item");
  expect(listSentRecords(device)).toMatchObject([
    { name: "Padlock", category: "gear", quantity: 1, packed: false },
  ]);
});

it("keeps a typed name during a visit to another tab", async () => {
  await openPacking();
  await enterText("Add an item", "Padlock");
  await openTab("Budget");
  await openTab("Packing");
  expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("Padlock");
});

it("keeps a name that is too long, with an error", async () => {
  await openPacking();
  await enterText("Add an item", "x".repeat(51));
  await pressButton("Add item");
  expect(screen.getByRole("alert")).toHaveTextContent(/50 characters/);
  expect(screen.getByLabelText("Add an item")).toHaveDisplayValue("x".repeat(51));
});

it("edits the name, category and quantity", async () => {
  const device = await openPacking([createPackingItem()]);
  await pressButton(/^Edit Socks/);
  await enterText("Name", "Dry bag");
  await pressControl("radio", "Gear");
  await pressButton("One more");
  await pressButton("Save");
  expect(listSentRecords(device)).toMatchObject([
    { name: "Dry bag", category: "gear", quantity: 2 },
  ]);
});

it.each(["0", "100", "1.5"])("rejects the quantity %s", async (quantity) => {
  await openPacking([createPackingItem()]);
  await pressButton(/^Edit Socks/);
  await enterText("Quantity", quantity);
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number from 1 to 99.");
});

it("deletes through the accessibility action", async () => {
  await openPacking([createPackingItem()]);
  await runAccessibilityAction(screen.getByRole("checkbox"), "delete");
  expect(getItemNames()).toEqual([]);
});

it("restores only the packed items when Uncheck all is undone", async () => {
  await openPacking([createPackingItem({ packed: true }), createPackingItem({ name: "Hat" })]);
  await pressButton("List options");
  await pressButton("Uncheck all");
  expect(getItemNames({ checked: true })).toEqual([]);
  await pressButton("Undo");
  expect(getItemNames({ checked: true })).toEqual(["Socks"]);
});

describe("Copy from trip", () => {
  it("explains when no other trip has a list", async () => {
    await openPacking();
    await pressButton("Copy from trip");
    expect(screen.getByText("No other lists yet")).toBeOnTheScreen();
  });

  it("gives a copy a new id, and the source's category and quantity", async () => {
    const source = createPackingItem({ tripId: otherTrip.id, category: "gear", quantity: 3 });
    const device = await openPacking([source]);
    await pressButton("Copy from trip");
    await pressButton("Peru");
    expect(listSentRecords(device)).toMatchObject([
      {
        id: expect.not.stringMatching(source.id),
        tripId: DEFAULT_TRIP_ID,
        category: "gear",
        quantity: 3,
      },
    ]);
  });

  it("is reverted by one Undo", async () => {
    await openPacking(createPackingItems(["Socks", "Hat"], { tripId: otherTrip.id }));
    await pressButton("Copy from trip");
    await pressButton("Peru");
    await pressButton("Undo");
    expect(getItemNames()).toEqual([]);
  });

  it("skips only an item whose name and category are already listed", async () => {
    await openPacking([
      createPackingItem(),
      ...createPackingItems(["socks", "Hat", "Hat"], { tripId: otherTrip.id }),
      createPackingItem({ tripId: otherTrip.id, category: "gear" }),
    ]);
    await pressButton("List options");
    await pressButton("Copy from trip");
    await pressButton("Peru");
    expect(screen.getByText("Copied 3 items. Skipped 1 already on this list.")).toBeOnTheScreen();
  });
});
