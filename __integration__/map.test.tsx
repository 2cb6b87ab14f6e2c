import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTime, device, launchApp, press, setAppState } from './support/app';

const TRAIN = buildTrain('745', '2026-10-27T15:30:00+01:00');
const MARKER_LABEL = /^Train 745 to Rijeka, [^,]+$/;
const RED = '#D2302A';
const GREY = '#66728A';

beforeEach(() => {
  device.backend.trains.runs = [delayTrain(TRAIN, 25)];
});

it('shows a red marker and "+25 min" for a delay of 25 minutes (acceptance check 11)', async () => {
  await launchApp('map');

  await press(MARKER_LABEL);

  expect(screen.getByTestId('train-marker')).toHaveStyle({ backgroundColor: RED });
  expect(screen.getByText('+25 min')).toBeOnTheScreen();
});

it("shows trains without the user's position when location is denied (acceptance check 10)", async () => {
  device.location.permission = 'denied';

  await launchApp('map');

  expect(screen.getByLabelText(MARKER_LABEL)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your location')).toBeNull();
});

it('greys a cached marker after 10 minutes offline', async () => {
  await launchApp('map');
  await device.setOnline(false);

  await advanceTime(11 * 60_000);

  expect(screen.getByTestId('train-marker')).toHaveStyle({ backgroundColor: GREY });
});

it("closes the card on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp('map');
  addListener.mockClear();
  await press(MARKER_LABEL);

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener()));

  expect(screen.queryByLabelText('View train') === null).toBe(Platform.OS === 'android');
});

describe('the card', () => {
  beforeEach(async () => {
    await launchApp('map');
    await press(MARKER_LABEL);
  });

  it('names the next stop, and calls the position an estimate', () => {
    expect(screen.getByText('Next stop Karlovac at 16:55')).toBeOnTheScreen();
    expect(screen.getByText(/^Estimated position · 16:07/)).toBeOnTheScreen();
  });

  it("shows the train's stops on the map", () => {
    expect(screen.getByLabelText('Karlovac')).toBeOnTheScreen();
  });

  it('opens Train Detail', async () => {
    await press('View train');

    expect(screen.getByRole('heading', { name: 'Train 745' })).toBeOnTheScreen();
  });

  it('closes on a press on the map', async () => {
    await press('Map background');

    expect(screen.queryByLabelText('View train')).toBeNull();
  });

  it('closes when the train stops running', async () => {
    device.backend.trains.runs = [{ ...TRAIN, state: 'finished' }];

    await advanceTime(30_000);

    expect(screen.queryByLabelText('View train')).toBeNull();
  });
});

describe("the user's position", () => {
  it('is not asked for when the map opens', async () => {
    await launchApp('map');

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'approximate'])('shows with permission=%s', async (permission) => {
    device.location.permission = permission;

    await launchApp('map');

    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  it('is centred once the user allows it from the locate button', async () => {
    device.location.promptResult = 'granted';
    await launchApp('map');

    await press('Show my location');

    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
    expect(device.map.moveCamera).toHaveBeenCalledWith(
      expect.objectContaining({ center: device.location.position }),
    );
  });

  it('links to the settings when the permission is blocked', async () => {
    device.location.permission = 'blocked';
    await launchApp('map');
    await press('Show my location');

    await press('Settings');

    expect(device.location.openSettings).toHaveBeenCalled();
  });

  it('says when there is no fix', async () => {
    Object.assign(device.location, { permission: 'granted', position: null });
    await launchApp('map');

    await press('Show my location');

    expect(screen.getByText(/^Couldn't find your location/)).toBeOnTheScreen();
  });

  it('disappears when the permission is revoked in the settings', async () => {
    device.location.permission = 'granted';
    await launchApp('map');
    await setAppState('background');
    device.location.permission = 'blocked';

    await setAppState('active');

    expect(screen.queryByLabelText('Your location')).toBeNull();
  });
});
