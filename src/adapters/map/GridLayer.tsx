import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { useMapColors } from '../../theme';
import type { BaseLayerProps } from './SvgMapView';

const CELL_SIZE = 32;

function getLineOffsets(start: number, length: number): number[] {
  const lineCount = Math.ceil(length / CELL_SIZE) + 1;
  return Array.from({ length: lineCount }, (_, index) => index * CELL_SIZE - (start % CELL_SIZE));
}

/** A blank grid that moves with the map. */
export function GridLayer({ origin, width, height }: BaseLayerProps): ReactElement {
  const mapColors = useMapColors();
  const lines = [
    ...getLineOffsets(origin.x, width).map((x) => `M${x} 0V${height}`),
    ...getLineOffsets(origin.y, height).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <>
      <Rect testID="map-grid" width={width} height={height} fill={mapColors.foreignLand} />
      <Path d={lines.join('')} stroke={mapColors.border} strokeWidth={0.5} />
    </>
  );
}
