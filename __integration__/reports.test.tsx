import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildReport } from '../dev/fakeApi/reportRoutes';
import { buildRide } from '../dev/fakeApi/rideRoutes';
import { delayTrain } from '../dev/fakeApi/trainRoutes';
import { LIGHT_COLORS } from '../src/theme';
import {
  advanceTime,
  device,
  launchApp,
  press,
  restartApp,
  setAppState,
  typeText,
} from './support/app';
import { launchSignedIn, readAsyncStorage, submitSignIn } from './support/auth';
import {
  launchWithActiveRide,
  REPORTS_PATH,
  sendServerMessage,
  TRAIN,
  TRAIN_PATH,
} from './support/rides';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => undefined),
}));

const REPORTS_ROUTE = '/trains/{tripId}/reports';
const TEXT_FIELD = 'Details (optional)';
const REPORT = buildReport(TRAIN.tripId, { createdAt: '2026-10-27T16:05:00+01:00' });

function getSubmitButton() {
  return screen.getAllByRole('button', { name: /^Post (report|again)/ }).at(-1);
}

async function submitForm() {
  fireEvent.press(getSubmitButton());
  await advanceTime();
}

async function fillForm(text = 'No seats left') {
  await press('Post report');
  await press('Crowded');
  await typeText(TEXT_FIELD, text);
}

async function postReport(text?: string) {
  await fillForm(text);
  await submitForm();
}

function refusePosts(...refusal: ConstructorParameters<typeof Refusal>) {
  device.backend.api.refuse('post', REPORTS_ROUTE, new Refusal(...refusal));
}

function getRequestCount(method: 'get' | 'post') {
  return device.backend.api.getRequests(method, REPORTS_ROUTE).length;
}

async function dropSocket() {
  await act(async () => device.backend.socketServer.dropClients());
}

describe('the reports tab', () => {
  it('lists reports with their author and age, and counts them', async () => {
    const createdAt = '2026-10-27T15:29:00+01:00';
    device.backend.reports.items = [
      REPORT,
      { ...REPORT, id: 'anonymous', type: 'climate', authorName: null, createdAt },
    ];
    await launchApp(TRAIN_PATH);

    await press('Reports · 2');

    expect(screen.getAllByLabelText(/ ago$/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Crowded, Ivana, 2 min ago',
      'AC/heating issue, former passenger, 38 min ago',
    ]);
  });

  it('dims a report once it is older than 3 hours', async () => {
    device.backend.reports.items = [{ ...REPORT, createdAt: '2026-10-27T13:07:05+01:00' }];
    await launchApp(REPORTS_PATH);
    expect(screen.getByText(REPORT.text)).toHaveStyle({ color: LIGHT_COLORS.text });

    await advanceTime(10_000);

    expect(screen.getByText(REPORT.text)).toHaveStyle({ color: LIGHT_COLORS.secondaryText });
  });

  it('offers a retry when the reports fail to load', async () => {
    device.backend.api.refuse('get', REPORTS_ROUTE, new Refusal(503, 'database_unavailable'));
    await launchApp(REPORTS_PATH);
    await advanceTime(2000);

    device.backend.api.handle('get', REPORTS_ROUTE, () => ({ reports: [] }));
    await press('Try again');

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it("shows another passenger's report without a request (acceptance check 6)", async () => {
    await launchApp(REPORTS_PATH);
    const requestCount = getRequestCount('get');

    await sendServerMessage({ type: 'report', report: REPORT });

    expect(screen.getByText(REPORT.text)).toBeOnTheScreen();
    expect(getRequestCount('get')).toBe(requestCount);
  });

  it('keeps a report that arrives while an older response is under way', async () => {
    const { api, reports } = device.backend;
    api.handle('get', REPORTS_ROUTE, async () => {
      const rows = reports.items.map((report) => ({ ...report, isOwn: false, isFlagged: false }));
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return { reports: rows };
    });
    await launchApp(REPORTS_PATH);

    reports.items = [REPORT];
    await sendServerMessage({ type: 'report', report: REPORT });
    await advanceTime(3000);

    expect(screen.getByText(REPORT.text)).toBeOnTheScreen();
  });

  it('fetches missed reports after a reconnect, and shows none twice', async () => {
    await launchApp(REPORTS_PATH);
    await dropSocket();
    device.backend.reports.items = [REPORT];

    await advanceTime(1300);
    expect(screen.getByText(REPORT.text)).toBeOnTheScreen();
    await sendServerMessage({ type: 'report', report: REPORT });

    expect(screen.getAllByText(REPORT.text)).toHaveLength(1);
  });

  it('refetches the train after a reconnect', async () => {
    await launchApp(TRAIN_PATH);
    await advanceTime(10_000);
    await dropSocket();
    device.backend.trains.runs = [delayTrain(TRAIN, 12)];

    await advanceTime(1300);

    expect(screen.getByText('+12 min')).toBeOnTheScreen();
  });

  it('polls every 30 seconds while the socket is down', async () => {
    await launchApp(REPORTS_PATH);
    device.backend.socketServer.isAccepting = false;
    await dropSocket();
    device.backend.reports.items = [REPORT];

    await advanceTime(30_000);

    expect(screen.getByText(REPORT.text)).toBeOnTheScreen();
  });

  it('does not poll while subscribed', async () => {
    await launchApp(REPORTS_PATH);
    const requestCount = getRequestCount('get');

    await advanceTime(65_000);

    expect(getRequestCount('get')).toBe(requestCount);
  });

  it('closes the socket in the background and reopens it in the foreground', async () => {
    const { clients } = device.backend.socketServer;
    await launchApp(REPORTS_PATH);

    await setAppState('background');
    expect(clients.size).toBe(0);
    await setAppState('active');

    expect(clients.size).toBe(1);
  });

  it('applies a status message to the train', async () => {
    await launchApp(TRAIN_PATH);
    const { tripId, state, lat, lon } = TRAIN;
    const liveUpdatedAt = new Date().toISOString();
    const live = { delayMin: 25, liveUpdatedAt, positionAt: liveUpdatedAt };

    await sendServerMessage({
      type: 'status',
      tripStatus: { tripId, state, lat, lon, nextStationId: 'rijeka', ...live },
    });

    expect(screen.getByLabelText('Next stop · 17:55, Rijeka, 25 minutes late')).toBeOnTheScreen();
  });

  it('refetches the train within 25 seconds of a status message', async () => {
    await launchApp(TRAIN_PATH);
    const { tripId, state, lat, lon, nextStationId, delayMin, liveUpdatedAt, positionAt } = TRAIN;
    await sendServerMessage({
      type: 'status',
      tripStatus: { tripId, state, lat, lon, nextStationId, delayMin, liveUpdatedAt, positionAt },
    });
    device.backend.trains.runs = [delayTrain(TRAIN, 12)];

    await advanceTime(25_000);

    expect(screen.getByText('+12 min')).toBeOnTheScreen();
  });
});

describe('flagging', () => {
  beforeEach(() => {
    device.backend.reports.items = [{ ...REPORT }];
  });

  it('removes a report that the flag has hidden (acceptance check 8)', async () => {
    await launchSignedIn(REPORTS_PATH);
    await press('Flag report: Crowded');
    await press('Flag report');
    expect(screen.getByLabelText('Flagged')).toBeOnTheScreen();

    await sendServerMessage({ type: 'report_hidden', id: REPORT.id, tripId: TRAIN.tripId });

    expect(device.backend.reports.items[0].flaggerIds).toEqual(['user-ana']);
    expect(screen.queryByText(REPORT.text)).toBeNull();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    await launchSignedIn(REPORTS_PATH);

    await press('Flag report: Crowded');
    await press('Cancel');

    expect(device.backend.api.getRequests('post', '/reports/{id}/flags')).toEqual([]);
  });

  it('hides the confirmation while a 401 has sign-in open', async () => {
    await launchSignedIn(REPORTS_PATH);
    await press('Flag report: Crowded');
    device.backend.auth.userIdsByToken.clear();

    await press('Flag report');

    expect(screen.getByText('Sign in again')).toBeOnTheScreen();
    expect(screen.queryByText('Flag this report?', { includeHiddenElements: true })).toBeNull();
  });

  it('lets a guest sign in, and then asks for the confirmation', async () => {
    device.backend.auth.addUser();
    await launchApp(REPORTS_PATH);

    await press('Flag report: Crowded');
    await submitSignIn();

    expect(screen.getByText('Flag this report?')).toBeOnTheScreen();
  });
});

describe('Post Report', () => {
  it("shows a toast, and the report once and as the user's own", async () => {
    await launchWithActiveRide();

    await postReport();
    const { authorId: _authorId, ...report } = device.backend.reports.items[0];
    await sendServerMessage({ type: 'report', report });

    expect(screen.getByText('Report posted')).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalled();
    expect(screen.getAllByText('No seats left')).toHaveLength(1);
    expect(screen.queryByLabelText(/^Flag report/)).toBeNull();
  });

  it('starts empty after a report was posted', async () => {
    await launchWithActiveRide();
    await postReport();

    await press('Post report');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
  });

  it('counts down the wait of a 429 and keeps the draft (acceptance check 7)', async () => {
    await launchWithActiveRide();
    await postReport();
    refusePosts(429, 'report_too_soon', { headers: { 'Retry-After': '125' } });

    await postReport('Still full');
    expect(screen.getByText(/once every 3 minutes. Please wait/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Post again in 2:05')).toBeDisabled();
    await advanceTime(126_000);

    expect(getSubmitButton()).toBeEnabled();
    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('Still full');
  });

  it('is disabled offline, with the reason (acceptance check 9)', async () => {
    await launchWithActiveRide();

    await device.setOnline(false);

    expect(screen.getByLabelText('Post report')).toBeDisabled();
    expect(screen.getByText(/Posting needs a connection/)).toBeOnTheScreen();
  });

  it('disables the open form when the connection drops', async () => {
    await launchWithActiveRide();
    await fillForm();

    await device.setOnline(false);

    expect(getSubmitButton()).toBeDisabled();
    expect(screen.getByText("You're offline. Posting needs a connection.")).toBeOnTheScreen();
  });

  it('requires a type', async () => {
    await launchWithActiveRide();
    await press('Post report');

    await submitForm();

    expect(screen.getByText('Choose what your report is about')).toBeOnTheScreen();
    expect(getRequestCount('post')).toBe(0);
  });

  it('accepts 140 emoji', async () => {
    await launchWithActiveRide();

    await postReport('🚆'.repeat(140));

    expect(device.backend.reports.items[0].text).toBe('🚆'.repeat(140));
  });

  it('refuses 141 characters at the field', async () => {
    await launchWithActiveRide();

    await postReport('a'.repeat(141));

    expect(screen.getByText('Use at most 140 characters')).toBeOnTheScreen();
    expect(screen.getByText('141 / 140')).toBeOnTheScreen();
    expect(getRequestCount('post')).toBe(0);
  });

  it.each(
    [
      ['report_text_invalid', /hidden characters/],
      ['report_limit_reached', /10 reports on this ride/],
      ['ride_required', /Your ride on this train has ended/],
      ['user_suspended', /until 3 Nov at 16:07/, { suspendedUntil: '2026-11-03T16:07:00+01:00' }],
    ].map(([code, expectedMessage, body]) => ({ code, expectedMessage, body })),
  )('explains the refusal $code and keeps the draft', async ({ code, expectedMessage, body }) => {
    await launchWithActiveRide();
    refusePosts(403, code, { body });

    await postReport();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
  });

  it('stays open until a pending post has its outcome', async () => {
    await launchWithActiveRide();
    device.backend.api.handle('post', REPORTS_ROUTE, async () => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      throw new Refusal(409, 'report_limit_reached');
    });
    await postReport();

    await press('Close');
    await advanceTime(5000);

    expect(screen.getByText(/10 reports on this ride/)).toBeOnTheScreen();
  });

  it('keeps the draft across a 401', async () => {
    await launchWithActiveRide();
    device.backend.auth.userIdsByToken.clear();
    await postReport();

    await submitSignIn();
    await press('Post report');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
  });

  it("does not show another account's draft", async () => {
    await launchWithActiveRide();
    device.backend.auth.addUser({ id: 'user-marko', email: 'marko@example.com' });
    device.backend.rides.activeRidesByUserId.set('user-marko', buildRide(TRAIN));
    device.backend.auth.userIdsByToken.clear();
    await postReport();

    await submitSignIn('marko@example.com');
    await press('Post report');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('');
  });

  it('removes the draft from the device at sign-out', async () => {
    await launchWithActiveRide();
    await fillForm();
    await restartApp('profile');

    await press('Sign out');

    expect(await readAsyncStorage()).not.toContain('No seats left');
  });

  it('keeps the draft of a failed post across a restart', async () => {
    await launchWithActiveRide();
    refusePosts(503, 'database_unavailable');
    await postReport();

    await restartApp(TRAIN_PATH);
    await press('Post report');

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue('No seats left');
    expect(screen.getByLabelText('Crowded')).toBeChecked();
  });
});
