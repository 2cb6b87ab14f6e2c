import type { TFunction } from 'i18next';

import type { Coordinates } from '../lib/coordinates';
import type { MarkerTone } from '../theme';
import { getDelayTone, isLiveValueFresh } from './delay';
import { type Point, projectPosition } from './mapProjection';
import { formatSpokenTrain, getTrainDelay, type Train, type TrainDetail } from './trains';

/** Below this zoom, only the selected train's ends and its next stop are named. */
const MIN_ZOOM_FOR_ALL_STOP_NAMES = 8.5;
const TRAIN_LABEL_SIZE = { width: 50, height: 29 };
const STOP_NAME_SIZE = { characterWidth: 7, padding: 12, height: 18, offsetY: 17 };
const Z_INDEXES = { stop: 1, user: 2, dot: 3, namedStop: 4, label: 5, selected: 6 };
const CATEGORY_PRIORITIES: Train['category'][] = [
  'international',
  'fast',
  'regional',
  'suburban',
  'bus',
];

export type MarkerAppearance =
  | { kind: 'train'; number: string; tone: MarkerTone; size: 'dot' | 'label' | 'selected' }
  | { kind: 'stop'; name: string | null; isPassed: boolean }
  | { kind: 'user' };

export interface MapMarker {
  /** The `tripId`, for a train. */
  id: string;
  position: Coordinates;
  appearance: MarkerAppearance;
  zIndex: number;
  accessibilityLabel: string;
}

export type LocatedTrain = Train & Coordinates;

export function hasPosition(train: Train): train is LocatedTrain {
  return train.lat !== null && train.lon !== null;
}

/** A position from the schedule alone, or older than 10 minutes, is neutral whatever the delay. */
export function getMarkerTone(train: Train, now: number): MarkerTone {
  return isLiveValueFresh(train.positionAt, now)
    ? getDelayTone(getTrainDelay(train, now))
    : 'neutral';
}

interface Box extends Point {
  width: number;
  height: number;
}

/** Hands out screen space to labels, in the order in which they ask for it. */
class LabelLayout {
  private readonly boxes: Box[] = [];

  constructor(readonly zoom: number) {}

  /** Takes the box centred `offsetY` below `position`. Returns false if it overlaps a taken one. */
  reserve(position: Coordinates, width: number, height: number, offsetY = 0): boolean {
    const { x, y } = projectPosition(position, this.zoom);
    const box = { x, y: y + offsetY, width, height };
    const isFree = this.boxes.every(
      (other) =>
        Math.abs(other.x - box.x) >= (other.width + width) / 2 ||
        Math.abs(other.y - box.y) >= (other.height + height) / 2,
    );
    if (isFree) this.boxes.push(box);
    return isFree;
  }
}

function getStopMarkers(train: TrainDetail, layout: LabelLayout): MapMarker[] {
  const stops = train.stops.filter(({ cancelled }) => !cancelled);
  const mainStops = stops.filter(
    ({ stationId }, index) =>
      index === 0 || index === stops.length - 1 || stationId === train.nextStationId,
  );
  return [...new Set([...mainStops, ...stops])].map((stop) => {
    const { characterWidth, padding, height, offsetY } = STOP_NAME_SIZE;
    const isNamed =
      (layout.zoom >= MIN_ZOOM_FOR_ALL_STOP_NAMES || mainStops.includes(stop)) &&
      layout.reserve(stop, stop.stationName.length * characterWidth + padding, height, offsetY);
    return {
      id: `stop:${stop.seq}`,
      position: { lat: stop.lat, lon: stop.lon },
      appearance: { kind: 'stop', name: isNamed ? stop.stationName : null, isPassed: stop.passed },
      zIndex: isNamed ? Z_INDEXES.namedStop : Z_INDEXES.stop,
      accessibilityLabel: stop.stationName,
    };
  });
}

export interface MapContent {
  trains: LocatedTrain[];
  selectedTrain: LocatedTrain | undefined;
  /** The selected train's stops, once they have loaded. */
  selectedDetail: TrainDetail | undefined;
  userPosition: Coordinates | null;
}

/**
 * Lays out the markers for `zoom`. Space goes to the selected train, then to the names of its
 * stops, then to the other trains by category. A train without space shrinks to a dot.
 */
export function getMapMarkers(
  { trains, selectedTrain, selectedDetail, userPosition }: MapContent,
  zoom: number,
  now: number,
  t: TFunction,
): MapMarker[] {
  const layout = new LabelLayout(zoom);

  function getTrainMarker(train: LocatedTrain): MapMarker {
    const hasSpace = layout.reserve(train, TRAIN_LABEL_SIZE.width, TRAIN_LABEL_SIZE.height);
    const unselectedSize = hasSpace ? 'label' : 'dot';
    const size = train === selectedTrain ? 'selected' : unselectedSize;
    return {
      id: train.tripId,
      position: { lat: train.lat, lon: train.lon },
      appearance: { kind: 'train', number: train.number, tone: getMarkerTone(train, now), size },
      zIndex: Z_INDEXES[size],
      accessibilityLabel: formatSpokenTrain(train, getTrainDelay(train, now), t),
    };
  }

  const getPriority = ({ category }: Train): number => CATEGORY_PRIORITIES.indexOf(category);
  const markers = [
    ...(selectedTrain ? [getTrainMarker(selectedTrain)] : []),
    ...(selectedTrain && selectedDetail ? getStopMarkers(selectedDetail, layout) : []),
    ...trains
      .filter((train) => train !== selectedTrain)
      .sort((a, b) => getPriority(a) - getPriority(b))
      .map(getTrainMarker),
  ];
  if (userPosition) {
    markers.push({
      id: 'user',
      position: userPosition,
      appearance: { kind: 'user' },
      zIndex: Z_INDEXES.user,
      accessibilityLabel: t('map.userPosition'),
    });
  }
  // Selecting a train must not reorder the markers, which would make the native map re-add them.
  return markers.sort((a, b) => (a.id < b.id ? -1 : 1));
}

/** Returns the line from the selected train through the stops that are still ahead of it. */
export function getRemainingPath({ selectedTrain, selectedDetail }: MapContent): Coordinates[] {
  if (!selectedTrain || !selectedDetail) return [];
  return [selectedTrain, ...selectedDetail.stops.filter(({ passed }) => !passed)].map(
    ({ lat, lon }) => ({ lat, lon }),
  );
}
