import { formatSpotSummary } from "@/features/spots/spotLabels";

import { createTestSpot } from "./createTestSpot";

it.each([
  [0, "0 m"],
  [243, "240 m"],
  [997, "1 km"],
  [1440, "1.4 km"],
  [18_400, "18 km"],
  [1_234_000, "1,234 km"],
])("formats a distance of %i metres as %s", (metres, expectedText) => {
  expect(formatSpotSummary(createTestSpot(), metres)).toBe(`Food · Cheap · ${expectedText}`);
});
