import { useMutation } from "@tanstack/react-query";

import { hasErrorCode } from "@/shared/api/ApiError";
import type { ReportReason, Spot } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import type { ListRowProps } from "@/shared/ui/ListRow";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { MenuSheet } from "@/shared/ui/overlay/MenuSheet";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { useShowToast } from "@/shared/ui/Toast";
import { listKeys } from "@/shared/utils/collections";
import { quoteName } from "@/shared/utils/text";

import { deleteSpot, reportSpot, upvoteSpot } from "./api";
import { getSpotKey, useSpotCache } from "./useSpotCache";

const REPORT_OPTIONS: Record<ReportReason, Omit<ListRowProps, "onPress">> = {
  wrong: {
    icon: "help-circle-outline",
    title: "Wrong",
    subtitle: "The details or position aren't right",
  },
  closed: { icon: "lock-closed-outline", title: "Closed", subtitle: "It's no longer there" },
  offensive: { icon: "hand-left-outline", title: "Offensive", subtitle: "It's abusive or hateful" },
  spam: { icon: "megaphone-outline", title: "Spam", subtitle: "It's an advert, or made up" },
};

type SpotAction = { type: "upvote" | "delete" } | { type: "report"; reason: ReportReason };

type SpotActions = {
  addUpvote: () => void;
  openReportMenu: () => void;
  confirmDelete: () => void;
  pendingType: SpotAction["type"] | null;
  error: Error | null;
  retryAction: () => void;
};

/** The requests of the Spot detail sheet. Reporting and deleting close the sheet. */
export function useSpotActions(spot: Spot): SpotActions {
  const { api, queryClient, services } = useRuntime();
  const { storeWriteResult } = useSpotCache();
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const showToast = useShowToast();
  const { id, name } = spot;

  async function runAction(action: SpotAction): Promise<void> {
    switch (action.type) {
      case "upvote":
        await storeWriteResult(id, await upvoteSpot(api, id));
        services.playHapticEffect("selection");
        break;
      case "report":
        await reportSpot(api, id, action.reason);
        // The refresh that follows removes the spot if this report hid it.
        await storeWriteResult(id, spot);
        close();
        showToast({ message: "Thanks. Your report has been sent." });
        break;
      case "delete":
        await deleteSpot(api, id);
        await storeWriteResult(id, null);
        close();
        showToast({ message: `Deleted ${quoteName(name)}` });
    }
  }

  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: runAction,
    async onError(actionError) {
      if (hasErrorCode(actionError, "not_found")) {
        await queryClient.invalidateQueries({ queryKey: getSpotKey(id) });
      }
    },
  });

  function openReportMenu(): void {
    const options = listKeys(REPORT_OPTIONS).map((reason) => ({
      ...REPORT_OPTIONS[reason],
      onPress: () => mutate({ type: "report", reason }),
    }));
    openOverlay(<MenuSheet title="Report this spot" options={options} />);
  }

  function confirmDelete(): void {
    openOverlay(
      <Dialog
        title="Delete this spot?"
        message={`“${name}” and its up-votes will be removed for everyone. You can't undo this.`}
        actions={[
          { label: "Delete spot", variant: "danger", onPress: () => mutate({ type: "delete" }) },
        ]}
      />,
    );
  }

  return {
    addUpvote: () => mutate({ type: "upvote" }),
    openReportMenu,
    confirmDelete,
    pendingType: isPending ? variables.type : null,
    error,
    retryAction: () => variables && mutate(variables),
  };
}
