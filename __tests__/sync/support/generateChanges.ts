import { randomUUID } from "node:crypto";

import { addExtraDay } from "@/features/itinerary/addExtraDay";
import { updateItem } from "@/features/itinerary/itemChanges";
import { TRIP_CHILD_ENTITIES } from "@/shared/sync/entities";
import type { RecordChange } from "@/shared/sync/recordChanges";

import type { Device } from "./createDevice";
import type { Random } from "./createRandom";
import {
  createDestinations,
  createExpense,
  createItineraryItem,
  createPackingItem,
  createTrip,
} from "../../../dev/demo/factories";

let idCount = 0;

/** Unique across runs but ascending, because ids break ties in order and a seed must repeat. */
function createAscendingId() {
  return String(++idCount).padStart(8, "0") + randomUUID().slice(8);
}

/** Returns the changes of one random action on what `device` currently shows. */
export async function generateChanges(device: Device, random: Random): Promise<RecordChange[]> {
  const id = createAscendingId();
  const text = `Text ${random.getInteger(0, 9999)}`;
  const trips = await device.readRecords("trip");
  if (trips.length === 0 || random.getBoolean(0.03)) {
    return [{ entity: "trip", op: "create", record: createTrip({ id }) }];
  }

  const trip = random.pickElement(trips);
  const tripId = trip.id;
  if (random.getBoolean(0.02)) return [{ entity: "trip", op: "delete", record: trip }];
  if (random.getBoolean(0.08)) {
    return [
      {
        entity: "trip",
        op: "update",
        record: trip,
        fields: { name: text, destinations: createDestinations([[text, "TH", 19.36, 98.44]]) },
      },
    ];
  }

  const items = (await device.readRecords("itineraryItem")).filter(
    (item) => item.tripId === tripId,
  );
  const date = random.pickElement(["2027-03-02", "2027-03-02", null]);
  if (random.getBoolean(0.04)) return addExtraDay(trip, items, trip.startDate);
  if (items.length > 0 && random.getBoolean(0.2)) {
    return updateItem(items, random.pickElement(items), { date }, random.getInteger(0, 2));
  }

  const entity = random.pickElement(TRIP_CHILD_ENTITIES);
  const records = (await device.readRecords(entity)).filter((record) => record.tripId === tripId);
  if (records.length === 0 || random.getBoolean(0.3)) {
    const record = {
      // Equal `order` values make a later drag renumber the day.
      itineraryItem: createItineraryItem({
        id,
        tripId,
        date,
        time: random.pickElement([null, "09:00", "18:00"]),
      }),
      packingItem: createPackingItem({ id, tripId }),
      expense: createExpense({ id, tripId, currency: "THB", rate: "0.026" }),
    }[entity];
    return [{ entity, op: "create", record } as RecordChange];
  }

  const record = random.pickElement(records);
  const fields = {
    itineraryItem: { title: text },
    packingItem: { name: text, packed: random.getBoolean() },
    expense: { note: text },
  }[entity];
  return [
    (random.getBoolean(0.35)
      ? { entity, op: "delete", record }
      : { entity, op: "update", record, fields }) as RecordChange,
  ];
}
