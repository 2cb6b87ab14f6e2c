import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StationSearch } from '../features/stations/StationSearch';
import type { RootStackParams } from '../lib/routeParams';
import { useAppDispatch } from '../store';
import { type SearchStation, setSearchStation } from '../store/searchSlice';

export function StationPickerScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'StationPicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { field } = route.params;

  function selectStation(station: SearchStation): void {
    dispatch(setSearchStation({ field, station }));
    navigation.goBack();
  }

  return (
    <StationSearch
      variant="picker"
      title={t(`timetable.${field}`)}
      onSelect={selectStation}
      onBack={navigation.goBack}
    />
  );
}
