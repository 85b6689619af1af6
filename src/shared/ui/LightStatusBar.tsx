import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";

/** Light status bar text, for a screen that has a cover behind it. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
