import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { listCurrencies, searchCurrencies } from "@/shared/utils/currencies";

import { getCardRowClassName } from "../Card";
import { EmptyState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { SearchInput } from "./SearchInput";
import { useCurrentOverlay } from "../overlay/OverlayContext";
import { Sheet } from "../overlay/Sheet";

type Props = {
  selectedCode: string;
  /** Listed first, after `selectedCode`. */
  suggestedCodes?: readonly string[];
  onSelect: (code: string) => void;
};

export function CurrencySheet({ selectedCode, suggestedCodes, onSelect }: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState("");
  const currencies = useMemo(() => {
    const getRank = (code: string): number =>
      code === selectedCode ? 0 : suggestedCodes?.includes(code) ? 1 : 2;
    return listCurrencies().sort((left, right) => getRank(left.code) - getRank(right.code));
  }, [selectedCode, suggestedCodes]);
  const matches = searchCurrencies(currencies, query);

  return (
    <Sheet title="Currency" isFullHeight>
      <SearchInput
        label="Search currencies"
        placeholder="Currency or country"
        value={query}
        onChangeText={setQuery}
        className="mx-gutter mb-3"
      />
      <FlashList
        data={matches}
        keyExtractor={(currency) => currency.code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: 20,
          paddingBottom: Math.max(keyboardHeight, insets.bottom) + 16,
        }}
        ListEmptyComponent={
          <EmptyState
            icon="cash-outline"
            title="No currencies found"
            message="Try the country's name, or a code such as THB."
          />
        }
        renderItem={({ item, index }) => (
          <View
            className={getCardRowClassName({
              isFirst: index === 0,
              isLast: index === matches.length - 1,
            })}
          >
            <ListRow
              title={item.code}
              subtitle={item.name}
              accessory={item.code === selectedCode ? "checkmark" : undefined}
              onPress={() => {
                close();
                onSelect(item.code);
              }}
            />
          </View>
        )}
      />
    </Sheet>
  );
}
