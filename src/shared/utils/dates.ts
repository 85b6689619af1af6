// A date is a `YYYY-MM-DD` string and a time is an `HH:mm` string, both local to the traveller.
// Arithmetic runs in UTC, where every day has 24 hours.

import dayjs, { extend } from "dayjs";
import utc from "dayjs/plugin/utc";

extend(utc);

const DATE_FORMAT = "YYYY-MM-DD";
const DAY_MS = 86_400_000;

/** Both ends are included. */
export type DateRange = { startDate: string; endDate: string };

export function getLocalDate(timeMs: number): string {
  return dayjs(timeMs).format(DATE_FORMAT);
}

export function getLocalTime(timeMs: number): string {
  return dayjs(timeMs).format("HH:mm");
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** Returns the first day of the month that is `monthOffset` months from that of `date`. */
export function getMonthStart(date: string, monthOffset = 0): string {
  return dayjs.utc(date).startOf("month").add(monthOffset, "month").format(DATE_FORMAT);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return dayjs.utc(date).day();
}

/** Returns the number of days from `fromDate` to `toDate`, negative when `toDate` is earlier. */
export function getDayOffset(fromDate: string, toDate: string): number {
  return dayjs.utc(toDate).diff(dayjs.utc(fromDate), "day");
}

export function countDays({ startDate, endDate }: DateRange): number {
  return getDayOffset(startDate, endDate) + 1;
}

export function listDates(range: DateRange): string[] {
  // This runs when an itinerary opens, and `addDays` is too slow to call 365 times there.
  const startMs = Date.parse(range.startDate);
  return Array.from({ length: countDays(range) }, (_, index) =>
    new Date(startMs + index * DAY_MS).toISOString().slice(0, DATE_FORMAT.length),
  );
}

export function isDateInRange(date: string | null, { startDate, endDate }: DateRange): boolean {
  return date !== null && startDate <= date && date <= endDate;
}
