import { useMemo } from 'react';

import { projectPosition } from '../../../src/domain/mapProjection';
import { useNow } from '../../../src/hooks/app/useNow';
import { useStationsQuery } from '../../../src/hooks/stations/useStationsQuery';
import { useRunningTrainsQuery } from '../../../src/hooks/trains/useTrainsQuery';
import { PATH_ZOOM } from './countryPaths';

/** Returns true when no route has a stop between the two stations. */
function isDirectSection(routes: string[][], fromId: string, toId: string): boolean {
  return routes.every(
    (route) =>
      !route.includes(fromId) ||
      !route.includes(toId) ||
      Math.abs(route.indexOf(fromId) - route.indexOf(toId)) === 1,
  );
}

/** Returns an SVG path in place of Google's rail lines: the sections that running trains use. */
export function useRailPath(): string {
  const stations = useStationsQuery().data;
  const trains = useRunningTrainsQuery(useNow()).data;
  return useMemo(() => {
    const points = new Map(
      stations?.map((station) => [station.id, projectPosition(station, PATH_ZOOM)]),
    );
    const routes = trains?.map(({ stationIds }) => stationIds) ?? [];
    const sections = routes.flatMap((route) =>
      route.flatMap((toId, index) => {
        const fromId = route[index - 1] ?? '';
        const [from, to] = [points.get(fromId), points.get(toId)];
        return from && to && isDirectSection(routes, fromId, toId)
          ? [`M${from.x} ${from.y}L${to.x} ${to.y}`]
          : [];
      }),
    );
    return [...new Set(sections)].join('');
  }, [stations, trains]);
}
