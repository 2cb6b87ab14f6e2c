import { act, screen } from '@testing-library/react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildReport } from '../dev/fakeApi/reportRoutes';
import { delayTrain } from '../dev/fakeApi/trainRoutes';
import { LIGHT_COLORS } from '../src/theme';
import { advanceTime, device, launchApp, press, setAppState } from './support/app';
import { launchSignedIn, submitSignIn } from './support/auth';
import { REPORTS_PATH, sendServerMessage, TRAIN, TRAIN_PATH } from './support/rides';

const REPORTS_ROUTE = '/trains/{tripId}/reports';
const REPORT = buildReport(TRAIN.tripId, { createdAt: '2026-10-27T16:05:00+01:00' });

function getRequestCount() {
  return device.backend.api.getRequests('get', REPORTS_ROUTE).length;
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
    const requestCount = getRequestCount();

    await sendServerMessage({ type: 'report', report: REPORT });

    expect(screen.getByText(REPORT.text)).toBeOnTheScreen();
    expect(getRequestCount()).toBe(requestCount);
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
    const requestCount = getRequestCount();

    await advanceTime(65_000);

    expect(getRequestCount()).toBe(requestCount);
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
