import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { ColorName } from "@/shared/theme/colors";
import { useIsTextLarge } from "@/shared/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export type ListRowProps = {
  title: string;
  onPress: () => void;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: ColorName;
  accessory?: "chevron" | "checkmark";
};

export function ListRow({
  title,
  onPress,
  subtitle,
  value,
  icon,
  color,
  accessory,
}: ListRowProps): ReactElement {
  const isStacked = useIsTextLarge();
  const trailingText = isStacked ? undefined : value;
  const secondaryText = subtitle ?? (isStacked ? value : undefined);
  const label = [title, subtitle, value, accessory === "checkmark" && "selected"]
    .filter(Boolean)
    .join(", ");
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-surface-muted"
    >
      {icon && <Icon name={icon} size={22} color={color} />}
      <View className={trailingText ? "max-w-[60%]" : "flex-1"}>
        <Text variant={subtitle ? "bodyStrong" : "body"} color={color}>
          {title}
        </Text>
        {secondaryText ? (
          <Text variant="secondary" color="textMuted">
            {secondaryText}
          </Text>
        ) : null}
      </View>
      {trailingText ? (
        <Text color="textMuted" numberOfLines={1} className="flex-1 text-right">
          {trailingText}
        </Text>
      ) : null}
      {accessory === "chevron" && <Icon name="chevron-forward" size={18} color="borderStrong" />}
      {accessory === "checkmark" && <Icon name="checkmark" color="accent" />}
    </Pressable>
  );
}
