import type { ItineraryItem } from "@/shared/sync/entities";
import type { Tone } from "@/shared/ui/Badge";
import { formatShortDate } from "@/shared/utils/formatDates";

export type ItemRowState = { isUnscheduled: boolean; isNext: boolean };

/** "formerDate" marks an item that is dated outside its trip. */
export function getBadgeType(
  item: ItineraryItem,
  { isUnscheduled, isNext }: ItemRowState,
): "formerDate" | "next" | "none" {
  if (isUnscheduled && item.date !== null) return "formerDate";
  return isNext ? "next" : "none";
}

export function describeBadge(
  item: ItineraryItem,
  state: ItemRowState,
): { label: string; tone: Tone } | null {
  const type = getBadgeType(item, state);
  if (type === "formerDate") return { label: formatFormerDate(item.date!), tone: "warning" };
  return type === "next" ? { label: "Next", tone: "accent" } : null;
}

export function formatFormerDate(date: string): string {
  return `Was ${formatShortDate(date)}`;
}
