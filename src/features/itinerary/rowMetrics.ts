// Row heights are computed from the data, so that the list can open at any day without measuring.

import type { ItineraryItem } from "@/shared/sync/entities";

const TITLE_LINE_HEIGHT = 21;
const SUBTITLE_LINE_HEIGHT = 18;
const ITEM_VERTICAL_PADDING = 23;
const MIN_ITEM_HEIGHT = 52;
/** Screen gutters, card borders, left padding and the drag handle. */
const ITEM_HORIZONTAL_SPACE = 110;
const FORMER_DATE_BADGE_WIDTH = 92;
const NEXT_BADGE_WIDTH = 54;

export type RowMetrics = { listWidth: number; fontScale: number; timeColumnWidth: number };
export type ItemRowSize = { height: number; titleLineCount: number };

export function calculateDayHeaderHeight({ fontScale }: RowMetrics): number {
  return Math.ceil(36 + 28 * fontScale);
}

export function calculateUnscheduledHeaderHeight(metrics: RowMetrics): number {
  return calculateDayHeaderHeight(metrics) + Math.ceil(22 * metrics.fontScale);
}

export function calculateEmptyRowHeight({ fontScale }: RowMetrics): number {
  return Math.max(
    MIN_ITEM_HEIGHT,
    Math.ceil(ITEM_VERTICAL_PADDING + TITLE_LINE_HEIGHT * fontScale),
  );
}

export function calculateItemRowSize(
  item: ItineraryItem,
  { isUnscheduled, isNext }: { isUnscheduled: boolean; isNext: boolean },
  metrics: RowMetrics,
): ItemRowSize {
  const { listWidth, fontScale, timeColumnWidth } = metrics;
  const titleWidth =
    listWidth -
    ITEM_HORIZONTAL_SPACE -
    (hasTimeColumn(item, isUnscheduled) ? timeColumnWidth : 0) -
    (isUnscheduled && item.date !== null ? FORMER_DATE_BADGE_WIDTH : 0) -
    (isNext ? NEXT_BADGE_WIDTH : 0);
  const titleLineCount = estimateTitleWidth(item.title) * fontScale > titleWidth ? 2 : 1;
  const subtitleHeight = item.placeName || item.note ? SUBTITLE_LINE_HEIGHT : 0;
  const textHeight = (titleLineCount * TITLE_LINE_HEIGHT + subtitleHeight) * fontScale;
  return {
    titleLineCount,
    height: Math.max(MIN_ITEM_HEIGHT, Math.ceil(ITEM_VERTICAL_PADDING + textHeight)),
  };
}

export function hasTimeColumn(item: ItineraryItem, isUnscheduled: boolean): boolean {
  return !isUnscheduled || item.time !== null;
}

/** Uses mean glyph widths of the title font. */
function estimateTitleWidth(title: string): number {
  let width = 0;
  for (const character of title) {
    if (character === " ") width += 3;
    else if (character >= "A" && character <= "Z") width += 10;
    // Chinese, Japanese, Korean and emoji.
    else if (character >= "\u2600") width += 16;
    else width += 8.2;
  }
  return width;
}
