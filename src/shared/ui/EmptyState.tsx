import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type Props = {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, illustration, children }: Props): ReactElement {
  return (
    <View className="items-center px-gutter py-8">
      {illustration && <View className="mb-4">{illustration}</View>}
      {icon && (
        <View className="mb-4 h-16 w-16 items-center justify-center rounded-full bg-accent-subtle">
          <Icon name={icon} size={28} color="accent" />
        </View>
      )}
      <Text role="heading" variant="sheetTitle" className="text-center">
        {title}
      </Text>
      <Text color="textMuted" className="mt-2 max-w-[310px] text-center">
        {message}
      </Text>
      {children && <View className="mt-5 min-w-44 gap-2">{children}</View>}
    </View>
  );
}
