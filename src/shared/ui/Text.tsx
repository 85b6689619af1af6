import type { ReactElement } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { type ColorName, useThemeColors } from "@/shared/theme/colors";
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from "@/shared/theme/typography";

type Props = TextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = "body", color = "text", style, ...props }: Props): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
