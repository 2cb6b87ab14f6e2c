/** Web Mercator, with Google's zoom levels: the world is 256 × 2^zoom points wide. */
import type { Coordinates } from '../lib/coordinates';

const TILE_SIZE = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Reaches from Pula to Vukovar, with a margin for the markers at both ends. */
const NETWORK_LONGITUDE_SPAN = 5.9;
const NETWORK_CENTER: Coordinates = { lat: 45.05, lon: 16.42 };

export const MIN_ZOOM = 5;
export const MAX_ZOOM = 15;

export interface Point {
  x: number;
  y: number;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export function projectPosition({ lat, lon }: Coordinates, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return { x: (lon / 360 + 0.5) * worldSize, y: (0.5 - mercatorY / (2 * Math.PI)) * worldSize };
}

function unprojectPoint({ x, y }: Point, zoom: number): Coordinates {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const mercatorY = (0.5 - y / worldSize) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x / worldSize - 0.5) * 360,
  };
}

/** Returns the camera that fits the whole network into a view `width` points wide. */
export function getNetworkCamera(width: number): MapCamera {
  const zoom = Math.log2((width / TILE_SIZE) * (360 / NETWORK_LONGITUDE_SPAN));
  return { center: NETWORK_CENTER, zoom };
}

/** Moves the map's content by `offset` points. */
export function panCamera({ center, zoom }: MapCamera, offset: Point): MapCamera {
  const { x, y } = projectPosition(center, zoom);
  return { center: unprojectPoint({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
}

/** Magnifies by `scale` around `focus`, an offset in points from the view's centre. */
export function zoomCamera(camera: MapCamera, scale: number, focus: Point): MapCamera {
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + Math.log2(scale)));
  const { center } = panCamera(camera, { x: -focus.x, y: -focus.y });
  return panCamera({ center, zoom }, focus);
}
