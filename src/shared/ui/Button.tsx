import { clsx } from "clsx";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import { type ColorName, useThemeColors } from "@/shared/theme/colors";
import { useIsNarrowLayout } from "@/shared/theme/layout";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

const VARIANTS = {
  primary: { className: "min-h-control bg-primary", color: "onPrimary" },
  secondary: { className: "min-h-control border border-border-strong", color: "text" },
  danger: { className: "min-h-control border border-border-strong", color: "danger" },
  link: { className: "min-h-11", color: "accent" },
} satisfies Record<string, { className: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Replaces the variant's text and icon colour. */
  color?: ColorName;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  color = VARIANTS[variant].color,
  icon,
  isDisabled = false,
  isLoading = false,
  className,
}: Props): ReactElement {
  const colors = useThemeColors();
  const pillPaddingClassName = useIsNarrowLayout() ? "px-3" : "px-5";
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70",
        VARIANTS[variant].className,
        variant === "link" ? "px-2" : pillPaddingClassName,
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
