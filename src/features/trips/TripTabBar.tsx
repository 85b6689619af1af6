import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { TAB_ROLE } from "@/shared/ui/tabRole";
import { Text } from "@/shared/ui/Text";

export const TRIP_TAB_BAR_HEIGHT = 48;
const TRIP_TABS = ["Itinerary", "Packing", "Budget"] as const;

export type TripTab = (typeof TRIP_TABS)[number];

export function TripTabBar({
  activeTab,
  onSelect,
}: {
  activeTab: TripTab;
  onSelect: (tab: TripTab) => void;
}): ReactElement {
  return (
    <View
      role="tablist"
      style={{ height: TRIP_TAB_BAR_HEIGHT }}
      className="flex-row border-b border-border px-gutter"
    >
      {TRIP_TABS.map((tab) => {
        const isActive = tab === activeTab;
        return (
          <Pressable
            key={tab}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={() => onSelect(tab)}
            className={clsx(
              "-mb-px flex-1 items-center justify-center border-b-2 active:opacity-60",
              isActive ? "border-accent" : "border-transparent",
            )}
          >
            <Text
              variant={isActive ? "bodyStrong" : "body"}
              color={isActive ? "text" : "textMuted"}
              maxFontScale={MAX_COMPACT_FONT_SCALE}
            >
              {tab}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
