import { array, assert, constantFrom, integer, nat, option, property, record } from "fast-check";

import { addExtraDay } from "@/features/itinerary/addExtraDay";
import { buildSections } from "@/features/itinerary/buildItineraryLayout";
import {
  addItem,
  deleteItem,
  moveAllItems,
  shiftItemDates,
  updateItem,
} from "@/features/itinerary/itemChanges";
import { selectItemsByDate } from "@/features/itinerary/sortDayItems";
import type { ItineraryItem, SyncedRecord, Trip } from "@/shared/sync/entities";
import { applyChangesToList, invertChange, type RecordChange } from "@/shared/sync/recordChanges";
import { insertAtIndex } from "@/shared/utils/collections";
import { addDays, listDates } from "@/shared/utils/dates";

import { createItineraryItem, createTrip } from "../../../dev/demo/factories";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };

const actionArbitrary = record({
  type: constantFrom(
    "add",
    "add",
    "addRemotely",
    "setTime",
    "drop",
    "drop",
    "delete",
    "moveAll",
    "addExtraDay",
    "shift",
    "setDates",
    "undo",
  ),
  itemSelector: nat(),
  date: option(constantFrom("2027-02-28", "2027-03-01", "2027-03-02")),
  time: option(constantFrom("00:00", "09:00", "12:30", "23:59"), { freq: 2 }),
  index: nat(6),
  dayOffset: integer({ min: -1, max: 1 }),
});
const actionsArbitrary = array(actionArbitrary, { maxLength: 60, size: "max" });

type Action = ReturnType<typeof actionArbitrary.generate>["value"];
type State = { trip: Trip; items: ItineraryItem[]; undoChanges: RecordChange[] };

function getChanges(
  { trip, items, undoChanges }: State,
  action: Action,
  newId: string,
): RecordChange[] {
  const { date, time, index, dayOffset } = action;
  const item = items[action.itemSelector % items.length];
  const newItem = createItineraryItem({ id: newId, date, time, order: 1024 + index });
  switch (action.type) {
    case "add":
      return addItem(items, newItem);
    // Another device's item has an `order` that can collide with the local ones.
    case "addRemotely":
      return [{ entity: "itineraryItem", op: "create", record: newItem }];
    case "setTime":
      return item ? updateItem(items, item, { time }) : [];
    case "drop":
      return item ? updateItem(items, item, { date }, index) : [];
    case "delete":
      return item ? deleteItem(item) : [];
    case "moveAll":
      return item?.date ? moveAllItems(items, item.date, date) : [];
    case "addExtraDay":
      return addExtraDay(trip, items, trip.startDate);
    case "shift":
      return shiftItemDates(items, dayOffset);
    case "undo":
      return undoChanges;
    case "setDates": {
      const startDate = addDays(trip.startDate, dayOffset);
      return [
        {
          entity: "trip",
          op: "update",
          record: trip,
          fields: { startDate, endDate: addDays(startDate, index) },
        },
      ];
    }
  }
}

function applyAction(state: State, action: Action, actionIndex: number): State {
  const records: SyncedRecord[] = [state.trip, ...state.items];
  const changes = getChanges(state, action, `item-${actionIndex}`);
  const undoChanges = changes.map((change) =>
    invertChange(change, records.find(({ id }) => id === change.record.id) ?? null),
  );
  const [trip, ...items] = applyChangesToList(records, changes);
  return { trip, items, undoChanges } as State;
}

function runActions(actions: Action[]) {
  return actions.reduce(applyAction, { trip: createTrip(), items: [], undoChanges: [] });
}

const getSections = ({ trip, items }: State) => buildSections(listDates(trip), items);
const getIds = (items: ItineraryItem[]) => items.map(({ id }) => id);

it("shows every item exactly once after any actions", () => {
  assert(
    property(actionsArbitrary, (actions) => {
      const state = runActions(actions);
      const shownItems = getSections(state).flatMap((section) => section.items);
      expect(getIds(shownItems).sort()).toEqual(getIds(state.items).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

it("shows each day's timed items in time order after any actions", () => {
  assert(
    property(actionsArbitrary, (actions) => {
      for (const { items } of getSections(runActions(actions)).slice(0, -1)) {
        const times = items.flatMap((item) => item.time ?? []);
        expect(times).toEqual([...times].sort());
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it("restores the sections when any action is undone", () => {
  assert(
    property(actionsArbitrary, actionArbitrary, (actions, action) => {
      const stateAfterUndo = runActions([...actions, action, { ...action, type: "undo" }]);
      expect(getSections(stateAfterUndo)).toEqual(getSections(runActions(actions)));
    }),
    PROPERTY_OPTIONS,
  );
});

it("puts an untimed item at its drop index and moves no other item", () => {
  assert(
    property(actionsArbitrary, actionArbitrary, (actions, { date, index }) => {
      const dropped = createItineraryItem({ date: "2030-01-01" });
      const items = [...runActions(actions).items, dropped];
      const itemsAfterDrop = applyChangesToList(items, updateItem(items, dropped, { date }, index));
      const expectedIds = insertAtIndex(getIds(selectItemsByDate(items, date)), index, dropped.id);
      expect(getIds(selectItemsByDate(itemsAfterDrop, date))).toEqual(expectedIds);
    }),
    PROPERTY_OPTIONS,
  );
});
