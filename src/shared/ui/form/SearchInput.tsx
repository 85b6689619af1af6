import { clsx } from "clsx";
import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { TextInput } from "./TextInput";

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  className?: string;
};

export function SearchInput({ label, className, ...inputProps }: Props): ReactElement {
  return (
    <View
      className={clsx(
        "min-h-control flex-row items-center rounded-full border border-border-strong bg-surface pl-4 pr-1",
        className,
      )}
    >
      <Icon name="search" color="textMuted" />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCorrect={false}
        returnKeyType="search"
        className="px-2.5"
      />
      {inputProps.value !== "" && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={20}
          color="borderStrong"
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </View>
  );
}
