import type { ReactElement } from "react";

import { isConnectionError } from "@/shared/api/ApiError";
import { getErrorMessage } from "@/shared/api/getErrorMessage";
import type { Place } from "@/shared/api/types";
import { Button } from "@/shared/ui/Button";
import { ListCard } from "@/shared/ui/Card";
import { EmptyState } from "@/shared/ui/EmptyState";
import { FieldError } from "@/shared/ui/form/Field";
import { ListRow } from "@/shared/ui/ListRow";
import { SkeletonRows } from "@/shared/ui/SkeletonRows";
import { Text } from "@/shared/ui/Text";

import { formatPlaceArea } from "./placeNames";
import { MAX_PLACE_NAME_LENGTH, type PlaceSearchState } from "./usePlaceSearch";

type Props = { search: PlaceSearchState; onSelect: (place: Place) => void };

export function PlaceResults({ search, onSelect }: Props): ReactElement {
  switch (search.status) {
    case "idle":
      return (
        <EmptyState
          icon="earth-outline"
          title="Where to?"
          message="Search for a town, island, park or airport. Add the country to narrow it down."
        />
      );
    case "tooLong":
      return <FieldError message={`Keep it to ${MAX_PLACE_NAME_LENGTH} characters.`} />;
    case "loading":
      return <SkeletonRows label="Searching" />;
    case "error":
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Couldn't search"
          message={
            isConnectionError(search.error)
              ? "Place search needs a connection."
              : getErrorMessage(search.error)
          }
        >
          <Button label="Retry" variant="secondary" onPress={search.retry} />
        </EmptyState>
      );
    case "success":
      if (search.places.length === 0) {
        return (
          <EmptyState
            icon="search"
            title="No places found"
            message="Check the spelling, or try the nearest town."
          />
        );
      }
      return (
        <>
          <ListCard>
            {search.places.map((place, index) => (
              <ListRow
                key={index}
                icon="location-outline"
                title={place.name}
                subtitle={formatPlaceArea(place) || "Country"}
                onPress={() => onSelect(place)}
              />
            ))}
          </ListCard>
          <Text variant="caption" color="textMuted" className="text-center">
            Place data from GeoNames (CC BY 4.0), Wikivoyage contributors (CC BY-SA 3.0),
            OurAirports and Natural Earth. Filtered and merged for this app, and shared under CC
            BY-SA 4.0.
          </Text>
        </>
      );
  }
}
