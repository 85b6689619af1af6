import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import {
  type ReactElement,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
} from "react";
import { View } from "react-native";

import { type CardRowPosition, getCardRowClassName } from "./Card";
import { LIST_PROPS } from "./listProps";
import { Text } from "./Text";

export type ListSection<Key, Item> = { key: Key; items: Item[] };
export type SectionedListHandle = { scrollToItem: (id: string) => void };

type Row<Key, Item> =
  | { type: "header"; section: ListSection<Key, Item> }
  | ({ type: "item"; item: Item } & CardRowPosition);

type Props<Key, Item> = Pick<
  FlashListProps<unknown>,
  "ListHeaderComponent" | "ListEmptyComponent" | "refreshControl"
> & {
  ref?: Ref<SectionedListHandle>;
  sections: ListSection<Key, Item>[];
  /** Called only for sections in view. */
  describeSection: (section: ListSection<Key, Item>) => { title: string; detail: string };
  renderItem: (item: Item) => ReactElement;
};

/** A virtualized list with a title and one card for each section. */
export function SectionedList<Key extends string, Item extends { id: string }>({
  ref,
  sections,
  describeSection,
  renderItem,
  ...listProps
}: Props<Key, Item>): ReactElement {
  const listRef = useRef<FlashListRef<Row<Key, Item>>>(null);
  const rows = useMemo(() => sections.flatMap(buildSectionRows), [sections]);

  useImperativeHandle(ref, () => ({
    scrollToItem(id) {
      const index = rows.findIndex((row) => getRowKey(row) === id);
      if (index !== -1) {
        void listRef.current?.scrollToIndex({ index, animated: true, viewPosition: 0.7 });
      }
    },
  }));

  const renderRow = useCallback(
    ({ item: row }: { item: Row<Key, Item> }) =>
      row.type === "header" ? (
        <SectionHeader {...describeSection(row.section)} />
      ) : (
        <View className={getCardRowClassName(row)}>{renderItem(row.item)}</View>
      ),
    [describeSection, renderItem],
  );

  return (
    <FlashList
      {...LIST_PROPS}
      {...listProps}
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => row.type}
      renderItem={renderRow}
    />
  );
}

function buildSectionRows<Key, Item>(section: ListSection<Key, Item>): Row<Key, Item>[] {
  const itemRows = section.items.map((item, index): Row<Key, Item> => ({
    type: "item",
    item,
    isFirst: index === 0,
    isLast: index === section.items.length - 1,
  }));
  return [{ type: "header", section }, ...itemRows];
}

function getRowKey(row: Row<string, { id: string }>): string {
  return row.type === "header" ? row.section.key : row.item.id;
}

function SectionHeader({ title, detail }: { title: string; detail: string }): ReactElement {
  return (
    <View
      testID="section-header"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2 pt-5"
    >
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      <Text variant="mono" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}
