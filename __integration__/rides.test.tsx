import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTime, device, launchApp, press, restartApp, setAppState } from './support/app';
import { launchSignedIn, submitSignIn } from './support/auth';
import { launchWithActiveRide, TRAIN, TRAIN_PATH } from './support/rides';

jest.mock('expo-keep-awake');

const START_RIDE = "I'm on this train";

async function startRide() {
  await launchSignedIn(TRAIN_PATH);
  await press(START_RIDE);
}

function getRideRequests() {
  return device.backend.api.getRequests('post', '/rides');
}

beforeEach(() => {
  device.location.promptResult = 'granted';
});

describe('Ride Confirm', () => {
  it('activates the ride and offers "Post report" (acceptance check 4)', async () => {
    await startRide();
    expect(screen.getByLabelText('Post report')).toBeEnabled();
    expect(getRideRequests().map(({ body }) => body)).toEqual([
      { tripId: TRAIN.tripId, ...device.location.position },
    ]);

    await press('Back to the train');

    expect(screen.getByLabelText('End ride')).toBeEnabled();
    expect(screen.getByLabelText('Post report')).toBeEnabled();
  });

  it('shows the failure and starts no ride when too far away (acceptance check 5)', async () => {
    device.backend.api.refuse('post', '/rides', new Refusal(422, 'ride_too_far'));

    await startRide();

    expect(screen.getByText("We couldn't place you on this train")).toBeOnTheScreen();
    expect(screen.getByText(/Try again near Karlovac/)).toBeOnTheScreen();
    await press('Back');
    expect(screen.queryByLabelText('Post report')).toBeNull();
  });

  it('posts the first report, and returns to the reports tab', async () => {
    await startRide();
    await press('Post report');
    await press('Seats free');

    fireEvent.press(screen.getAllByLabelText('Post report').at(-1));
    await advanceTime();

    expect(screen.getByLabelText('Seats free, Ana, just now')).toBeOnTheScreen();
  });

  it('stops offering "Post report" once the server has ended the ride', async () => {
    await startRide();

    device.backend.rides.activeRidesByUserId.clear();
    await advanceTime(30_000);

    expect(screen.getByText('Your ride has ended')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Post report')).toBeNull();
  });

  it('reads a new position for a retry', async () => {
    device.location.position = null;
    await startRide();
    expect(screen.getByText("We couldn't find your location")).toBeOnTheScreen();

    device.location.position = { lat: 45.6, lon: 15.7 };
    await press('Try again');

    expect(getRideRequests()[0].body).toMatchObject({ lat: 45.6, lon: 15.7 });
  });

  it('keeps the device awake while locating', async () => {
    jest.mocked(useKeepAwake).mockClear();
    device.location.getCurrentPosition.mockReturnValue(new Promise(() => undefined));

    await startRide();

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('starts no ride when the user leaves while locating', async () => {
    const { location } = device;
    location.getCurrentPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(() => resolve(location.position), 5000)),
    );
    await startRide();

    await press('Back');
    await advanceTime(5000);

    expect(getRideRequests()).toEqual([]);
  });

  it.each([
    ['train_not_departed', "This train hasn't left yet"],
    ['train_finished', 'This train has arrived'],
    ['train_cancelled', 'This train is cancelled'],
    ['ride_expired', "It's too late to confirm"],
    ['invalid_request', "Couldn't confirm your ride"],
  ] as const)('explains the refusal %s', async (code, expectedTitle) => {
    device.backend.api.refuse('post', '/rides', new Refusal(409, code));

    await startRide();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('names the end of a suspension', async () => {
    const body = { suspendedUntil: '2026-11-03T16:07:00+01:00' };
    device.backend.api.refuse('post', '/rides', new Refusal(403, 'user_suspended', { body }));

    await startRide();

    expect(screen.getByText(/until 3 Nov at 16:07/)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Your location is needed'],
    ['blocked', 'Location is off for Peron'],
    ['approximate', 'Precise location is needed'],
  ])('explains the permission %s and links to the settings', async (permission, expectedTitle) => {
    device.location.promptResult = permission;
    await startRide();
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await press('Open settings');

    expect(device.location.openSettings).toHaveBeenCalled();
    expect(getRideRequests()).toEqual([]);
  });

  it('continues on return from the settings with the permission granted', async () => {
    device.location.permission = 'blocked';
    await startRide();

    await setAppState('background');
    device.location.permission = 'granted';
    await setAppState('active');

    expect(screen.getByLabelText('Post report')).toBeOnTheScreen();
  });

  it('does not prompt again on a return to the foreground', async () => {
    device.location.promptResult = 'denied';
    await startRide();

    await setAppState('background');
    await setAppState('active');

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not prompt again on a reconnect', async () => {
    device.location.promptResult = 'denied';
    await startRide();

    await device.setOnline(false);
    await device.setOnline(true);
    await advanceTime();

    expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not show a confirmation to the account that signs in after a 401', async () => {
    await startRide();
    device.backend.auth.addUser({ id: 'user-marko', email: 'marko@example.com' });
    device.backend.api.refuse('post', '/rides', new Refusal(422, 'ride_too_far'));
    device.backend.auth.userIdsByToken.clear();
    await advanceTime(30_000);

    await submitSignIn('marko@example.com');

    expect(screen.getByText("We couldn't place you on this train")).toBeOnTheScreen();
  });

  it('waits while offline, and confirms after reconnecting', async () => {
    const { position } = device.location;
    device.location.position = null;
    await startRide();
    await device.setOnline(false);
    await advanceTime();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    device.location.position = position;
    await device.setOnline(true);
    await advanceTime();

    expect(screen.getByLabelText('Post report')).toBeOnTheScreen();
  });

  it('cannot be started by a link', async () => {
    await launchSignedIn(`${TRAIN_PATH}/ride`);

    expect(getRideRequests()).toEqual([]);
  });

  it('lets a guest sign in, and then continues', async () => {
    device.backend.auth.addUser();
    await launchApp(TRAIN_PATH);

    await press(START_RIDE);
    await submitSignIn();
    await advanceTime();

    expect(screen.getByLabelText('Post report')).toBeOnTheScreen();
  });
});

describe('Train Detail', () => {
  it('disables confirmation offline, with the reason', async () => {
    await launchSignedIn(TRAIN_PATH);

    await device.setOnline(false);

    expect(screen.getByLabelText(START_RIDE)).toBeDisabled();
    expect(screen.getByText('Confirming a ride needs a connection')).toBeOnTheScreen();
  });

  it("warns that confirming ends the ride on another train, and can't post there", async () => {
    const otherTrain = buildTrain('4058', '2026-10-27T15:50:00+01:00');
    device.backend.trains.runs.push(otherTrain);

    await launchWithActiveRide(`train/${otherTrain.tripId}`);

    expect(screen.getByText('This ends your ride on train 702')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Post report')).toBeNull();
  });

  it.each([
    ['cancelled', { state: 'cancelled' }],
    ['due tomorrow', { state: 'scheduled', schedDep: '2026-10-28T15:30:00+01:00' }],
    ['seen to arrive', { state: 'finished', delayMin: 0 }],
  ] as const)('offers no ride on a train that is %s', async (_description, fields) => {
    device.backend.trains.runs = [{ ...TRAIN, ...fields }];

    await launchApp(TRAIN_PATH);

    expect(screen.getByText('Train 702')).toBeOnTheScreen();
    expect(screen.queryByLabelText(START_RIDE)).toBeNull();
  });
});

describe('an active ride', () => {
  it('ends on "End ride"', async () => {
    await launchWithActiveRide();

    await press('End ride');

    expect(device.backend.rides.activeRidesByUserId.size).toBe(0);
    expect(screen.getByText('Ride ended')).toBeOnTheScreen();
    expect(screen.getByLabelText(START_RIDE)).toBeOnTheScreen();
  });

  it('stays, with a message, when ending it fails', async () => {
    device.backend.api.refuse('delete', '/me/ride', new Refusal(503, 'database_unavailable'));
    await launchWithActiveRide();

    await press('End ride');

    expect(screen.getByText(/try again/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('End ride')).toBeEnabled();
  });

  it('survives an offline restart and shows on Now', async () => {
    await startRide();
    await device.setOnline(false);

    await restartApp();

    expect(screen.getByText('Your ride')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Train 702/)).toBeOnTheScreen();
  });

  it('disappears within 30 seconds after the server has ended it', async () => {
    await launchWithActiveRide();

    device.backend.rides.activeRidesByUserId.clear();
    await advanceTime(30_000);

    expect(screen.queryByLabelText('Post report')).toBeNull();
  });

  it('expires offline too', async () => {
    await launchWithActiveRide();
    await device.setOnline(false);

    jest.setSystemTime(new Date('2026-10-27T18:00:00+01:00'));
    await advanceTime(10_000);

    expect(screen.queryByLabelText('Post report')).toBeNull();
  });
});
