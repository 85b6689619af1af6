import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { View } from "react-native";

import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <View className="flex-1 justify-center bg-background">
      <EmptyState
        icon="trail-sign-outline"
        title="Something went wrong"
        message="Everything you saved is still on this phone. If this keeps happening, check that it has free storage."
      >
        <Button label="Retry" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
