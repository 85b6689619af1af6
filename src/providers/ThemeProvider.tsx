import type { ReactElement, ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, ThemeColorsContext } from "@/shared/theme/colors";
import { SystemFontScaleContext } from "@/shared/theme/layout";

/** Subscribes once to the system's colour scheme and text size, which every `Text` reads. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const colors = useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
  const { fontScale } = useWindowDimensions();
  return (
    <ThemeColorsContext value={colors}>
      <SystemFontScaleContext value={fontScale}>{children}</SystemFontScaleContext>
    </ThemeColorsContext>
  );
}
