import type { Ref } from 'react';

import type { MapMarker } from '../../domain/mapMarkers';
import type { MapCamera } from '../../domain/mapProjection';
import type { Coordinates } from '../../lib/coordinates';

export interface MapViewHandle {
  moveCamera(camera: MapCamera): void;
}

/** A map that fills its parent. It only draws: `domain/mapMarkers` decides what. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  /** A line to highlight, or an empty array. */
  path: Coordinates[];
  /** The height that the app covers at the bottom. The provider's attribution stays above it. */
  bottomInset: number;
  /** Runs after the zoom has changed, by a gesture or by `moveCamera`. */
  onZoomChange: (zoom: number) => void;
  /** Runs for train markers only. */
  onTrainPress: (tripId: string) => void;
  onBackgroundPress: () => void;
}
