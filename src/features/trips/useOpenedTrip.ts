import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import type { Trip } from "@/shared/sync/entities";
import { useTrips } from "@/shared/sync/hooks";
import { useShowToast } from "@/shared/ui/Toast";

/** Returns the trip that a screen shows, and returns to the Dashboard when it is deleted. */
export function useOpenedTrip(tripId: string): Trip | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useShowToast();
  const trips = useTrips();
  const trip = trips?.find(({ id }) => id === tripId);
  const isDeleted = trips !== undefined && trip === undefined;

  useEffect(() => {
    if (!isDeleted || !isFocused) return;
    showToast({ message: "That trip has been deleted" });
    navigation.dispatch(StackActions.popToTop());
  }, [isDeleted, isFocused, navigation, showToast]);

  return trip;
}
