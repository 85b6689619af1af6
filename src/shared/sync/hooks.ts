import { type QueryKey, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { QueryExecutor } from "@/shared/db/openDatabase";
import { trips } from "@/shared/db/schema";
import { useRuntime } from "@/shared/RuntimeContext";

import { DERIVED_QUERY_KEY, getRecordListKey } from "./createLocalStore";
import type { SyncStatus } from "./createSyncEngine";
import type { RecordTypes, Trip, TripChildEntity } from "./entities";
import { readTripRecords } from "./recordStates";

type ReadData<Data> = (executor: QueryExecutor) => PromiseLike<Data>;

/** Returns undefined until SQLite has answered. A failed read is thrown to the error boundary. */
function useLocalQuery<Data>(queryKey: QueryKey, readData: ReadData<Data>): Data | undefined {
  const { localStore } = useRuntime();
  return useQuery({
    queryKey,
    queryFn: () => localStore.runQuery(readData),
    staleTime: Infinity,
    // Structural sharing compares by index, so a deletion would copy every later record.
    structuralSharing: false,
    throwOnError: true,
  }).data;
}

export function useTrips(): Trip[] | undefined {
  return useLocalQuery(getRecordListKey("trip", null), (executor) => executor.select().from(trips));
}

/** Returns a trip's records of one entity, in no particular order. */
export function useTripRecords<Kind extends TripChildEntity>(
  entity: Kind,
  tripId: string,
): RecordTypes[Kind][] | undefined {
  return useLocalQuery(getRecordListKey(entity, tripId), (executor) =>
    readTripRecords(executor, entity, tripId),
  );
}

/** Reads data that aggregates records, and reads it again after every write. */
export function useDerivedQuery<Data>(
  queryKey: QueryKey,
  readData: ReadData<Data>,
): Data | undefined {
  return useLocalQuery([...DERIVED_QUERY_KEY, ...queryKey], readData);
}

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useRuntime().syncEngine.statusStore, select);
}
