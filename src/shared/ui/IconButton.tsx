import { clsx } from "clsx";
import type { ReactElement } from "react";
import { Pressable } from "react-native";

import type { ColorName } from "@/shared/theme/colors";

import { Icon, type IconName } from "./Icon";

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  className?: string;
};

export function IconButton({
  label,
  icon,
  onPress,
  color,
  size = 22,
  isDisabled,
  className,
}: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        isDisabled && "opacity-30",
        className,
      )}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

export function CloseButton({ onPress }: { onPress: () => void }): ReactElement {
  return <IconButton label="Close" icon="close" onPress={onPress} className="bg-surface-muted" />;
}
