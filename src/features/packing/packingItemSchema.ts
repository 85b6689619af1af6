import { z } from "zod";

import { normalizeNumberText } from "@/shared/utils/parseDecimalInput";
import { createTextSchema } from "@/shared/utils/text";

import type { PackingCategory } from "./packingCategories";

export const MAX_PACKING_NAME_LENGTH = 50;
export const MAX_QUANTITY = 99;

export const packingNameSchema = createTextSchema(MAX_PACKING_NAME_LENGTH).min(
  1,
  "Give this item a name.",
);

export const packingItemSchema = z.object({
  name: packingNameSchema,
  category: z.custom<PackingCategory>(),
  quantity: z
    .string()
    .overwrite(normalizeNumberText)
    .regex(/^0*[1-9]\d?$/, `Enter a whole number from 1 to ${MAX_QUANTITY}.`)
    .transform(Number),
});
