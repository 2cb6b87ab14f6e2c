import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../src/components/ui';
import type { DateTimePickerProps } from '../../src/services/device/dateTimePicker';
import { FONT_FAMILIES, RADIUS, useTheme } from '../../src/theme';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);
  const [isValid, setIsValid] = useState(true);
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <input
        required
        type={props.mode}
        aria-label={props.title}
        value={value}
        {...(props.mode === 'date' && { min: props.minimumDate, max: props.maximumDate })}
        onChange={({ target }) => {
          setValue(target.value);
          setIsValid(target.validity.valid);
        }}
        style={{
          padding: 14,
          border: 0,
          borderRadius: RADIUS.control,
          font: `18px ${FONT_FAMILIES.medium}`,
          color: colors.text,
          background: colors.inputBackground,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid}
        onPress={() => props.onSelect(value)}
      />
      {props.mode === 'time' && (
        <Button variant="secondary" label={props.resetLabel} onPress={props.onReset} />
      )}
    </Dialog>
  );
}
