import type { ReactElement } from "react";
import { View } from "react-native";

import { ListCard } from "./Card";

const TITLE_WIDTHS = ["55%", "70%", "45%", "60%"] as const;

/** Stands in for a list that is loading from the network. */
export function SkeletonRows({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <ListCard>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} className="h-16 flex-row items-center gap-3 px-4">
            <View className="h-9 w-9 rounded-xl bg-surface-muted" />
            <View className="flex-1 gap-2">
              <View className="h-3 rounded-full bg-surface-muted" style={{ width }} />
              <View className="h-2.5 w-1/3 rounded-full bg-surface-muted" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}
