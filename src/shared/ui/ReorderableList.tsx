import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { type FlatListProps, Pressable, View } from "react-native";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

import { useRuntime } from "@/shared/RuntimeContext";

import { Icon } from "./Icon";

/** Shorter delays lose the gesture to scrolling on Android. */
const HANDLE_LONG_PRESS_MS = 100;
const HANDLE_WIDTH = 52;
const DROP_SPRING = { duration: 120, dampingRatio: 1, overshootClamping: true };

/** Rows have computed sizes, so the list can open at any row without measuring those above it. */
export type ReorderableRow = { key: string; offset: number; height: number };
export type RowDragState = { isLifted: boolean; startDrag: () => void };
export type ReorderableListHandle = { scrollToOffset: (offset: number) => void };
/** `rows` are the rows as they were when the drag began. */
export type RowDrop<Row> = { rows: readonly Row[]; fromIndex: number; toIndex: number };

type Props<Row> = Pick<
  FlatListProps<Row>,
  "initialScrollIndex" | "contentContainerStyle" | "testID"
> & {
  ref?: Ref<ReorderableListHandle>;
  rows: Row[];
  renderRow: (row: Row, dragState: RowDragState) => ReactElement;
  /** Classes of the gap that shows where the lifted row will land. */
  placeholderClassName: string;
  /** Must update `rows` synchronously. Returns whether the new rows are exactly as dropped. */
  onDrop: (drop: RowDrop<Row>) => boolean;
  onScroll?: (offset: number, isDragging: boolean) => void;
  /** For a list inside a scroll view: it does not scroll, and only its handles take gestures. */
  isNested?: boolean;
};

export function ReorderableList<Row extends ReorderableRow>({
  ref,
  rows,
  renderRow,
  placeholderClassName,
  onDrop,
  onScroll,
  isNested = false,
  ...listProps
}: Props<Row>): ReactElement {
  const { playHapticEffect } = useRuntime().services;
  const listRef = useRef<FlatList<Row>>(null);
  // A change of keys cancels a drag, so rows that change during one are shown after it ends.
  const [rowsAtDragStart, setRowsAtDragStart] = useState<Row[] | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const visibleRows = rowsAtDragStart ?? rows;
  const isDragging = rowsAtDragStart !== null;

  useImperativeHandle(ref, () => ({
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
  }));

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<Row>) =>
      renderRow(item, { isLifted: isActive, startDrag: drag }),
    [renderRow],
  );

  // The library keeps calling the first function that it receives for this prop.
  const reportScrollOffset = useLatestCallback((offset: number) => onScroll?.(offset, isDragging));

  function handleDragBegin(): void {
    playHapticEffect("lift");
    setRowsAtDragStart(rows);
  }

  function handleDragEnd({ from, to }: DragEndParams<Row>): void {
    setRowsAtDragStart(null);
    playHapticEffect("drop");
    const isExactDrop = from !== to && onDrop({ rows: visibleRows, fromIndex: from, toIndex: to });
    if (!isExactDrop) setRemountCount((count) => count + 1);
  }

  return (
    <DraggableFlatList
      {...listProps}
      ref={listRef}
      data={visibleRows}
      // The library resets its drag state only when keys change, and keeps a row's measured offset
      // and translation until the row remounts.
      keyExtractor={(row) => `${row.key}:${row.offset}:${remountCount}`}
      getItemLayout={(_rows, index) => ({
        index,
        offset: visibleRows[index]?.offset ?? 0,
        length: visibleRows[index]?.height ?? 0,
      })}
      renderItem={renderItem}
      renderPlaceholder={() => <View testID="drop-placeholder" className={placeholderClassName} />}
      onDragBegin={handleDragBegin}
      onDragEnd={handleDragEnd}
      onPlaceholderIndexChange={() => playHapticEffect("selection")}
      onScrollOffsetChange={reportScrollOffset}
      animationConfig={DROP_SPRING}
      // Until a row is lifted, this must exceed the distance at which native scrolling starts.
      activationDistance={isDragging ? 1 : 20}
      autoscrollThreshold={56}
      initialNumToRender={14}
      // The lifted row unmounts when it leaves the window, so a drag uses a larger one.
      windowSize={isDragging ? 11 : 5}
      scrollEnabled={!isNested}
      dragHitSlop={isNested ? { right: 0, width: HANDLE_WIDTH } : undefined}
      containerStyle={isNested ? undefined : { flex: 1 }}
    />
  );
}

/** Hidden from screen readers, which reorder through the row's accessibility actions. */
export function DragHandle({ onLongPress }: { onLongPress: () => void }): ReactElement {
  return (
    <Pressable
      testID="drag-handle"
      aria-hidden
      tabIndex={-1}
      delayLongPress={HANDLE_LONG_PRESS_MS}
      onLongPress={onLongPress}
      style={{ width: HANDLE_WIDTH }}
      className="items-center justify-center self-stretch active:opacity-60"
    >
      <Icon name="reorder-two-outline" size={22} color="borderStrong" />
    </Pressable>
  );
}
