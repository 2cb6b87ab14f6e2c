import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '../../domain/mapProjection';
import { useDebouncedValue } from '../../hooks/app/useDebouncedValue';
import type { MapViewProps } from '../../services/device/mapView';
import { MAP_PATH_WIDTH, useMapColors, useTheme } from '../../theme';
import { getGoogleMapStyle } from './googleMapStyle';
import { GoogleMarker, toLatLng } from './GoogleMarker';
import { GridLayer } from './GridLayer';
import { SvgMapView } from './SvgMapView';

export const TILE_TIMEOUT_MS = 8000;
const CAMERA_ANIMATION_DURATION_MS = 350;
/** On Android, a padding change cancels a running camera animation. */
export const PADDING_DELAY_MS = CAMERA_ANIMATION_DURATION_MS + 100;

function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}

/**
 * The SDK reports no tile error, and draws no marker when it cannot start. So a blank grid with
 * the same markers covers it from `TILE_TIMEOUT_MS` until its first tiles have loaded.
 */
export function GoogleMapView({
  ref,
  initialCamera,
  bottomInset,
  ...props
}: MapViewProps): ReactElement {
  const { markers, path, onZoomChange, onTrainPress, onBackgroundPress } = props;
  const { colors, isDark } = useTheme();
  const mapColors = useMapColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [tileState, setTileState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const [isReady, setIsReady] = useState(false);
  const [gridCamera, setGridCamera] = useState(initialCamera);
  const bottomPadding = useDebouncedValue(bottomInset, PADDING_DELAY_MS);

  useEffect(() => {
    if (tileState !== 'loading') return undefined;
    const timer = setTimeout(() => setTileState('failed'), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileState]);

  useImperativeHandle(ref, () => ({
    moveCamera(camera) {
      setGridCamera(camera);
      if (!isReady) return;
      const googleCamera = toGoogleCamera(camera);
      if (isMotionReduced) mapRef.current?.setCamera(googleCamera);
      else mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_DURATION_MS });
    },
  }));

  function showTiles(): void {
    if (tileState === 'failed') mapRef.current?.setCamera(toGoogleCamera(gridCamera));
    setTileState('loaded');
  }

  async function reportZoom(): Promise<void> {
    // getCamera rejects when the map has been detached since the event.
    const camera = await mapRef.current?.getCamera().catch(() => undefined);
    if (camera?.zoom !== undefined) onZoomChange(camera.zoom);
  }

  return (
    <>
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialCamera={toGoogleCamera(initialCamera)}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        customMapStyle={getGoogleMapStyle(mapColors)}
        // On Android, padding on a map that is not ready throws.
        mapPadding={isReady ? { top: 0, right: 0, bottom: bottomPadding, left: 0 } : undefined}
        // The marker layout assumes a flat map with north at the top.
        rotateEnabled={false}
        pitchEnabled={false}
        moveOnMarkerPress={false}
        toolbarEnabled={false}
        showsIndoors={false}
        onMapReady={() => setIsReady(true)}
        onMapLoaded={showTiles}
        onRegionChangeComplete={reportZoom}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onBackgroundPress()}
      >
        {path.length > 0 && (
          <Polyline
            coordinates={path.map(toLatLng)}
            strokeColor={colors.primaryText}
            strokeWidth={MAP_PATH_WIDTH}
          />
        )}
        {tileState !== 'failed' &&
          markers.map((marker) => (
            <GoogleMarker
              key={JSON.stringify([marker.id, marker.appearance, isDark])}
              marker={marker}
              onPress={
                marker.appearance.kind === 'train' ? () => onTrainPress(marker.id) : undefined
              }
            />
          ))}
      </MapView>
      {tileState === 'failed' && (
        <SvgMapView
          {...props}
          camera={gridCamera}
          setCamera={setGridCamera}
          BaseLayer={GridLayer}
        />
      )}
    </>
  );
}
