import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { View } from "react-native";

import { getCardRowClassName } from "./Card";
import { LIST_PROPS } from "./listProps";

type Props<Item> = Omit<FlashListProps<Item>, "data" | "renderItem"> & {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
};

/** A virtualized list whose rows form one card. */
export function VirtualizedCard<Item>({
  items,
  renderItem,
  ...listProps
}: Props<Item>): ReactElement {
  return (
    <FlashList
      {...LIST_PROPS}
      {...listProps}
      data={items}
      renderItem={({ item, index }) => (
        <View
          className={getCardRowClassName({
            isFirst: index === 0,
            isLast: index === items.length - 1,
          })}
        >
          {renderItem(item)}
        </View>
      )}
    />
  );
}
