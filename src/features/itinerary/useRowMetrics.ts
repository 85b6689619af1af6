import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { useFontScale, useIsNarrowLayout } from "@/shared/theme/layout";
import { formatTime } from "@/shared/utils/formatDates";

import type { RowMetrics } from "./rowMetrics";

const MONO_CHARACTER_WIDTH = 8;
const TIME_COLUMN_GAP = 14;
const LONGEST_TIME_LENGTH = formatTime("22:00").length;

export function useRowMetrics(): RowMetrics {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isNarrow = useIsNarrowLayout();
  return useMemo(
    () => ({
      listWidth: width,
      fontScale,
      isNarrow,
      timeColumnWidth: LONGEST_TIME_LENGTH * MONO_CHARACTER_WIDTH * fontScale + TIME_COLUMN_GAP,
    }),
    [width, fontScale, isNarrow],
  );
}
