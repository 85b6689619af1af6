import type { ReactElement } from "react";
import { View } from "react-native";

import { formatSpending } from "@/features/budget/formatSpending";
import { useExpenseSumsByTrip } from "@/features/budget/queries";
import { formatProgress, useProgressByTrip } from "@/features/packing/packingProgress";
import type { Trip } from "@/shared/sync/entities";
import { Icon, type IconName } from "@/shared/ui/Icon";
import { Text } from "@/shared/ui/Text";

export function TripStatistics({ trip }: { trip: Trip }): ReactElement {
  const progressByTrip = useProgressByTrip();
  const sumsByTrip = useExpenseSumsByTrip();
  return (
    <View className="mt-1 min-h-[18px] flex-row flex-wrap gap-x-3.5">
      {progressByTrip && (
        <Statistic
          icon="bag-check-outline"
          label="Packed"
          value={formatProgress(progressByTrip.get(trip.id))}
        />
      )}
      {sumsByTrip && (
        <Statistic
          icon="wallet-outline"
          label="Spent"
          value={formatSpending(sumsByTrip.get(trip.id) ?? [], trip.currency, trip.budget)}
        />
      )}
    </View>
  );
}

function Statistic({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: string;
}): ReactElement {
  return (
    <View
      role="img"
      aria-label={`${label} ${value}`}
      className="shrink flex-row items-center gap-1.5"
    >
      <Icon name={icon} size={16} color="textMuted" />
      <Text variant="secondary" color="textMuted" className="shrink">
        {value}
      </Text>
    </View>
  );
}
