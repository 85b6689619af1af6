import type { Trip } from "@/shared/sync/entities";
import { compareStrings, groupBy } from "@/shared/utils/collections";
import { getTripState, type TripState } from "@/shared/utils/tripDates";

function compareStartDates(left: Trip, right: Trip): number {
  return compareStrings(left.startDate, right.startDate) || compareStrings(left.id, right.id);
}

/**
 * Upcoming trips are sorted nearest first. Ongoing and past trips are sorted by latest start, so a
 * side trip comes before the longer trip that it overlaps.
 */
export function groupTrips(trips: readonly Trip[], today: string): Record<TripState, Trip[]> {
  const groups = groupBy([...trips].sort(compareStartDates), (trip) => getTripState(trip, today));
  return {
    ongoing: groups.get("ongoing")?.reverse() ?? [],
    upcoming: groups.get("upcoming") ?? [],
    past: groups.get("past")?.reverse() ?? [],
  };
}
