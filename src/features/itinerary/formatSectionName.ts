import type { DateRange } from "@/shared/utils/dates";
import { getDayNumber } from "@/shared/utils/tripDates";

export function formatSectionName(trip: DateRange, date: string | null): string {
  return date === null ? "Unscheduled" : `Day ${getDayNumber(trip, date)}`;
}
