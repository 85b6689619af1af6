import { clsx } from "clsx";
import {
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";

import { useThemeColors } from "@/shared/theme/colors";
import { MAX_FONT_SCALE } from "@/shared/theme/layout";
import { TEXT_STYLES } from "@/shared/theme/typography";

import { OverlayContext } from "../overlay/OverlayContext";

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** Lets a delayed `autoFocus` detect that some input has had focus since it mounted. */
let focusEventCount = 0;

function recordFocusEvent(): void {
  focusEventCount += 1;
}

/** A themed input without a frame. Its container draws the border and shows focus. */
export function TextInput({
  ref,
  autoFocus,
  onFocus,
  className,
  style,
  ...props
}: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const inputRef = useRef<NativeTextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!, []);

  // Keyboard avoidance measures an input when it gains focus, so its sheet must have stopped moving.
  const overlay = useContext(OverlayContext);
  const canFocus = overlay === null || (overlay.hasOpened && overlay.isActive);
  const [focusEventCountAtMount] = useState(focusEventCount);
  useEffect(() => {
    if (autoFocus && canFocus && focusEventCount === focusEventCountAtMount) {
      inputRef.current?.focus();
    }
  }, [autoFocus, canFocus, focusEventCountAtMount]);

  return (
    <NativeTextInput
      ref={inputRef}
      onFocus={(event) => {
        recordFocusEvent();
        onFocus?.(event);
      }}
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
