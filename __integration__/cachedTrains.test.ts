import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import { advanceTrain, finishEndedTrain, removeEndedTrains } from '../src/domain/cachedTrains';

const getTimestamp = (time) => Date.parse(`2026-10-27T${time}:00+01:00`);

const UPDATED_AT = getTimestamp('16:07');
/** Due in Karlovac at 16:30, and in Rijeka at 17:30. */
const TRAIN = buildTrain('702', '2026-10-27T15:30:00+01:00');

describe('advanceTrain', () => {
  it.each([
    ['16:55', { state: 'running', nextStationName: 'Karlovac' }],
    ['16:56', { state: 'running', nextStationName: 'Rijeka', progress: 0.5 }],
    ['17:55', { state: 'running', nextStationName: 'Rijeka' }],
    ['17:56', { state: 'finished', nextStationName: null, progress: 1 }],
  ])('at %s, returns a train that was 25 minutes late with %j', (time, expected) => {
    const train = advanceTrain(delayTrain(TRAIN, 25), UPDATED_AT, getTimestamp(time));

    expect(train).toMatchObject(expected);
  });

  it('returns a recent response unchanged', () => {
    expect(advanceTrain(TRAIN, getTimestamp('16:29'), getTimestamp('16:31'))).toBe(TRAIN);
  });

  it('does not finish a train that was overdue without live data', () => {
    const train = advanceTrain(TRAIN, getTimestamp('17:20'), getTimestamp('17:40'));

    expect(train.state).toBe('running');
  });
});

describe('removeEndedTrains', () => {
  it('keeps a late train after a punctual one has ended', () => {
    const lateTrain = delayTrain(TRAIN, 60);

    const trains = removeEndedTrains([TRAIN, lateTrain], UPDATED_AT, getTimestamp('18:01'));

    expect(trains).toEqual([lateTrain]);
  });

  it('keeps a train that was recently running past its scheduled arrival', () => {
    const trains = removeEndedTrains([TRAIN], getTimestamp('21:00'), getTimestamp('21:10'));

    expect(trains).toEqual([TRAIN]);
  });

  it('returns undefined for an outdated empty list', () => {
    expect(removeEndedTrains([], UPDATED_AT, getTimestamp('16:10'))).toBeUndefined();
  });
});

it.each([
  ['running', 'finished'],
  ['cancelled', 'cancelled'],
])('finishEndedTrain returns a %s train as %s hours later', (state, expected) => {
  const train = finishEndedTrain({ ...TRAIN, state }, UPDATED_AT, getTimestamp('22:00'));

  expect(train.state).toBe(expected);
});
