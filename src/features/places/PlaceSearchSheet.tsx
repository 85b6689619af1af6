import { type ReactElement, useState } from "react";

import { ListCard } from "@/shared/ui/Card";
import { SearchInput } from "@/shared/ui/form/SearchInput";
import { ListRow } from "@/shared/ui/ListRow";
import { useCurrentOverlay } from "@/shared/ui/overlay/OverlayContext";
import { Sheet } from "@/shared/ui/overlay/Sheet";
import { ScrollBody } from "@/shared/ui/ScrollBody";
import { cleanText } from "@/shared/utils/text";

import { PlaceResults } from "./PlaceResults";
import { usePlaceSearch } from "./usePlaceSearch";

export type SelectedPlace = { name: string; lat: number; lon: number; countryCode: string | null };

type Props = {
  title: string;
  initialQuery?: string;
  onSelectPlace: (place: SelectedPlace) => void;
  /** When given, the typed text can be used as a name without a position. */
  onSelectName?: (name: string) => void;
};

export function PlaceSearchSheet({
  title,
  initialQuery = "",
  onSelectPlace,
  onSelectName,
}: Props): ReactElement {
  const { close } = useCurrentOverlay();
  const [text, setText] = useState(initialQuery);
  const query = cleanText(text);
  const search = usePlaceSearch(query);
  const isValidName = search.status !== "idle" && search.status !== "tooLong";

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
        {onSelectName && isValidName && (
          <ListCard>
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
          </ListCard>
        )}
        <PlaceResults
          search={search}
          onSelect={({ name, lat, lon, countryCode }) => {
            close();
            onSelectPlace({ name, lat, lon, countryCode });
          }}
        />
      </ScrollBody>
    </Sheet>
  );
}
