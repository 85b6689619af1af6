import { keepPreviousData, useQuery } from "@tanstack/react-query";

import type { Place } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { countCodePoints } from "@/shared/utils/text";
import { useDebouncedValue } from "@/shared/utils/useDebouncedValue";

export const MAX_PLACE_NAME_LENGTH = 120;
const SEARCH_DEBOUNCE_MS = 200;

export type PlaceSearchState =
  | { status: "idle" | "loading" | "tooLong" }
  | { status: "error"; error: Error; retry: () => void }
  | { status: "success"; places: Place[] };

/** `query` must be cleaned text. The previous results stay while the next ones load. */
export function usePlaceSearch(query: string): PlaceSearchState {
  const { api } = useRuntime();
  const isTooLong = countCodePoints(query) > MAX_PLACE_NAME_LENGTH;
  const debouncedQuery = useDebouncedValue(isTooLong ? "" : query, SEARCH_DEBOUNCE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["places", debouncedQuery],
    queryFn: ({ signal }) =>
      api.sendRequest<Place[]>({
        method: "GET",
        url: "/places",
        params: { q: debouncedQuery },
        signal,
      }),
    enabled: debouncedQuery !== "",
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  if (query === "") return { status: "idle" };
  if (isTooLong) return { status: "tooLong" };
  const isPending = isFetching || query !== debouncedQuery;
  if (error && !isPending) return { status: "error", error, retry: () => void refetch() };
  if (!data || (data.length === 0 && isPending)) return { status: "loading" };
  return { status: "success", places: data };
}
