import { clampValue } from "@/shared/utils/collections";
import { addDays, type DateRange, isDateInRange } from "@/shared/utils/dates";
import { formatDate } from "@/shared/utils/formatDates";

const MARGIN_DAYS = 3;

/** The dates that the editor offers. An expense that is already outside them stays valid. */
export function getExpenseDateRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -MARGIN_DAYS), endDate: addDays(endDate, MARGIN_DAYS) };
}

export function getDefaultExpenseDate(trip: DateRange, today: string): string {
  return isDateInRange(today, getExpenseDateRange(trip))
    ? today
    : clampValue(today, trip.startDate, trip.endDate);
}

export function formatExpenseDate(date: string, today: string): string {
  if (date === today) return "Today";
  return date === addDays(today, -1) ? "Yesterday" : formatDate(date, today);
}
