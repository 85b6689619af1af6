import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./Text";

type Props = { title: string; headerAccessory?: ReactNode; children: ReactNode };

/** A full screen with a large title below the status bar. */
export function Screen({ title, headerAccessory, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center justify-between gap-3 px-gutter pb-2 pt-3">
        <Text role="heading" variant="screenTitle" className="shrink">
          {title}
        </Text>
        {headerAccessory}
      </View>
      {children}
    </View>
  );
}
