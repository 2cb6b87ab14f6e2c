import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildTrip } from '../dev/fakeApi/timetableRoutes';
import { advanceTime, device, launchApp, press } from './support/app';

const RESULT_PATH = 'timetable/zagreb-glavni-kolodvor/karlovac';

/** Runs the app once, quits it, and rewrites every stored entry whose key starts with `prefix`. */
async function corruptEntries(prefix, getValue) {
  device.backend.timetable.tripsByDate['2026-10-27'] = [
    buildTrip('702', '2026-10-27T16:12:00+01:00'),
  ];
  await launchApp(RESULT_PATH);
  screen.unmount();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  expect(keys).not.toEqual([]);
  for (const [key, value] of await AsyncStorage.multiGet(keys))
    await AsyncStorage.setItem(key, getValue(value));
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(console, 'log').mockImplementation(() => undefined);
});

it('starts when every stored entry is truncated', async () => {
  await corruptEntries('', (value) => value.slice(0, value.length / 2));

  await launchApp(RESULT_PATH);

  expect(screen.getByText('702')).toBeOnTheScreen();
});

it('resets a stored slice that has the wrong shape', async () => {
  await corruptEntries('persist:search', (value) =>
    JSON.stringify({ ...JSON.parse(value), recentSearches: '42' }),
  );

  await launchApp('timetable');

  expect(screen.getByLabelText('From: Choose a station')).toBeOnTheScreen();
});

it('recovers from a cached query that has the wrong shape', async () => {
  await corruptEntries('query-["timetable"', (value) =>
    value.replace(/"trips":\[.*?\],"nextDate"/, '"trips":[null],"nextDate"'),
  );
  await launchApp(RESULT_PATH);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await press('Try again');
  await advanceTime();

  expect(screen.getByText('702')).toBeOnTheScreen();
});
