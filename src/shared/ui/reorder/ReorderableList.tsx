import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  View,
} from "react-native";
import DraggableFlatList, {
  type DragEndParams,
  type RenderItemParams,
} from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import useLatestCallback from "use-latest-callback";

import { useRuntime } from "@/shared/RuntimeContext";

import { HANDLE_WIDTH } from "./DragHandle";
import { MovedRowContext } from "./useRowFocus";

const DROP_SPRING = { duration: 120, dampingRatio: 1, overshootClamping: true };

/** Rows have computed sizes, so the list can open at any row without measuring those above it. */
export type ReorderableRow = { key: string; offset: number; height: number };
export type RowDragState = { isLifted: boolean; startDrag: () => void };
export type ReorderableListHandle = { scrollToOffset: (offset: number) => void };
/** `rows` are the rows as they were when the drag began. */
export type RowDrop<Row> = { rows: readonly Row[]; fromIndex: number; toIndex: number };

type KeyedRow<Row> = { key: string; row: Row };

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
  /** `isTouching` is true while a finger scrolls the list or drags a row. */
  onScroll?: (offset: number, isTouching: boolean) => void;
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
  const listRef = useRef<FlatList<KeyedRow<Row>>>(null);
  const movedRowKeyRef = useRef<string>(null);
  const isTouchScrollingRef = useRef(false);
  // A change of keys cancels a drag, so rows that change during one are shown after it ends.
  const [rowsAtDragStart, setRowsAtDragStart] = useState<Row[] | null>(null);
  const [remountCount, setRemountCount] = useState(0);
  const visibleRows = rowsAtDragStart ?? rows;
  const isDragging = rowsAtDragStart !== null;

  // The library resets its drag state only when the keys in `data` change, and keeps a row's
  // measured offset and translation until the row remounts.
  const keyedRows = useMemo(
    () => visibleRows.map((row) => ({ key: `${row.key}:${row.offset}:${remountCount}`, row })),
    [visibleRows, remountCount],
  );

  useImperativeHandle(ref, () => ({
    scrollToOffset: (offset) => listRef.current?.scrollToOffset({ offset, animated: false }),
  }));

  const renderItem = useCallback(
    ({ item, drag, isActive }: RenderItemParams<KeyedRow<Row>>) =>
      renderRow(item.row, { isLifted: isActive, startDrag: drag }),
    [renderRow],
  );

  // The library keeps calling the first function that it receives for this prop.
  const reportScrollOffset = useLatestCallback((offset: number) =>
    onScroll?.(offset, isDragging || isTouchScrollingRef.current),
  );

  function handleScrollEndDrag({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isTouchScrollingRef.current = false;
    reportScrollOffset(nativeEvent.contentOffset.y);
  }

  function handleDragBegin(): void {
    playHapticEffect("lift");
    setRowsAtDragStart(rows);
  }

  function handleDragEnd({ from, to }: DragEndParams<KeyedRow<Row>>): void {
    setRowsAtDragStart(null);
    playHapticEffect("drop");
    const isExactDrop = from !== to && onDrop({ rows: visibleRows, fromIndex: from, toIndex: to });
    if (!isExactDrop) setRemountCount((count) => count + 1);
  }

  return (
    <MovedRowContext value={movedRowKeyRef}>
      <DraggableFlatList
        {...listProps}
        ref={listRef}
        data={keyedRows}
        keyExtractor={({ key }) => key}
        getItemLayout={(_rows, index) => ({
          index,
          offset: visibleRows[index]?.offset ?? 0,
          length: visibleRows[index]?.height ?? 0,
        })}
        renderItem={renderItem}
        renderPlaceholder={() => (
          <View testID="drop-placeholder" className={placeholderClassName} />
        )}
        onDragBegin={handleDragBegin}
        onDragEnd={handleDragEnd}
        onPlaceholderIndexChange={() => playHapticEffect("selection")}
        onScrollOffsetChange={reportScrollOffset}
        onScrollBeginDrag={() => (isTouchScrollingRef.current = true)}
        onScrollEndDrag={handleScrollEndDrag}
        keyboardShouldPersistTaps="handled"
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
    </MovedRowContext>
  );
}
