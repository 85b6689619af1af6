import { hasErrorCode } from "@/shared/api/ApiError";
import type { ApiSchemas } from "@/shared/api/types";
import type { QueryExecutor } from "@/shared/db/openDatabase";
import { account, pendingChanges, rejectedChanges } from "@/shared/db/schema";
import { clampValue } from "@/shared/utils/collections";

import { ENTITIES, ENTITY_DEFINITIONS } from "./entities";
import { countPendingChanges, enqueueStates } from "./pendingChangeQueue";
import { pickChangedFields } from "./recordChanges";
import {
  deleteAllRecordStates,
  readEntityStates,
  readRecordStates,
  type RecordState,
  toRecordState,
  writeRecordStates,
} from "./recordStates";
import type { SyncContext } from "./SyncContext";

/** A full page is several hundred kilobytes, and the timeout covers its whole transfer. */
const PAGE_TIMEOUT_MS = 60_000;

type SyncPage = ApiSchemas["SyncPage"];
type SyncPosition = { syncCursor: number; syncEpoch: string | null; serverClockOffsetMs: number };
type Download = { states: RecordState[]; position: SyncPosition };

export type RejectedChange = typeof rejectedChanges.$inferSelect;

/** Null when nothing was applied because the queue must be pushed first. */
export type PullResult = { hasChangedRecords: boolean; rejections: RejectedChange[] } | null;

export async function pullChanges(context: SyncContext): Promise<PullResult> {
  const { database } = context;
  const position = await database.runQuery((executor) => executor.select().from(account).get());
  if (!position) throw new Error("pullChanges requires a row in the account table");
  try {
    const download = await downloadAllPages(context, position);
    const isFullDownload = position.syncCursor === 0;
    return await database.runTransaction((transaction) =>
      applyDownload(transaction, download, isFullDownload),
    );
  } catch (error) {
    if (!hasErrorCode(error, "resync_required")) throw error;
    await database.runTransaction(enqueueAllRecords);
    return null;
  }
}

async function downloadAllPages(
  { api, clock, signal }: SyncContext,
  start: SyncPosition,
): Promise<Download> {
  const statesById = new Map<string, RecordState>();
  let position = start;
  for (;;) {
    const params = { cursor: position.syncCursor, epoch: position.syncEpoch };
    const sentAtMs = clock.getTime();
    const page = await api.sendRequest<SyncPage>({
      method: "GET",
      url: "/sync",
      params,
      signal,
      timeout: PAGE_TIMEOUT_MS,
    });
    // The server read its clock at some point during the request. The stored offset changes only if
    // it contradicts that, so a slow response or a suspended app does not distort it.
    const serverTimeMs = Date.parse(page.serverTime);
    const serverClockOffsetMs = clampValue(
      position.serverClockOffsetMs,
      serverTimeMs - clock.getTime(),
      serverTimeMs - sentAtMs,
    );
    position = { syncCursor: page.cursor, syncEpoch: page.epoch, serverClockOffsetMs };

    // A record that changes during the download appears again, and the later page wins.
    for (const state of listPageStates(page)) statesById.set(state.id, state);
    if (!page.hasMore) return { states: [...statesById.values()], position };
  }
}

function listPageStates(page: SyncPage): RecordState[] {
  const recordStates = ENTITIES.flatMap((entity) =>
    page[ENTITY_DEFINITIONS[entity].syncPageField].map((row) => toRecordState(entity, row)),
  );
  return [...recordStates, ...page.deletions.map((deletion) => ({ ...deletion, record: null }))];
}

async function applyDownload(
  transaction: QueryExecutor,
  { states, position }: Download,
  isFullDownload: boolean,
): Promise<PullResult> {
  await transaction.update(account).set({ serverClockOffsetMs: position.serverClockOffsetMs });
  // The download may be older than a write made while it was in flight.
  if ((await countPendingChanges(transaction)) > 0) return null;

  if (isFullDownload) await deleteAllRecordStates(transaction);
  const changedStates = isFullDownload ? states : await omitStoredStates(transaction, states);
  await writeRecordStates(transaction, changedStates);
  await transaction.update(account).set({ ...position, hasCompletedPull: true });
  return {
    hasChangedRecords: isFullDownload || changedStates.length > 0,
    rejections: await transaction.delete(rejectedChanges).returning(),
  };
}

/** A pull also returns this device's own writes. Omitting them avoids reloading the screen. */
async function omitStoredStates(
  executor: QueryExecutor,
  states: RecordState[],
): Promise<RecordState[]> {
  const storedStates = await readRecordStates(executor, states);
  return states.filter((state) => !isStoredState(state, storedStates.get(state.id)));
}

function isStoredState(pulled: RecordState, stored: RecordState | undefined): boolean {
  if (stored?.updatedAt !== pulled.updatedAt) return false;
  if (stored.record === null || pulled.record === null) return stored.record === pulled.record;
  // Two devices can write different content with an equal `updatedAt`.
  return Object.keys(pickChangedFields(pulled.record, stored.record)).length === 0;
}

/** Refills a server that was restored from a backup. */
async function enqueueAllRecords(transaction: QueryExecutor): Promise<void> {
  // The stored states include every queued change, and this puts trips ahead of their records.
  await transaction.delete(pendingChanges);
  await transaction.delete(rejectedChanges);
  for (const entity of ENTITIES) {
    await enqueueStates(transaction, await readEntityStates(transaction, entity));
  }
  await transaction.update(account).set({ syncCursor: 0, syncEpoch: null });
}
