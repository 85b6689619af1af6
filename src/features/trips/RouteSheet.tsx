import type { ReactElement } from "react";
import { View } from "react-native";

import type { Trip } from "@/shared/sync/entities";
import { getTripPalette } from "@/shared/theme/colors";
import { ListCard } from "@/shared/ui/Card";
import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { RouteCover } from "@/shared/ui/cover/RouteCover";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";

import { DestinationLabel } from "./DestinationLabel";

export function RouteSheet({ trip }: { trip: Trip }): ReactElement {
  return (
    <Sheet title="Your route">
      <ScrollBody>
        <ListCard>
          <View className="h-[124px]">
            <RouteCover
              route={trip.destinations}
              palette={getTripPalette(trip.id)}
              layout={COVER_LAYOUTS.editor}
            />
          </View>
          {trip.destinations.map((destination, index) => (
            <View key={destination.id} className="py-3.5 pr-4">
              <DestinationLabel destination={destination} index={index} />
            </View>
          ))}
        </ListCard>
      </ScrollBody>
    </Sheet>
  );
}
