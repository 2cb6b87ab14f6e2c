import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '../../store';
import { type SearchStation, setSearchStation, swapSearchStations } from '../../store/searchSlice';

/** Returns the function that opens the Timetable form with `station` in one of its fields. */
export function useTimetableShortcut(
  station: SearchStation | undefined,
): (field: 'from' | 'to') => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const search = useAppSelector((state) => state.search);

  return (field) => {
    if (!station) return;
    // The swap keeps `station` from ending up in both fields.
    if (search[field === 'from' ? 'to' : 'from']?.id === station.id) dispatch(swapSearchStations());
    dispatch(setSearchStation({ field, station }));
    navigation.navigate('Tabs', {
      screen: 'Timetable',
      params: { screen: 'TimetableForm', pop: true },
    });
  };
}
