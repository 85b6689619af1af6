import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { isConnectionError } from "@/shared/api/ApiError";
import type { Spot } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";
import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

import { fetchSpots } from "./api";
import { readCachedSpots } from "./spotCache";
import type { SpotQuery } from "./spotQuery";
import { CACHED_SPOTS_KEY, SPOT_REFRESH_KEY, useSpotCache } from "./useSpotCache";

export const REFRESH_DEBOUNCE_MS = 300;
export const UNREACHABLE_RETRY_MS = 15_000;
const NO_SPOTS: Spot[] = [];

export type SpotsState = {
  spots: Spot[];
  isLoading: boolean;
  /** The device has no connection, or the server did not answer the latest request. */
  isOffline: boolean;
  /** Why the server refused the latest request. */
  error: Error | null;
  refresh: () => Promise<unknown>;
};

/** Returns the cached spots that match `query`, which must be memoized, and refreshes them. */
export function useSpots(query: SpotQuery): SpotsState {
  const { api, database } = useRuntime();
  const { storeResponse } = useSpotCache();
  const isFocused = useIsFocused();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const debouncedQuery = useDebouncedValue(query, REFRESH_DEBOUNCE_MS);

  const cached = useQuery({
    queryKey: [...CACHED_SPOTS_KEY, query],
    queryFn: () => database.runQuery((executor) => readCachedSpots(executor, query)),
    placeholderData: keepPreviousData,
    gcTime: 0,
    throwOnError: true,
  });

  const refresh = useQuery({
    queryKey: [...SPOT_REFRESH_KEY, debouncedQuery],
    // `signal` aborts the request when the query changes, so a stale response is never stored.
    async queryFn({ signal }) {
      try {
        await storeResponse(debouncedQuery, await fetchSpots(api, debouncedQuery, signal));
        return { isReachable: true };
      } catch (error) {
        if (!isConnectionError(error)) throw error;
        // Data, unlike an error, is kept while the next query loads.
        return { isReachable: false };
      }
    },
    enabled: isOnline && isFocused,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) => state.data?.isReachable === false && UNREACHABLE_RETRY_MS,
    gcTime: 0,
  });

  const isOffline = !isOnline || (refresh.data?.isReachable === false && !refresh.isError);
  const isRefreshPending = refresh.isFetching || query !== debouncedQuery;
  return {
    spots: cached.data ?? NO_SPOTS,
    isLoading: cached.isPending || (isRefreshPending && !isOffline),
    isOffline,
    error: isOnline ? refresh.error : null,
    refresh: () => refresh.refetch(),
  };
}
