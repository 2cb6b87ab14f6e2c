import { screen } from '@testing-library/react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildNotice, buildPeriod } from '../dev/fakeApi/noticeRoutes';
import { buildTrip, delayTrip } from '../dev/fakeApi/timetableRoutes';
import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTime, device, launchApp, press, restartApp } from './support/app';
import { launchSignedIn } from './support/auth';

const USER_ID = 'user-ana';
const EMPTY_MESSAGE = 'Save a train or route to see it here';
const ROUTE_CARD = /^Karlovac to Rijeka\./;
const SERVER_ERROR = new Refusal(503, 'database_unavailable');
const RETRY_DELAY_MS = 2000;

function addSavedRoute(tripsByDate) {
  device.backend.favourites.saveRoute(USER_ID, 'karlovac', 'rijeka');
  device.backend.timetable.tripsByDate = tripsByDate;
}

const buildTripToday = (number, time, overrides = {}) =>
  buildTrip(number, `2026-10-27T${time}:00+01:00`, overrides);
const getRouteLabel = () => screen.getByLabelText(ROUTE_CARD).props.accessibilityLabel;

describe('without favourites', () => {
  it('shows the empty message and the traffic status to a guest (acceptance check 1)', async () => {
    await launchApp();

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Traffic is normal')).toBeOnTheScreen();
  });

  it('opens the Timetable form from the empty state', async () => {
    await launchApp();

    await press('Find trains');

    expect(screen.getByText('Where to?')).toBeOnTheScreen();
  });

  it('opens Profile from the header', async () => {
    await launchSignedIn();

    await press('Profile');

    expect(screen.getByLabelText('Sign out')).toBeOnTheScreen();
  });

  it('offers a retry, not the empty state, when the favourites fail to load', async () => {
    device.backend.api.refuse('get', '/me/favourites', SERVER_ERROR);

    await launchSignedIn();
    await advanceTime(RETRY_DELAY_MS);

    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
  });
});

describe('saved routes', () => {
  it('rolls the departures into the next day', async () => {
    addSavedRoute({
      '2026-10-27': [buildTripToday('702', '16:30')],
      '2026-10-28': [buildTrip('700', '2026-10-28T06:20:00+01:00')],
    });

    await launchSignedIn();

    expect(getRouteLabel()).toMatch(/departs 16:30.* departs 06:20, arrives 07:20, Tomorrow$/);
  });

  it('refreshes a delay after 30 s', async () => {
    const trip = buildTripToday('702', '16:30');
    addSavedRoute({ '2026-10-27': [trip] });
    await launchSignedIn();
    device.backend.timetable.tripsByDate['2026-10-27'] = [delayTrip(trip, 12)];

    await advanceTime(30_000);

    expect(getRouteLabel()).toMatch(/departs 16:42, 12 minutes late/);
  });

  it('drops a departure once it has left', async () => {
    addSavedRoute({ '2026-10-27': [delayTrip(buildTripToday('702', '16:07'), 0)] });
    await launchSignedIn();

    await advanceTime(60_000);

    expect(getRouteLabel()).not.toMatch(/702/);
  });

  it('names a cancelled departure', async () => {
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30', { cancelled: true })] });

    await launchSignedIn();

    expect(screen.getByText('The 16:30 train is cancelled')).toBeOnTheScreen();
  });

  it('says when a route has no direct trains', async () => {
    addSavedRoute({});

    await launchSignedIn();

    expect(screen.getByText('No direct trains in the next 30 days')).toBeOnTheScreen();
  });

  it("opens the route's result", async () => {
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30')] });
    await launchSignedIn();

    await press(ROUTE_CARD);

    expect(screen.getByLabelText(/^Train 702 to Rijeka, departs 16:30/)).toBeOnTheScreen();
  });

  it('shows the cached departures with their age after an offline restart', async () => {
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30')] });
    await launchSignedIn();
    await device.setOnline(false);
    await advanceTime(5 * 60_000);

    await restartApp();

    expect(getRouteLabel()).toMatch(/departs 16:30/);
    expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
  });

  it('names the stations of a result that is first opened offline', async () => {
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30')] });
    await launchSignedIn();
    await device.setOnline(false);

    await restartApp('timetable/karlovac/rijeka');

    expect(screen.getByText('Karlovac →')).toBeOnTheScreen();
  });

  it('says when live data is unavailable', async () => {
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30')] });
    device.backend.timetable.liveDataAvailable = false;

    await launchSignedIn();

    expect(screen.getByText(/^Live data unavailable/)).toBeOnTheScreen();
  });
});

describe('saved trains', () => {
  beforeEach(() => device.backend.favourites.saveTrain(USER_ID, '702'));

  it("shows today's run with its delay and next stop", async () => {
    device.backend.trains.runs = [delayTrain(buildTrain('702', '2026-10-27T15:30:00+01:00'), 25)];

    await launchSignedIn();

    expect(
      screen.getByLabelText('Train 702 to Rijeka, 25 minutes late, Next stop Karlovac at 16:55'),
    ).toBeOnTheScreen();
  });

  it('opens Train Detail', async () => {
    device.backend.trains.runs = [buildTrain('702', '2026-10-27T15:30:00+01:00')];
    await launchSignedIn();

    await press(/^Train 702 to Rijeka/);

    expect(screen.getByLabelText('Saved. Remove train')).toBeOnTheScreen();
  });

  it('says when the number has no run today', async () => {
    await launchSignedIn();

    expect(screen.getByText('Train not running today')).toBeOnTheScreen();
  });

  it('shows a cached run as finished hours after its arrival', async () => {
    device.backend.trains.runs = [buildTrain('702', '2026-10-27T15:30:00+01:00')];
    await launchSignedIn();
    await device.setOnline(false);
    jest.setSystemTime(new Date('2026-10-27T22:00:00+01:00'));

    await restartApp();

    expect(screen.getByText('Journey finished')).toBeOnTheScreen();
  });

  it("does not show yesterday's cached run as today's", async () => {
    device.backend.trains.runs = [buildTrain('702', '2026-10-27T15:30:00+01:00')];
    await launchSignedIn();
    await device.setOnline(false);
    jest.setSystemTime(new Date('2026-10-28T08:00:00+01:00'));

    await restartApp();

    expect(screen.getByLabelText('Train 702. Needs a connection')).toBeOnTheScreen();
  });
});

describe('traffic status', () => {
  function addDisruption() {
    device.backend.notices.trafficStatus = 'disrupted';
    device.backend.notices.notices = [buildNotice('works')];
  }

  it.each([
    [['works'], 'Works affect 1 of your saved routes'],
    [[], 'Your saved routes are not affected'],
  ])('describes a saved route whose trip has noticeIds=%j', async (noticeIds, expected) => {
    addDisruption();
    addSavedRoute({ '2026-10-27': [buildTripToday('702', '16:30', { noticeIds })] });

    await launchSignedIn();

    expect(screen.getByLabelText(`Traffic is disrupted. ${expected}`)).toBeOnTheScreen();
  });

  it('says when the notices were last read, after an hour', async () => {
    device.backend.notices.checkedAt = '2026-10-27T14:05:00+01:00';

    await launchApp();

    expect(screen.getByText('Notices last checked 14:05')).toBeOnTheScreen();
  });

  it('claims no status on a first launch without a connection', async () => {
    await device.setOnline(false);

    await launchApp();

    expect(
      screen.getByLabelText('Traffic status unknown. Notices need a connection'),
    ).toBeOnTheScreen();
  });

  it('opens Notices', async () => {
    addDisruption();
    await launchApp();

    await press('Traffic is disrupted. 1 disruption on the network');

    expect(screen.getByText(/in Croatian only/)).toBeOnTheScreen();
  });

  it('lists the 3 latest unexpired notices', async () => {
    device.backend.notices.notices = [
      ...[1, 2, 3, 4].map((day) =>
        buildNotice(`Line ${day}`, { firstSeenAt: `2026-10-0${day}T08:00:00+02:00` }),
      ),
      buildNotice('Line 5', { periods: [buildPeriod('2026-10-20', '2026-10-21')] }),
    ];

    await launchApp();

    const titles = screen.getAllByText(/^Line \d/).map(({ props }) => props.children);
    expect(titles).toEqual(['Line 4', 'Line 3', 'Line 2']);
  });
});
