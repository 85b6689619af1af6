import type { AxiosAdapter } from "axios";
import { escapeIdentifier } from "pg";

import type { RecordChange } from "@/shared/sync/recordChanges";

import { createDevice } from "./support/createDevice";
import { sendHttpRequest } from "./support/createFaultyAdapter";
import {
  createAccount,
  DATABASE_SUFFIX,
  killServer,
  readServerRecords,
  startTestServer,
} from "./support/testServer";
import type { ApiAccount } from "../../dev/demo/apiAccount";
import { createExpense, createItineraryItem, createTrip } from "../../dev/demo/factories";
import type { ApiServer } from "../../dev/scripts/apiServer";
import { getDatabaseUrl, runWithClient } from "../../dev/scripts/database";

const QUEUE_LENGTH = 100;
const BACKUP_SUFFIX = `${DATABASE_SUFFIX}_backup`;

let server: ApiServer;
let account: ApiAccount;

beforeEach(async () => {
  server = await startTestServer();
  account = await createAccount(server);
});
afterEach(() => killServer(server));

/** Replays a queue, and runs `injectFault` while the request halfway through it is in flight. */
async function replayQueueWithFault(injectFault: () => Promise<unknown>) {
  let writeCount = 0;
  const adapter: AxiosAdapter = async (config) => {
    const response = sendHttpRequest(config);
    if (config.method === "put" && ++writeCount === QUEUE_LENGTH / 2) {
      await Promise.allSettled([response, injectFault()]);
    }
    return response;
  };
  const device = await createDevice(server.url, account, { adapter });
  const trip = createTrip();
  const expenseChanges = Array.from({ length: QUEUE_LENGTH - 1 }, (): RecordChange => ({
    entity: "expense",
    op: "create",
    record: createExpense({ tripId: trip.id }),
  }));
  await device.storeChanges([{ entity: "trip", op: "create", record: trip }, ...expenseChanges]);
  await device.requestSync();
  return device;
}

it("loses no write when the server is killed during a replay", async () => {
  const device = await replayQueueWithFault(() => killServer(server));
  expect(device.getStatus().failure).toBe("unreachable");

  server = await startTestServer({ port: server.port });
  await device.requestSync();

  expect(await readServerRecords(account)).toHaveLength(QUEUE_LENGTH);
});

it("loses no write when the database connections are terminated during a replay", async () => {
  let terminatedCount = 0;
  const device = await runWithClient(getDatabaseUrl(DATABASE_SUFFIX), (client) =>
    replayQueueWithFault(async () => {
      const { rows } = await client.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      );
      terminatedCount = rows.length;
    }),
  );
  expect(terminatedCount).toBeGreaterThan(0);

  // Each terminated connection can fail one request.
  for (let attempt = 0; attempt < terminatedCount; attempt++) await device.requestSync();

  expect(await readServerRecords(account)).toHaveLength(QUEUE_LENGTH);
});

describe("after a backup is restored", () => {
  async function createBackup() {
    await killServer(server);
    await runWithClient(getDatabaseUrl(DATABASE_SUFFIX), async (client) => {
      const backupName = escapeIdentifier(`${client.database}_backup`);
      await client.query(`DROP DATABASE IF EXISTS ${backupName}`);
      await client.query(
        `CREATE DATABASE ${backupName} TEMPLATE ${escapeIdentifier(client.database!)}`,
      );
    });
    server = await startTestServer({ port: server.port });
  }

  async function restoreBackup() {
    await killServer(server);
    await runWithClient(getDatabaseUrl(BACKUP_SUFFIX), (client) =>
      client.query("UPDATE sync_epoch SET epoch = gen_random_uuid()"),
    );
    server = await startTestServer({ port: server.port, databaseSuffix: BACKUP_SUFFIX });
  }

  it("uploads a lost trip and its new item, without an error", async () => {
    const device = await createDevice(server.url, account);
    const trip = createTrip();
    const item = createItineraryItem({ tripId: trip.id });
    await createBackup();
    await device.storeChanges([{ entity: "trip", op: "create", record: trip }]);
    await device.requestSync();
    await restoreBackup();

    await device.storeChanges([{ entity: "itineraryItem", op: "create", record: item }]);
    await device.requestSync();

    expect(await readServerRecords(account)).toMatchObject([trip, item]);
    expect(device.onChangesRejected).not.toHaveBeenCalled();
  });

  it("deletes a trip that was deleted since the backup", async () => {
    const device = await createDevice(server.url, account);
    const trip = createTrip();
    await device.storeChanges([{ entity: "trip", op: "create", record: trip }]);
    await device.requestSync();
    await createBackup();
    await device.storeChanges([{ entity: "trip", op: "delete", record: trip }]);
    await device.requestSync();
    await restoreBackup();

    await device.requestSync();

    expect(await readServerRecords(account)).toEqual([]);
  });
});
