import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildTrip } from '../dev/fakeApi/timetableRoutes';
import { buildTrain } from '../dev/fakeApi/trainRoutes';
import { SYNC_RETRY_INTERVAL_MS } from '../src/hooks/favourites/useFavouriteSync';
import { PREFETCH_DELAY_MS } from '../src/hooks/favourites/useRoutePrefetch';
import { advanceTime, device, launchApp, press, restartApp } from './support/app';
import { launchSignedIn, submitSignIn } from './support/auth';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

const USER_ID = 'user-ana';
const RESULT_PATH = 'timetable/karlovac/rijeka';
const ROUTE_PATH = '/me/favourites/routes/{from}/{to}';
const SAVED_BUTTON = 'Saved. Remove route';
const ROUTE_CARD = /^Karlovac to Rijeka\./;

const getServerRoutes = (userId = USER_ID) =>
  device.backend.favourites.getFavourites(userId).routes;
const getSaveRequests = () => device.backend.api.getRequests('put', ROUTE_PATH);
const addServerRoute = (alertsOn = false) =>
  device.backend.favourites.saveRoute(USER_ID, 'karlovac', 'rijeka', alertsOn);

async function setOnline(isOnline) {
  await device.setOnline(isOnline);
  await advanceTime();
}

async function saveRouteOffline() {
  await launchSignedIn(RESULT_PATH);
  await setOnline(false);
  await press('Save route');
}

/** Leaves a queued edit behind a 401, with the sign-in screen open. */
async function saveRouteWithExpiredSession() {
  await launchSignedIn(RESULT_PATH);
  device.backend.auth.userIdsByToken.clear();
  await press('Save route');
}

describe('saving', () => {
  it('shows a saved route on Now with its next 2 departures (acceptance check 3)', async () => {
    device.backend.timetable.tripsByDate['2026-10-27'] = ['15:00', '16:30', '17:30', '18:30'].map(
      (time, index) => buildTrip(`70${index}`, `2026-10-27T${time}:00+01:00`),
    );
    await launchSignedIn(RESULT_PATH);

    await press('Save route');
    fireEvent.press(screen.getByText('Now'));
    await advanceTime();

    const card = screen.getByLabelText(ROUTE_CARD);
    expect(card.props.accessibilityLabel.match(/departs \S+/g)).toEqual([
      'departs 16:30,',
      'departs 17:30,',
    ]);
    expect(getServerRoutes()).toHaveLength(1);
  });

  it('confirms a save with a toast and a haptic', async () => {
    await launchSignedIn(RESULT_PATH);
    jest.mocked(impactAsync).mockClear();

    await press('Save route');

    expect(screen.getByText('Route saved')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('saves the route after a guest signs in', async () => {
    device.backend.auth.addUser();
    await launchApp(RESULT_PATH);
    await press('Save route');

    await submitSignIn();

    expect(screen.getByLabelText(SAVED_BUTTON)).toBeOnTheScreen();
    expect(getServerRoutes()).toHaveLength(1);
  });

  it("keeps alertsOn when a guest saves a route that is in the account's list", async () => {
    device.backend.auth.addUser();
    addServerRoute(true);
    await launchApp(RESULT_PATH);
    await press('Save route');

    await submitSignIn();

    expect(getServerRoutes()).toMatchObject([{ alertsOn: true }]);
  });

  it('saves a train from Train Detail', async () => {
    device.backend.trains.runs = [buildTrain('702', '2026-10-27T15:30:00+01:00')];
    await launchSignedIn('train/2026-10-27_702');

    await press('Save train');

    expect(device.backend.favourites.getFavourites(USER_ID).trains).toMatchObject([
      { trainNumber: '702' },
    ]);
  });

  it('refuses the 51st route on the device', async () => {
    for (let index = 0; index < 50; index += 1) {
      device.backend.favourites.saveRoute(USER_ID, 'karlovac', `station-${index}`);
    }
    await launchSignedIn(RESULT_PATH);

    await press('Save route');

    expect(screen.getByText(/^You can save up to 50 routes/)).toBeOnTheScreen();
    expect(getSaveRequests()).toEqual([]);
  });

  it('opens a saved route from the Timetable tab', async () => {
    addServerRoute();
    await launchSignedIn('timetable');

    await press('Rijeka, from Karlovac');

    expect(screen.getByLabelText(SAVED_BUTTON)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  beforeEach(() => addServerRoute(true));

  it('removes a route in Edit mode', async () => {
    await launchSignedIn();
    await press('Edit');

    await press('Remove Karlovac to Rijeka');

    expect(screen.getByText('Save a train or route to see it here')).toBeOnTheScreen();
    expect(getServerRoutes()).toEqual([]);
  });

  it('restores a removed route, with its alertsOn, on "Undo"', async () => {
    await launchSignedIn();
    await press('Edit');
    await press('Remove Karlovac to Rijeka');

    await press('Undo');

    expect(getServerRoutes()).toMatchObject([{ toStationId: 'rijeka', alertsOn: true }]);
  });

  it('sends an alerts toggle made offline after the reconnect', async () => {
    await launchSignedIn();
    await press('Edit');
    await setOnline(false);
    fireEvent(screen.getByLabelText('Alerts for Karlovac to Rijeka'), 'valueChange', false);

    await setOnline(true);

    expect(getServerRoutes()).toMatchObject([{ alertsOn: false }]);
  });
});

describe('edit queue', () => {
  it('shows a route saved offline after a restart', async () => {
    await saveRouteOffline();

    await restartApp();

    expect(screen.getByLabelText(ROUTE_CARD)).toBeOnTheScreen();
  });

  it('sends a route saved offline exactly once across restarts', async () => {
    await saveRouteOffline();
    await restartApp();

    await setOnline(true);
    await restartApp();
    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(getSaveRequests()).toHaveLength(1);
  });

  it('reports a refused edit and sends the next one', async () => {
    await saveRouteOffline();
    await press('Swap stations');
    await press('Save route');
    device.backend.api.handle('put', ROUTE_PATH, ({ params }) => {
      if (params.from === 'karlovac') throw new Refusal(409, 'favourite_limit_reached');
      device.backend.favourites.saveRoute(USER_ID, params.from, params.to);
    });

    await setOnline(true);

    expect(
      screen.getByText(/^Couldn't save “Karlovac to Rijeka”\. .* 50 routes/),
    ).toBeOnTheScreen();
    expect(getServerRoutes()).toMatchObject([{ fromStationId: 'rijeka' }]);
  });

  it('retries an edit after a server error', async () => {
    await launchSignedIn(RESULT_PATH);
    device.backend.api.refuse('put', ROUTE_PATH, new Refusal(503, 'database_unavailable'));
    await press('Save route');
    device.backend.api.handle('put', ROUTE_PATH, () => addServerRoute());

    await advanceTime(SYNC_RETRY_INTERVAL_MS);

    expect(getServerRoutes()).toHaveLength(1);
  });

  it('warns before a sign-out discards an edit that a server error holds back', async () => {
    await launchSignedIn(RESULT_PATH);
    device.backend.api.refuse('put', ROUTE_PATH, new Refusal(503, 'database_unavailable'));
    await press('Save route');
    await restartApp('profile');

    await press('Sign out');

    expect(screen.getByText(/haven't synced yet will be lost/)).toBeOnTheScreen();
  });

  it('keeps an accepted edit when an older list response arrives after it', async () => {
    await launchSignedIn(RESULT_PATH);
    const responders = [];
    device.backend.api.handle(
      'get',
      '/me/favourites',
      () => new Promise((resolve) => responders.push(resolve)),
    );
    await advanceTime(11_000);
    await restartApp(RESULT_PATH);
    await press('Save route');

    await act(async () => responders[0]({ routes: [], trains: [] }));
    await advanceTime();

    expect(screen.getByLabelText(SAVED_BUTTON)).toBeOnTheScreen();
  });

  it('sends an edit that met a 401 once its account signs in again', async () => {
    await saveRouteWithExpiredSession();

    await submitSignIn();

    expect(getServerRoutes()).toHaveLength(1);
  });

  it("neither shows nor sends another account's edit", async () => {
    await saveRouteWithExpiredSession();
    device.backend.auth.addUser({ id: 'user-marko', email: 'marko@example.com' });

    await submitSignIn('marko@example.com');

    expect(screen.getByLabelText('Save route')).toBeOnTheScreen();
    expect(getServerRoutes('user-marko')).toEqual([]);
  });
});

describe('prefetch', () => {
  const getRequestCount = (date) =>
    device.backend.api.getRequests('get', '/timetable').filter(({ params }) => params.date === date)
      .length;

  beforeEach(async () => {
    addServerRoute();
    device.backend.timetable.tripsByDate['2026-11-03'] = [
      buildTrip('702', '2026-11-03T08:00:00+01:00'),
    ];
    await launchSignedIn('timetable');
    await advanceTime(PREFETCH_DELAY_MS);
  });

  it('makes the 7th day of a saved route available offline, unopened', async () => {
    await setOnline(false);

    await restartApp(`${RESULT_PATH}?date=2026-11-03`);

    expect(screen.getByLabelText(/^Train 702/)).toBeOnTheScreen();
  });

  it('does not download a fresh stored day again after a restart', async () => {
    await restartApp('timetable');
    await advanceTime(PREFETCH_DELAY_MS);

    expect(getRequestCount('2026-11-03')).toBe(1);
  });

  it('downloads a stored day again once it is over 12 hours old', async () => {
    jest.setSystemTime(new Date('2026-10-28T08:00:00+01:00'));

    await restartApp('timetable');
    await advanceTime(PREFETCH_DELAY_MS);

    expect(getRequestCount('2026-11-03')).toBe(2);
  });
});
