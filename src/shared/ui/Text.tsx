import { type ReactElement, useContext } from "react";
import { Text as NativeText, type TextProps, type TextStyle } from "react-native";

import { type ColorName, useThemeColors } from "@/shared/theme/colors";
import {
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  SystemFontScaleContext,
} from "@/shared/theme/layout";
import { TEXT_STYLES, type TextVariant } from "@/shared/theme/typography";

type Props = Omit<TextProps, "allowFontScaling" | "maxFontSizeMultiplier"> & {
  variant?: TextVariant;
  color?: ColorName;
  maxFontScale?: number;
};

export function Text({
  variant = "body",
  color = "text",
  maxFontScale = getDefaultMaxFontScale(variant),
  style,
  ...props
}: Props): ReactElement {
  const colors = useThemeColors();
  // On Android, `maxFontSizeMultiplier` limits the font size but not the line height.
  const exceedsMaxFontScale = useContext(SystemFontScaleContext) > maxFontScale;
  const textStyle = exceedsMaxFontScale
    ? scaleTextStyle(TEXT_STYLES[variant], maxFontScale)
    : TEXT_STYLES[variant];
  return (
    <NativeText
      allowFontScaling={!exceedsMaxFontScale}
      style={[textStyle, { color: colors[color] }, style]}
      {...props}
    />
  );
}

function getDefaultMaxFontScale(variant: TextVariant): number {
  const isTitle = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.sectionTitle.fontSize;
  return isTitle ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE;
}

function scaleTextStyle(style: TextStyle & { fontSize: number }, scale: number): TextStyle {
  const { fontSize, lineHeight } = style;
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
