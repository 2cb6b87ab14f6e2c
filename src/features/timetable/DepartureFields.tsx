import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Text, Touchable } from '../../components/ui';
import { formatRelativeDate } from '../../domain/dateLabels';
import { addDaysToDate, formatTime, getDate } from '../../domain/time';
import { MAX_DAYS_AHEAD } from '../../domain/timetableSearch';
import { useServices } from '../../services/context';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../../theme';

/** An absent `date` follows today, and an absent `time` follows the clock. */
export interface Departure {
  date?: string;
  time?: string;
}

interface PickerButtonProps {
  icon: IconName;
  label: string;
  value: string;
  onPress: () => void;
}

function PickerButton({ icon, label, value, onPress }: PickerButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityLabel={`${label}: ${value}`} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="headerMutedText" />
      <Text weight="medium" color="headerText" style={styles.value}>
        {value}
      </Text>
    </Touchable>
  );
}

interface DepartureFieldsProps {
  departure: Departure;
  now: number;
  onChange: (departure: Departure) => void;
}

export function DepartureFields({ departure, now, onChange }: DepartureFieldsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices().adapters;
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const today = getDate(now);
  const date = departure.date ?? today;
  const defaultTimeLabel = t(date === today ? 'timetable.now' : 'timetable.allDay');

  function applyChange(change: Departure): void {
    setOpenPicker(null);
    onChange({ ...departure, ...change });
  }

  return (
    <View style={styles.row}>
      <PickerButton
        icon="calendar-outline"
        label={t('timetable.date')}
        value={formatRelativeDate(date, today)}
        onPress={() => setOpenPicker('date')}
      />
      <PickerButton
        icon="time-outline"
        label={t('timetable.time')}
        value={departure.time ?? defaultTimeLabel}
        onPress={() => setOpenPicker('time')}
      />
      {openPicker === 'date' && (
        <DateTimePicker
          mode="date"
          title={t('timetable.date')}
          value={date}
          minimumDate={today}
          maximumDate={addDaysToDate(today, MAX_DAYS_AHEAD)}
          onSelect={(value) => applyChange({ date: value })}
          onCancel={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'time' && (
        <DateTimePicker
          mode="time"
          title={t('timetable.time')}
          value={departure.time ?? formatTime(now)}
          resetLabel={defaultTimeLabel}
          onSelect={(value) => applyChange({ time: value })}
          onReset={() => applyChange({ time: undefined })}
          onCancel={() => setOpenPicker(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.headerControl,
  },
  value: { flexShrink: 1 },
}));
