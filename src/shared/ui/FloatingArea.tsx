import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER_WIDTH } from "@/shared/theme/layout";

import { Toast } from "./Toast";

/** Bottom padding that lets a list's last row scroll clear of a floating button. */
export const FLOATING_AREA_CLEARANCE = 128;

type Props = {
  children?: ReactNode;
  /** Whether the screen has its own bar below, which already covers the safe area. */
  hasBottomBar?: boolean;
};

/**
 * Stacks the current toast above a screen's floating buttons, so that Undo never appears where a
 * button has just been. Every screen with toasts has one.
 */
export function FloatingArea({ children, hasBottomBar = false }: Props): ReactElement {
  const isFocused = useIsFocused();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.area, { bottom: 16 + (hasTabBar || hasBottomBar ? 0 : insets.bottom) }]}>
      {isFocused && <Toast />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    left: GUTTER_WIDTH,
    right: GUTTER_WIDTH,
    gap: 12,
    pointerEvents: "box-none",
  },
});
