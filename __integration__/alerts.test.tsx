import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { buildDelayAlert } from '../dev/fakeApi/alertRoutes';
import { Refusal } from '../dev/fakeApi/FakeApi';
import { advanceTime, device, launchApp, press, restartApp, setAppState } from './support/app';
import { launchSignedIn } from './support/auth';
import { launchWithActiveRide, sendServerMessage, TRAIN, TRAIN_PATH } from './support/rides';

const ALERT = buildDelayAlert(TRAIN);
const ALERT_TITLE = 'Train 702 is 12 minutes late';

function getNotificationTitles() {
  return device.notifier.notifications.map(({ title }) => title);
}

async function emitAlert(alert = ALERT) {
  await act(async () => device.pushGateway.emitAlert(alert));
  await advanceTime();
}

async function tapNotification(data: unknown) {
  await act(async () => device.notifier.tapNotification(data));
  await advanceTime();
}

describe('delivery', () => {
  beforeEach(() => {
    device.notifier.permission = 'granted';
  });

  it('registers the session, and shows and acknowledges an alert from /ws', async () => {
    await launchSignedIn();
    device.backend.alerts.pending = [ALERT];

    await sendServerMessage({ type: 'alert', alert: ALERT });

    expect(device.pushGateway.registrations).toEqual([device.secureItems.get('sessionToken')]);
    expect(device.notifier.notifications).toMatchObject([
      { title: ALERT_TITLE, body: 'Zagreb Glavni kolodvor → Rijeka' },
    ]);
    expect(device.backend.alerts.pending).toEqual([]);
  });

  it('unregisters when the session ends', async () => {
    await launchSignedIn();
    device.backend.auth.userIdsByToken.clear();

    await setAppState('background');
    await setAppState('active');

    expect(device.pushGateway.registrations.at(-1)).toBeNull();
    expect(device.backend.socketServer.clients.size).toBe(0);
  });

  it('removes delivered notifications at sign-out', async () => {
    await launchSignedIn('profile');
    await emitAlert();
    expect(getNotificationTitles()).toEqual([ALERT_TITLE]);

    await press('Sign out');

    expect(getNotificationTitles()).toEqual([]);
  });

  it("words an alert in the user's language", async () => {
    jest.mocked(getLocales).mockReturnValue([{ languageCode: 'hr' }]);
    await launchSignedIn();

    await emitAlert({ ...ALERT, delayMin: 22 });

    jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en' }]);
    expect(getNotificationTitles()).toEqual(['Vlak 702 kasni 22 minute']);
  });

  it('fetches missed alerts on return to the foreground', async () => {
    device.backend.socketServer.isAccepting = false;
    await launchSignedIn();
    await setAppState('background');
    device.backend.alerts.pending = [ALERT];

    await setAppState('active');

    expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
  });

  it('fetches missed alerts after a reconnect', async () => {
    await launchSignedIn();
    await act(async () => device.backend.socketServer.dropClients());
    device.backend.alerts.pending = [ALERT];

    await advanceTime(1300);

    expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
  });

  it('does not repeat an alert whose acknowledgement failed, after a restart either', async () => {
    const refusal = new Refusal(503, 'database_unavailable');
    device.backend.api.refuse('put', '/me/alerts/{id}/acknowledgement', refusal);
    device.backend.alerts.pending = [ALERT];
    await launchSignedIn();

    await emitAlert();
    await restartApp();

    expect(getNotificationTitles()).toEqual([ALERT_TITLE]);
  });
});

describe('with notifications off', () => {
  const TOAST_DURATION_MS = 6000;
  const SECOND_ALERT = { ...ALERT, id: 'second', trainNumber: '4058' };
  const SECOND_TITLE = 'Train 4058 is 12 minutes late';

  it('shows alerts that arrive together one after another', async () => {
    device.backend.alerts.pending = [ALERT, SECOND_ALERT];

    await launchSignedIn();
    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
    await advanceTime(TOAST_DURATION_MS);

    expect(screen.getByText(SECOND_TITLE)).toBeOnTheScreen();
  });

  it('shows a waiting alert after a restart', async () => {
    device.backend.alerts.pending = [ALERT, SECOND_ALERT];
    await launchSignedIn();

    await restartApp();

    expect(screen.getByText(SECOND_TITLE)).toBeOnTheScreen();
  });

  it('drops a waiting alert at sign-out', async () => {
    device.backend.alerts.pending = [ALERT, SECOND_ALERT];
    await launchSignedIn('profile');

    await press('Sign out');
    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByText(SECOND_TITLE)).toBeNull();
  });

  it('shows an alert once the dialog that would cover it has closed', async () => {
    await launchWithActiveRide();
    await press('Post report');
    await emitAlert();
    await advanceTime(TOAST_DURATION_MS);

    await press('Close');

    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
  });

  it('shows a toast that opens the train', async () => {
    await launchSignedIn();

    await emitAlert();
    expect(screen.getByText(ALERT_TITLE)).toBeOnTheScreen();
    await press('View');

    expect(screen.getByText('Train 702')).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  it('opens the train', async () => {
    device.notifier.permission = 'granted';
    await launchSignedIn();
    await emitAlert({ ...ALERT, kind: 'cancellation' });
    expect(getNotificationTitles()).toEqual(['Train 702 is cancelled']);

    await tapNotification(device.notifier.notifications[0].data);

    expect(screen.getByText('Train 702')).toBeOnTheScreen();
  });

  it('opens the notices for a notice alert', async () => {
    device.notifier.permission = 'granted';
    await launchSignedIn();
    const route = { fromStationName: 'Karlovac', toStationName: 'Rijeka' };
    await emitAlert({
      ...ALERT,
      ...route,
      kind: 'notice',
      noticeId: 'works',
      noticeTitle: 'Radovi',
    });
    expect(getNotificationTitles()).toEqual(['New notice: Karlovac → Rijeka']);

    await tapNotification(device.notifier.notifications[0].data);

    expect(screen.getByLabelText(/^Active/)).toBeOnTheScreen();
  });

  it('opens the train from a cold start', async () => {
    device.notifier.tapNotification({ tripId: TRAIN.tripId });

    await launchApp();

    expect(screen.getByText('Train 702')).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  async function turnOnTrainAlerts() {
    await launchSignedIn(TRAIN_PATH);
    await press('Save train');
    await press('Back');
    expect(device.notifier.promptCount).toBe(0);
    await press('Edit');
    fireEvent(screen.getByLabelText(/^Alerts/), 'valueChange', true);
    await advanceTime();
  }

  it('is requested when the first alert is turned on, and not before', async () => {
    await turnOnTrainAlerts();

    expect(device.notifier.promptCount).toBe(1);
  });

  it('can be requested from Profile, which then drops its explanation', async () => {
    await launchSignedIn('profile');

    await press(/^Allow notifications/);

    expect(device.notifier.promptCount).toBe(1);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  it('is explained after a refusal, with a link to the settings', async () => {
    device.notifier.promptResult = 'blocked';
    await turnOnTrainAlerts();
    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();

    await press('Settings');

    expect(device.notifier.openSettings).toHaveBeenCalled();
  });
});
