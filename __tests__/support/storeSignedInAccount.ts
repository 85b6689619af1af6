import { openDatabase } from "@/shared/db/openDatabase";
import { account } from "@/shared/db/schema";
import { ENTITIES, type RecordTypes } from "@/shared/sync/entities";
import { toRecordState, writeRecordStates } from "@/shared/sync/recordStates";

import type { TestDevice } from "./createTestDevice";
import { createAuthResponse } from "../../dev/fakes/createFakeApi";

export const SIGNED_IN_EMAIL = "you@example.com";
export const SYNCED_AT = "2027-01-01T00:00:00.000Z";

export type StoredRecords = { [Kind in keyof RecordTypes]?: RecordTypes[Kind][] };

/** Leaves `device` as it is after signing in and pulling `records`. */
export async function storeSignedInAccount(device: TestDevice, records: StoredRecords) {
  const { user, token } = createAuthResponse(SIGNED_IN_EMAIL);
  const states = ENTITIES.flatMap((entity) =>
    (records[entity] ?? []).map((record) =>
      toRecordState(entity, { ...record, updatedAt: SYNCED_AT }),
    ),
  );
  const database = await openDatabase(device.sqlConnection);
  await database.runTransaction(async (transaction) => {
    await transaction
      .insert(account)
      .values({ user, syncCursor: 1, syncEpoch: "epoch-1", hasCompletedPull: true });
    await writeRecordStates(transaction, states);
  });
  await device.tokenStorage.writeToken(token);
  return database;
}
