import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { useSignOut } from "@/features/auth/useSignOut";
import { SyncBanner } from "@/features/syncStatus/SyncBanner";
import { useCurrentUser } from "@/shared/session/hooks";
import { ListCard } from "@/shared/ui/Card";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import { ListRow } from "@/shared/ui/ListRow";
import { Screen } from "@/shared/ui/Screen";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { Text } from "@/shared/ui/Text";

export function SettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Screen title="Settings">
      <SyncBanner />
      <ScrollView contentContainerClassName="px-gutter pb-6">
        <SectionLabel title="Account" />
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={isSigningOut ? "Signing out…" : "Sign out"}
            accessory="chevron"
            onPress={signOut}
          />
        </ListCard>
        <Text variant="secondary" color="textMuted" className="mt-4 text-center">
          Signed in as {user?.email}
        </Text>
      </ScrollView>
      <FloatingArea />
    </Screen>
  );
}
