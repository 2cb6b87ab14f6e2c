import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Text } from '../../components/ui';
import { getDate } from '../../domain/time';
import { validateSearch } from '../../domain/timetableSearch';
import { useFreshnessLabel } from '../../hooks/app/useFreshnessLabel';
import { useNow } from '../../hooks/app/useNow';
import { useAppSelector } from '../../store';
import type { SearchRoute } from '../../store/searchSlice';
import { SPACING } from '../../theme';
import { type Departure, DepartureFields } from './DepartureFields';
import { StationFields } from './StationFields';

interface SearchFormProps {
  departure: Departure;
  onDepartureChange: (departure: Departure) => void;
  onSubmit: (route: SearchRoute) => void;
}

export function SearchForm({
  departure,
  onDepartureChange,
  onSubmit,
}: SearchFormProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const timeZoneLabel = useFreshnessLabel();
  const { from, to } = useAppSelector((state) => state.search);
  const [isErrorVisible, setIsErrorVisible] = useState(false);

  function getValidationMessage(): string | null {
    if (!from || !to) return t('timetable.missingStations');
    const today = getDate(now);
    const code = validateSearch(
      { fromStationId: from.id, toStationId: to.id, date: departure.date ?? today },
      today,
    );
    return code && t(`errors.${code}`);
  }
  const validationMessage = getValidationMessage();

  function submit(): void {
    setIsErrorVisible(validationMessage !== null);
    if (from && to && validationMessage === null) onSubmit({ from, to });
  }

  return (
    <View style={styles.form}>
      <StationFields />
      {isErrorVisible && validationMessage !== null && (
        <Banner tone="danger" icon="alert-circle" message={validationMessage} />
      )}
      <DepartureFields departure={departure} now={now} onChange={onDepartureChange} />
      <Button icon="search" label={t('timetable.findTrains')} onPress={submit} />
      {timeZoneLabel !== '' && (
        <Text variant="caption" color="headerMutedText" isCentered>
          {timeZoneLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md, paddingBottom: SPACING.xs } });
