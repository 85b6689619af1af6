import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useStore } from "zustand";

import { useRuntime } from "@/shared/RuntimeContext";
import { MAX_NOTICE_FONT_SCALE } from "@/shared/theme/layout";

import type { ToastContent } from "./createToastStore";
import { Text } from "./Text";

export function useShowToast(): (toast: ToastContent) => void {
  return useRuntime().toastStore.getState().showToast;
}

export function Toast(): ReactElement | null {
  const { toast, hideToast } = useStore(useRuntime().toastStore);

  // Depends on the object, so that a repeated message is announced again.
  useEffect(() => {
    if (toast === null) return;
    const undoHint = toast.onUndo ? ". Undo is available." : "";
    AccessibilityInfo.announceForAccessibility(toast.message + undoHint);
  }, [toast]);

  if (toast === null) return null;

  const { message, onUndo } = toast;
  return (
    <View role="status" className="min-h-control flex-row items-center rounded-input bg-primary">
      <Text maxFontScale={MAX_NOTICE_FONT_SCALE} color="onPrimary" className="flex-1 px-4 py-3">
        {message}
      </Text>
      {onUndo && (
        <Pressable
          role="button"
          className="justify-center self-stretch px-4 active:opacity-60"
          onPress={() => {
            hideToast();
            onUndo();
          }}
        >
          <Text
            maxFontScale={MAX_NOTICE_FONT_SCALE}
            variant="bodyStrong"
            color="onPrimary"
            className="underline"
          >
            Undo
          </Text>
        </Pressable>
      )}
    </View>
  );
}
