import { countries, type TCountryCode } from "countries-list";

import type { Place } from "@/shared/api/types";

export function getCountryName(countryCode: string | null): string {
  return countries[countryCode as TCountryCode]?.name ?? "";
}

/** "Mae Hong Son, Thailand". A part that repeats the place's name is omitted. */
export function formatPlaceArea({ name, region, countryCode }: Place): string {
  const parts = new Set([region, getCountryName(countryCode)]);
  return [...parts].filter((part) => part && part !== name).join(", ");
}
