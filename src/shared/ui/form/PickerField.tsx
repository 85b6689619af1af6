import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from "react";
import { Pressable, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { ScrollToViewContext } from "../ScrollBody";
import { Text } from "../Text";
import { Field } from "./Field";

type Props = {
  /** For react-hook-form, which calls `focus` on the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
  label: string;
  /** The text for the chosen value, or null to show `placeholder`. */
  value: string | null;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  onClear?: () => void;
  accessory?: ReactNode;
  error?: string;
  isInvalid?: boolean;
  className?: string;
};

/** A field whose value is chosen in a sheet. */
export function PickerField({
  ref,
  value,
  onPress,
  placeholder = "Choose",
  icon,
  onClear,
  accessory,
  ...fieldProps
}: Props): ReactElement {
  const { label } = fieldProps;
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    async focus() {
      // While the keyboard hides, `ScrollBody` restores its earlier offset.
      await KeyboardController.dismiss();
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <Field ref={viewRef} {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-2 self-stretch py-1 pl-3.5 pr-1 active:opacity-60"
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <Text
          variant="input"
          color={value === null ? "textMuted" : "text"}
          numberOfLines={2}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        {!icon && (
          <View className="-ml-2 pr-1.5">
            <Icon name="chevron-down" size={16} color="textMuted" />
          </View>
        )}
      </Pressable>
      {accessory}
      {onClear && value !== null && (
        <IconButton
          label={`Clear ${label.toLowerCase()}`}
          icon="close-circle"
          size={20}
          color="borderStrong"
          onPress={onClear}
        />
      )}
    </Field>
  );
}
