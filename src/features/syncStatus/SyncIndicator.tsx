import type { ReactElement } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { useSyncStatus } from "@/shared/sync/hooks";
import { MAX_COMPACT_FONT_SCALE } from "@/shared/theme/layout";
import { Badge } from "@/shared/ui/Badge";
import { Icon } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

import { describeSyncStatus } from "./describeSyncStatus";

export function SyncIndicator(): ReactElement {
  const { label, icon, isWarning } = useSyncStatus(useShallow(describeSyncStatus));
  if (isWarning) return <Badge tone="warning" icon={icon} label={label} />;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color="textMuted" />
      <Text variant="secondary" color="textMuted" maxFontScale={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}
