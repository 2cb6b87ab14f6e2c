import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../components/ui';
import { getMapMarkers, getRemainingPath } from '../domain/mapMarkers';
import { getNetworkCamera, panCamera } from '../domain/mapProjection';
import { LocateButton } from '../features/map/LocateButton';
import { MapLegend } from '../features/map/MapLegend';
import { MapStatus } from '../features/map/MapStatus';
import { TrainSheet } from '../features/map/TrainSheet';
import { useNow } from '../hooks/app/useNow';
import { useMapContent } from '../hooks/map/useMapContent';
import { useRunningTrainsQuery } from '../hooks/trains/useTrainsQuery';
import type { Coordinates } from '../lib/coordinates';
import { useServices } from '../services/context';
import type { MapViewHandle } from '../services/device/mapView';
import { SPACING } from '../theme';

const MIN_SELECTED_TRAIN_ZOOM = 7.25;
const MIN_USER_POSITION_ZOOM = 9.5;
/** Keeps the selected train clear of its card. */
const SELECTED_TRAIN_OFFSET = { x: 0, y: -70 };

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices().adapters;
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const now = useNow();
  const initialCamera = getNetworkCamera(useWindowDimensions().width);
  const mapRef = useRef<MapViewHandle>(null);
  const [zoom, setZoom] = useState(initialCamera.zoom);
  const [selectedTripId, setSelectedTripId] = useState<string | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const query = useRunningTrainsQuery(now);
  const content = useMapContent(query.data ?? [], selectedTripId);
  const clearSelection = useCallback(() => setSelectedTripId(null), []);

  function showUser(center: Coordinates): void {
    mapRef.current?.moveCamera({ center, zoom: Math.max(zoom, MIN_USER_POSITION_ZOOM) });
  }

  function selectTrain(tripId: string): void {
    setSelectedTripId(tripId);
    const train = content.trains.find((candidate) => candidate.tripId === tripId);
    if (!train) return;
    const camera = { center: train, zoom: Math.max(zoom, MIN_SELECTED_TRAIN_ZOOM) };
    mapRef.current?.moveCamera(panCamera(camera, SELECTED_TRAIN_OFFSET));
  }

  return (
    <View style={layout.fill}>
      {isFocused && <StatusBar style="auto" />}
      <MapView
        ref={mapRef}
        initialCamera={initialCamera}
        markers={getMapMarkers(content, zoom, now, t)}
        path={getRemainingPath(content)}
        bottomInset={content.selectedTrain ? sheetHeight : 0}
        onZoomChange={setZoom}
        onTrainPress={selectTrain}
        onBackgroundPress={clearSelection}
      />
      <View style={[styles.overlay, { paddingTop: insets.top + SPACING.sm }]}>
        <View style={styles.controls}>
          <MapLegend />
          <LocateButton onLocated={showUser} />
        </View>
        <MapStatus query={query} />
      </View>
      {content.selectedTrain && (
        <TrainSheet
          train={content.selectedTrain}
          now={now}
          onClose={clearSelection}
          onHeightChange={setSheetHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
