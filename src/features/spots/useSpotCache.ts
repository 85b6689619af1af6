import type { QueryKey } from "@tanstack/react-query";

import type { Spot } from "@/shared/api/types";
import type { QueryExecutor } from "@/shared/db/openDatabase";
import { account } from "@/shared/db/schema";
import { useRuntime } from "@/shared/RuntimeContext";
import { useCurrentUser } from "@/shared/session/hooks";

import { deleteCachedSpots, replaceCachedSpots, writeCachedSpots } from "./spotCache";
import type { SpotQuery } from "./spotQuery";

export const CACHED_SPOTS_KEY = ["spots", "cached"] as const;
export const SPOT_REFRESH_KEY = ["spots", "refresh"] as const;

export function getSpotKey(id: string): QueryKey {
  return ["spots", "detail", id];
}

type SpotCache = {
  storeResponse: (query: SpotQuery, spots: Spot[]) => Promise<void>;
  /** `spot` is null when it was hidden or deleted. */
  storeSpot: (id: string, spot: Spot | null) => Promise<void>;
  /** Stores the result of a write, and discards the responses to reads that started before it. */
  storeWriteResult: (id: string, spot: Spot | null) => Promise<void>;
};

/** Writes the server's responses to SQLite, and updates the screens that read it. */
export function useSpotCache(): SpotCache {
  const { database, queryClient, services } = useRuntime();
  const userId = useCurrentUser()?.id;

  async function updateCache(write: (transaction: QueryExecutor) => Promise<void>): Promise<void> {
    await database.runTransaction(async (transaction) => {
      // A response that arrives after sign-out is ignored.
      const stored = await transaction.select().from(account).get();
      if (stored && stored.user.id === userId) await write(transaction);
    });
    await queryClient.invalidateQueries({ queryKey: CACHED_SPOTS_KEY });
  }

  function storeResponse(query: SpotQuery, spots: Spot[]): Promise<void> {
    return updateCache((transaction) =>
      replaceCachedSpots(transaction, query, spots, services.clock.getTime()),
    );
  }

  function storeSpot(id: string, spot: Spot | null): Promise<void> {
    return updateCache((transaction) =>
      spot
        ? writeCachedSpots(transaction, [spot], services.clock.getTime())
        : deleteCachedSpots(transaction, [id]),
    );
  }

  async function storeWriteResult(id: string, spot: Spot | null): Promise<void> {
    await queryClient.cancelQueries({ queryKey: SPOT_REFRESH_KEY });
    await queryClient.cancelQueries({ queryKey: getSpotKey(id) });
    await storeSpot(id, spot);
    if (spot) queryClient.setQueryData(getSpotKey(id), spot);
    void queryClient.invalidateQueries({ queryKey: SPOT_REFRESH_KEY });
  }

  return { storeResponse, storeSpot, storeWriteResult };
}
