import { screen } from '@testing-library/react-native';

import { buildTrip, delayTrip } from '../dev/fakeApi/timetableRoutes';
import { advanceTime, device, launchApp, restartApp } from './support/app';
import { launchSignedIn } from './support/auth';

const RESULT_PATH = 'timetable/karlovac/rijeka';
const LATE_TRAIN = /Train 2212 .*departs 00:05/;
const MINUTE_MS = 60_000;

beforeEach(() => {
  jest.setSystemTime(new Date('2026-10-27T23:59:40+01:00'));
  device.backend.favourites.saveRoute('user-ana', 'karlovac', 'rijeka');
  device.backend.timetable.tripsByDate = {
    '2026-10-27': [delayTrip(buildTrip('2212', '2026-10-27T23:50:00+01:00'), 15)],
    '2026-10-28': [buildTrip('2214', '2026-10-28T00:46:00+01:00')],
  };
});

describe.each([
  ['Now', () => launchSignedIn(), undefined],
  ['a timetable result', () => launchApp(RESULT_PATH), RESULT_PATH],
])('a train that is delayed past midnight, on %s', (_, launch, path) => {
  it('stays listed offline', async () => {
    await launch();
    await device.setOnline(false);

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(LATE_TRAIN)).toBeOnTheScreen();
  });

  it('stays listed after an offline restart', async () => {
    await launch();
    await device.setOnline(false);
    await advanceTime(MINUTE_MS);

    await restartApp(path);

    expect(screen.getByLabelText(LATE_TRAIN)).toBeOnTheScreen();
  });

  it('leaves the list when a response from after midnight omits it', async () => {
    await launch();

    await advanceTime(2 * MINUTE_MS);

    expect(screen.queryByLabelText(LATE_TRAIN)).toBeNull();
  });
});
