import { createStaticNavigation, DefaultTheme, type Theme } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";

import { useCurrentUser } from "@/shared/session/hooks";
import { useThemeColors } from "@/shared/theme/colors";

import { RootStack } from "./RootStack";

const Navigation = createStaticNavigation(RootStack);

export function RootNavigation({ onReady }: { onReady: () => void }): ReactElement {
  const { background } = useThemeColors();
  const theme = useMemo(
    (): Theme => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  // The key discards every screen's state when the account changes.
  return (
    <Navigation
      key={useCurrentUser()?.id}
      theme={theme}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    />
  );
}
