import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";

/** A category's icon at the start of a row. */
export function IconTile({ name }: { name: IconName }): ReactElement {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent-subtle">
      <Icon name={name} color="accent" />
    </View>
  );
}
