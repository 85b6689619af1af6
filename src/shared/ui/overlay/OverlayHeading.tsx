import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";

import { useCurrentOverlay } from "./OverlayContext";

type Props = { children: ReactNode; className?: string };

/** Takes screen reader focus when its overlay opens, and when one above it closes. */
export function OverlayHeading({ children, className }: Props): ReactElement {
  const { setScreenReaderFocus } = useRuntime().services;
  const { hasOpened, isActive } = useCurrentOverlay();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (hasOpened && isActive) setScreenReaderFocus(viewRef.current!);
  }, [hasOpened, isActive, setScreenReaderFocus]);

  return (
    <View ref={viewRef} accessible role="heading" className={className}>
      {children}
    </View>
  );
}
