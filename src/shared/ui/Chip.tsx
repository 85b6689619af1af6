import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { listKeys } from "@/shared/utils/collections";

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
        "min-h-11 flex-row items-center justify-center gap-1.5 rounded-full border active:opacity-70",
        icon ? "px-2.5" : "px-4",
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

/** The label and icon of each category, in display order. */
export type CategoryOptions<Category extends string> = Record<
  Category,
  { label: string; icon: IconName }
>;

type CategoryChipsProps<Category extends string, Value> = {
  options: CategoryOptions<Category>;
  value: Value;
  onChange: (value: Value) => void;
};

/** A scrolling row of "All" and each category. A null value means all. */
export function CategoryFilter<Category extends string>({
  options,
  value,
  onChange,
}: CategoryChipsProps<Category, Category | null>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {listKeys(options).map((category) => (
        <Chip
          key={category}
          label={options[category].label}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

/** A wrapping grid for choosing a record's category in a form. */
export function CategoryPicker<Category extends string>({
  options,
  value,
  onChange,
}: CategoryChipsProps<Category, Category>): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category" className="flex-row flex-wrap gap-2">
      {listKeys(options).map((category) => (
        <Chip
          key={category}
          {...options[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
          className="min-w-[30%] grow"
        />
      ))}
    </View>
  );
}
