import { buildTrain, delayTrain } from '../dev/fakeApi/trainRoutes';
import { i18n } from '../src/i18n';
import { getMapMarkers, getMarkerTone, getRemainingPath } from '../src/domain/mapMarkers';
import { MINUTE_MS } from '../src/domain/time';

const NOW = Date.parse('2026-10-27T16:07:00+01:00');
const FAST_TRAIN = buildTrain('702', '2026-10-27T15:30:00+01:00');
const NEARBY_TRAIN = buildTrain('4102', '2026-10-27T15:30:00+01:00', {
  category: 'regional',
  lon: FAST_TRAIN.lon + 0.1,
});
const SELECTION = { trains: [FAST_TRAIN], selectedTrain: FAST_TRAIN, selectedDetail: FAST_TRAIN };

beforeEach(() => jest.useFakeTimers({ now: NOW }));

function getAppearances(kind, content, zoom) {
  return getMapMarkers(content, zoom, NOW, i18n.t)
    .map(({ appearance }) => appearance)
    .filter((appearance) => appearance.kind === kind);
}

function getTrainSizes(content, zoom) {
  const appearances = getAppearances(
    'train',
    { trains: [NEARBY_TRAIN, FAST_TRAIN], ...content },
    zoom,
  );
  return Object.fromEntries(appearances.map(({ number, size }) => [number, size]));
}

it.each([
  [-2, 'success'],
  [5, 'success'],
  [6, 'warning'],
  [20, 'warning'],
  [21, 'danger'],
])('colours delayMin=%i as %s', (delayMin, expected) => {
  expect(getMarkerTone(delayTrain(FAST_TRAIN, delayMin), NOW)).toBe(expected);
});

it('greys a position that is older than 10 minutes', () => {
  const positionAt = new Date(NOW - 11 * MINUTE_MS).toISOString();

  expect(getMarkerTone({ ...delayTrain(FAST_TRAIN, 25), positionAt }, NOW)).toBe('neutral');
});

it('greys a position from the schedule alone', () => {
  expect(getMarkerTone(FAST_TRAIN, NOW)).toBe('neutral');
});

it('shrinks the lower category of two crowded trains to a dot', () => {
  expect(getTrainSizes({}, 7)).toEqual({ 702: 'label', 4102: 'dot' });
});

it('labels both trains once the zoom separates them', () => {
  expect(getTrainSizes({}, 10)).toEqual({ 702: 'label', 4102: 'label' });
});

it('never shrinks the selected train', () => {
  expect(getTrainSizes({ selectedTrain: NEARBY_TRAIN }, 7)).toEqual({
    702: 'dot',
    4102: 'selected',
  });
});

it("shows the selected train's stops", () => {
  expect(getAppearances('stop', SELECTION, 10)).toEqual([
    { kind: 'stop', name: 'Zagreb Glavni kolodvor', isPassed: true },
    { kind: 'stop', name: 'Karlovac', isPassed: false },
    { kind: 'stop', name: 'Rijeka', isPassed: false },
  ]);
});

it('leaves out a stop name that would cover the selected train', () => {
  expect(getAppearances('stop', SELECTION, 7)[0].name).toBeNull();
});

it('leaves out a skipped stop', () => {
  const stops = FAST_TRAIN.stops.with(1, { ...FAST_TRAIN.stops[1], cancelled: true });

  const content = { ...SELECTION, selectedDetail: { ...FAST_TRAIN, stops } };

  expect(getAppearances('stop', content, 10)).toHaveLength(2);
});

it('draws the path from the train through its remaining stops', () => {
  expect(getRemainingPath(SELECTION).map(({ lon }) => lon)).toEqual([15.76, 15.5467, 14.4302]);
});
