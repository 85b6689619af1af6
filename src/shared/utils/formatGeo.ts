import type { Position } from "./geo";
import { DEVICE_LOCALE } from "./locale";

const KILOMETRE_FORMAT = new Intl.NumberFormat(DEVICE_LOCALE.languageTag, {
  maximumFractionDigits: 1,
});

/** "240 m", "1.4 km", "18 km" */
export function formatDistance(metres: number): string {
  const roundedMetres = Math.round(metres / 10) * 10;
  if (roundedMetres < 1000) return `${roundedMetres} m`;
  const kilometres = metres / 1000;
  return `${KILOMETRE_FORMAT.format(kilometres < 10 ? kilometres : Math.round(kilometres))} km`;
}

/** "18.7904° N, 98.9847° E". A line can break only after the comma. */
export function formatPosition({ lat, lon }: Position): string {
  return `${formatAngle(lat, lat < 0 ? "S" : "N")}, ${formatAngle(lon, lon < 0 ? "W" : "E")}`;
}

function formatAngle(degrees: number, hemisphere: string): string {
  return `${Math.abs(degrees).toFixed(4)}°\u00A0${hemisphere}`;
}
