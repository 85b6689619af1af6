import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { useSignOut } from "@/features/auth/useSignOut";
import { describeSyncStatus } from "@/features/syncStatus/describeSyncStatus";
import { SyncBanner } from "@/features/syncStatus/SyncBanner";
import { SyncSheet } from "@/features/syncStatus/SyncSheet";
import { useServerFeature } from "@/shared/api/useServerFeature";
import { useCurrentUser } from "@/shared/session/hooks";
import { useSyncStatus } from "@/shared/sync/hooks";
import { ListCard } from "@/shared/ui/Card";
import { FloatingArea } from "@/shared/ui/FloatingArea";
import { ListRow } from "@/shared/ui/ListRow";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { Screen } from "@/shared/ui/Screen";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { Text } from "@/shared/ui/Text";

import { DeleteAccountSheet } from "./DeleteAccountSheet";
import { ExportSheet } from "./ExportSheet";
import { ProfileSection } from "./ProfileSection";

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const user = useCurrentUser();
  const syncLabel = useSyncStatus((status) => describeSyncStatus(status).label);
  const isExportEnabled = useServerFeature("dataExport");
  const { signOut, isSigningOut } = useSignOut();

  return (
    <Screen title="Settings">
      <SyncBanner />
      <ScrollView contentContainerClassName="px-gutter pb-6">
        <SectionLabel title="Profile" />
        {user && <ProfileSection user={user} />}

        <SectionLabel title="Your data" />
        <ListCard className="mb-3">
          <ListRow
            icon="sync-outline"
            title="Sync"
            value={syncLabel}
            accessory="chevron"
            onPress={() => openOverlay(<SyncSheet />)}
          />
          {isExportEnabled && (
            <ListRow
              icon="download-outline"
              title="Download my data"
              accessory="chevron"
              onPress={() => openOverlay(<ExportSheet />)}
            />
          )}
          <ListRow
            icon="shield-checkmark-outline"
            title="Privacy and credits"
            accessory="chevron"
            onPress={() => navigation.navigate("Privacy")}
          />
        </ListCard>

        <SectionLabel title="Account" />
        <ListCard>
          <ListRow
            icon="log-out-outline"
            title={isSigningOut ? "Signing out…" : "Sign out"}
            accessory="chevron"
            onPress={signOut}
          />
          <ListRow
            icon="trash-outline"
            color="danger"
            title="Delete my account and data"
            accessory="chevron"
            onPress={() => openOverlay(<DeleteAccountSheet />)}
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
