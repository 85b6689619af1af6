import { eq } from "drizzle-orm";

import type { QueryExecutor } from "@/shared/db/openDatabase";
import { trips } from "@/shared/db/schema";

import { type Entity, ENTITY_DEFINITIONS } from "./entities";
import type { RecordState } from "./recordStates";

export class CountLimitError extends Error {
  override readonly name = "CountLimitError";

  constructor(
    readonly entity: Entity,
    recordCount: number,
  ) {
    super(`${entity} count (${recordCount}) exceeds ${ENTITY_DEFINITIONS[entity].maxCount}`);
  }
}

/** Applies the server's limits to the lists that `createdStates` were written to. */
export async function checkCountLimits(
  executor: QueryExecutor,
  createdStates: readonly RecordState[],
): Promise<void> {
  const statesByList = new Map(
    createdStates.map((state) => [`${state.entity}:${state.tripId}`, state]),
  );
  for (const state of statesByList.values()) {
    const recordCount = await countListRecords(executor, state);
    if (recordCount > ENTITY_DEFINITIONS[state.entity].maxCount) {
      throw new CountLimitError(state.entity, recordCount);
    }
  }
}

async function countListRecords(
  executor: QueryExecutor,
  { entity, tripId }: RecordState,
): Promise<number> {
  if (entity === "trip") return executor.$count(trips);
  const { table } = ENTITY_DEFINITIONS[entity];
  return executor.$count(table, eq(table.tripId, tripId!));
}
