import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useRef } from "react";

import { useRuntime } from "@/shared/RuntimeContext";
import { useSyncStatus } from "@/shared/sync/hooks";
import { Banner } from "@/shared/ui/Banner";
import { Button } from "@/shared/ui/Button";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { RequestErrorBanner } from "@/shared/ui/RequestErrorBanner";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { Text } from "@/shared/ui/Text";
import { formatCount } from "@/shared/utils/text";
import { useToday } from "@/shared/utils/useClock";

import { downloadExport } from "./api";

export function ExportSheet(): ReactElement {
  const { api, services, syncEngine } = useRuntime();
  const today = useToday();
  const pendingChangeCount = useSyncStatus((status) => status.pendingChangeCount);
  const abortControllerRef = useRef<AbortController>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const {
    mutate: exportData,
    error,
    isPending,
    isSuccess,
  } = useMutation({
    async mutationFn() {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      await syncEngine.requestSync();
      const content = await downloadExport(api, signal);
      await services.fileSharing.shareJsonFile(
        `daypack-${today}.json`,
        JSON.stringify(content, null, 2),
      );
    },
  });
  const idleLabel = isSuccess ? "Download again" : "Download";

  return (
    <Sheet title="Download my data">
      <ScrollBody
        footer={
          <Button
            icon="download-outline"
            label={isPending ? "Preparing your file…" : idleLabel}
            onPress={exportData}
            isLoading={isPending}
          />
        }
      >
        <Text color="textMuted">
          Get one JSON file with your profile, trips, plans, packing lists, expenses and spots. You
          choose where to save or send it.
        </Text>
        {pendingChangeCount > 0 && (
          <Banner
            tone="warning"
            message={`The file leaves out ${formatCount(pendingChangeCount, "change")} until this phone has synced.`}
          />
        )}
        {isSuccess && (
          <Banner tone="success" icon="checkmark-circle" message="Your file is ready." />
        )}
        <RequestErrorBanner error={error} onRetry={exportData} />
      </ScrollBody>
    </Sheet>
  );
}
