import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, EmptyView, HeaderButton, layout, Page, PageHeader, Text } from '../components/ui';
import { Board } from '../features/stations/Board';
import { StarButton } from '../features/stations/StarButton';
import { useBoardQuery } from '../hooks/stations/useBoardQuery';
import { useStation } from '../hooks/stations/useStationsQuery';
import { useTimetableShortcut } from '../hooks/stations/useTimetableShortcut';
import { getErrorCode } from '../lib/apiError';
import type { StationsStackParams } from '../lib/routeParams';
import { SPACING, useIsCompactLayout } from '../theme';

export function StationBoardScreen({
  navigation,
  route,
}: NativeStackScreenProps<StationsStackParams, 'StationBoard'>): ReactElement {
  const { t } = useTranslation();
  const { stationId } = route.params;
  const { data: board, error } = useBoardQuery(stationId);
  const isUnknown = getErrorCode(error) === 'station_not_found';
  const listedStation = useStation(stationId);
  const station = isUnknown ? undefined : (board?.station ?? listedStation);
  const searchTimetable = useTimetableShortcut(station);
  const title = station?.name ?? t('stations.boardTitle');
  // A compact header puts the title beside the buttons, which leaves the height to the rows.
  const isCompact = useIsCompactLayout();

  function openStationSearch(): void {
    navigation.popTo('StationSearch');
  }

  return (
    <Page>
      <PageHeader
        variant="hero"
        title={isCompact ? title : undefined}
        onBack={openStationSearch}
        actions={station && <StarButton stationId={stationId} />}
      >
        {!isCompact && (
          <Text role="heading" variant="display" color="headerText">
            {title}
          </Text>
        )}
        {station && (
          <View style={styles.shortcuts}>
            <HeaderButton label={t('stations.fromHere')} onPress={() => searchTimetable('from')} />
            <HeaderButton label={t('stations.toHere')} onPress={() => searchTimetable('to')} />
          </View>
        )}
      </PageHeader>
      {isUnknown ? (
        <ScrollView contentContainerStyle={layout.content}>
          <EmptyView
            icon="business-outline"
            title={t('stations.unknownTitle')}
            message={t('errors.station_not_found')}
          >
            <Button label={t('stations.findStation')} onPress={openStationSearch} />
          </EmptyView>
        </ScrollView>
      ) : (
        <Board key={stationId} stationId={stationId} onSearchTimetable={searchTimetable} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
});
