import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Dialog } from '../components/ui';
import type { DateTimePickerProps } from '../services/device/dateTimePicker';
import { useTheme } from '../theme';

// The native pickers work on the device's wall clock. Values cross as wall-clock strings, so the
// user picks the same digits in every time zone.
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** No time zone changes its offset on this date, so every time of day exists on it. */
const REFERENCE_DATE = '2001-01-15';

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`);
}

function getDateLimits(props: DateTimePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  if (props.mode !== 'date') return {};
  return {
    minimumDate: parseISO(props.minimumDate),
    maximumDate: parseISO(`${props.maximumDate}T23:59`),
  };
}

function AndroidPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      is24Hour: true,
      ...getDateLimits(props),
      ...(props.mode === 'time' && {
        neutralButton: { label: props.resetLabel },
        onNeutralButtonPress: props.onReset,
      }),
      onValueChange: (_event, date) => props.onSelect(format(date, VALUE_FORMATS[mode])),
      onDismiss: props.onCancel,
      onError: props.onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(() => parseValue(props));
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        mode={props.mode}
        value={date}
        display={props.mode === 'date' ? 'inline' : 'spinner'}
        // Both locales have a 24-hour clock.
        locale={i18n.language === 'hr' ? 'hr-HR' : 'en-GB'}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={colors.primaryText}
        {...getDateLimits(props)}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        style={styles.picker}
      />
      <Button
        label={t('common.done')}
        onPress={() => props.onSelect(format(date, VALUE_FORMATS[props.mode]))}
      />
      {props.mode === 'time' && (
        <Button variant="secondary" label={props.resetLabel} onPress={props.onReset} />
      )}
    </Dialog>
  );
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
