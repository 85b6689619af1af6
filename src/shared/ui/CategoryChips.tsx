import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { useIsTextLarge, useIsWideLayout } from "@/shared/theme/layout";
import { listKeys } from "@/shared/utils/collections";

import { Chip, ChipGroup } from "./Chip";
import { type IconName } from "./Icon";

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
  const categories = listKeys(options);
  const isTextLarge = useIsTextLarge();
  const hasThreeColumns = useIsWideLayout() && categories.length % 3 === 0;
  return (
    <ChipGroup label="Category">
      {categories.map((category) => (
        <Chip
          key={category}
          {...options[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
          className={clsx(
            "grow",
            hasThreeColumns ? "min-w-[30%]" : "min-w-[47%]",
            !isTextLarge && "basis-0",
          )}
        />
      ))}
    </ChipGroup>
  );
}
