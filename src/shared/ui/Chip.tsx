import { clsx } from "clsx";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  className?: string;
};

/** One of several mutually exclusive options. */
export function Chip({ label, isSelected, onPress, icon, className }: ChipProps): ReactElement {
  const color = isSelected ? "onPrimary" : "text";
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={clsx(
        "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border active:opacity-70",
        icon ? "px-1.5" : "px-3.5",
        isSelected ? "border-primary bg-primary" : "border-border bg-surface",
        className,
      )}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant={isSelected ? "secondaryStrong" : "secondary"} color={color}>
        {label}
      </Text>
    </Pressable>
  );
}

/** A wrapping grid of chips. `label` is for screen readers. */
export function ChipGroup({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {children}
    </View>
  );
}
