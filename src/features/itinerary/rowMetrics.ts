// Row heights are computed from the data, so that the list can open at any day without measuring.

import type { ItineraryItem } from "@/shared/sync/entities";
import { estimateTextWidth } from "@/shared/theme/estimateTextWidth";
import { TEXT_STYLES } from "@/shared/theme/typography";

import { getBadgeType, type ItemRowState } from "./itemBadge";

const { fontSize: TITLE_FONT_SIZE, lineHeight: TITLE_LINE_HEIGHT } = TEXT_STYLES.bodyStrong;
const SUBTITLE_LINE_HEIGHT = TEXT_STYLES.secondary.lineHeight;
const ITEM_VERTICAL_PADDING = 23;
const MIN_ITEM_HEIGHT = 52;
/** Screen gutters, card borders, left padding and the drag handle. */
const ITEM_HORIZONTAL_SPACE = 110;
const BADGE_WIDTHS = { formerDate: 92, next: 54, none: 0 };

export type RowMetrics = {
  listWidth: number;
  fontScale: number;
  timeColumnWidth: number;
  /** A narrow row puts the text of its badge in the subtitle. */
  isNarrow: boolean;
};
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
  state: ItemRowState,
  metrics: RowMetrics,
): ItemRowSize {
  const { listWidth, fontScale, timeColumnWidth, isNarrow } = metrics;
  const badgeWidth = BADGE_WIDTHS[getBadgeType(item, state)];
  const maxTitleWidth =
    listWidth -
    ITEM_HORIZONTAL_SPACE -
    (hasTimeColumn(item, state.isUnscheduled) ? timeColumnWidth : 0) -
    (isNarrow ? 0 : badgeWidth);
  const titleWidth = estimateTextWidth(item.title, "sans", TITLE_FONT_SIZE * fontScale);
  const titleLineCount = titleWidth > maxTitleWidth ? 2 : 1;
  const hasSubtitle = item.placeName || item.note || (isNarrow && badgeWidth > 0);
  const subtitleHeight = hasSubtitle ? SUBTITLE_LINE_HEIGHT : 0;
  const textHeight = (titleLineCount * TITLE_LINE_HEIGHT + subtitleHeight) * fontScale;
  return {
    titleLineCount,
    height: Math.max(MIN_ITEM_HEIGHT, Math.ceil(ITEM_VERTICAL_PADDING + textHeight)),
  };
}

export function hasTimeColumn(item: ItineraryItem, isUnscheduled: boolean): boolean {
  return !isUnscheduled || item.time !== null;
}
