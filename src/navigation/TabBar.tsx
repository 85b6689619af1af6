import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { Icon } from "@/shared/ui/Icon";
import { TAB_ROLE } from "@/shared/ui/tabRole";
import { Text } from "@/shared/ui/Text";

const TAB_ICONS = { Trips: "trail-sign", Spots: "map", Settings: "settings" } as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const icon = TAB_ICONS[name as keyof typeof TAB_ICONS];
        const color = isSelected ? "text" : "textMuted";
        return (
          <Pressable
            key={key}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-0.5 py-2 active:opacity-60"
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text
              variant={isSelected ? "captionStrong" : "caption"}
              color={color}
              maxFontScale={MAX_COMPACT_FONT_SCALE}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
