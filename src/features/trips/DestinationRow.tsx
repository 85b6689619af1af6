import { clsx } from "clsx";
import type { ReactElement } from "react";
import { type AccessibilityActionEvent, View } from "react-native";

import type { Destination } from "@/shared/api/types";
import { IconButton } from "@/shared/ui/IconButton";
import { DragHandle } from "@/shared/ui/reorder/DragHandle";
import type { RowDragState } from "@/shared/ui/reorder/ReorderableList";
import { useRowFocus } from "@/shared/ui/reorder/useRowFocus";

import { DestinationLabel } from "./DestinationLabel";

const ACCESSIBILITY_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

type Props = RowDragState & {
  destination: Destination;
  index: number;
  height: number;
  onMove: (step: -1 | 1) => void;
  onRemove: () => void;
};

export function DestinationRow({
  destination,
  index,
  height,
  isLifted,
  startDrag,
  onMove,
  onRemove,
}: Props): ReactElement {
  const { focusRef, requestFocusOnRemount } = useRowFocus(destination.id);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    requestFocusOnRemount();
    onMove(nativeEvent.actionName === "moveUp" ? -1 : 1);
  }

  return (
    <View
      testID="destination"
      style={{ height }}
      className={clsx(
        "flex-row items-center border-b bg-surface",
        isLifted ? "border-t border-accent" : "border-t-0 border-border",
      )}
    >
      <View
        ref={focusRef}
        accessible
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        className="flex-1"
      >
        <DestinationLabel destination={destination} index={index} numberOfLines={1} />
      </View>
      <IconButton
        label={`Remove ${destination.name}`}
        icon="close"
        size={20}
        color="textMuted"
        onPress={onRemove}
        className="-mr-1.5"
      />
      <DragHandle onLongPress={startDrag} />
    </View>
  );
}
