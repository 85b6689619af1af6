import { randomUUID } from "node:crypto";
import { once } from "node:events";

import type { SyncedRecord, Trip } from "@/shared/sync/entities";

import { type ApiAccount, signUpAccount } from "../../../dev/demo/apiAccount";
import { type ApiServer, startApiServer } from "../../../dev/scripts/apiServer";
import { ensureDatabase } from "../../../dev/scripts/database";

export const DATABASE_SUFFIX = "_sync";

export async function startTestServer({ port = 0, databaseSuffix = DATABASE_SUFFIX } = {}) {
  return startApiServer({
    settings: {
      DATABASE_URL: await ensureDatabase(databaseSuffix),
      JWT_SECRET: "test-secret-of-at-least-32-bytes",
      BIND_ADDRESS: `127.0.0.1:${port}`,
      AUTH_RATE_LIMIT_PER_MINUTE: "1000000",
    },
  });
}

export async function killServer({ process }: ApiServer) {
  if (process.kill("SIGKILL")) await once(process, "exit");
}

export function createAccount({ url }: ApiServer) {
  return signUpAccount(url, {
    email: `${randomUUID()}@example.com`,
    password: "correct horse battery",
  });
}

/** Reads through the collection routes, so that the result does not depend on `/sync`. */
export async function readServerRecords({ api }: ApiAccount): Promise<SyncedRecord[]> {
  const trips = await api.sendRequest<(Trip & { createdAt: string })[]>({
    method: "GET",
    url: "/trips",
  });
  const urls = trips.flatMap(({ id }) =>
    ["days", "packing", "expenses"].map((segment) => `/trips/${id}/${segment}`),
  );
  const lists = await Promise.all(
    urls.map((url) => api.sendRequest<SyncedRecord[]>({ method: "GET", url })),
  );
  return [...trips.map(({ createdAt, ...trip }) => trip), ...lists.flat()];
}

export function indexById<Item extends { id: string }>(records: Item[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}
