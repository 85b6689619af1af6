import type { ReactElement } from "react";
import { View } from "react-native";

import { useIsNarrowLayout } from "@/shared/theme/layout";
import { Button } from "@/shared/ui/Button";
import { IconButton } from "@/shared/ui/IconButton";
import { ProgressBar } from "@/shared/ui/ProgressBar";
import { Text } from "@/shared/ui/Text";

import { formatProgress, type PackingProgress } from "./packingProgress";

type Props = { progress: PackingProgress; onCopy: () => void; onOpenMenu: () => void };

export function PackingSummary({ progress, onCopy, onOpenMenu }: Props): ReactElement {
  // "Copy from trip" is also in the menu.
  const hasCopyButton = !useIsNarrowLayout();
  const hasItems = progress.itemCount > 0;
  return (
    <View className="gap-1 pt-2.5">
      <View className="min-h-11 flex-row items-center">
        <Text variant="sheetTitle" className="flex-1">
          {formatProgress(progress)} <Text variant="tagline">packed</Text>
        </Text>
        {hasItems && hasCopyButton && (
          <Button variant="link" icon="copy-outline" label="Copy from trip" onPress={onCopy} />
        )}
        {hasItems && (
          <IconButton
            label="List options"
            icon="ellipsis-horizontal"
            size={18}
            color="textMuted"
            onPress={onOpenMenu}
            className="-mr-3"
          />
        )}
      </View>
      {hasItems && (
        <ProgressBar label="Packed" percent={(100 * progress.packedCount) / progress.itemCount} />
      )}
    </View>
  );
}
