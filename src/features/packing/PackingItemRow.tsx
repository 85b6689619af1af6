import { clsx } from "clsx";
import { memo, type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import type { PackingItem } from "@/shared/sync/entities";
import { Icon } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

const ACCESSIBILITY_ACTIONS = [{ name: "delete", label: "Delete" }];

type ItemHandler = (item: PackingItem) => void;
type Props = {
  item: PackingItem;
  onToggle: ItemHandler;
  onEdit: ItemHandler;
  onDelete: ItemHandler;
};

export const PackingItemRow = memo(function PackingItemRow({
  item,
  onToggle,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const [isSwiped, setIsSwiped] = useState(false);

  const renderDeleteButton = (): ReactElement => (
    <Pressable
      role="button"
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={() => onDelete(item)}
      className="justify-center bg-danger px-5 active:opacity-80"
    >
      <Text variant="bodyStrong" color="onAccent">
        Delete
      </Text>
    </Pressable>
  );

  return (
    <View testID="packing-item">
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={renderDeleteButton}
      >
        <View className="min-h-control flex-row bg-surface">
          <Pressable
            role="checkbox"
            aria-label={item.name}
            aria-checked={item.packed}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={() => onDelete(item)}
            disabled={isSwiped}
            onPress={() => onToggle(item)}
            className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 active:opacity-60"
          >
            <View
              className={clsx(
                "h-[26px] w-[26px] items-center justify-center rounded-lg",
                item.packed ? "bg-success" : "border-[1.5px] border-border-strong",
              )}
            >
              {item.packed && <Icon name="checkmark" size={18} color="onPrimary" />}
            </View>
            <Text
              color={item.packed ? "textMuted" : "text"}
              className={clsx("flex-1", item.packed && "line-through")}
            >
              {item.name}
            </Text>
          </Pressable>
          <Pressable
            role="button"
            aria-label={`Edit ${item.name}, quantity ${item.quantity}`}
            disabled={isSwiped}
            onPress={() => onEdit(item)}
            className="flex-row items-center gap-2 pl-4 pr-3 active:opacity-60"
          >
            <Text variant="mono" color="textMuted">{`×${item.quantity}`}</Text>
            <Icon name="chevron-forward" size={16} color="borderStrong" />
          </Pressable>
        </View>
      </Swipeable>
    </View>
  );
});
