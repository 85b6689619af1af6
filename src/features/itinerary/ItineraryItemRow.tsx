import { clsx } from "clsx";
import { memo, type ReactElement } from "react";
import { type AccessibilityActionEvent, Pressable, View } from "react-native";

import { useShadowStyle } from "@/shared/theme/colors";
import { useIsNarrowLayout } from "@/shared/theme/layout";
import { Badge } from "@/shared/ui/Badge";
import { getCardRowClassName } from "@/shared/ui/Card";
import { DragHandle } from "@/shared/ui/reorder/DragHandle";
import { type RowDragState } from "@/shared/ui/reorder/ReorderableList";
import { useRowFocus } from "@/shared/ui/reorder/useRowFocus";
import { Text } from "@/shared/ui/Text";
import { formatTime } from "@/shared/utils/formatDates";

import type { ItemRow } from "./buildItineraryLayout";
import { describeBadge } from "./itemBadge";
import { ItemTime } from "./ItemTime";
import { hasTimeColumn } from "./rowMetrics";
import type { ItemAction, RunItemAction } from "./useItemActions";

const ROW_LONG_PRESS_MS = 350;

const ACCESSIBILITY_ACTIONS: { name: ItemAction; label: string }[] = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
  { name: "moveToDay", label: "Move to day" },
];

type Props = Omit<ItemRow, "key" | "offset" | "type"> &
  RowDragState & { isNext: boolean; onAction: RunItemAction };

export const ItineraryItemRow = memo(function ItineraryItemRow({
  item,
  sectionDate,
  height,
  titleLineCount,
  isFirst,
  isLast,
  isNext,
  isLifted,
  startDrag,
  onAction,
}: Props): ReactElement {
  const shadowStyle = useShadowStyle();
  const { focusRef, requestFocusOnRemount } = useRowFocus(item.id);
  const isUnscheduled = sectionDate === null;
  const subtitle = [item.placeName, item.note?.replace(/\s+/g, " ")].filter(Boolean).join(" · ");
  const badge = describeBadge(item, { isUnscheduled, isNext });
  const subtitleBadge = useIsNarrowLayout() ? badge : null;
  const labelParts = [item.title, item.time && formatTime(item.time), subtitle, badge?.label];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    requestFocusOnRemount();
    onAction(nativeEvent.actionName as ItemAction, item);
  }

  return (
    <View
      testID="itinerary-item"
      style={[{ height }, isLifted && shadowStyle, isLifted && { transform: [{ scale: 1.03 }] }]}
      className={clsx(
        "mx-gutter flex-row",
        isLifted
          ? "rounded-card border-x border-y border-accent bg-surface"
          : getCardRowClassName({ isFirst, isLast }),
      )}
    >
      <Pressable
        ref={focusRef}
        role="button"
        aria-label={labelParts.filter(Boolean).join(", ")}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => onAction("edit", item)}
        onLongPress={startDrag}
        delayLongPress={ROW_LONG_PRESS_MS}
        className="flex-1 flex-row items-center gap-1.5 pl-4 active:opacity-80"
      >
        <View className="flex-1 flex-row">
          {hasTimeColumn(item, isUnscheduled) && <ItemTime time={item.time} />}
          <View className="flex-1">
            <Text variant="bodyStrong" numberOfLines={titleLineCount}>
              {item.title}
            </Text>
            {(subtitle !== "" || subtitleBadge) && (
              <Text variant="secondary" color="textMuted" numberOfLines={1}>
                {subtitleBadge && (
                  <Text variant="secondaryStrong" color={subtitleBadge.tone}>
                    {subtitleBadge.label}
                    {subtitle && " · "}
                  </Text>
                )}
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {badge && !subtitleBadge && <Badge {...badge} />}
      </Pressable>
      <DragHandle onLongPress={startDrag} />
    </View>
  );
});
