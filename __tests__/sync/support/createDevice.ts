import { type AxiosAdapter, create as createHttpClient } from "axios";

import { createApiClient } from "@/shared/api/createApiClient";
import { openDatabase } from "@/shared/db/openDatabase";
import { account as accountTable } from "@/shared/db/schema";
import { createSyncEngine } from "@/shared/sync/createSyncEngine";
import {
  ENTITIES,
  type Entity,
  ENTITY_DEFINITIONS,
  type RecordTypes,
} from "@/shared/sync/entities";
import type { RecordChange } from "@/shared/sync/recordChanges";
import { storeChanges } from "@/shared/sync/storeChanges";

import type { ApiAccount } from "../../../dev/demo/apiAccount";
import { createFakeConnectivity } from "../../../dev/fakes/createFakeConnectivity";
import { openMemorySqlConnection } from "../../../dev/fakes/openMemorySqlConnection";

type DeviceOptions = { getTime?: () => number; adapter?: AxiosAdapter };

/** A signed-in device after its first pull: the app's store and sync engine, on real SQLite. */
export async function createDevice(
  serverUrl: string,
  account: ApiAccount,
  { getTime = Date.now, adapter }: DeviceOptions = {},
) {
  const connection = await openMemorySqlConnection();
  const connectivity = createFakeConnectivity();
  // No retry timer fires, so a device syncs only when a test requests it.
  const clock = { getTime, scheduleCallback: () => () => {} };
  const api = createApiClient(
    createHttpClient({ baseURL: serverUrl, proxy: false, adapter }),
    () => account.token,
  );
  const onChangesRejected = jest.fn();
  const database = await openDatabase(connection);
  await database.runTransaction((transaction) =>
    transaction.insert(accountTable).values({ user: account.user }),
  );

  async function startEngine() {
    const newEngine = createSyncEngine({
      database,
      api,
      clock,
      connectivity,
      onChangesRejected,
      onRecordsChanged: async () => {},
    });
    await newEngine.start();
    await newEngine.requestSync();
    return newEngine;
  }
  let engine = await startEngine();

  async function readRecords<Kind extends Entity>(entity: Kind) {
    const rows: unknown = await database.runQuery((executor) =>
      executor.select().from(ENTITY_DEFINITIONS[entity as Entity].table),
    );
    return rows as RecordTypes[Kind][];
  }

  return {
    onChangesRejected,
    readRecords,
    readAllRecords: async () => (await Promise.all(ENTITIES.map(readRecords))).flat(),
    getStatus: () => engine.statusStore.getState(),
    requestSync: () => engine.requestSync(),
    storeChanges: (changes: RecordChange[]) =>
      database.runTransaction((transaction) => storeChanges(transaction, changes, getTime())),
    async setOnline(isOnline: boolean) {
      connectivity.setOnline(isOnline);
      await engine.requestSync();
    },
    /** Discards all state except SQLite. */
    async restartApp() {
      await engine.stop();
      engine = await startEngine();
    },
    closeDatabase: connection.close,
  };
}

export type Device = Awaited<ReturnType<typeof createDevice>>;
