import { z } from "zod";

import type { Spot, SpotCategory } from "@/shared/api/types";
import type { Position } from "@/shared/utils/geo";
import { countCodePoints, createTextSchema } from "@/shared/utils/text";

/** `placeName` is set when the position came from place search. */
export type SpotPosition = Position & { placeName?: string };

export const spotFormSchema = z.object({
  name: createTextSchema(60).refine(
    (name) => countCodePoints(name) >= 2,
    "Give this spot a name of at least 2 characters.",
  ),
  category: z.custom<SpotCategory>(),
  description: createTextSchema(500, { isMultiline: true }).refine(
    (description) => countCodePoints(description) >= 10,
    "Say a little more: at least 10 characters.",
  ),
  priceLevel: z.number(),
  position: z
    .custom<SpotPosition | null>()
    .pipe(z.object({ lat: z.number(), lon: z.number() }, "Pick it on the map, or search for it.")),
});

export type SpotFormValues = z.input<typeof spotFormSchema>;
export type SpotFormOutput = z.output<typeof spotFormSchema>;

export function createEmptyFormValues(position: Position | null): SpotFormValues {
  return { name: "", category: "food", description: "", priceLevel: 1, position };
}

export function toFormValues({
  name,
  category,
  description,
  priceLevel,
  lat,
  lon,
}: Spot): SpotFormValues {
  return { name, category, description, priceLevel, position: { lat, lon } };
}
