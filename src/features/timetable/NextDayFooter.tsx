import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui';
import type { ViewState } from '../../domain/viewState';
import type { Timetable } from '../../hooks/timetable/useTimetableQuery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { SPACING } from '../../theme';
import { NextDateButton } from './NextDateButton';
import { TripCardPlaceholder } from './TripCard';

interface NextDayFooterProps {
  state: ViewState<Timetable>;
  onSelectDate: (date: string) => void;
}

/** Explains why no trips follow the next day's heading. */
export function NextDayFooter({ state, onSelectDate }: NextDayFooterProps): ReactElement | null {
  const { t } = useTranslation();
  switch (state.kind) {
    case 'loading':
      return <TripCardPlaceholder cardCount={2} />;
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('timetable.dayNeedsConnection')}
        />
      );
    case 'error':
      return (
        <Banner
          tone="neutral"
          icon="alert-circle-outline"
          message={getErrorMessage(state.error, t)}
        />
      );
    case 'ready':
      if (state.data.trips.length > 0) return null;
      return (
        <View style={styles.footer}>
          <Banner tone="neutral" icon="calendar-outline" message={t('timetable.noTrainsOnDay')} />
          <NextDateButton date={state.data.nextDate} onSelectDate={onSelectDate} />
        </View>
      );
  }
}

const styles = StyleSheet.create({ footer: { gap: SPACING.sm } });
