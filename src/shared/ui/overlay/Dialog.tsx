import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { OverlayHeading } from "./OverlayHeading";
import { Button, type ButtonVariant } from "../Button";
import { Text } from "../Text";
import { Backdrop } from "./Backdrop";
import { useCurrentOverlay } from "./OverlayContext";

type DialogAction = { label: string; variant?: ButtonVariant; onPress: () => void };

type Props = {
  title: string;
  message: string;
  /** Each action closes the dialog before it runs. */
  actions?: DialogAction[];
  cancelLabel?: string;
};

export function Dialog({
  title,
  message,
  actions = [],
  cancelLabel = "Cancel",
}: Props): ReactElement {
  const { close, progress } = useCurrentOverlay();
  const appearanceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));

  return (
    <View className="flex-1 items-center justify-center px-6 py-14">
      <Backdrop onDismiss={close} />
      <Animated.View style={[{ width: "100%", maxWidth: 360, flexShrink: 1 }, appearanceStyle]}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={close}
          className="shrink overflow-hidden rounded-sheet border border-border bg-background"
        >
          <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-6">
            <OverlayHeading>
              <Text variant="sheetTitle">{title}</Text>
            </OverlayHeading>
            <Text color="textMuted" className="mb-3">
              {message}
            </Text>
            {actions.map(({ label, variant, onPress }) => (
              <Button
                key={label}
                label={label}
                variant={variant}
                onPress={() => {
                  close();
                  onPress();
                }}
              />
            ))}
            {actions.length > 0 ? (
              <Button
                label={cancelLabel}
                variant="link"
                color="text"
                onPress={close}
                className="-mb-2"
              />
            ) : (
              <Button label="OK" onPress={close} />
            )}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
