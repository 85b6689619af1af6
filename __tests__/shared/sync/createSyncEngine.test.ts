import type { ItineraryItem } from "@/shared/sync/entities";

import { createItineraryItem } from "../../../dev/demo/factories";
import {
  createErrorResponse,
  createSyncResponse,
  type FakeResponse,
} from "../../../dev/fakes/createFakeApi";
import { startSyncEngine } from "../../support/startSyncEngine";

const SERVER_ERROR = createErrorResponse(500, "internal_error");

const buildCreateChange = (record: ItineraryItem) =>
  ({ entity: "itineraryItem", op: "create", record }) as const;

/** Queues one new item, and syncs once while the API answers every write with `response`. */
async function pushItemWithResponse(response: FakeResponse) {
  const device = await startSyncEngine();
  device.fakeApi.handlers.PUT = () => response;
  await device.storeChanges(buildCreateChange(createItineraryItem()));
  await device.engine.requestSync();
  return device;
}

it("sends changes in order, then pulls", async () => {
  const device = await startSyncEngine();
  await device.storeChanges(buildCreateChange(createItineraryItem({ id: "b", tripId: "t" })));
  await device.storeChanges(buildCreateChange(createItineraryItem({ id: "a", tripId: "t" })));
  await device.engine.requestSync();
  expect(device.listRequestedRoutes()).toEqual([
    "PUT /trips/t/days/items/b",
    "PUT /trips/t/days/items/a",
    "GET /sync",
  ]);
});

it("dequeues a stale write without a message", async () => {
  const device = await pushItemWithResponse(createErrorResponse(409, "stale_write"));
  expect(await device.readQueue()).toEqual([]);
  expect(device.onChangesRejected).not.toHaveBeenCalled();
});

it.each([400, 403, 404, 413, 422])(
  "removes a change that gets %i from the device",
  async (status) => {
    const device = await pushItemWithResponse(createErrorResponse(status, "invalid_value"));
    expect([await device.readQueue(), await device.readItems()]).toEqual([[], []]);
  },
);

it("reports a rejected change once", async () => {
  const device = await pushItemWithResponse(createErrorResponse(404, "not_found"));
  await device.engine.requestSync();
  expect(device.onChangesRejected.mock.calls).toMatchObject([
    [[{ payload: { title: "Night train" } }]],
  ]);
});

it.each([
  ["a 5xx", SERVER_ERROR],
  ["a 429", { ...SERVER_ERROR, status: 429 }],
  ["a captive portal", { status: 200, data: "<html>", headers: {} }],
  ["a proxy's 404", { status: 404, data: { code: "not_found", message: "" }, headers: {} }],
])("keeps a change and counts the attempt after %s", async (_name, response) => {
  const device = await pushItemWithResponse(response);
  expect(await device.readQueue()).toMatchObject([{ attempts: 1 }]);
});

it("retries automatically after the backoff delay", async () => {
  const device = await pushItemWithResponse(SERVER_ERROR);
  device.clock.advanceTime(1000);
  await new Promise(setImmediate);
  expect(await device.readQueue()).toMatchObject([{ attempts: 2 }]);
});

it("does not bypass the backoff delay for a new write", async () => {
  const device = await pushItemWithResponse(SERVER_ERROR);
  device.engine.handleChangesQueued(1);
  await new Promise(setImmediate);
  expect(await device.readQueue()).toMatchObject([{ attempts: 1 }]);
});

it("is stalled from the fifth failed attempt", async () => {
  const { engine } = await pushItemWithResponse(SERVER_ERROR);
  const stalledStates = [];
  for (let attempt = 2; attempt <= 5; attempt++) {
    await engine.requestSync();
    stalledStates.push(engine.statusStore.getState().isStalled);
  }
  expect(stalledStates).toEqual([false, false, false, true]);
});

it("uses no attempts while offline", async () => {
  const device = await startSyncEngine();
  device.connectivity.setOnline(false);
  await device.storeChanges(buildCreateChange(createItineraryItem()));
  await device.engine.requestSync();
  expect(await device.readQueue()).toMatchObject([{ attempts: 0 }]);
});

it("pauses with the queue intact after a 401", async () => {
  const device = await pushItemWithResponse(createErrorResponse(401, "invalid_session"));
  await device.engine.requestSync();
  expect(device.listRequestedRoutes()).toHaveLength(1);
  expect(await device.readQueue()).toMatchObject([{ attempts: 0 }]);
});

it("does not report a pull of the device's own write as a change", async () => {
  const device = await startSyncEngine();
  await device.storeChanges(buildCreateChange(createItineraryItem()));
  const itineraryItems = await device.readItems();
  device.fakeApi.handlers["GET /sync"] = () => createSyncResponse(device.clock, { itineraryItems });
  await device.engine.requestSync();
  expect(device.onRecordsChanged).not.toHaveBeenCalled();
});
