import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Field } from "./Field";

type Props = {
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
  value,
  onPress,
  placeholder = "Choose",
  icon,
  onClear,
  accessory,
  ...fieldProps
}: Props): ReactElement {
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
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
