import type { ReactElement } from "react";
import { View } from "react-native";

import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";
import { Button } from "@/shared/ui/Button";
import { EmptyState } from "@/shared/ui/EmptyState";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import { SkeletonRows } from "@/shared/ui/SkeletonRows";

import { PostcardStack } from "./PostcardStack";

/** An account is only known to have no trips after its first pull. */
export function DashboardEmptyState({ onNewTrip }: { onNewTrip: () => void }): ReactElement {
  const { syncEngine } = useRuntime();
  const hasCompletedPull = useSyncStatus((status) => status.hasCompletedPull);
  const isDownloading = useSyncStatus((status) => status.isOnline && status.failure === null);

  if (!hasCompletedPull && isDownloading) {
    return (
      <View>
        <SectionLabel title="Getting your trips…" />
        <SkeletonRows label="Getting your trips" />
      </View>
    );
  }
  return (
    <View className="grow justify-center">
      {hasCompletedPull ? (
        <EmptyState
          illustration={<PostcardStack />}
          title="Plan your first trip"
          message="Pick the dates and a place or two. The rest can wait until you're on the road."
        >
          <Button icon="add" label="New trip" onPress={onNewTrip} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title="Your trips aren't here yet"
          message="They're safe in your account, and will download as soon as this phone can sync."
        >
          <Button label="Retry" onPress={syncEngine.requestSync} />
          <Button variant="link" label="New trip" onPress={onNewTrip} />
        </EmptyState>
      )}
    </View>
  );
}
