import { type DateRange, getDayOffset } from "./dates";

export const MAX_TRIP_DAYS = 365;

export type TripState = "ongoing" | "upcoming" | "past";

export function getTripState({ startDate, endDate }: DateRange, today: string): TripState {
  if (today < startDate) return "upcoming";
  return today > endDate ? "past" : "ongoing";
}

/** Returns 1 for the trip's start date. */
export function getDayNumber({ startDate }: DateRange, date: string): number {
  return getDayOffset(startDate, date) + 1;
}
