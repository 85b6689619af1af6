import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { RootNavigation } from "@/navigation/RootNavigation";
import { ErrorScreen } from "@/providers/ErrorScreen";
import { RuntimeProvider } from "@/providers/RuntimeProvider";
import { ThemeProvider } from "@/providers/ThemeProvider";
import type { DeviceServices } from "@/shared/device/DeviceServices";
import { FONT_FILES } from "@/shared/theme/fontFiles";
import { ICON_FONT_FILES } from "@/shared/ui/Icon";
import { OverlayHost } from "@/shared/ui/overlay/OverlayHost";

void preventAutoHideAsync();

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT_FILES });
  return (
    <ThemeProvider>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <ErrorBoundary FallbackComponent={ErrorScreen}>
              <RuntimeProvider services={services}>
                <OverlayHost>
                  {(areFontsLoaded || fontError) && <RootNavigation onReady={hideSplashScreen} />}
                </OverlayHost>
              </RuntimeProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
