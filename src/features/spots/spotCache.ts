import { and, between, desc, eq, gte, inArray, lte, notInArray, or } from "drizzle-orm";

import type { Spot } from "@/shared/api/types";
import type { QueryExecutor } from "@/shared/db/openDatabase";
import { cachedSpots } from "@/shared/db/schema";

import { isBeyondResponse, type SpotQuery } from "./spotQuery";

export const MAX_CACHED_SPOT_COUNT = 2000;

export async function readCachedSpots(
  executor: QueryExecutor,
  { box, category }: Pick<SpotQuery, "box" | "category">,
): Promise<Spot[]> {
  const rows = await executor
    .select({ spot: cachedSpots.spot })
    .from(cachedSpots)
    .where(
      and(
        between(cachedSpots.lat, box.south, box.north),
        box.west <= box.east
          ? between(cachedSpots.lon, box.west, box.east)
          : or(gte(cachedSpots.lon, box.west), lte(cachedSpots.lon, box.east)),
        category === null ? undefined : eq(cachedSpots.category, category),
      ),
    )
    // Clustering depends on the order, so a fixed one keeps the clusters stable.
    .orderBy(cachedSpots.id);
  return rows.map(({ spot }) => spot);
}

export async function deleteCachedSpots(transaction: QueryExecutor, ids: string[]): Promise<void> {
  await transaction.delete(cachedSpots).where(inArray(cachedSpots.id, ids));
}

/** Inserts or replaces `spots`, then evicts the oldest rows beyond `MAX_CACHED_SPOT_COUNT`. */
export async function writeCachedSpots(
  transaction: QueryExecutor,
  spots: Spot[],
  cachedAtMs: number,
): Promise<void> {
  if (spots.length === 0) return;
  const rows = spots.map((spot) => {
    const { id, category, lat, lon } = spot;
    return { id, category, lat, lon, spot, cachedAtMs };
  });
  await deleteCachedSpots(
    transaction,
    rows.map(({ id }) => id),
  );
  await transaction.insert(cachedSpots).values(rows);

  const newestIds = transaction
    .select({ id: cachedSpots.id })
    .from(cachedSpots)
    .orderBy(desc(cachedSpots.cachedAtMs))
    .limit(MAX_CACHED_SPOT_COUNT);
  await transaction.delete(cachedSpots).where(notInArray(cachedSpots.id, newestIds));
}

/** Replaces the cached spots that `response` covers, which removes hidden and deleted ones. */
export async function replaceCachedSpots(
  transaction: QueryExecutor,
  query: SpotQuery,
  response: Spot[],
  cachedAtMs: number,
): Promise<void> {
  const coveredIds = (await readCachedSpots(transaction, query))
    .filter((spot) => !isBeyondResponse(spot, query, response))
    .map(({ id }) => id);
  await deleteCachedSpots(transaction, coveredIds);
  await writeCachedSpots(transaction, response, cachedAtMs);
}
