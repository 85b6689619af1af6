import { count, sql } from "drizzle-orm";

import { packingItems } from "@/shared/db/schema";
import type { PackingItem } from "@/shared/sync/entities";
import { useDerivedQuery } from "@/shared/sync/hooks";

export type PackingProgress = { packedCount: number; itemCount: number };

export function calculateProgress(items: readonly PackingItem[]): PackingProgress {
  return { packedCount: items.filter((item) => item.packed).length, itemCount: items.length };
}

/** "18/24" */
export function formatProgress(
  progress: PackingProgress = { packedCount: 0, itemCount: 0 },
): string {
  return `${progress.packedCount}/${progress.itemCount}`;
}

/** Returns the progress of each trip that has packing items, without loading the items. */
export function useProgressByTrip(): Map<string, PackingProgress> | undefined {
  return useDerivedQuery(["packingProgress"], async (executor) => {
    const rows = await executor
      .select({
        tripId: packingItems.tripId,
        packedCount: sql<number>`sum(${packingItems.packed})`,
        itemCount: count(),
      })
      .from(packingItems)
      .groupBy(packingItems.tripId);
    return new Map(rows.map((row) => [row.tripId, row]));
  });
}
