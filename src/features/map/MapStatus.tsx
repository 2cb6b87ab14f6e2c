import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ConnectionBanner, Surface, Text, TextButton } from '../../components/ui';
import { getViewState } from '../../domain/viewState';
import { useConnectionStatus } from '../../hooks/app/useConnectionStatus';
import { useRefresh } from '../../hooks/app/useRefresh';
import type { RunningTrainsQuery } from '../../hooks/trains/useTrainsQuery';
import { MAP_CONTROL_SHADOW, RADIUS, SIZES, SPACING, useTheme } from '../../theme';

function StatusCard({
  message,
  children,
}: {
  message: string;
  children: ReactElement;
}): ReactElement {
  return (
    <Surface style={styles.card}>
      <Text variant="label" weight="medium" aria-live="polite" style={styles.message}>
        {message}
      </Text>
      {children}
    </Surface>
  );
}

/** Says why the map has no trains, or why the ones that it has may be out of date. */
export function MapStatus({ query }: { query: RunningTrainsQuery }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const connection = useConnectionStatus(query, query.isLiveDataAvailable);
  const { refresh } = useRefresh(query.refetch);
  const state = getViewState(query);

  if (state.kind === 'loading') {
    return (
      <StatusCard message={t('map.loading')}>
        <ActivityIndicator color={colors.primaryText} aria-hidden />
      </StatusCard>
    );
  }
  if (state.kind !== 'ready') {
    return (
      <StatusCard message={t(`map.${state.kind}`)}>
        <TextButton label={t('common.retry')} onPress={refresh} />
      </StatusCard>
    );
  }
  if (state.data.length === 0 && connection.state !== 'offline') {
    return (
      <StatusCard message={t('trains.noTrainsTitle')}>
        <TextButton
          label={t('common.tabs.timetable')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Timetable' })}
        />
      </StatusCard>
    );
  }
  if (connection.state === 'connected') return null;
  return (
    <View style={styles.banner}>
      <ConnectionBanner {...connection} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    paddingVertical: 0,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  banner: { borderRadius: RADIUS.control, boxShadow: MAP_CONTROL_SHADOW },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 110, paddingVertical: SPACING.md },
});
