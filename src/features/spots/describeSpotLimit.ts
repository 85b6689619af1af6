import { getLocalDate, getLocalTime } from "@/shared/utils/dates";
import { formatTime } from "@/shared/utils/formatDates";

const MINUTE_MS = 60_000;

/** Says when the next spot can be added. `retryAfterSeconds` is at most 24 hours. */
export function describeSpotLimit(timeMs: number, retryAfterSeconds: number): string {
  const retryTimeMs = Math.ceil((timeMs + retryAfterSeconds * 1000) / MINUTE_MS) * MINUTE_MS;
  const day = getLocalDate(retryTimeMs) === getLocalDate(timeMs) ? "today" : "tomorrow";
  const time = formatTime(getLocalTime(retryTimeMs));
  return `You've shared 20 spots in 24 hours. You can add the next one ${day} at ${time}.`;
}
