import { createItineraryItem, createTrip } from "../../../dev/demo/factories";
import { createSyncResponse } from "../../../dev/fakes/createFakeApi";
import { startSyncEngine } from "../../support/startSyncEngine";

const record = createItineraryItem();
const entity = "itineraryItem";
const renameChange = { entity, op: "update", record, fields: { title: "Day train" } } as const;

const startWithItem = () => startSyncEngine({ itineraryItem: [record] });

it("queues the whole record with the current time", async () => {
  const device = await startWithItem();
  await device.storeChanges(renameChange);
  expect(await device.readQueue()).toMatchObject([
    {
      op: "update",
      payload: { ...record, title: "Day train", updatedAt: "2027-01-09T10:00:00.000Z" },
    },
  ]);
});

it("corrects updatedAt by the server's clock", async () => {
  const device = await startWithItem();
  const serverTime = "2027-01-08T10:00:00.000Z";
  device.fakeApi.handlers["GET /sync"] = () => createSyncResponse(device.clock, { serverTime });
  await device.engine.requestSync();
  await device.storeChanges(renameChange);
  expect(await device.readItems()).toMatchObject([{ updatedAt: serverTime }]);
});

it("makes a restored record later than its tombstone when the clock has not moved", async () => {
  const device = await startWithItem();
  const inverseChanges = await device.storeChanges({ entity, op: "delete", record });
  await device.storeChanges(...inverseChanges);
  expect(await device.readItems()).toEqual([{ ...record, updatedAt: "2027-01-09T10:00:00.001Z" }]);
});

it("adds only 1 ms to the updatedAt of a renumbered record", async () => {
  const device = await startWithItem();
  await device.storeChanges({ entity, op: "renumber", record, fields: { order: 2048 } });
  expect(await device.readItems()).toMatchObject([{ updatedAt: "2027-01-01T00:00:00.001Z" }]);
});

it("queues nothing for a change without an effect", async () => {
  const device = await startWithItem();
  await device.storeChanges({ ...renameChange, fields: { title: record.title } });
  expect(await device.readQueue()).toEqual([]);
});

it("keeps the stored record when the transaction fails", async () => {
  const device = await startWithItem();
  device.sqlConnection.isDiskFull = true;
  await expect(device.storeChanges(renameChange)).rejects.toThrow();
  expect(await device.readItems()).toMatchObject([record]);
});

it("refuses the 501st trip", async () => {
  const device = await startSyncEngine({ trip: Array.from({ length: 500 }, () => createTrip()) });
  await expect(
    device.storeChanges({ entity: "trip", op: "create", record: createTrip() }),
  ).rejects.toThrow("trip count (501) exceeds 500");
});

it("stores and queues none of an action's changes when the last one fails", async () => {
  const device = await startSyncEngine({
    trip: Array.from({ length: 500 }, () => createTrip()),
    itineraryItem: [record],
  });
  await expect(
    device.storeChanges(renameChange, { entity: "trip", op: "create", record: createTrip() }),
  ).rejects.toThrow();
  expect([await device.readItems(), await device.readQueue()]).toMatchObject([[record], []]);
});
