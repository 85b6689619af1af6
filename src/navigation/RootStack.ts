import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { SignInScreen } from "@/features/auth/SignInScreen";
import { PrivacyScreen } from "@/features/settings/PrivacyScreen";
import { TripDetailScreen } from "@/features/trips/TripDetailScreen";
import { TripEditorScreen } from "@/features/trips/TripEditorScreen";
import { useCurrentUser } from "@/shared/session/hooks";

import { HomeTabs } from "./HomeTabs";

const useIsSignedIn = (): boolean => useCurrentUser() !== null;
const useIsSignedOut = (): boolean => useCurrentUser() === null;

// Editors slide up as ordinary cards, because a native modal would cover the overlay host.
const EDITOR_OPTIONS = { animation: "slide_from_bottom", gestureEnabled: false } as const;

export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Home: HomeTabs,
        Privacy: PrivacyScreen,
        // Closing a swiped packing row must not go back, so iOS swipes back only from the edge.
        TripDetail: { screen: TripDetailScreen, options: { fullScreenGestureEnabled: false } },
        TripEditor: { screen: TripEditorScreen, options: EDITOR_OPTIONS },
        SignInAgain: { screen: SignInScreen, options: EDITOR_OPTIONS },
      },
    },
    SignedOut: { if: useIsSignedOut, screens: { SignIn: SignInScreen } },
  },
});

type RootStackType = typeof RootStack;

// Types `useNavigation` in every feature, without an import of this module.
declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
