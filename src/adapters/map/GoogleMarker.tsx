import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { type LatLng, Marker } from 'react-native-maps';

import { MarkerView } from '../../components/map/MarkerView';
import type { MapMarker } from '../../domain/mapMarkers';
import type { Coordinates } from '../../lib/coordinates';

export const VIEW_TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

interface GoogleMarkerProps {
  marker: MapMarker;
  onPress: (() => void) | undefined;
}

/** Google draws a snapshot of the view, so a new appearance needs a new `key`. */
export function GoogleMarker({ marker, onPress }: GoogleMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);

  // iOS redraws a tracked marker on every frame. Android stops by itself once the view is laid
  // out, and can crop the snapshot when tracking is turned off (react-native-maps#5867).
  useEffect(() => {
    if (Platform.OS !== 'ios') return undefined;
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={isTracking}
      tappable={onPress !== undefined}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={onPress}
    >
      <MarkerView appearance={marker.appearance} />
    </Marker>
  );
}
