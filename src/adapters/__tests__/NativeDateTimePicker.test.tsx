import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import '../../i18n';
import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** What a user does to the picker, on the platform of the running preset. */
const picker = Platform.select({
  ios: {
    getOptions: () => DateTimePicker.mock.lastCall[0],
    confirm: () => fireEvent.press(screen.getByLabelText('Done')),
    cancel: () => fireEvent.press(screen.getByLabelText('Close')),
    reset: () => fireEvent.press(screen.getByLabelText('Now')),
  },
  android: {
    getOptions: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirm: () => undefined,
    cancel: () => picker.getOptions().onDismiss(),
    reset: () => picker.getOptions().onNeutralButtonPress(),
  },
});

const DATE_PROPS = {
  mode: 'date',
  value: '2026-10-27',
  minimumDate: '2026-10-27',
  maximumDate: '2026-11-26',
};
const TIME_PROPS = { mode: 'time', value: '16:07', resetLabel: 'Now' };

function renderPicker(props) {
  const callbacks = { onSelect: jest.fn(), onCancel: jest.fn(), onReset: jest.fn() };
  render(<NativeDateTimePicker title="Picker" {...props} {...callbacks} />, {
    wrapper: NavigationContainer,
  });
  return callbacks;
}

it('limits the selectable dates, both ends included', () => {
  renderPicker(DATE_PROPS);

  expect(picker.getOptions()).toMatchObject({
    minimumDate: new Date(2026, 9, 27),
    maximumDate: new Date(2026, 10, 26, 23, 59),
  });
});

it.each([
  ['2026-10-30', DATE_PROPS],
  ['22:45', TIME_PROPS],
])('returns the wall-clock value %s that the user saw', (expected, props) => {
  const { onSelect } = renderPicker(props);

  act(() => picker.getOptions().onValueChange({}, new Date(2026, 9, 30, 22, 45)));
  picker.confirm();

  expect(onSelect).toHaveBeenCalledWith(expected);
});

it('selects nothing when it is dismissed', () => {
  const { onSelect, onCancel } = renderPicker(DATE_PROPS);

  picker.cancel();

  expect(onCancel).toHaveBeenCalled();
  expect(onSelect).not.toHaveBeenCalled();
});

it('resets the time', () => {
  const { onReset } = renderPicker(TIME_PROPS);

  picker.reset();

  expect(onReset).toHaveBeenCalled();
});
