import type { AxiosAdapter } from "axios";

import { deleteItem, updateItem } from "@/features/itinerary/itemChanges";
import { sortDayItems } from "@/features/itinerary/sortDayItems";

import { createDevice, type Device } from "./support/createDevice";
import { sendHttpRequest } from "./support/createFaultyAdapter";
import { createAccount, killServer, startTestServer } from "./support/testServer";
import { type ApiAccount, uploadRecords } from "../../dev/demo/apiAccount";
import { createExpense, createItineraryItem, createTrip } from "../../dev/demo/factories";
import type { ApiServer } from "../../dev/scripts/apiServer";

const MINUTE_MS = 60_000;

let server: ApiServer;
let account: ApiAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  account = await createAccount(server);
});
afterAll(() => killServer(server));

/** The items have consecutive `order` values, so a drag between them renumbers the day. */
async function uploadItems(titles: string[]) {
  const trip = createTrip();
  const items = titles.map((title, order) =>
    createItineraryItem({ tripId: trip.id, title, order }),
  );
  await uploadRecords(account, "trip", [trip]);
  await uploadRecords(account, "itineraryItem", items);
  return items;
}

async function createDeviceWithClock(skewMs = 0) {
  let offsetMs = skewMs;
  const device = await createDevice(server.url, account, { getTime: () => Date.now() + offsetMs });
  return { ...device, advanceMinutes: (minutes: number) => (offsetMs += minutes * MINUTE_MS) };
}

/** Syncs `devices` in the given order, and returns the titles that each then shows. */
async function syncAndReadTitles(devices: Device[]) {
  for (const device of [...devices, ...devices]) await device.requestSync();
  const itemLists = await Promise.all(devices.map((device) => device.readRecords("itineraryItem")));
  return itemLists.map((items) =>
    sortDayItems(items)
      .map((item) => item.title)
      .join(),
  );
}

it("stores one expense without an error when its response is lost", async () => {
  const [item] = await uploadItems(["A"]);
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(sendHttpRequest);
  const device = await createDevice(server.url, account, { adapter });
  adapter.mockImplementationOnce((config) =>
    sendHttpRequest(config).then(() => Promise.reject(new Error("the response was lost"))),
  );

  await device.storeChanges([
    { entity: "expense", op: "create", record: createExpense({ tripId: item!.tripId }) },
  ]);
  await device.requestSync();
  await device.requestSync();

  expect(
    await account.api.sendRequest({ method: "GET", url: `/trips/${item!.tripId}/expenses` }),
  ).toHaveLength(1);
  expect(device.getStatus()).toMatchObject({ pendingChangeCount: 0, failure: null });
  expect(device.onChangesRejected).not.toHaveBeenCalled();
});

it("keeps a deletion over an older offline edit, and sends the changes queued after it", async () => {
  const items = await uploadItems(["X", "Y"]);
  const [first, second] = [await createDeviceWithClock(), await createDeviceWithClock()];
  await second.storeChanges(updateItem(items, items[0]!, { title: "Edited X" }));
  await second.storeChanges(updateItem(items, items[1]!, { title: "Edited Y" }));
  first.advanceMinutes(5);
  await first.storeChanges(deleteItem(items[0]!));
  second.advanceMinutes(90 * 24 * 60);

  expect(await syncAndReadTitles([first, second])).toEqual(["Edited Y", "Edited Y"]);
});

it("keeps an edit over a later renumbering of the same item", async () => {
  const items = await uploadItems(["A", "X", "B"]);
  const [first, second] = [await createDeviceWithClock(), await createDeviceWithClock()];
  first.advanceMinutes(1);
  await first.storeChanges(updateItem(items, items[1]!, { title: "Edited" }));
  second.advanceMinutes(5);
  await second.storeChanges(updateItem(items, items[2]!, {}, 1));

  expect(await syncAndReadTitles([first, second])).toEqual([
    expect.stringContaining("Edited"),
    expect.stringContaining("Edited"),
  ]);
});

it("keeps the later write when the other device's clock is 24 hours fast", async () => {
  const items = await uploadItems(["X"]);
  const [skewedDevice, referenceDevice] = [
    await createDeviceWithClock(24 * 60 * MINUTE_MS),
    await createDeviceWithClock(),
  ];
  await skewedDevice.storeChanges(updateItem(items, items[0]!, { title: "Old" }));
  referenceDevice.advanceMinutes(5);
  await referenceDevice.storeChanges(updateItem(items, items[0]!, { title: "New" }));

  expect(await syncAndReadTitles([referenceDevice, skewedDevice])).toEqual(["New", "New"]);
});
