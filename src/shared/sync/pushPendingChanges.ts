import { eq } from "drizzle-orm";

import { ApiError, hasErrorCode } from "@/shared/api/ApiError";
import type { ApiRequest } from "@/shared/api/createApiClient";
import type { QueryExecutor } from "@/shared/db/openDatabase";
import { account, pendingChanges, rejectedChanges } from "@/shared/db/schema";

import { ENTITY_DEFINITIONS } from "./entities";
import { type PendingChange, readOldestPendingChanges } from "./pendingChangeQueue";
import type { SyncContext } from "./SyncContext";

const READ_BATCH_SIZE = 100;
/** Statuses for which sending the same change again cannot succeed. */
const REJECTION_STATUSES: readonly (number | null)[] = [400, 403, 404, 413, 422];

/** Sends the queue in order until it is empty. Throws at the first change that must be retried. */
export async function pushPendingChanges(
  context: SyncContext,
  onChangeDequeued: () => void,
): Promise<void> {
  const { database } = context;
  for (;;) {
    const changes = await database.runQuery((executor) =>
      readOldestPendingChanges(executor, READ_BATCH_SIZE),
    );
    if (changes.length === 0) return;
    for (const change of changes) {
      const outcome = await sendChange(context, change);
      if (outcome === "rejected") {
        await database.runTransaction((transaction) => recordRejection(transaction, change));
      }
      await database.runQuery((executor) =>
        executor.delete(pendingChanges).where(eq(pendingChanges.id, change.id)),
      );
      onChangeDequeued();
    }
  }
}

async function sendChange(
  { api, database, signal }: SyncContext,
  change: PendingChange,
): Promise<"settled" | "rejected"> {
  try {
    await api.sendRequest({ ...buildRequest(change), signal });
    return "settled";
  } catch (error) {
    // The server has this write or a later one, and the next pull delivers it.
    if (hasErrorCode(error, "stale_write")) return "settled";
    if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status)) return "rejected";
    if (!signal.aborted && !hasErrorCode(error, "invalid_session")) {
      await database.runTransaction((transaction) =>
        transaction
          .update(pendingChanges)
          .set({ attempts: change.attempts + 1 })
          .where(eq(pendingChanges.id, change.id)),
      );
    }
    throw error;
  }
}

function buildRequest({ entity, op, payload }: PendingChange): ApiRequest {
  const url = ENTITY_DEFINITIONS[entity].getUrl(payload);
  return op === "delete"
    ? { method: "DELETE", url, params: { updatedAt: payload.updatedAt } }
    : { method: "PUT", url, data: payload };
}

async function recordRejection(transaction: QueryExecutor, change: PendingChange): Promise<void> {
  // A pull from cursor 0 replaces the local data, which removes the rejected write.
  await transaction.update(account).set({ syncCursor: 0 });
  await transaction
    .insert(rejectedChanges)
    .values(change)
    .onConflictDoUpdate({ target: rejectedChanges.recordId, set: { payload: change.payload } });
}
