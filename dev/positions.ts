import type { Coordinates } from '../src/lib/coordinates';

const KM_PER_LATITUDE_DEGREE = 111.2;

export function getPositionNorthOf({ lat, lon }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon };
}
