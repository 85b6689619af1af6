import type { ReactElement } from "react";
import { View } from "react-native";

import { getCountryName } from "@/features/places/placeNames";
import type { Destination } from "@/shared/api/types";
import { Text } from "@/shared/ui/Text";

type Props = { destination: Destination; index: number; numberOfLines?: number };

export function DestinationLabel({ destination, index, numberOfLines }: Props): ReactElement {
  const countryName = getCountryName(destination.countryCode);
  return (
    <View className="flex-row items-center pl-4">
      <Text variant="mono" color="accent" className="min-w-7 pr-1.5">
        {index + 1}
      </Text>
      <Text variant="bodyStrong" numberOfLines={numberOfLines} className="flex-1">
        {destination.name}{" "}
        {countryName !== destination.name && (
          <Text variant="secondary" color="textMuted">
            {countryName}
          </Text>
        )}
      </Text>
    </View>
  );
}
