import { type ReactElement, useState } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";
import { useThemeColors } from "@/shared/theme/colors";

/** Returns the `refreshControl` for a list of synced records: pulling down syncs. */
export function useSyncRefreshControl({
  isEnabled = true,
}: { isEnabled?: boolean } = {}): ReactElement<RefreshControlProps> {
  const { syncEngine } = useRuntime();
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    await syncEngine.requestSync();
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      enabled={isEnabled}
      refreshing={isRefreshing}
      onRefresh={refreshRecords}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
