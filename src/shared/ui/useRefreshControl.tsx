import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useThemeColors } from "@/shared/theme/colors";

/** Returns a list's `refreshControl`, which spins until `refresh` settles. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const colors = useThemeColors();
  const { mutate, isPending } = useMutation({ mutationFn: () => refresh() });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
