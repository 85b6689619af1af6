import type { ReactElement } from "react";
import { View } from "react-native";

import { ItemTime } from "@/features/itinerary/ItemTime";
import { findNextTimedItem } from "@/features/itinerary/sortDayItems";
import type { ItineraryItem } from "@/shared/sync/entities";
import { useIsScreenShort, useIsTextLarge } from "@/shared/theme/layout";
import { Badge } from "@/shared/ui/Badge";
import { Text } from "@/shared/ui/Text";
import { useCurrentTime } from "@/shared/utils/useClock";

import { selectVisibleItems } from "./upNext";

type Props = { dayItems: ItineraryItem[]; isToday: boolean };

export function UpNextItems({ dayItems, isToday }: Props): ReactElement {
  const currentTime = useCurrentTime();
  // On a short screen, more items would push the card's buttons under the floating one.
  const maxItemCount = useIsScreenShort() ? 2 : 4;
  const titleLineCount = useIsTextLarge() ? 2 : 1;
  if (dayItems.length === 0) {
    return (
      <Text color="textMuted" className="py-1.5">
        {isToday ? "Nothing planned today" : "Nothing planned for the first day"}
      </Text>
    );
  }

  const visibleItems = selectVisibleItems(dayItems, isToday ? currentTime : null, maxItemCount);
  const nextItem = isToday ? findNextTimedItem(dayItems, currentTime) : undefined;
  const hiddenCount = dayItems.length - visibleItems.length;
  return (
    <View>
      {visibleItems.map((item) => {
        const hasPassed = isToday && item.time !== null && item.time < currentTime;
        return (
          <View key={item.id} accessible className="min-h-[34px] flex-row items-center">
            <ItemTime time={item.time} isMuted={hasPassed} />
            <Text
              testID="up-next-title"
              variant={item === nextItem ? "bodyStrong" : "body"}
              color={hasPassed ? "textMuted" : "text"}
              numberOfLines={titleLineCount}
              className="flex-1 pr-2"
            >
              {item.title}
            </Text>
            {item === nextItem && <Badge label="Next" />}
          </View>
        );
      })}
      {hiddenCount > 0 && (
        <Text
          variant="secondaryStrong"
          color="textMuted"
          className="py-1"
        >{`+${hiddenCount} more`}</Text>
      )}
    </View>
  );
}
