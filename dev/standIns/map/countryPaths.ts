import { geoMercator, geoPath } from 'd3-geo';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { projectPosition } from '../../../src/domain/mapProjection';

/** The zoom whose projected points the paths are in. */
export const PATH_ZOOM = 8;

const NEIGHBOUR_NAMES = [
  'Albania',
  'Austria',
  'Bosnia and Herz.',
  'Bulgaria',
  'Czechia',
  'Germany',
  'Greece',
  'Hungary',
  'Italy',
  'Kosovo',
  'Macedonia',
  'Montenegro',
  'Poland',
  'Romania',
  'San Marino',
  'Serbia',
  'Slovakia',
  'Slovenia',
  'Switzerland',
  'Ukraine',
];

type Atlas = Topology<{ countries: GeometryCollection<{ name: string }> }>;

export interface CountryPaths {
  croatia: string;
  neighbours: string;
}

/** Loads the Natural Earth outlines. They are 3.5 MB, so only a visit to the Map does. */
export async function loadCountryPaths(): Promise<CountryPaths> {
  const atlas = (await import('./worldAtlas')).worldAtlas as unknown as Atlas;
  const { features } = feature(atlas, atlas.objects.countries);
  const { x, y } = projectPosition({ lat: 0, lon: 0 }, PATH_ZOOM);
  const drawFeature = geoPath(
    geoMercator()
      .scale(x / Math.PI)
      .translate([x, y]),
  );
  const getPath = (names: string[]): string =>
    features
      .filter(({ properties }) => names.includes(properties.name))
      .map((country) => drawFeature(country))
      .join('');
  return { croatia: getPath(['Croatia']), neighbours: getPath(NEIGHBOUR_NAMES) };
}
