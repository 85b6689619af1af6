import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";

import { type ColorName, useThemeColors } from "@/shared/theme/colors";

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the enclosing control or the adjacent text supplies the label. */
export function Icon({ name, size = 20, color = "text" }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />;
}
