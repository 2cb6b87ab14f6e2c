import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, PageHeader, SearchField } from '../components/ui';
import { StationList } from '../features/stations/StationList';
import { useStationMatches } from '../hooks/stations/useStationMatches';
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
  const [searchText, setSearchText] = useState('');
  const [bestMatch] = useStationMatches(searchText);

  function selectStation(station: SearchStation): void {
    dispatch(setSearchStation({ field, station }));
    navigation.goBack();
  }

  return (
    <Page>
      <PageHeader title={t(`timetable.${field}`)} onBack={navigation.goBack}>
        <SearchField
          autoFocus
          label={t('stations.searchLabel')}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => searchText.trim() && bestMatch && selectStation(bestMatch)}
        />
      </PageHeader>
      <StationList searchText={searchText} onSelect={selectStation} />
    </Page>
  );
}
