import type { Trip } from "@/shared/sync/entities";
import { compareStrings, groupBy } from "@/shared/utils/collections";
import { getTripState, type TripState } from "@/shared/utils/tripDates";

/** `currentTrip` is the first ongoing trip, or else the nearest upcoming one. */
type TripGroups = Record<TripState, Trip[]> & { currentTrip: Trip | undefined };

function compareStartDates(left: Trip, right: Trip): number {
  return compareStrings(left.startDate, right.startDate) || compareStrings(left.id, right.id);
}

/**
 * Upcoming trips are sorted nearest first. Ongoing and past trips are sorted by latest start, so a
 * side trip comes before the longer trip that it overlaps.
 */
export function groupTrips(trips: readonly Trip[], today: string): TripGroups {
  const groups = groupBy([...trips].sort(compareStartDates), (trip) => getTripState(trip, today));
  const ongoing = groups.get("ongoing")?.reverse() ?? [];
  const upcoming = groups.get("upcoming") ?? [];
  const past = groups.get("past")?.reverse() ?? [];
  return { ongoing, upcoming, past, currentTrip: ongoing[0] ?? upcoming[0] };
}
