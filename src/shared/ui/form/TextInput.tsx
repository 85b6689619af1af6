import { clsx } from "clsx";
import type { ReactElement, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useThemeColors } from "@/shared/theme/colors";
import { MAX_FONT_SCALE, TEXT_STYLES } from "@/shared/theme/typography";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A themed input without a frame. Its container draws the border and shows focus. */
export function TextInput({ className, style, ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx("min-w-0 flex-1 self-stretch py-3", className)}
      style={[
        TEXT_STYLES.input,
        { color: colors.text, outlineStyle: "solid", outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
