import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { OverlayHeading } from "./OverlayHeading";
import { CloseButton } from "../IconButton";
import { Text } from "../Text";
import { Backdrop } from "./Backdrop";
import { useCurrentOverlay } from "./OverlayContext";

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const TOP_MARGIN = 16;

type Props = {
  title: string;
  children: ReactNode;
  /** Replaces the title beside the Close button, for a sheet that shows its title in its body. */
  header?: ReactNode;
  /** Replaces closing, for a sheet that must ask first. */
  onDismiss?: () => void;
  /** For a sheet whose content changes height, such as search results. */
  isFullHeight?: boolean;
};

export function Sheet({
  title,
  children,
  header,
  onDismiss,
  isFullHeight = false,
}: Props): ReactElement {
  const { close, progress } = useCurrentOverlay();
  const dismiss = onDismiss ?? close;
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - TOP_MARGIN;
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragOffset.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismiss);
      }
    });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * maxHeight + dragOffset.get() }],
  }));

  return (
    <View className="flex-1 justify-end">
      <Backdrop onDismiss={dismiss} />
      <Animated.View style={positionStyle}>
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={dismiss}
          style={isFullHeight ? { height: maxHeight } : { maxHeight }}
          className="overflow-hidden rounded-t-sheet border-t border-border bg-background"
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-gutter pb-2 pt-2.5">
              <View className="h-[5px] w-10 self-center rounded-full bg-border-strong opacity-50" />
              <View className="mt-2 flex-row items-center gap-3">
                <OverlayHeading className="flex-1">
                  {header ?? <Text variant="sheetTitle">{title}</Text>}
                </OverlayHeading>
                <CloseButton onPress={dismiss} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
