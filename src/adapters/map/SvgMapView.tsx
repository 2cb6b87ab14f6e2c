import {
  type ComponentType,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';

import { getMarkerSize, MarkerView } from '../../components/map/MarkerView';
import type { MapMarker } from '../../domain/mapMarkers';
import {
  type MapCamera,
  panCamera,
  type Point,
  projectPosition,
  zoomCamera,
} from '../../domain/mapProjection';
import type { Coordinates } from '../../lib/coordinates';
import type { MapViewProps } from '../../services/device/mapView';
import { MAP_PATH_WIDTH, useTheme } from '../../theme';

export interface BaseLayerProps {
  /** The projected point at the view's top left corner. */
  origin: Point;
  zoom: number;
  width: number;
  height: number;
}

interface SvgMapViewProps extends Omit<MapViewProps, 'ref' | 'initialCamera' | 'bottomInset'> {
  camera: MapCamera;
  setCamera: Dispatch<SetStateAction<MapCamera>>;
  /** Returns the SVG elements below the markers. */
  BaseLayer: ComponentType<BaseLayerProps>;
}

/** A map with pan and zoom that needs no tiles. */
export function SvgMapView({
  camera,
  setCamera,
  BaseLayer,
  markers,
  path,
  onZoomChange,
  onTrainPress,
  onBackgroundPress,
}: SvgMapViewProps): ReactElement {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const { zoom } = camera;
  const center = projectPosition(camera.center, zoom);
  const origin = { x: center.x - width / 2, y: center.y - height / 2 };

  useEffect(() => onZoomChange(zoom), [zoom, onZoomChange]);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX: x, changeY: y }) => setCamera((current) => panCamera(current, { x, y })));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - width / 2, y: focalY - height / 2 };
      setCamera((current) => zoomCamera(current, scaleChange, focus));
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(onBackgroundPress);

  function getViewPoint(position: Coordinates): Point {
    const { x, y } = projectPosition(position, zoom);
    return { x: x - origin.x, y: y - origin.y };
  }

  function renderMarker(marker: MapMarker): ReactElement {
    const { id, appearance, zIndex, accessibilityLabel } = marker;
    const { x, y } = getViewPoint(marker.position);
    const size = getMarkerSize(appearance);
    const style = [styles.marker, { left: x - size.width / 2, top: y - size.height / 2, zIndex }];
    const content = <MarkerView appearance={appearance} />;
    return appearance.kind === 'train' ? (
      <Pressable
        key={id}
        testID="map-pin"
        role="button"
        accessibilityLabel={accessibilityLabel}
        onPress={() => onTrainPress(id)}
        style={style}
      >
        {content}
      </Pressable>
    ) : (
      <View
        key={id}
        accessible
        role="img"
        accessibilityLabel={accessibilityLabel}
        style={[style, styles.inert]}
      >
        {content}
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.map}>
        <GestureDetector gesture={tap}>
          <View collapsable={false}>
            <Svg width={width} height={height}>
              <BaseLayer origin={origin} zoom={zoom} width={width} height={height} />
              <Polyline
                points={path.map(getViewPoint).flatMap(({ x, y }) => [x, y])}
                fill="none"
                stroke={colors.primaryText}
                strokeWidth={MAP_PATH_WIDTH}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
        </GestureDetector>
        {markers.map(renderMarker)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  marker: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
