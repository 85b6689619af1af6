import { useQuery } from "@tanstack/react-query";

import { hasErrorCode, isConnectionError } from "@/shared/api/ApiError";
import type { Spot } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";

import { fetchSpot } from "./api";
import { getSpotKey, useSpotCache } from "./useSpotCache";
import { UNREACHABLE_RETRY_MS } from "./useSpots";

/** `spot` is null once the server reports it as hidden or deleted. */
type SpotState = { spot: Spot | null; isOffline: boolean };

/** Returns `cachedSpot` at once, then the server's current version of it. */
export function useSpot(cachedSpot: Spot): SpotState {
  const { api } = useRuntime();
  const { storeSpot } = useSpotCache();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { id } = cachedSpot;

  const { data = cachedSpot, error } = useQuery({
    queryKey: getSpotKey(id),
    async queryFn({ signal }) {
      const spot = await fetchSpot(api, id, signal).catch((fetchError: unknown) => {
        if (hasErrorCode(fetchError, "not_found")) return null;
        throw fetchError;
      });
      await storeSpot(id, spot);
      return spot;
    },
    enabled: isOnline,
    refetchInterval: ({ state }) => isConnectionError(state.error) && UNREACHABLE_RETRY_MS,
    gcTime: 0,
  });
  return { spot: data, isOffline: !isOnline || isConnectionError(error) };
}
