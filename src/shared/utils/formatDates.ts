import { getCalendars } from "expo-localization";

import type { DateRange } from "./dates";
import { DEVICE_LOCALE } from "./locale";

const [DEVICE_CALENDAR] = getCalendars();

/** 0 for Sunday to 6 for Saturday. expo-localization counts from 1. */
export const FIRST_WEEKDAY_INDEX = (DEVICE_CALENDAR.firstWeekday ?? 2) - 1;

/** Parses and formats in UTC, so that no value is converted between time zones. */
function createFormatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
  const formatter = new Intl.DateTimeFormat(DEVICE_LOCALE.languageTag, {
    ...options,
    calendar: "gregory",
    timeZone: "UTC",
  });
  return (isoText) => formatter.format(new Date(isoText));
}

export const formatDayOfMonth = (date: string): string => String(Number(date.slice(8)));
export const formatWeekday = createFormatter({ weekday: "short" });
export const formatMonth = createFormatter({ month: "short" });
export const formatMonthAndYear = createFormatter({ month: "long", year: "numeric" });
/** "9 Jan" */
export const formatShortDate = createFormatter({ day: "numeric", month: "short" });
/** "9 Jan 2027" */
export const formatDateWithYear = createFormatter({
  day: "numeric",
  month: "short",
  year: "numeric",
});
/** "Sat 9 Jan" */
export const formatDateWithWeekday = createFormatter({
  weekday: "short",
  day: "numeric",
  month: "short",
});
/** "Saturday 9 January 2027" */
export const formatFullDate = createFormatter({
  weekday: "long",
  day: "numeric",
  month: "long",
  year: "numeric",
});

/** The device's setting, or the locale's convention when it has none. */
export const USES_24_HOUR_CLOCK =
  DEVICE_CALENDAR.uses24hourClock ??
  createFormatter({ hour: "numeric" })("1970-01-01T13:00:00Z").includes("13");

const formatClockTime = createFormatter(
  USES_24_HOUR_CLOCK
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
);

export function formatTime(time: string): string {
  return formatClockTime(`1970-01-01T${time}:00Z`);
}

function isSameYear(left: string, right: string): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** "Sat 9 Jan" in the year of `today`, and "9 Jan 2028" in any other. */
export function formatDate(date: string, today: string): string {
  return isSameYear(date, today) ? formatDateWithWeekday(date) : formatDateWithYear(date);
}

/** "5 – 25 Jan". The year is included unless both dates are in the year of `today`. */
export function formatDateRange({ startDate, endDate }: DateRange, today: string): string {
  if (!isSameYear(startDate, endDate)) {
    return `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;
  }
  const end = isSameYear(endDate, today) ? formatShortDate(endDate) : formatDateWithYear(endDate);
  if (startDate === endDate) return end;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const isDayFirstLocale = formatShortDate("2000-01-31").startsWith("31");
  return `${isSameMonth && isDayFirstLocale ? formatDayOfMonth(startDate) : formatShortDate(startDate)} – ${end}`;
}
