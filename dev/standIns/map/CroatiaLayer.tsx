import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { GridLayer } from '../../../src/adapters/map/GridLayer';
import type { BaseLayerProps } from '../../../src/adapters/map/SvgMapView';
import { useMapColors } from '../../../src/theme';
import { useDeviceSettings } from '../../panel/useDeviceSettings';
import { loadCountryPaths, PATH_ZOOM } from './countryPaths';
import { useRailPath } from './useRailPath';

/** Like Google's tiles, the outlines load only while the simulated phone is online. */
export function CroatiaLayer(props: BaseLayerProps): ReactElement {
  const colors = useMapColors();
  const railPath = useRailPath();
  const { data: countries } = useQuery({
    queryKey: ['dev', 'countryPaths'],
    queryFn: loadCountryPaths,
    staleTime: Infinity,
    enabled: !useDeviceSettings().isOffline,
  });
  if (!countries) return <GridLayer {...props} />;

  const { origin, zoom, width, height } = props;
  const scale = 2 ** (zoom - PATH_ZOOM);
  return (
    <>
      <rect width={width} height={height} fill={colors.water} />
      <g
        data-testid="map-outline"
        transform={`translate(${-origin.x} ${-origin.y}) scale(${scale})`}
        stroke={colors.border}
        strokeWidth={0.8 / scale}
        strokeLinejoin="round"
        strokeLinecap="round"
      >
        <path d={countries.neighbours} fill={colors.foreignLand} />
        <path d={countries.croatia} fill={colors.land} />
        <path d={railPath} stroke={colors.rail} strokeWidth={1.5 / scale} />
      </g>
    </>
  );
}
