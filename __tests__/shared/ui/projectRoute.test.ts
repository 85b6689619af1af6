import { COVER_LAYOUTS } from "@/shared/ui/cover/coverLayouts";
import { projectRoute } from "@/shared/ui/cover/projectRoute";

const layout = COVER_LAYOUTS.editor;

it.each([
  ["one destination", [{ lat: 13.75, lon: 100.5 }]],
  [
    "a repeated destination",
    [
      { lat: 13.75, lon: 100.5 },
      { lat: 13.75, lon: 100.5 },
    ],
  ],
  [
    "both poles",
    [
      { lat: 90, lon: 0 },
      { lat: -90, lon: 0 },
    ],
  ],
  [
    "a route around the world",
    [
      { lat: 51, lon: 0 },
      { lat: -34, lon: 151 },
      { lat: -12, lon: -77 },
    ],
  ],
])("fits the markers of %s into the route box", (_name, route) => {
  const { left, top, right, bottom } = layout.routeBox;
  const { markers } = projectRoute(route, layout);
  const markersInBox = markers.filter(
    ([x, y]) => x > left - 1 && x < right + 1 && y > top - 1 && y < bottom + 1,
  );
  expect(markersInBox).toHaveLength(route.length);
});

it("draws Samoa east of Fiji, across the antimeridian", () => {
  const [fiji, samoa] = projectRoute(
    [
      { lat: -17.8, lon: 177.4 },
      { lat: -13.8, lon: -171.8 },
    ],
    layout,
  ).markers;
  expect(samoa![0]).toBeGreaterThan(fiji![0]);
});

it("draws land for a trip without destinations", () => {
  expect(projectRoute([], layout).landPath).toMatch(/^M[\d.-]/);
});
