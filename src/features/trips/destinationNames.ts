import { truncateText } from "@/shared/utils/text";

import { MAX_TRIP_NAME_LENGTH } from "./tripFormSchema";

const SUMMARY_NAME_COUNT = 3;

type Named = { name: string };

/** "Bangkok · Chiang Mai · Pai · +2" */
export function summarizeDestinations(destinations: readonly Named[]): string {
  const names = destinations.slice(0, SUMMARY_NAME_COUNT).map(({ name }) => name);
  const otherCount = destinations.length - names.length;
  return [...names, ...(otherCount > 0 ? [`+${otherCount}`] : [])].join(" · ");
}

export function suggestTripName(destinations: readonly Named[]): string {
  const [first = "", ...others] = new Set(destinations.map(({ name }) => name));
  const conjunction = others.length === 1 ? "and" : "to";
  const name = others.length === 0 ? first : `${first} ${conjunction} ${others.at(-1)}`;
  return truncateText(name, MAX_TRIP_NAME_LENGTH);
}
