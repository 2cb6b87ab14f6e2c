/** WGS 84 degrees, named as in the API. */
export interface Coordinates {
  lat: number;
  lon: number;
}
