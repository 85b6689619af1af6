import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCurrentUser } from "@/shared/session/hooks";
import { getCoverPalette } from "@/shared/theme/colors";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { IconButton } from "@/shared/ui/IconButton";
import { LightStatusBar } from "@/shared/ui/LightStatusBar";
import { Text } from "@/shared/ui/Text";
import { clampValue } from "@/shared/utils/collections";

import { CredentialsForm } from "./CredentialsForm";

/** Istanbul to Kathmandu. */
const COVER_ROUTE = [
  { lat: 41.0, lon: 29.0 },
  { lat: 41.7, lon: 44.8 },
  { lat: 32.7, lon: 51.7 },
  { lat: 39.7, lon: 67.0 },
  { lat: 28.6, lon: 77.2 },
  { lat: 27.7, lon: 85.3 },
];
const PALETTE = getCoverPalette(0);
/** The cover takes what the form leaves, so that "Create an account" is in view on a short screen. */
const FORM_HEIGHT = 440;
const MIN_COVER_HEIGHT = 120;
const MAX_COMPACT_COVER_HEIGHT = 230;
const MAX_COVER_HEIGHT = 330;
/** Keeps the submit button above the keyboard while the password field has focus. */
const KEYBOARD_OFFSET = 140;

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const coverHeight = clampValue(
    height - insets.bottom - FORM_HEIGHT,
    insets.top + MIN_COVER_HEIGHT,
    MAX_COVER_HEIGHT,
  );
  // A compact cover has room for either the route or the Close button.
  const isCoverCompact = coverHeight <= MAX_COMPACT_COVER_HEIGHT;
  const hasExpiredSession = useCurrentUser() !== null;
  // The light status bar needs a dark background once the cover has scrolled away.
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View className="flex-1 bg-background">
      <LightStatusBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 16 }}
      >
        <View className="justify-end px-gutter pb-5" style={{ height: coverHeight }}>
          <RouteCover
            route={hasExpiredSession && isCoverCompact ? [] : COVER_ROUTE}
            palette={PALETTE}
            layout={isCoverCompact ? COVER_LAYOUTS.signInCompact : COVER_LAYOUTS.signIn}
          />
          {hasExpiredSession && (
            <View className="absolute right-4" style={{ top: insets.top + 8 }}>
              <IconButton
                label="Close"
                icon="close"
                color="coverText"
                onPress={navigation.goBack}
                className="bg-scrim"
              />
            </View>
          )}
          <Text role="heading" variant="display" color="coverText" maxFontScale={1.2}>
            Daypack
          </Text>
          <Text variant="tagline" color="coverText" maxFontScale={1.2}>
            {hasExpiredSession ? "Sign in again to sync." : "Your whole trip, signal or not."}
          </Text>
        </View>
        <CredentialsForm />
      </KeyboardAwareScrollView>
      {isScrolled && (
        <View
          className="absolute inset-x-0 top-0"
          style={{ height: insets.top, backgroundColor: PALETTE.water }}
        />
      )}
    </View>
  );
}
