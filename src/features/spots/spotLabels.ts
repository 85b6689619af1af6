import type { Spot, SpotCategory } from "@/shared/api/types";
import type { CategoryOptions } from "@/shared/ui/CategoryChips";
import { formatDistance } from "@/shared/utils/formatGeo";

export const SPOT_CATEGORIES: CategoryOptions<SpotCategory> = {
  food: { label: "Food", icon: "restaurant-outline" },
  viewpoint: { label: "Viewpoint", icon: "telescope-outline" },
  stay: { label: "Stay", icon: "bed-outline" },
  other: { label: "Other", icon: "compass-outline" },
};

export const PRICE_LEVELS = [
  { level: 1, label: "Cheap" },
  { level: 2, label: "Mid-range" },
  { level: 3, label: "Pricey" },
];

/** "Food · Cheap · 240 m" */
export function formatSpotSummary(spot: Spot, distanceMetres?: number): string {
  return [
    SPOT_CATEGORIES[spot.category].label,
    PRICE_LEVELS.find(({ level }) => level === spot.priceLevel)?.label,
    distanceMetres !== undefined && formatDistance(distanceMetres),
  ]
    .filter(Boolean)
    .join(" · ");
}
