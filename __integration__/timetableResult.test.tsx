import { screen, within } from '@testing-library/react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildTrip, delayTrip } from '../dev/fakeApi/timetableRoutes';
import { advanceTime, device, launchApp, press, restartApp, setAppState } from './support/app';

const RESULT_PATH = 'timetable/zagreb-glavni-kolodvor/karlovac';
const TODAY = '2026-10-27';
const TOMORROW = '2026-10-28';
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const train702 = buildTrip('702', '2026-10-27T16:12:00+01:00');

function setTrips(date, trips) {
  device.backend.timetable.tripsByDate[date] = trips;
}

function getRequestCount(date) {
  return device.backend.api
    .getRequests('get', '/timetable')
    .filter(({ params }) => params.date === date).length;
}

describe('live data', () => {
  it('shows the expected and the scheduled time of a delayed train', async () => {
    setTrips(TODAY, [delayTrip(train702, 3)]);

    await launchApp(RESULT_PATH);

    expect(screen.getByText('16:15')).toBeOnTheScreen();
    expect(screen.getByText('16:12')).toBeOnTheScreen();
    expect(screen.getByText('+3 min')).toBeOnTheScreen();
  });

  it('speaks a row as one sentence', async () => {
    setTrips(TODAY, [delayTrip(train702, 3)]);

    await launchApp(RESULT_PATH);

    expect(
      screen.getByLabelText(
        'Train 702 to Rijeka, departs 16:15, 3 minutes late, arrives 17:15, in 8 min',
      ),
    ).toBeOnTheScreen();
  });

  it('refreshes today after 30 s', async () => {
    setTrips(TODAY, [delayTrip(train702, 3)]);
    await launchApp(RESULT_PATH);
    setTrips(TODAY, [delayTrip(train702, 12)]);

    await advanceTime(30_000);

    expect(screen.getByText('+12 min')).toBeOnTheScreen();
  });

  it('does not poll another date', async () => {
    await launchApp(`${RESULT_PATH}?date=${TOMORROW}`);

    await advanceTime(2 * MINUTE_MS);

    expect(getRequestCount(TOMORROW)).toBe(1);
  });

  it('pauses polling in the background', async () => {
    await launchApp(RESULT_PATH);
    await setAppState('background');

    await advanceTime(2 * MINUTE_MS);

    expect(getRequestCount(TODAY)).toBe(1);
  });

  it('pauses polling behind another screen', async () => {
    setTrips(TODAY, [train702]);
    await launchApp(RESULT_PATH);
    await press(/^Train 702/);

    await advanceTime(2 * MINUTE_MS);

    expect(getRequestCount(TODAY)).toBe(1);
  });

  it('refreshes on return to the foreground', async () => {
    await launchApp(RESULT_PATH);
    await setAppState('background');
    await advanceTime(15_000);

    await setAppState('active');

    expect(getRequestCount(TODAY)).toBe(2);
  });

  it('shows no delay badge on another date', async () => {
    setTrips(TOMORROW, [buildTrip('702', '2026-10-28T16:12:00+01:00')]);

    await launchApp(`${RESULT_PATH}?date=${TOMORROW}`);

    expect(
      screen.getByLabelText('Train 702 to Rijeka, departs 16:12, arrives 17:12'),
    ).toBeOnTheScreen();
  });

  it('keeps the scheduled times while live data is unavailable', async () => {
    setTrips(TODAY, [train702]);
    device.backend.timetable.liveDataAvailable = false;

    await launchApp(RESULT_PATH);

    expect(screen.getByText(/^Live data unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('16:12')).toBeOnTheScreen();
  });

  it('clears "Live data unavailable" when the feed recovers', async () => {
    device.backend.timetable.liveDataAvailable = false;
    await launchApp(RESULT_PATH);
    device.backend.timetable.liveDataAvailable = true;

    await advanceTime(30_000);

    expect(screen.queryByText(/^Live data unavailable/)).toBeNull();
  });
});

describe('list', () => {
  it('reveals departed trains with "Earlier trains"', async () => {
    setTrips(TODAY, [buildTrip('4050', '2026-10-27T06:29:00+01:00'), train702]);
    await launchApp(RESULT_PATH);
    expect(screen.queryByText('4050')).toBeNull();

    await press('Earlier trains');

    expect(screen.getByLabelText(/^Train 4050.*Departed$/)).toBeOnTheScreen();
  });

  it('moves the countdown while the screen stays open', async () => {
    setTrips(TODAY, [train702]);
    await launchApp(RESULT_PATH);

    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('in 3 min')).toBeOnTheScreen();
  });

  it('moves the countdown on return from another screen', async () => {
    setTrips(TODAY, [train702]);
    await launchApp(RESULT_PATH);
    await press(/^Train 702/);
    await advanceTime(2 * MINUTE_MS);

    await press('Back');

    expect(screen.getByText('in 3 min')).toBeOnTheScreen();
  });

  it('keeps a cancelled train listed, with its badge', async () => {
    setTrips(TODAY, [{ ...delayTrip(train702, 3), cancelled: true }]);

    await launchApp(RESULT_PATH);

    expect(
      screen.getByLabelText(/^Train 702 to Rijeka, departs 16:12, Cancelled/),
    ).toBeOnTheScreen();
  });

  it('marks an overdue train without live data as possibly departed', async () => {
    setTrips(TODAY, [buildTrip('702', '2026-10-27T16:00:00+01:00')]);

    await launchApp(RESULT_PATH);

    expect(screen.getByText('May have left')).toBeOnTheScreen();
  });

  it('gives the elapsed duration on the night when DST ends', async () => {
    jest.setSystemTime(new Date('2026-10-25T01:00:00+02:00'));
    const schedArr = '2026-10-25T03:30:00+01:00';
    setTrips('2026-10-25', [buildTrip('1821', '2026-10-25T01:30:00+02:00', { schedArr })]);

    await launchApp(RESULT_PATH);

    const card = within(screen.getByLabelText(/^Train 1821/));
    expect(card.getByText('01:30')).toBeOnTheScreen();
    expect(card.getByText('03:30')).toBeOnTheScreen();
    expect(card.getByText('3 h')).toBeOnTheScreen();
  });

  it('continues into the next day under a date heading', async () => {
    setTrips(TODAY, [train702]);
    setTrips(TOMORROW, [buildTrip('2214', '2026-10-28T00:46:00+01:00')]);

    await launchApp(RESULT_PATH);

    expect(screen.getByText('Tomorrow, 28 Oct')).toBeOnTheScreen();
    expect(screen.getByText('00:46')).toBeOnTheScreen();
  });

  it('keeps the 00:46 train of an evening search listed after midnight', async () => {
    jest.setSystemTime(new Date('2026-10-27T23:59:30+01:00'));
    setTrips(TODAY, [train702]);
    setTrips(TOMORROW, [buildTrip('2214', '2026-10-28T00:46:00+01:00')]);
    await launchApp(`${RESULT_PATH}?time=23:30`);

    await advanceTime(MINUTE_MS);

    expect(screen.getByLabelText(/^Train 2214 .*in 46 min$/)).toBeOnTheScreen();
  });

  it('requests no next day below "No direct trains"', async () => {
    await launchApp(RESULT_PATH);

    expect(getRequestCount(TOMORROW)).toBe(0);
  });

  it('marks an arrival after midnight with "+1"', async () => {
    setTrips(TODAY, [buildTrip('1821', '2026-10-27T23:37:00+01:00')]);

    await launchApp(RESULT_PATH);

    expect(screen.getByText('+1')).toBeOnTheScreen();
  });

  it('opens the date that is pressed in the date strip', async () => {
    setTrips('2026-10-30', [buildTrip('523', '2026-10-30T13:49:00+01:00')]);
    await launchApp(RESULT_PATH);

    await press('Friday 30 October');

    expect(screen.getByText('523')).toBeOnTheScreen();
  });

  it('searches the opposite direction after a swap', async () => {
    await launchApp(RESULT_PATH);

    await press('Swap stations');

    const [lastRequest] = device.backend.api.getRequests('get', '/timetable').slice(-1);
    expect(lastRequest.params).toMatchObject({ from: 'karlovac', to: 'zagreb-glavni-kolodvor' });
  });

  it('says that journeys with a change are not searched', async () => {
    await launchApp(RESULT_PATH);

    expect(screen.getByText(/Journeys with a change are not searched/)).toBeOnTheScreen();
  });

  it('offers the next date with a direct train', async () => {
    device.backend.timetable.nextDate = '2026-10-30';
    setTrips('2026-10-30', [buildTrip('523', '2026-10-30T13:49:00+01:00')]);
    await launchApp(RESULT_PATH);
    expect(screen.getByText('No direct trains')).toBeOnTheScreen();

    await press('Next direct train: Fri 30 Oct');

    expect(screen.getByText('523')).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it.each(['2026-10-26', '2026-11-27', 'tomorrow', '20261028', `${TODAY}&date=${TOMORROW}`])(
    'rejects a link with date=%s without a request',
    async (date) => {
      await launchApp(`${RESULT_PATH}?date=${date}`);

      expect(screen.getByText('Choose a date from today to 30 days ahead.')).toBeOnTheScreen();
      expect(device.backend.api.getRequests('get', '/timetable')).toEqual([]);
    },
  );

  it('rejects a link with identical stations', async () => {
    await launchApp('timetable/karlovac/karlovac');

    expect(screen.getByText('Choose two different stations')).toBeOnTheScreen();
  });

  it('offers to change an unknown station', async () => {
    device.backend.api.refuse('get', '/timetable', new Refusal(404, 'station_not_found'));

    await launchApp('timetable/atlantis/karlovac');

    expect(screen.getByText('Check your search')).toBeOnTheScreen();
    expect(screen.getByLabelText('Change stations')).toBeOnTheScreen();
  });

  it.each(['25:00', '9pm', '18:00&time=19:00'])('ignores time=%s in a link', async (time) => {
    setTrips(TODAY, [train702]);

    await launchApp(`${RESULT_PATH}?time=${time}`);

    expect(screen.getByText('702')).toBeOnTheScreen();
  });

  it('does not report an unpublished date as "No direct trains"', async () => {
    device.backend.api.refuse('get', '/timetable', new Refusal(404, 'timetable_not_published'));

    await launchApp(`${RESULT_PATH}?date=2026-11-20`);

    expect(screen.getByText('Not published yet')).toBeOnTheScreen();
  });

  it("offers a retry when today's timetable is not published", async () => {
    device.backend.api.refuse('get', '/timetable', new Refusal(404, 'timetable_not_published'));
    await launchApp(RESULT_PATH);

    await press('Try again');

    expect(getRequestCount(TODAY)).toBe(2);
  });

  it('loads the trains when a failed request is retried', async () => {
    device.backend.api.refuse('get', '/timetable', new Refusal(503, 'database_unavailable'));
    await launchApp(RESULT_PATH);
    await advanceTime(2000);
    device.backend.api.handle('get', '/timetable', () => ({
      trips: [],
      nextDate: null,
      liveDataAvailable: true,
    }));

    await press('Try again');

    expect(screen.getByText('No direct trains')).toBeOnTheScreen();
  });

  it('keeps the trains on screen when a refresh fails', async () => {
    setTrips(TODAY, [train702]);
    await launchApp(RESULT_PATH);
    device.backend.api.refuse('get', '/timetable', new Refusal(503, 'database_unavailable'));

    await advanceTime(35_000);

    expect(screen.getByText("Couldn't refresh. Last updated 16:07.")).toBeOnTheScreen();
    expect(screen.getByText('702')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  async function restartOfflineAfter(durationMs) {
    await device.setOnline(false);
    jest.setSystemTime(Date.now() + durationMs);
    await restartApp(RESULT_PATH);
  }

  it('shows a cached search after a restart, with its "last updated" time', async () => {
    setTrips(TODAY, [train702]);
    await launchApp(RESULT_PATH);

    await restartOfflineAfter(2 * MINUTE_MS);

    expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
    expect(screen.getByText('702')).toBeOnTheScreen();
  });

  it('shows a cached delay as "no live data" after 10 minutes', async () => {
    setTrips(TODAY, [delayTrip(buildTrip('4102', '2026-10-27T17:00:00+01:00'), 12)]);
    await launchApp(RESULT_PATH);

    await restartOfflineAfter(11 * MINUTE_MS);

    expect(
      screen.getByLabelText(/^Train 4102 to Rijeka, departs 17:00, no live data/),
    ).toBeOnTheScreen();
  });

  it('discards a cached search after 7 days', async () => {
    setTrips('2026-11-10', [buildTrip('702', '2026-11-10T16:12:00+01:00')]);
    await launchApp(`${RESULT_PATH}?date=2026-11-10`);
    await device.setOnline(false);
    jest.setSystemTime(Date.now() + 7 * DAY_MS + MINUTE_MS);

    await restartApp(`${RESULT_PATH}?date=2026-11-10`);

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('checks the connection again on return to the foreground', async () => {
    await device.setOnline(false);
    await launchApp(RESULT_PATH);
    await setAppState('background');
    const refresh = jest.spyOn(device.adapters.networkMonitor, 'refresh');

    await setAppState('active');

    expect(refresh).toHaveBeenCalled();
  });

  it('loads an uncached search when the connection returns', async () => {
    setTrips(TODAY, [train702]);
    await device.setOnline(false);
    await launchApp(RESULT_PATH);
    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();

    await device.setOnline(true);
    await advanceTime(2000);

    expect(screen.getByText('702')).toBeOnTheScreen();
    expect(screen.queryByText(/^You're offline/)).toBeNull();
  });
});
