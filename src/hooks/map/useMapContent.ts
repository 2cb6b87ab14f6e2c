import { hasPosition, type MapContent } from '../../domain/mapMarkers';
import type { Train } from '../../domain/trains';
import { useTrainQuery } from '../trains/useTrainQuery';
import { useUserPosition } from './useUserPosition';

/** A selected train that stops running leaves the map, and takes its selection with it. */
export function useMapContent(runningTrains: Train[], selectedTripId: string | null): MapContent {
  const trains = runningTrains.filter(hasPosition);
  const selectedTrain = trains.find(({ tripId }) => tripId === selectedTripId);
  const { data: selectedDetail } = useTrainQuery({ tripId: selectedTrain?.tripId ?? null });
  return { trains, selectedTrain, selectedDetail, userPosition: useUserPosition() };
}
