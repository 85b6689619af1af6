import { type ReactElement, useEffect } from "react";
import { BackHandler, Platform, Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useCurrentOverlay } from "./OverlayContext";

/** Dims the screen behind an overlay. A tap on it, or Android's back button, calls `onDismiss`. */
export function Backdrop({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { isActive, progress } = useCurrentOverlay();
  const opacityStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (Platform.OS !== "android" || !isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onDismiss]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, opacityStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onDismiss()}
        className="flex-1 bg-scrim"
      />
    </Animated.View>
  );
}
