import { type ReactElement, useImperativeHandle, useState, type WheelEvent } from 'react';

import { SvgMapView } from '../../../src/adapters/map/SvgMapView';
import { zoomCamera } from '../../../src/domain/mapProjection';
import type { MapViewProps } from '../../../src/services/device/mapView';
import { CroatiaLayer } from './CroatiaLayer';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;

/** The production grid map, with an outline of Croatia for a base and zoom by mouse wheel. */
export function CroatiaMapView({ ref, initialCamera, ...props }: MapViewProps): ReactElement {
  const [camera, setCamera] = useState(initialCamera);
  useImperativeHandle(ref, () => ({ moveCamera: setCamera }), []);

  function zoomByWheel({ currentTarget, clientX, clientY, deltaY }: WheelEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    const focus = { x: clientX - left - width / 2, y: clientY - top - height / 2 };
    setCamera((current) => zoomCamera(current, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL), focus));
  }

  return (
    <div onWheel={zoomByWheel} style={{ position: 'absolute', inset: 0 }}>
      <SvgMapView {...props} camera={camera} setCamera={setCamera} BaseLayer={CroatiaLayer} />
    </div>
  );
}
