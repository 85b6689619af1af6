import { z } from "zod";

import type { ItineraryItem } from "@/shared/sync/entities";
import { createTextSchema } from "@/shared/utils/text";

export type ItemPlace = Pick<ItineraryItem, "placeName" | "lat" | "lon" | "spotId">;

export const EMPTY_PLACE: ItemPlace = { placeName: null, lat: null, lon: null, spotId: null };

export const itemFormSchema = z
  .object({
    title: createTextSchema(80).min(1, "Give this plan a title."),
    date: z.string().nullable(),
    time: z.string().nullable(),
    place: z.custom<ItemPlace>(),
    note: createTextSchema(500, { isMultiline: true }),
  })
  .transform(({ place, note, ...fields }) => ({ ...fields, ...place, note: note || null }));

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;

export function createEmptyFormValues(date: string | null): ItemFormValues {
  return { title: "", date, time: null, place: EMPTY_PLACE, note: "" };
}

export function toFormValues({
  title,
  date,
  time,
  placeName,
  lat,
  lon,
  spotId,
  note,
}: ItineraryItem): ItemFormValues {
  return { title, date, time, place: { placeName, lat, lon, spotId }, note: note ?? "" };
}
