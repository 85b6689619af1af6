import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export const TONE_BACKGROUND_CLASSES = {
  accent: "bg-accent-subtle",
  success: "bg-success-subtle",
  warning: "bg-warning-subtle",
  danger: "bg-danger-subtle",
};

export type Tone = keyof typeof TONE_BACKGROUND_CLASSES;

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = "accent", icon }: Props): ReactElement {
  return (
    <View
      className={clsx(
        "flex-row items-center gap-1 rounded-full px-2.5 py-1",
        TONE_BACKGROUND_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="captionStrong" color={tone} maxFontScale={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
