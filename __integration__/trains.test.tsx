import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { Refusal } from '../dev/fakeApi/FakeApi';
import { buildTrip } from '../dev/fakeApi/timetableRoutes';
import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import * as trainNumberBadgeModule from '../src/components/train/TrainNumberBadge';
import { PullToRefresh } from '../src/components/ui';
import { advanceTime, device, launchApp, press, restartApp, typeText } from './support/app';

const DEPARTURE = '2026-10-27T15:30:00+01:00';
const TRAIN = buildTrain('702', DEPARTURE);
const TRAIN_PATH = `train/${TRAIN.tripId}`;
const POLL_INTERVAL_MS = 30_000;

function setRuns(...runs) {
  device.backend.trains.runs = runs;
}

function getListedNumbers() {
  return screen
    .queryAllByLabelText(/^Train \d+ to /)
    .map(({ props }) => props.accessibilityLabel.split(' ')[1]);
}

async function search(searchText) {
  await typeText('Train number or station', searchText);
  await advanceTime(300);
}

describe('Trains', () => {
  it('shows the delay, next stop and report count of a running train', async () => {
    setRuns({ ...delayTrain(TRAIN, 25), reportCount: 3 });

    await launchApp('trains');

    expect(
      screen.getByLabelText(
        'Train 702 to Rijeka, 25 minutes late, Next stop Karlovac at 16:55, 3 passenger reports',
      ),
    ).toHaveTextContent(/Fast\+25 minZagreb Glavni kolodvor → Rijeka/);
  });

  it('filters by a station on the way', async () => {
    setRuns(TRAIN, buildTrain('790', DEPARTURE, { stationIds: ['cakovec'] }));
    await launchApp('trains');

    await search(' KARLOVAC');

    expect(getListedNumbers()).toEqual(['702']);
  });

  it.each([
    ['scheduled', 'Departs at 15:30'],
    ['finished', 'Journey finished'],
    ['cancelled', 'Cancelled'],
  ])('finds a %s run of today by its number', async (state, expectedText) => {
    setRuns({ ...TRAIN, state, nextSchedTime: null });
    await launchApp('trains');

    await search('702');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows "Train not running today" for an unknown number', async () => {
    setRuns(TRAIN);
    await launchApp('trains');

    await search('9999');

    expect(screen.getByText('Train not running today')).toBeOnTheScreen();
  });

  it('does not call a train not running while the number cannot be looked up', async () => {
    setRuns(TRAIN);
    await launchApp('trains');
    await device.setOnline(false);

    await search('9999');

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('looks up only the last number of a burst of typing', async () => {
    await launchApp('trains');

    await typeText('Train number or station', '7');
    await search('70');

    const requests = device.backend.api.getRequests('get', '/trains');
    expect(requests.flatMap(({ params }) => params.number ?? [])).toEqual(['70']);
  });

  it('refreshes on pull', async () => {
    await launchApp('trains');
    setRuns(TRAIN);

    await act(async () => screen.UNSAFE_getByType(PullToRefresh).props.onRefresh());
    await advanceTime();

    expect(getListedNumbers()).toEqual(['702']);
  });

  it('re-renders only the row whose visible data a poll has changed', async () => {
    const otherTrain = buildTrain('704', DEPARTURE);
    const renderBadge = jest.spyOn(trainNumberBadgeModule, 'TrainNumberBadge');
    setRuns(delayTrain(TRAIN, 3), delayTrain(otherTrain, 3));
    await launchApp('trains');
    renderBadge.mockClear();

    setRuns({ ...delayTrain(TRAIN, 3), lat: 45.6 }, delayTrain(otherTrain, 4));
    await advanceTime(POLL_INTERVAL_MS);

    expect(renderBadge.mock.calls.map(([{ number }]) => number)).toEqual(['704']);
  });

  it('re-renders no row after a poll with unchanged data', async () => {
    const renderBadge = jest.spyOn(trainNumberBadgeModule, 'TrainNumberBadge');
    setRuns(delayTrain(TRAIN, 3));
    await launchApp('trains');
    renderBadge.mockClear();

    await advanceTime(POLL_INTERVAL_MS);

    expect(device.backend.api.getRequests('get', '/trains')).toHaveLength(2);
    expect(renderBadge).not.toHaveBeenCalled();
  });

  it('says when live data is unavailable', async () => {
    setRuns(TRAIN);
    device.backend.trains.liveDataAvailable = false;

    await launchApp('trains');

    expect(screen.getByText(/^Live data unavailable/)).toBeOnTheScreen();
  });

  it("does not list yesterday's cached trains as running", async () => {
    setRuns(TRAIN);
    await launchApp('trains');
    await device.setOnline(false);
    jest.setSystemTime(new Date('2026-10-28T08:00:00+01:00'));

    await restartApp('trains');

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  it('opens Train Detail', async () => {
    setRuns(TRAIN);
    await launchApp('trains');

    await press(/^Train 702 to Rijeka/);

    expect(screen.getByRole('heading', { name: 'Train 702' })).toBeOnTheScreen();
  });
});

describe('Train Detail', () => {
  it('opens from a link, with the next stop and the delay', async () => {
    setRuns(delayTrain(TRAIN, 25));

    await launchApp(TRAIN_PATH);

    expect(screen.getByText('Fast · Tue 27 Oct')).toBeOnTheScreen();
    expect(screen.getByLabelText('Next stop · 16:55, Karlovac, 25 minutes late')).toBeOnTheScreen();
  });

  it('shows the expected and the scheduled time of a stop', async () => {
    setRuns(delayTrain(TRAIN, 25));

    await launchApp(TRAIN_PATH);

    expect(screen.getByLabelText(/^Karlovac, arrival/)).toHaveTextContent(
      '16:5516:30KarlovacNext stop · in 48 min',
    );
  });

  it('scrolls to the next stop once', async () => {
    const stops = ['A', 'B', 'C', 'D', 'E'].map((name, seq) => ({
      ...TRAIN.stops[1],
      seq,
      stationId: name,
      stationName: name,
      passed: seq < 4,
    }));
    setRuns({ ...TRAIN, stops, nextStationId: 'E' });
    await launchApp(TRAIN_PATH);
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    for (const y of [112, 130]) {
      fireEvent(screen.getByLabelText(/^D, passed/), 'layout', { nativeEvent: { layout: { y } } });
    }

    expect(scrollTo.mock.calls).toEqual([[{ y: 112, animated: false }]]);
  });

  it.each([
    [
      { state: 'scheduled', nextStationName: TRAIN.originName, nextSchedTime: DEPARTURE },
      'Departs · 15:30, Zagreb Glavni kolodvor',
    ],
    [{ state: 'finished', nextStationName: null }, 'Journey finished, Rijeka'],
    [{ state: 'cancelled', nextStationName: null }, 'Destination, Rijeka, Cancelled'],
  ])('describes a train with %j', async (changes, expectedLabel) => {
    setRuns({ ...TRAIN, ...changes });

    await launchApp(TRAIN_PATH);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('marks a skipped stop', async () => {
    setRuns({ ...TRAIN, stops: TRAIN.stops.with(1, { ...TRAIN.stops[1], cancelled: true }) });

    await launchApp(TRAIN_PATH);

    expect(screen.getByLabelText(/^Karlovac, .*Doesn't stop here/)).toBeOnTheScreen();
  });

  it("opens from a timetable result, marking the passenger's stations", async () => {
    setRuns(TRAIN);
    device.backend.timetable.tripsByDate['2026-10-27'] = [
      buildTrip('702', '2026-10-27T16:30:00+01:00', { reportCount: 1 }),
    ];
    await launchApp('timetable/karlovac/rijeka');

    await press(/^Train 702 .*, 1 passenger report$/);

    expect(screen.getByLabelText(/^Karlovac, .*You get on$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Rijeka, .*You get off$/)).toBeOnTheScreen();
  });

  it('shows a cached train after a restart while offline', async () => {
    setRuns(TRAIN);
    await launchApp(TRAIN_PATH);
    await device.setOnline(false);

    await restartApp(TRAIN_PATH);

    expect(screen.getByText("You're offline. Last updated 16:07.")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Karlovac, arrival 16:30/)).toBeOnTheScreen();
  });

  it('moves on to the next stop while offline', async () => {
    setRuns(TRAIN);
    await launchApp(TRAIN_PATH);
    await device.setOnline(false);
    jest.setSystemTime(new Date('2026-10-27T17:00:00+01:00'));

    await restartApp(TRAIN_PATH);

    expect(screen.getByLabelText('Next stop · 17:30, Rijeka, no live data')).toBeOnTheScreen();
  });

  it('explains an unknown tripId', async () => {
    await launchApp('train/unknown');

    expect(screen.getByText("We can't find this train")).toBeOnTheScreen();
  });

  it('loads on retry after a server error', async () => {
    device.backend.api.refuse('get', '/trains/{tripId}', new Refusal(503, 'database_unavailable'));
    await launchApp(TRAIN_PATH);
    await advanceTime(2000);
    device.backend.api.handle('get', '/trains/{tripId}', () => TRAIN);

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'Train 702' })).toBeOnTheScreen();
  });
});
