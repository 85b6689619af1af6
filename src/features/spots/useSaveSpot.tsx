import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { ApiError } from "@/shared/api/ApiError";
import type { Spot } from "@/shared/api/types";
import { useRuntime } from "@/shared/RuntimeContext";
import { Dialog } from "@/shared/ui/overlay/Dialog";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";

import { createSpot, fetchDuplicateSpots, type SpotFields, updateSpot } from "./api";
import { describeSpotLimit } from "./describeSpotLimit";
import { useSpotCache } from "./useSpotCache";

const DUPLICATE_CHECK_FIELDS = ["name", "category", "lat", "lon"] as const;

type SaveRequest = { fields: SpotFields; isDuplicateAllowed: boolean };
type SaveResult = { status: "saved" | "duplicate"; spot: Spot };

type SpotSaver = {
  saveSpot: (fields: SpotFields) => void;
  isSaving: boolean;
  error: Error | null;
  /** Set when `error` is the daily limit. */
  limitMessage: string | null;
};

/** Creates a spot, or updates `existingSpot`. It asks first when a similar spot is nearby. */
export function useSaveSpot(
  existingSpot: Spot | undefined,
  onSaved: (spot: Spot) => void,
): SpotSaver {
  const { api, services } = useRuntime();
  const { storeWriteResult } = useSpotCache();
  const openOverlay = useOpenOverlay();
  // Every attempt sends the same id, so that a retry after a lost response adds no second spot.
  const [id] = useState(() => existingSpot?.id ?? randomUUID());
  const [limitMessage, setLimitMessage] = useState<string | null>(null);

  async function findDuplicate(fields: SpotFields): Promise<Spot | undefined> {
    if (DUPLICATE_CHECK_FIELDS.every((name) => fields[name] === existingSpot?.[name])) return;
    return (await fetchDuplicateSpots(api, fields)).find((spot) => spot.id !== id);
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn({ fields, isDuplicateAllowed }: SaveRequest): Promise<SaveResult> {
      const duplicate = isDuplicateAllowed ? undefined : await findDuplicate(fields);
      if (duplicate) return { status: "duplicate", spot: duplicate };
      const spot = existingSpot
        ? await updateSpot(api, id, fields)
        : await createSpot(api, id, fields);
      await storeWriteResult(id, spot);
      return { status: "saved", spot };
    },
    onMutate: () => setLimitMessage(null),
    onError(saveError) {
      if (!(saveError instanceof ApiError) || saveError.code !== "spot_limit_reached") return;
      setLimitMessage(
        describeSpotLimit(services.clock.getTime(), saveError.retryAfterSeconds ?? 0),
      );
    },
  });

  function confirmDuplicate(fields: SpotFields, duplicate: Spot): void {
    openOverlay(
      <Dialog
        title="Already on the map?"
        message={`“${duplicate.name}” is within 30 m and has a similar name. If yours is a different place, you can still save it.`}
        actions={[
          {
            label: "Save anyway",
            onPress: () => sendRequest({ fields, isDuplicateAllowed: true }),
          },
        ]}
        cancelLabel="Keep editing"
      />,
    );
  }

  function sendRequest(request: SaveRequest): void {
    mutate(request, {
      onSuccess: ({ status, spot }) =>
        status === "saved" ? onSaved(spot) : confirmDuplicate(request.fields, spot),
    });
  }

  return {
    saveSpot: (fields) => sendRequest({ fields, isDuplicateAllowed: false }),
    isSaving: isPending,
    error,
    limitMessage,
  };
}
