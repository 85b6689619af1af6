import { groupTrips } from "@/features/trips/groupTrips";
import type { Trip } from "@/shared/sync/entities";
import { useTrips } from "@/shared/sync/hooks";
import { useToday } from "@/shared/utils/useClock";

type SortedTrips = {
  /** In the Dashboard's order. */
  trips: Trip[];
  /** The ongoing trip, or else the nearest upcoming one. */
  currentTrip: Trip | undefined;
};

/** Returns undefined until SQLite has answered. */
export function useSortedTrips(): SortedTrips | undefined {
  const trips = useTrips();
  const today = useToday();
  if (!trips) return undefined;
  const { ongoing, upcoming, past, currentTrip } = groupTrips(trips, today);
  return { trips: [...ongoing, ...upcoming, ...past], currentTrip };
}
