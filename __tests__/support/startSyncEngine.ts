import { createApiClient } from "@/shared/api/createApiClient";
import { itineraryItems, pendingChanges } from "@/shared/db/schema";
import { createSyncEngine } from "@/shared/sync/createSyncEngine";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { storeChanges } from "@/shared/sync/storeChanges";

import { createTestDevice } from "./createTestDevice";
import { type StoredRecords, storeSignedInAccount } from "./storeSignedInAccount";

/** A signed-in device with a running engine, real SQLite and the fake API, but no screens. */
export async function startSyncEngine(records: StoredRecords = {}) {
  const device = await createTestDevice("2027-01-09T10:00:00Z");
  const { clock, connectivity, fakeApi } = device;
  const database = await storeSignedInAccount(device, records);
  const listeners = { onRecordsChanged: jest.fn(), onChangesRejected: jest.fn() };
  const api = createApiClient(fakeApi.httpClient, () => "token");
  const engine = createSyncEngine({ database, api, clock, connectivity, ...listeners });
  await engine.start();
  await engine.requestSync();
  fakeApi.requests.length = 0;

  return {
    ...device,
    ...listeners,
    engine,
    storeChanges: (...changes: RecordChange[]) =>
      database.runTransaction((transaction) => storeChanges(transaction, changes, clock.getTime())),
    readItems: () => database.runQuery((executor) => executor.select().from(itineraryItems)),
    readQueue: () => database.runQuery((executor) => executor.select().from(pendingChanges)),
    listRequestedRoutes: () => fakeApi.requests.map(({ route }) => route),
  };
}
