import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { ListCard } from "@/shared/ui/Card";
import { SearchInput } from "@/shared/ui/form/SearchInput";
import { ListRow } from "@/shared/ui/ListRow";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { useOpenOverlay } from "@/shared/ui/overlay/useOpenOverlay";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { SectionLabel } from "@/shared/ui/SectionLabel";
import type { MapRegion, Position } from "@/shared/utils/geo";
import { cleanLine } from "@/shared/utils/text";

import { getCountryName } from "./placeNames";
import { PlacePickerSheet } from "./PlacePickerSheet";
import { PlaceResults } from "./PlaceResults";
import { PositionPickerSheet } from "./PositionPickerSheet";
import { usePlaceSearch } from "./usePlaceSearch";

export type SelectedPlace = Position & { name: string; countryCode: string | null };

type Props = {
  title: string;
  initialQuery?: string;
  /** When given, "Pick on the map" is offered, and its map opens here. */
  pickerRegion?: MapRegion;
  /** Offered before anything is typed, and when search fails. */
  destinations?: SelectedPlace[];
  onSelectPlace: (place: SelectedPlace) => void;
  /** When given, the typed text can be used as a name without a position. */
  onSelectName?: (name: string) => void;
  /** When given, a point picked on the map needs no name, and is passed here. */
  onSelectPosition?: (position: Position) => void;
};

export function PlaceSearchSheet({
  title,
  initialQuery = "",
  pickerRegion,
  destinations = [],
  onSelectPlace,
  onSelectName,
  onSelectPosition,
}: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const openOverlay = useOpenOverlay();
  const [text, setText] = useState(initialQuery);
  const query = cleanLine(text);
  const search = usePlaceSearch(query);
  const isValidName = search.status !== "idle" && search.status !== "tooLong";
  const canUseName = onSelectName !== undefined && isValidName;
  const hasDestinations = destinations.length > 0;

  function selectPlace({ name, lat, lon, countryCode }: SelectedPlace): void {
    close();
    onSelectPlace({ name, lat, lon, countryCode });
  }

  function openPicker(initialRegion: MapRegion): void {
    openOverlay(
      onSelectPosition ? (
        <PositionPickerSheet
          initialRegion={initialRegion}
          onSelect={(position) => {
            close();
            onSelectPosition(position);
          }}
        />
      ) : (
        <PlacePickerSheet
          initialName={query}
          initialRegion={initialRegion}
          onSelect={(name, position) => selectPlace({ name, ...position, countryCode: null })}
        />
      ),
    );
  }

  return (
    <Sheet title={title} isFullHeight>
      <SearchInput
        label="Search places"
        placeholder={onSelectName ? "Search, or type any name" : "Town, island or park"}
        value={text}
        onChangeText={setText}
        autoFocus
        className="mx-gutter mb-3"
      />
      <ScrollBody>
        {(canUseName || pickerRegion) && (
          <ListCard>
            {canUseName && (
              <ListRow
                icon="create-outline"
                color="accent"
                title={`Use “${query}”`}
                subtitle="For a hostel, a street or a café"
                onPress={() => {
                  close();
                  onSelectName(query);
                }}
              />
            )}
            {pickerRegion && (
              <ListRow
                icon="map-outline"
                color="accent"
                title="Pick on the map"
                accessory="chevron"
                onPress={() => openPicker(pickerRegion)}
              />
            )}
          </ListCard>
        )}
        {!(hasDestinations && search.status === "idle") && (
          <PlaceResults search={search} onSelect={selectPlace} />
        )}
        {hasDestinations && (search.status === "idle" || search.status === "error") && (
          <DestinationList destinations={destinations} onSelect={selectPlace} />
        )}
      </ScrollBody>
    </Sheet>
  );
}

type DestinationListProps = {
  destinations: SelectedPlace[];
  onSelect: (place: SelectedPlace) => void;
};

function DestinationList({ destinations, onSelect }: DestinationListProps): ReactElement {
  return (
    <View>
      <SectionLabel title="On your trip" />
      <ListCard>
        {destinations.map((destination, index) => (
          <ListRow
            key={index}
            icon="trail-sign-outline"
            title={destination.name}
            subtitle={getCountryName(destination.countryCode)}
            onPress={() => onSelect(destination)}
          />
        ))}
      </ListCard>
    </View>
  );
}
