import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import { useShadowStyle } from "@/shared/theme/colors";
import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";

import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = { label: string; onPress: () => void; isLabelVisible?: boolean };

export function FloatingButton({ label, onPress, isLabelVisible = false }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={useShadowStyle()}
      className={clsx(
        "min-h-[60px] min-w-[60px] flex-row items-center justify-center gap-2 self-end rounded-full border-2 border-background bg-primary active:opacity-80",
        isLabelVisible && "px-5",
      )}
    >
      <Icon name="add" size={26} color="onPrimary" />
      {isLabelVisible && (
        <Text variant="bodyStrong" color="onPrimary" maxFontScale={MAX_COMPACT_FONT_SCALE}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
