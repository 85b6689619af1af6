import type { Camera, Size } from "./camera";

const METRES_PER_DEGREE = 111_195;
const MAX_SCALE_PIXELS = 110;

/** A round distance, and its length on screen at the centre of the map. */
export type MapScale = { metres: number; pixels: number };

/** Rounds down to 1, 2 or 5 times a power of ten. */
export function roundDownToStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= value) ?? 1);
}

export function calculateScale({ lat, lonSpan }: Camera, { width }: Size): MapScale {
  const metresPerPixel = (lonSpan * METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) / width;
  const metres = roundDownToStep(MAX_SCALE_PIXELS * metresPerPixel);
  return { metres, pixels: metres / metresPerPixel };
}
