import { type ReactElement, useMemo, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER_WIDTH } from "@/shared/theme/layout";
import { listCurrencies, searchCurrencies } from "@/shared/utils/currencies";

import { EmptyState } from "../EmptyState";
import { ListRow } from "../ListRow";
import { SearchInput } from "./SearchInput";
import { useCurrentOverlay } from "../overlay/OverlayContext";
import { Sheet } from "../overlay/Sheet";
import { VirtualizedCard } from "../VirtualizedCard";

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
      <VirtualizedCard
        items={matches}
        keyExtractor={(currency) => currency.code}
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: GUTTER_WIDTH,
          paddingBottom: Math.max(keyboardHeight, insets.bottom) + 16,
        }}
        ListEmptyComponent={
          <EmptyState
            icon="cash-outline"
            title="No currencies found"
            message="Try the country's name, or a code such as THB."
          />
        }
        renderItem={(item) => (
          <ListRow
            title={item.code}
            subtitle={item.name}
            accessory={item.code === selectedCode ? "checkmark" : undefined}
            onPress={() => {
              close();
              onSelect(item.code);
            }}
          />
        )}
      />
    </Sheet>
  );
}
