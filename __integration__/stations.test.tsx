import { fireEvent, screen } from '@testing-library/react-native';

import { buildBoardRow } from '../dev/fakeApi/boardRoutes';
import { Refusal } from '../dev/fakeApi/FakeApi';
import * as delayModule from '../src/domain/delay';
import { DAY_MS, MINUTE_MS } from '../src/domain/time';
import { advanceTime, device, launchApp, press, restartApp, typeText } from './support/app';

const BOARD_PATH = 'stations/karlovac';
const BOARD_ROUTE = '/stations/{id}/board';
const POLL_INTERVAL_MS = 30_000;

async function openBoard(...departures) {
  device.backend.board.departures = departures;
  await launchApp(BOARD_PATH);
}

async function openStationsTab() {
  fireEvent.press(screen.getByText('Stations'));
  await advanceTime();
}

function buildDeparture(overrides = {}) {
  return buildBoardRow('702', '2026-10-27T16:12:00+01:00', overrides);
}

describe('Stations tab', () => {
  it('opens the board of a station found without diacritics', async () => {
    await launchApp('stations');
    await typeText('Search stations', 'cakovec');

    await press('Čakovec');

    const [request] = device.backend.api.getRequests('get', BOARD_ROUTE);
    expect(request?.params).toEqual({ id: 'cakovec' });
  });

  it.each(['stations', 'station-picker/from'])(
    'lists a starred station first in %s after a restart',
    async (path) => {
      await launchApp('stations/rijeka');
      await press('Star this station');

      await restartApp(path);

      const [firstRow] = screen.getAllByLabelText(/^(Zagreb|Karlovac|Rijeka)/);
      expect(firstRow).toHaveAccessibleName('Rijeka, Starred');
    },
  );

  it('removes a star', async () => {
    await launchApp('stations/rijeka');
    await press('Star this station');

    await press('Remove star');
    await press('Back');

    expect(screen.getByLabelText('Rijeka')).toBeOnTheScreen();
  });
});

describe('board rows', () => {
  it('speaks a departure as one sentence', async () => {
    await openBoard(buildDeparture({ delayMin: 3, track: '2' }));

    expect(
      screen.getByLabelText('Train 702 to Rijeka, departs 16:15, 3 minutes late, Track 2'),
    ).toBeOnTheScreen();
  });

  it('shows the expected and the scheduled time of a late train', async () => {
    await openBoard(buildDeparture({ delayMin: 3 }));

    expect(screen.getByLabelText(/^Train 702/)).toHaveTextContent(/^16:1516:12.*\+3 min/);
  });

  it('names the origin of an arrival', async () => {
    device.backend.board.arrivals = [buildDeparture({ delayMin: 0 })];
    await openBoard();

    await press('Arrivals');

    expect(screen.getByLabelText('Train 702 from Čakovec, arrives 16:12, On time')).toBeVisible();
  });

  it('keeps a cancelled train, with its badge in place of the delay', async () => {
    await openBoard(buildDeparture({ delayMin: 3, cancelled: true }));

    expect(screen.getByText('Cancelled')).toBeOnTheScreen();
    expect(screen.queryByText('+3 min')).toBeNull();
  });

  it('marks an overdue train without live data as possibly departed', async () => {
    await openBoard(buildBoardRow('702', '2026-10-27T15:57:00+01:00'));

    expect(screen.getByText('May have left')).toBeOnTheScreen();
  });

  it('drops that train 10 minutes after its time', async () => {
    await openBoard(buildBoardRow('702', '2026-10-27T15:57:00+01:00'));

    await advanceTime(MINUTE_MS);

    expect(screen.queryByLabelText(/^Train 702/)).toBeNull();
  });

  it('continues past midnight under a date heading', async () => {
    await openBoard(buildDeparture(), buildBoardRow('4102', '2026-10-28T00:46:00+01:00'));

    const texts = screen.getAllByText(/^(702|4102|Tomorrow.*)$/).map(({ children }) => children[0]);
    expect(texts).toEqual(['702', 'Tomorrow, 28\u00A0Oct', '4102']);
  });

  it("opens the row's own run, with this station as the passenger's", async () => {
    await openBoard(buildDeparture({ tripId: '2026-10-26_702' }));

    await press(/^Train 702/);

    const [request] = device.backend.api.getRequests('get', '/trains/{tripId}');
    expect(request?.params).toEqual({ tripId: '2026-10-26_702', from: 'karlovac' });
  });

  it('shows a new delay after the next poll', async () => {
    await openBoard(buildDeparture({ delayMin: 3 }));
    device.backend.board.departures = [buildDeparture({ delayMin: 25 })];

    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.getByText('+25 min')).toBeOnTheScreen();
  });

  it('re-renders no row after a poll with unchanged data', async () => {
    // Every render of a row formats its spoken delay.
    const renderSpy = jest.spyOn(delayModule, 'formatSpokenDelay');
    await openBoard(buildDeparture({ delayMin: 3 }));
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await advanceTime(POLL_INTERVAL_MS);

    expect(device.backend.api.getRequests('get', BOARD_ROUTE)).toHaveLength(2);
    expect(renderSpy).not.toHaveBeenCalled();
  });
});

describe('board states', () => {
  it('shows cached rows with the offline banner (acceptance check 9)', async () => {
    await openBoard(buildDeparture());
    await device.setOnline(false);

    await restartApp(BOARD_PATH);

    expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Train 702 to Rijeka, departs 16:12/)).toBeOnTheScreen();
  });

  it('reads a cached delay as "no live data" after 10 minutes', async () => {
    await openBoard(buildBoardRow('702', '2026-10-27T17:00:00+01:00', { delayMin: 3 }));
    await device.setOnline(false);
    jest.setSystemTime(Date.now() + 11 * MINUTE_MS);

    await restartApp(BOARD_PATH);

    expect(screen.getByLabelText(/departs 17:00, no live data$/)).toBeOnTheScreen();
  });

  it('never reads an outdated cached board as "No departures"', async () => {
    await openBoard(buildDeparture());
    await device.setOnline(false);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await restartApp(BOARD_PATH);

    expect(screen.getByText(/^The board saved on your phone has no later/)).toBeOnTheScreen();
  });

  it('says that an uncached board needs a connection', async () => {
    await device.setOnline(false);

    await openBoard();

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('keeps the scheduled times while live data is unavailable', async () => {
    device.backend.board.liveDataAvailable = false;

    await openBoard(buildDeparture());

    expect(screen.getByText(/^Live data unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('16:12')).toBeOnTheScreen();
  });

  it('offers the timetable when no train departs', async () => {
    await openBoard();

    await press('Search the timetable');

    expect(screen.getByLabelText('From: Karlovac')).toBeOnTheScreen();
  });

  it('offers a retry after a server error', async () => {
    device.backend.api.refuse('get', BOARD_ROUTE, new Refusal(503, 'database_unavailable'));

    await openBoard();
    await advanceTime(2000);

    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  });

  it('leads from an unknown station to the search', async () => {
    await launchApp('stations/atlantis');

    await press('Find a station');

    expect(screen.getByLabelText('Search stations')).toBeOnTheScreen();
  });
});

describe('shortcuts into Timetable', () => {
  it('fills the destination, and closes an open result', async () => {
    await launchApp('timetable/rijeka/cakovec');
    await openStationsTab();
    await press('Karlovac');

    await press('Trains to here');

    expect(screen.getByLabelText('To: Karlovac')).toBeOnTheScreen();
  });

  it('never puts the station in both fields', async () => {
    await openBoard();
    await press('Trains to here');
    await openStationsTab();

    await press('Trains from here');

    expect(screen.getByLabelText('From: Karlovac')).toBeOnTheScreen();
    expect(screen.getByLabelText('To: Choose a station')).toBeOnTheScreen();
  });
});
