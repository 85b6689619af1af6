import { createItineraryItem, createTrip, DEFAULT_TRIP_ID } from "../../../dev/demo/factories";
import { createErrorResponse, createSyncResponse } from "../../../dev/fakes/createFakeApi";
import { startSyncEngine } from "../../support/startSyncEngine";
import { SYNCED_AT } from "../../support/storeSignedInAccount";

const updatedAt = "2027-01-02T00:00:00.000Z";
const trip = { ...createTrip({ id: DEFAULT_TRIP_ID }), updatedAt };
const item = { ...createItineraryItem(), updatedAt };

type Device = Awaited<ReturnType<typeof startSyncEngine>>;

/** A null page fails with 503. */
async function pullPages({ clock, engine, fakeApi }: Device, pages: (object | null)[]) {
  fakeApi.handlers["GET /sync"] = () => {
    const page = pages.shift();
    return page
      ? createSyncResponse(clock, { ...page, hasMore: pages.length > 0 })
      : createErrorResponse(503, "database_unavailable");
  };
  await engine.requestSync();
}

it("stores an item that arrives one page before its trip", async () => {
  const device = await startSyncEngine();
  await pullPages(device, [{ itineraryItems: [item] }, { trips: [trip] }]);
  expect(await device.readItems()).toEqual([item]);
});

it("stores an item that is deleted on one page and restored on the next", async () => {
  const device = await startSyncEngine({ trip: [trip] });
  const deletion = { entity: "itineraryItem", id: item.id, tripId: trip.id, updatedAt: SYNCED_AT };
  await pullPages(device, [{ deletions: [deletion] }, { itineraryItems: [item] }]);
  expect(await device.readItems()).toEqual([item]);
});

it("drops an item whose trip is deleted on a later page", async () => {
  const device = await startSyncEngine();
  const deletion = { entity: "trip", id: trip.id, tripId: null, updatedAt };
  await pullPages(device, [{ itineraryItems: [item] }, { deletions: [deletion] }]);
  expect(await device.readItems()).toEqual([]);
});

it("stores nothing when a later page fails", async () => {
  const device = await startSyncEngine({ trip: [trip] });
  await pullPages(device, [{ itineraryItems: [item] }, null]);
  expect(await device.readItems()).toEqual([]);
});

it("takes the server's content when updatedAt is equal", async () => {
  const device = await startSyncEngine({ itineraryItem: [item] });
  await pullPages(device, [{ itineraryItems: [{ ...item, order: 7, updatedAt: SYNCED_AT }] }]);
  expect(await device.readItems()).toMatchObject([{ order: 7 }]);
});

it("never reverts an edit made while the pull was in flight", async () => {
  const device = await startSyncEngine({ itineraryItem: [item] });
  device.fakeApi.handlers.PUT = () => createErrorResponse(503, "database_unavailable");
  device.fakeApi.handlers["GET /sync"] = async () => {
    await device.storeChanges({
      entity: "itineraryItem",
      op: "update",
      record: item,
      fields: { title: "Edited" },
    });
    return createSyncResponse(device.clock, { itineraryItems: [item] });
  };
  await device.engine.requestSync();
  expect(await device.readItems()).toMatchObject([{ title: "Edited" }]);
});

it("does not mistake a response that is handled late for clock skew", async () => {
  const device = await startSyncEngine({ itineraryItem: [item] });
  device.fakeApi.handlers["GET /sync"] = () => {
    const response = createSyncResponse(device.clock);
    device.clock.advanceTime(3_600_000);
    return response;
  };
  await device.engine.requestSync();
  await device.storeChanges({
    entity: "itineraryItem",
    op: "update",
    record: item,
    fields: { title: "Edited" },
  });
  expect(await device.readItems()).toMatchObject([{ updatedAt: "2027-01-09T11:00:00.000Z" }]);
});
