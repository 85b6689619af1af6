import type { ReactElement } from "react";

import { Text } from "@/shared/ui/Text";
import { formatTime } from "@/shared/utils/formatDates";

import { useRowMetrics } from "./useRowMetrics";

/** The time column of a row. An untimed item gets a dot. */
export function ItemTime({
  time,
  isMuted = false,
}: {
  time: string | null;
  isMuted?: boolean;
}): ReactElement {
  const { timeColumnWidth } = useRowMetrics();
  return (
    <Text
      variant="mono"
      color={time === null || isMuted ? "textMuted" : "text"}
      numberOfLines={1}
      style={{ width: timeColumnWidth }}
    >
      {time === null ? "·" : formatTime(time)}
    </Text>
  );
}
