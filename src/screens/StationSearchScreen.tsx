import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { StationSearch } from '../features/stations/StationSearch';
import type { StationsStackParams } from '../lib/routeParams';

export function StationSearchScreen({
  navigation,
}: NativeStackScreenProps<StationsStackParams, 'StationSearch'>): ReactElement {
  const { t } = useTranslation();

  function openBoard({ id }: { id: string }): void {
    Keyboard.dismiss();
    navigation.navigate('StationBoard', { stationId: id });
  }

  return (
    <StationSearch
      variant="browser"
      title={t('common.tabs.stations')}
      subtitle={t('stations.subtitle')}
      onSelect={openBoard}
    />
  );
}
