import { spotFormSchema, toFormValues } from "@/features/spots/spotFormSchema";

import { createTestSpot } from "./createTestSpot";

const VALID_VALUES = toFormValues(createTestSpot());

it.each([
  ["name", 1, false],
  ["name", 2, true],
  ["name", 60, true],
  ["name", 61, false],
  ["description", 9, false],
  ["description", 10, true],
  ["description", 500, true],
  ["description", 501, false],
])("validates a %s of %i emoji as %s", (field, length, isValid) => {
  const values = { ...VALID_VALUES, [field]: "🎒".repeat(length) };
  expect(spotFormSchema.safeParse(values).success).toBe(isValid);
});

it("requires a position", () => {
  const { error } = spotFormSchema.safeParse({ ...VALID_VALUES, position: null });
  expect(error?.issues).toMatchObject([
    { path: ["position"], message: "Pick it on the map, or search for it." },
  ]);
});
