import type { StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";

import { useCurrentUser } from "@/shared/session/hooks";
import { useTripRecords } from "@/shared/sync/hooks";
import { useCommitChanges } from "@/shared/sync/useCommitChanges";
import { getCurrencyOrDefault } from "@/shared/utils/currencies";

import { ExistingTripEditor } from "./ExistingTripEditor";
import { TripForm } from "./TripForm";
import { createEmptyFormValues, type TripFields } from "./tripFormSchema";
import { useOpenedTrip } from "./useOpenedTrip";

type Props = StaticScreenProps<{ tripId: string } | undefined>;

export function TripEditorScreen({ route }: Props): ReactElement {
  return route.params ? <ExistingTripLoader tripId={route.params.tripId} /> : <NewTripEditor />;
}

function ExistingTripLoader({ tripId }: { tripId: string }): ReactElement | null {
  const trip = useOpenedTrip(tripId);
  const items = useTripRecords("itineraryItem", tripId);
  return trip && items ? <ExistingTripEditor trip={trip} items={items} /> : null;
}

function NewTripEditor(): ReactElement {
  const commitChanges = useCommitChanges();
  const currency = getCurrencyOrDefault(useCurrentUser()?.defaultCurrency);
  const [tripId] = useState(randomUUID);
  const [isSaved, setIsSaved] = useState(false);

  async function createTrip(fields: TripFields): Promise<void> {
    setIsSaved(
      await commitChanges([{ entity: "trip", op: "create", record: { ...fields, id: tripId } }]),
    );
  }

  return (
    <TripForm
      title="New trip"
      tripId={tripId}
      defaultValues={createEmptyFormValues(currency)}
      isSaved={isSaved}
      onSubmit={createTrip}
    />
  );
}
