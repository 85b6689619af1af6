import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, Pressable, View } from "react-native";

import { useShadowStyle, useThemeColors } from "@/shared/theme/colors";
import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

type SearchButtonProps = { placeName: string | undefined; onPress: () => void };

/** Looks like a search box, and opens place search. */
export function SearchButton({ placeName, onPress }: SearchButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={placeName ? `Search places: ${placeName}` : "Search places"}
      onPress={() => onPress()}
      className="mx-gutter min-h-control flex-row items-center gap-2.5 rounded-full border border-border-strong bg-surface px-4 active:bg-surface-muted"
    >
      <Icon name="search" color="textMuted" />
      <Text
        variant="input"
        color={placeName ? "text" : "textMuted"}
        numberOfLines={1}
        className="flex-1"
      >
        {placeName ?? "Search places"}
      </Text>
    </Pressable>
  );
}

type MapButtonProps = {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
};

/** One opaque bar, so that no list text shows between its buttons. */
export function MapToolbar({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      style={useShadowStyle()}
      className="w-full max-w-[330px] flex-row flex-wrap self-center rounded-sheet border border-border-strong bg-surface p-1"
    >
      {children}
    </View>
  );
}

/** A button for `MapToolbar`, narrow enough for three in a row. */
export function MapButton({
  label,
  icon,
  onPress,
  isDisabled = false,
  isLoading = false,
}: MapButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-full px-2.5 active:bg-surface-muted",
        isDisabled && "opacity-40",
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name={icon} color="accent" />
      )}
      <Text variant="bodyStrong" maxFontScale={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A short status line that stays legible over the map. */
export function MapCaption({ text }: { text: string }): ReactElement {
  return (
    <View className="shrink rounded-full border border-border bg-surface px-3 py-1">
      <Text variant="captionStrong" color="textMuted" maxFontScale={MAX_COMPACT_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}
